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
  certificateEnds: (date: string) => `It ends on ${date}`,
  steps: {
    review: { title: 'Review identities', subtitle: 'Nobody signs until they are verified' },
    invite: { title: 'Invite your colleagues', subtitle: 'To send, sign or follow documents' },
    register: { title: 'Register your first signer', subtitle: 'With their ID card and a selfie' },
    renew: { title: 'Renew your certificate' },
    certify: {
      title: 'Get ready to sign',
      subtitle: 'You need a verified identity and a certificate'
    }
  },
  stamps: {
    heading: 'Duty stamps',
    remaining: 'Stamps remaining',
    reserved: (count: string) => `${count} more reserved for documents being signed`,
    balance: 'Balance',
    reservations: 'Reserved for open documents',
    amount: 'Number of stamps',
    add: 'Add stamps',
    takeBack: 'Take back stamps',
    changes: {
      add: {
        intro:
          'They are added to this company’s quota at once, and recorded in the ledger under your name.',
        confirm: 'Add to quota',
        entry: (name: string) => `Added by ${name}`
      },
      takeBack: {
        intro:
          'Only stamps that are neither used nor reserved can be taken back. The ledger records it under your name.',
        confirm: 'Take from quota',
        entry: (name: string) => `Taken back by ${name}`
      }
    },
    unsure: 'This is not confirmed yet. Try again: it will not count twice.',
    ledger: 'Stamp ledger',
    ledgerEmpty: 'No stamps yet',
    ledgerEmptyHint: 'Stamps that you add, and each one that a document uses, are listed here.'
  }
};
