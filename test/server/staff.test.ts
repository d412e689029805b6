import { openShop } from '../support/shop';
import { aWalk } from '../support/wares';

test('an agent lists the oldest tickets first, replies, and the traveler is told', async () => {
  const { asha, put, call, all, agent } = await openShop();
  const { uid } = await agent();
  const ticket = {
    userId: asha.uid,
    bookingId: null,
    category: 'other',
    message: 'Help',
    status: 'open',
    reply: null,
  };
  await put('supportTickets', { ...ticket, id: 'newer', createdAt: 2 });
  await put('supportTickets', { ...ticket, id: 'older', createdAt: 1 });
  expect(await call(uid, 'staff', 'tickets', { status: 'open' })).toMatchObject([
    { id: 'older', phone: asha.phone },
    { id: 'newer' },
  ]);

  await call(uid, 'staff', 'workTicket', { id: 'older', status: 'resolved', reply: 'Done.' });
  expect(await call(uid, 'staff', 'tickets', { status: 'resolved' })).toMatchObject([
    { reply: 'Done.' },
  ]);
  expect(await all('notices')).toMatchObject([{ userId: asha.uid, body: 'Done.' }]);
});

test('an agent cancels for a traveler, and the log says who did', async () => {
  const { asha, call, all, agent, ledger } = await openShop();
  const { uid } = await agent();
  const { id: bookingId } = await asha.buy(aWalk());
  await call(uid, 'staff', 'cancelBooking', { bookingId, acceptedRefundPaise: 100_000 });

  expect(ledger()).toEqual([[100_000, 100_000]]);
  expect(await all('staffLog')).toMatchObject([
    { uid, action: 'cancelBooking', input: expect.stringContaining(bookingId) },
  ]);
});

test('a role works from the moment an admin grants it until the moment it is removed', async () => {
  const { asha, call, admin } = await openShop();
  const boss = await admin();
  const setRole = (by, phone, role) => call(by.uid, 'staff', 'setRole', { phone, role });
  const openQueue = () => call(asha.uid, 'staff', 'enquiries', { status: 'new' });

  await setRole(boss, asha.phone, 'agent');
  expect(await openQueue()).toEqual([]);
  await expect(setRole(asha, boss.phone, null)).rejects.toThrow('Only an admin');
  await expect(setRole(boss, boss.phone, null)).rejects.toThrow('Ask another admin');
  await setRole(boss, asha.phone, null);
  await expect(openQueue()).rejects.toMatchObject({ reason: 'forbidden' });
});
