import ICAL from 'ical.js';

import { calendarFile } from '@/domain/itinerary/calendar';
import { ownPlan, sharedPlan } from '@/domain/itinerary/plan';
import { bookingSummaryHtml } from '@/domain/itinerary/summary';
import { planText } from '@/domain/itinerary/text';
import { serveSharedTrip } from '@/functions/src/trips/sharedTrip';

import { openShop } from '../support/shop';
import { PASSPORT, reviewFor } from '../support/shopper';
import { aWalk } from '../support/wares';

const TOKEN = 'c0ffee'.repeat(6).slice(0, 32);
const ODD_NAME = '<b>Goa</b> & "us"';
const ESCAPED_NAME = '&lt;b&gt;Goa&lt;/b&gt; &amp; &quot;us&quot;';

const eventsIn = (file) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

async function sharingShop(options) {
  const shop = await openShop(options);
  return {
    ...shop,
    share: ({ tripId }, fields) =>
      shop.db.doc(`trips/${tripId}`).update({ shareEnabled: true, shareToken: TOKEN, ...fields }),
    visit: (path) => serveSharedTrip(shop.server, { method: 'GET', path, headers: {}, body: '' }),
  };
}

test('a shared trip gives away no PNR, voucher, passport, birth date, phone, seat or price', async () => {
  const { asha, share, visit } = await sharingShop();
  const bookings = [
    await asha.buy(await asha.findFlight('Dubai', 'Jaipur', '2027-03-12')),
    await asha.buy(await asha.findRoom('Jaipur', '2027-03-14', '2027-03-17')),
    await asha.buy(aWalk()),
    await asha.buy((await asha.findSeats('Jaipur', 'Delhi', '2027-03-17'))(0)),
  ];
  await share(bookings[0]);
  const page = await visit(`/${bookings[0].tripId}/${TOKEN}`);
  const calendar = await visit(`/${bookings[0].tripId}/${TOKEN}.ics`);

  const secrets = [
    ...bookings.flatMap(({ id, pnr, supplierRef, details }) => [
      id,
      pnr,
      supplierRef,
      reviewFor(details).travelers[0].dob,
    ]),
    ...[PASSPORT, asha.uid, '+91', '₹', 'Seat', 'asha@example.com'],
  ];
  const unfolded = calendar.body.replaceAll('\r\n ', '');
  for (const shown of [page.body, unfolded, planText(sharedPlan('Trip', bookings))]) {
    expect(shown).toMatch(/Dubai to[^]*Amber Fort walk[^]*Jaipur to Delhi[^]*Asha Rao/);
    expect(secrets.filter((secret) => shown.includes(secret))).toEqual([]);
  }
  expect(page.body).not.toContain('<script');
  expect(page.headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
  });
});

test('a revoked, wrong or unknown link all get the same "link disabled" page', async () => {
  const { asha, share, visit } = await sharingShop();
  const booking = await asha.buy(aWalk());
  await share(booking);
  const wrong = await visit(`/${booking.tripId}/${'0'.repeat(32)}`);
  expect(wrong).toMatchObject({ status: 404, body: expect.stringContaining('Link disabled') });

  await share(booking, { shareEnabled: false });
  const paths = [
    `/${booking.tripId}/${TOKEN}`,
    `/${booking.tripId}/${TOKEN}.ics`,
    `/nothing/${TOKEN}`,
    '/',
    `/${'x'.repeat(9000)}`,
  ];
  for (const path of paths) expect(await visit(path)).toEqual(wrong);
});

test('a trip named <b>Goa</b> & "us" shows as typed in the page, the PDF and the mail', async () => {
  const { asha, share, visit, sweep, mail } = await sharingShop();
  const booking = await asha.buy(aWalk());
  await share(booking, { name: ODD_NAME });
  await sweep();

  const { body } = await visit(`/${booking.tripId}/${TOKEN}`);
  for (const html of [body, bookingSummaryHtml(booking, ODD_NAME), mail[0].html]) {
    expect(html).toContain(ESCAPED_NAME);
    expect(html).not.toContain('<b>');
  }
  expect(mail[0].text).toContain(ODD_NAME);
});

test('an Agra tour at 05:00 on 15 March reads so in the mail, the PDF and the page', async () => {
  const { asha, share, visit, sweep, mail } = await sharingShop({
    excursion: { destination: 'Agra' },
  });
  const booking = await asha.buy(aWalk({ time: '05:00' }));
  await share(booking);
  await sweep();

  const { body } = await visit(`/${booking.tripId}/${TOKEN}`);
  for (const shown of [body, bookingSummaryHtml(booking, 'Agra'), mail[0].html, mail[0].text]) {
    expect(shown).toContain('15 Mar 05:00');
  }
});

test('Jaipur 09:00 to 12:00, rescheduled twice, is one calendar event in sequence 0, 1, 2', async () => {
  const { asha } = await openShop();
  const booked = await asha.buy(aWalk());
  const versions = [
    booked,
    await asha.change(booked, aWalk({ date: '2027-03-16' })),
    await asha.change(booked, aWalk({ date: '2027-03-17' })),
  ];
  const events = versions.flatMap((booking) =>
    eventsIn(calendarFile(ownPlan('A\r\nBEGIN:VEVENT', [booking]), 0)),
  );

  expect([events[0].startDate, events[0].endDate].map(String)).toEqual([
    '2027-03-15T03:30:00Z',
    '2027-03-15T06:30:00Z',
  ]);
  expect(events.map(({ sequence }) => sequence)).toEqual([0, 1, 2]);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(1);
});

test('her own calendar starts at the pickup, and the shared one does not say where that is', async () => {
  const { asha } = await openShop();
  const booking = await asha.buy(aWalk(), { pickup: { kind: 'point', pointId: 'station' } });
  const [own] = eventsIn(calendarFile(ownPlan('Jaipur', [booking]), 0));
  expect([String(own.startDate), own.location]).toEqual([
    '2027-03-15T02:45:00Z',
    'Jaipur Junction',
  ]);
  expect(calendarFile(sharedPlan('Jaipur', [booking]), 0)).not.toContain('Junction');
});

test('a change to fewer flights cancels the calendar events that are left over', async () => {
  const { asha, call, agent } = await openShop();
  const there = (more) => asha.findFlight('Delhi', 'Mumbai', '2027-03-10', more);
  const booked = await asha.buy(await there({ returnDate: '2027-03-14' }));
  const change = { bookingId: booked.id, requestId: 'shorter', selection: await there() };
  const changed = await call((await agent()).uid, 'staff', 'changeBooking', change);

  const [before, after] = [booked, changed].map((each) =>
    eventsIn(calendarFile(ownPlan('Trip', [each]), 0)),
  );
  expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
  expect(after.at(-1).component.getFirstPropertyValue('status')).toBe('CANCELLED');
});
