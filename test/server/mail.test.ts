import ICAL from 'ical.js';

import { openMailbox } from '@/dev/standIns/messages/mailbox';
import { mailSenderFor } from '@/dev/standIns/messages/mailSender';
import { HOUR } from '@/domain/time';

import { openShop } from '../support/shop';
import { aWalk } from '../support/wares';

const reservationsIn = ({ html }) => JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(html)[1]);
const eventIn = ({ attachments }) =>
  new ICAL.Component(ICAL.parse(attachments[0].content)).getFirstSubcomponent('vevent');

test('confirmation, change and refund mails arrive by SMTP with the calendar file and JSON-LD', async () => {
  const received = [];
  const mailbox = await openMailbox(0, (mail) => received.push(mail));
  const title = 'Fort </script> walk';
  const { asha, sweep } = await openShop({
    mail: mailSenderFor(mailbox.port),
    excursion: { title },
  });
  const booking = await asha.buy(aWalk(), {
    contact: { name: 'Asha\r\nBcc: other@example.com', email: ' Asha@Example.com ' },
  });
  await sweep();
  await asha.change(booking, aWalk({ date: '2027-03-16' }));
  await sweep();
  await asha.cancel(booking, 100_000);
  await sweep();
  await mailbox.close();

  const [confirmed, changed, refunded] = [
    'Booking confirmed',
    'Booking changed',
    '₹1,000 refunded',
  ].map((start) => received.find(({ subject }) => subject === `${start}: ${title}`));
  expect(confirmed.to).toEqual(['asha@example.com']);
  expect(reservationsIn(confirmed)).toMatchObject([
    {
      '@type': 'EventReservation',
      reservationNumber: booking.pnr,
      reservationStatus: 'http://schema.org/ReservationConfirmed',
      reservationFor: { name: title, startDate: '2027-03-15T09:00:00+05:30' },
    },
  ]);
  expect(eventIn(changed).getFirstPropertyValue('sequence')).toBe(1);
  expect(eventIn(refunded).getFirstPropertyValue('status')).toBe('CANCELLED');
  expect(reservationsIn(refunded)[0].reservationStatus).toBe(
    'http://schema.org/ReservationCancelled',
  );
});

test('flights, hotels and buses each carry their own kind of reservation', async () => {
  const { asha, sweep, mail } = await openShop();
  await asha.buy(await asha.findFlight('Delhi', 'Mumbai', '2027-03-10'));
  await asha.buy(await asha.findRoom('Mumbai', '2027-03-10', '2027-03-12'));
  await asha.buy((await asha.findSeats('Mumbai', 'Pune', '2027-03-12'))(0));
  await sweep();

  const byType = Object.fromEntries(
    mail.map((sent) => reservationsIn(sent)[0]).map((first) => [first['@type'], first]),
  );
  expect(byType).toMatchObject({
    FlightReservation: {
      reservationFor: {
        departureAirport: { iataCode: 'DEL' },
        flightNumber: expect.stringMatching(/^\d+$/),
      },
    },
    LodgingReservation: { checkinTime: expect.stringMatching(/^2027-03-10T.*\+05:30$/) },
    BusReservation: {
      reservationFor: { arrivalBusStop: { address: { addressLocality: 'Pune' } } },
    },
  });
});

test('a mail server that is down fails no booking, and the mail goes once when it is back', async () => {
  const { asha, server, sweep, clock, mail, sms } = await openShop();
  jest.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect((await asha.buy(aWalk())).status).toBe('confirmed');
  await sweep();
  expect([mail.length, sms.length]).toEqual([0, 1]);

  clock.advance(HOUR);
  await Promise.all([sweep(), sweep()]);
  expect([mail.length, sms.length]).toEqual([1, 1]);
});

test('a traveler who turned messages off still finds the notice in her inbox', async () => {
  const { asha, db, sweep, mail, sms, all } = await openShop();
  await db.doc(`users/${asha.uid}`).update({ 'preferences.mail': false, 'preferences.sms': false });
  await asha.buy(aWalk());
  await sweep();
  expect([mail, sms]).toEqual([[], []]);
  expect(await all('notices')).toMatchObject([{ title: 'Booking confirmed', dueAt: null }]);
});
