import { COLLECTIONS } from '@/domain/collections';
import { contract } from '@/domain/contract';
import { receiveWebhook } from '@/functions/src/booking/webhook';
import { dispatch } from '@/functions/src/dispatch';
import { serveSharedTrip } from '@/functions/src/trips/sharedTrip';

import { openShop } from '../support/shop';
import { reviewFor, shopper } from '../support/shopper';
import { aWalk } from '../support/wares';

const actions = Object.entries(contract).flatMap(([area, specs]) =>
  Object.entries(specs).map(([action, spec]) => ({ area, action, ...spec })),
);
const needing = (...kinds) => actions.filter(({ access }) => kinds.includes(access));

let shop, admin, demoted, owner, aboutHerBooking, before;

const everything = async () =>
  JSON.stringify([shop.state, await Promise.all(Object.values(COLLECTIONS).map(shop.all))]);

const refusalOf = (...call) =>
  shop.call(...call).then(
    () => 'It was allowed',
    ({ reason, message }) => ({ reason, message }),
  );

beforeAll(async () => {
  shop = await openShop();
  [admin, demoted, owner] = await Promise.all([
    shop.admin(),
    shop.agent(),
    shop.traveler({ card: true }),
  ]);
  await shop.call(admin.uid, 'staff', 'setRole', { phone: demoted.phone, role: null });
  const booking = await shopper(shop, owner.uid).buy(aWalk());
  // Well formed for every traveler's action, since each takes only the fields it knows.
  aboutHerBooking = {
    bookingId: booking.id,
    methodId: owner.cardId,
    requestId: 'again',
    selection: aWalk({ date: '2027-03-16' }),
    review: reviewFor(booking.details),
    acceptedTotalPaise: 100_000,
    acceptedRefundPaise: 100_000,
    journey: 0,
    done: true,
    stars: 5,
  };
  before = await everything();
});

afterEach(async () => expect(await everything()).toBe(before));

test('a guest is asked to sign in for everything but searching and signing in', async () => {
  for (const { area, action } of needing('traveler', 'agent', 'admin')) {
    expect([action, await refusalOf(null, area, action, aboutHerBooking)]).toMatchObject([
      action,
      { reason: 'signed_out' },
    ]);
  }
  const open = needing('anyone').filter(({ area }) => area !== 'search');
  expect(open.map(({ action }) => action)).toEqual(['sendCode', 'verifyCode']);
});

test('another account that sends my booking id learns no more than from an id that does not exist', async () => {
  const madeUp = { ...aboutHerBooking, bookingId: 'nothing', methodId: 'nothing' };
  const onOwnAccount = ['hold', 'deleteAccount'];
  for (const { area, action } of needing('traveler').filter(
    ({ action }) => !onOwnAccount.includes(action),
  )) {
    const refusal = await refusalOf(shop.ravi.uid, area, action, aboutHerBooking);
    expect([action, refusal]).toMatchObject([action, { reason: 'not_found' }]);
    expect(refusal).toEqual(await refusalOf(shop.ravi.uid, area, action, madeUp));
  }
});

test('a traveler and a demoted agent are refused every staff action', async () => {
  for (const action of Object.keys(contract.staff)) {
    for (const { uid } of [owner, demoted]) {
      expect([action, await refusalOf(uid, 'staff', action, aboutHerBooking)]).toMatchObject([
        action,
        { reason: 'forbidden' },
      ]);
    }
  }
});

test('malformed input is refused by every action', async () => {
  for (const { area, action, input } of actions) {
    const everyField = (value) =>
      Object.fromEntries(Object.keys(input.shape).map((key) => [key, value]));
    for (const sent of [
      null,
      'text',
      [],
      {},
      everyField('../x'),
      everyField(-1.5),
      everyField([{}]),
    ]) {
      expect([action, await refusalOf(admin.uid, area, action, sent)]).toMatchObject([
        action,
        { reason: 'invalid' },
      ]);
    }
  }
  for (const data of [undefined, 7, {}, { action: 'constructor', input: {} }]) {
    await expect(dispatch(shop.server, 'staff', admin.uid, data)).rejects.toMatchObject({
      reason: 'invalid',
    });
  }
});

test('oversized input is refused by every action, with the limit', async () => {
  for (const { area, action, maxBytes } of actions) {
    expect(await refusalOf(admin.uid, area, action, { padding: 'x'.repeat(maxBytes) })).toEqual({
      reason: 'too_large',
      message: `That request is over the limit of ${maxBytes / 1024} kB.`,
    });
  }
});

test.each([
  ['an unsigned webhook', receiveWebhook, { body: '{"key":"x_p1"}' }, 401],
  ['a webhook that is not JSON', receiveWebhook, { body: '<' }, 401],
  ['an oversized webhook', receiveWebhook, { body: 'x'.repeat(70_000) }, 413],
  ['a visit to the webhook', receiveWebhook, { method: 'GET' }, 405],
  ['a post to the share page', serveSharedTrip, {}, 405],
])('%s is turned away', async (_, handler, request, status) => {
  const answer = await handler(shop.server, {
    method: 'POST',
    path: '/',
    headers: {},
    body: '',
    ...request,
  });
  expect(answer.status).toBe(status);
});
