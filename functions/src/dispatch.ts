import { z } from 'zod';

import { COLLECTIONS } from '@/domain/collections';
import { contract, type Access, type ActionSpec, type Area, type Reply } from '@/domain/contract';
import { Refusal } from '@/domain/refusal';

import { handlers } from './handlers';
import type { Server } from './server';
import { requireRole } from './staff/roles';

const envelope = z.object({ action: z.string().max(40), input: z.unknown() });
// Enough of a request to tell what it was, without copying a whole catalogue into the log.
const LOGGED_INPUT_LENGTH = 2000;

type AnyHandler = (server: Server, input: unknown, uid: string) => Promise<unknown>;

function parse<T extends z.ZodType>(schema: T, value: unknown): z.output<T> {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new Refusal('invalid', error.issues[0]?.message);
}

async function admit(server: Server, access: Access, uid: string | null): Promise<void> {
  if (access === 'anyone') return;
  if (!uid) throw new Refusal('signed_out');
  if (access !== 'traveler') await requireRole(server, uid, access);
}

/** Checks who is calling and what they sent, then runs the action. */
export async function dispatch(
  server: Server,
  area: Area,
  uid: string | null,
  data: unknown,
): Promise<Reply> {
  const { action, input } = parse(envelope, data);
  const specs: Record<string, ActionSpec> = contract[area];
  const spec = Object.hasOwn(specs, action) ? specs[action] : undefined;
  const handler = (handlers[area] as Record<string, AnyHandler>)[action];
  if (!spec || !handler) throw new Refusal('invalid', 'Update Padaav to do that.');

  await admit(server, spec.access, uid);
  const sent = JSON.stringify(input ?? null);
  if (Buffer.byteLength(sent) > spec.maxBytes) {
    throw new Refusal('too_large', `That request is over the limit of ${spec.maxBytes / 1024} kB.`);
  }
  const parsed = parse(spec.input, input);

  // Written first, so that an action which is cut short still has a name against it.
  if (area === 'staff') {
    await server.db
      .collection(COLLECTIONS.staffLog)
      .add({ uid, action, input: sent.slice(0, LOGGED_INPUT_LENGTH), at: server.clock.now() });
  }
  return { result: await handler(server, parsed, uid ?? ''), serverTime: server.clock.now() };
}
