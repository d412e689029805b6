import { bookingFrom } from '@/domain/booking/stored';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import { DAY } from '@/domain/time';

import type { Handler, Server } from '../server';

const LOOK_BACK = 90 * DAY;

export async function uidOfPhone({ auth }: Server, phone: string): Promise<string> {
  const [user] = (await auth.getUsers([{ phoneNumber: phone }])).users;
  if (!user) throw new Refusal('not_found', `${phone} has not signed in to Padaav yet.`);
  return user.uid;
}

export const bookingsOf: Handler<'staff', 'bookingsOf'> = async (server, { phone }) => {
  const { docs } = await server.db
    .collection(COLLECTIONS.bookings)
    .where('userId', '==', await uidOfPhone(server, phone))
    .where('endsAt', '>=', server.clock.now() - LOOK_BACK)
    .get();
  return docs.map((doc) => bookingFrom(doc.data())).filter(({ contact }) => contact);
};
