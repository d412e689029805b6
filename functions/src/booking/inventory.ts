import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';

import { applyMove, type ClaimMove, type Stock } from '@/domain/booking/claims';

import type { Server } from '../server';
import { commit, putIfUnchanged, versioned, type Versioned } from '../versioned';

interface Queue {
  inTurn: LimitFunction;
  waiting: number;
  /** What the buyer ahead saw or wrote, which saves the next one a read. */
  known: Map<string, Versioned<Stock>>;
}

// Buyers on one instance take turns at a departure, so only instances race each other.
const queuesByInstance = new WeakMap<Server, Map<string, Queue>>();

async function inQueue<T>(server: Server, key: string, work: (queue: Queue) => Promise<T>) {
  const queues = queuesByInstance.get(server) ?? new Map<string, Queue>();
  const queue = queues.get(key) ?? { inTurn: pLimit(1), waiting: 0, known: new Map() };
  queuesByInstance.set(server, queues.set(key, queue));
  queue.waiting += 1;
  try {
    return await queue.inTurn(work, queue);
  } finally {
    queue.waiting -= 1;
    if (!queue.waiting) queues.delete(key);
  }
}

/** Commits the batch together with these seats and places, all or none. */
export function commitWithInventory(
  server: Server,
  batch: WriteBatch,
  moves: ClaimMove[],
): Promise<Timestamp[]> {
  if (!moves[0]) return commit(batch);

  return inQueue(server, moves[0].path, async ({ known }) => {
    const steps = await Promise.all(
      moves.map(async (move) => ({
        move,
        stock: known.get(move.path) ?? versioned<Stock>(await server.db.doc(move.path).get()),
      })),
    );
    for (const { move, stock } of steps) known.set(move.path, stock);

    const writes = steps
      .map(({ move, stock }) => ({ stock, data: applyMove(stock.data, move, server.clock.now()) }))
      .filter(({ stock, data }) => data !== stock.data);
    for (const { stock, data } of writes) putIfUnchanged(batch, stock, data);

    known.clear();
    const times = await commit(batch);
    writes.forEach(({ stock: { ref }, data }, index) => {
      if (data) known.set(ref.path, { ref, data, updateTime: times.at(index - writes.length) });
    });
    return times;
  });
}
