import type { Tone } from '@/mobile/constants/palettes';
import { Text } from '../../Text';
import { RailDot, RailStep } from '../Rail';

type Props = {
  title: string;
  lines: string[];
  tone?: Tone;
  /** Not reached yet. */
  ahead?: boolean;
  last?: boolean;
};

export function Milestone({ title, lines, tone, ahead, last }: Props) {
  return (
    <RailStep mark={<RailDot tone={tone} hollow={ahead} />} last={last}>
      <Text variant="strong">{title}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="second">
          {line}
        </Text>
      ))}
    </RailStep>
  );
}
