import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { delimiter, join } from 'node:path';
import { CannotStart } from './lifetime';
import type { Stack } from './stack';

export function findOnPath(program: string): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return folders.map((folder) => join(folder, program)).find(existsSync);
}

export function requireEmulatorPrograms() {
  if (!findOnPath('java')) {
    throw new CannotStart('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findOnPath('firebase')) {
    throw new CannotStart(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
}

export async function requireFreePorts({ ports, bindTo, offset }: Stack) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, bindTo);
    await once(probe, 'listening').catch(() => {
      throw new CannotStart(
        `Port ${port} (${name}) is in use. Stop what holds it, or move every port with PADAAV_PORT_OFFSET=${offset + 100}.`,
      );
    });
    await once(probe.close(), 'close');
  }
}

/** This machine's address on the network that it shares with a phone. */
export function requireNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new CannotStart('To serve a phone, join the same Wi-Fi network as the phone.');
  return found.address;
}
