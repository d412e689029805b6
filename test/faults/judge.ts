import { bookingIdOfPayment } from '@/domain/booking/payments';
import { departureId } from '@/domain/excursions/departures';
import { sumOf } from '@/domain/money';

const LEGAL_NEXT = {
  pending: ['confirmed', 'failed'],
  confirmed: ['modified', 'cancel_requested'],
  modified: ['modified', 'cancel_requested'],
  cancel_requested: ['cancelled', 'confirmed', 'modified'],
  cancelled: [],
  failed: [],
};

const isLive = ({ status }) => status === 'confirmed' || status === 'modified';
const differs = (what, actual, expected) =>
  String(actual) === String(expected) ? [] : [`${what}: ${actual}, but should be ${expected}`];

function quotedFees(world, id, revision) {
  const quote = world.quotedFees.findLast(
    ({ bookingId, to }) => bookingId === id && to === revision,
  );
  return quote ? quote.feePaise + quotedFees(world, id, quote.from) : 0;
}

/** What the provider has kept must be a live booking's price, or a fee that was quoted. */
function moneyViolations(world, booking) {
  const { id, status, totalPaise, revision, history } = booking;
  const charges = world.bank.charges().filter(({ key }) => bookingIdOfPayment(key) === id);
  const kept = sumOf(charges, ({ amountPaise, refundedPaise }) => amountPaise - refundedPaise);
  if (status === 'failed' || history.at(-1).cause === 'operator_cancelled') {
    return differs(`Paise kept for a ${status} booking`, kept, 0);
  }
  const price = totalPaise + quotedFees(world, id, revision);
  if (status !== 'cancelled') return differs(`Paise kept for a ${status} booking`, kept, price);
  return world.acceptedRefunds.includes(`${id} ${price - kept}`)
    ? []
    : [`Paise refunded on cancelling: ${price - kept}, which was never quoted`];
}

function statusViolations({ status, history, change, payments, refunds, dueAt, pnr, tripId }) {
  const unfinished = [
    ['pending', 'cancel_requested'].includes(status) && status,
    change && 'a change',
    payments.some((payment) => payment.status === 'requires_action') && 'a payment',
    refunds.some((refund) => refund.status === 'pending') && 'a refund',
    pnr && !tripId && 'no trip',
    dueAt !== null && 'work for the sweep',
  ].filter(Boolean);
  const illegal = history
    .slice(1)
    .filter((next, index) => !LEGAL_NEXT[history[index].status].includes(next.status));
  return [
    ...unfinished.map((what) => `Stuck with ${what}`),
    ...illegal.map((next) => `Illegal change to ${next.status}`),
    ...differs('Last in the history', history.at(-1).status, status),
  ];
}

async function supplierViolations(world, live) {
  const ledger = (await world.suppliers.ledger()).filter(({ status }) => status === 'live');
  const theirs = ledger.map(({ bookingId, revision, pnr }) => `${bookingId}/${revision}/${pnr}`);
  const ours = live
    .filter(({ mode }) => mode !== 'package')
    .map(({ id, revision, pnr }) => `${id}/${revision}/${pnr}`);
  return differs('Live at the suppliers', theirs.sort(), ours.sort());
}

async function seatViolations(world, live) {
  // There is one document for a seat, so a seat sold twice also shows up as a difference.
  const taken = (await world.all('busSeatHolds')).map(
    ({ busTripId, seatNo, bookingId, expiresAt }) =>
      `${busTripId}/${seatNo}/${bookingId}/${expiresAt}`,
  );
  const sold = live.flatMap(({ id, details }) =>
    (details.seats ?? []).map((seatNo) => `${details.trip.id}/${seatNo}/${id}/null`),
  );
  return differs('Seats taken', taken.sort(), sold.sort());
}

async function placeViolations(world, live) {
  return (await world.all('departures')).flatMap((departure) => {
    const aboard = live.filter(
      ({ mode, details }) => mode === 'package' && departureId(details) === departureId(departure),
    );
    const places = sumOf(aboard, ({ details }) => details.places);
    const room = departure.state === 'open' ? departure.capacity : 0;
    return [
      ...differs('Places sold', departure.sold, places),
      ...differs('Places oversold', Math.max(0, places - room), 0),
      ...differs('Holds left', Object.keys(departure.holds).length, 0),
    ];
  });
}

/** Everything that is wrong, going by the provider's and the suppliers' own ledgers. */
export async function violationsIn(world, bookings) {
  const live = bookings.filter(isLive);
  const strays = world.bank
    .charges()
    .filter(({ key }) => !bookings.some(({ id }) => id === bookingIdOfPayment(key)));
  return [
    ...differs('Charges with no booking', strays.length, 0),
    ...bookings.flatMap((booking) => [
      ...moneyViolations(world, booking),
      ...statusViolations(booking),
    ]),
    ...(await supplierViolations(world, live)),
    ...(await seatViolations(world, live)),
    ...(await placeViolations(world, live)),
  ];
}
