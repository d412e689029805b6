import type { WriteBatch } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@/domain/collections';
import type { PackageCard } from '@/domain/excursions/cards';
import { FRONT_PAGE, frontPageOf, VOCABULARY, vocabularyOf } from '@/domain/excursions/catalogue';

import type { Server } from '../server';
import { commit, putIfUnchanged, retryOnConflict, versioned } from '../versioned';

export type Store = Pick<Server, 'db' | 'clock'>;

export const packageRef = ({ db }: Store, id: string) =>
  db.collection(COLLECTIONS.packages).doc(id);

export const cardRef = ({ db }: Store, id: string) =>
  db.collection(COLLECTIONS.packageCards).doc(id);

export const dealRef = ({ db }: Store, id: string) => db.collection(COLLECTIONS.deals).doc(id);

/** New cards by package id; null takes one off the list. */
export type CardChanges = Map<string, PackageCard | null>;

/**
 * Commits an edit together with its cards and the pages that are made from all the cards. The
 * front page's edition number makes editors take turns: the edit runs again if another lands first.
 */
export function editCatalogue(
  store: Store,
  edit: (batch: WriteBatch) => Promise<CardChanges>,
): Promise<void> {
  const { db } = store;
  const pages = db.collection(COLLECTIONS.catalogue);

  return retryOnConflict(async () => {
    const front = versioned<{ edition: number }>(await pages.doc(FRONT_PAGE).get());
    const batch = db.batch();
    const changes = await edit(batch);

    const { docs } = await db.collection(COLLECTIONS.packageCards).get();
    const cards = docs.filter(({ id }) => !changes.has(id)).map((doc) => doc.data() as PackageCard);
    for (const [id, card] of changes) {
      if (card) {
        batch.set(cardRef(store, id), card);
        cards.push(card);
      } else {
        batch.delete(cardRef(store, id));
      }
    }

    const edition = (front.data?.edition ?? 0) + 1;
    putIfUnchanged(batch, front, { ...frontPageOf(cards), edition });
    batch.set(pages.doc(VOCABULARY), vocabularyOf(cards.filter((card) => card.isExcursion)));
    await commit(batch);
  });
}
