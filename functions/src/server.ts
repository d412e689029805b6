import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Action, Area, ParsedInputOf, ResultOf } from '@/domain/contract';
import type { Instant } from '@/domain/time';

import type { MailSender } from './adapters/mail';
import type { PaymentProvider } from './adapters/payments';
import type { SmsSender } from './adapters/sms';
import type { BusSupplier, FlightSupplier, HotelSupplier } from './adapters/suppliers';

export interface Clock {
  now(): Instant;
}

export interface Settings {
  /** Sign-in codes sent in an hour, over all phones. It bounds the SMS bill. */
  signInCodesPerHour: number;
}

/** Everything the handlers reach outside themselves. An entry point hands it in. */
export interface Server {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  sms: SmsSender;
  mail: MailSender;
  payments: PaymentProvider;
  flights: FlightSupplier;
  hotels: HotelSupplier;
  buses: BusSupplier;
  settings: Settings;
}

/** `uid` is empty for a guest, who reaches only the actions that are open to anyone. */
export type Handler<A extends Area, N extends Action<A>> = (
  server: Server,
  input: ParsedInputOf<A, N>,
  uid: string,
) => Promise<ResultOf<A, N>>;

export type Handlers<A extends Area, N extends Action<A> = Action<A>> = {
  [Name in N]: Handler<A, Name>;
};
