import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { productionServerBundle } from './serverBundle';
import { deriveServerLock } from './serverLock';

buildSync({ ...productionServerBundle, logLevel: 'info' });
writeFileSync('functions/package-lock.json', `${JSON.stringify(deriveServerLock(), null, 2)}\n`);
