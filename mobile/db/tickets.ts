import { orderBy, where } from 'firebase/firestore';
import type { SupportTicket } from '@/domain/support';
import { createDoc, readDocs } from './firestore';

export const readTickets = (userId: string) =>
  readDocs<SupportTicket>(
    'supportTickets',
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );

export const createTicket = (ticket: SupportTicket) => createDoc('supportTickets', ticket);
