import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import { Refusal } from '@/domain/refusal';

// Transactions take locks, and buyers who all lock one departure time each other out. So a
// write here goes ahead without locks, on condition that nothing it read has changed.

/** A document as it was read; `data` and `updateTime` are undefined if there was none. */
export interface Versioned<T> {
  ref: DocumentReference;
  data: T | undefined;
  updateTime: Timestamp | undefined;
}

export function versioned<T>(snapshot: DocumentSnapshot): Versioned<T> {
  const { ref, updateTime } = snapshot;
  return { ref, updateTime, data: snapshot.data() as T | undefined };
}

/** Writes these fields, or with none deletes the document, provided that it is still as read. */
export function putIfUnchanged(
  batch: WriteBatch,
  { ref, updateTime: lastUpdateTime }: Pick<Versioned<unknown>, 'ref' | 'updateTime'>,
  fields: object | undefined,
): void {
  if (!fields) batch.delete(ref, { lastUpdateTime });
  else if (lastUpdateTime) batch.update(ref, fields, { lastUpdateTime });
  else batch.create(ref, fields);
}

class Conflict extends Error {}

const LOST_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Answers with each write's new `updateTime`, in order. */
export async function commit(batch: WriteBatch): Promise<Timestamp[]> {
  try {
    return (await batch.commit()).map(({ writeTime }) => writeTime);
  } catch (error) {
    throw LOST_RACE.includes((error as { code?: unknown }).code) ? new Conflict() : error;
  }
}

/** Runs a read and a `commit` again, after a jittered wait, for as long as others get in first. */
export async function retryOnConflict<T>(attempt: (tries: number) => Promise<T>): Promise<T> {
  try {
    return await pRetry(attempt, {
      retries: 15,
      minTimeout: 8,
      maxTimeout: 600,
      factor: 1.5,
      randomize: true,
      shouldRetry: ({ error }) => error instanceof Conflict,
    });
  } catch (error) {
    throw error instanceof Conflict ? new Refusal('busy') : error;
  }
}
