import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Deck, SeatNow } from '@/domain/buses/seats';
import { formatRupees, PAISE_PER_RUPEE } from '@/domain/money';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles, usePalette } from '@/mobile/hooks/useTheme';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SeatFace } from './SeatFace';

const words = strings.buses.seatMap;

function SteeringWheel() {
  const { quiet } = usePalette();
  return (
    <Svg
      aria-hidden
      width={18}
      height={18}
      viewBox="0 0 20 20"
      fill="none"
      stroke={quiet}
      strokeWidth={1.6}
    >
      <Circle cx={10} cy={10} r={9} />
      <Circle cx={10} cy={10} r={2.5} />
      <Path d="M1 9l6.5 1M19 9l-6.5 1M10 12.5V19" />
    </Svg>
  );
}

type Props = {
  deck: Deck;
  /** False on a bus with one deck, which then needs no name. */
  named: boolean;
  picked: string[];
  onTap: (seatNo: string) => void;
};

export function DeckPlan({ deck: { name, rows }, named, picked, onTap }: Props) {
  const styles = useStyles();
  const isAisle = (column: number) => rows.every((row) => !row[column]);
  const gap = named ? space.xs : space.sm;

  function drawSeat({ seatNo, berth, state, basePaise, taxPaise }: SeatNow) {
    const fare = formatRupees(
      Math.ceil((basePaise + taxPaise) / PAISE_PER_RUPEE) * PAISE_PER_RUPEE,
    );
    const isPicked = picked.includes(seatNo);
    return (
      <Touchable
        key={seatNo}
        role="checkbox"
        aria-checked={isPicked}
        aria-label={words.seat(berth, seatNo, words.states[state])}
        accessibilityHint={fare}
        disabled={state !== 'available'}
        onPress={() => onTap(seatNo)}
        style={styles.rounded}
      >
        <SeatFace
          look={isPicked ? 'picked' : state}
          seatNo={seatNo}
          fare={fare}
          style={[styles.rounded, styles.seat, berth && styles.berth]}
        />
      </Touchable>
    );
  }

  return (
    <Column
      role="group"
      aria-label={words.decks[name]}
      style={[styles.deck, !named && styles.roomy]}
    >
      <Row spread style={styles.front}>
        <Text variant="label" tone="second" maxFontSizeMultiplier={1.3}>
          {named ? words.decks[name] : words.front}
        </Text>
        {name === 'lower' && <SteeringWheel />}
      </Row>
      <Divider />
      {rows.map((row, index) => (
        <Row key={index} gap={gap}>
          {row.map((seat, column) =>
            seat ? (
              drawSeat(seat)
            ) : (
              <View
                key={`gap ${column}`}
                style={isAisle(column) ? { width: gap * 2 } : styles.seat}
              />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  deck: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.group,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: palette.card,
  },
  roomy: { padding: space.card },
  front: { minHeight: 22, paddingHorizontal: space.sm, paddingTop: space.xs },
  rounded: { borderRadius: radius.input },
  seat: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  berth: { height: 68 },
}));
