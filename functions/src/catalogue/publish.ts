import type { WriteBatch } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@/domain/collections';
import type { ContentCounts } from '@/domain/contract';
import type { Deal } from '@/domain/deals/schema';
import { excursionCard, holidayCard } from '@/domain/excursions/cards';
import type { Departure } from '@/domain/excursions/departures';
import { NO_STARS } from '@/domain/excursions/ratings';
import type { Excursion, Package } from '@/domain/excursions/schema';
import { checkContent, type CheckedContent } from '@/domain/publishing/check';
import { conflictsWithCodes, conflictsWithSales } from '@/domain/publishing/conflicts';
import { publishedExcursion, publishedHoliday } from '@/domain/publishing/editions';
import { refuseIfAny, type Problem } from '@/domain/publishing/problems';

import { commit, putIfUnchanged, retryOnConflict, versioned } from '../versioned';
import { alignDepartures, comingDepartures } from './capacity';
import { dealRef, editCatalogue, packageRef, type CardChanges, type Store } from './listings';

async function stagePackages(store: Store, batch: WriteBatch, content: CheckedContent) {
  const refs = [...content.excursions, ...content.packages].map(({ draft }) =>
    packageRef(store, draft.id),
  );
  const snapshots = refs.length ? await store.db.getAll(...refs) : [];
  const stored = new Map(snapshots.map((each) => [each.id, versioned<Package>(each)]));
  const cards: CardChanges = new Map();
  const problems: Problem[] = [];

  function stage(item: Package, path: Problem['path']) {
    const { data: before, updateTime } = stored.get(item.id) ?? {};
    if (before && before.isExcursion !== item.isExcursion) {
      const other = before.isExcursion ? 'an excursion' : 'a package';
      problems.push({ path, message: `Is already the id of ${other}` });
    }
    putIfUnchanged(batch, { ref: packageRef(store, item.id), updateTime }, item);
  }

  const excursions = content.excursions.map((placed, index) => {
    const before = stored.get(placed.draft.id)?.data;
    const stars = before?.isExcursion ? before.stars : NO_STARS;
    const excursion = publishedExcursion(placed, stars, store.clock.now());
    stage(excursion, ['excursions', index, 'id']);
    cards.set(excursion.id, excursionCard(excursion, placed.place));
    return excursion;
  });
  content.packages.forEach((placed, index) => {
    const holiday = publishedHoliday(placed);
    stage(holiday, ['packages', index, 'id']);
    cards.set(holiday.id, holidayCard(holiday, placed.place));
  });

  const updated = excursions.filter(({ id }) => stored.get(id)?.data);
  const earlier = [...stored.values()].flatMap(({ data }) => (data?.isExcursion ? data : []));
  return { excursions, updated, earlier, cards, problems };
}

async function stageDeals(store: Store, batch: WriteBatch, deals: Deal[]): Promise<Problem[]> {
  for (const deal of deals) batch.set(dealRef(store, deal.id), deal);
  const { docs } = await store.db.collection(COLLECTIONS.deals).where('code', '!=', null).get();
  const withCodes = docs.map((doc) => doc.data() as Deal);
  return conflictsWithCodes(deals, withCodes);
}

/** An excursion deal is matched by destination, so one for "Kochi" would miss all of "Kerala". */
async function dealsWithNothingToSell({ db }: Store, deals: Deal[], staged: Excursion[]) {
  const problems: Problem[] = [];
  for (const [index, { mode, onlyIn }] of deals.entries()) {
    if (mode !== 'package' || !onlyIn) continue;
    if (staged.some(({ destinationId }) => destinationId === onlyIn.id)) continue;
    const there = db
      .collection(COLLECTIONS.packageCards)
      .where('isExcursion', '==', true)
      .where('destinationId', '==', onlyIn.id);
    if (!(await there.limit(1).get()).empty) continue;
    const message = `No excursion has ${onlyIn.name} as its destination`;
    problems.push({ path: ['deals', index, 'onlyIn'], message });
  }
  return problems;
}

/** Adds or replaces everything in a content file, in one write or not at all. */
export async function publish(store: Store, file: unknown): Promise<ContentCounts> {
  const content = checkContent(file);
  let updated: Excursion[] = [];

  await editCatalogue(store, async (batch) => {
    const staged = await stagePackages(store, batch, content);
    updated = staged.updated;
    const departures = await comingDepartures(store, updated);
    const sales = departures.map((doc) => doc.data() as Departure);
    refuseIfAny(
      [
        ...staged.problems,
        ...conflictsWithSales(staged.excursions, sales, store.clock.now(), staged.earlier),
        ...(await dealsWithNothingToSell(store, content.deals, staged.excursions)),
        ...(await stageDeals(store, batch, content.deals)),
      ],
      file,
    );
    alignDepartures(batch, updated, departures);
    return staged.cards;
  });

  // A departure whose first place was held while that ran was made with the old capacity.
  await retryOnConflict(async () => {
    const batch = store.db.batch();
    alignDepartures(batch, updated, await comingDepartures(store, updated));
    await commit(batch);
  });

  const { excursions, packages, deals } = content;
  return { excursions: excursions.length, packages: packages.length, deals: deals.length };
}
