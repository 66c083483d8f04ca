import AsyncStorage from '@react-native-async-storage/async-storage';
import { authenticateAsync } from 'expo-local-authentication';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { companyKey, queryClient } from '@/api';
import { files } from '@/device/files';
import { saveDraft } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  backstage,
  currentUrl,
  fillIn,
  fireEvent,
  network,
  openFromDrawer,
  press,
  screen,
  see,
  seeNo,
  server,
  startApp,
  waitFor
} from './support';
import { AGUS, DEWI, enrolBiometrics, seedOffice } from './support/signing';

const MINUTE = 60_000;
const NEW_PASSWORD = 'Baru-2028#';
const button = (name: string | RegExp) => screen.queryByRole('button', { name });
const seeCount = (label: string) => screen.findByLabelText(label);

async function signIn(email: string, password = backstage.SEED_PASSWORD) {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Sign in');
}

async function changePassword(current: string, fresh: string, confirmation = fresh) {
  await fillIn('Current password', current);
  await fillIn('New password', fresh);
  await fillIn('Confirm new password', confirmation);
  await press('Change password');
}

async function storedOnDevice() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('acceptance', () => {
  test('1. Forced password change', async () => {
    const { id } = await server.seed.company();
    await server.seed.member(id, { email: 'old@x.test', role: 'sender', passwordAgeDays: 181 });
    await startApp();
    await signIn('old@x.test');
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
    await seeCount('To sign 0');
    expect(currentUrl()).toBe('/');
    expect(router.canGoBack()).toBe(false);
    await server.signIn('old@x.test', id, NEW_PASSWORD);
  });

  test('2. Empty start', async () => {
    const { id } = await server.seed.company('CV Sinar Baru');
    await server.seed.member(id, { email: 'sari@x.test', role: 'admin' });
    await startApp();
    await signIn('  Sari@X.test ');
    await see('Admin');
    await press('CV Sinar Baru');
    await openFromDrawer('Documents');

    await see('No documents yet');
    await press('New');
    expect(currentUrl()).toMatch(/^\/documents\/new/);
  });

  test('10. Viewer role', async () => {
    const { join } = await seedOffice();
    await join('putri@x.test', 'Putri', 'viewer');
    await startApp({ as: 'putri@x.test' });
    await seeCount('Stamps remaining 0');
    expect(button(/^New|Add stamps/)).toBeNull();

    await press('Open menu');
    for (const entry of ['Documents', 'Signers', 'Certificate', 'Settings', 'Tutorial']) {
      expect(button(entry)).not.toBeNull();
    }
    expect(button('Members')).toBeNull();
    await press('Documents');
    await see('No documents yet');
    expect(button(/^New/)).toBeNull();

    await startApp({ url: '/members' });
    await seeCount('To sign 0');
    expect(currentUrl()).toBe('/');
  });
});

describe('signing in', () => {
  test('says that credentials are wrong, then when the lock ends', async () => {
    await seedOffice();
    await startApp();
    await signIn(AGUS, 'wrong');
    await see('The email or password is wrong.');

    for (let tries = 0; tries < 4; tries++)
      await server.api.post('/auth/login', { email: AGUS, password: 'wrong' });
    const { lockedUntil } = (
      await server.api.post('/auth/login', { email: AGUS, password: 'wrong' })
    ).body;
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
    const signOut = async () => {
      await startApp({ url: '/settings' });
      await press('Sign out');
      await see('Sign out?');
      await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
      await press('Sign out');
    };
    await enrolBiometrics(DEWI);
    await signOut();
    jest.mocked(authenticateAsync).mockClear();
    await press(/^Sign in with/);
    await press(/PT Nusantara Jaya/);
    await see('Hello, Dewi Lestari');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);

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
    expect(network.calls('POST /auth/login').at(-1).url).toBe(
      'https://other.test/api/v1/auth/login'
    );
  });
});

describe('the session', () => {
  test('a password change checks its rules live, and shows a 422 beside its field', async () => {
    await seedOffice();
    await startApp({ as: AGUS, url: '/settings' });
    await press('Change password');
    await fillIn('New password', 'Abc1');
    await screen.findByLabelText('A digit: met');
    await screen.findByLabelText('At least 8 characters: not met');

    await changePassword(NEW_PASSWORD, NEW_PASSWORD, 'other');
    await see('The new password must differ from the current one.');
    await see('The two passwords differ.');
    await changePassword('wrong', NEW_PASSWORD);
    await see('This password is wrong.');
    await changePassword(backstage.SEED_PASSWORD, NEW_PASSWORD);
    await seeCount('To sign 0');
    expect(router.canGoBack()).toBe(false);
  });

  test('401s share one refresh, and a refused refresh returns to Sign-in', async () => {
    await seedOffice();
    await startApp({ as: AGUS });
    await seeCount('Stamps remaining 0');
    const pull = () =>
      act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    const [refreshes, counts] = ['POST /auth/refresh', 'GET /documents/counts'].map(
      name => network.calls(name).length
    );

    server.clock.advance(16 * MINUTE);
    await pull();
    await waitFor(() => expect(network.calls('GET /documents/counts')).toHaveLength(counts + 2));
    await waitFor(() =>
      expect(network.calls('GET /stamp-quota').at(-1).headers).toEqual(
        network.calls('GET /documents/counts').at(-1).headers
      )
    );
    expect(network.calls('POST /auth/refresh')).toHaveLength(refreshes + 1);

    await saveDraft({ id: 'kept', savedAt: '2027' });
    await (
      await server.signIn(AGUS)
    ).post('/auth/password', {
      currentPassword: backstage.SEED_PASSWORD,
      newPassword: NEW_PASSWORD
    });
    await pull();
    await see('Your session has ended. Sign in again.');
    expect(currentUrl()).toBe('/sign-in');
    expect(await storedOnDevice()).toContain('kept');
  });

  test('survives a refresh whose answer is lost, and a restart after it', async () => {
    await seedOffice();
    network.dropAnswer('POST /auth/refresh');
    await startApp({ as: AGUS });
    await see('Needs a connection');
    await startApp();
    await seeCount('To sign 0');
  });

  test('a password that comes of age meanwhile takes the user to Change password', async () => {
    await seedOffice();
    network.refuse('GET /documents/counts', 'password_change_required');
    await startApp({ as: AGUS });
    await see(/more than six months old/);
    expect(router.canGoBack()).toBe(false);
  });

  test('signing out warns of drafts, and leaves only preferences on the device', async () => {
    const { send } = await seedOffice();
    await send({ title: 'Lease' });
    await startApp({ as: AGUS, url: '/documents' });
    await see('Lease');
    await waitFor(async () => expect(await storedOnDevice()).toContain('Lease'));
    await saveDraft({ id: 'unsent', savedAt: '2027' });
    await files.write('downloads/copy', new Uint8Array([1]));

    await openFromDrawer('Settings');
    await press('Dark', 'radio');
    await press('Indonesia', 'radio');
    await press('Keluar');
    await see('1 draf yang belum dikirim akan dihapus.');
    await press('Keluar');
    await see('Masuk');

    await waitFor(async () =>
      expect(await storedOnDevice()).not.toMatch(/Lease|unsent|Agus|Nusantara/)
    );
    expect(await storedOnDevice()).toContain('dark');
    expect(globalThis.phone.keychain.size).toBe(0);
    expect(await files.has('downloads/copy')).toBe(false);
    const [{ body }] = network.calls('POST /auth/logout');
    expect((await server.api.post('/auth/refresh', body)).status).toBe(401);
  });
});

describe('companies', () => {
  test('a late answer for the old company never shows in the new one', async () => {
    const { send, companyId } = await seedOffice();
    await send({ title: 'Lease' });
    const other = await server.seed.company('CV Sinar Baru');
    await server.seed.member(other.id, { email: AGUS, role: 'viewer' });
    await startApp({ as: AGUS, companyId });
    await seeCount('Waiting on others 1');
    const release = network.delay('GET /documents', { afterServer: true });
    await press(/Waiting on others/);
    expect(currentUrl()).toBe('/documents?status=waiting');
    await waitFor(() => expect(network.calls('GET /documents')).toHaveLength(1));

    await press('Open menu');
    await press(/Switch company/);
    await press(/CV Sinar Baru/);
    await seeCount('Waiting on others 0');
    expect(router.canGoBack()).toBe(false);
    await release();
    await openFromDrawer('Documents');
    await see('No documents yet');
    expect(network.calls('GET /documents').at(-1).headers['X-Company-Id']).toBe(other.id);
    await waitFor(async () =>
      expect(await storedOnDevice()).not.toMatch(
        new RegExp(`Lease|"company\\\\",\\\\"${companyId}`)
      )
    );
  });

  test('a 403 shows the role message, a new role applies, and a removal leaves "No companies"', async () => {
    const { join, companyId } = await seedOffice();
    await join('sari@x.test', 'Sari', 'admin');
    const agus = await server.signIn(AGUS);
    const members = `/companies/${companyId}/members`;
    const { id } = (await agus.get(members)).body.items.find(({ fullName }) => fullName === 'Sari');
    await startApp({ as: 'sari@x.test' });
    await press('Add stamps');
    await agus.patch(`${members}/${id}`, { role: 'viewer' });
    await fillIn('Number of stamps', '5');
    await press('Add to quota');
    await see('Your role in this company does not allow this.');
    await see('PT Nusantara Jaya · Viewer');
    await press('Close');
    expect(button('Add stamps')).toBeNull();

    await agus.delete(`${members}/${id}`);
    await press(/Completed/);
    await see('No companies');
    await see('Ask an admin to invite sari@x.test.');
  });

  test('an admin invites, changes a role and removes, and a 409 says why not', async () => {
    await seedOffice();
    await startApp({ as: AGUS });
    await openFromDrawer('Members');
    await press('Invite member');
    await fillIn('Email', DEWI);
    await press('Send invitation');
    await see('This person is already a member.');
    await fillIn('Email', 'New@x.test');
    await press(/^Viewer/, 'radio');
    await press('Send invitation');
    await waitFor(() => expect(button('new@x.test')).toHaveTextContent(/Viewer.*Invited/));
    await press('new@x.test');
    await server.mailTo('new@x.test');

    await press('Remove from company');
    await press('Remove');
    await seeNo(/new@x.test/);

    await press(/Dewi Lestari/);
    await press(/^Sender/, 'radio');
    await press('Change role');
    await waitFor(() => expect(button('Dewi Lestari')).toHaveTextContent(/Sender/));

    await press(/Agus Pratama \(you\)/);
    await press(/^Signer/, 'radio');
    await press('Change role');
    await see('A company needs at least one admin.');
  });

  test('an admin adds stamps from Home and finds them in the ledger', async () => {
    await seedOffice();
    await startApp({ as: AGUS });
    await press('Add stamps');
    await fillIn('Number of stamps', '1.5');
    await press('Add to quota');
    await see(/Enter a whole number/);
    await fillIn('Number of stamps', '1.000');
    await press('Add to quota');
    await seeCount('Stamps remaining 1,000');
    await press('Stamp ledger');
    await see('Added by Agus Pratama');
    await see('+1,000');
  });
});

test('a screen that cannot draw its data offers another try', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/members' });
  await see('Dewi Lestari');
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const members = { queryKey: companyKey('members') };
  await act(async () =>
    queryClient.setQueriesData(members, { pages: [{ items: [{}] }], pageParams: [null] })
  );
  await see('Something went wrong. Try again.');
  report.mockRestore();

  queryClient.removeQueries(members);
  await press('Try again');
  await screen.findByRole('button', { name: 'Open menu' });
});

test('offline, lists stay readable after a restart, and the app finds its way back', async () => {
  const { send } = await seedOffice();
  await send({ title: 'Lease' });
  await startApp({ as: AGUS, url: '/documents' });
  await see('Lease');
  await waitFor(async () => expect(await storedOnDevice()).toContain('Lease'));

  await network.goOffline();
  await startApp({ url: '/documents' });
  await see('Needs a connection');
  await see('Lease');
  await openFromDrawer('Members');
  await see('Not on this device yet');
  expect(button('Invite member')).toBeDisabled();

  await network.goOnline();
  await see('Dewi Lestari');
  await seeNo('Needs a connection');
  expect(button('Invite member')).toBeEnabled();
});
