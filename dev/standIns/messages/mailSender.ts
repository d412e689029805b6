import { createSmtpMail } from '@/functions/src/adapters/smtpMail';

import { LOOPBACK } from '../../launcher/stack';

/** The production mail adapter, pointed at a mailbox on this machine. */
export const mailSenderFor = (port: number) =>
  createSmtpMail({ host: LOOPBACK, port, requireTLS: false, fromAddress: 'trips@padaav.example' });
