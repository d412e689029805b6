import { html } from 'hono/html';

import type { Booking } from '@/domain/booking/booking';
import type { Notice } from '@/domain/notices';

import type { Mail } from '../adapters/mail';
import type { Server } from '../server';

export async function composeMail(
  _server: Server,
  { title, body }: Notice,
  _booking: Booking | null,
): Promise<Omit<Mail, 'key' | 'to'>> {
  return { subject: title, text: body, html: String(await html`<p>${body}</p>`), attachments: [] };
}
