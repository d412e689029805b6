import { randomUUID } from 'node:crypto';

import { DAY } from '@/domain/time';

import { play, simulate } from '../faults/simulate';

test('no mix of faults loses money or a seat', async () => {
  const { violations, outcomes } = await simulate({ seed: 2027, numRuns: 25 });
  expect(violations).toEqual([]);
  const modes = ['package', 'bus', 'flight', 'hotel'];
  expect(outcomes).toEqual(
    expect.arrayContaining([...modes.map((mode) => `${mode} confirmed`), 'refund cancelled']),
  );
}, 180_000);

describe('the simulation catches', () => {
  const act = (kind, fields) => [
    {
      kind,
      mode: 'package',
      target: 0,
      choice: 0,
      bank: 'approve',
      callback: 'once',
      faults: [],
      ...fields,
    },
  ];

  test('a provider that ignores idempotency keys', async () => {
    const halfRefundWhoseAnswerIsLost = [
      act('buy'),
      act('wait', { jump: 8.5 * DAY }),
      act('cancel', { faults: ['crashAfter'] }),
    ];
    const ignoreKeys = ({ server: { payments } }) => {
      const { refund } = payments;
      payments.refund = (request) => refund({ ...request, key: randomUUID() });
    };
    expect((await play(halfRefundWhoseAnswerIsLost)).violations).toEqual([]);
    expect((await play(halfRefundWhoseAnswerIsLost, ignoreKeys)).violations).toEqual([
      'Paise refunded on cancelling: 105000, which was never quoted',
    ]);
  });

  test('a supplier that books an order after it was called off', async () => {
    const lateBooking = ['none', 'none', 'none', 'none', 'none', 'arriveLate'];
    const rounds = [
      act('buy', { mode: 'bus', faults: lateBooking }),
      [...act('wait', { jump: DAY }), ...act('sweep')],
    ];
    const forgetWithdrawals = ({ server }) => (server.buses.withdraw = async () => null);
    expect((await play(rounds)).violations).toEqual([]);
    expect((await play(rounds, forgetWithdrawals)).violations).toEqual([
      expect.stringContaining('Live at the suppliers'),
    ]);
  });
});
