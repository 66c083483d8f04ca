export const home = {
  greeting: (name: string) => `Hello, ${name}`,
  counts: {
    toSign: 'To sign',
    waiting: 'Waiting on others',
    completed: 'Completed',
    expired: 'Expired'
  },
  yourTurn: (count: number): string =>
    count === 1 ? 'document needs your signature' : 'documents need your signature',
  bulkSign: 'Bulk sign',
  newDocument: 'New document',
  nextSteps: 'Next steps',
  steps: {
    review: { title: 'Review identities', subtitle: 'Nobody signs until they are verified' },
    invite: { title: 'Invite your colleagues', subtitle: 'To send, sign or follow documents' },
    register: { title: 'Register your first signer', subtitle: 'With their ID card and a selfie' },
    certify: {
      title: 'Get ready to sign',
      subtitle: 'You need a verified identity and a certificate'
    }
  },
  stamps: {
    heading: 'Duty stamps',
    remaining: 'Stamps remaining',
    reserved: (count: string) => `${count} more reserved for documents being signed`,
    add: 'Add stamps',
    amount: 'Number of stamps',
    addIntro:
      'They are added to this company’s quota at once, and recorded in the ledger under your name.',
    addConfirm: 'Add to quota',
    unsure:
      'No answer came, so the stamps may have been added. Check the ledger before you try again.',
    ledger: 'Stamp ledger',
    ledgerEmpty: 'No stamps yet',
    ledgerEmptyHint: 'Stamps that you add, and each one that a document uses, are listed here.',
    added: 'Stamps added',
    addedBy: (name: string) => `Added by ${name}`
  }
};
