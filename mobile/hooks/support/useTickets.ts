import { readTickets } from '@/mobile/db/tickets';
import { useAccountQuery } from '../account/useAccountQuery';

export const TICKETS = 'tickets';

export const useTickets = () => useAccountQuery(TICKETS, readTickets);
