import type { Passengers } from './offer';
import { MAX_PASSENGERS } from './query';

export const headCount = ({ adults, children, infants }: Passengers) => adults + children + infants;

/** How far each count can move, with the others as they are, and still make a party that may fly. */
export function passengerLimits(party: Passengers) {
  const { adults, children, infants } = party;
  const room = MAX_PASSENGERS - headCount(party);
  return {
    adults: { min: Math.max(1, infants), max: adults + room },
    children: { min: 0, max: children + room },
    infants: { min: 0, max: Math.min(adults, infants + room) },
  };
}
