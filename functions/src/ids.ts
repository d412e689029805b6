import { createHash } from 'node:crypto';

/** A document id that the same account and key always arrive at, and no other account can. */
export function ownedId(uid: string, key: string): string {
  return createHash('sha256').update(`${uid}/${key}`).digest('hex').slice(0, 24);
}
