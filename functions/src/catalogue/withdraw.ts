import { Refusal } from '@/domain/refusal';

import { dealRef, editCatalogue, packageRef, type Store } from './listings';

/** Stops new sales. Bookings stand, and the ratings are kept for when it is published again. */
export function withdrawPackage(store: Store, id: string): Promise<void> {
  return editCatalogue(store, async (batch) => {
    const { exists, ref } = await packageRef(store, id).get();
    if (!exists) throw new Refusal('not_found', `There is no excursion or package "${id}".`);
    batch.update(ref, { published: false });
    return new Map([[id, null]]);
  });
}

export async function withdrawDeal(store: Store, id: string): Promise<void> {
  const { exists, ref } = await dealRef(store, id).get();
  if (!exists) throw new Refusal('not_found', `There is no deal "${id}".`);
  await ref.delete();
}
