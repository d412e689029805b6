import { z } from 'zod';

import { emailField, line, orNull } from './fields';
import type { Instant } from './time';

export const ROLES = ['agent', 'admin'] as const;
/** Kept in the custom claim `role`. An admin can do all that an agent can. */
export type Role = (typeof ROLES)[number];

export interface NoticePreferences {
  mail: boolean;
  sms: boolean;
  reminders: boolean;
}

/** Made by the server at first sign-in, with an empty name and every preference on. */
export interface User {
  id: string;
  phone: string;
  name: string;
  email: string | null;
  preferences: NoticePreferences;
  /** Package ids, at most 100. */
  savedExcursions: string[];
  createdAt: Instant;
}

export const contactSchema = z.object({
  name: line(80, 'Enter a name'),
  email: orNull(emailField),
});
export type Contact = z.output<typeof contactSchema>;

export interface Card {
  providerRef: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

export interface SavedPaymentMethod extends Card {
  id: string;
  userId: string;
}
