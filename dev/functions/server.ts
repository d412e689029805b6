import '../launcher/offline';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Server } from '@/functions/src/server';

import { enterStack, standInsUrl, type Stack } from '../launcher/stack';
import { PROJECT_ID } from '../ports';
import { mailSenderFor } from '../standIns/messages/mailSender';
import { remote } from '../standIns/remote';

/** The server on a running stack's emulators and stand-ins, from any process. */
export function serverOn(stack: Stack): Server {
  enterStack(stack);
  const app = initializeApp({ projectId: PROJECT_ID });
  const origin = standInsUrl(stack);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mail: mailSenderFor(stack.ports.smtp),
    sms: remote<Server['sms']>(origin, 'sms'),
    payments: remote<Server['payments']>(origin, 'payments'),
    flights: remote<Server['flights']>(origin, 'flights'),
    hotels: remote<Server['hotels']>(origin, 'hotels'),
    buses: remote<Server['buses']>(origin, 'buses'),
    settings: { signInCodesPerHour: 1000 },
  };
}
