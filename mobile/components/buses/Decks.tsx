import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { decksOf, type Deck, type SeatNow } from '@/domain/buses/seats';
import { strings } from '@/mobile/constants/strings';
import { Row } from '../Layout';
import { Segments } from '../Segments';
import { DeckPlan } from './DeckPlan';

const words = strings.buses.seatMap;
const WIDTH_FOR_TWO_DECKS = 380;

type Props = { seats: SeatNow[]; picked: string[]; onTap: (seatNo: string) => void };

/** Both decks side by side, or one at a time on a narrow phone. */
export function Decks({ seats, ...picking }: Props) {
  const { width } = useWindowDimensions();
  const [inView, setInView] = useState<Deck['name']>(
    seats.find(({ seatNo }) => picking.picked.includes(seatNo))?.deck ?? 'lower',
  );
  const decks = decksOf(seats);
  const twoDecks = decks.length > 1;
  const oneAtATime = twoDecks && width < WIDTH_FOR_TWO_DECKS;
  const shown = oneAtATime ? decks.filter(({ name }) => name === inView) : decks;
  const options = decks.map(({ name }) => ({ value: name, label: words.decks[name] }));

  return (
    <>
      {oneAtATime && (
        <Segments label={words.deck} options={options} value={inView} onChange={setInView} />
      )}
      <Row wrap align="flex-start" style={styles.centred}>
        {shown.map((deck) => (
          <DeckPlan key={deck.name} {...picking} deck={deck} named={twoDecks} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
