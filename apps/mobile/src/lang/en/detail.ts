export const detail = {
  title: 'Document',
  overview: 'Overview',
  timeline: 'Timeline',
  standing: {
    yourTurn: (sender: string) => `${sender} asks you to sign.`,
    yourTurnLater: (name: string) => `Waiting for ${name}. We’ll email you when it is your turn.`,
    waitingFor: (name: string, others: number) =>
      others === 0 ? `Waiting for ${name}.` : `Waiting for ${name} and ${others} more.`,
    yourRole: 'You are asked to sign, but your role cannot. Ask an admin to change it.',
    stamping: 'Everyone has signed. The stamps are being affixed.',
    stampFailed: 'Everyone has signed, but a stamp could not be affixed yet.',
    completed: 'Everyone has signed. The signed copy is ready.',
    expired: 'The time to sign has run out.',
    cancelled: (sender: string) => `${sender} cancelled this document.`,
    rejected: (name: string, reason: string) => `${name} rejected it: “${reason}”`
  },
  read: (pages: number) => (pages === 1 ? 'Read the document' : `Read all ${pages} pages`),

  signers: (signed: number, all: number) => `Signers · ${signed} of ${all} signed`,
  orders: {
    serial: 'They sign one after another, in this order.',
    parallel: 'They may sign in any order.'
  },
  you: (name: string) => `${name} (you)`,
  external: 'Signs by email link',
  hidden: 'Hidden signature',
  yourTurn: 'Your turn',
  progress: {
    opened: 'Opened the document',
    unsigned: 'Did not sign'
  },
  problems: {
    left: 'Left the company',
    role_cannot_sign: 'Role cannot sign',
    identity_pending: 'Not verified yet',
    identity_rejected: 'Identity rejected',
    mail_failed: 'Mail not delivered'
  },
  remedies: {
    left: 'Someone else can take their turn.',
    role_cannot_sign: 'An admin can change their role, or someone else can take their turn.',
    identity_pending: 'They can sign once they have registered and been approved.',
    identity_rejected: 'They can register again, or someone else can take their turn.',
    mail_failed:
      'If the address is wrong, replace them and invite the right one. Otherwise send a reminder.'
  },
  seeIdentity: 'See identity',

  stamps: 'Stamps',
  stampOn: (page: number) => `Stamp on page ${page}`,
  stampProgress: {
    pending: 'After the last signature',
    affixing: 'Being affixed…',
    affixed: 'Affixed',
    failed: 'Failed',
    unused: 'Not used'
  },
  retryStamps: 'Retry stamps',

  copies: 'Copy recipients',
  copyLater: 'Gets a copy on completion',
  copySending: 'Copy on its way',
  copySent: (when: string) => `Copy sent ${when}`,
  copyFailed: 'Not delivered.',
  signedCopyFailed: 'Their signed copy was not delivered.',
  copyRemedy: 'Correct the address, or send it again.',
  copyNever: 'No copy was sent',

  facts: 'Details',
  sender: 'Sent by',
  sentAt: 'Sent on',
  completedAt: 'Completed on',
  seenBy: 'Who can see it',
  confidential: 'Confidential: its sender, its signers and admins',
  notConfidential: 'Its sender, its signers, admins and viewers',
  noteFrom: (sender: string) => `Note from ${sender}`,
  lastDay: 'Last day to sign',

  qr: 'QR code',
  qrDescription: 'QR code of the verification link',
  qrHint: 'Anyone who scans it sees who has signed, but never the document itself.',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',

  events: {
    sent: (name: string) => `Sent by ${name}`,
    viewed: (name: string) => `Viewed by ${name}`,
    signed: (name: string) => `Signed by ${name}`,
    rejected: (name: string) => `Rejected by ${name}`,
    stamped: () => 'Stamp affixed',
    expired: () => 'Expired before it was completed',
    cancelled: (name: string) => `Cancelled by ${name}`,
    reminded: (name: string) => (name ? `Reminder sent by ${name}` : 'Automatic reminder'),
    extended: (name: string) => `Extended by ${name}`,
    replaced: (name: string) => `Signer replaced by ${name}`,
    copy_corrected: (name: string) => `Copy address corrected by ${name}`,
    copy_resent: (name: string) => `Copy sent again by ${name}`
  },
  fromTo: (from: string, to: string) => `From ${from} to ${to}`,
  methods: { otp: 'Emailed code', biometric: 'Biometrics' },
  inBatch: 'In a batch',

  sign: 'Sign',
  download: 'Download signed copy',
  reject: 'Reject',
  rejectTitle: 'Reject this document?',
  rejectMessage:
    'Nobody will be able to sign it afterwards. The sender and the other signers can read your reason.',
  reason: 'Reason',
  rejectConfirm: 'Reject document',

  followUp: 'Follow up',
  standingIn: (sender: string) =>
    `${sender} can no longer send, so admins look after this document.`,
  remind: {
    action: 'Send a reminder',
    last: (when: string) => `Last sent ${when}`,
    title: 'Send a reminder?',
    message: 'Everyone whose turn it is gets an email with a link. You can remind once an hour.',
    confirm: 'Remind',
    done: 'The reminder is on its way.'
  },
  extend: {
    action: 'Extend the deadline',
    atLimit: 'Already 90 days from sending',
    message: (day: string) =>
      `The last day is now ${day}. A document can stay open for 90 days from sending.`,
    newLastDay: 'New last day',
    between: (first: string, last: string) => `Choose a day from ${first} to ${last}.`,
    confirm: 'Extend',
    done: (day: string) => `Extended to ${day}.`
  },
  replace: {
    action: 'Replace',
    title: (name: string) => `Replace ${name}`,
    search: 'Search signers',
    searchForMore: 'Search to find others.',
    nobody: 'No other signer was found.',
    invite: 'Invite someone new',
    message: (from: string, to: string) =>
      `${to} takes the turn and boxes of ${from}, who can then no longer sign. Earlier signatures stay valid. A name printed in the document does not change.`,
    confirm: 'Replace signer',
    chooseAgain: 'Choose someone else',
    done: (from: string, to: string) => `${to} now signs in place of ${from}.`
  },
  mendCopy: {
    title: 'Copy recipient',
    address: 'Email address',
    afterSending:
      'Send a fresh link, or correct the address first. The link sent to a wrong address then stops working.',
    save: 'Save address',
    saveAndSend: 'Save and send',
    resend: 'Send again',
    saved: (email: string) => `The copy will go to ${email}.`,
    sending: (email: string) => `The copy is on its way to ${email}.`
  },
  cancel: {
    action: 'Cancel document',
    title: 'Cancel this document?',
    message:
      'Nobody will be able to sign it afterwards, and its unused stamps go back to the quota. This cannot be undone.',
    confirm: 'Yes, cancel it',
    keep: 'Keep it',
    done: 'Document cancelled. Those who signed or were asked will be told.'
  }
};
