import { createSmsStandIn } from '@/dev/standIns/messages/sms';

import { smsContract } from './sms.contract';

describe('the stand-in SMS sender', () => {
  smsContract(() => {
    const sent = [];
    return {
      sender: createSmsStandIn(Date, (sms) => sent.push(sms)),
      textsTo: async (phone) => sent.filter(({ to }) => to === phone).map(({ text }) => text),
    };
  });
});
