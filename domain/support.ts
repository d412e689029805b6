import { z } from 'zod';

import { dateField, idField, line, orNull, paragraph, phoneField, rupeesField } from './fields';
import type { Instant, PlainDate } from './time';

export const TICKET_CATEGORIES = ['cancel', 'modify', 'payment', 'app_issue', 'other'] as const;
export const TICKET_STATUSES = ['open', 'in_progress', 'resolved'] as const;
export const ENQUIRY_STATUSES = ['new', 'contacted', 'quoted', 'closed'] as const;

export const ticketForm = z.object({
  category: z.enum(TICKET_CATEGORIES, 'Choose what this is about'),
  bookingId: orNull(idField),
  message: paragraph(2000).min(1, 'Tell us what you need'),
});

export interface SupportTicket extends z.output<typeof ticketForm> {
  id: string;
  userId: string;
  status: (typeof TICKET_STATUSES)[number];
  /** Null when created; only an agent writes it. */
  reply: string | null;
  createdAt: Instant;
}

export const enquiryForm = z.object({
  destination: line(80, 'Tell us where you want to go'),
  startDate: z.string().min(1, 'Choose a start date').pipe(dateField),
  endDate: orNull(dateField),
  travelers: z.int().min(1).max(50),
  budgetPaise: orNull(rupeesField),
  phone: phoneField,
  notes: paragraph(2000),
});

export interface Enquiry extends z.output<typeof enquiryForm> {
  id: string;
  userId: string;
  packageId: string | null;
  startDate: PlainDate;
  status: (typeof ENQUIRY_STATUSES)[number];
  createdAt: Instant;
}
