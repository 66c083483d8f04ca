import { comparison } from './comparison';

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
    name ? `Not your turn: waiting for ${name}` : 'Everyone has signed: being completed',
  youSigned: (name: string) => `You have signed: waiting for ${name}`,
  reviews: {
    opened: 'Opened',
    compared: 'Compared',
    halfCompared: 'Read the first too',
    unread: 'Not opened'
  },
  search: 'Search documents',
  notFoundTitle: 'No match',
  notFound: (term: string) => `Nothing that waits for your signature matches “${term}”.`,
  unticked: 'Unticked: no longer waiting for you',
  reject: 'Reject',
  ended: 'This can no longer be signed',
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
  comparison,

  confirmTitle: (count: number) => `Sign ${documents(count)}?`,
  cannotUndo: 'Signing cannot be undone.',
  unread: (count: number, total: number) =>
    `You have not opened or compared ${count} of ${documents(total)}.`,
  allRead: 'You have opened or compared every document.',
  confirm: 'Confirm and sign',
  useCode: 'Use a code instead',

  signing: 'Signing your documents',
  allSigned: (count: number) => `${documents(count)} signed`,
  someSigned: (signed: number, total: number) => `${signed} of ${total} signed`,
  unsettled: 'Waiting for the server’s word',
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
  unconfirmed: 'The answer was lost. We’ll check as soon as the server can be reached.',
  final: 'Retrying will not help.',
  retry: 'Retry',
  retryOne: (title: string) => `Retry ${title}`,
  retryAll: (count: number) => `Retry ${documents(count)}`,
  whatNow: 'What can I do?',
  remedies: {
    renew:
      'Your certificate has expired or is no longer active. Renew it, then come back and retry.',
    verify: 'Have your identity verified, then come back and retry.',
    confirmAgain: 'Tap Retry and confirm that it’s you. Once covers every document that is left.',
    askForRole: 'Ask an admin for a role that signs, then retry.',
    tellOperator:
      'The fault is in the server’s storage. Tell your administrator, and retry once it is mended.',
    awaitTurn: 'Someone else signs first. We’ll email you when it is your turn.',
    reconnect: 'Check your connection, then tap Retry. Nothing is ever signed twice.',
    waitAndRetry: 'The trouble is on the server. Wait a moment, then tap Retry.',
    askForAnother: (sender: string) => `If it is still needed, ask ${sender} to send it again.`,
    readReason: (sender: string) => `Open it to read why. ${sender} can send a corrected one.`,
    noLongerYours: (sender: string) =>
      `You are no longer one of its signers. Ask ${sender} if that is a mistake.`,
    askSender: (sender: string) => `Open it to see where it stands, or ask ${sender}.`
  },
  ways: { renew: 'Renew certificate', verify: 'Go to Certificate', openDocument: 'Open document' },
  signMore: 'Sign more documents',

  leaveTitle: 'Stop signing?',
  leave: 'What is already signed stays signed. The rest will wait for you under To sign.',
  stop: 'Stop and leave',
  stay: 'Keep signing'
};
