import { CERTIFICATE_STATE_NAMES } from '@esign/domain';

export const certificate = {
  states: CERTIFICATE_STATE_NAMES.en,
  situations: {
    unregistered: {
      title: 'First, verify your identity',
      message: (company: string) =>
        `A photo of your ID card and a selfie show ${company} that it is really you who signs.`
    },
    identityPending: {
      title: 'Your identity is being checked',
      message: () =>
        'Request your certificate now, and it will be issued as soon as you are verified.'
    },
    identityRejected: {
      title: 'We could not verify you',
      message: () => 'Read the reason below, then try again.'
    },
    none: {
      title: 'Your identity is verified',
      message: () => 'Request your certificate. It is issued at once and lasts a year.'
    },
    requested: {
      title: 'Your identity is being checked',
      message: () =>
        'Your certificate will be issued as soon as you are verified. There is nothing more to do.'
    },
    active: {
      title: 'You are ready to sign',
      message: (company: string) => `This certificate backs every signature you make in ${company}.`
    },
    endingSoon: {
      title: 'Your certificate ends soon',
      message: () => 'Renew it now to keep signing without a break.'
    },
    expired: {
      title: 'Your certificate has expired',
      message: () => 'Renew it to sign again. Documents you have already signed are unchanged.'
    },
    revoked: {
      title: 'Your certificate was revoked',
      message: () => 'It can no longer be used. Request a new one to sign again.'
    },
    viewer: {
      title: 'Viewers do not sign',
      message: (company: string) =>
        `If you need to sign in ${company}, ask an admin to change your role.`
    }
  },
  steps: {
    verify: 'Verify my identity',
    request: 'Request certificate',
    renew: 'Renew certificate'
  },
  neededToSign: 'To sign, you need a verified identity and an active certificate.',
  continueToSign: 'Continue to signing',
  roadHeading: 'Three steps, once',
  road: {
    photos: { title: 'Take two photos', detail: 'Your ID card and a selfie' },
    check: { title: 'Get verified', detail: 'By an admin or the population registry' },
    issue: { title: 'Request your certificate', detail: 'It is valid for a year' }
  },
  holder: 'Name',
  identity: 'Identity',
  serial: 'Serial number',
  validFrom: 'Valid from',
  validTo: 'Valid until',
  issuerNote:
    'Issued by this platform’s own certificate authority, which is not a government-licensed provider.'
};
