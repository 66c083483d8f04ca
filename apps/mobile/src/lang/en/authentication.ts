export const authentication = {
  methods: {
    face: 'face unlock',
    fingerprint: 'fingerprint',
    iris: 'iris scan',
    biometrics: 'biometrics'
  },
  signDocuments: (count: number) =>
    count === 1 ? 'Sign this document' : `Sign ${count} documents`,
  signIn: 'Sign in to eSign Business',
  withCode: 'Use a code instead',
  withPassword: 'Use password',

  codeTitle: 'Check your email',
  codeLabel: '6-digit code',
  sending: 'Sending your code',
  sentTo: (email: string, minutes: number) =>
    `Enter the 6-digit code we sent to ${email}. It works for ${minutes} minutes.`,
  checking: 'Checking…',
  paste: 'Paste',
  nothingToPaste: 'There is no code to paste. Copy it from the email, or type it.',
  resend: 'Send a new code',
  resendIn: (seconds: number) => `New code in ${seconds} s`,
  spent: 'This code has expired or has no tries left. Ask for a new one.',
  tooSoonTitle: 'One moment',
  tooSoon: (seconds: number) =>
    `Another code was sent less than a minute ago. We’ll send you a new one in ${seconds} s.`,

  settingTitle: 'Biometrics',
  settingHint: (method: string) => `Sign in and sign documents with ${method}`,
  unavailable: 'Not set up on this device. You sign with an emailed code.',
  enrolTitle: (method: string) => `Turn on ${method}`,
  enrolIntro: (method: string) =>
    `Confirm your password and we’ll email you a code. Anyone who can unlock this device with ${method} will be able to sign as you.`,
  password: 'Password',
  sendCode: 'Send code',
  turnOffTitle: (method: string) => `Turn off ${method}?`,
  turnOffMessage: 'You’ll sign in with your password and sign with an emailed code.',
  turnOff: 'Turn off'
};
