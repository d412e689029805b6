import fc from 'fast-check';

import { DAY } from '@/domain/time';

import { perform } from './acts';
import { violationsIn } from './judge';
import { scenarios } from './scenario';
import { newWorld } from './world';

const deliverLate = (world) => Promise.all(world.inFlight.splice(0).map((send) => send()));

/** The faults stop, the bank answers what it was sitting on, and one sweep runs a day later. */
async function calmDown(world) {
  await deliverLate(world);
  Object.entries(world.state.payments.intents)
    .filter(([, { intent }]) => intent.status === 'processing')
    .forEach(([key], index) =>
      index % 3 === 2 ? world.bank.decline(key) : world.bank.approve(key),
    );
  world.clock.advance(DAY);
  await world.sweep();
}

/** `sabotage` may break the world first, to show that the judge notices. */
export async function play(rounds, sabotage) {
  const world = await newWorld();
  sabotage?.(world);
  for (const acts of rounds) {
    const late = world.inFlight.splice(0);
    await Promise.all(acts.map((act) => perform(world, act)));
    await Promise.all(late.map((send) => send()));
  }
  await calmDown(world);

  const bookings = await world.all('bookings');
  const violations = await violationsIn(world, bookings);
  await world.close();
  const outcomes = bookings.flatMap(({ mode, history, refunds }) => [
    ...history.map(({ status }) => `${mode} ${status}`),
    ...history.flatMap(({ cause }) => cause ?? []),
    ...refunds.map(({ reason }) => `refund ${reason}`),
  ]);
  return { violations, outcomes, faults: world.faultsMet };
}

/** Plays seeded random scenarios. Shrinking is left out, since races do not replay exactly. */
export async function simulate({ seed, numRuns }) {
  const results = [];
  for (const [index, rounds] of fc.sample(scenarios, { seed, numRuns }).entries()) {
    const { violations, ...rest } = await play(rounds);
    results.push({
      ...rest,
      violations: violations.map((what) => `Seed ${seed}, scenario ${index}: ${what}`),
    });
  }
  const gathered = (key) => results.flatMap((result) => result[key]);
  return {
    violations: gathered('violations'),
    outcomes: gathered('outcomes'),
    faults: gathered('faults'),
  };
}
