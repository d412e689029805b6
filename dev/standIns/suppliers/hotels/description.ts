import type { Hotel } from '@/domain/hotels/offer';

import { diceFor } from '../dice';

const KINDS: Record<number, string> = {
  2: 'A simple, family-run place',
  3: 'A comfortable, well-kept hotel',
  4: 'A smart hotel with generous rooms',
  5: 'A landmark address with attentive service',
};
const SETTINGS = [
  'set back from the road around a shaded courtyard',
  'a short walk from shops and places to eat',
  'on a quiet lane, with taxis at the corner',
  'with a roof terrace that looks over the neighbourhood',
];
const TOUCHES = [
  'The front desk is open all night and will keep your bags after check-out.',
  'Staff can arrange a car and driver for the day.',
  'Rooms at the back are the quietest, and early breakfasts can be packed to go.',
];

export function describe({ id, stars, city }: Hotel): string {
  const dice = diceFor('description', id);
  return `${KINDS[stars]} in ${city}, ${dice.pick(SETTINGS)}. ${dice.pick(TOUCHES)} Every adult needs a photo ID at check-in.`;
}
