import { itemsOf } from '../itinerary/items';
import type { Offer } from './offer';
import { slotsOf } from './slots';

function arrangementOf(offer: Offer): string {
  const times = itemsOf(offer).map(({ start, end }) => [start, end]);
  return JSON.stringify([times, slotsOf(offer), offer.mode === 'package' && offer.places]);
}

/** A fare recheck may change the price. With other times or tickets, it is another offer. */
export function isSameArrangement(reviewed: Offer, today: Offer): boolean {
  return arrangementOf(reviewed) === arrangementOf(today);
}
