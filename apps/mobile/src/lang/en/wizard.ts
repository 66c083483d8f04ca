const counted = (count: number, one: string, many: string) =>
  `${count} ${count === 1 ? one : many}`;

export const wizard = {
  steps: {
    file: 'New document',
    signers: 'Signers',
    copies: 'Copy recipients',
    placement: 'Place fields',
    review: 'Review and send'
  },
  stepOf: (step: number, count: number) => `Step ${step} of ${count}`,
  allSteps: 'All steps',
  forbiddenTitle: 'Your role does not send documents',
  forbidden: 'Ask an admin of this company to make you a sender.',
  draftGoneTitle: 'This draft is no longer here',
  draftGone: 'It was sent or deleted, or it belongs to another company.',
  startAnother: 'Start a new document',
  notSaved:
    'This draft could not be saved on the device. Free some space, or send it before you leave.',
  leaveTitle: 'Finish this later?',
  leaveMessage: 'It is saved on this device. Pick it up from Documents, under Draft.',
  keepDraft: 'Keep draft',
  file: {
    pickTitle: 'Which document needs signing?',
    pickMessage:
      'Choose a PDF of up to 20 MB that has no password. It stays on this device until you send it.',
    pick: 'Choose a PDF',
    replace: 'Choose another PDF',
    unreadable:
      'This file could not be read or kept. Check that the device has free space, then try again.',
    missing: 'This draft’s PDF is no longer on the device. Choose it again.',
    pages: (count: number) => counted(count, 'page', 'pages'),
    alreadySigned: 'This PDF already has signatures. They are kept as they are.',
    title: 'Title',
    titleHint: 'Signers see this in their list and in their email.'
  },
  signers: {
    search: 'Search signers',
    noneTitle: 'No signers registered',
    none: 'Register the people who will sign, and they appear here.',
    noMatchTitle: 'No signer matches',
    noMatch: 'Try another name or email, or register them.',
    register: 'Register a signer',
    chosen: (count: number) => `Continue with ${counted(count, 'signer', 'signers')}`,
    chooseSome: 'Choose who signs',
    add: 'Add signers',
    external: 'Signs by email link',
    pendingWarning: (names: string) =>
      `${names} cannot sign until their identity is verified. You can still send the document.`,
    order: 'Signing order',
    orders: { serial: 'Serial', parallel: 'Parallel' },
    orderHints: {
      serial: 'One after another, in the order below.',
      parallel: 'Everyone can sign at once.'
    },
    hide: 'Hide signature',
    hideFor: (name: string) => `Hide signature of ${name}`,
    hiddenHint: 'A hidden signature is just as valid, but shows no box on the page.',
    earlier: (name: string) => `Move ${name} earlier`,
    later: (name: string) => `Move ${name} later`,
    drop: (name: string) => `Remove ${name}`
  },
  copies: {
    intro:
      'Optional. These people do not sign. They get the signed copy by email once the document is completed.',
    field: 'Email address',
    hint: 'You can paste a whole list.',
    add: 'Add recipient',
    count: (count: number) => counted(count, 'recipient', 'recipients')
  },
  placement: {
    fields: 'Fields',
    signatureOf: (name: string) => `Signature of ${name}`,
    stampNumber: (number: number) => `Stamp ${number}`,
    qr: 'QR code',
    shortPage: (page: number) => `p. ${page}`,
    whereabouts: (name: string, page: number, left: number, top: number) =>
      `${name}, page ${page}, ${left}% from the left, ${top}% from the top`,
    addStamp: 'Add stamp',
    removeStamp: 'Remove stamp',
    hint: 'Drag a field to move it, or tap it for buttons.',
    emptyPageHint: 'No fields on this page. Choose one above to move it here.',
    bringHere: 'Move it here',
    showOn: (page: number) => `Go to page ${page}`,
    left: 'Move left',
    right: 'Move right',
    up: 'Move up',
    down: 'Move down',
    smaller: 'Make smaller',
    larger: 'Make larger',
    noRoom: 'There is no room for it. Move or shrink another field first.'
  },
  review: {
    hidden: 'Hidden signature',
    boxOnPage: (page: number) => `Signs on page ${page}`,
    signersInOrder: { serial: 'Signers, one after another', parallel: 'Signers, all at once' },
    extras: 'Also included',
    stamps: 'Duty stamps',
    stampsOn: (count: number, pages: string) => `${count} on page ${pages}`,
    stampsLeft: (count: number) => `Quota: ${count}`,
    qrOnPage: (page: number) => `On page ${page}, for checking the document`,
    nothing: 'None',
    expiry: 'Expiry',
    lastDay: 'Last day to sign',
    days: (count: number) => `${count} days`,
    endsAt: (zone: string) => `Signing closes at the end of that day, ${zone} time.`,
    staleDay: 'This date is now too soon or has passed. Choose a later one.',
    send: 'Send',
    uploading: (percent: number) => `Uploading: ${percent}%`,
    preparing: 'Preparing the document for its signers',
    uploadProgress: 'Upload',
    stop: 'Stop',
    unanswered:
      'We could not confirm that this was sent. You can send it again: it is never sent twice.',
    sentTitle: 'This document was already sent',
    sentMessage:
      'An earlier try reached the server, so what you changed since may not be part of it.',
    openSent: 'Open the sent document',
    keepChanges: 'Keep my changes as a new draft'
  },
  drafts: {
    noneTitle: 'No drafts',
    none: 'A document that you leave before sending waits for you here.',
    noMatchTitle: 'No draft matches',
    noMatch: 'Try other words from its title.',
    mayBeSent: 'May have been sent',
    discard: 'Delete',
    discardDraft: 'Delete draft',
    discardNamed: (title: string) => `Delete draft ${title}`,
    discardTitle: 'Delete this draft?',
    discardMessage: (title: string) =>
      `“${title}” is removed from this device. Your original file stays where it is.`
  }
};
