import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { plusDays, todayInIndia } from '@/domain/time';

import { expect, test } from '../support/fixtures';
import { shopper } from '../support/shopper';

test('the first admin signs in to the staff command, publishes, and changes and cancels a stay', async ({
  backend,
}, info) => {
  const env = { ...process.env, PADAAV_STAFF_LOGIN: info.outputPath('login.json') };
  const run = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], { env }).then(
      ({ stdout }) => stdout,
      ({ stdout, stderr }) => `${stdout}Failed: ${stderr}`,
    );
  const staff = (...args) => run('scripts/staff/index.ts', ...args);

  const { phone } = await backend.traveler();
  expect(await run('scripts/firstAdmin.ts', 'demo-padaav', phone)).toContain('is now an admin');
  await run('dev/staff.ts', phone);

  const file = info.outputPath('from notepad.json');
  const example = readFileSync('docs/examples/content.json', 'utf8');
  writeFileSync(file, example.replace('"capacity"', '"capasity"'));
  expect(await staff('publish', file)).toMatch(/Failed: [^]*capasity/);
  const deal = {
    id: 'old-offer',
    mode: 'bus',
    title: 'Old',
    discountPct: 5,
    maxDiscount: 50,
    validFrom: '2020-01-01',
    validTo: '2020-01-02',
  };
  writeFileSync(file, `\ufeff{\r\n// Winter\r\n"deals": [${JSON.stringify(deal)},],\r\n}`);
  expect(await staff('publish', file)).toContain('Deals: 1');

  const traveler = shopper(backend, (await backend.traveler()).uid);
  const day = (ahead) => plusDays(todayInIndia(Date.now()), ahead);
  const { id } = await traveler.buy(await traveler.findRoom('Jaipur', day(40), day(44)));
  const shorten = ['change', id, day(40), '--until', day(41)];
  expect(await staff(...shorten)).toContain('Run it again with --pick');
  expect(await staff(...shorten, '--pick', '1', '--yes')).toContain(`Booking ${id}: modified`);
  expect(await staff('cancel', id)).toMatch(/Cancelling now refunds ₹[^]*Nothing was changed/);
  expect(await staff('cancel', id, '--yes')).toContain(`Booking ${id}: cancelled`);
});
