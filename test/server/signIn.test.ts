import { latestCode } from '@/dev/standIns/messages/sms';
import { HOUR, MINUTE } from '@/domain/time';
import { notConnected } from '@/functions/src/adapters/notConnected';

import { freshPhone } from '../support/accounts';
import { createTestServer } from '../support/testServer';

const PHONE = '+919876543210';

let t;
beforeEach(() => {
  t = createTestServer();
});

const send = (phone = PHONE) => t.call(null, 'account', 'sendCode', { phone });
const verify = (code, phone = PHONE) => t.call(null, 'account', 'verifyCode', { phone, code });
const code = () => latestCode(t.sms, PHONE);
const wrongCode = () => (code() === '000000' ? '000001' : '000000');
const claimsOf = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });

test('a first sign-in makes an account, and a later one finds it however the number is typed', async () => {
  expect(await send('98765 43210')).toEqual({ phone: PHONE, resendAt: t.clock.now() + 30_000 });
  const { uid } = claimsOf(await verify(code()));
  const user = t.db.doc(`users/${uid}`);
  expect((await user.get()).data()).toEqual({
    id: uid,
    phone: PHONE,
    name: '',
    email: null,
    preferences: { mail: true, sms: true, reminders: true },
    savedExcursions: [],
    createdAt: t.clock.now(),
  });

  await user.update({ name: 'Meena' });
  t.clock.advance(MINUTE);
  await send('९८७६५४३२१०');
  const spaced = `${code().slice(0, 3)} ${code().slice(3)}`;
  expect(claimsOf(await verify(spaced, '098765-43210')).uid).toBe(uid);
  expect((await user.get()).get('name')).toBe('Meena');
});

test('a number that cannot exist gets no message', async () => {
  await expectRefusal(send('12345'), 'invalid');
  expect(t.sms).toEqual([]);
});

test('the code is not stored as it was sent', async () => {
  await send();
  const stored = (await t.db.doc(`signInCodes/${PHONE}`).get()).get('code');
  expect(stored.hash).toHaveLength(32);
  expect(Object.values(stored).map(String)).not.toContain(code());
});

test('a code works for five minutes', async () => {
  await send();
  t.clock.advance(5 * MINUTE);
  await expectRefusal(verify(code()), 'code_expired');

  await send();
  t.clock.advance(5 * MINUTE - 1);
  expect(await verify(code())).toHaveProperty('token');
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  await send();
  const outcomes = await Promise.allSettled([verify(code()), verify(code())]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code does not sign in another phone', async () => {
  await send();
  await expectRefusal(verify(code(), freshPhone()), 'code_expired');
});

test('the fifth try may be right, and there is no sixth', async () => {
  const guessFourTimes = async () => {
    for (let tries = 0; tries < 4; tries++) await expectRefusal(verify(wrongCode()), 'wrong_code');
  };
  await send();
  await guessFourTimes();
  await expectRefusal(verify(wrongCode()), 'code_expired');
  await expect(verify(code())).rejects.toThrow('Too many wrong tries');

  t.clock.advance(MINUTE);
  await send();
  await guessFourTimes();
  expect(await verify(code())).toHaveProperty('token');
});

test('a resend waits 30 seconds, and asking too soon leaves the first code working', async () => {
  await send();
  t.clock.advance(29_000);
  await expect(send()).rejects.toThrow('another code in 1 s');
  expect(await verify(code())).toHaveProperty('token');

  t.clock.advance(1000);
  await send();
  expect(t.sms).toHaveLength(2);
});

test('a phone gets five codes in any hour', async () => {
  const first = t.clock.now();
  for (let sends = 0; sends < 5; sends++) {
    await send();
    t.clock.advance(MINUTE);
  }
  await expect(send()).rejects.toThrow('another code in 55 min');

  t.clock.set(first + HOUR);
  await send();
  expect(t.sms).toHaveLength(6);
});

test('all phones together get the hourly number in the settings', async () => {
  t.server.settings.signInCodesPerHour = 2;
  await send(freshPhone());
  await send(freshPhone());
  await expectRefusal(send(), 'rate_limited');

  t.clock.advance(HOUR);
  await send();
  expect(t.sms).toHaveLength(3);
});

test('a message that could not be sent costs no wait, and its code is worthless', async () => {
  const working = t.server.sms;
  const failing = jest.fn().mockRejectedValue(new Error('Gateway timeout'));
  t.server.sms = { send: failing };
  await expect(send()).rejects.toThrow('We could not send a code');
  await expectRefusal(verify(latestCode(failing.mock.calls[0], PHONE)), 'code_expired');

  t.server.sms = working;
  await send();
  expect(await verify(code())).toHaveProperty('token');
});

test('with no SMS company connected, the traveler is told so', async () => {
  t.server.sms = notConnected.sms;
  await expectRefusal(send(), 'not_connected');
});

test('a suspended account cannot sign in', async () => {
  const { uid } = await t.traveler({ phone: PHONE });
  await t.server.auth.updateUser(uid, { disabled: true });
  await send();
  await expectRefusal(verify(code()), 'forbidden');
});

test('an agent’s sign-in token carries no role that could outlast a demotion', async () => {
  const { uid } = await t.traveler({ phone: PHONE, role: 'agent' });
  await send();
  const claims = claimsOf(await verify(code()));
  expect(claims.uid).toBe(uid);
  expect(claims).not.toHaveProperty('claims');
});
