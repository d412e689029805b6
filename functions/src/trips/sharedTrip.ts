import { timingSafeEqual } from 'node:crypto';

import { html } from 'hono/html';

import { bookingFrom } from '@/domain/booking/stored';
import { CALENDAR_TYPE, calendarFile } from '@/domain/itinerary/calendar';
import { documentHtml, planMarkup } from '@/domain/itinerary/document';
import { readShareLink } from '@/domain/itinerary/link';
import { sharedPlan, type Plan } from '@/domain/itinerary/plan';
import type { Trip } from '@/domain/trips/trip';

import { plainAnswer, type HttpAnswer, type HttpHandler } from '../http';
import { bookingsIn, findTrip } from './trips';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
};

// A revoked, wrong or unknown link all get this, so that none can be told from another.
const LINK_DISABLED: HttpAnswer = {
  status: 404,
  headers: HEADERS,
  body: documentHtml(
    'Link disabled',
    html`<p class="lead">This trip is not being shared. Ask the traveler for a new link.</p>`,
  ),
};

function isOpenTo({ shareEnabled, shareToken }: Trip, token: string): boolean {
  const [stored, given] = [Buffer.from(shareToken ?? ''), Buffer.from(token)];
  return shareEnabled && stored.length === given.length && timingSafeEqual(stored, given);
}

function pageFor(plan: Plan, calendarHref: string): string {
  return documentHtml(
    plan.name,
    html`<p>Shared with you, and always up to date. Times are local to each place.</p>
      ${planMarkup(plan)}
      <a class="button" href="${calendarHref}">Add to calendar</a>`,
  );
}

export const serveSharedTrip: HttpHandler = async (server, { method, path }) => {
  if (method !== 'GET' && method !== 'HEAD') return plainAnswer(405, 'This page is read-only.');
  const link = readShareLink(path);
  const trip = link && (await findTrip(server, link.tripId));
  if (!link || !trip || !isOpenTo(trip, link.token)) return LINK_DISABLED;

  const bookings = (await bookingsIn(server, link.tripId)).map((doc) => bookingFrom(doc.data()));
  const plan = sharedPlan(trip.name, bookings);
  if (!link.wantsCalendar)
    return { status: 200, headers: HEADERS, body: pageFor(plan, link.calendarHref) };
  const headers = {
    ...HEADERS,
    'content-type': `${CALENDAR_TYPE}; charset=utf-8`,
    'content-disposition': 'attachment; filename="trip.ics"',
  };
  return { status: 200, headers, body: calendarFile(plan, server.clock.now()) };
};
