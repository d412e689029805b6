import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { isLive } from '@/domain/booking/state';
import { REFERENCE_NAMES } from '@/domain/itinerary/facts';
import { fullName } from '@/domain/names';
import type { Instant } from '@/domain/time';
import { clockOf } from '@/domain/time';
import { standingOf } from '@/domain/trips/standing';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { describeOffer, dotted, formatWhen } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { CopyField } from '../CopyField';
import { MODE_ICONS } from '../modeIcons';
import { StandingTag } from '../StandingTag';
import { FlightRoute } from './FlightRoute';
import { Perforation } from './Perforation';
import { VoucherQr } from './VoucherQr';

const { ticket: words, modes, events } = strings.trips;

function Stub({ booking, pnr }: { booking: Booking; pnr: string }) {
  const label = REFERENCE_NAMES[booking.mode];
  if (booking.status === 'cancelled') {
    return (
      <Column gap={0}>
        <Text variant="label">{dotted(label, words.void)}</Text>
        <Text variant="figureLarge" tone="quiet" struck selectable>
          {pnr}
        </Text>
      </Column>
    );
  }
  return (
    <>
      {booking.mode === 'package' && isLive(booking) && <VoucherQr code={pnr} />}
      <CopyField label={label} value={pnr} variant="figureLarge" />
    </>
  );
}

/** What a traveler holds up at a desk or a jetty: what, when, who, and the code. */
export function Ticket({ booking, now }: { booking: Booking; now: Instant }) {
  const {
    mode,
    details,
    pnr,
    pickup,
    travelers: [lead, ...others],
  } = booking;
  return (
    <Card flush testID="ticket" style={{ borderRadius: radius.group, overflow: 'visible' }}>
      <Column gap={space.md} style={{ padding: space.screen }}>
        <Row spread wrap>
          <Row gap={6}>
            <Icon name={MODE_ICONS[mode]} tone="action" size={16} />
            <Text variant="label" tone="action">
              {modes[mode]}
            </Text>
          </Row>
          <StandingTag standing={standingOf(booking, now)} />
        </Row>
        <Column gap={space.xs}>
          <Text variant="title" role="heading">
            {outlineOf(details).title}
          </Text>
          {details.mode !== 'flight' && (
            <>
              <Text variant="figureBody">{formatWhen(details)}</Text>
              <Text variant="smallStrong">{describeOffer(details)}</Text>
            </>
          )}
          {pickup && (
            <Text variant="smallStrong" tone="gold">
              {events.pickupFrom(pickup.name, pickup.at && clockOf(pickup.at))}
            </Text>
          )}
          {lead && (
            <Text variant="small" tone="second">
              {words.party(fullName(lead), others.length)}
            </Text>
          )}
        </Column>
        {details.mode === 'flight' &&
          details.journeys.map((journey, index) => <FlightRoute key={index} journey={journey} />)}
      </Column>
      {pnr !== null && (
        <>
          <Perforation />
          <Column gap={space.md} style={{ padding: space.screen }}>
            <Stub booking={booking} pnr={pnr} />
          </Column>
        </>
      )}
    </Card>
  );
}
