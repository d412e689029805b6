import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import committedLock from '@/functions/package-lock.json';
import { dependencies } from '@/functions/package.json';
import { productionServerBundle, serverBundle } from '@/scripts/serverBundle';
import { deriveServerLock } from '@/scripts/serverLock';

const EXPORT_FOLDER = '.local/phone-bundles';
const EXPORT_TIMEOUT_MS = 600_000;

const run = promisify(execFile);
const unshipped = (sources) => sources.filter((source) => /^\/?(dev|test)\//.test(source));

describe('the production app', () => {
  beforeAll(async () => {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    const output = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', EXPORT_FOLDER];
    await run('node_modules/.bin/expo', ['export', ...platforms, ...output], {
      env: { ...process.env, NODE_ENV: 'production' },
    });
  }, EXPORT_TIMEOUT_MS);

  test.each(['ios', 'android'])('bundles for %s with nothing from dev/ or test/', (platform) => {
    const folder = join(EXPORT_FOLDER, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);

    expect(sources).toContain('/mobile/index.tsx');
    expect(unshipped(sources)).toEqual([]);
  });
});

describe('the production server', () => {
  const sourcesOf = async (bundle) => {
    const { metafile } = await build({ ...bundle, metafile: true, write: false });
    return Object.keys(metafile.inputs);
  };

  test('bundles with nothing from dev/ or test/, unlike the dev entry', async () => {
    const devBundle = serverBundle('dev/functions/index.ts', 'unwritten.js');

    expect(unshipped(await sourcesOf(productionServerBundle))).toEqual([]);
    expect(unshipped(await sourcesOf(devBundle))).toContain('dev/functions/index.ts');
  });

  test('loads on Node and offers every entrance', async () => {
    await build(productionServerBundle);
    const listExports = `Object.keys(require('./${productionServerBundle.outfile}')).sort().join(' ')`;
    const { stdout } = await run(process.execPath, ['--print', listExports]);

    expect(stdout.trim()).toBe('account bookings checkout paymentWebhook search share staff sweep');
  });

  test('deploys with the package versions that the tests ran on', () => {
    expect(committedLock).toEqual(deriveServerLock());
    for (const [name, version] of Object.entries(dependencies)) {
      expect(committedLock.packages[`node_modules/${name}`].version).toBe(version);
    }
  });
});
