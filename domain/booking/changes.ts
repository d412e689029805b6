import { dealFits, fittingDeals } from '../deals/rules';
import type { Deal } from '../deals/schema';
import { bestPrice, type Price } from '../pricing';
import { Refusal } from '../refusal';
import { instantOf, type Instant } from '../time';
import type { Traveler } from '../travelers';
import type { Booking, Change } from './booking';
import { purchaseOf, type Offer } from './offer';
import { newOrder, type Choice } from './orders';
import { tierAt } from './policy';
import { slotsOf, travelerProblems } from './slots';
import { canChange, openPayment } from './state';

// Begun changes count too, since each can add payments to the booking's document.
const MAX_CHANGES = 30;

/** The deal bought with still counts, if the new date would have earned it on that day. */
export function priceOfChange(
  booking: Booking,
  offer: Offer,
  deals: readonly Deal[],
  now: Instant,
): Price {
  const purchase = purchaseOf(offer);
  const { deal, createdAt } = booking;
  const kept = deal && dealFits(deal, purchase, createdAt) ? [deal] : [];
  return bestPrice(purchase, [...kept, ...fittingDeals(purchase, deals, now)]);
}

/** What a change must leave alone, and what it must alter. */
function identityOf(offer: Offer): { fixed: unknown[]; movable: unknown[] } {
  switch (offer.mode) {
    case 'package':
      return {
        fixed: [offer.packageId, offer.optionId, offer.tickets.map(({ id, count }) => [id, count])],
        movable: [offer.start],
      };
    case 'bus':
      return {
        fixed: [offer.trip.from.placeId, offer.trip.to.placeId, offer.seats.length],
        movable: [offer.trip.id, offer.boardingPoint.id, [...offer.seats].sort()],
      };
    default:
      return { fixed: [offer.mode, slotsOf(offer).length], movable: [offer.offerId] };
  }
}

function changeProblem(from: Offer, to: Offer, travelers: Traveler[], now: Instant) {
  const [before, after] = [identityOf(from), identityOf(to)];
  if (before.fixed.join() !== after.fixed.join()) {
    return 'A change keeps the same travelers on the same excursion or route.';
  }
  if (before.movable.join() === after.movable.join()) return 'That is what you already have.';
  return slotsOf(to).flatMap((slot, index) => {
    const traveler = travelers[index];
    return traveler ? Object.values(travelerProblems(to, slot, traveler, now)) : [];
  })[0];
}

export function requireNoMoneyMoving(booking: Booking): void {
  if (openPayment(booking)) throw new Refusal('payment_pending');
  if (booking.change?.paidAt) {
    throw new Refusal('not_now', 'We are still confirming your last change. Try again shortly.');
  }
}

export interface ChangeRequest extends Choice, Pick<Change, 'requestId' | 'byAgent'> {
  travelers: Traveler[];
}

/** Holds the new choice beside the old, in place of any unpaid change. */
export function beginChange(booking: Booking, request: ChangeRequest, now: Instant): Booking {
  const { requestId, byAgent } = request;
  if (booking.change?.requestId === requestId) return booking;
  if (!canChange(booking, now)) {
    throw new Refusal('not_now', 'This booking can no longer be changed.');
  }
  requireNoMoneyMoving(booking);
  if (booking.lastRevision >= MAX_CHANGES) {
    throw new Refusal('rate_limited', 'This booking has been changed too many times.');
  }
  const problem = changeProblem(booking.details, request.offer, request.travelers, now);
  if (problem) throw new Refusal('invalid', problem);

  const order = newOrder(request, booking.lastRevision + 1, now);
  const tier = tierAt(booking.details.policy, now);
  // The terms are those of this moment, so the hold ends when they do.
  const expiresAt = Math.min(
    order.expiresAt,
    booking.details.salesCloseAt,
    tier ? instantOf(tier.until) : Infinity,
  );
  const change = { ...order, expiresAt, requestId, byAgent, refundPct: tier?.refundPct ?? 0 };
  return { ...booking, change, lastRevision: order.revision };
}
