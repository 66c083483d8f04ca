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
  done: 'Done',
  sendAnother: 'Send another like this',
  file: {
    pickTitle: 'Which document needs signing?',
    pickMessage: (most: number) =>
      `Choose one PDF, or up to ${most} to send at once: each at most 20 MB, with no password. They go to the server straight away, which finds where people sign.`,
    pick: 'Choose a PDF',
    replace: 'Choose another PDF',
    unreadable:
      'This file could not be read or kept. Check that the device has free space, then try again.',
    missing: 'This PDF is no longer on the device. Choose it again.',
    pages: (count: number) => counted(count, 'page', 'pages'),
    alreadySigned: 'This PDF already has signatures. They are kept as they are.',
    title: 'Title',
    titleHint: 'Signers see this in their list and in their email.',
    add: 'Add PDFs',
    tooMany: (most: number) => `At most ${most} PDFs can be sent at once.`,
    checking: 'Checking',
    repeated: 'Already in this draft.',
    upload: 'Upload',
    handingOver: 'Uploading, so that the server can find where people sign. You can carry on.',
    held: 'Kept on the server for a day. Nobody else sees it until you send.',
    onDeviceOnly: 'Only on this device until there is a connection. You can carry on.',
    uploadsAtSend: 'You can carry on: the upload happens when you send.'
  },
  signers: {
    search: 'Search signers',
    noneTitle: 'No signers registered',
    none: 'Invite the people who will sign, and they appear here.',
    noMatchTitle: 'No signer matches',
    noMatch: 'Try another name or email, or invite them.',
    register: 'Register in person',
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
    drop: (name: string) => `Remove ${name}`,
    invite: 'Invite by email',
    suggested: 'Named in the signature block',
    you: (name: string) => `${name} (you)`,
    unregistered: 'Member, verifies before signing',
    count: (count: number) => `${count} signers`,
    initials: 'Paraf',
    initialsFor: (name: string) => `Paraf of ${name}`,
    initialsHint: 'Paraf puts their initials at the foot of each page that they do not sign.'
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
    hint: 'Drag or tap a field. Stamps are under Add.',
    emptyPageHint: 'No fields on this page. Choose one above to move it here.',
    bringHere: 'Move it here',
    showOn: (page: number) => `Go to page ${page}`,
    left: 'Move left',
    right: 'Move right',
    up: 'Move up',
    down: 'Move down',
    smaller: 'Make smaller',
    larger: 'Make larger',
    noRoom: 'There is no room for it. Move or shrink another field first.',
    add: 'Add',
    addField: 'Add a stamp or a box',
    anotherBoxOn: (page: number) => `Another box on page ${page}`,
    anotherBoxFor: (name: string) => `Another box for ${name}`,
    anotherBoxHint: 'As for an annex. They sign all of their boxes at once.',
    removeBox: 'Remove box',
    putHere: 'Put it on this page',
    addedPage: 'new page',
    unplaced: 'no place yet',
    pageFailed: 'This page could not be shown.',
    blockOnPage: (page: number) => `Signature block on page ${page}`,
    movedToPage: (name: string, page: number) => `${name} moved to page ${page}.`,
    movedOnPage: (name: string, page: number) => `${name} moved on page ${page}.`,
    lostItsPlace: (name: string) => `${name} no longer fits where it was.`,
    chooseItsPlace: (names: string) => `No free space was found. Choose a place for: ${names}.`,
    hidesText: (names: string) => `${names}: the text under it will be hidden.`,
    needsLook: (names: string) => `Needs a look: the document marks no place for ${names}.`,
    goesOnAddedPage: (names: string) =>
      `The pages are full, so one is added at the end for: ${names}.`,
    noRoomForParaf: (pages: string) =>
      `No room for a paraf on page ${pages}, so it is left out there.`,
    stillReading: 'Still uploading. Fields that you leave alone will find their places.',
    unread: 'The server has not read this file. It places what you leave alone.'
  },
  review: {
    hidden: 'Hidden signature',
    boxOnPage: (pages: string) => `Signs on page ${pages}`,
    signersInOrder: { serial: 'Signers, one after another', parallel: 'Signers, all at once' },
    extras: 'Also included',
    stamps: 'Duty stamps',
    stampsOn: (count: number, pages: string) => `${count} on page ${pages}`,
    stampsLeft: (count: number) => `Quota: ${count}`,
    qrOnPage: (page: string) => `On page ${page}, for checking the document`,
    nothing: 'None',
    expiry: 'Expiry',
    lastDay: 'Last day to sign',
    days: (count: number) => `${count} days`,
    endsAt: (zone: string) => `Signing closes at the end of that day, ${zone} time.`,
    send: 'Send',
    uploading: (percent: number) => `Uploading: ${percent}%`,
    preparing: 'Preparing the document for its signers',
    stop: 'Stop',
    unanswered:
      'We could not confirm that this was sent. You can send it again: it is never sent twice.',
    openSent: 'Open the sent document',
    keepChanges: 'Keep my changes as a new draft',
    placedAtSend: 'Placed when you send',
    stampsInAll: (count: number) => `${count} in all`,
    dayRange: (first: string, last: string) =>
      `Choose a last day to sign from ${first} to ${last}.`,
    confidential: 'Confidential',
    seenBy: (several: boolean, confidential: boolean) =>
      `${several ? 'Each is seen' : 'Seen'} by you, its signers and the company’s ${confidential ? 'admins, but not its viewers' : 'admins and viewers'}.`,
    copiesToo: 'Copy recipients get the signed copy.',
    note: 'Note for the signers',
    noteHint: 'Optional. Shown in their email and before they sign.',
    stopped: 'Stopped. It was not sent.',
    didNotArrive: 'The connection broke, and it was not sent.',
    leaveAsSent: 'Leave it as sent',
    surprises: {
      tooLate: {
        title: 'Too late to stop',
        message: (title: string) =>
          `“${title}” had already arrived, and is sent. You can cancel it from its page.`
      },
      changedSince: {
        title: 'This document was already sent',
        message: (title: string) =>
          `An earlier try of “${title}” reached the server, without what you have changed since.`
      }
    }
  },
  lot: {
    count: (count: number) => counted(count, 'document', 'documents'),
    documentOf: (number: number, count: number) => `Document ${number} of ${count}`,
    eachItsOwn: 'Each PDF becomes a document of its own. You choose what they share only once.',
    removeRefused: (count: number) => `Remove ${counted(count, 'file', 'files')}`,
    whoSignsAll: (count: number) =>
      `Who signs all ${count} documents? Each file’s own signer is found from its signature block.`,
    whoSignsThis: (title: string) => `Who signs “${title}”?`,
    namedIn: (files: number, count: number) => `In ${files} of ${count} files`,
    namedOnce: (name: string, count: number) =>
      `${name} is named in only one file, but would read and sign all ${count}.`,
    nobodySignsAll: 'Nobody signs all',
    invited: (count: number) => `${count} people invited. Each gets only the file that names them.`,
    ownSigner: 'Each file’s own signer',
    ownSignerHint: 'Found from its signature block',
    hasOwnSigner: 'Each file has its own signer',
    hasOwnSignerHint: 'Turn off if the same people sign them all.',
    stampsOnEach: 'Duty stamps on each document',
    placesItself: 'Boxes and stamps find their own places. Open a document to move them.',
    reading: 'Being read',
    needsLook: 'Needs a look',
    cannotBeSent: 'Cannot be sent yet',
    chooseItsSigner: 'Choose its signer',
    notRead: 'The server has not read this file, so its signer is not known.',
    noneMatch: 'Its signature block names no other registered signer.',
    namedInMost: 'The only registered signer that it names is in most of the other files too.',
    severalMatch: 'More than one registered signer matches its signature block.',
    stillReading: (count: number) =>
      `Still reading ${counted(count, 'file', 'files')} to find who signs.`,
    unfinished: (count: number) =>
      `${counted(count, 'document needs', 'documents need')} your choice before sending.`,
    shortOfStamps: (needed: number, remaining: number) =>
      `Not enough stamps: these documents need ${needed}, and the company has ${remaining} left.`,
    settle: 'Open the next one',
    terms: 'Expiry, note and more',
    expiresOn: (day: string) => `Last day to sign: ${day}`,
    remove: 'Remove this document',
    send: (count: number) => `Send ${counted(count, 'document', 'documents')}`,
    sendRest: (count: number) => `Send the rest (${count})`,
    sentOf: (sent: number, count: number) => `${sent} of ${count} sent`,
    keepOpen: 'Keep the app open until all are sent.',
    allSent: 'Each signer is told when it is their turn.',
    restIsKept: 'The rest stay in this draft. None is ever sent twice.',
    sending: 'Sending',
    sent: 'Sent',
    notSent: 'Not sent yet',
    notConfirmed: 'Not confirmed yet',
    retry: 'Retry'
  },
  drafts: {
    noneTitle: 'No drafts',
    none: 'A document that you leave before sending waits for you here.',
    noMatchTitle: 'No draft matches',
    noMatch: 'Try other words from its title, or a signer’s name.',
    mayBeSent: 'May have been sent',
    discard: 'Delete',
    discardDraft: 'Delete draft',
    discardNamed: (title: string) => `Delete draft ${title}`,
    discardTitle: 'Delete this draft?',
    discardMessage: (title: string) =>
      `“${title}” is removed from this device. Your original file stays where it is.`,
    andMore: (title: string, count: number) => `${title} and ${count} more`
  }
};
