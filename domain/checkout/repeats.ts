import type { Booking } from '../booking/booking';
import { outlineOf, type Offer } from '../booking/offer';
import { isLive } from '../booking/state';
import { awaitsAnswer } from './progress';

/** A booking of this very thing that stands, or whose payment may yet succeed. */
export function earlierPurchase(offer: Offer, bookings: readonly Booking[]): Booking | undefined {
  const wanted = outlineOf(offer);
  return bookings.find((booking) => {
    const { title, start } = outlineOf(booking.details);
    const counts = isLive(booking) || (booking.status === 'pending' && awaitsAnswer(booking));
    return counts && title === wanted.title && start === wanted.start;
  });
}
