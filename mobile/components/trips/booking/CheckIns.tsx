import type { Booking } from '@/domain/booking/booking';
import { REFERENCE_NAMES } from '@/domain/itinerary/facts';
import { surnameOf } from '@/domain/names';
import type { Instant } from '@/domain/time';
import { checkInsOf, checkInStage, type CheckIn } from '@/domain/trips/checkIn';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useBookingAction } from '@/mobile/hooks/trips/useBookingAction';
import { usePhone } from '@/mobile/hooks/usePhone';
import { callServer } from '@/mobile/services/server';
import { showError } from '@/mobile/store/toast';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Row } from '../../Layout';
import { Section } from '../../Section';
import { Text } from '../../Text';
import { copyAndTell, CopyField } from '../CopyField';
import { CheckInStripe } from './CheckInStripe';

const { checkIn: words, sections } = strings.trips;

type Props = { booking: Booking; now: Instant };

/** The two things that an airline's page asks for, and the way to it. */
function CheckInDesk({ booking, checkIn }: { booking: Booking; checkIn: CheckIn }) {
  const phone = usePhone();
  const {
    pnr,
    travelers: [lead],
  } = booking;
  const { url, airlineName } = checkIn;

  async function start(page: string) {
    if (pnr) await copyAndTell(REFERENCE_NAMES.flight, pnr);
    await phone.openLink(page).catch(showError);
  }

  return (
    <>
      <Row wrap align="stretch">
        {pnr !== null && <CopyField label={REFERENCE_NAMES.flight} value={pnr} />}
        {lead && <CopyField label={words.surname} value={surnameOf(lead)} />}
      </Row>
      {url !== null && (
        <Button icon="open-outline" label={words.start(airlineName)} onPress={() => start(url)} />
      )}
    </>
  );
}

function CheckInCard({ booking, checkIn, now }: Props & { checkIn: CheckIn }) {
  const { journey, from, to, done } = checkIn;
  const stage = checkInStage(checkIn, now);
  const mark = useBookingAction(() =>
    callServer('bookings', 'markCheckedIn', { bookingId: booking.id, journey, done: !done }),
  );
  const route = words.route(from.city, to.city);
  return (
    <Card role="group" aria-label={words.forRoute(route)} style={{ gap: space.md }}>
      <Text variant="strong">{route}</Text>
      <CheckInStripe stage={stage} airlineName={checkIn.airlineName} now={now} />
      {(stage.phase === 'open' || stage.phase === 'unknown') && (
        <CheckInDesk booking={booking} checkIn={checkIn} />
      )}
      {stage.phase !== 'waiting' && stage.phase !== 'departed' && (
        <Button
          compact
          variant="text"
          label={done ? words.undo : words.markDone}
          loading={mark.isPending}
          onPress={mark.mutate}
          style={{ marginVertical: -space.sm }}
        />
      )}
    </Card>
  );
}

export function CheckIns({ booking, now }: Props) {
  const checkIns = checkInsOf(booking);
  if (!checkIns.length) return null;
  return (
    <Section title={sections.checkIn}>
      {checkIns.map((checkIn) => (
        <CheckInCard key={checkIn.journey} booking={booking} checkIn={checkIn} now={now} />
      ))}
    </Section>
  );
}
