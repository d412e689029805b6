import type { Instant, LocalTime } from '@/domain/time';

/** A clock that moves only when told to. */
export function settableClock(start: Instant | LocalTime) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(time: Instant | LocalTime) {
      now = new Date(time).getTime();
    },
    advance(milliseconds: number) {
      now += milliseconds;
    },
  };
}
