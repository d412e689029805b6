import { COLLECTIONS } from '@/domain/collections';
import type { Deal } from '@/domain/deals/schema';
import { todayInIndia } from '@/domain/time';

import type { Server } from './server';
import { sharedRead } from './sharedRead';

/** Every deal that has not ended. */
export async function currentDeals(server: Server): Promise<Deal[]> {
  const today = todayInIndia(server.clock.now());
  const unended = server.db.collection(COLLECTIONS.deals).where('validTo', '>=', today);
  const { docs } = await sharedRead(server, `deals on ${today}`, () => unended.get());
  return docs.map((doc) => doc.data() as Deal);
}

/** Includes ended deals, so that a refusal can say when a code ran out. */
export async function dealsWithCode({ db }: Server, code: string): Promise<Deal[]> {
  const { docs } = await db.collection(COLLECTIONS.deals).where('code', '==', code).get();
  return docs.map((doc) => doc.data() as Deal);
}
