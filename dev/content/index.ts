import { ratingOf } from '@/domain/excursions/ratings';
import { todayInIndia } from '@/domain/time';
import { editCatalogue } from '@/functions/src/catalogue/listings';
import { changeStars } from '@/functions/src/catalogue/ratings';
import { dispatch } from '@/functions/src/dispatch';
import type { Server } from '@/functions/src/server';

import { currentStack } from '../launcher/stack';
import { sampleContent, sampleRatings } from './sample';

/** Runs at every start of a local stack, also over data kept from an earlier run. */
export async function publishSampleContent(server: Server, adminUid: string): Promise<void> {
  const { address, ports } = currentStack();
  const content = sampleContent(todayInIndia(server.clock.now()), `http://${address}:${ports.app}`);
  await dispatch(server, 'staff', adminUid, { action: 'publish', input: { content } });

  const batch = server.db.batch();
  await Promise.all(
    Object.entries(sampleRatings).map(([id, sample]) =>
      changeStars(server, batch, id, (given) => (ratingOf(given).ratingCount ? given : sample)),
    ),
  );
  await batch.commit();
  // The front page is ordered by ratings, so it is made again now that there are some.
  await editCatalogue(server, async () => new Map());
}
