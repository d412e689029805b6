import { createHash } from 'node:crypto';
import { createTransport } from 'nodemailer';

import type { MailSender } from './mail';

const TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  host: string;
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
  fromAddress: string;
}

export function createSmtpMail({ fromAddress, ...connection }: SmtpSettings): MailSender {
  const transport = createTransport({
    ...connection,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const domain = fromAddress.slice(fromAddress.lastIndexOf('@'));

  return {
    async send({ key, ...message }) {
      await transport.sendMail({
        ...message,
        from: { name: 'Padaav', address: fromAddress },
        // Mail apps show two messages with one id as one.
        messageId: `<${createHash('sha256').update(key).digest('base64url')}${domain}>`,
      });
    },
  };
}
