import { context } from 'esbuild';

import type { Server } from '@/functions/src/server';
import { sweep } from '@/functions/src/sweep';
import { serverBundle } from '@/scripts/serverBundle';

import { serverOn } from '../functions/server';
import { seed } from '../seed';
import { hostStandIns } from '../standIns/host';
import type { Bank } from '../standIns/payments/bank';
import { remote } from '../standIns/remote';
import { startEmulators } from './emulators';
import { onStop } from './lifetime';
import { functionUrl, standInsUrl, type Stack } from './stack';

const SWEEP_EVERY_MS = 3000;
const FIRST_USED_FUNCTIONS = ['account', 'search', 'checkout', 'bookings', 'paymentWebhook'];

async function buildServer(watch: boolean) {
  const build = await context(serverBundle('dev/functions/index.ts', 'dev/functions/lib/index.js'));
  await build.rebuild();
  // A watcher ends with this process.
  await (watch ? build.watch() : build.dispose());
}

/** Function output starts with ">". Each callable also logs a debug line per request. */
function showServerOutput(line: string) {
  if (/^(>|⬢ +functions)/.test(line) && !line.includes('"severity":"DEBUG"')) console.log(line);
}

function keepSweeping(server: Server) {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    running ??= sweep(server)
      .catch(console.error)
      .finally(() => (running = null));
  }, SWEEP_EVERY_MS);
  onStop(() => {
    clearInterval(timer);
    return running;
  });
}

/** The emulator starts a function's process on its first request, which takes seconds. */
function warmFunctions(stack: Stack) {
  const wake = (name: string) => fetch(functionUrl(stack, name), { method: 'OPTIONS' });
  return Promise.all(FIRST_USED_FUNCTIONS.map(wake));
}

/**
 * Starts everything behind the app, seeded. For a developer it keeps its data between runs, follows
 * changes to the server and prints what is sent; for tests it starts empty.
 */
export async function startBackend(stack: Stack, purpose: 'developer' | 'tests') {
  const forDeveloper = purpose === 'developer';
  await hostStandIns(stack, {
    keepData: forDeveloper,
    report: forDeveloper ? console.log : undefined,
  });
  await buildServer(forDeveloper);
  await startEmulators(stack, {
    only: ['auth', 'firestore', 'functions'],
    keepData: forDeveloper,
    onLogLine: showServerOutput,
  });

  const server = serverOn(stack);
  await Promise.all([seed(server, remote<Bank>(standInsUrl(stack), 'bank')), warmFunctions(stack)]);
  keepSweeping(server);
}
