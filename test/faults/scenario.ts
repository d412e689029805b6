import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/domain/time';

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

/** What befalls each outside call that an act makes, in order. */
const faults = fc.array(
  weighted({
    none: 30,
    timeOutBefore: 1,
    timeOutAfter: 2,
    crashBefore: 1,
    crashAfter: 2,
    arriveLate: 1,
    answerSlowly: 3,
    refuse: 2,
    jumpClock: 1,
  }),
  { minLength: 10, maxLength: 10 },
);

const act = (kinds) =>
  fc.record({
    kind: weighted(kinds),
    mode: fc.constantFrom('package', 'package', 'bus', 'bus', 'flight', 'hotel'),
    /** Picks the traveler, or one of the bookings so far. */
    target: fc.nat(11),
    /** Picks among the few things on sale, so that travelers want the same ones. */
    choice: fc.nat(11),
    bank: weighted({ approve: 8, decline: 1, hang: 1, nothing: 1 }),
    callback: weighted({ once: 3, twice: 1, lost: 1, appReturns: 1 }),
    jump: fc.constantFrom(MINUTE, 9 * MINUTE, 11 * MINUTE, HOUR, 2 * DAY, 8.5 * DAY),
    faults,
  });

const anyAct = act({
  buy: 4,
  payAgain: 2,
  bankAnswers: 2,
  release: 1,
  change: 5,
  cancel: 3,
  cancelDeparture: 1,
  sweep: 3,
  wait: 2,
});

const round = (each, minLength) => fc.array(each, { minLength, maxLength: 4 });

/** Rounds follow one another; the acts in a round run at once. */
export const scenarios = fc.noBias(
  fc
    .tuple(round(act({ buy: 1 }), 2), fc.array(round(anyAct, 1), { minLength: 2, maxLength: 6 }))
    .map(([opening, rest]) => [opening, ...rest]),
);
