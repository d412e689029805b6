import { existsSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { CannotStart, onStop } from '@/dev/launcher/lifetime';
import type { Stack } from '@/dev/launcher/stack';
import { runTool } from '@/dev/launcher/tools';
import { serve } from '@/dev/serve';

/** Builds the dev entry for the browser as a release would be built, and serves it. */
export async function serveWebExport(stack: Stack) {
  const folder = join('dev', 'dist', String(stack.offset));
  const args = ['export', '--platform', 'web', '--output-dir', join('..', folder)];
  const failed = await runTool('expo', args, {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (failed) throw new CannotStart('The app did not build for the browser.');

  const site = new Hono().get('*', (c) => {
    const file = join(folder, extname(c.req.path) ? c.req.path : 'index.html');
    if (!existsSync(file)) return c.notFound();
    return c.body(readFileSync(file), 200, { 'Content-Type': getMimeType(file) ?? 'text/plain' });
  });
  onStop(await serve(site, stack.ports.app, stack.bindTo));
}
