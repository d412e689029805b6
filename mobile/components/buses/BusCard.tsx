import type { BusResult } from '@/domain/buses/offer';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { PriceTag } from '../home/PriceTag';
import { Tag } from '../Tag';
import { BusHeading } from './BusHeading';

const words = strings.buses;
const FEW_SEATS = 5;

type Props = {
  result: BusResult;
  /** The bus of the booking that is being changed. */
  booked: boolean;
  onPress: () => void;
};

export function BusCard({ result: { trip, price, seatsLeft }, booked, onPress }: Props) {
  return (
    <Card testID="bus" onPress={onPress}>
      <BusHeading trip={trip} />
      <Divider />
      <PriceTag price={price} note={words.cheapestSeat}>
        {booked && <Tag tone="action" icon="checkmark" label={words.yourBus} />}
        {seatsLeft > FEW_SEATS ? (
          <Tag label={words.seatsLeft(seatsLeft)} />
        ) : (
          <Tag tone="warning" label={words.fewSeatsLeft(seatsLeft)} />
        )}
      </PriceTag>
    </Card>
  );
}
