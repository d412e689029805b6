export const account = {
  signIn: {
    phoneTitle: 'What’s your number?',
    phoneMessage: 'We’ll text you a code. If you’re new to Padaav, this makes your account.',
    phone: 'Phone number',
    phoneHint: 'Outside India? Start with your country code, like +971.',
    sendCode: 'Send code',
    codeTitle: 'Check your messages',
    codeMessage: (phone: string) => `We sent a code to ${phone}. It works for 5 minutes.`,
    code: '6-digit code',
    verify: 'Verify',
    changeNumber: 'Change number',
    resend: 'Resend code',
    resendIn: (seconds: number) => `Resend in ${seconds} s`,
  },
} as const;
