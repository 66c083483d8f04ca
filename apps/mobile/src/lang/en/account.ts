import { DRAWING_WORDS } from '@esign/domain';

export const account = {
  tagline: 'Send documents and sign them, one at a time or fifty at once.',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  signInWith: (method: string) => `Sign in with ${method}`,
  forgot: {
    open: 'Forgot password?',
    title: 'Reset your password',
    intro: 'We’ll email you a link on which to choose a new one.',
    send: 'Send link',
    sent: (email: string) =>
      `If ${email} has an account, a link is on its way. Open it, choose a password, then sign in here.`
  },
  server: {
    current: (host: string) => `Server: ${host}`,
    unset: 'Set the server address',
    title: 'Change server',
    field: 'Server address',
    hint: 'Your admin has it. Changing it turns off biometrics on this device.',
    example: 'esign.company.co.id',
    malformed: 'Enter an address, such as esign.company.co.id.',
    insecure: 'The address must start with https://, so that your documents travel encrypted.',
    silent: 'No eSign server answers at this address. Check it, and your connection.'
  },
  change: {
    title: 'Change password',
    overdue: 'Your password is more than six months old. Choose a new one to continue.',
    current: 'Current password',
    fresh: 'New password',
    repeat: 'Confirm new password',
    consequence: 'Your other devices will be signed out, and biometrics turned off.',
    changed: 'Your password is changed.',
    unconfirmed: 'The change is not confirmed yet. Keep both passwords in mind, and try again.',
    rules: {
      length: 'At least 8 characters',
      upperCase: 'An upper-case letter',
      digit: 'A digit',
      symbol: 'A symbol, such as ! or #'
    },
    met: 'met',
    unmet: 'not met'
  },
  companies: {
    title: 'Choose a company',
    signedInAs: (email: string) => `Signed in as ${email}`,
    current: (role: string) => `${role} · Current company`,
    none: 'No companies',
    askForInvite: (email: string) => `Ask an admin to invite ${email}.`,
    removed: (company: string) =>
      `You were removed from ${company}. If that is a mistake, tell its admin.`,
    checkAgain: 'Check again'
  },
  drawn: DRAWING_WORDS.en,
  notDrawn: 'None yet. Boxes show your name in type',
  discardDrawing: {
    title: 'Discard this drawing?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep drawing'
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    consequence: 'Your lists and files saved on this device will be cleared.',
    drafts: (count: number) =>
      count === 1 ? '1 unsent draft will be deleted.' : `${count} unsent drafts will be deleted.`
  }
};
