import type { SupportTicket } from '@/domain/support';
import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

export type NewTicketParams =
  { bookingId?: string; category?: SupportTicket['category'] } | undefined;

export const supportRoutes = {
  Support: lazyRoute({
    title: strings.support.title,
    link: 'support',
    load: () => require('./SupportScreen').SupportScreen,
  }),
  NewTicket: lazyRoute<NewTicketParams>({
    title: strings.support.newTicket,
    link: 'support/new',
    load: () => require('./NewTicketScreen').NewTicketScreen,
  }),
};
