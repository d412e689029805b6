import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Hono } from 'hono';

/** Serves a Hono app over HTTP, and gives the function that stops it. */
export async function serve(app: Hono, port: number, host: string) {
  const server = createServer(async (incoming, outgoing) => {
    try {
      const body = await buffer(incoming);
      const response = await app.request(`http://${incoming.headers.host}${incoming.url}`, {
        method: incoming.method,
        headers: Object.entries(incoming.headers).map(([name, value]): [string, string] => [
          name,
          String(value),
        ]),
        body: body.length > 0 ? new Uint8Array(body) : undefined,
      });
      outgoing.writeHead(response.status, Object.fromEntries(response.headers));
      outgoing.end(Buffer.from(await response.arrayBuffer()));
    } catch {
      // Hono answers for its handlers' errors, so this is a caller that hung up.
      outgoing.destroy();
    }
  });
  // Callers close idle connections, so that none is dropped just as it is used again.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');
  return () => server.close().closeAllConnections();
}
