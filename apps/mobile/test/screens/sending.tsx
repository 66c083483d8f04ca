import { readDrafts } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  askServer,
  backstage,
  button,
  choosePdfs,
  goToStep,
  openWizard,
  BUDI,
  DEWI,
  fillIn,
  fillToReview,
  find,
  fireEvent,
  LEASE,
  network,
  officeInEachTest,
  press,
  redrawnBy,
  restart,
  screen,
  see,
  seeNo,
  sentDocumentId,
  server,
  waitFor
} from '../support';

const office = officeInEachTest();

const SEND = /^POST \/(documents|uploads\/.*\/send)$/;
const WITHDRAW = 'POST /documents/by-key/:key/withdraw';

const sentTitles = async () => (await askServer('/documents')).items.map(item => item.title);

test('acceptance check 8, stamp quota: two stamps with one left block Send with the quota message', async () => {
  await server.seed.stamps(office.agus, 1);
  await fillToReview({ ...LEASE, stamps: 2 });
  await press('Send');
  await see(/Not enough stamps: this document needs 2, and the company has 1 left/);
  expect(network.calls(SEND)).toEqual([]);
  expect(button('Add stamps')).toBeEnabled();

  await press(/Duty stamps/);
  await press('Stamp 2', 'radio');
  await press('Remove stamp');
  await press('Next');
  await press('Send');
  expect((await askServer(`/documents/${await sentDocumentId()}`)).stamps).toHaveLength(1);
});

test('it needs a connection, shows its progress, and a double tap sends once', async () => {
  await fillToReview();
  await network.goOffline();
  await waitFor(() => expect(screen.getAllByText('Needs a connection').length).toBe(2));
  await network.goOnline();

  const release = network.delay(SEND, { afterServer: true });
  const send = await screen.findByRole('button', { name: 'Send', disabled: false });
  await act(async () => {
    fireEvent.press(send);
    fireEvent.press(send);
  });
  await see('Preparing the document for its signers');
  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({
    now: 100
  });
  await release();
  await sentDocumentId();
  expect(network.calls(SEND)).toHaveLength(1);
});

test('a send that never arrived can be repeated, and one whose answer was lost is found after a restart', async () => {
  await fillToReview();
  network.fail(SEND);
  await press('Send');
  await see(/We could not confirm that this was sent/);
  await network.goOffline();
  expect(await sentTitles()).toEqual([]);

  network.dropAnswer(SEND);
  await network.goOnline();
  await see('The connection broke, and it was not sent.');
  const answer = network.delay(WITHDRAW, { times: Infinity });
  await press('Send');
  await waitFor(async () => expect(await sentTitles()).toEqual(['Lease']));
  await see(/We could not confirm that this was sent/);

  await restart();
  await see(/We could not confirm that this was sent/);
  await answer();
  await sentDocumentId();
  expect(await sentTitles()).toEqual(['Lease']);
  expect(await readDrafts()).toEqual([]);
});

test('a draft edited after a lost answer makes no second document unless its sender asks for one', async () => {
  await fillToReview();
  network.dropAnswer(SEND);
  const answer = network.delay(WITHDRAW, { times: Infinity });
  await press('Send');
  await see(/We could not confirm that this was sent/);
  await press(/Lease/);
  await fillIn('Title', 'Lease, corrected');
  await goToStep(5);
  await press('Send');
  await answer();
  await see('This document was already sent');
  expect(await sentTitles()).toEqual(['Lease']);

  await press('Keep my changes as a new draft');
  await press('Send');
  await sentDocumentId();
  expect(await sentTitles()).toEqual(['Lease, corrected', 'Lease']);
});

test('a field that the server refuses is shown in its own step, and any other refusal beside Send', async () => {
  await fillToReview({ title: 'Lease', signers: ['Dewi Lestari', 'Budi Santoso'] });
  network.refuse(SEND, 'storage_full');
  await press('Send');
  await see(/run out of disk space/);

  network.refuse(SEND, 'invalid_input', {
    fields: { 'signers.1.signerId': 'Identity rejected.' }
  });
  await press('Send');
  await see('Identity rejected.');
  await press('Remove Budi Santoso');
  await seeNo('Identity rejected.');
  expect((await readDrafts())[0]).toMatchObject({
    step: 'signers',
    documents: [{ unanswered: null }]
  });
});

test('an admin who is short of stamps adds them without leaving the review', async () => {
  await fillToReview({ ...LEASE, stamps: 1 });
  await see(/Not enough stamps/);
  await press('Add stamps');
  await fillIn('Number of stamps', '1');
  await press('Add to quota');
  await seeNo(/Not enough stamps/);
  await press('Send');
  await sentDocumentId();
});

test('a file that the server does not hold is uploaded at Send, and Stop then leaves nothing in doubt', async () => {
  network.refuse('POST /uploads', 'upload_allowance_exceeded');
  await fillToReview();
  const arrive = network.delay(SEND);
  await press('Send');
  await waitFor(() => expect(network.calls('POST /documents')).toHaveLength(1));
  const [upload] = network.calls('POST /documents');
  await act(() => new Promise(settled => setTimeout(settled, 50)));
  expect(await redrawnBy(() => upload.move(0.12))).toEqual([expect.stringContaining('12%')]);

  await press('Stop');
  await see('Stopped. It was not sent.');
  expect((await readDrafts())[0].documents).toMatchObject([{ unanswered: null }]);
  await arrive();

  await press('Send');
  await sentDocumentId();
  expect(await sentTitles()).toEqual(['Lease']);
});

test('Stop says so when it comes too late', async () => {
  await fillToReview();
  network.delay(SEND, { afterServer: true });
  await press('Send');
  await waitFor(async () => expect(await sentTitles()).toEqual(['Lease']));
  await press('Stop');
  await see('Too late to stop');
  await press('Open the sent document');
  await sentDocumentId();
});

test('after a 500, a changed expiry and a lost answer, the one document that was made is opened', async () => {
  await fillToReview();
  network.refuse(SEND, 'internal_error');
  await press('Send');
  await waitFor(() => expect(network.calls(WITHDRAW)).toHaveLength(1));
  await press('7 days', 'radio');
  network.dropAnswer(SEND);
  await press('Send');
  await waitFor(async () => expect(await sentTitles()).toEqual(['Lease']));
  await network.goOffline();
  await network.goOnline();

  const { expiresAt } = await askServer(`/documents/${await sentDocumentId()}`);
  expect(Date.parse(expiresAt) - Date.now()).toBeLessThan(8 * 86_400_000);
  expect(await sentTitles()).toEqual(['Lease']);
});

test('a lot guesses no signer, checks the quota as a whole, and sends each once through a failure and a restart', async () => {
  await office.register('Citra Ayu');
  await office.register('Citra Ayu', { email: 'citra.ayu@x.test' });
  await server.seed.stamps(office.agus, 2);
  const contractOf = (name: string) => backstage.contractPdf('Dewi Lestari', name);
  await openWizard();
  await choosePdfs({
    'Budi.pdf': await contractOf('Budi Santoso'),
    'Citra.pdf': await contractOf('Citra Ayu'),
    'notes.pdf': Buffer.from('Not a contract'),
    'Eko.pdf': await contractOf('Eko Prasetyo')
  });
  await see('notes.pdf');
  await see('3 documents');
  await press('Next');
  await see(/In 3 of 3 files/);
  await press(/Dewi Lestari/, 'checkbox');
  await press(/^Continue with/);
  await goToStep(4);
  await press('1', 'radio');
  await press('Next');

  await see(/these documents need 3, and the company has 2 left/);
  expect(button(/^Send/)).toBeNull();
  for (const [why, person] of [
    [/More than one registered signer/, /citra.ayu@x.test/],
    [/names no other registered signer/]
  ]) {
    await press('Open the next one');
    await see(why);
    await press('Choose its signer');
    if (person) await press(person, 'checkbox');
    await press(/^Continue with/);
    await press('Done');
  }

  await press('Send 3 documents');
  await find('Send 3 documents');
  expect(network.calls(SEND)).toEqual([]);

  await server.seed.stamps(office.agus, 1);
  network.refuse(SEND, 'storage_full');
  network.delay(SEND, { afterServer: true });
  await press('Send 3 documents');
  await waitFor(async () => expect(await sentTitles()).toEqual(['Citra']));
  network.refuse(SEND, 'storage_full');
  await restart();
  await see('2 of 3 sent');
  await see(/run out of disk space/);
  await press('Retry Budi');
  await see('3 of 3 sent');

  const { items } = await askServer('/documents');
  const sent = await Promise.all(items.map(({ id }) => askServer(`/documents/${id}/choices`)));
  expect(
    sent
      .map(({ title, signers, stamps }) => [
        title,
        signers.map(({ email }) => email),
        stamps.length
      ])
      .sort()
  ).toEqual([
    ['Budi', [DEWI, BUDI], 1],
    ['Citra', [DEWI, 'citra.ayu@x.test'], 1],
    ['Eko', [DEWI], 1]
  ]);
  await waitFor(async () => expect(await readDrafts()).toEqual([]));
});
