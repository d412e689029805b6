import type { Booking } from '@/domain/booking/booking';
import { beginChange, priceOfChange } from '@/domain/booking/changes';
import { markPaid } from '@/domain/booking/orders';
import { amountDue, isLive, isSelfService } from '@/domain/booking/state';
import type { ParsedInputOf } from '@/domain/contract';
import { Refusal } from '@/domain/refusal';

import { currentDeals } from '../deals';
import { travelersOf } from './documents';
import type { BookingFile } from './file';
import { callOffPayment } from './intents';
import { requireOffer } from './sellers';
import { settle } from './settle';

/** Holds the new choice. The traveler then accepts it by paying, even when nothing is due. */
export async function startChange(
  file: BookingFile,
  { requestId, selection }: ParsedInputOf<'bookings', 'startChange'>,
  { byAgent }: { byAgent: boolean },
): Promise<Booking> {
  const { server } = file;
  if (!byAgent && !isSelfService(file.booking)) {
    throw new Refusal('not_now', 'Our support team changes flights and hotels. Ask us for help.');
  }
  const [offer, deals, travelers] = await Promise.all([
    requireOffer(server, selection, file.booking.id),
    currentDeals(server),
    travelersOf(server, file.booking.id),
  ]);
  const isRepeat = file.booking.change?.requestId === requestId;
  if (isLive(file.booking) && !isRepeat) await callOffPayment(file);

  await file.update((booking, now) => {
    const price = priceOfChange(booking, offer, deals, now);
    const request = { requestId, selection, offer, price, travelers, byAgent };
    const held = beginChange(booking, request, now);
    return byAgent && held !== booking && !amountDue(held) ? markPaid(held, now) : held;
  });
  return settle(file);
}
