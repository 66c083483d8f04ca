import * as Clipboard from 'expo-clipboard';
import * as LocalAuthentication from 'expo-local-authentication';
import {
  backstage,
  BUDI,
  button,
  DEWI,
  enrolBiometrics,
  enterMailedCode,
  fillIn,
  mailedCode,
  network,
  press,
  readAndConfirm,
  screen,
  see,
  seedOffice,
  seeNo,
  server,
  signOut,
  startApp,
  waitFor
} from '../support';

const prompt = jest.mocked(LocalAuthentication.authenticateAsync);
const codesSent = () => network.calls('POST /auth/otp/send').length;
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const biometricSwitch = () => screen.getByRole('switch', { name: 'Biometrics' });

let office;
let url;

beforeEach(async () => {
  office = await seedOffice();
  url = `/documents/${(await office.send()).id}`;
});

afterEach(() => jest.mocked(Date.now).mockRestore?.());

/** Time passes for the server and for the app's countdowns. */
function wait(seconds: number) {
  const ahead = Date.now() - new Date().getTime() + seconds * 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + ahead);
  server.clock.advance(seconds * 1000);
}

describe('the emailed code', () => {
  test('allows three tries, and a new code after a minute', async () => {
    await startApp({ as: DEWI, url });
    await readAndConfirm();
    const first = await mailedCode(DEWI);
    expect(button(/New code in \d+ s/)).toBeDisabled();

    for (const message of [/Tries left: 2/, /Tries left: 1/, /has no tries left/]) {
      await fillIn('6-digit code', otherThan(first));
      await see(message);
    }
    await fillIn('6-digit code', first);
    await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
    expect(network.calls('POST /documents/:id/sign')).toEqual([]);

    wait(60);
    await press('Send a new code');
    await seeNo(/has no tries left/);
    await enterMailedCode(DEWI);
    await see('Document signed');
  });

  test('is refused after five minutes', async () => {
    await startApp({ as: DEWI, url });
    await readAndConfirm();
    const code = await mailedCode(DEWI);
    wait(5 * 60);
    await fillIn('6-digit code', code);
    await see(/This code has expired/);
  });

  test('still works when the sheet is closed and opened again, and can be pasted', async () => {
    await startApp({ as: DEWI, url });
    await readAndConfirm();
    const code = await mailedCode(DEWI);
    await press('Close');
    await press('Confirm and sign');

    await press('Paste');
    await see(/no code to paste/);
    jest
      .mocked(Clipboard.getStringAsync)
      .mockResolvedValue(`Your code: ${code}. Valid for 5 minutes.`);
    await press('Paste');
    await see('Document signed');
    expect(codesSent()).toBe(1);
  });

  test('for a second document waits out the minute, then is sent by itself', async () => {
    const dewi = await server.signIn(DEWI);
    await dewi.post('/auth/otp/send', { documentIds: ['another'] });
    await startApp({ as: DEWI, url });
    await readAndConfirm();
    await see(/We’ll send you a new one in \d+ s/);

    wait(60);
    await enterMailedCode(DEWI);
    await see('Document signed');
    expect(codesSent()).toBe(2);
  });
});

describe('biometrics', () => {
  test('take the password and a code to turn on, then one strong prompt to sign', async () => {
    await startApp({ as: DEWI, url: '/settings' });
    await press('Biometrics', 'switch');
    await fillIn('Password', 'Wrong-2027!');
    await press('Send code');
    await see('This password is wrong.');

    await enrolBiometrics(DEWI);
    await startApp({ url });
    await readAndConfirm();
    await see('Document signed');
    expect(codesSent()).toBe(0);
    expect(prompt.mock.calls).toEqual([
      [expect.objectContaining({ biometricsSecurityLevel: 'strong', disableDeviceFallback: true })]
    ]);
  });

  test('sign nothing when the prompt is cancelled, and give way to a code when locked', async () => {
    await enrolBiometrics(DEWI);
    await startApp({ url });
    prompt.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    await readAndConfirm();
    await press('Use a code instead');
    await mailedCode(DEWI);
    await press('Close');

    prompt.mockResolvedValueOnce({ success: false, error: 'lockout' });
    await press('Confirm and sign');
    await enterMailedCode(DEWI);
    await see('Document signed');
    expect(prompt).toHaveBeenCalledTimes(2);
    expect(network.calls('POST /auth/biometric/verify')).toEqual([]);
  });

  test('sign in after a sign-out, serve nobody else, and can be turned off', async () => {
    await enrolBiometrics(DEWI);
    await startApp({ as: BUDI, url: '/settings' });
    await see(/Sign in and sign documents with (Face ID|fingerprint)/);
    expect(biometricSwitch()).not.toBeChecked();
    await signOut();

    await press(/Sign in with (Face ID|fingerprint)/);
    await press(/PT Nusantara Jaya/);
    await startApp({ url: '/settings' });
    await see(DEWI);
    await waitFor(() => expect(biometricSwitch()).toBeChecked());
    await press('Biometrics', 'switch');
    await press('Turn off');
    await waitFor(() => expect(biometricSwitch()).not.toBeChecked());
    expect((await server.signIn(DEWI)).session.user.biometricEnabled).toBe(false);
  });

  test('forget, without a prompt, a key that the server no longer knows', async () => {
    await enrolBiometrics(DEWI);
    const elsewhere = await server.signIn(DEWI);
    await elsewhere.post('/auth/password', {
      currentPassword: backstage.SEED_PASSWORD,
      newPassword: 'Changed-2027!'
    });

    await startApp();
    await press(/Sign in with (Face ID|fingerprint)/);
    await see(/This device could not be confirmed/);
    await seeNo(/Sign in with/);
    expect(prompt).not.toHaveBeenCalled();
    expect([...globalThis.phone.keychain.values()].join()).not.toContain('secretKey');
  });

  test('are not offered where the sensor is of the weak class', async () => {
    jest
      .mocked(LocalAuthentication.getEnrolledLevelAsync)
      .mockResolvedValue(LocalAuthentication.SecurityLevel.BIOMETRIC_WEAK);
    await startApp({ as: DEWI, url: '/settings' });
    await see(/Not set up on this device/);
    expect(biometricSwitch()).toBeDisabled();
  });
});
