import { strings } from '@/mobile/constants/strings';

import { lazyRoute } from '../lazyRoute';

export type CheckoutParams = { bookingId: string };

const { titles } = strings.checkout;

export const checkoutRoutes = {
  Review: lazyRoute({
    title: titles.review,
    link: 'review',
    load: () => require('./ReviewScreen').ReviewScreen,
  }),
  Payment: lazyRoute<CheckoutParams>({
    title: titles.payment,
    link: 'payment/:bookingId',
    load: () => require('./PaymentScreen').PaymentScreen,
  }),
  Confirmation: lazyRoute<CheckoutParams>({
    title: titles.confirmation,
    link: 'confirmation/:bookingId',
    load: () => require('./ConfirmationScreen').ConfirmationScreen,
  }),
};
