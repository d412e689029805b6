import { openMailbox } from '@/dev/standIns/messages/mailbox';
import { mailSenderFor } from '@/dev/standIns/messages/mailSender';

import { mailContract } from './mail.contract';

describe('the SMTP adapter, against a listener on loopback', () => {
  mailContract(async () => {
    const received = [];
    const { port, close } = await openMailbox(0, (mail) => received.push(mail));
    return { sender: mailSenderFor(port), received: async () => received, close };
  });
});
