export const menu = {
  name: 'Main menu',
  home: 'Home',
  documents: 'Documents',
  signers: 'Signers',
  members: 'Members',
  certificate: 'Certificate',
  preferences: 'Settings',
  tutorial: 'Tutorial',
  switchCompany: 'Switch company',
  lostTitle: 'Nothing at this address',
  lost: 'The link may be old or mistyped.',
  goHome: 'Go to Home'
};
