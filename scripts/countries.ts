// Writes domain/countries.json, since phones have no Intl.DisplayNames.
// The names are the Unicode CLDR's. Run it with `npx tsx scripts/countries.ts`.
import { writeFileSync } from 'node:fs';

import { getCountries } from 'libphonenumber-js';

const regions = new Intl.DisplayNames('en', { type: 'region' });
const names = getCountries()
  .map((code) => [code, regions.of(code) ?? code] as const)
  .sort(([, a], [, b]) => a.localeCompare(b, 'en'));

writeFileSync('domain/countries.json', `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`);
