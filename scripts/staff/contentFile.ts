import { readFileSync } from 'node:fs';

import {
  getNodeValue,
  parseTree,
  printParseErrorCode,
  type Node,
  type ParseError,
} from 'jsonc-parser';

import { Refusal } from '@/domain/refusal';

function readText(path: string): string {
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC');
  } catch {
    throw new Refusal(
      'invalid',
      `${path} is not UTF-8 text. Save it again with the encoding UTF-8.`,
    );
  }
}

/** JSON would keep the later of two equal keys, and the editor may have meant the earlier. */
function repeatedKey({ type, children = [] }: Node): Node | undefined {
  const keys = type === 'object' ? children.flatMap((field) => field.children?.[0] ?? []) : [];
  const repeated = keys.find((key) => keys.find(({ value }) => value === key.value) !== key);
  return repeated ?? children.map(repeatedKey).find(Boolean);
}

/** Reads JSON as editors save it: with a byte-order mark, comments or trailing commas. */
export function readContentFile(path: string): Record<string, unknown> {
  const text = readText(path);
  const refusal = (offset: number, problem: string) => {
    const line = text.slice(0, offset).split(/\r\n?|\n/).length;
    return new Refusal('invalid', `${path}, line ${line}: ${problem}. Nothing was published.`);
  };

  const errors: ParseError[] = [];
  const tree = parseTree(text, errors, { allowTrailingComma: true });
  if (errors[0]) {
    const { error, offset, length } = errors[0];
    const found = text.slice(offset, offset + Math.min(length, 30));
    if (/[“”‘’']/.test(found)) throw refusal(offset, `use straight double quotes (") at ${found}`);
    const problem = printParseErrorCode(error)
      .replace(/\B[A-Z]/g, ' $&')
      .toLowerCase();
    throw refusal(offset, `${problem} at ${found ? JSON.stringify(found) : 'the end of the file'}`);
  }
  if (tree?.type !== 'object') {
    throw refusal(0, 'the file should be one object with "excursions", "packages" or "deals"');
  }
  const repeated = repeatedKey(tree);
  if (repeated) throw refusal(repeated.offset, `"${repeated.value}" is given twice`);
  return getNodeValue(tree);
}
