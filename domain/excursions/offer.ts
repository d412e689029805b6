import type { OfferTerms } from '../booking/offer';
import { policyBefore } from '../booking/policy';
import { Refusal } from '../refusal';
import { MINUTE, shiftTime, type Instant, type LocalTime } from '../time';
import type { DepartureKey } from './departures';
import { fareFor, partyProblem, placesFor, type Party } from './party';
import { isOnSale, salesCloseAt, startTimesOn, timeAtPlace } from './schedule';
import type { Excursion, TicketType } from './schema';

type Copied =
  | 'title'
  | 'category'
  | 'destination'
  | 'destinationId'
  | 'meetingPoint'
  | 'hotelPickup'
  | 'pickupPoints'
  | 'questions'
  | 'operator'
  | 'whatToBring';

export interface ExcursionOffer extends OfferTerms, DepartureKey, Pick<Excursion, Copied> {
  mode: 'package';
  image: string | null;
  optionName: string;
  start: LocalTime;
  end: LocalTime;
  tickets: (TicketType & { count: number })[];
  groupPricePaise: number | null;
  places: number;
  capacity: number;
}

/** Prices a departure for a party. Whether it still has room is settled when it is held. */
export function excursionOffer(
  excursion: Excursion,
  { optionId, date, time, party }: Omit<DepartureKey, 'packageId'> & { party: Party },
  now: Instant,
): ExcursionOffer {
  const option = excursion.options.find(({ id }) => id === optionId);
  const start = timeAtPlace(excursion, date, time);
  if (!option || !startTimesOn(option, date).includes(time) || !isOnSale(excursion, start, now)) {
    throw new Refusal('unavailable');
  }
  const problem = partyProblem(option, party);
  if (problem) throw new Refusal('invalid', problem);
  const places = placesFor(option, party);
  if (places > option.capacity) throw new Refusal('unavailable');

  return {
    mode: 'package',
    packageId: excursion.id,
    optionId,
    date,
    time,
    start,
    end: shiftTime(start, excursion.durationMinutes * MINUTE),
    ...fareFor(option, party, excursion.taxPct),
    policy: policyBefore(start, excursion.cancellation),
    salesCloseAt: salesCloseAt(excursion, start),
    tickets: option.tickets
      .map((ticket) => ({ ...ticket, count: party[ticket.id] ?? 0 }))
      .filter(({ count }) => count > 0),
    groupPricePaise: option.groupPricePaise,
    places,
    capacity: option.capacity,
    optionName: option.name,
    image: excursion.images[0] ?? null,
    title: excursion.title,
    category: excursion.category,
    destination: excursion.destination,
    destinationId: excursion.destinationId,
    meetingPoint: excursion.meetingPoint,
    hotelPickup: excursion.hotelPickup,
    pickupPoints: excursion.pickupPoints,
    questions: excursion.questions,
    operator: excursion.operator,
    whatToBring: excursion.whatToBring,
  };
}
