import { Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { companyKey, queryClient } from '@/api';
import { api } from '@/api/client';
import { isSecondTap } from '@/components/second-tap';
import { files } from '@/device/files';
import { readDrafts } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  AGUS,
  askServer,
  backstage,
  button,
  changePassword,
  currentUrl,
  filesIn,
  fillIn,
  fireEvent,
  keepDraft,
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
  await see('Your password is changed.');
  expect(router.canGoBack()).toBe(false);
});

test('a password change whose answer is lost is unconfirmed, until the server is reached', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/settings' });
  await press('Change password');
  network.refuse('POST /auth/password', 'internal_error');
  await changePassword(backstage.SEED_PASSWORD, NEW_PASSWORD);
  await see(/not confirmed yet/);
  expect(network.calls('POST /auth/login')).toEqual([]);

  network.dropAnswer('POST /auth/password');
  const reconnect = network.fail(/refresh|health/, { times: Infinity });
  await press('Change password');
  await see('Needs a connection');
  await see(/not confirmed yet/);
  reconnect();
  await network.goOffline();
  await network.goOnline();
  await see('Your password is changed.');
  await seeLabel('To sign 0');
});

test('the wrong current password that locks the account says until when', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/change-password' });
  for (let tries = 0; tries < 4; tries++)
    await server.api.post('/auth/login', { email: AGUS, password: 'wrong' });
  await changePassword('wrong', NEW_PASSWORD);
  await see(/locked.* Try again at \d\d:\d\d/);
});

test('a user corrects their name, and draws, redraws and erases a signature', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/settings' });
  await press(/Name and phone/);
  await fillIn('Full name', 'Agus P. Wibowo');
  await fillIn('Phone', '0811 222 3334');
  await press('Save');
  await see('Agus P. Wibowo');
  await see('+628112223334');

  async function draw(pad: string, ...points: number[][]) {
    await seeLabel('Signature');
    const [first, ...rest] = points.map(([x, y]) => ({ x, y }));
    const touches = [{ state: State.BEGAN, ...first }, { state: State.ACTIVE, ...first }, ...rest];
    await act(async () => fireGestureHandler(getByGestureTestId(`${pad}-pen`), touches));
  }
  await press(/Drawn signature/);
  await draw('signature', [10, 10], [20, 20]);
  await see('Draw it a little larger.');
  expect(button('Save signature')).toBeDisabled();
  await press('Clear: Signature');
  await draw('signature', [100, 300], [101, 301], [400.4, -30]);
  await press('Save signature');
  await see('Your signature is saved.');

  await press(/Drawn signature/);
  await draw('initials', [50, 50], [200, 200]);
  await press('Back');
  await press('Keep drawing');
  await press('Save signature');
  await press(/Drawn signature/);
  expect(JSON.stringify((await askServer('/me/drawn-signature')).drawn)).toBe(
    '{"signature":[[[100,300],[400,0]]],"initials":[[[50,50],[200,200]]]}'
  );

  await press('Use my typed name instead');
  await see(/^None yet/);
  expect(await askServer('/me/drawn-signature')).toEqual({ drawn: null });
});

test('a second tap does nothing to the sheet that the first one opened, and a tap elsewhere does', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/settings' });
  const tap = (name: string, pageY: number) => {
    const currentTarget = {
      getBoundingClientRect: () => ({ x: 0, y: pageY - 25, width: 390, height: 50 })
    };
    const control = screen.getAllByRole('button', { name }).at(-1);
    fireEvent.press(control, { currentTarget, nativeEvent: { pageX: 200, pageY } });
  };
  await see('Name and phone');
  tap('Name and phone', 200);
  tap('Close', 205);
  expect(button('Save')).not.toBeNull();
  tap('Close', 300);
  expect(button('Save')).toBeNull();

  await waitFor(() => expect(isSecondTap({ nativeEvent: { pageX: 200, pageY: 300 } })).toBe(false));
});

test('401s share one refresh, and a refused refresh returns to Sign-in', async () => {
  const { agus } = await seedOffice();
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

  await keepDraft(agus.userId, 'kept');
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

test('a token that has just expired does not make an upload go twice', async () => {
  await seedOffice();
  await startApp({ as: AGUS, url: '/settings' });
  await see(/^None yet/);
  server.clock.advance(16 * MINUTE);
  const now = jest.spyOn(Date, 'now').mockImplementation(() => server.clock.now().getTime());
  const upload = api.post('/documents', new FormData()).finally(() => now.mockRestore());
  await expect(upload).rejects.toMatchObject({ kind: 'refused' });
  expect(network.calls('POST /documents')).toHaveLength(1);
});

test('lists are still kept for offline use after the phone’s clock is set back', async () => {
  const { send } = await seedOffice();
  await send({ title: 'Lease' });
  const now = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 5 * MINUTE);
  await startApp({ as: AGUS, url: '/documents' });
  await waitFor(async () => expect(await storedOnDevice()).toContain('Lease'));
  now.mockRestore();
  await send({ title: 'Invoice' });
  await queryClient.invalidateQueries();
  await waitFor(async () => expect(await storedOnDevice()).toContain('Invoice'));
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

test('signing out warns of drafts, and leaves only preferences and others’ drafts', async () => {
  const { send, agus, dewi } = await seedOffice();
  await send({ title: 'Lease' });
  await startApp({ as: AGUS, url: '/documents' });
  await see('Lease');
  await waitFor(async () => expect(await storedOnDevice()).toContain('Lease'));
  await keepDraft(agus.userId, 'unsent');
  await keepDraft(dewi.userId, 'hers');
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
  expect(await readDrafts(dewi.userId)).toHaveLength(1);
  expect(filesIn(Paths.document, 'drafts')).toEqual([expect.stringContaining('hers')]);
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
