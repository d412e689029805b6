import { View } from 'react-native';
import type { Deck, SeatNow } from '@/domain/buses/seats';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SeatFace } from './SeatFace';

const words = strings.buses.seatMap;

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

  function drawSeat({ seatNo, berth, state }: SeatNow) {
    const isPicked = picked.includes(seatNo);
    return (
      <Touchable
        key={seatNo}
        role="checkbox"
        aria-checked={isPicked}
        aria-label={words.seat(berth, seatNo, words.states[state])}
        disabled={state !== 'available'}
        onPress={() => onTap(seatNo)}
        style={styles.rounded}
      >
        <SeatFace
          look={isPicked ? 'picked' : state}
          seatNo={seatNo}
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
        <Icon name="chevron-up" tone="quiet" size={16} />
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
  front: { paddingHorizontal: space.sm, paddingTop: space.xs },
  rounded: { borderRadius: radius.input },
  seat: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  berth: { height: 68 },
}));
