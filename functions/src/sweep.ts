import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { COLLECTIONS } from '@/domain/collections';
import type { Departure } from '@/domain/excursions/departures';

import { BookingFile } from './booking/file';
import { settle } from './booking/settle';
import { logFailure } from './log';
import { deliverNotice } from './notices/deliver';
import type { Server } from './server';
import { clearDeparture } from './staff/departures';

const JOBS_AT_ONCE = 16;

async function forEach(query: Query, job: (doc: QueryDocumentSnapshot) => Promise<unknown>) {
  await pLimit(JOBS_AT_ONCE).map((await query.get()).docs, (doc) =>
    job(doc).catch((error: unknown) =>
      logFailure('Left for the next sweep', error, { path: doc.ref.path }),
    ),
  );
}

/** Finishes whatever was interrupted or has fallen due. Safe to run twice at once. */
export async function sweep(server: Server): Promise<void> {
  const { db, clock } = server;
  const due = (name: string) => db.collection(name).where('dueAt', '<=', clock.now());

  await forEach(db.collection(COLLECTIONS.departures).where('state', '==', 'cancelling'), (doc) =>
    clearDeparture(server, doc.data() as Departure),
  );
  await forEach(due(COLLECTIONS.bookings).select(), async ({ id }) =>
    settle(await BookingFile.open(server, id)),
  );
  await forEach(due(COLLECTIONS.notices), (doc) => deliverNotice(server, doc));
}
