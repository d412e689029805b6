import type { ReceivedMail } from '@/dev/standIns/messages/mailbox';
import type { Mail, MailSender } from '@/functions/src/adapters/mail';

interface Subject {
  sender: MailSender;
  received(): Promise<ReceivedMail[]>;
  /** Takes the receiving side away. */
  close(): Promise<void>;
}

const mail: Mail = {
  key: 'notice-1',
  to: { name: 'मीना', address: 'meena@example.com' },
  subject: 'Confirmed: ₹1,500 paid',
  text: 'See you at the jetty',
  html: '<p>See you at the jetty</p>',
  attachments: [
    {
      filename: 'trip.ics',
      contentType: 'text/calendar',
      content: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR',
    },
  ],
};

/** What the server expects of any mail adapter. */
export function mailContract(setUp: () => Promise<Subject>) {
  let subject: Subject;
  beforeEach(async () => {
    subject = await setUp();
  });
  afterEach(() => subject.close());

  test('a mail arrives with its subject, both bodies and its attachment', async () => {
    await subject.sender.send(mail);
    const { subject: line, text, html, attachments } = mail;
    expect(await subject.received()).toMatchObject([
      { to: ['meena@example.com'], subject: line, text, html, attachments },
    ]);
  });

  test('a second try at one message can be recognised, and another message cannot be taken for it', async () => {
    for (const key of ['notice-1', 'notice-1', 'notice-2'])
      await subject.sender.send({ ...mail, key });
    const [first, repeat, other] = (await subject.received()).map(({ messageId }) => messageId);
    expect(repeat).toBe(first);
    expect(other).not.toBe(first);
  });

  test('a name or subject that looks like a header adds no recipient', async () => {
    const typed = 'Goa", <other@example.com>\r\nBcc: other@example.com';
    await subject.sender.send({ ...mail, to: { ...mail.to, name: typed }, subject: typed });
    expect(await subject.received()).toMatchObject([
      { to: ['meena@example.com'], subject: expect.stringContaining('Bcc: other@example.com') },
    ]);
  });

  test('a mail that is not accepted rejects', async () => {
    await subject.close();
    await expect(subject.sender.send(mail)).rejects.toThrow();
  });
}
