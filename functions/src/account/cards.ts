import type { SavedPaymentMethod } from '@/domain/account';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import { logFailure } from '../log';
import type { Handler, Server } from '../server';

const cardRef = ({ db }: Server, id: string) =>
  db.collection(COLLECTIONS.savedPaymentMethods).doc(id);

export async function ownCard(server: Server, id: string, uid: string) {
  const card = (await cardRef(server, id).get()).data() as SavedPaymentMethod | undefined;
  if (card?.userId !== uid) throw new Refusal('not_found', 'That card is no longer saved.');
  return card;
}

/** The provider forgets first: our record is the only way to find the card there again. */
export async function forgetCard(server: Server, card: SavedPaymentMethod): Promise<void> {
  await server.payments.forgetCard(card.providerRef).catch((error: unknown) => {
    logFailure('A card could not be forgotten', error, { methodId: card.id });
    throw new Refusal('payment_unreachable');
  });
  await cardRef(server, card.id).delete();
}

export const removeCard: Handler<'account', 'removeCard'> = async (server, { methodId }, uid) => {
  await forgetCard(server, await ownCard(server, methodId, uid));
  return null;
};
