import { endOfDayInZone, expiryDayRange, LIMITS } from '@esign/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { clearDrafts, readDrafts, saveDraft } from '@/screens/wizard/drafts/draft-store';
import { MarkFace } from '@/screens/reader/MarkFace';
import {
  act,
  backstage,
  currentUrl,
  fillIn,
  fireEvent,
  network,
  press,
  screen,
  see,
  seeNo,
  server,
  startApp,
  waitFor
} from './support';
import { choosePdf, fillToPlacement, sendThroughWizard, sentDocumentId } from './support/wizard';

const SENDER = 'sender@x.test';
const LEASE = { title: 'Lease', signers: ['Ani Wijaya'] };
let companyId, admin, ani, sender;

beforeEach(async () => {
  companyId = (await server.seed.company()).id;
  admin = await server.seed.member(companyId, { email: 'admin@x.test', role: 'admin' });
  await server.seed.member(companyId, { email: SENDER, role: 'sender' });
  ani = await addSigner('Ani Wijaya');
  await addSigner('Budi Santoso');
  sender = await server.signIn(SENDER);
});

const addSigner = (fullName: string, more = {}) =>
  server.seed.signer({
    companyId,
    fullName,
    email: `${fullName.split(' ')[0].toLowerCase()}@x.test`,
    ...more
  });
const openWizard = () => startApp({ as: SENDER, url: '/documents/new' });
const sentTitles = async () => (await sender.get('/documents')).body.items.map(item => item.title);
const detailOf = async id => (await sender.get(`/documents/${id}`)).body;
const nativePages = () => screen.UNSAFE_queryAllByType('NativePdf');
const restart = () => startApp({ url: currentUrl() });

function filesIn(root: Directory, name: string) {
  const folder = new Directory(root, name);
  return folder.exists ? folder.list().map(entry => entry.name) : [];
}

async function fillToReview(document = LEASE) {
  await openWizard();
  await fillToPlacement(document);
  await press('Next');
}

describe('filling in the wizard', () => {
  test('a file that cannot be signed is refused at once with its reason, and nothing is kept', async () => {
    await openWizard();
    await choosePdf(Buffer.from('Dear Ani, this is a letter.'), 'letter.pdf');
    await see(/This file is not a PDF/);
    await choosePdf(await backstage.encryptedPdf());
    await see(/This PDF is encrypted/);
    await choosePdf(new Uint8Array(LIMITS.pdfBytes + 1));
    await see(/This file is over 20 MB/);
    expect(await readDrafts()).toEqual([]);

    await choosePdf(await backstage.plainPdf({ pages: 2 }), 'Supply_agreement 2027.PDF');
    await see(/2 pages/);
    expect(screen.getByLabelText('Title').props.value).toBe('Supply agreement 2027');

    await fillIn('Title', '  ');
    await press('Next');
    await see('This is required.');

    await fillIn('Title', 'My own title');
    await choosePdf(await backstage.plainPdf(), 'other.pdf');
    await see(/1 page/);
    expect(screen.getByLabelText('Title').props.value).toBe('My own title');
    await waitFor(() => expect(filesIn(Paths.document, 'drafts')).toHaveLength(1));
    expect(filesIn(Paths.cache, 'DocumentPicker')).toEqual([]);
    expect(network.calls(/^POST \/documents/)).toEqual([]);
  });

  test('what is chosen in each step is what the server receives', async () => {
    await addSigner('Citra Dewi', { verification: 'pending' });
    await addSigner('Dodi Kurnia', { verification: 'rejected' });
    await server.seed.stamps(admin, 5);
    await openWizard();
    await choosePdf(await backstage.plainPdf({ pages: 3 }), 'Lease.pdf');
    await press('Next');

    await press(/Ani Wijaya/, 'checkbox');
    await press(/Budi Santoso/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Dodi Kurnia/ })).toBeDisabled();
    await fillIn('Search signers', 'CITRA');
    await seeNo('Ani Wijaya');
    await press(/Citra Dewi/, 'checkbox');
    await press('Continue with 3 signers');
    await see(/Citra Dewi cannot sign until their identity is verified/);
    await press('Move Budi Santoso earlier');
    await press('Hide signature of Ani Wijaya', 'checkbox');
    await press('Next');

    await fillIn('Email address', 'Legal <Legal@X.test>; old@x.test, tax@');
    await press('Next');
    await see(/Enter an email address/);
    await press('Remove old@x.test');
    await fillIn('Email address', 'tax@x.test');
    await press('Next');

    await press('QR code p. 1', 'radio');
    await press('Go to page 1');
    await press('Next page');
    await press(/Signature of Citra Dewi/, 'radio');
    await press('Move it here');
    await press('Add stamp');
    await press('Add stamp');
    await press('Remove stamp');
    await press('Next');

    const { first, last } = expiryDayRange(new Date(), 'Asia/Jakarta');
    if (Platform.OS === 'android') await press(/Last day to sign/);
    const calendar =
      Platform.OS === 'android'
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    expect(
      [calendar.minimumDate, calendar.maximumDate].map(date => format(date, 'yyyy-MM-dd'))
    ).toEqual([first, last]);
    await act(async () => calendar.onValueChange({}, calendar.maximumDate));
    await see(/Hidden signature/);
    await press('Send');

    const sent = await detailOf(await sentDocumentId());
    expect(sent).toMatchObject({
      title: 'Lease',
      order: 'serial',
      signatures: [
        { fullName: 'Budi Santoso', box: { page: 3 } },
        { fullName: 'Ani Wijaya', hidden: true, box: null },
        { fullName: 'Citra Dewi', box: { page: 2 } }
      ],
      stamps: [{ page: 2 }],
      copyRecipients: [{ email: 'legal@x.test' }, { email: 'tax@x.test' }]
    });
    expect(new Date(sent.expiresAt)).toEqual(endOfDayInZone(last, 'Asia/Jakarta'));
    expect(await readDrafts()).toEqual([]);
    expect(filesIn(Paths.document, 'drafts')).toEqual([]);
  });

  test('a drag stops at the corner of the page, and draws neither the page nor another box again', async () => {
    await openWizard();
    await fillToPlacement({
      title: 'Lease',
      signers: ['Ani Wijaya', 'Budi Santoso'],
      pdf: await backstage.landscapePdf()
    });
    const pageBefore = nativePages()[0].props;
    const facesBefore = screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props);

    await act(async () =>
      fireGestureHandler(getByGestureTestId(`move-${ani}`), [
        { state: State.BEGAN, absoluteX: 100, absoluteY: 400 },
        { state: State.ACTIVE, absoluteX: 90, absoluteY: 390 },
        { state: State.ACTIVE, absoluteX: -2000, absoluteY: -2000 },
        { state: State.END, absoluteX: -2000, absoluteY: -2000 }
      ])
    );
    await screen.findByLabelText(
      'Signature of Ani Wijaya, page 1, 0% from the left, 0% from the top'
    );

    const redrawn = screen
      .UNSAFE_getAllByType(MarkFace)
      .filter(({ props }) => !facesBefore.includes(props));
    expect(redrawn.map(({ props }) => props.name)).toEqual(['Ani Wijaya']);
    expect(nativePages()[0].props).toBe(pageBefore);

    await press('Move right');
    await press('Move down');
    await screen.findByLabelText(
      'Signature of Ani Wijaya, page 1, 1% from the left, 2% from the top'
    );
  });

  test('the native view keeps showing the chosen page when it loads again', async () => {
    await openWizard();
    await fillToPlacement({ ...LEASE, pdf: await backstage.mixedSizesPdf() });
    const [view] = nativePages();
    expect(view.props.page).toBe(3);

    // A second load is Android falling back to page 1, which only a new view mends.
    await act(async () => view.props.onLoadComplete());
    expect(nativePages()[0] !== view).toBe(Platform.OS === 'android');
    expect(nativePages()[0].props.page).toBe(3);
  });

  test('a viewer who opens the wizard by its address is told why not', async () => {
    await server.seed.member(companyId, { email: 'viewer@x.test', role: 'viewer' });
    await startApp({ as: 'viewer@x.test', url: '/documents/new' });
    await see('Your role does not send documents');
  });
});

describe('sending', () => {
  test('acceptance check 8, stamp quota: two stamps with one left block Send with the quota message', async () => {
    await server.seed.stamps(admin, 1);
    await fillToReview({ ...LEASE, stamps: 2 });
    await press('Send');
    await see(/Not enough stamps: this document needs 2, and the company has 1 left/);
    expect(network.calls('POST /documents')).toEqual([]);

    await press(/Duty stamps/);
    await press('Stamp 2', 'radio');
    await press('Remove stamp');
    await press('Next');
    await press('Send');
    expect((await detailOf(await sentDocumentId())).stamps).toHaveLength(1);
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
    await fillToReview({ title: 'Lease', signers: ['Ani Wijaya', 'Budi Santoso'] });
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
});

describe('drafts', () => {
  test('a draft is listed for its owner alone, resumes where it was left, and can be deleted', async () => {
    await openWizard();
    await fillToPlacement(LEASE);
    await press('Back');
    await fillIn('Email address', 'half@typ');
    await press('Close');
    await press('Keep draft');

    await startApp({ as: 'admin@x.test', url: '/documents?status=draft' });
    await see('No drafts');
    const other = await server.seed.company('CV Sinar Baru');
    await server.seed.member(other.id, { email: SENDER, role: 'sender' });
    await startApp({ as: SENDER, companyId: other.id, url: '/documents?status=draft' });
    await see('No drafts');

    await startApp({ as: SENDER, companyId, url: '/documents?status=draft' });
    await press(/Step 3 of 5/);
    await see('Copy recipients');
    expect(screen.getByLabelText('Email address').props.value).toBe('half@typ');
    await press('Close');
    await press('Keep draft');

    await press('Delete draft Lease');
    await press('Delete draft');
    await see('No drafts');
    expect(filesIn(Paths.document, 'drafts')).toEqual([]);
  });

  test('an old draft whose date has passed is not sent until it has a new one', async () => {
    await fillToReview();
    await saveDraft({ ...(await readDrafts())[0], expiryDay: '2020-01-01' });
    await restart();
    await see(/This date is now too soon or has passed/);
    await press('Send');
    expect(network.calls('POST /documents')).toEqual([]);
    await press('7 days', 'radio');
    await press('Send');
    await sentDocumentId();
  });
});

describe('a sent document', () => {
  test('of 500 pages draws only those in view, from a file that is downloaded once', async () => {
    await openWizard();
    const id = await sendThroughWizard({ ...LEASE, pdf: await backstage.plainPdf({ pages: 500 }) });
    await waitFor(() => expect(nativePages()).toHaveLength(1));

    await startApp({ url: `/documents/${id}/read` });
    await see('1/500');
    expect(nativePages().length).toBeLessThan(5);
    expect(nativePages()[0].props).toMatchObject({
      page: 1,
      singlePage: true,
      trustAllCerts: false,
      source: { uri: expect.stringMatching(/^file:/) }
    });
    expect(network.calls('GET /documents/:id/file')).toHaveLength(1);
  });

  test('shows where each field stands, and draws a signature itself only where the renderer may not', async () => {
    const eka = await server.seed.member(companyId, { email: 'eka@x.test', role: 'signer' });
    const signerIds = [await addSigner('Eka Putri', { withCertificate: true }), ani];
    const { id } = await server.seed.document(admin, { signerIds, order: 'serial' });
    await startApp({ as: 'eka@x.test', url: `/documents/${id}/read` });
    await screen.findByLabelText('Page 1 of 1. Eka Putri: You sign here. Ani Wijaya: Waiting');

    await server.seed.sign(eka, id);
    await server.seed.cancel(admin, id);
    await restart();
    await screen.findByLabelText(/Eka Putri: Signed .+ Ani Wijaya: Not signed/);
    const drawn = screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props.name);
    expect(drawn).toEqual(Platform.OS === 'android' ? ['Eka Putri', 'Ani Wijaya'] : ['Ani Wijaya']);
    await waitFor(() => expect(network.calls('GET /documents/:id/file')).toHaveLength(2));
    await waitFor(() => expect(filesIn(Paths.cache, 'downloads')).toHaveLength(1));
  });

  test('is shared under its title, and signing out leaves no file behind', async () => {
    const member = await server.seed.member(companyId, { email: 'eka@x.test', role: 'signer' });
    const signerId = await addSigner('Eka Putri', { withCertificate: true });
    const { id } = await server.seed.document(admin, {
      signerIds: [signerId],
      title: '../PO 12/2027'
    });
    await server.seed.sign(member, id);
    await server.runJobs();

    await startApp({ as: SENDER, url: `/documents/${id}` });
    await press(/Download/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(decodeURI(jest.mocked(shareAsync).mock.lastCall[0])).toMatch(
      /\/shared\/PO 12 2027\.pdf$/
    );

    new Directory(Paths.cache, 'Camera').create();
    await clearDrafts();
    expect(Paths.cache.list()).toEqual([]);
  });
});
