import { authenticateAsync } from 'expo-local-authentication';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import {
  act,
  AGUS,
  backstage,
  button,
  changePassword,
  currentUrl,
  DEWI,
  enrolBiometrics,
  fillIn,
  network,
  NEW_PASSWORD,
  press,
  see,
  seedCompany,
  seedOffice,
  seeLabel,
  seeNo,
  server,
  signIn,
  signOut,
  startApp
} from '../support';

const MINUTE = 60_000;

test('acceptance check 1: Forced password change', async () => {
  const { companyId, join } = await seedCompany();
  await join('Agus Pratama', 'sender', { passwordAgeDays: 181 });
  await startApp();
  await signIn(AGUS);
  await see(/more than six months old/);

  expect(button('Back')).toBeNull();
  expect(router.canGoBack()).toBe(false);
  for (const url of ['/', '/documents', '/companies'] as const) {
    await act(async () => router.push(url));
    expect(currentUrl()).toBe('/change-password');
  }
  await startApp({ url: '/settings' });
  await see(/more than six months old/);

  await changePassword(backstage.SEED_PASSWORD, NEW_PASSWORD);
  await seeLabel('To sign 0');
  expect(currentUrl()).toBe('/');
  expect(router.canGoBack()).toBe(false);
  await server.signIn(AGUS, companyId, NEW_PASSWORD);
});

test('says that credentials are wrong, then when the lock ends', async () => {
  await seedOffice();
  await startApp();
  await signIn(AGUS, 'wrong');
  await see('The email or password is wrong.');

  for (let tries = 0; tries < 4; tries++)
    await server.api.post('/auth/login', { email: AGUS, password: 'wrong' });
  const { lockedUntil } = (await server.api.post('/auth/login', { email: AGUS, password: 'wrong' }))
    .body;
  await signIn(AGUS);
  const opens = new Date(Math.ceil(Date.parse(lockedUntil) / MINUTE) * MINUTE);
  await see(new RegExp(`locked.* Try again at ${opens.toTimeString().slice(0, 5)}`));

  server.clock.advance(15 * MINUTE);
  await press('Sign in');
  await see('Choose a company');
  expect(network.calls('POST /auth/refresh')).toHaveLength(0);
});

test('mails a link for a forgotten password, in the language of the device', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'jv' }, { languageCode: 'id' }]);
  await seedOffice();
  await startApp();
  await fillIn('Email', AGUS);
  await fillIn('Kata sandi', 'salah');
  await press('Masuk');
  await see('Email atau kata sandi salah.');
  await press('Lupa kata sandi?');
  await press('Kirim tautan');
  await see(/tautannya sedang dikirim/);
  expect(backstage.linkIn(await server.mailTo(AGUS))).toContain('/reset');
});

test('takes biometrics once enrolled, until the server is changed', async () => {
  await seedOffice();

  await enrolBiometrics(DEWI);
  await startApp({ url: '/settings' });
  await signOut();
  jest.mocked(authenticateAsync).mockClear();
  await see(/^Sign in with/);
  await seeNo(/dewi/i);
  await press(/^Sign in with/);
  await press(/PT Nusantara Jaya/);
  await see('Hello, Dewi Lestari');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);

  await startApp({ url: '/settings' });
  await signOut();
  await press('Server: esign.test');
  await fillIn('Server address', 'http://other.test');
  await press('Save');
  await see(/must start with https/);
  network.fail('GET /health');
  await fillIn('Server address', 'Other.test/');
  await press('Save');
  await see(/No eSign server answers/);
  await press('Save');
  await see('Server: other.test');
  expect(globalThis.phone.keychain.size).toBe(0);

  await startApp();
  await signIn(DEWI);
  await see('Choose a company');
  expect(network.calls('POST /auth/login').at(-1).url).toBe('https://other.test/api/v1/auth/login');
});
