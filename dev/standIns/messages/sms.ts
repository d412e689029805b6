import type { Instant } from '@/domain/time';
import type { SmsSender } from '@/functions/src/adapters/sms';
import type { Clock } from '@/functions/src/server';

export interface SentSms {
  to: string;
  text: string;
  at: Instant;
}

export function createSmsStandIn(clock: Clock, onSent: (sms: SentSms) => void): SmsSender {
  return {
    async send({ to, text }) {
      if (!/^\+\d{6,15}$/.test(to)) throw new Error(`${to} is not in E.164.`);
      onSent({ to, text, at: clock.now() });
    },
  };
}

/** The sign-in code in the latest message to this phone that has one. */
export function latestCode(messages: SentSms[], phone: string): string | undefined {
  return messages.flatMap(({ to, text }) => (to === phone && text.match(/^\d{6}\b/)) || []).at(-1);
}
