import type { Booking } from '@/domain/booking/booking';
import type { Instant } from '@/domain/time';
import { historyAt, standingOf } from '@/domain/trips/standing';
import { strings } from '@/mobile/constants/strings';
import { describeCause, formatMoment } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Section } from '../../Section';
import { STANDING_LOOKS } from '../StandingTag';
import { Milestone } from './Milestone';

const { history: words, sections } = strings.trips;

export function BookingHistory({ booking, now }: { booking: Booking; now: Instant }) {
  const history = historyAt(booking, now);
  return (
    <Section title={sections.history}>
      <Card testID="history" style={{ gap: 0 }}>
        {history.map((change, index) => {
          const last = index === history.length - 1;
          return (
            <Milestone
              key={index}
              last={last}
              tone={last ? STANDING_LOOKS[standingOf(booking, now)].tone : 'quiet'}
              title={
                change.cause === 'cancel_refused' ? words.restored : words.steps[change.status]
              }
              lines={[formatMoment(change.at), describeCause(change)]}
            />
          );
        })}
      </Card>
    </Section>
  );
}
