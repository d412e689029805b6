import type { SmsSender } from '@/functions/src/adapters/sms';

interface Subject {
  sender: SmsSender;
  textsTo(phone: string): Promise<string[]>;
}

/** What the server expects of any SMS adapter. */
export function smsContract(setUp: () => Subject) {
  test('a message reaches its phone as written, and no other', async () => {
    const { sender, textsTo } = setUp();
    await sender.send({ to: '+919876543210', text: '₹1,500 is on its way back, मीना' });
    await sender.send({ to: '+971501234567', text: 'Your booking is confirmed' });

    expect(await textsTo('+919876543210')).toEqual(['₹1,500 is on its way back, मीना']);
    expect(await textsTo('+971501234567')).toEqual(['Your booking is confirmed']);
  });

  test('a message that is not accepted rejects', async () => {
    await expect(setUp().sender.send({ to: '12345', text: 'Hello' })).rejects.toThrow();
  });
}
