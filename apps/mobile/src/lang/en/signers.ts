import { VERIFICATION_NAMES } from '@esign/domain';

export const signers = {
  search: 'Search by name or email',
  filter: 'Verification',
  everyone: 'All',
  states: VERIFICATION_NAMES.en,
  invited: 'Invited',
  toReview: 'To review',
  member: 'Member',
  external: 'External',
  add: 'Add signer',
  noneTitle: 'No signers registered',
  noneForSender:
    'Invite people by name and email, or add someone who is with you, with their ID card and a selfie.',
  noneForOthers: 'A sender or an admin registers signers.',
  noneForSigner: 'Verify your identity to be able to sign.',
  noMatchTitle: 'No signers found',
  noMatch: 'Check the spelling, or choose another filter.',

  invite: {
    title: 'Invite by email',
    how: 'How to invite',
    one: 'One person',
    many: 'Paste a list',
    explained: 'They get a link, and verify their identity on their own phone.',
    send: 'Send invitation',
    list: 'Names and emails',
    listHint: 'One person on each line, as copied from a spreadsheet or a mail.',
    listExample: 'Budi Santoso, budi@example.com\nDewi Lestari, dewi@example.com',
    understood: (count: number) => `Read as ${count} ${count === 1 ? 'person' : 'people'}`,
    leftOut: (count: number) => `${count} will be left out`,
    problems: {
      no_email: 'No email address',
      bad_email: 'The email address is not clear',
      several_emails: 'More than one email address',
      no_name: 'No name',
      repeated: 'This address is already in the list'
    },
    tooMany: (limit: number) => `Invite at most ${limit} people at once.`,
    sendMany: (count: number) => (count === 1 ? 'Invite 1 person' : `Invite ${count} people`),
    sent: (count: number) => (count === 1 ? '1 person invited.' : `${count} people invited.`),
    known: 'Already in Signers',
    knownNote: 'These addresses had a record, so they got no new invitation.',
    discardTitle: 'Discard what you typed?',
    again: 'Send a link',
    againTitle: 'Send a link to register?',
    againMessage: (email: string) => `It goes to ${email}. You can correct the name first.`,
    againRejected: 'Their earlier photos and ID are deleted, and they start afresh.',
    linkSent: 'Link sent',
    linkOnItsWay: (email: string) => `A link is on its way to ${email}.`
  },

  verifySelf: 'Verify my identity',
  submitAgain: 'Submit again',
  inPerson: 'Register in person',
  lastReason: 'Why the last try was rejected',
  notForViewers: 'Your role in this company does not register signers.',
  fullName: 'Full name',
  fullNameHint: 'As on the ID card. It appears in the signature.',
  email: 'Email',
  emailHint: 'Documents and codes go here. It cannot be changed later.',
  phone: 'Phone',
  nationalId: 'National ID',
  nationalIdHint: 'The 16-digit NIK on the ID card.',
  photosHeading: 'Photos',
  photosNote: 'The photos are stored encrypted, and only admins can see them.',
  photos: {
    idPhoto: {
      name: 'ID card photo',
      guide: 'Fill the frame with the front of the card, without glare.'
    },
    selfie: {
      name: 'Selfie',
      guide: 'One face, in good light, with the phone at arm’s length.'
    }
  },
  photoMissing: 'Tap to take it',
  photoKept: 'The earlier one is kept. Tap to retake it',
  photoTaken: 'Taken. Tap to retake it',
  takePhoto: 'Take photo',
  switchCamera: 'Switch camera',
  cameraFailed: 'The camera could not take a photo. Close other apps that use it, and try again.',
  cameraDeniedTitle: 'Camera access is off',
  cameraDenied:
    'Registration needs a photo of the ID card and a selfie. Allow the camera in Settings to continue.',
  cameraDeniedInBrowser:
    'Registration needs a photo of the ID card and a selfie. Allow the camera in this site’s browser settings to continue.',
  openSettings: 'Open settings',
  consent:
    'This person consents to their details and photos being stored and used to check their identity.',
  ownConsent: 'I consent to my details and photos being stored and used to check my identity.',
  submit: 'Submit',
  checking: 'Checking the photos…',
  discardTitle: 'Discard this registration?',
  discardMessage: 'What you typed and the photos will be lost.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  submittedTitle: 'This was already submitted',
  submittedMessage: 'Leaving does not take it back. If it arrived, you will find it in Signers.',
  leave: 'Leave',
  stay: 'Stay',
  strayTry: (email: string) =>
    `Your earlier try for ${email} got no answer, and may also have been saved. Look for it in Signers.`,
  replaceTitle: 'Replace this record?',
  replaceMessage: (name: string) =>
    `This email already has a record. It will become ${name}, who will then sign any document that waits on it.`,
  replace: 'Replace',

  detailTitle: 'Signer',
  awaiting: {
    signer: 'They have not registered yet. Documents can already be sent to them.',
    admin: 'An admin still has to review this identity.',
    registry:
      'The photos passed. The population registry has not answered yet, and is asked again by itself.'
  },
  verifiedBy: {
    admin: 'Reviewed and approved by an admin.',
    registry: 'Matched by the population registry.',
    demo: 'Demo data: the photo check was skipped.'
  },
  signsWhere: 'Signs',
  signsInApp: 'In the app, as a member',
  signsByLink: 'Through an emailed link',
  consentRecorded: 'Consent recorded',
  review: 'Review now',
  reviewGuide:
    'Approve only if both photos show the same person, and the card has this name and these last digits.',
  anotherAdmin: 'Another admin must approve this, because you submitted it or it is your own.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  photoBroken: 'This photo could not be shown.',
  photosFirst: 'You can approve once both photos have loaded.',
  doubts: {
    impossibleId: 'This number cannot be a national ID: its region, birth date or serial is wrong.',
    sameIdAs: (names: string) => `The company already has this national ID under: ${names}.`,
    invitedAs: (name: string) =>
      `They changed the name or national ID that the company gave for “${name}”. Make sure that this is the same person.`
  },
  approve: 'Approve',
  approveTitle: (name: string) => `Approve ${name}?`,
  approveMessage: 'They will be able to sign under this name.',
  keepPhotos: 'The photos are fine',
  keepPhotosHint: 'They only correct their details.',
  reject: 'Reject',
  rejectTitle: 'Reject this identity?',
  rejectMessage: 'They are mailed your reason, with a link to try again.',
  reason: 'Reason',
  delete: 'Delete signer',
  deleteTitle: (name: string) => `Delete ${name}?`,
  deleteMessage:
    'Their record, photos and national ID are deleted for good, and their links stop working.'
};
