import { PROOF_MINUTES, errorMessage } from '@esign/domain';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { refreshDocuments } from '@/api/documents';
import * as batchHooks from '@/screens/bulk-sign/use-batch';
import { NOT_BEGUN, writeProgress } from '@/screens/tutorial/progress';
import {
  act,
  askServer,
  button,
  currentUrl,
  DEWI,
  enrolBiometrics,
  enterMailedCode,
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
  await see('PT Nusantara Jaya');
  await see('3 documents');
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
  await see('6 of 7');
  await press('Skip');
  await see('2 of 3 signed');
});

test('the ticks outlast a preview and the help button, and a row that is not your turn says why', async () => {
  const { send, budi, dewi } = await seedInbox(3);
  await send({
    title: 'Annual budget',
    order: 'serial',
    signerIds: [budi.signerId, dewi.signerId]
  });
  await open();

  await see('Not your turn: waiting for Budi Santoso');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getAllByText('Agus Pratama · 1 page')).toHaveLength(4);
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

test('rows are live, an update renders only its own, and leaving midway asks and then stops', async () => {
  const { documents } = await seedInbox(12);
  await open();
  const releaseFirst = network.delay(BULK_SIGN);
  const releaseSecond = network.delay(BULK_SIGN);
  await signAll(12);
  await see('Signing your documents');

  const rowRendered = jest.spyOn(batchHooks, 'useBatchItem');
  await releaseFirst();
  await waitFor(() => expect(screen.getAllByText('Signed').length).toBe(5));
  const rendered = new Set(rowRendered.mock.calls.map(([, id]) => id));
  rowRendered.mockRestore();
  expect(rendered).toEqual(new Set(documents.slice(0, 10).map(({ id }) => id)));
  expect(rowOf(documents[5]).getByText('Signing')).toBeVisible();
  expect(rowOf(documents[10]).getByText('Waiting')).toBeVisible();

  await press('Back');
  await press('Keep signing');
  expect(currentUrl()).toBe('/bulk-sign');
  await press('Back');
  await press('Stop and leave');
  await waitFor(() => expect(currentUrl()).toBe('/'));
  await releaseSecond();
  await waitFor(async () => expect(await leftToSign()).toEqual(['Invoice 11', 'Invoice 12']));
  expect(network.calls(BULK_SIGN)).toHaveLength(2);
});

test('after a lost answer the app finds out what was signed, and a lost request can be retried with no new prompt', async () => {
  const { documents } = await seedInbox(6);
  await open();
  network.dropAnswer(BULK_SIGN);
  network.fail(BULK_SIGN);
  await signAll(6);

  await see('1 could not be signed');
  expect(screen.getAllByText('Signed')).toHaveLength(5);
  expect(rowOf(documents[5]).getByText(DROPPED)).toBeVisible();

  await press('Retry Invoice 6');
  await see('6 documents signed');
  expect(network.calls('POST /auth/otp/send')).toHaveLength(1);
  expect(await leftToSign()).toEqual([]);

  for (const { id } of documents) {
    const { events } = await askServer(`/documents/${id}`);
    expect(events.map(({ type }) => type)).toEqual(['sent', 'signed']);
  }
});

test('with the server out of reach nothing is called a failure until it is known', async () => {
  await seedInbox(7);
  await open();
  network.dropAnswer(BULK_SIGN);
  const reachAgain = network.fail(/^GET \/(health|documents\/.+)/, { times: Infinity });
  await signAll(7);

  await see('2 could not be signed · 5 still to be checked');
  expect(button('Retry 7 documents')).toBeDisabled();
  await network.goOffline();
  reachAgain();
  await network.goOnline();

  await see('5 of 7 signed');
  await seeNo('Not confirmed yet');
  expect(network.calls(BULK_SIGN)).toHaveLength(1);
  await press('Retry 2 documents');
  await see('7 documents signed');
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
