import { StyleSheet, View } from 'react-native';
import { tinted, type Tone } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = { title: string; detail?: string; timeLeft?: string; tone?: Tone; icon?: IconName };

/** A deadline: what it is, and how long is left. */
export function Stripe({ title, detail, timeLeft, tone = 'action', icon = 'time-outline' }: Props) {
  const color = usePalette()[tone];
  return (
    <Row style={[styles.stripe, tinted(color)]}>
      <View style={[styles.edge, { backgroundColor: color }]} />
      <Icon name={icon} tone={tone} size={18} />
      <Column gap={0} grow>
        <Text variant="smallStrong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="second">
            {detail}
          </Text>
        ) : null}
      </Column>
      {timeLeft ? (
        <Text role="timer" variant="figureBody" tone={tone}>
          {timeLeft}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  stripe: {
    borderWidth: 1,
    borderRadius: radius.input,
    paddingVertical: 10,
    paddingLeft: space.card,
    paddingRight: space.md,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
