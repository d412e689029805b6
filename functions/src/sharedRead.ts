import type { Server } from './server';

const readsByInstance = new WeakMap<Server, Map<string, Promise<unknown>>>();

/** In a rush, buyers who ask while a read is on its way share it. Nothing is kept afterwards. */
export function sharedRead<T>(server: Server, key: string, read: () => Promise<T>): Promise<T> {
  const reads = readsByInstance.get(server) ?? new Map<string, Promise<unknown>>();
  const reading = reads.get(key) ?? read().finally(() => reads.delete(key));
  readsByInstance.set(server, reads.set(key, reading));
  return reading as Promise<T>;
}
