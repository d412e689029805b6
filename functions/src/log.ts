import { warn } from 'firebase-functions/logger';

/**
 * Logs where something failed and what kind of error it was. An outside company's message may
 * quote what we sent it, passports and codes included, so the message itself is left out.
 */
export function logFailure(what: string, error: unknown, ids: Record<string, string> = {}): void {
  const { name, code, stack } = Object(error) as Partial<Error> & { code?: unknown };
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  warn(what, { ...ids, error: name, code, frames: frames?.slice(0, 5) });
}
