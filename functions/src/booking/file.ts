import type { DocumentSnapshot, Timestamp, WriteBatch } from 'firebase-admin/firestore';

import type { Booking } from '@/domain/booking/booking';
import { claimMoves } from '@/domain/booking/claims';
import { expireOrder } from '@/domain/booking/orders';
import { bookingFrom } from '@/domain/booking/stored';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/time';

import type { Server } from '../server';
import { putIfUnchanged, retryOnConflict } from '../versioned';
import { commitWithInventory } from './inventory';
import { bookingDocument, writeConsequences } from './records';

/**
 * Works out the next state, and may add other writes to the batch. It runs again if another
 * writer gets in first, so it makes no outside call. Returning its input writes nothing.
 */
export type Edit = (
  booking: Booking,
  now: Instant,
  batch: WriteBatch,
) => Booking | Promise<Booking>;

const notFound = () => new Refusal('not_found', 'We could not find that booking.');

export const bookingRef = ({ db }: Server, id: string) =>
  db.collection(COLLECTIONS.bookings).doc(id);

/** A booking as last read or written. Each write carries its inventory and records with it. */
export class BookingFile {
  readonly server: Server;
  booking: Booking;
  private updateTime: Timestamp | undefined;

  private constructor(server: Server, booking: Booking, updateTime?: Timestamp) {
    this.server = server;
    this.booking = booking;
    this.updateTime = updateTime;
  }

  static of(server: Server, snapshot: DocumentSnapshot): BookingFile {
    const document = snapshot.data();
    if (!document) throw notFound();
    return new BookingFile(server, bookingFrom(document), snapshot.updateTime);
  }

  static async open(server: Server, id: string): Promise<BookingFile> {
    return BookingFile.of(server, await bookingRef(server, id).get());
  }

  /** Someone else's booking gets the same answer as one that does not exist. */
  static async openOwn(server: Server, id: string, uid: string): Promise<BookingFile> {
    const file = await BookingFile.open(server, id);
    if (file.booking.userId !== uid) throw notFound();
    return file;
  }

  /** Call inside `retryOnConflict`. */
  static async create(server: Server, booking: Booking, batch: WriteBatch): Promise<void> {
    await new BookingFile(server, booking).write(booking, batch);
  }

  update(edit: Edit): Promise<Booking> {
    return retryOnConflict(async (tries) => {
      if (tries > 1) Object.assign(this, await BookingFile.open(this.server, this.booking.id));
      const now = this.server.clock.now();
      const batch = this.server.db.batch();
      const next = await edit(expireOrder(this.booking, now), now, batch);
      if (next !== this.booking) await this.write(next, batch);
      return next;
    });
  }

  private async write(next: Booking, batch: WriteBatch): Promise<void> {
    const { server, updateTime } = this;
    putIfUnchanged(batch, { ref: bookingRef(server, next.id), updateTime }, bookingDocument(next));
    writeConsequences(server, batch, this.booking, next);
    const moves = claimMoves(updateTime && this.booking, next);
    const times = await commitWithInventory(server, batch, moves);
    // A write that changed nothing reports an older time; the booking's is the commit's own.
    this.updateTime = times.reduce((latest, time) => (time > latest ? time : latest));
    this.booking = next;
  }
}
