import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { themedStyles, usePalette } from '@/mobile/hooks/useTheme';
import { Column, Row } from '../Layout';

type Props = { mark: ReactNode; last?: boolean; children: ReactNode };

/** One step of a sequence, with a line from its mark down to the next. Stack them with no gap. */
export function RailStep({ mark, last, children }: Props) {
  const styles = useStyles();
  return (
    <Row align="stretch" gap={space.md}>
      <Column align="center" gap={0}>
        {mark}
        {!last && <View style={styles.line} />}
      </Column>
      <Column gap={2} grow style={!last && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

export function RailDot({ tone = 'action', hollow }: { tone?: Tone; hollow?: boolean }) {
  const color = usePalette()[tone];
  return (
    <View
      style={[useStyles().dot, { borderColor: color }, !hollow && { backgroundColor: color }]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flex: 1, width: 2, borderRadius: radius.pill, backgroundColor: palette.border },
  spaced: { paddingBottom: space.md },
  dot: { width: 11, height: 11, marginVertical: 5, borderWidth: 2, borderRadius: radius.pill },
}));
