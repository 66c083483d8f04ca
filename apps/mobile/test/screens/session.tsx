import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { companyKey, queryClient } from '@/api';
import { files } from '@/device/files';
import { saveDraft } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  AGUS,
  backstage,
  button,
  changePassword,
  currentUrl,
  fillIn,
  fireEvent,
  network,
  NEW_PASSWORD,
  openFromDrawer,
  press,
  screen,
  see,
  seedOffice,
  seeLabel,
  seeNo,
  server,
  startApp,
  storedOnDevice,
  waitFor
} from '../support';

const MINUTE = 60_000;

test('a password change checks its rules live, and shows a 422 beside its field', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/settings' });
  await press('Change password');
  await fillIn('New password', 'Abc1');
  await seeLabel('A digit: met');
  await seeLabel('At least 8 characters: not met');

  await changePassword(NEW_PASSWORD, NEW_PASSWORD, 'other');
  await see('The new password must differ from the current one.');
  await see('The two passwords differ.');
  await changePassword('wrong', NEW_PASSWORD);
  await see('This password is wrong.');
  await changePassword(backstage.SEED_PASSWORD, NEW_PASSWORD);
  await seeLabel('To sign 0');
  expect(router.canGoBack()).toBe(false);
});

test('401s share one refresh, and a refused refresh returns to Sign-in', async () => {
  await seedOffice();
  await startApp({ as: AGUS });
  await seeLabel('Stamps remaining 0');
  const pull = () => act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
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
  await seeLabel('To sign 0');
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
