import { AIRLINES } from '../airlines';
import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { arrivalOf, crossesBorder, departureOf, type FlightStop } from '../flights/offer';
import { instantOf, MINUTE, shiftTime, type Instant, type LocalTime } from '../time';

/** Online check-in for one direction of a ticket, on the clock of the airport it leaves from. */
export interface CheckIn {
  journey: number;
  airlineName: string;
  from: FlightStop;
  to: FlightStop;
  /** Null for an airline whose window is not known. */
  window: { opens: LocalTime; closes: LocalTime } | null;
  url: string | null;
  done: boolean;
}

export type CheckInStage =
  | { phase: 'unknown' | 'done' | 'departed' }
  /** `at` is when it opens, or once it has opened, when it closes. */
  | { phase: 'waiting' | 'open' | 'closed'; at: LocalTime };

export function checkInsOf(booking: Booking): CheckIn[] {
  const { details, checkedIn } = booking;
  if (details.mode !== 'flight' || !isLive(booking)) return [];
  return details.journeys.map((journey, index) => {
    // On a connection, the first airline checks the traveler in for the whole way.
    const [{ airline: code, airlineName }] = journey.segments;
    const airline = AIRLINES[code];
    const rule =
      journey.checkInWindow ?? airline?.[crossesBorder(journey) ? 'international' : 'domestic'];
    const from = departureOf(journey);
    const before = (minutes: number) => shiftTime(from.at, -minutes * MINUTE);
    return {
      journey: index,
      airlineName,
      from,
      to: arrivalOf(journey),
      window: rule
        ? { opens: before(rule.opensMinutesBefore), closes: before(rule.closesMinutesBefore) }
        : null,
      url: journey.checkInUrl ?? airline?.checkInUrl ?? null,
      done: checkedIn.includes(index),
    };
  });
}

export function checkInStage({ from, window, done }: CheckIn, now: Instant): CheckInStage {
  if (now >= instantOf(from.at)) return { phase: 'departed' };
  if (done) return { phase: 'done' };
  if (!window) return { phase: 'unknown' };
  if (now < instantOf(window.opens)) return { phase: 'waiting', at: window.opens };
  return { phase: now < instantOf(window.closes) ? 'open' : 'closed', at: window.closes };
}

export function openCheckIns(booking: Booking, now: Instant): CheckIn[] {
  return checkInsOf(booking).filter((checkIn) => checkInStage(checkIn, now).phase === 'open');
}
