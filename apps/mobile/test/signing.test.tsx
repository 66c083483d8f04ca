import * as Haptics from 'expo-haptics';
import JailMonkey from 'jail-monkey';
import { currentUrl, network, press, screen, see, server, startApp } from './support';
import { AGUS, DEWI, enterMailedCode, readAndConfirm, seedOffice } from './support/signing';

const SIGN = 'POST /documents/:id/sign';
const felt = () => jest.mocked(Haptics.notificationAsync).mock.calls.flat();
const signingsOf = async (id: string) => {
  const { events } = (await (await server.signIn(AGUS)).get(`/documents/${id}`)).body;
  return events.filter(({ type }) => type === 'signed').length;
};

let office;
beforeEach(async () => void (office = await seedOffice()));

async function openAs(email: string, document = {}) {
  const { id } = await office.send(document);
  await startApp({ as: email, url: `/documents/${id}` });
  return id;
}

describe('the sign flow', () => {
  test('shows the document before it can be confirmed, and ends with the result', async () => {
    const showFile = network.delay('GET /documents/:id/file', { times: 2 });
    await office.send({ title: 'Another' });
    await openAs(DEWI);
    await press('Sign');
    await see('Read before you sign');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    await showFile();

    await press('Continue');
    await see('PT Nusantara Jaya');
    await see('Shown on page 1 of 1');
    await press('Confirm and sign');
    await enterMailedCode(DEWI);
    await see('Document signed');
    await press('See 1 more to sign');
    await see('Another');
    expect(screen.getByRole('tab', { name: 'To sign' })).toBeSelected();
    expect(felt()).toEqual(['success']);
  });

  test('asks the server what happened after a lost answer', async () => {
    const id = await openAs(DEWI);
    network.dropAnswer(SIGN);
    await readAndConfirm();
    const answer = network.delay('GET /documents/:id', { times: 9 });
    await enterMailedCode(DEWI);
    await see('Checking your signature');
    await answer();
    await see('Document signed');
    expect(await signingsOf(id)).toBe(1);
  });

  test('says so when the call never arrived, and tries again without a second code', async () => {
    const id = await openAs(DEWI);
    network.fail(SIGN);
    await readAndConfirm();
    await enterMailedCode(DEWI);
    await see(/nothing was signed/);
    expect(await signingsOf(id)).toBe(0);

    await press('Confirm and sign');
    await see('Document signed');
    expect(network.calls('POST /auth/otp/send')).toHaveLength(1);
  });

  test('gives the reason for a 403 and for a 409', async () => {
    const id = await openAs(DEWI);
    network.refuse(SIGN, 'role_forbidden');
    await readAndConfirm();
    await enterMailedCode(DEWI);
    await see('Your role in this company does not allow this.');

    const arrive = network.delay(SIGN);
    await press('Confirm and sign');
    await server.seed.cancel(office.agus, id);
    await arrive();
    await see('Not signed');
    await see('The sender cancelled this document.');
    expect(felt()).toEqual(['error', 'error']);
  });

  test('is blocked on a rooted device, with an explanation', async () => {
    jest.mocked(JailMonkey.isJailBroken).mockReturnValue(true);
    await openAs(DEWI);
    await press('Sign');
    await see(/rooted or jailbroken/);
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    await press('Got it');
    await see('Agus Pratama asks you to sign.');
  });
});

describe('Certificate', () => {
  const CITRA = { email: 'citra@nusantara.test', fullName: 'Citra Ayu' };

  async function register(details = {}) {
    await office.join(CITRA.email, CITRA.fullName, 'signer');
    return server.seed.signer({ companyId: office.companyId, ...CITRA, ...details });
  }

  test('takes a signer who has none to request one, then back to their document', async () => {
    await openAs(CITRA.email, { signerIds: [await register()] });
    await press('Sign');
    await see('No certificate');
    await press('Request certificate');
    await see('Active');
    await see('Serial number');
    await press('Continue to signing');
    await press('Continue');
    await press('Confirm and sign');
    await enterMailedCode(CITRA.email);
    await see('Document signed');
  });

  test('holds a request until the identity is verified, and lets nothing be signed', async () => {
    await openAs(CITRA.email, { signerIds: [await register({ verification: 'pending' })] });
    await press('Sign');
    await press('Request certificate');
    await see('Requested');
    await see('Your identity is being checked');
    expect(screen.queryByRole('button', { name: /Continue/ })).toBeNull();
  });

  test('renews one that has expired, under a new serial', async () => {
    await server.seed.signer({ companyId: office.companyId, ...CITRA, withCertificate: true });
    server.clock.advance(370 * 24 * 60 * 60 * 1000);
    await office.join(CITRA.email, CITRA.fullName, 'signer');
    await startApp({ as: CITRA.email, url: '/certificate' });
    await see('Expired');
    const serial = async () => (await see(/^([\dA-F]{4} ){3}/)).props.children;
    const expired = await serial();

    await press('Renew certificate');
    await see('Active');
    expect(await serial()).not.toBe(expired);
  });

  test('sends someone with no record to verify their identity', async () => {
    await startApp({ as: AGUS, url: '/certificate' });
    await press('Verify my identity');
    expect(currentUrl()).toBe('/signers/new?self=1');
  });

  test('takes over when the server refuses the certificate in the middle of signing', async () => {
    await openAs(DEWI);
    network.refuse(SIGN, 'certificate_required');
    await readAndConfirm();
    await enterMailedCode(DEWI);
    await see('Serial number');
  });
});
