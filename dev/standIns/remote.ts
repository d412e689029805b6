import { Hono } from 'hono';

// The limit that the adapter interfaces promise.
const TIMEOUT_MS = 15_000;

/** An object whose methods run in another process. */
export type Remote<T> = {
  [Name in keyof T]: T[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** Lets other processes call the methods of these objects, with JSON in and out. */
export function exposeMethods(objects: Record<string, object>) {
  return new Hono()
    .post('/call/:object/:method', async (c) => {
      const object = objects[c.req.param('object')] ?? {};
      const method: unknown = Reflect.get(object, c.req.param('method'));
      if (typeof method !== 'function') return c.notFound();
      return c.json({ result: await method.apply(object, await c.req.json()) });
    })
    .onError((error, c) => c.text(error.message, 502));
}

export function remote<T extends object>(origin: string, object: string): Remote<T> {
  async function call(method: string, args: unknown[]) {
    const response = await fetch(`${origin}/call/${object}/${method}`, {
      method: 'POST',
      body: JSON.stringify(args),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`${object}.${method}: ${await response.text()}`);
    return (await response.json()).result;
  }

  return new Proxy({} as Remote<T>, {
    // With a `then`, awaiting the object would take it for a promise.
    get: (_, name) =>
      typeof name === 'string' && name !== 'then'
        ? (...args: unknown[]) => call(name, args)
        : undefined,
  });
}
