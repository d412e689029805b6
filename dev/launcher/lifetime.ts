/** A reason not to start that the developer can mend, printed without a stack trace. */
export class CannotStart extends Error {}

type Stop = () => unknown;
const stops: Stop[] = [];
let stopping = Promise.resolve();

export function onStop(stop: Stop) {
  stops.push(stop);
}

/** Stops whatever has been started, the latest first. */
export function stopEverything() {
  stopping = stopping.then(async () => {
    for (let stop = stops.pop(); stop; stop = stops.pop()) {
      await Promise.resolve().then(stop).catch(console.error);
    }
  });
  return stopping;
}

/** Runs a command to its exit code, and leaves nothing running after it, a failure or Ctrl-C. */
export function runCommand(command: () => Promise<number>) {
  const finish = (code: number) => stopEverything().then(() => process.exit(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => finish(130));
  command().then(finish, (error: unknown) => {
    console.error(error instanceof CannotStart ? error.message : error);
    return finish(1);
  });
}
