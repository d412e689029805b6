import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Instant } from '@/domain/time';
import type { Mail } from '@/functions/src/adapters/mail';

import { LOOPBACK } from '../../launcher/stack';

export interface ReceivedMail extends Pick<Mail, 'subject' | 'text' | 'html' | 'attachments'> {
  messageId: string;
  /** Every address that the message was delivered to. */
  to: string[];
  at: Instant;
}

/** A real SMTP listener on loopback. Port 0 takes any free port. */
export async function openMailbox(port: number, onMail: (mail: ReceivedMail) => void) {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        onMail({
          messageId: mail.messageId ?? '',
          to: envelope.rcptTo.map(({ address }) => address),
          at: Date.now(),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          attachments: mail.attachments.map(({ filename, contentType, content }) => ({
            filename: filename ?? '',
            contentType,
            content: content.toString(),
          })),
        });
        done();
      }, done);
    },
  });
  listener.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  await once(listener.listen(port, LOOPBACK), 'listening');
  const address = listener.server.address();

  return {
    port: typeof address === 'object' && address ? address.port : port,
    close: () => new Promise<void>((closed) => listener.close(closed)),
  };
}
