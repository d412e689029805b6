import { act, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { completeCancel, refuseCancel, requestCancel } from '@/domain/booking/cancellation';
import { beginChange } from '@/domain/booking/changes';
import { recordRefund } from '@/domain/booking/refunds';
import { bestPrice } from '@/domain/pricing';
import {
  aHold,
  BOOKED_AT,
  BUS,
  CRUISE,
  cruiseOffer,
  FLIGHT,
  inIndia,
  STAY,
  timeIn,
  withPayment,
} from '../support/tripSamples';
import { answering, button, openTrips, timePassesTo } from './support/trips';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const openBooking = (booking, options = {}) =>
  openTrips(`/booking/${booking.id}`, { bookings: [booking], ...options });
const ticket = () => screen.findByTestId('ticket');

test('a voucher has what the day needs, and its files are made with no signal', async () => {
  const pickup = { kind: 'point', name: 'Market', at: timeIn('Goa', '11 16:45') };
  const { user, phone, setOnline } = await openBooking({ ...CRUISE, pickup });
  expect(await screen.findByLabelText('Voucher QR code')).toBeOnTheScreen();
  await setOnline(false);
  for (const text of [
    'Under the bridge, at the blue gate.',
    'Be there by 11 Feb 16:45',
    'Visa ending 4242',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  for (const name of [
    'Copy Voucher K7QD-3MXP',
    /Call River Boats/,
    'Add to calendar',
    'Send as PDF',
    'Print',
  ]) {
    await user.press(await button(name));
  }
  expect(setStringAsync).toHaveBeenLastCalledWith('K7QD-3MXP');
  expect(phone.openLink).toHaveBeenCalledWith('tel:+919811122233');
  expect(phone.shareFile.mock.lastCall[0].contents).toContain('DTSTART:20270211T111500Z');
  expect(phone.sharePdf.mock.lastCall[0].name).toBe('Padaav-River-cruise.pdf');
  expect(phone.print.mock.lastCall[0]).toContain('K7QD-3MXP');
  expect(await button(/Cancel booking/)).toBeDisabled();
  expect(await button(/Cancel booking/)).toHaveTextContent(/Needs a connection/);
});

test('a night bus shows its seat, its boarding point and that it arrives the next day', async () => {
  await openBooking(BUS);
  expect(await ticket()).toHaveTextContent(/Mumbai to Goa.*Sat 20 Feb 21:30.*B-90417/);
  expect(screen.getByText('+1 day')).toBeOnTheScreen();
  expect(screen.getByText('Seat L4')).toBeOnTheScreen();
});

test('someone else’s booking is not found', async () => {
  await openBooking({ ...CRUISE, userId: 'ravi' });
  expect(await screen.findByText('We couldn’t find that booking')).toBeOnTheScreen();
});

describe('check-in', () => {
  const outbound = () => screen.findByLabelText('Check-in, Delhi to Goa');

  test('it opens, closes and departs by itself while the screen is open', async () => {
    await openBooking(FLIGHT);
    expect(await outbound()).toHaveTextContent(/Opens 8 Feb 11:30/);
    await timePassesTo('08 11:30');
    expect(await outbound()).toHaveTextContent(/Open until 10 Feb 10:30/);
    await timePassesTo('10 10:30');
    expect(await outbound()).toHaveTextContent(/Closed 10 Feb 10:30/);
    await timePassesTo('10 11:30');
    expect(await outbound()).toHaveTextContent(/Departed/);
    expect(screen.getByLabelText('Check-in, Goa to Delhi')).toHaveTextContent(/Opens 13 Feb 18:00/);
  });

  test('a traveler with one name gets it as the surname, and the PNR is copied on the way out', async () => {
    const travelers = [{ firstName: 'Meena', lastName: '', label: 'Adult' }];
    const { user, phone } = await openBooking({ ...FLIGHT, travelers }, { at: '09 08:00' });
    expect(
      within(await outbound()).getByRole('button', { name: 'Copy Surname Meena' }),
    ).toBeOnTheScreen();
    await user.press(await button('Check in with IndiGo'));
    expect(setStringAsync).toHaveBeenLastCalledWith('X4T9LB');
    expect(phone.openLink).toHaveBeenCalledWith('https://www.goindigo.in/web-check-in.html');
  });
});

describe('cancelling', () => {
  test('a refund that fell while the sheet was open has to be accepted again', async () => {
    const cancel = jest.fn(({ acceptedRefundPaise }) => {
      const booking = completeCancel(
        requestCancel(CRUISE, acceptedRefundPaise, Date.now()),
        Date.now(),
      );
      return booking === CRUISE
        ? { outcome: 'refund_changed', refundPaise: 50_000, booking }
        : { outcome: 'accepted', booking: answering(booking) };
    });
    const { user } = await openBooking(CRUISE, {
      at: '10 17:25',
      calls: { 'bookings.cancel': cancel },
    });
    await user.press(await button(/Cancel booking/));
    await timePassesTo('10 17:31');
    await user.press(await button('Cancel and refund ₹1,000'));
    expect(await screen.findByText(/changed from ₹1,000 to ₹500/)).toBeOnTheScreen();

    await user.press(await button('Cancel and refund ₹500'));
    expect(await screen.findByTestId('refund')).toHaveTextContent(
      /₹500.*On its way.*Sending to Visa ending 4242/,
    );
    expect(await ticket()).toHaveTextContent(/Cancelled.*No longer valid/);
    expect(screen.queryByLabelText('Voucher QR code')).toBeNull();

    const { booking } = cancel.mock.results[1].value;
    await act(async () => answering(recordRefund(booking, 'cruise_r1', 'succeeded', Date.now())));
    await waitFor(() =>
      expect(screen.getByTestId('refund')).toHaveTextContent(/Refunded.*Sent to Visa/),
    );
  });

  test('when the hotel refuses, the booking stands and says why', async () => {
    const refused = refuseCancel(
      requestCancel(STAY, 1_200_000, BOOKED_AT),
      'Festival dates are final.',
      BOOKED_AT,
    );
    const { user } = await openBooking(STAY, {
      calls: { 'bookings.cancel': () => ({ outcome: 'accepted', booking: answering(refused) }) },
    });
    await user.press(await button(/Cancel booking/));
    await user.press(await button('Cancel and refund ₹12,000'));
    await waitFor(() =>
      expect(screen.getByTestId('history')).toHaveTextContent(
        /Cancellation requested.*Booking kept.*Festival dates are final/,
      ),
    );
    expect(await ticket()).toHaveTextContent(/Confirmed/);
  });
});

describe('what is not confirmed yet', () => {
  const HOLD = aHold('hold', cruiseOffer('12 09:00'));

  test('an unpaid booking offers payment until its hold runs out', async () => {
    await openBooking(HOLD);
    expect(await button('Pay now')).toBeOnTheScreen();
    await timePassesTo('01 10:10');
    expect(await ticket()).toHaveTextContent(/Booking failed/);
    expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
  });

  test('a paid booking has no voucher until it is confirmed', async () => {
    const paid = withPayment(HOLD);
    await openBooking(paid, { calls: { 'checkout.settle': () => paid } });
    expect(await ticket()).toHaveTextContent(/Paid, confirming/);
    expect(screen.queryByLabelText('Voucher QR code')).toBeNull();
  });

  test('a pending change can be dropped, and the voucher holds meanwhile', async () => {
    const offer = cruiseOffer('13 09:00');
    const request = {
      requestId: 'change',
      byAgent: false,
      travelers: [],
      offer,
      price: bestPrice(offer, []),
    };
    const { user } = await openBooking(beginChange(CRUISE, request, inIndia('01 10:00')), {
      calls: { 'checkout.release': () => answering(CRUISE) },
    });
    expect(await screen.findByText('Change to Sat 13 Feb 09:00')).toBeOnTheScreen();
    expect(await ticket()).toHaveTextContent(/Thu 11 Feb 17:30.*K7QD-3MXP/);
    await user.press(await button('Drop this change'));
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Finish change' })).toBeNull());
  });
});
