import { cleanup, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/mobile/services/queryClient';
import { useCheckoutStore } from '@/mobile/store/checkout';

import { aSavedCard, aWalkOffer } from '../support/checkoutWares';
import {
  APPROVED,
  aSeller,
  DECLINED,
  findButton,
  inDays,
  openCheckout,
  openReview,
} from './support/checkout';

async function atPayment(docs) {
  const seller = aSeller();
  const app = await openCheckout(`/payment/${seller.review()}`, seller, docs);
  const providerPage = app.phone.paymentBrowser.open;
  providerPage.mockImplementation(async () => seller.bankAnswers(APPROVED));
  await findButton('Pay now');
  return {
    ...app,
    seller,
    providerPage,
    pay: async () => app.user.press(await findButton('Pay now')),
  };
}

test('a double tap pays once, with the saved card that has not expired', async () => {
  const expired = aSavedCard({ id: 'old', last4: '1111', expYear: 2020 });
  const { seller, user } = await atPayment({ savedPaymentMethods: [expired, aSavedCard()] });
  expect(screen.getByRole('radio', { name: /1111/ })).toBeDisabled();

  const button = await findButton('Pay now');
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Booking confirmed');
  expect(screen.getByText('PDV7K2M9')).toBeOnTheScreen();
  expect(seller.sent('checkout.pay')).toMatchObject([
    { savedMethodId: 'visa', acceptedTotalPaise: 100_000 },
  ]);

  await user.press(await findButton('Back'));
  expect(await screen.findByRole('tab', { name: 'My trips' })).toBeSelected();
});

test('a declined traveler stays, reads why and pays another way; a card is saved only if asked', async () => {
  const { seller, user, providerPage, pay } = await atPayment({ savedPaymentMethods: [] });
  providerPage.mockImplementation(async () =>
    seller.bankAnswers(providerPage.mock.calls.length < 3 ? DECLINED : APPROVED),
  );
  await pay();
  await screen.findByText(/Your bank declined this payment/);
  await user.press(screen.getByRole('checkbox', { name: 'Save this card for next time' }));
  await pay();
  await user.press(screen.getByRole('radio', { name: 'Wallet' }));
  await pay();

  await screen.findByText('Booking confirmed');
  expect(seller.booking.payments).toMatchObject([
    { method: 'card', saveCard: false },
    { method: 'card', saveCard: true },
    { method: 'wallet', saveCard: false },
  ]);
});

test('a fare that rose is not charged until the traveler accepts it', async () => {
  const { seller, user, providerPage, pay } = await atPayment();
  seller.editOrder({ totalPaise: 120_000 });
  await pay();
  expect(await screen.findByLabelText('Before you pay')).toHaveTextContent(
    /Old price₹1,000New price₹1,200/,
  );
  await user.press(await findButton('Not now'));
  const accept = await findButton('Accept and pay');
  expect(providerPage).not.toHaveBeenCalled();

  await user.press(accept);
  await screen.findByText('Booking confirmed');
  expect(seller.booking.payments).toMatchObject([{ amountPaise: 120_000 }]);
});

test('a payment that the bank sits on cannot be made twice, and is picked up after a restart', async () => {
  const { seller, providerPage, pay } = await atPayment();
  providerPage.mockImplementation(async () => (seller.isBankSilent = true));
  await pay();
  await screen.findByText('Checking with the bank');
  await pay();
  await screen.findByText(/please don’t pay again/);
  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();

  cleanup();
  queryClient.clear();
  seller.bankAnswers(APPROVED);
  await useCheckoutStore.persist.rehydrate();
  await openCheckout('/profile', seller);
  await screen.findByText('Booking confirmed');
  expect(seller.booking.payments).toHaveLength(1);
});

test('a paid traveler waits on a slow supplier with no voucher, then gets it unasked', async () => {
  const { seller, pay } = await atPayment();
  seller.isSupplierSilent = true;
  await pay();
  await screen.findByText('Paid. Confirming your booking');
  expect(screen.queryByText('PDV7K2M9')).toBeNull();
  seller.isSupplierSilent = false;
  await screen.findByText('PDV7K2M9');
});

test('a payment that arrives after the hold is refunded, and the traveler can start again', async () => {
  const { seller, user, providerPage, pay } = await atPayment();
  providerPage.mockImplementation(async () => {
    seller.editOrder({ expiresAt: Date.now() - 1000 });
    seller.bankAnswers(APPROVED);
  });
  await pay();
  await screen.findByText('Your payment arrived too late');
  expect(screen.getByText(/refunding the full ₹1,000/)).toBeVisible();

  await user.press(await findButton('Start again'));
  await screen.findByText('Your places are held');
});

test('paying is off while there is no signal', async () => {
  const { setOnline } = await atPayment();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to pay.')).toBeVisible();
});

describe('moving a ₹1,000 booking', () => {
  async function toDayCosting(price) {
    const seller = aSeller();
    const changeBookingId = seller.book();
    seller.offer = aWalkOffer(
      Date.now(),
      { date: inDays(31) },
      { option: { tickets: [{ id: 'adult', name: 'Adult', price }] } },
    );
    const app = await openReview(seller, { changeBookingId });
    await screen.findByText('Changing to');
    return { ...app, seller };
  }

  test('to a dearer day charges only the difference', async () => {
    const { seller, user, phone } = await toDayCosting(1300);
    phone.paymentBrowser.open.mockImplementation(async () => seller.bankAnswers(APPROVED));
    expect(screen.getByTestId('total')).toHaveTextContent('₹300');
    await user.press(await findButton('Continue'));
    await user.press(await findButton('Pay now'));
    await screen.findByText('Booking changed');
    expect(seller.booking.payments.at(-1).amountPaise).toBe(30_000);
  });

  test('to a cheaper day takes one tap, and shows what comes back', async () => {
    const { user, phone } = await toDayCosting(800);
    expect(screen.getByTestId('total')).toHaveTextContent('₹200');
    await user.press(await findButton('Confirm change'));
    await screen.findByText('Refund on its way');
    expect(phone.paymentBrowser.open).not.toHaveBeenCalled();
  });
});
