import { PROOF_MINUTES, errorMessage } from '@esign/domain';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { FlatList } from 'react-native';
import { detail } from '@/lang/en';
import { refreshDocuments } from '@/api/documents';
import { NOT_BEGUN, writeProgress } from '@/screens/tutorial/progress';
import {
  act,
  askServer,
  button,
  currentUrl,
  DEWI,
  enrolBiometrics,
  enterMailedCode,
  fillIn,
  find,
  fireEvent,
  restart,
  redrawnBy,
  seeLabel,
  storedOnDevice,
  backstage,
  network,
  press,
  screen,
  see,
  seedOffice,
  seeNo,
  server,
  startApp,
  waitFor,
  within
} from '../support';

const BULK_SIGN = 'POST /documents/bulk-sign';
const SETTLE = 'POST /documents/settle-signing';
const DROPPED = 'The connection dropped before this was signed.';

/** Dewi, who has seen the tutorial, with this many documents waiting. The list is newest first. */
async function seedInbox(count: number) {
  const office = await seedOffice();
  await writeProgress(office.dewi.userId, { ...NOT_BEGUN, seen: true });
  const documents = [];
  for (let number = count; number >= 1; number -= 1) {
    server.clock.advance(10);
    documents.unshift(await office.send({ title: `Invoice ${number}` }));
  }
  return { ...office, documents };
}

const open = () => startApp({ as: DEWI, url: '/bulk-sign' });
const rowOf = ({ id }) => within(screen.getByTestId(`batch-row-${id}`));

async function signAll(count: number) {
  await press('Select all');
  await press(`Sign ${count} documents`);
  await press('Confirm and sign');
  await enterMailedCode(DEWI);
}

async function leftToSign() {
  const { body } = await (await server.signIn(DEWI)).get('/documents?status=to_sign');
  return body.items.map(({ title }) => title);
}

test('acceptance check 7: bulk signing, with one biometric prompt and one document cancelled meanwhile', async () => {
  const { agus, documents } = await seedInbox(3);
  await enrolBiometrics(DEWI);
  await startApp({ url: '/bulk-sign' });
  jest.mocked(authenticateAsync).mockClear();
  await press('Select all');

  await server.seed.cancel(agus, documents[1].id);
  await act(refreshDocuments);
  await press('Sign 3 documents');
  await see(/PT Nusantara Jaya/);
  await see('You have not opened or compared 3 of 3 documents.');
  await press('Confirm and sign');

  await see('2 of 3 signed');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(rowOf(documents[0]).getByText('Signed')).toBeVisible();
  expect(rowOf(documents[2]).getByText('Signed')).toBeVisible();
  expect(rowOf(documents[1]).getByText(errorMessage('document_cancelled', 'en'))).toBeVisible();
  expect(rowOf(documents[1]).getByText('Retrying will not help.')).toBeVisible();
  expect(button(/Retry/)).toBeNull();
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
  expect(await leftToSign()).toEqual([]);

  await press('What can I do?');
  await see('If it is still needed, ask Agus Pratama to send it again.');
  await press('Open document');
  expect(currentUrl()).toBe(`/documents/${documents[1].id}`);
});

test('the ticks outlast a preview, the help button and a restart, and a row that cannot be ticked says why', async () => {
  const { send, agus, budi, dewi, documents } = await seedInbox(3);
  await send({
    title: 'Annual budget',
    order: 'serial',
    signerIds: [budi.signerId, dewi.signerId]
  });
  const halfSigned = await send({ order: 'serial', signerIds: [dewi.signerId, budi.signerId] });
  await server.seed.sign(dewi, halfSigned.id);
  await open();

  await see('You have signed: waiting for Budi Santoso');
  expect(screen.getAllByText('Not your turn: waiting for Budi Santoso')).toHaveLength(1);
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getAllByText('Agus Pratama · 1 page')).toHaveLength(5);
  await press(/Invoice 1/, 'checkbox');
  await see('1 selected');
  expect(network.calls('GET /documents')).toHaveLength(2);

  await press('Preview Invoice 2');
  await press('Next document');
  await see('3 of 3 · Agus Pratama · 1 page');
  await press('Include in this batch', 'checkbox');
  await press('Close preview');
  await press('How bulk signing works');
  await press('Skip');

  await see('2 selected');
  await press(/Invoice 2/, 'checkbox');
  await waitFor(async () =>
    expect(await storedOnDevice()).toMatch(/Invoice 1[^[]*Invoice 3[^[]*Invoice 2/)
  );
  await server.seed.cancel(agus, documents[1].id);
  await restart();
  await see('Unticked: no longer waiting for you');

  await find('Sign 2 documents');
  for (const name of [/Invoice 1/, /Invoice 3/])
    expect(screen.getByRole('checkbox', { name })).toBeChecked();

  await network.goOffline();
  expect(button('Sign 2 documents')).toBeDisabled();
  await see('Needs a connection');
});

test('Select all takes the first 50, and the rest follow in another batch', async () => {
  await seedInbox(52);
  await open();
  await press('Select all');
  await see(/A batch holds 50 documents/);
  await fillIn('Search documents', 'invoice 51');
  await press('Preview Invoice 51');
  expect(await screen.findByRole('checkbox', { name: /A batch holds 50/ })).toBeDisabled();
  await press('Close preview');
  await press('Sign 50 documents');
  await press('Confirm and sign');
  await enterMailedCode(DEWI);

  await see('50 documents signed');
  expect(network.calls('POST /auth/otp/send')).toHaveLength(1);
  expect(await leftToSign()).toEqual(['Invoice 51', 'Invoice 52']);
  await press('Sign more documents');
  await press('Select all');
  await see('2 selected');
});

test('search narrows Select all, and the preview keeps its zoom, rejects, and tells what has ended', async () => {
  const { send, agus } = await seedInbox(1);
  const leases = [];
  for (const title of ['Lease C', 'Lease B', 'Lease A']) {
    server.clock.advance(10);
    leases.unshift(await send({ title, note: `About ${title}` }));
  }
  await open();
  await see('“About Lease A”');
  expect(screen.getAllByText(/^Expires/)).toHaveLength(4);
  await fillIn('Search documents', 'lease');
  await find(/Compare 3 documents/);
  await press('Select all');

  await press('Preview Lease A');
  expect(screen.getAllByText('“About Lease A”')).toHaveLength(2);
  await press('Zoom in');
  await seeLabel(/FAKTUR/);
  await server.seed.cancel(agus, leases[1].id);
  await press('Next document');
  await see('This can no longer be signed');
  await find('Zoom out');
  expect(button('Reject')).toBeNull();

  await press('Next document');
  await press('Reject');
  await fillIn(detail.reason, 'The rent is wrong');
  await press(detail.rejectConfirm);
  await see(/The rent is wrong/);
  await press('Close preview');
  await press('Sign 1 document');
  await see('You have opened or compared every document.');
});

test('alike documents show only what differs, and count as compared once that has been seen', async () => {
  const { send } = await seedInbox(0);
  const ids = {};
  // Medan, which has an extra clause, heads the list, and must not become the one to read.
  for (const name of ['Gayo', 'Lombok', 'Bali', 'Medan']) {
    server.clock.advance(10);
    ids[name] = (await send({ title: name, pdf: await backstage.demoPdf(name) })).id;
  }
  await open();
  network.refuse('POST /documents/compare', 'internal_error');
  await press(/Compare 4 documents/);
  await see('4 to read in full');

  const mend = network.refuse(`GET /documents/${ids.Medan}/pages/1`, 'internal_error');
  await press('Try again');
  await see('3 documents are alike');
  await see('1 document has lines added or removed');
  await see('A difference on page 1 could not be shown.');
  mend();

  const list = () => screen.UNSAFE_getByType(FlatList).props;
  expect(
    list()
      .data.filter(row => row.kind === 'alone')
      .map(row => row.document.title)
  ).toEqual(['Gayo']);
  expect(list().data.filter(row => row.difference?.kind === 'added')).toMatchObject([
    { document: { title: 'Medan' }, difference: { text: expect.stringContaining('10 (sepuluh)') } }
  ]);

  // Jest lays nothing out, so the test says what is in view.
  const frame = { layout: { width: 390, height: 800 } };
  fireEvent(screen.getByTestId('differences'), 'layout', { nativeEvent: frame });
  const inView = list().data.filter(row => row.document.id === ids.Medan);
  await act(async () =>
    list().viewabilityConfigCallbackPairs[0].onViewableItemsChanged({
      viewableItems: inView.map(({ id }) => ({ key: id }))
    })
  );
  await press('Read this one in full: Bali');
  await seeLabel(/^Page 1 of .*PERJANJIAN/);
  await press('Close preview');
  await see('Opened');
  expect(screen.queryByText('Compared')).toBeNull();
  await press('Retry');
  await see('Compared');

  await press(/Rp1.750.000.000.*The first says: .*Rp1.200.000.000/);
  await see(/^2 of 4/);
  await press('Close preview');
  await press('Select all');
  await press('Sign 4 documents');
  await see('You have not opened or compared 2 of 4 documents.');
});

/** Lets the app's latest call reach the server behind the app's back, for the first few documents. */
async function landLate(count?: number) {
  const { body } = network.calls(BULK_SIGN).at(-1);
  await (
    await server.signIn(DEWI)
  ).post('/documents/bulk-sign', { ...body, documentIds: body.documentIds.slice(0, count) });
}

test('rows follow the one open call, and Stop and leave ends it, with Home’s count following', async () => {
  const { documents } = await seedInbox(8);
  await open();
  network.delay(BULK_SIGN);
  await signAll(8);
  await see('Signing your documents');
  expect(button('How bulk signing works')).toBeNull();

  const redrawn = await redrawnBy(async () => {
    await landLate(2);
    await see('Signed');
  });
  expect(redrawn.filter(words => /^Invoice/.test(words))).toEqual([
    'Invoice 1',
    'Invoice 2',
    'Invoice 3'
  ]);
  expect(rowOf(documents[2]).getByText('Signing')).toBeVisible();
  expect(rowOf(documents[3]).getByText('Waiting')).toBeVisible();

  await press('Back');
  await press('Keep signing');
  expect(currentUrl()).toBe('/bulk-sign');
  const settle = network.delay(SETTLE);
  await press('Back');
  await press('Stop and leave');
  await see('6');
  await landLate(5);
  await settle();
  await see('3');
  await landLate();
  expect(await leftToSign()).toEqual(['Invoice 6', 'Invoice 7', 'Invoice 8']);
  expect(network.calls(BULK_SIGN)).toHaveLength(1);
});

test('a request is called lost only once it cannot land, and a fast clock costs no second code', async () => {
  server.clock.advance(-15 * 60_000);
  const { documents } = await seedInbox(2);
  await open();
  network.fail(BULK_SIGN);
  await signAll(2);
  await see('2 could not be signed');
  expect(rowOf(documents[1]).getByText(DROPPED)).toBeVisible();
  await landLate();
  expect(await leftToSign()).toHaveLength(2);

  network.refuse(BULK_SIGN, 'server_busy', { retryAfter: 1 });
  network.dropAnswer(BULK_SIGN);
  await press('Retry 2 documents');
  await see('2 documents signed');
  expect(network.calls('POST /auth/otp/send')).toHaveLength(1);
  for (const { id } of documents) {
    const { events } = await askServer(`/documents/${id}`);
    expect(events.map(({ type }) => type)).toEqual(['sent', 'signed']);
  }
});

test('a call that lands after the connection was cut is never called a failure', async () => {
  await seedInbox(5);
  await open();
  network.fail(BULK_SIGN);
  const reachAgain = network.fail(/health|settle-signing/, { times: Infinity });
  await signAll(5);

  await see('5 still to be checked');
  expect(screen.getAllByText('Not confirmed yet')).toHaveLength(5);
  expect(screen.queryByText(/0 of 5|Not signed|Retry/)).toBeNull();
  await network.goOffline();
  await landLate();
  reachAgain();
  await network.goOnline();

  await see('5 documents signed');
  await seeNo('Not confirmed yet');
  expect(network.calls(BULK_SIGN)).toHaveLength(1);
});

test('a certificate that is refused leads to Renew, and then to Retry', async () => {
  await seedInbox(2);
  await open();
  network.refuse(BULK_SIGN, 'certificate_required');
  await signAll(2);
  await press('What can I do?');
  await press('Renew certificate');
  expect(currentUrl()).toBe('/certificate');
  await press('Back');
  await press('Retry 2 documents');
  await see('2 documents signed');
});

test('a proof that has run out takes one more prompt, which covers every retry', async () => {
  await seedInbox(2);
  await open();
  const release = network.delay(BULK_SIGN);
  await signAll(2);
  await see('Signing your documents');
  server.clock.advance((PROOF_MINUTES + 1) * 60_000);
  await release();

  await see(errorMessage('proof_invalid', 'en'));
  await press('Retry Invoice 1');
  await enterMailedCode(DEWI);
  await see('1 of 2 signed');
  await press('Retry Invoice 2');
  await see('2 documents signed');
  expect(network.calls('POST /auth/otp/send')).toHaveLength(2);
});
