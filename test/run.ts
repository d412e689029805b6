import '@/dev/launcher/offline';

import { CannotStart, runCommand } from '@/dev/launcher/lifetime';
import { currentStack, enterStack } from '@/dev/launcher/stack';
import { runTool } from '@/dev/launcher/tools';

import { startTestEmulators, startTestStack } from './support/stacks';

/** Uses the stack that `npm run dev` has started. Every other argument goes to the runner. */
const USE_RUNNING_STACK = '--running';

const [suite = '', ...given] = process.argv.slice(2);
const startsOwnStack = !given.includes(USE_RUNNING_STACK);
const args = given.filter((arg) => arg !== USE_RUNNING_STACK);

const jest = (...projects: string[]) => runTool('jest', [...args, '--selectProjects', ...projects]);

const suites: Record<string, () => Promise<number>> = {
  unit: () => jest('domain', 'ios', 'android'),
  bundles: () => jest('bundles'),
  async server() {
    if (startsOwnStack) await startTestEmulators('server');
    return jest('server');
  },
  async e2e() {
    if (startsOwnStack) await startTestStack('journeys');
    return runTool('playwright', ['test', ...args]);
  },
};

runCommand(async () => {
  const run = suites[suite];
  if (!run) throw new CannotStart(`Name a suite: ${Object.keys(suites).join(', ')}.`);
  if (!startsOwnStack) enterStack(currentStack());
  return run();
});
