import { Fragment } from 'react';
import { arrivalOf, departureOf } from '@/domain/flights/offer';
import type { Cabin, FlightOffer, FlightStop, Journey } from '@/domain/flights/offer';
import { formatDay, formatElapsed } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { Stripe } from '../../Stripe';
import { Text } from '../../Text';
import { IconLine } from '../IconLine';
import { Leg, type LegEnd } from './Leg';

const words = strings.trips.offer;

const legEnd = ({ at, city, code, airport, terminal }: FlightStop): LegEnd => ({
  at,
  title: `${city} (${code})`,
  detail: dotted(airport, terminal && words.terminal(terminal)),
});

function Layover({ landing, leaving }: { landing: FlightStop; leaving: FlightStop }) {
  const changesTerminal =
    !!landing.terminal && !!leaving.terminal && landing.terminal !== leaving.terminal;
  const change =
    landing.code === leaving.code ? changesTerminal && words.changeTerminal : words.changeAirport;
  const layover = words.layover(formatElapsed(landing.at, leaving.at), landing.city);
  return <Stripe title={dotted(layover, change)} tone={change ? 'warning' : 'quiet'} />;
}

type JourneyProps = { journey: Journey; cabin: Cabin; direction?: string };

function JourneyCard({ journey, cabin, direction }: JourneyProps) {
  const { segments, baggage } = journey;
  const since = departureOf(journey).at;
  return (
    <Card style={{ gap: space.md }}>
      <Row spread wrap style={{ rowGap: 0 }}>
        <Text variant="strong">{dotted(direction, formatDay(since))}</Text>
        <Text variant="small" tone="second">
          {dotted(formatElapsed(since, arrivalOf(journey).at), words.stops(segments.length - 1))}
        </Text>
      </Row>
      {segments.map(({ from, to, airlineName, flightNumber }, index) => {
        const landing = segments[index - 1]?.to;
        return (
          <Fragment key={from.at}>
            {landing && <Layover landing={landing} leaving={from} />}
            <IconLine icon="airplane-outline">
              {dotted(
                `${airlineName} ${flightNumber}`,
                words.cabins[cabin],
                segments.length > 1 && formatElapsed(from.at, to.at),
              )}
            </IconLine>
            <Leg from={legEnd(from)} to={legEnd(to)} since={since} />
          </Fragment>
        );
      })}
      <Divider />
      <IconLine icon="bag-handle-outline">
        {dotted(words.checkedBag(baggage.checkedKg), words.cabinBag(baggage.cabinKg))}
      </IconLine>
    </Card>
  );
}

export function FlightSummary({ offer: { journeys, cabin } }: { offer: FlightOffer }) {
  const [out, back] = journeys;
  return (
    <Column gap={space.md}>
      <JourneyCard journey={out} cabin={cabin} direction={back && words.outbound} />
      {back && <JourneyCard journey={back} cabin={cabin} direction={words.return} />}
    </Column>
  );
}
