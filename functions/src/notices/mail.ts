import { html, raw } from 'hono/html';

import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { CALENDAR_TYPE, calendarFile } from '@/domain/itinerary/calendar';
import { documentHtml } from '@/domain/itinerary/document';
import { privateFacts } from '@/domain/itinerary/facts';
import { ownPlan } from '@/domain/itinerary/plan';
import { reservationsOf } from '@/domain/itinerary/reservations';
import { bookingMarkup } from '@/domain/itinerary/bookingMarkup';
import { planText } from '@/domain/itinerary/text';
import type { Notice } from '@/domain/notices';

import type { Mail } from '../adapters/mail';
import type { Server } from '../server';
import { findTrip } from '../trips/trips';

function reservationScript(booking: Booking) {
  // Inside a script element only "<" can end the JSON early.
  const json = JSON.stringify(reservationsOf(booking)).replaceAll('<', '\\u003c');
  return raw(`<script type="application/ld+json">${json}</script>`);
}

/** A notice about a booking that was confirmed carries that booking as it now stands. */
export async function composeMail(
  server: Server,
  { title, body }: Notice,
  booking: Booking | null,
): Promise<Omit<Mail, 'key' | 'to'>> {
  const lead = html`<p class="lead">${body}</p>`;
  if (!booking?.pnr) {
    return { subject: title, text: body, html: documentHtml(title, lead), attachments: [] };
  }

  const what = outlineOf(booking.details).title;
  const tripName = (booking.tripId && (await findTrip(server, booking.tripId))?.name) || what;
  const plan = ownPlan(tripName, [booking]);
  const facts = privateFacts(booking).map(({ label, value }) => `${label}: ${value}`);
  const content = calendarFile(plan, server.clock.now());
  return {
    subject: `${title}: ${what}`,
    text: [body, facts.join('\n'), planText(plan)].join('\n\n'),
    html: documentHtml(
      title,
      html`${lead}
        <p>Trip: ${tripName}</p>
        ${bookingMarkup(booking, tripName)}`,
      reservationScript(booking),
    ),
    attachments: [{ filename: 'booking.ics', contentType: CALENDAR_TYPE, content }],
  };
}
