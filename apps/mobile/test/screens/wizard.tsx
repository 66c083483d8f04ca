import { endOfDayInZone, expiryDayRange, LIMITS } from '@esign/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readDrafts } from '@/screens/wizard/drafts/draft-store';
import { MarkFace } from '@/screens/reader/MarkFace';
import {
  act,
  addStamp,
  askServer,
  backstage,
  choosePdf,
  enlargeText,
  filesIn,
  fillIn,
  fillToPlacement,
  find,
  goToStep,
  LEASE,
  nativePages,
  network,
  officeInEachTest,
  openWizard,
  press,
  restart,
  screen,
  see,
  seeLabel,
  seeNo,
  sentDocumentId,
  server,
  startApp,
  waitFor
} from '../support';

const office = officeInEachTest();

const drag = (markId: string, dx: number, dy: number) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`move-${markId}`), [
      { state: State.BEGAN, absoluteX: 0, absoluteY: 0 },
      { state: State.ACTIVE, absoluteX: 0, absoluteY: 0 },
      { state: State.ACTIVE, absoluteX: dx, absoluteY: dy },
      { state: State.END, absoluteX: dx, absoluteY: dy }
    ])
  );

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

  // Only the server compares a signature with the bytes that it covers.
  const changed = Buffer.from(await backstage.signedPdf());
  changed.write('%PDF-1.6');
  await see(/Kept on the server for a day/);
  await choosePdf(changed);
  await see(/This PDF was changed or damaged after it was signed/);
  await press('Next');
  await see('New document');
  expect(network.calls('DELETE /uploads/:id')).not.toEqual([]);
  expect(network.calls(/^POST \/documents/)).toEqual([]);
});

test('what is chosen in each step is what the server receives', async () => {
  await office.register('Citra Ayu', { verification: 'pending' });
  await office.register('Dodi Kurnia', { verification: 'rejected' });
  await server.seed.stamps(office.agus, 5);
  await openWizard();
  await choosePdf(await backstage.plainPdf({ pages: 3 }), 'Lease.pdf');
  await press('Next');

  await press(/Dewi Lestari/, 'checkbox');
  await press(/Budi Santoso/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Dodi Kurnia/ })).toBeDisabled();
  await fillIn('Search signers', 'CITRA');
  await seeNo('Dewi Lestari');
  await press(/Citra Ayu/, 'checkbox');
  await press('Continue with 3 signers');
  await see(/Citra Ayu cannot sign until their identity is verified/);
  await press('Move Budi Santoso earlier');
  await press('Paraf of Budi Santoso', 'switch');
  await press('Hide signature of Dewi Lestari', 'checkbox');
  await press('Next');

  await fillIn('Email address', 'Legal <Legal@X.test>; old@x.test, tax@');
  await press('Next');
  await see(/Enter an email address/);
  await seeNo('legal@x.test');
  await fillIn('Email address', 'Legal <Legal@X.test>; old@x.test');
  await press('Add recipient');
  await press('Remove old@x.test');
  await fillIn('Email address', 'tax@x.test');
  await press('Next');

  await press('QR code p. 1', 'radio');
  await press('Go to page 1');
  await press('Next page');
  await press(/Signature of Citra Ayu/, 'radio');
  await press('Move it here');
  await press('Previous page');
  await addStamp();
  await addStamp();
  await press('Remove stamp');
  await press('Add a stamp or a box');
  await press('Another box for Budi Santoso');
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
  await see(/admins and viewers/);
  await press('Confidential', 'switch');
  await see(/admins, but not its viewers/);
  await fillIn('Note for the signers', 'As agreed');
  await press('Send');

  const sent = await askServer(`/documents/${await sentDocumentId()}`);
  expect(sent).toMatchObject({
    title: 'Lease',
    order: 'serial',
    note: 'As agreed',
    confidential: true,
    signatures: [
      {
        fullName: 'Budi Santoso',
        box: { page: 3 },
        moreBoxes: [{ page: 1 }],
        initials: [{ page: 2 }]
      },
      { fullName: 'Dewi Lestari', hidden: true, box: null },
      { fullName: 'Citra Ayu', box: { page: 2 } }
    ],
    stamps: [{ page: 1 }],
    copyRecipients: [{ email: 'legal@x.test' }, { email: 'tax@x.test' }]
  });
  expect(new Date(sent.expiresAt)).toEqual(endOfDayInZone(last, 'Asia/Jakarta'));
  expect(await readDrafts()).toEqual([]);
  expect(filesIn(Paths.document, 'drafts')).toEqual([]);
});

test('a page that is too full for a paraf is named while placing, and again on Review', async () => {
  await openWizard();
  await choosePdf(await backstage.crowdedPdf(3, [1, 3]));
  await press('Next');
  await press(/Budi Santoso/, 'checkbox');
  await press(/Continue with/);
  await press('Paraf of Budi Santoso', 'switch');
  await press('Next');
  await press('Next');
  await see(/No room for a paraf on page 2,/);
  await press('Next');
  await see('Send');
  await see(/No room for a paraf on page 2,/);
});

test('a drag stops at the corner of the page, and draws neither the page nor another box again', async () => {
  await fillToPlacement({
    title: 'Lease',
    signers: ['Dewi Lestari', 'Budi Santoso'],
    pdf: await backstage.landscapePdf()
  });
  await see(/Needs a look/);
  const pageBefore = nativePages()[0].props;
  const facesBefore = screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props);

  await drag(office.dewi.signerId, -2000, -2000);
  await seeLabel('Signature of Dewi Lestari, page 1, 0% from the left, 0% from the top');

  const redrawn = screen
    .UNSAFE_getAllByType(MarkFace)
    .filter(({ props }) => !facesBefore.includes(props));
  expect(redrawn.map(({ props }) => props.name)).toEqual(['Dewi Lestari']);
  expect(nativePages()[0].props).toBe(pageBefore);

  await press('Move right');
  await press('Move down');
  await seeLabel('Signature of Dewi Lestari, page 1, 1% from the left, 2% from the top');
});

test('one native view, loaded once, shows every page at every zoom and step', async () => {
  await fillToPlacement({ ...LEASE, pdf: await backstage.mixedSizesPdf() });
  const [view] = nativePages();
  await waitFor(() => expect(view.props.showing).toBe(3));
  await press('Previous page');
  expect(view.props.showing).toBe(2);

  for (let closer = 0; closer < 4; closer += 1) await press('Zoom in');
  const { width, height } = screen.getByTestId('native-page-frame', { hidden: true }).props.style;
  const tiles = (points: number) => Math.ceil((points * PixelRatio.get()) / 256);
  expect(tiles(width) * tiles(height)).toBeLessThanOrEqual(120);

  await press('Next');
  await goToStep(1);
  expect(nativePages().map(each => each === view)).toEqual([true]);
  expect(view.props).toMatchObject({ showing: 1, loads: 1 });
});

test('step 2 offers the signature block first, then members, and takes in someone invited', async () => {
  await office.join('Putri Ayu', 'viewer');
  await office.register('Putri Ayu');
  await openWizard();
  await choosePdf(await backstage.contractPdf('Dewi Lestari', 'Putri Ayu'));
  await press('Next');
  await see('Named in the signature block');
  await see('Agus Pratama (you)');
  await see('Budi Santoso');
  const offered = screen.getAllByText(/^(Agus|Budi|Dewi|Putri) /).map(name => name.children[0]);
  expect(offered).toEqual(['Dewi Lestari', 'Agus Pratama (you)', 'Budi Santoso']);

  await press(/Agus Pratama/, 'checkbox');
  await see('Continue with 1 signer');
  await press('Invite by email');
  await fillIn('Full name', 'Hendra Wijaya');
  await fillIn('Email', 'hendra@vendor.test');
  await press('Send invitation');
  await see(/Agus Pratama, Hendra Wijaya cannot sign until their identity is verified/);
});

test('a box outlasts Hide signature, a restart and another PDF, and is reported when it must move', async () => {
  await fillToPlacement({ ...LEASE, pdf: await backstage.plainPdf({ pages: 3 }) });
  await press(/Signature of Dewi/, 'radio');
  await press('Previous page');
  await press('Move it here');
  const place = (await seeLabel(/^Signature of Dewi Lestari, page 2/)).props['aria-label'];
  await press('Previous page');
  await restart();
  await see('1/3');

  await goToStep(2);
  await press(/Hide signature/, 'checkbox');
  await press(/Hide signature/, 'checkbox');
  await press('Back');
  await choosePdf(await backstage.plainPdf({ pages: 5 }));
  await see(/5 pages/);
  await goToStep(4);
  await press('Next page');
  await seeLabel(place);
  await seeNo(/moved/);

  await goToStep(1);
  await choosePdf(await backstage.plainPdf());
  await see(/Signature of Dewi Lestari moved to page 1/);
});

test('on a signed PDF with no free space the sender chooses, and is told what that hides', async () => {
  const pdf = await backstage.signedPdf(await backstage.crowdedPdf(), 'hidden');
  await fillToPlacement({ ...LEASE, pdf });
  await see(/No free space was found. Choose a place for: Dewi Lestari, QR code/);
  await press('Next');
  await see('Place fields');
  for (const name of [/Signature of Dewi/, /QR code/]) {
    await press(name, 'radio');
    await press('Put it on this page');
  }
  await see('QR code: the text under it will be hidden.');
  await press('Next');
  await see('QR code: the text under it will be hidden.');
  await press('Send');
  await sentDocumentId();
});

test('a viewer who opens the wizard by its address is told why not', async () => {
  await office.join('Putri', 'viewer');
  await startApp({ as: 'putri@nusantara.test', url: '/documents/new' });
  await see('Your role does not send documents');
});

test('in large text, Back and Add give up their words and keep their names', async () => {
  enlargeText();
  await fillToPlacement({ ...LEASE, stamps: 1 });
  expect(screen.queryAllByText(/^(Back|Add)$/)).toEqual([]);
  await find('Stamp 1', 'radio');
  await press('Back');
  await see('Copy recipients');
});
