const counted = (one: string, many: string) => (count: number) =>
  count === 1 ? `1 ${one}` : `${count} ${many}`;

export const comparison = {
  title: 'What differs',
  compare: (count: number) => `Compare ${count} documents`,
  compareSelected: (count: number) => `Compare the ${count} selected`,
  offer: 'Read one, then only what differs',
  comparing: (count: number) => `Comparing ${count} documents`,
  method: 'Every line is compared as it is drawn, pictures and small print too.',
  failed: 'These could not be compared',

  group: (count: number) => `${count} documents are alike`,
  promise:
    'Each line that differs is shown under the first one’s, which is grey. Everything else looks the same as in the first.',
  alone: (count: number) => `${count} to read in full`,
  readInFull: 'Read this one in full',
  reasons: {
    reference: 'The first one',
    unlike: 'Not like the others',
    not_compared: 'Could not be compared'
  },
  same: 'Identical to the first',
  reshaped: counted('document has lines added or removed', 'documents have lines added or removed'),
  markedInRed: 'Look for the red frames below.',
  counts: {
    changed: counted('change', 'changes'),
    added: counted('addition', 'additions'),
    removed: counted('removal', 'removals'),
    extra_page: counted('extra page', 'extra pages'),
    missing_page: counted('page missing', 'pages missing')
  },
  kinds: {
    changed: 'Changed',
    added: 'Added in this one',
    removed: 'Removed: only in the first',
    extra_page: 'Extra page',
    missing_page: 'Missing: only in the first'
  },
  page: (page: number) => `Page ${page}`,
  firstSays: (text: string) => `The first says: ${text}`,
  opensPage: 'Opens the page there',
  notShown: (page: number) => `A difference on page ${page} could not be shown.`
};
