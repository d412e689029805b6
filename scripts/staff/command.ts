import type { z } from 'zod';
import { Refusal } from '@/domain/refusal';

export const FLAGS = {
  yes: { type: 'boolean' },
  help: { type: 'boolean' },
  until: { type: 'string' },
  time: { type: 'string' },
  pick: { type: 'string' },
  seats: { type: 'string' },
  boarding: { type: 'string' },
} as const;

export type Flags = {
  [Name in keyof typeof FLAGS]?: (typeof FLAGS)[Name]['type'] extends 'boolean' ? boolean : string;
};

export interface Command {
  /** The names of its arguments; one in brackets may be left out. */
  takes: string[];
  does: string;
  run(flags: Flags, ...args: string[]): Promise<void>;
}

export function oneOf<const T extends string>(typed: string, choices: readonly T[]): T {
  const choice = choices.find((each) => each === typed.toLowerCase().replace(/[ -]/g, '_'));
  if (!choice) throw new Refusal('invalid', `"${typed}" is not one of ${choices.join(', ')}.`);
  return choice;
}

export function read<T>(field: z.ZodType<T>, typed: string): T {
  const { data, error } = field.safeParse(typed);
  if (error) throw new Refusal('invalid', `"${typed}": ${error.issues[0]?.message}`);
  return data;
}
