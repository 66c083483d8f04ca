export const documents = {
  statuses: {
    draft: 'Draft',
    sent: 'Sent',
    in_progress: 'In progress',
    completed: 'Completed',
    expired: 'Expired',
    cancelled: 'Cancelled',
    rejected: 'Rejected'
  },
  filters: { all: 'All', to_sign: 'To sign', waiting: 'Waiting on others' },
  filterLabel: 'Status',
  search: 'Search documents',
  create: 'New',
  bulkSign: 'Bulk sign',
  waitingForYou: (count: number) =>
    count === 1 ? '1 document is waiting for you' : `${count} documents are waiting for you`,
  drafts: 'Drafts',
  draftsHere: (count: number) => (count === 1 ? '1 not sent yet' : `${count} not sent yet`),

  yourTurn: (sender: string) => `Your turn · from ${sender}`,
  nextSigner: (name: string) => `Next: ${name}`,
  sentBy: (name: string) => `From ${name}`,
  expires: (day: string) => `Expires ${day}`,
  expiresSoon: (relative: string) => `Expires ${relative}`,
  endedOn: (day: string) => `Was due ${day}`,
  completedOn: (day: string) => `Completed ${day}`,
  sentOn: (day: string) => `Sent ${day}`,

  noneTitle: 'No documents yet',
  noneForSender: 'Pick a PDF, choose who signs it, and follow it here.',
  noneForSigner: 'Documents sent to you for signing will appear here.',
  noneForViewer: 'Documents will appear here once someone in the company sends one.',
  allSignedTitle: 'Nothing to sign',
  allSigned: 'We’ll email you when it is your turn.',
  noneInFilterTitle: 'Nothing here',
  noneInFilter: (filter: string) => `There are no documents under “${filter}”.`,
  noMatchTitle: 'No matches',
  noMatch: (term: string) =>
    `Nothing was found for “${term}”. Check the spelling, or try fewer words.`,
  showAll: 'Show all documents',
  searchAll: 'Search all documents'
};
