import type { BusOffer } from '@/domain/buses/offer';
import { formatTime } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { Notice } from '../Notice';

const words = strings.buses.change;

export function ChangeNotice({ booked: { trip, boardingPoint, seats } }: { booked: BusOffer }) {
  return (
    <Notice
      icon="swap-horizontal"
      title={words.title}
      message={words.message(trip.operator, formatTime(boardingPoint.at), seats)}
    />
  );
}
