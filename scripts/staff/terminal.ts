import { createInterface } from 'node:readline/promises';

import { Refusal } from '@/domain/refusal';

/** Travelers' words are printed, so nothing in them may reach the terminal as a command. */
export function print(...lines: (string | null | false)[]): void {
  console.log(
    lines
      .filter(Boolean)
      .join('\n')
      .replace(/[^\P{Cc}\n]/gu, ' '),
  );
}

export const quoted = (text: string) => text.replace(/^/gm, '  > ');

export async function ask(question: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  return terminal.question(question).finally(() => terminal.close());
}

export async function confirm(question: string, alreadyAgreed: boolean | undefined) {
  if (alreadyAgreed) return;
  if (process.stdin.isTTY && /^y/i.test(await ask(`${question} [y/N] `))) return;
  throw new Refusal('not_now', 'Nothing was changed. Add --yes to go ahead without being asked.');
}
