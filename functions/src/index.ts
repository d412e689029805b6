import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { notConnected } from './adapters/notConnected';
import { createSmtpMail } from './adapters/smtpMail';
import { createEntrances } from './entrances';
import type { Server } from './server';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', {
  default: 587,
  description: '587 or 465. Cloud Functions cannot reach port 25.',
});
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM', { description: 'A bare address: trips@example.com' });
const signInCodesPerHour = defineInt('SIGN_IN_CODES_PER_HOUR', { default: 1000 });

setGlobalOptions({ secrets: [smtpPassword] });

// Settings have no values while the functions are being deployed, only once an instance starts.
let server: Server;
onInit(() => {
  initializeApp();
  server = {
    ...notConnected,
    db: getFirestore(),
    auth: getAuth(),
    clock: Date,
    mail: createSmtpMail({
      host: smtpHost.value(),
      port: smtpPort.value(),
      requireTLS: true,
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
      fromAddress: mailFrom.value(),
    }),
    settings: { signInCodesPerHour: signInCodesPerHour.value() },
  };
});

export const { account, search, checkout, bookings, staff, share, paymentWebhook, sweep } =
  createEntrances(() => server);
