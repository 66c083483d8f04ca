import { ROLE_NAMES } from '@esign/domain';

export const common = {
  appName: 'eSign Business',
  dismiss: 'Cancel',
  shut: 'Close',
  goBack: 'Back',
  next: 'Next',
  done: 'Done',
  save: 'Save',
  remove: 'Remove',
  tryAgain: 'Try again',
  tryAgainAt: (time: string) => `Try again at ${time}.`,
  openMenu: 'Open menu',
  loading: 'Loading',
  clearSearch: 'Clear search',
  reveal: 'Show what you typed',
  conceal: 'Hide what you typed',
  needsConnection: 'Needs a connection',
  reconnecting: 'We’ll reconnect as soon as we can.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
  notLoaded: 'This could not be loaded',
  notSavedTitle: 'Not on this device yet',
  notSaved: 'It will load by itself when you are back online.',
  roles: ROLE_NAMES.en
};
