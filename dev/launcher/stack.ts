import { resolve } from 'node:path';
import { REGION } from '@/domain/region';
import { type Ports, portsAt, PROJECT_ID } from '../ports';

export const LOOPBACK = '127.0.0.1';

/** Where one set of emulators, stand-ins and app lives. */
export type Stack = {
  offset: number;
  ports: Ports;
  /** The address by which the app reaches this machine. */
  address: string;
  /** The interface that the emulators and stand-ins listen on. */
  bindTo: string;
  /** Its configuration, logs and saved data. */
  folder: string;
};

export function stackAt(offset: number, address = LOOPBACK): Stack {
  return {
    offset,
    ports: portsAt(offset),
    address,
    bindTo: address === LOOPBACK ? LOOPBACK : '0.0.0.0',
    folder: resolve('.local', `stack-${offset}`),
  };
}

/** The stack that this process was started in, or asked to start. */
export function currentStack(): Stack {
  const offset = Number(process.env.PADAAV_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset)) throw new Error('PADAAV_PORT_OFFSET must be a whole number.');
  return stackAt(offset, process.env.PADAAV_ADDRESS);
}

/** Points this process, and every process it starts, at the stack. */
export function enterStack({ offset, address, ports }: Stack) {
  process.env.PADAAV_PORT_OFFSET = String(offset);
  process.env.PADAAV_ADDRESS = address;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
}

export const functionUrl = ({ ports }: Stack, name: string) =>
  `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`;

export const standInsUrl = ({ ports }: Stack) => `http://${LOOPBACK}:${ports.standIns}`;
