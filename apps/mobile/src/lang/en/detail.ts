export const detail = {
  title: 'Document',
  overview: 'Overview',
  timeline: 'Timeline',
  standing: {
    yourTurn: (sender: string) => `${sender} asks you to sign.`,
    yourTurnLater: (name: string) => `Waiting for ${name}. We’ll email you when it is your turn.`,
    waitingFor: (name: string, others: number) =>
      others === 0 ? `Waiting for ${name}.` : `Waiting for ${name} and ${others} more.`,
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
    signed: 'Signed',
    rejected: 'Rejected',
    ready: 'Their turn',
    opened: 'Opened the document',
    waiting: 'Waiting',
    unsigned: 'Did not sign'
  },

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
  copyNever: 'No copy was sent',

  facts: 'Details',
  sender: 'Sent by',
  sentAt: 'Sent on',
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
    reminded: (name: string) => `Reminder sent by ${name}`,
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
  cancelDocument: 'Cancel document',
  cancelTitle: 'Cancel this document?',
  cancelMessage:
    'Nobody will be able to sign it afterwards, and its unused stamps go back to the quota. This cannot be undone.',
  cancelConfirm: 'Yes, cancel it',
  keep: 'Keep it'
};
