import { outlineOf, type Offer } from '@/domain/booking/offer';
import { slotsOf } from '@/domain/booking/slots';
import { Column } from '@/mobile/components/Layout';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { dotted, formatWhen } from '@/mobile/utils/tripWords';

const words = strings.checkout;

function detailOf(offer: Offer): string[] {
  const party = words.travelerCount(offer.mode === 'hotel' ? offer.guests : slotsOf(offer).length);
  switch (offer.mode) {
    case 'flight':
      return [offer.journeys[0].segments[0].airlineName, party];
    case 'hotel':
      return [offer.room.name, party];
    case 'bus':
      return [offer.trip.operator, words.change.seats(offer.seats), offer.boardingPoint.name];
    case 'package':
      return [offer.optionName, party];
  }
}

type Props = { offer: Offer; label?: string; superseded?: boolean };

/** What is being bought, in three lines. */
export function OrderLine({ offer, label, superseded }: Props) {
  const { title } = outlineOf(offer);
  const tone = superseded ? 'second' : 'text';
  return (
    <Column gap={2}>
      {label ? (
        <Text variant="label" tone={superseded ? 'quiet' : 'action'}>
          {label}
        </Text>
      ) : null}
      <Text variant={superseded ? 'strong' : 'heading'} tone={tone}>
        {title}
      </Text>
      <Text variant="figureBody" tone={tone}>
        {formatWhen(offer)}
      </Text>
      <Text variant="small" tone="second">
        {dotted(...detailOf(offer))}
      </Text>
    </Column>
  );
}
