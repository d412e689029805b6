import type { WriteBatch } from 'firebase-admin/firestore';

import { ratingOf, wentOnExcursion, type Stars } from '@/domain/excursions/ratings';
import type { Excursion } from '@/domain/excursions/schema';
import { Refusal } from '@/domain/refusal';

import { BookingFile } from '../booking/file';
import type { Handler } from '../server';
import { putIfUnchanged, versioned } from '../versioned';
import { cardRef, packageRef, type Store } from './listings';

/** Adds to the batch a change to an excursion's stars, and to the rating on its card. */
export async function changeStars(
  store: Store,
  batch: WriteBatch,
  packageId: string,
  change: (stars: Stars) => Stars,
): Promise<void> {
  const stored = versioned<Excursion>(await packageRef(store, packageId).get());
  if (!stored.data) throw new Refusal('not_found', 'We could not find that excursion.');
  const stars = change(stored.data.stars);
  putIfUnchanged(batch, stored, { stars });
  if (stored.data.published) batch.update(cardRef(store, packageId), { ...ratingOf(stars) });
}

export const rate: Handler<'bookings', 'rate'> = async (server, { bookingId, stars }, uid) => {
  const file = await BookingFile.openOwn(server, bookingId, uid);
  return file.update(async (booking, now, batch) => {
    const { details, rating } = booking;
    if (rating === stars) return booking;
    if (rating !== null) throw new Refusal('not_now', 'You have already rated this excursion.');
    if (details.mode !== 'package' || !wentOnExcursion(booking, now)) {
      throw new Refusal('not_now', 'You can rate an excursion once you have been on it.');
    }
    await changeStars(server, batch, details.packageId, (given) => ({
      ...given,
      [stars]: given[stars] + 1,
    }));
    return { ...booking, rating: stars };
  });
};
