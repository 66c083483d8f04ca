const documents = (count: number) => (count === 1 ? '1 document' : `${count} documents`);

export const bulk = {
  title: 'Bulk sign',
  help: 'How bulk signing works',
  selected: (count: number) => `${count} selected`,
  limit: (limit: number) => `Up to ${limit} at a time`,
  selectAll: 'Select all',
  clear: 'Clear',
  full: (limit: number) =>
    `A batch holds ${limit} documents. Sign these, then come back for the rest.`,
  pages: (count: number) => (count === 1 ? '1 page' : `${count} pages`),
  notYourTurn: (name: string | null) =>
    name ? `Not your turn: waiting for ${name}` : 'Everyone has signed: waiting for stamps',
  preview: (title: string) => `Preview ${title}`,
  place: (position: number, count: number) => `${position} of ${count}`,
  closePreview: 'Close preview',
  previous: 'Previous document',
  following: 'Next document',
  include: 'Include in this batch',
  sign: (count: number) => `Sign ${documents(count)}`,
  selectFirst: 'Select documents to sign',
  emptyTitle: 'Nothing to sign',
  empty: 'Documents appear here when it is your turn.',
  viewerTitle: 'Your role does not sign',
  viewer: 'Viewers can read documents. Ask an admin if you need to sign them.',

  confirmTitle: (count: number) => `Sign ${documents(count)}?`,
  company: 'Company',
  count: 'In this batch',
  documents,
  cannotUndo: 'Signing cannot be undone. Each document gets its own signature.',
  confirm: 'Confirm and sign',
  useCode: 'Use a code instead',

  signing: 'Signing your documents',
  allSigned: (count: number) => `${documents(count)} signed`,
  someSigned: (signed: number, total: number) => `${signed} of ${total} signed`,
  failures: (count: number) => `${count} could not be signed`,
  doubts: (count: number) => `${count} still to be checked`,
  progress: 'Batch progress',
  steps: {
    queued: 'Waiting',
    signing: 'Signing',
    checking: 'Checking what happened',
    signed: 'Signed',
    refused: 'Not signed',
    dropped: 'Not signed',
    unconfirmed: 'Not confirmed yet'
  },
  dropped: 'The connection dropped before this was signed.',
  unconfirmed: 'The answer was lost. We’ll check as soon as you are back online.',
  final: 'Retrying will not help.',
  retry: 'Retry',
  retryOne: (title: string) => `Retry ${title}`,
  retryAll: (count: number) => `Retry ${documents(count)}`,
  whatNow: 'What can I do?',
  signMore: 'Sign more documents',

  leaveTitle: 'Stop signing?',
  leave: 'What is already signed stays signed. The rest will wait for you under To sign.',
  stop: 'Stop and leave',
  stay: 'Keep signing'
};
