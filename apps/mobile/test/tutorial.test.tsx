import { impactAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { storage } from '@/device/storage';
import { nextStep } from '@/screens/tutorial/next-step';
import {
  act,
  AGUS,
  BUDI,
  button,
  currentUrl,
  DEWI,
  enlargeText,
  fillIn,
  network,
  openFromDrawer,
  press,
  screen,
  see,
  seedCompany,
  seedOffice,
  startApp,
  waitFor
} from './support';

// As on a phone set to reduce motion, which also spares these tests every animation frame.
jest.mock('react-native-reanimated', () => {
  globalThis._REANIMATED_IS_REDUCED_MOTION = true;
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const reanimated = jest.requireActual('react-native-reanimated');
  warn.mockRestore();
  return reanimated;
});

const SERVICES = /sign$|\/otp\/|\/biometric\//;

const ticked = () => screen.queryAllByRole('checkbox', { checked: true }).length;

async function openTutorial(as = DEWI, url = '/tutorial') {
  await startApp({ as, url });
  await see('Practice: nothing is signed');
}

async function turn(pages: number) {
  for (let page = 0; page < Math.abs(pages); page += 1) await press(pages > 0 ? 'Next' : 'Back');
}

describe('the rehearsal', () => {
  beforeEach(async () => {
    const office = await seedOffice();
    await Promise.all([office.send(), office.send()]);
    await openTutorial();
  });

  test('each page’s action, offline, calling no signing, code or biometric service', async () => {
    await network.goOffline();

    await press('Confirm once');
    await see(/five separate signatures/);
    expect(impactAsync).toHaveBeenCalledWith('light');
    await turn(1);

    expect(screen.queryByText('Sign the whole stack at once')).toBeNull();
    await press(/Not your turn: waiting for Hendra/);
    await see(/Hendra Gunawan signs that one first/);
    await press(/Cleaning contract/, 'checkbox');
    await see('1 selected');
    await press('Select all');
    await see('5 selected');
    await turn(1);

    await press(/office lease/, 'checkbox');
    await see(/That one is fine/);
    await press(/office lease/, 'checkbox');
    await press('Read this one in full: Invoice: laptops');
    await press('Close preview');
    await press('Changed · Page 1. Total Rp 70,000,000. The first says: Total Rp 26,000,000');
    await see('Seven million rupiah');
    await press('Include in this batch', 'checkbox');
    await press('Close preview');
    await see(/Well spotted/);
    expect(ticked()).toBe(4);
    await turn(1);

    await see('Sign 4 documents?');
    await see(/Signing cannot be undone/);
    await see('You have not opened or compared 1 of 4 documents.');
    await press('Confirm and sign');
    await see(Platform.OS === 'ios' ? 'Confirm with Face ID' : 'Confirm with fingerprint');
    await press('Tap to pretend');
    await press('Try it with a code');
    await fillIn('6-digit code', '111111');
    await see(/Not quite/);
    await fillIn('6-digit code', '246810');
    await see('Confirmed');
    await turn(1);

    await see(/The batch has finished/);
    await see('2 of 4 signed');
    expect(screen.queryByText('Invoice: furniture')).toBeNull();
    await turn(1);

    await see('The sender cancelled this document.');
    await see('Retrying will not help.');
    await press('Retry Invoice: freight');
    await see(/Signed, with no new prompt/);
    await turn(1);

    expect(screen.getByLabelText('3 signed')).toBeVisible();
    await see('Needs a connection');
    await network.goOnline();
    await see('You caught the wrong invoice.');
    await see('Verified');
    await see('Active');
    expect(button(/Biometrics/)).toBeEnabled();
    await see('Practice: nothing is signed');
    await press('Sign your 2 documents');
    await waitFor(() => expect(currentUrl()).toBe('/bulk-sign'));

    expect(network.calls(SERVICES)).toEqual([]);
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  test('a hint follows a pause, and "Show me" performs every step', async () => {
    await press('Show me');
    await see(/five separate signatures/);
    await turn(1);

    expect(screen.queryByText(/ticks every row/)).toBeNull();
    await see(/ticks every row/);
    await press('Show me');
    await see('5 selected');

    const outcomes = [
      /Well spotted/,
      /That was the only prompt/,
      null,
      /Signed, with no new prompt/
    ];
    for (const outcome of outcomes) {
      await turn(1);
      if (!outcome) continue;
      await press('Show me');
      await screen.findByText(outcome, {}, { interval: 250, timeout: 30_000 });
    }
    await turn(1);
    await see('You caught the wrong invoice.');
    await see('Retry mended the dropped connection.');
  });

  test('no page blocks, and changing an earlier choice changes what follows', async () => {
    await turn(2);
    expect(ticked()).toBe(5);
    await turn(1);
    await see('Sign 5 documents?');
    await turn(2);
    await see('The connection dropped before this was signed.');
    await turn(1);
    await see(/The wrong invoice was signed/);
    expect(button('Skip')).toBeNull();

    await turn(-5);
    await press('Clear');
    await press(/Invoice: furniture/, 'checkbox');
    await turn(2);
    await see('Sign 1 document?');
    await turn(2);
    await screen.findByRole('button', { name: 'Retry Invoice: furniture' });
    await see('Final (an example)');
    await see('Retrying will not help.');
    await turn(1);
    await see(/Only a dropped connection kept it unsigned/);
  });

  test('a swipe turns one page and moves the screen reader, and a short one springs back', async () => {
    const swipe = (share: number) =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('tutorial-swipe'), [
          { state: State.BEGAN, translationX: 0 },
          { state: State.ACTIVE, translationX: 0 },
          { translationX: share * Dimensions.get('window').width },
          { state: State.END, velocityX: 0 }
        ])
      );
    await swipe(-0.2);
    await see('1 of 7');

    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await swipe(-1.8);
    await see('2 of 7');
    const [heading] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
    expect(heading.props['aria-label']).toBe('Select your documents, 2 of 7');
  });
});

test('it opens by itself once per user, across companies and sign-outs, and skipping counts', async () => {
  await seedOffice();
  const other = await seedCompany('CV Sinar Baru');
  await other.join('Dewi Lestari', 'viewer');

  await openTutorial(DEWI, '/bulk-sign');
  await press('Skip');
  await see('Nothing to sign');
  expect(currentUrl()).toBe('/bulk-sign');

  await openTutorial(BUDI, '/bulk-sign');

  await startApp({ as: DEWI, companyId: other.companyId, url: '/bulk-sign' });
  await see('Your role does not sign');
  await press('Back');
  expect(currentUrl()).toBe('/');

  await openFromDrawer('Tutorial');
  await see(/your role does not sign/);
  await see('1 of 7');
});

test('at 200% text the bars and the coach grow with it, and keep every control', async () => {
  await seedOffice();
  enlargeText();
  await openTutorial();
  for (const words of [/^Practice/, 'Skip', '1 of 7', 'Show me']) {
    expect((await see(words)).props.maxFontSizeMultiplier).toBe(2);
  }
  await press('Show me');
  expect((await see(/five separate signatures/)).props.maxFontSizeMultiplier).toBe(2);
  await turn(1);
  await press('Skip');
  await waitFor(() => expect(currentUrl()).toBe('/'));
});

test('an interrupted run resumes on its page, with its ticks', async () => {
  await seedOffice();
  await openTutorial(DEWI, '/bulk-sign');
  await turn(1);
  await press(/Cleaning contract/, 'checkbox');
  await turn(1);

  await startApp({ url: '/bulk-sign' });
  await see('3 of 7');
  expect(ticked()).toBe(1);
});

test('a run that format 1 stored resumes too', async () => {
  const { dewi } = await seedOffice();
  const rehearsal = {
    introPlayed: true,
    ticked: ['lease', 'order'],
    tickedInReview: true,
    sawWrongInvoice: true,
    confirmedBy: null,
    retried: false
  };
  await storage.write(`tutorial:${dewi.userId}`, { seen: false, page: 3, rehearsal });
  await openTutorial(DEWI, '/bulk-sign');
  await see('Sign 2 documents?');
});

test('someone with no certificate can take it, and its last button is their next step', async () => {
  await (await seedOffice()).register('Agus Pratama');
  await openTutorial(AGUS);
  await turn(6);
  await see('No certificate');
  await press('Request a certificate');
  await waitFor(() => expect(currentUrl()).toBe('/certificate'));
});

test.each([
  ['browse', false, 'active', 'verified', 3],
  ['verify', true, 'none', null, 3],
  ['verify', true, 'none', 'rejected', 3],
  ['follow', true, 'none', 'pending', 3],
  ['renew', true, 'expired', 'verified', 3],
  ['request', true, 'revoked', 'verified', 3],
  ['browse', true, 'active', 'verified', 0],
  ['bulkSign', true, 'active', 'verified', undefined]
])(
  'the next step is %s: signs %s, certificate %s, identity %s, %s waiting',
  (step, signs, state, verification, toSign) => {
    expect(nextStep(signs, { state, signer: verification && { verification } }, toSign)).toBe(step);
  }
);
