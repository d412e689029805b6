import { View } from 'react-native';
import { tinted } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

export type Halt = { name: string; note: string; aside: string | null };

/** Stops or days in order, joined by a line. */
export function Route({ halts }: { halts: Halt[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.route}>
      {halts.map(({ name, note, aside }, index) => {
        const goesOn = index < halts.length - 1;
        return (
          <Row key={index} align="stretch" gap={space.md}>
            <Column gap={0} align="center">
              <View style={styles.marker}>
                <Text variant="figureSmall" tone="action" maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              </View>
              {goesOn && <View style={styles.line} />}
            </Column>
            <Column gap={2} grow style={[styles.words, goesOn && styles.spaced]}>
              <Row align="baseline">
                <Text variant="strong" grow>
                  {name}
                </Text>
                <Text variant="figureSmall" tone="quiet">
                  {aside}
                </Text>
              </Row>
              <Text variant="small" tone="second">
                {note}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  route: { gap: 0 },
  marker: {
    ...tinted(palette.action),
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  words: { paddingTop: 3 },
  spaced: { paddingBottom: space.screen },
}));
