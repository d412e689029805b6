import { formatRupees } from '../money';
import type { Message } from '../notices';
import { clockOf, timeInIndia } from '../time';
import { formatTime } from '../timeWords';
import type { Booking, Refund } from './booking';
import { outlineOf } from './offer';
import { amountDue, isLive } from './state';

function describe({ details }: Pick<Booking, 'details'>): string {
  const { title, start } = outlineOf(details);
  return `${title}, ${formatTime(start)}`;
}

function statusMessage(before: Booking, after: Booking): Message | null {
  const latest = after.history.at(-1);
  if (!latest || after.history.length === before.history.length) return null;
  const what = describe(after);

  if (latest.cause === 'cancel_refused') {
    const body = `${what}. ${latest.note} Your booking stands.`;
    return { kind: 'problem', title: 'We could not cancel your booking', body };
  }
  if (after.status === 'cancelled') {
    const refundPaise = after.cancellation?.refundPaise;
    const money = refundPaise
      ? `We are refunding ${formatRupees(refundPaise)}.`
      : 'No refund is due.';
    return latest.cause === 'operator_cancelled'
      ? {
          kind: 'cancelled',
          title: 'The operator cancelled your excursion',
          body: `${what}. ${money} Your voucher is no longer valid. The reason given: ${latest.note}`,
        }
      : { kind: 'cancelled', title: 'Booking cancelled', body: `${what}. ${money}` };
  }
  if (!isLive(after)) return null;
  return after.status === 'modified'
    ? { kind: 'changed', title: 'Booking changed', body: `It is now ${what}.` }
    : { kind: 'confirmed', title: 'Booking confirmed', body: `${what}.` };
}

function refundMessage(refund: Refund, before: Booking, after: Booking): Message | null {
  const earlier = before.refunds.find(({ id }) => id === refund.id);
  const [amount, what] = [formatRupees(refund.amountPaise), describe(after)];
  if (earlier?.status === refund.status) return null;

  if (refund.status === 'succeeded') {
    const body = `${what}. We sent ${amount} back the way you paid. Your bank may take a few days to show it.`;
    return { kind: 'refunded', title: `${amount} refunded`, body };
  }
  if (refund.reason === 'surplus') {
    const body = `${what}. A payment of ${amount} arrived that was not needed, so we are refunding it.`;
    return { kind: 'problem', title: 'We are returning an extra payment', body };
  }
  if (refund.reason !== 'not_booked') return null;
  const title = `Your ${after.status === 'failed' ? 'booking' : 'change'} did not go through`;
  return { kind: 'problem', title, body: `${what}. We are refunding your ${amount} in full.` };
}

function changeMessage(before: Booking, after: Booking): Message | null {
  const { change } = after;
  if (change?.byAgent && change.revision !== before.change?.revision && change.expiresAt) {
    const deadline = clockOf(timeInIndia(change.expiresAt));
    const body = `${describe(change)}. Open the booking and pay ${formatRupees(amountDue(after))} by ${deadline}, India time.`;
    return { kind: 'support', title: 'Your change is ready', body };
  }
  const wasDropped = before.change?.paidAt && !change && after.revision === before.revision;
  // A change that cost something is reported with its refund.
  if (!wasDropped || amountDue(before) || !isLive(after)) return null;
  const body = `Your booking stands as it was: ${describe(after)}.`;
  return { kind: 'problem', title: 'Your change did not go through', body };
}

/** What the traveler should be told about one write to a booking. */
export function messagesAbout(before: Booking, after: Booking): Message[] {
  return [
    statusMessage(before, after),
    changeMessage(before, after),
    ...after.refunds.map((refund) => refundMessage(refund, before, after)),
  ].filter((message) => message !== null);
}
