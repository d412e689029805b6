import { claimStack, startEmulators } from '@/dev/launcher/emulators';
import { currentStack, stackAt } from '@/dev/launcher/stack';

import { launchOptions } from './chromium';
import { serveWebExport } from './webExport';

/** Added to PADAAV_PORT_OFFSET, so that each kind of run can go on beside `npm run dev`. */
const OFFSETS = { server: 10, journeys: 20, benchmarks: 30 };
const baseOffset = currentStack().offset;
type Run = keyof typeof OFFSETS;

async function claimStackFor(run: Run) {
  const stack = stackAt(baseOffset + OFFSETS[run]);
  await claimStack(stack);
  return stack;
}

/** Auth and Firestore alone, for handlers that are called in process. */
export async function startTestEmulators(run: Run) {
  await startEmulators(await claimStackFor(run), { only: ['auth', 'firestore'] });
}

/** A fresh, seeded backend, and the app built for the browser. */
export async function startTestStack(run: Run) {
  // Names a missing Chromium before the long wait.
  launchOptions();
  const stack = await claimStackFor(run);
  // Loaded here so that the other suites start without loading the server.
  const { startBackend } = await import('@/dev/launcher/backend');
  console.log('Starting the emulators and building the app…');
  await Promise.all([startBackend(stack, 'tests'), serveWebExport(stack)]);
}
