export const documents = {
  filters: { all: 'All', to_sign: 'To sign', waiting: 'Waiting on others' },
  filterLabel: 'Status',
  search: 'Search documents',
  create: 'New',
  bulkSign: 'Bulk sign',
  waitingForYou: (count: number) =>
    count === 1 ? '1 document is waiting for you' : `${count} documents are waiting for you`,
  drafts: 'Drafts',
  draftsMatching: (count: number) => (count === 1 ? '1 draft matches' : `${count} drafts match`),
  draftsHere: (count: number) => (count === 1 ? '1 not sent yet' : `${count} not sent yet`),

  yourTurn: (sender: string) => `Your turn · from ${sender}`,
  nextSigner: (name: string) => `Next: ${name}`,
  sentBy: (name: string) => `From ${name}`,
  expires: (day: string) => `Expires ${day}`,
  expiresSoon: (relative: string) => `Expires ${relative}`,
  endedOn: (day: string) => `Was due ${day}`,
  completedOn: (day: string) => `on ${day}`,
  sentOn: (day: string) => `Sent ${day}`,
  confidential: 'Confidential',
  heldUp: {
    left: (name: string) => `${name} has left the company.`,
    role_cannot_sign: (name: string) => `${name} has a role that cannot sign.`,
    identity_pending: (name: string) => `${name} is not verified yet.`,
    identity_rejected: (name: string) => `The identity of ${name} was rejected.`,
    mail_failed: (name: string) => `Mail to ${name} was not delivered.`,
    copy_failed: (email: string) => `The copy for ${email} was not delivered.`,
    ending_untold: (email: string) =>
      `${email} has signed, and the mail that it ended was not delivered.`
  },
  remedies: {
    left: 'Replace them.',
    role_cannot_sign: 'Have it changed, or replace them.',
    identity_pending: 'Check their registration.',
    identity_rejected: 'Have them try again, or replace them.',
    mail_failed: 'Remind or replace them.',
    copy_failed: 'Check the address, and send it again.',
    ending_untold: 'Tell them another way.'
  },

  noneTitle: 'No documents yet',
  noneForSender: 'Pick a PDF, choose who signs it, and follow it here.',
  noneForSigner: 'Documents sent to you for signing will appear here.',
  noneForViewer: 'Documents will appear here once someone in the company sends one.',
  allSignedTitle: 'Nothing to sign',
  allSigned: 'We’ll email you when it is your turn.',
  noneInFilterTitle: 'Nothing here',
  noneInFilter: (filter: string) => `There are no documents under “${filter}”.`,
  onlyDraftsMatch: 'No sent document matches',
  noMatchTitle: 'No matches',
  noMatch: (term: string) =>
    `Nothing was found for “${term}”. Check the spelling, or try fewer words.`,
  showAll: 'Show all documents',
  searchAll: 'Search all documents'
};
