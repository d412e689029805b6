import { html } from 'hono/html';

import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { formatRupees } from '../money';
import { shareOf } from '../pricing';
import { instantOf } from '../time';
import { formatTime } from '../timeWords';
import { factsMarkup, planMarkup, type Markup } from './document';
import type { Fact } from './facts';
import { ownPlan } from './plan';

const amount = (label: string, paise: number): Fact => ({ label, value: formatRupees(paise) });

function moneyFacts({ basePaise, taxPaise, discountPaise, totalPaise, refunds }: Booking): Fact[] {
  return [
    amount('Base price', basePaise),
    amount('Taxes', taxPaise),
    ...(discountPaise ? [amount('Discount', -discountPaise)] : []),
    amount('Total', totalPaise),
    ...refunds.map(({ status, amountPaise }) =>
      amount(status === 'succeeded' ? 'Refunded' : 'Being refunded', amountPaise),
    ),
  ];
}

function policyFacts({ details, totalPaise, paidAt }: Booking): Fact[] {
  const tiers = details.policy.filter(({ until }) => instantOf(until) >= (paidAt ?? 0));
  return [
    ...tiers.map(({ until, refundPct }) => ({
      label: `Until ${formatTime(until)}`,
      value: `${formatRupees(shareOf(totalPaise, refundPct))} back`,
    })),
    { label: tiers.length ? 'After that' : 'At any time', value: 'No refund' },
  ];
}

const block = (heading: string, facts: Fact[]) =>
  html`<h2 class="caps">${heading}</h2>
    <section>${factsMarkup(facts)}</section>`;

/** The traveler's own copy of one booking. */
export function bookingMarkup(booking: Booking, tripName: string): Markup {
  return html`${planMarkup(ownPlan(tripName, [booking]))} ${block('Payment', moneyFacts(booking))}
    ${isLive(booking) && block('If you cancel', policyFacts(booking))}
    <p>Times are local to each place.</p>`;
}
