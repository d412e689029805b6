import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readContentFile } from '@/scripts/staff/contentFile';

function read(saved) {
  const path = join(mkdtempSync(join(tmpdir(), 'padaav-')), 'content.json');
  writeFileSync(path, saved);
  return readContentFile(path);
}

test('a file saved with a byte-order mark, Windows line ends, comments and trailing commas reads the same', () => {
  expect(read('\ufeff{\r\n  // Winter\r\n  "deals": ["₹500",],\r\n}')).toEqual({ deals: ['₹500'] });
});

test.each([
  ['curly quotes', '{\n“deals”: []}', /line 2: use straight double quotes/],
  ['a missing comma', '{"deals": []\n"packages": []}', /line 2: comma expected/],
  ['a field given twice', '{"deals": [{"id": "a",\n"id": "b"}]}', /line 2: "id" is given twice/],
  ['a bare list', '[]', /one object with "excursions"/],
  ['UTF-16', Buffer.from('\ufeff{}', 'utf16le'), /Save it again with the encoding UTF-8/],
])('a file with %s is refused with the cause', (_, saved, message) => {
  expect(() => read(saved)).toThrow(message);
});
