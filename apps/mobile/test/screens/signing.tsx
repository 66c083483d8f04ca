import * as Haptics from 'expo-haptics';
import JailMonkey from 'jail-monkey';
import { BackHandler, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { certificate } from '@/lang/en';
import {
  act,
  AGUS,
  askServer,
  button,
  currentUrl,
  DEWI,
  enterMailedCode,
  find,
  network,
  officeInEachTest,
  press,
  readAndConfirm,
  screen,
  see,
  server,
  startApp,
  storedOnDevice,
  waitFor
} from '../support';

const SIGN = 'POST /documents/:id/sign';
const felt = () => jest.mocked(Haptics.notificationAsync).mock.calls.flat();
const signingsOf = async (id: string) => {
  const { events } = await askServer(`/documents/${id}`);
  return events.filter(({ type }) => type === 'signed').length;
};

const office = officeInEachTest();

async function openAs(email: string, document = {}) {
  const { id } = await office.send(document);
  await startApp({ as: email, url: `/documents/${id}` });
  return id;
}

describe('the sign flow', () => {
  test('shows the document before it can be confirmed, and ends with the result', async () => {
    const showFile = network.delay('GET /documents/:id/pages/1', { times: 9 });
    await office.send({ title: 'Another' });
    await openAs(DEWI, { note: 'On last year’s terms' });
    await press('Sign');
    await see('Read before you sign');
    expect(button('Continue')).toBeDisabled();
    await showFile();

    await press('Continue');
    await see('PT Nusantara Jaya');
    await see('Shown on page 1 of 1');
    await see('On last year’s terms');
    await press('Confirm and sign');
    await enterMailedCode(DEWI);
    await see('Document signed');
    await press('See 1 more to sign');
    await see('Another');
    expect(screen.getByRole('tab', { name: 'To sign' })).toBeSelected();
    expect(felt()).toEqual(['success']);
  });

  test('the system’s Back goes from Confirm to the document, not out of the flow', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const swipesBack = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;
    await openAs(DEWI);
    await press('Sign');
    await press('Continue');
    await find('Confirm and sign');

    if (Platform.OS === 'android') {
      await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
    } else {
      expect(swipesBack()).toBe(false);
      await press('Back');
      expect(swipesBack()).toBe(true);
    }
    await see('Read before you sign');
    listen.mockRestore();
  });

  test('asks the server what happened after a lost answer', async () => {
    const id = await openAs(DEWI);
    network.dropAnswer(SIGN);
    await readAndConfirm();
    const answer = network.delay(/^GET .documents.[^/]+$|settle-signing/, { times: 9 });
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
    // The request turns up after all, and must not make that untrue.
    await (await server.signIn(DEWI)).post(`/documents/${id}/sign`, network.calls(SIGN)[0].body);
    expect(await signingsOf(id)).toBe(0);

    await press('Confirm and sign');
    await see('Document signed');
    expect(network.calls('POST /auth/otp/send')).toHaveLength(1);
  });

  test('a restart while the code is being fetched returns to code entry, from Home', async () => {
    const id = await openAs(DEWI);
    await readAndConfirm();
    await waitFor(async () => expect(await storedOnDevice()).toContain('challengeId'));
    await startApp();
    await enterMailedCode(DEWI);
    await see('Document signed');
    expect(currentUrl()).toBe(`/documents/${id}/sign`);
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
    expect(button('Continue')).toBeNull();
    await press('Got it');
    await see('Agus Pratama asks you to sign.');
  });
});

describe('Certificate', () => {
  const CITRA = 'citra@nusantara.test';
  async function register(details = {}) {
    await office.join('Citra Ayu', 'signer');
    return office.register('Citra Ayu', details);
  }

  test('takes a signer who has none to request one, then back to their document', async () => {
    await openAs(CITRA, { signerIds: [await register()] });
    await press('Sign');
    await see('No certificate');
    await press('Request certificate');
    await see('Active');
    await see('Serial number');
    await press('Continue to signing');
    await press('Continue');
    await press('Confirm and sign');
    await enterMailedCode(CITRA);
    await see('Document signed');
  });

  test('holds a request until the identity is verified, and lets nothing be signed', async () => {
    await openAs(CITRA, { signerIds: [await register({ verification: 'pending' })] });
    await press('Sign');
    await press('Request certificate');
    await see('Requested');
    await see('Your identity is being checked');
    expect(button(/Continue/)).toBeNull();
  });

  test('renews one that has expired, under a new serial', async () => {
    await office.register('Citra Ayu', { withCertificate: true });
    server.clock.advance(370 * 24 * 60 * 60 * 1000);
    await office.join('Citra Ayu', 'signer');
    await startApp({ as: CITRA, url: '/certificate' });
    await see('Expired');
    const serial = async () => (await see(/^([\dA-F]{4} ){3}/)).props.children;
    const expired = await serial();

    await press('Renew certificate');
    await see('Active');
    expect(await serial()).not.toBe(expired);
  });

  test('gives the reason for a rejected identity, and the way to try again', async () => {
    await register({ verification: 'rejected' });
    const { signer } = (await (await server.signIn(CITRA)).get('/certificate')).body;
    await startApp({ as: CITRA, url: '/certificate' });
    await see(certificate.situations.identityRejected.title);
    await see(signer.rejectReason);
    expect(button('Request certificate')).toBeNull();
    await press('Verify my identity');
    expect(currentUrl()).toBe('/signers/new?self=1');
  });

  test('tells a viewer that their role needs none, and offers nothing', async () => {
    await office.join('Citra Ayu', 'viewer');
    await startApp({ as: CITRA, url: '/certificate' });
    await see(certificate.situations.viewer.title);
    expect(button(/Verify|Request|Renew/)).toBeNull();
    expect(screen.queryByText('Three steps, once')).toBeNull();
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
