import { randomUUID } from 'node:crypto';

import type { IntentRequest, PaymentProvider } from '@/functions/src/adapters/payments';

/** An adapter, with the means to play the traveler and the bank at its provider. */
interface Subject {
  provider: PaymentProvider;
  approve(key: string): unknown;
  decline(key: string): unknown;
  hang(key: string): unknown;
  refundedPaise(key: string): Promise<number>;
  webhookFor(key: string): { body: string; headers: Record<string, string> };
}

/** What the booking engine expects of any payment adapter. */
export function paymentsContract(setUp: () => Subject) {
  let subject: Subject;
  let provider: PaymentProvider;
  let key: string;
  beforeEach(() => {
    subject = setUp();
    provider = subject.provider;
    key = randomUUID();
  });

  const create = (fields: Partial<IntentRequest> = {}) =>
    provider.createIntent({
      key,
      amountPaise: 100_000,
      method: 'card',
      description: 'Sunset cruise',
      customerId: 'meena',
      savedCardRef: null,
      saveCard: false,
      returnUrl: 'padaav://payment-return',
      ...fields,
    });

  async function pay(fields: Partial<IntentRequest> = {}) {
    await create(fields);
    await subject.approve(fields.key ?? key);
    return provider.findIntent(fields.key ?? key);
  }

  test.each(['card', 'netbanking', 'wallet'])(
    'a payment by %s waits for the traveler, then succeeds',
    async (method) => {
      expect(await provider.findIntent(key)).toBeNull();
      expect(await create({ method })).toMatchObject({
        status: 'requires_action',
        url: expect.stringMatching(/^https?:/),
      });
      await subject.approve(key);
      expect(await provider.findIntent(key)).toMatchObject({ status: 'succeeded' });
    },
  );

  test('the same key is the same intent, also once it is paid', async () => {
    const first = await create();
    expect(await create()).toEqual(first);
    await subject.approve(key);
    expect(await create()).toMatchObject({ status: 'succeeded', intentRef: first.intentRef });
  });

  test('a decline gives a reason', async () => {
    await create();
    await subject.decline(key);
    expect(await provider.findIntent(key)).toMatchObject({
      status: 'failed',
      declineReason: expect.any(String),
    });
  });

  test('a cancelled intent can no longer be paid', async () => {
    await create();
    expect(await provider.cancelIntent(key)).toMatchObject({
      status: 'failed',
      declineReason: null,
    });
    expect(await pay()).toMatchObject({ status: 'failed' });
  });

  test('a key that is cancelled before its intent arrives takes no money', async () => {
    await provider.cancelIntent(key);
    expect(await pay()).toMatchObject({ status: 'failed' });
  });

  test('a payment that is with the bank, or paid, is past cancelling', async () => {
    await create();
    await subject.hang(key);
    expect(await provider.cancelIntent(key)).toMatchObject({ status: 'processing' });
    await subject.approve(key);
    expect(await provider.cancelIntent(key)).toMatchObject({ status: 'succeeded' });
  });

  test('a refund sent twice pays out once, and refunds never exceed their payment', async () => {
    const { intentRef } = await pay();
    const refund = { key: randomUUID(), intentRef, amountPaise: 60_000 };
    expect(await provider.refund(refund)).toEqual({ status: 'succeeded' });
    expect(await provider.refund(refund)).toEqual({ status: 'succeeded' });
    expect(await provider.refund({ ...refund, key: randomUUID() })).toEqual({ status: 'failed' });
    expect(await subject.refundedPaise(key)).toBe(60_000);
  });

  test('a saved card pays again for its owner alone, until it is forgotten', async () => {
    const { card } = await pay({ saveCard: true });
    const payAgain = (customerId) =>
      pay({ key: randomUUID(), customerId, savedCardRef: card.providerRef });
    expect(Object.keys(card).sort()).toEqual([
      'brand',
      'expMonth',
      'expYear',
      'last4',
      'providerRef',
    ]);
    expect(await payAgain('meena')).toMatchObject({ status: 'succeeded', card });
    expect(await payAgain('ravi')).toMatchObject({ status: 'failed' });

    await provider.forgetCard(card.providerRef);
    await provider.forgetCard(card.providerRef);
    expect(await payAgain('meena')).toMatchObject({ status: 'failed' });
  });

  test('a card is not kept unless the traveler asked', async () => {
    const { card } = await pay();
    expect(await pay({ key: randomUUID(), savedCardRef: card.providerRef })).toMatchObject({
      status: 'failed',
    });
  });

  test('only a webhook that the provider signed is believed', async () => {
    await pay();
    const { body, headers } = subject.webhookFor(key);
    expect(await provider.readWebhook(body, headers)).toBe(key);
    expect(await provider.readWebhook(body, {})).toBeNull();
    expect(await provider.readWebhook(body.replace(key, randomUUID()), headers)).toBeNull();
    expect(await provider.readWebhook('not JSON', headers)).toBeNull();
  });
}
