import type { Instant } from '@/domain/time';

let offsetMs = 0;

/** The time by the server's clock, however wrong the phone's is. */
export const serverNow = (): Instant => Date.now() + offsetMs;

export function recordServerTime(serverTime: Instant) {
  offsetMs = serverTime - Date.now();
}
