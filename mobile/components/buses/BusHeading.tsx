import type { BusTrip } from '@/domain/buses/offer';
import { withCity } from '@/domain/itinerary/plan';
import { strings } from '@/mobile/constants/strings';
import { Column, Row } from '../Layout';
import { JourneyLine } from '../search/JourneyLine';
import { RatingBadge } from '../search/RatingBadge';
import { Text } from '../Text';

export function BusHeading({ trip }: { trip: BusTrip }) {
  return (
    <>
      <Row align="flex-start">
        <Column grow gap={0}>
          <Text variant="heading" testID="operator">
            {trip.operator}
          </Text>
          <Text variant="small" tone="second" testID="bus-types">
            {trip.types.map((type) => strings.buses.types[type]).join(' · ')}
          </Text>
        </Column>
        <RatingBadge rating={trip.rating} />
      </Row>
      <JourneyLine icon="bus" from={trip.from} to={{ at: trip.to.at, name: withCity(trip.to) }} />
    </>
  );
}
