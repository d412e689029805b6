import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { COLLECTIONS } from '@/domain/collections';
import { isRefusal, Refusal } from '@/domain/refusal';
import { MINUTE, type Instant } from '@/domain/time';

import { logFailure } from '../log';
import type { Handler, Server } from '../server';
import { accountFor } from './signInAccount';
import { countSend, RESEND_AFTER } from './signInLimits';

const CODE_DIGITS = 6;
const CODE_MINUTES = 5;
const TRIES = 5;

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  expiresAt: Instant;
  triesLeft: number;
}

const hashOf = (code: string, salt: Buffer) => createHmac('sha256', salt).update(code).digest();
const recordOf = ({ db }: Server, phone: string) =>
  db.collection(COLLECTIONS.signInCodes).doc(phone);

export const sendCode: Handler<'account', 'sendCode'> = async (server, { phone }) => {
  const uncountSend = await countSend(server, phone);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await server.sms.send({
      to: phone,
      text: `${code} is your Padaav code. It works for ${CODE_MINUTES} minutes. Do not share it.`,
    });
  } catch (error) {
    await uncountSend();
    if (isRefusal(error)) throw error;
    logFailure('A sign-in code was not sent', error);
    throw new Refusal('busy', 'We could not send a code to that number. Check it and try again.');
  }

  // Stored only once sent: a send that is not counted must leave nothing to guess at.
  const now = server.clock.now();
  const salt = randomBytes(16);
  const stored: StoredCode = {
    salt,
    hash: hashOf(code, salt),
    expiresAt: now + CODE_MINUTES * MINUTE,
    triesLeft: TRIES,
  };
  await recordOf(server, phone).update({ code: stored });
  return { phone, resendAt: now + RESEND_AFTER };
};

/** Returns its refusal, because throwing would roll back the count of a wrong try. */
function spendCode(server: Server, phone: string, code: string): Promise<Refusal | null> {
  const record = recordOf(server, phone);
  const outOfTries = new Refusal('code_expired', 'Too many wrong tries. Ask for a new code.');

  return server.db.runTransaction(async (transaction) => {
    const stored: StoredCode | null | undefined = (await transaction.get(record)).get('code');
    if (!stored || stored.expiresAt <= server.clock.now()) return new Refusal('code_expired');
    if (stored.triesLeft === 0) return outOfTries;
    if (timingSafeEqual(hashOf(code, stored.salt), stored.hash)) {
      transaction.update(record, { code: null });
      return null;
    }
    transaction.update(record, { 'code.triesLeft': stored.triesLeft - 1 });
    return stored.triesLeft > 1 ? new Refusal('wrong_code') : outOfTries;
  });
}

export const verifyCode: Handler<'account', 'verifyCode'> = async (server, { phone, code }) => {
  const refusal = await spendCode(server, phone, code);
  if (refusal) throw refusal;
  return { token: await server.auth.createCustomToken(await accountFor(server, phone)) };
};
