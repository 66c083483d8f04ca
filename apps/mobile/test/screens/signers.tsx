import * as camera from 'expo-camera';
import { Paths } from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import {
  act,
  button,
  currentUrl,
  filesIn,
  fillIn,
  fireEvent,
  network,
  openFromDrawer,
  press,
  screen,
  see,
  seedCompany,
  seeNo,
  startApp,
  waitFor
} from '../support';

beforeEach(async () => {
  const { join } = await seedCompany();
  for (const role of ['admin', 'sender', 'signer']) await join(role, role);
});

const cachedPhotos = () => filesIn(Paths.cache, 'Camera').length;

async function takePhotos(selfie = 'a face') {
  await press(/ID card photo/);
  await press('Take photo');
  jest.mocked(camera.lens).mockReturnValueOnce(selfie);
  await press(/Selfie/);
  await press('Take photo');
}

async function fillInBudi(nationalId = '3171 0101 9000 0001', selfie?: string) {
  await fillIn('Full name', 'Budi Santoso');
  await fillIn('Email', 'Budi@Mitra.test');
  await fillIn('Phone', '0812-3456-7890');
  await fillIn('National ID', nationalId);
  await takePhotos(selfie);
  await press(/consents/, 'checkbox');
}

test('acceptance check 3: a 15-digit national ID shows an inline error and Submit stays disabled', async () => {
  await startApp({ as: 'sender@nusantara.test' });
  await openFromDrawer('Signers');
  await see('No signers registered');
  await press('Add signer');

  await fillInBudi('317101019000001');
  await see('The national ID must be exactly 16 digits.');
  expect(button('Submit')).toBeDisabled();
  expect(network.calls('POST /signers')).toHaveLength(0);

  await fillIn('National ID', '3171.0101.9000.0001');
  await seeNo('The national ID must be exactly 16 digits.');
  await press('Submit');
  await see('An admin still has to review this identity.');
  expect(cachedPhotos()).toBe(0);

  await press('Done');
  await press(/Budi Santoso/);
  await see('+6281234567890');
  await see('••••••••••••0001');
  expect(screen.queryByRole('img', { name: 'Selfie' })).toBeNull();
});

test('a rejection shows its reason, and submitting again keeps what was typed', async () => {
  await startApp({ as: 'sender@nusantara.test', url: '/signers/new' });
  await fillInBudi(undefined, 'reject:selfie_not_live');
  await press('Submit');
  await see('Rejected');
  await see(/a photo of a print or a screen/);

  await press('Submit again');
  expect(button('Submit')).toBeDisabled();
  await takePhotos();
  await press('Submit');
  await see('Pending');
});

test('offline disables Submit, and a lost answer does not end in "already registered"', async () => {
  await startApp({ as: 'sender@nusantara.test', url: '/signers/new' });
  await fillInBudi();
  await network.goOffline();
  await see('Needs a connection');
  expect(button('Submit')).toBeDisabled();
  await network.goOnline();

  network.dropAnswer('POST /signers');
  await press('Submit');
  await network.goOnline();
  await press('Submit');
  await see('Pending');
  expect(network.calls('POST /signers')).toHaveLength(2);
});

test('a denied camera asks for the settings, and leaving asks before it discards', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener');
  jest.mocked(camera.permission).mockResolvedValue('denied');
  await startApp({ as: 'sender@nusantara.test', url: '/signers' });
  await press('Add signer');
  await press(/ID card photo/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Take photo')).toBeNull();

  jest.mocked(camera.permission).mockResolvedValue('granted');
  await act(async () => listen.mock.calls.at(-1)[1]('active'));
  await seeNo('Camera access is off');
  await takePhotos();
  await takePhotos();
  expect(cachedPhotos()).toBe(2);

  // Typing alone brings the error, since this field's keypad offers no way to leave it.
  fireEvent.changeText(screen.getByLabelText('National ID'), '3171');
  await see('The national ID must be exactly 16 digits.');

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('National ID')).toHaveDisplayValue('3171');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(currentUrl()).toBe('/signers'));
  expect(cachedPhotos()).toBe(0);
});

test('a member verifies their own identity, and an admin rejects and then approves it', async () => {
  await startApp({ as: 'signer@nusantara.test', url: '/certificate' });
  await press('Verify my identity');
  await fillIn('National ID', '3171010190000002');
  await takePhotos();
  await press(/I consent/, 'checkbox');
  await press('Submit');
  await press('Done');
  await waitFor(() => expect(currentUrl()).toBe('/certificate'));

  await startApp({ as: 'admin@nusantara.test', url: '/signers' });
  await press(/signer@nusantara.test/);
  await screen.findByRole('img', { name: 'ID card photo' });
  await screen.findByRole('img', { name: 'Selfie' });
  await press('Reject');
  await fillIn('Reason', 'The card is blurred');
  await press('Reject');
  await see('Rejected by an admin: The card is blurred');

  await press('Submit again');
  await fillIn('National ID', '3171010190000002');
  await takePhotos();
  await press(/consents/, 'checkbox');
  await press('Submit');
  await press('Review now');
  await press('Approve');
  await see('Reviewed and approved by an admin.');
});
