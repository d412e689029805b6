import type { BuildOptions } from 'esbuild';
import { dependencies } from '@/functions/package.json';

/** One file holding the server and domain/. Only what functions/package.json lists stays outside. */
export function serverBundle(entry: string, outfile: string) {
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    mainFields: ['module', 'main'],
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: 'warning',
  } satisfies BuildOptions;
}

export const productionServerBundle = serverBundle(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
