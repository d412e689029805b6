import { arrivalOf, departureOf } from '@/domain/flights/offer';
import { headCount } from '@/domain/flights/passengers';
import type { FlightResult } from '@/domain/flights/results';
import { formatRupees } from '@/domain/money';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { PriceTag } from '../home/PriceTag';
import { Column, Row } from '../Layout';
import { JourneyLine } from '../search/JourneyLine';
import { Tag } from '../Tag';
import { Text } from '../Text';

const words = strings.flights;

type Props = { result: FlightResult; onSelect: (result: FlightResult) => void };

export function FlightCard({ result, onSelect }: Props) {
  const { offer, price } = result;
  const checkedKg = Math.min(...offer.journeys.map(({ baggage }) => baggage.checkedKg));

  return (
    <Card testID="flight" onPress={() => onSelect(result)}>
      {offer.roundTripSavingPaise > 0 && (
        <Tag tone="good" label={words.roundTripSaving(formatRupees(offer.roundTripSavingPaise))} />
      )}
      {offer.journeys.map((journey) => {
        const { segments } = journey;
        const [from, to] = [departureOf(journey), arrivalOf(journey)];
        const stops = segments.slice(1).map((segment) => segment.from.code);
        return (
          <Column key={from.at}>
            <Row spread wrap gap={space.xs}>
              <Text variant="strong">
                {[...new Set(segments.map(({ airlineName }) => airlineName))].join(', ')}
              </Text>
              <Text variant="figureSmall" tone="quiet">
                {segments.map(({ flightNumber }) => flightNumber).join(' · ')}
              </Text>
            </Row>
            <JourneyLine
              icon="airplane"
              from={{ at: from.at, name: `${from.code} ${from.city}` }}
              to={{ at: to.at, name: `${to.code} ${to.city}` }}
              note={stops.length ? words.via(stops) : words.nonStop}
            />
            <Divider />
          </Column>
        );
      })}
      <PriceTag price={price} note={words.totalFor(headCount(offer.passengers))}>
        <Tag label={words.checkedBag(checkedKg)} />
      </PriceTag>
    </Card>
  );
}
