import { isLive } from '@/domain/booking/state';
import { Refusal } from '@/domain/refusal';

import type { Handler } from '../server';
import { BookingFile } from './file';

export const markCheckedIn: Handler<'bookings', 'markCheckedIn'> = async (server, input, uid) => {
  const { bookingId, journey, done } = input;
  const file = await BookingFile.openOwn(server, bookingId, uid);
  return file.update((booking) => {
    const { details, checkedIn } = booking;
    if (details.mode !== 'flight' || !details.journeys[journey] || !isLive(booking)) {
      throw new Refusal('not_now', 'This booking has no such flight to check in for.');
    }
    const others = checkedIn.filter((index) => index !== journey);
    return { ...booking, checkedIn: done ? [...others, journey] : others };
  });
};
