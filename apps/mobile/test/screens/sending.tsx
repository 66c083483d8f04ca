import { readDrafts } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  askServer,
  button,
  fillIn,
  fillToReview,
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

const sentTitles = async () => (await askServer('/documents')).items.map(item => item.title);

test('acceptance check 8, stamp quota: two stamps with one left block Send with the quota message', async () => {
  await server.seed.stamps(office.agus, 1);
  await fillToReview({ ...LEASE, stamps: 2 });
  await press('Send');
  await see(/Not enough stamps: this document needs 2, and the company has 1 left/);
  expect(network.calls('POST /documents')).toEqual([]);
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

  const release = network.delay('POST /documents', { afterServer: true });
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
  expect(network.calls('POST /documents')).toHaveLength(1);
});

test('a send that never arrived can be repeated, and one whose answer was lost is found after a restart', async () => {
  await fillToReview();
  network.fail('POST /documents');
  await press('Send');
  await see(/We could not confirm that this was sent/);
  await network.goOffline();
  expect(await sentTitles()).toEqual([]);

  network.dropAnswer('POST /documents');
  const answer = network.delay('GET /documents/by-key/:key', { times: Infinity });
  await network.goOnline();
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
  network.dropAnswer('POST /documents');
  const answer = network.delay('GET /documents/by-key/:key', { times: Infinity });
  await press('Send');
  await see(/We could not confirm that this was sent/);
  await press(/Lease/);
  await fillIn('Title', 'Lease, corrected');
  await press(/All steps/);
  await press('5. Review and send');
  await press('Send');
  await waitFor(() => expect(network.calls('POST /documents')).toHaveLength(2));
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
  network.refuse('POST /documents', 'storage_full');
  await press('Send');
  await see(/run out of disk space/);

  network.refuse('POST /documents', 'invalid_input', {
    fields: { 'signers.1.signerId': 'Identity rejected.' }
  });
  await press('Send');
  await see('Identity rejected.');
  await press('Remove Budi Santoso');
  await seeNo('Identity rejected.');
  expect((await readDrafts())[0]).toMatchObject({ step: 'signers', unanswered: null });
});

test('an admin who is short of stamps adds them without leaving the review', async () => {
  await fillToReview({ ...LEASE, stamps: 1 });
  await press('Add stamps');
  await fillIn('Number of stamps', '1');
  await press('Add to quota');
  await seeNo(/Not enough stamps/);
  await press('Send');
  await sentDocumentId();
});

test('the progress of an upload renders nothing but itself', async () => {
  await fillToReview();
  network.delay('POST /documents');
  await press('Send');
  await waitFor(() => expect(network.calls('POST /documents')).toHaveLength(1));
  const [upload] = network.calls('POST /documents');
  expect(await redrawnBy(() => upload.move(0.25))).toEqual([expect.stringContaining('25%')]);
});
