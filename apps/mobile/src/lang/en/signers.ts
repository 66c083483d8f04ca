export const signers = {
  search: 'Search by name or email',
  filter: 'Verification',
  everyone: 'All',
  states: { pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
  member: 'Member',
  external: 'External',
  add: 'Add signer',
  noneTitle: 'No signers registered',
  noneForSender:
    'Register the people who will sign your documents, with their ID card and a selfie.',
  noneForOthers: 'A sender or an admin registers signers.',
  noneForSigner: 'Verify your identity to be able to sign.',
  noMatchTitle: 'No signers found',
  noMatch: 'Check the spelling, or choose another filter.',

  verifySelf: 'Verify my identity',
  submitAgain: 'Submit again',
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

  detailTitle: 'Signer',
  awaiting: {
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
  approve: 'Approve',
  reject: 'Reject',
  rejectTitle: 'Reject this identity?',
  rejectMessage: 'They cannot sign until they are submitted again and verified.',
  reason: 'Reason'
};
