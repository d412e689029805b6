import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE } from '@/domain/time';

const OUTSIDE = ['payments', 'flights', 'hotels', 'buses'];
const timeOut = () => Promise.reject(new Error('timed out'));

/**
 * One server instance whose outside calls meet these faults. After a crash no call ever returns,
 * so no catch or finally of ours gets to run.
 */
export function faultyServer(world, faults) {
  const { server, clock, inFlight, faultsMet } = world;
  const queue = [...faults];
  let isDead = false;
  let announceCrash;
  const crashed = new Promise((resolve) => (announceCrash = resolve));
  function crash() {
    isDead = true;
    announceCrash();
    return new Promise(() => {});
  }

  const FAULTS = {
    none: (send) => send(),
    timeOutBefore: timeOut,
    timeOutAfter: (send) => send().then(timeOut),
    crashBefore: crash,
    crashAfter: (send) => send().then(crash),
    arriveLate(send) {
      inFlight.push(send);
      return timeOut();
    },
    answerSlowly: (send) => send().finally(() => pause(40)),
    jumpClock: (send) => send().finally(() => clock.advance(31 * MINUTE)),
    refuse: (send, method, request) => world.arrangeRefusal(method, request, send),
  };

  const faulty = (adapter) =>
    Object.fromEntries(
      Object.keys(adapter).map((method) => [
        method,
        (...args) => {
          if (isDead) return crash();
          const fault = method === 'readWebhook' ? 'none' : (queue.shift() ?? 'none');
          if (fault !== 'none') faultsMet.push(`${fault} ${method}`);
          return FAULTS[fault](() => adapter[method](...args), method, args[0]).finally(
            () => isDead && crash(),
          );
        },
      ]),
    );

  const adapters = Object.fromEntries(OUTSIDE.map((name) => [name, faulty(server[name])]));
  return { server: { ...server, ...adapters }, crashed };
}
