import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import config from '@/firebase.dev.json';
import { PROJECT_ID } from '../ports';
import { followLog } from './followLog';
import { CannotStart, onStop } from './lifetime';
import { requireEmulatorPrograms, requireFreePorts } from './prerequisites';
import { enterStack, LOOPBACK, type Stack } from './stack';

const READY = 'emulators-ready';

// The CLI runs this once the emulators are up, and saves and stops them when it ends. It ends when
// our pipe to it closes, so the emulators stop cleanly even if the launcher is killed.
const LIFELINE = `echo ${READY} && cat`;

type EmulatorOptions = {
  only: ('auth' | 'firestore' | 'functions')[];
  keepData?: boolean;
  onLogLine?: (line: string) => void;
};

/** Checks that the stack can start here, and makes it the current one. */
export async function claimStack(stack: Stack) {
  requireEmulatorPrograms();
  await requireFreePorts(stack);
  enterStack(stack);
}

/** The CLI takes ports only from its configuration, so each stack gets a copy with its own. */
function writeConfig({ folder, ports, bindTo }: Stack) {
  const forStack = {
    firestore: { rules: resolve(config.firestore.rules) },
    functions: { ...config.functions, source: relative(folder, config.functions.source) },
    emulators: {
      ...config.emulators,
      auth: { host: bindTo, port: ports.auth },
      firestore: { host: bindTo, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host: bindTo, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
    },
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(forStack, null, 2));
}

export async function startEmulators(stack: Stack, { only, keepData, onLogLine }: EmulatorOptions) {
  mkdirSync(stack.folder, { recursive: true });
  writeConfig(stack);
  const logPath = join(stack.folder, 'emulators.log');
  const log = openSync(logPath, 'w');
  // The CLI finds its hub through a temporary file named after the project, which stacks share.
  const temporary = mkdtempSync(join(tmpdir(), 'padaav-'));
  const dataFlags = keepData ? ['--import', 'emulator-data', '--export-on-exit'] : [];
  const cli = spawn(
    'firebase',
    ['emulators:exec', LIFELINE, '--project', PROJECT_ID, '--only', only.join(), ...dataFlags],
    {
      cwd: stack.folder,
      detached: true,
      stdio: ['pipe', log, log],
      env: {
        ...process.env,
        TMPDIR: temporary,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
  const exit = once(cli, 'exit');
  onStop(async () => {
    cli.stdin?.end();
    await exit;
    rmSync(temporary, { recursive: true, force: true });
  });

  await new Promise<void>((ready, failed) => {
    onStop(followLog(logPath, (line) => (line === READY ? ready() : onLogLine?.(line))));
    exit.then(() => {
      failed(new CannotStart(`The emulators did not start:\n${readFileSync(logPath, 'utf8')}`));
    }, failed);
  });
}
