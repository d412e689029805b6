import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Point } from '@/domain/places/distance';

export interface TableRow {
  fame: number;
  cells: string[];
}

/** Reads one of the corrections tables, each of which explains its columns at the top. */
export function readTable(name: string): TableRow[] {
  const text = readFileSync(path.join(__dirname, 'corrections', `${name}.txt`), 'utf8');
  const rows: TableRow[] = [];
  let fame = 0;
  for (const line of listOf(text, '\n')) {
    if (line.startsWith('@')) fame = Number(line.slice(1));
    else if (!line.startsWith('#')) rows.push({ fame, cells: line.split(/\s*\|\s*/) });
  }
  return rows;
}

export function listOf(text = '', separator = ','): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function pointOf(text = ''): Point | undefined {
  const [, lat, lng] = /^(-?[\d.]+) +(-?[\d.]+)$/.exec(text) ?? [];
  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : undefined;
}

/** Stops the build at a correction that matches nothing, which would otherwise be lost. */
export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`Cannot find ${what}`);
  return value;
}
