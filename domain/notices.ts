import type { Instant } from './time';

export type NoticeKind = 'confirmed' | 'changed' | 'cancelled' | 'refunded' | 'problem' | 'support';
export type NoticeChannel = 'mail' | 'sms';

export interface Message {
  kind: NoticeKind;
  title: string;
  body: string;
}

/** A line in the traveler's inbox, and a job in the outbox until `dueAt` is null. */
export interface Notice extends Message {
  id: string;
  userId: string;
  bookingId: string | null;
  createdAt: Instant;
  unsent: NoticeChannel[];
  attempts: number;
  dueAt: Instant | null;
}
