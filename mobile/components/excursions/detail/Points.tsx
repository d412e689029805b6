import type { Tone } from '@/mobile/constants/palettes';
import { Icon, type IconName } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

type Props = { title?: string; lines: string[]; icon: IconName; tone?: Tone };

/** A marked list, or nothing when there are no lines. */
export function Points({ title, lines, icon, tone }: Props) {
  if (!lines.length) return null;
  return (
    <Column>
      {title ? (
        <Text variant="smallStrong" tone="second" role="heading">
          {title}
        </Text>
      ) : null}
      {lines.map((line, index) => (
        <Row key={index} align="flex-start" gap={10}>
          <Icon name={icon} tone={tone} size={18} />
          <Text grow>{line}</Text>
        </Row>
      ))}
    </Column>
  );
}
