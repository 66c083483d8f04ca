import * as camera from 'expo-camera';
import { Paths } from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import {
  act,
  backstage,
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
  server,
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
  await see('Why the last try was rejected');
  expect(button('Submit')).toBeDisabled();
  await press(/Selfie/);
  await press('Take photo');
  await press('Submit');
  await see('Pending');
});

test('offline disables Submit, and a correction after a lost answer is kept', async () => {
  await startApp({ as: 'sender@nusantara.test', url: '/signers/new' });
  await fillInBudi();
  await network.goOffline();
  await see('Needs a connection');
  expect(button('Submit')).toBeDisabled();
  await network.goOnline();

  network.dropAnswer('POST /signers');
  await press('Submit');
  await network.goOnline();
  await fillIn('Full name', 'Budi Santosa');
  await press('Submit');
  await see('Pending');
  await see('Budi Santosa');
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
  await screen.findByRole('img', { name: 'Selfie' });
  await press('Approve');
  await see('They will be able to sign under this name.');
  await press('Approve');
  await see('Reviewed and approved by an admin.');
});

/** Registers someone through the API, and answers with their record. */
async function registered(changes = {}, selfie = 'a face') {
  const photo = (text: string) => ({ bytes: Buffer.from(text), name: 'p.jpg', type: 'image/jpeg' });
  const parts = {
    fullName: 'Budi Santoso',
    email: 'budi@mitra.test',
    phone: '081234567890',
    nationalId: '0000000000000000',
    consent: 'true',
    idPhoto: photo('a card'),
    selfie: photo(selfie),
    ...changes
  };
  const sender = await server.signIn('sender@nusantara.test');
  return (await sender.post('/signers', backstage.multipart(Object.entries(parts)))).body;
}

test('a pasted list shows how each line was read, and invites those that are clear', async () => {
  await registered();
  await startApp({ as: 'sender@nusantara.test', url: '/signers' });
  await press('Invite by email');
  await press('Paste a list', 'tab');
  await fillIn(
    'Names and emails',
    'Nama\tEmail\nDewi\tdewi@x.test\nPak Budi\tbudi@mitra.test\nTono\ttono@x. id'
  );
  await see('Read as 2 people');
  await see('The email address is not clear');
  await press('Close');
  await press('Keep editing');
  await press('Invite 2 people');
  await see('Already in Signers');
  await press('Done');
  await see('Invited');
  expect((await server.mailTo('dewi@x.test')).text).toContain('/r/');
});

test('Add signer asks before it replaces a rejected record, and offers no Discard once submitted', async () => {
  await registered({ fullName: 'Budi Lama' }, 'reject:faces_differ');
  await startApp({ as: 'sender@nusantara.test', url: '/signers' });
  await press('Add signer');
  await fillInBudi();
  await press('Submit');
  await see('Replace this record?');
  expect(network.calls('POST /signers')).toHaveLength(0);

  const release = network.delay('POST /signers');
  await press('Replace');
  await see('Checking the photos…');
  await press('Back');
  await see('This was already submitted');
  await press('Stay');
  await release();
  await see('An admin still has to review this identity.');
});

test('trying again from Certificate holds the record’s name, not the account’s', async () => {
  const { id } = await registered({ fullName: 'Dodi Kusuma', email: 'signer@nusantara.test' });
  const admin = await server.signIn('admin@nusantara.test');
  await admin.post(`/signers/${id}/review`, {
    decision: 'reject',
    reason: 'Wrong NIK',
    keepPhotos: true
  });
  await startApp({ as: 'signer@nusantara.test', url: '/certificate' });
  await press('Verify my identity');
  await fillIn('National ID', '3171010101900002');
  await press(/I consent/, 'checkbox');
  await press('Submit');
  await see('An admin still has to review this identity.');
  expect((await admin.get(`/signers/${id}`)).body.fullName).toBe('Dodi Kusuma');
});

test('a reviewer is warned, cannot approve without the photos, and can delete the record', async () => {
  await registered({ fullName: 'Sari', email: 'sari@x.test' });
  await registered();
  await startApp({ as: 'admin@nusantara.test', url: '/signers' });
  network.refuse('GET /signers/:id/photos/selfie', 'not_found');
  await press(/Budi Santoso/);
  await see(/This number cannot be a national ID/);
  await see(/already has this national ID under: Sari/);
  await see('This could not be loaded');
  expect(button('Approve')).toBeDisabled();
  await press('Try again');
  const selfie = await screen.findByRole('img', { name: 'Selfie' });
  expect(button('Approve')).toBeEnabled();
  fireEvent(selfie, 'error');
  expect(button('Approve')).toBeDisabled();

  await press('Delete signer');
  await see('Delete Budi Santoso?');
  await press('Delete signer');
  await waitFor(() => expect(currentUrl()).toBe('/signers'));
  await seeNo('Budi Santoso');
});
