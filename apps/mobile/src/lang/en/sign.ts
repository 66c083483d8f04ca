export const sign = {
  readTitle: 'Read before you sign',
  proceed: 'Continue',
  confirmTitle: 'Confirm',
  noteFrom: (sender: string) => `Note from ${sender}`,
  signingAs: 'Signing as',
  company: 'Company',
  sender: 'Sent by',
  signature: 'Your signature',
  visibleOn: (page: number, pages: number) => `Shown on page ${page} of ${pages}`,
  invisible: 'Hidden: applied, but not shown on a page',
  agreement: 'By signing, you agree to this document. A signature cannot be undone.',
  byBiometrics: (method: string) => `Next, you confirm with ${method}.`,
  byCode: 'Next, we email you a 6-digit code.',
  confirmAndSign: 'Confirm and sign',
  signing: 'Signing…',
  findingOutTitle: 'Checking your signature',
  findingOut:
    'The answer was lost on its way. We’ll ask the server what happened as soon as it can be reached. You can leave: nothing is ever signed twice.',
  notReceived: 'The connection dropped, and nothing was signed. Try again.',

  signedTitle: 'Document signed',
  document: 'Document',
  signedBy: 'Signed by',
  signedAt: 'Signed on',
  nextToSign: (count: number) => (count === 1 ? 'See 1 more to sign' : `See ${count} more to sign`),
  refusedTitle: 'Not signed',
  backToDocument: 'Back to document',

  rootedTitle: 'Signing is blocked on this device',
  rootedMessage:
    'This device is rooted or jailbroken, so other apps could sign in your name. You can still read documents here. To sign, use another phone or a web browser.',
  understood: 'Got it'
};
