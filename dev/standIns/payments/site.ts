import { Hono } from 'hono';

import { MINUTE } from '@/domain/time';

import { TEST_CARD, type Bank } from './bank';
import { outcomePage, payPage } from './pages';
import type { CardDetails, PaymentState } from './state';

const SUCCEEDS_LATE_AFTER = MINUTE / 6;
const HANGS_FOR = 2 * MINUTE;
const BRAND_BY_FIRST_DIGIT: Record<string, string> = { 3: 'Amex', 4: 'Visa', 5: 'Mastercard' };

function cardTypedIn(form: URLSearchParams): CardDetails {
  const digits = form.get('number')?.replace(/\D/g, '');
  const [month, year] = form.get('expiry')?.split('/') ?? [];
  if (!digits) return TEST_CARD;
  return {
    brand: BRAND_BY_FIRST_DIGIT[digits.charAt(0)] ?? 'RuPay',
    last4: digits.slice(-4),
    expMonth: Number(month),
    expYear: 2000 + Number(year),
  };
}

/** The provider's own page, where the traveler pays. */
export function paymentSite(state: PaymentState, bank: Bank, callBack: (key: string) => void) {
  function submit(key: string, outcome: string, card: CardDetails) {
    if (outcome === 'hang') return bank.answerAfter(key, HANGS_FOR, false);
    if (outcome === 'late') return bank.answerAfter(key, SUCCEEDS_LATE_AFTER, true, card);
    if (outcome === 'decline') bank.decline(key);
    else bank.approve(key, card);
    callBack(key);
    if (outcome === 'twice') callBack(key);
  }

  return new Hono()
    .get('/:key', (c) => {
      const { request, intent, answer } = state.intents[c.req.param('key')] ?? {};
      if (!request || !intent) return c.notFound();
      if (intent.status === 'requires_action') {
        return c.html(payPage(request, state.cards[request.savedCardRef ?? '']?.card));
      }
      const hangs = answer?.approves === false;
      return c.html(outcomePage(request, intent, !hangs));
    })
    .post('/:key', async (c) => {
      const form = new URLSearchParams(await c.req.text());
      const outcome = form.get('outcome');
      if (!outcome) return c.text('Name an outcome.', 400);
      submit(c.req.param('key'), outcome, cardTypedIn(form));
      return c.body(null, 204);
    });
}
