import { onlineManager } from '@tanstack/react-query';

/** The server was not reached, or did not answer in time. A request may still have arrived. */
export class NoConnection extends Error {
  override name = 'NoConnection';
}

/** Refuses at once when offline, and treats a connection that hangs as none. */
export async function overNetwork<Result>(request: () => Promise<Result>, timeoutMs: number) {
  if (!onlineManager.isOnline()) throw new NoConnection();
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoConnection()), timeoutMs);
    request()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
