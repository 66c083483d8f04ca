import { screen, waitFor } from '@testing-library/react-native';
import { server, startApp } from './app';
import { fillIn, press, see } from './gestures';

const { codeIn, SEED_PASSWORD } = globalThis.backstage;

export const AGUS = 'agus@nusantara.test';
export const DEWI = 'dewi@nusantara.test';
export const BUDI = 'budi@nusantara.test';

/** A company whose admin, Agus, sends to Dewi and Budi. Both are verified and hold certificates. */
export async function seedOffice() {
  const { id: companyId } = await server.seed.company();
  const join = (email, fullName, role) => server.seed.member(companyId, { email, fullName, role });
  const certified = async (email, fullName) => ({
    ...(await join(email, fullName, 'signer')),
    signerId: await server.seed.signer({ companyId, email, fullName, withCertificate: true })
  });
  const agus = await join(AGUS, 'Agus Pratama', 'admin');
  const dewi = await certified(DEWI, 'Dewi Lestari');
  const budi = await certified(BUDI, 'Budi Santoso');
  /** To Dewi alone, unless `signerIds` says otherwise. */
  const send = (document = {}) =>
    server.seed.document(agus, { signerIds: [dewi.signerId], ...document });
  return { companyId, agus, dewi, budi, join, send };
}

/** Waits for the code sheet, and answers with the code that it is waiting for. */
export async function mailedCode(email: string): Promise<string> {
  await screen.findByLabelText('6-digit code');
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
