import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Hono } from 'hono';

import { onStop } from '../launcher/lifetime';
import { functionUrl, type Stack } from '../launcher/stack';
import { serve } from '../serve';
import { createStandIns, emptyStandInState, type StandInState } from '.';
import { openMailbox } from './messages/mailbox';
import { messageSite } from './messages/site';
import { paymentSite } from './payments/site';
import { webhookFor } from './payments/webhook';
import { exposeMethods } from './remote';

const BANK_TICK_MS = 1000;

/** Loads what the last run left, and saves it again when this one stops, as the emulators do. */
function keptState({ folder }: Stack): StandInState {
  const file = join(folder, 'stand-ins.json');
  const state = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : emptyStandInState();
  onStop(() => writeFileSync(file, JSON.stringify(state)));
  return state;
}

/** Runs the stand-ins in this process, since function workers come and go. */
export async function hostStandIns(
  stack: Stack,
  { keepData, report }: { keepData: boolean; report?: (line: string) => void },
) {
  const state = keepData ? keptState(stack) : emptyStandInState();
  const origin = `http://${stack.address}:${stack.ports.standIns}`;
  const { adapters, bank, suppliers } = createStandIns(state, Date, origin, ({ to, text }) =>
    report?.(`SMS to ${to}: ${text}`),
  );

  const mailbox = await openMailbox(stack.ports.smtp, (mail) => {
    report?.(
      `Mail to ${mail.to.join(', ')}: ${mail.subject} (${origin}/mail/${state.mail.length})`,
    );
    state.mail.push(mail);
  });
  onStop(mailbox.close);

  // Not awaited: the webhook may have to queue for a function worker.
  function callBack(key: string) {
    fetch(functionUrl(stack, 'paymentWebhook'), webhookFor(key)).catch(() =>
      report?.(`The callback for payment ${key} was lost.`),
    );
  }
  const bankTimer = setInterval(() => bank.answerDue().forEach(callBack), BANK_TICK_MS);
  onStop(() => clearInterval(bankTimer));

  const site = new Hono()
    .route('/', exposeMethods({ ...adapters, bank, suppliers }))
    .route('/', messageSite(state.sms, state.mail))
    .route('/pay', paymentSite(state.payments, bank, callBack));
  onStop(await serve(site, stack.ports.standIns, stack.bindTo));
}
