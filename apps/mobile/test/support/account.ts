import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, press, see } from './gestures';

export const NEW_PASSWORD = 'Baru-2028#';

export async function signIn(email: string, password = globalThis.backstage.SEED_PASSWORD) {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Sign in');
}

export async function changePassword(current: string, fresh: string, confirmation = fresh) {
  await fillIn('Current password', current);
  await fillIn('New password', fresh);
  await fillIn('Confirm new password', confirmation);
  await press('Change password');
}

/** From Settings. */
export async function signOut() {
  await press('Sign out');
  await see('Sign out?');
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
  await press('Sign out');
}
