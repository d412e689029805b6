import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { onStop } from './lifetime';

/** Runs an installed package's command, such as expo or jest, and gives its exit code. */
export async function runTool(name: string, args: string[], options: SpawnOptions = {}) {
  const tool = spawn(resolve('node_modules/.bin', name), args, { stdio: 'inherit', ...options });
  const exit = once(tool, 'exit');
  onStop(() => tool.kill('SIGINT') && exit);
  await exit;
  return tool.exitCode ?? 1;
}
