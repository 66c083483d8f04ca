import { screen, waitFor } from '@testing-library/react-native';
import { server, startApp } from './app';
import { fillIn, press, see, seeLabel } from './gestures';

const { codeIn, SEED_PASSWORD } = globalThis.backstage;

/** Waits for the code sheet, and answers with the code that it is waiting for. */
export async function mailedCode(email: string): Promise<string> {
  await seeLabel('6-digit code');
  return codeIn(await server.mailTo(email, /^\d{6}\b/));
}

export async function enterMailedCode(email: string) {
  await fillIn('6-digit code', await mailedCode(email));
}

/** Starts the app as this person, and turns biometrics on in Settings. */
export async function enrolBiometrics(email: string) {
  await startApp({ as: email, url: '/settings' });
  await press('Biometrics', 'switch');
  await fillIn('Password', SEED_PASSWORD);
  await press('Send code');
  await enterMailedCode(email);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Biometrics' })).toBeChecked());
}

/** From a document's detail to the moment of authentication. */
export async function readAndConfirm() {
  await press('Sign');
  await press('Continue');
  await press('Confirm and sign');
}

/** From a document's detail, through the sign flow with a code, and back to the detail. */
export async function signOpenDocument(email: string) {
  await readAndConfirm();
  await enterMailedCode(email);
  await see('Document signed');
  await press('Done');
}
