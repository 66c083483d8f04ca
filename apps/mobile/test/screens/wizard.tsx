import { endOfDayInZone, expiryDayRange, LIMITS } from '@esign/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readDrafts } from '@/screens/wizard/drafts/draft-store';
import { MarkFace } from '@/screens/reader/MarkFace';
import {
  act,
  askServer,
  backstage,
  choosePdf,
  enlargeText,
  filesIn,
  fillIn,
  fillToPlacement,
  find,
  LEASE,
  nativePages,
  network,
  officeInEachTest,
  openWizard,
  press,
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
  await press('Hide signature of Dewi Lestari', 'checkbox');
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
  await press(/Signature of Citra Ayu/, 'radio');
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

  const sent = await askServer(`/documents/${await sentDocumentId()}`);
  expect(sent).toMatchObject({
    title: 'Lease',
    order: 'serial',
    signatures: [
      { fullName: 'Budi Santoso', box: { page: 3 } },
      { fullName: 'Dewi Lestari', hidden: true, box: null },
      { fullName: 'Citra Ayu', box: { page: 2 } }
    ],
    stamps: [{ page: 2 }],
    copyRecipients: [{ email: 'legal@x.test' }, { email: 'tax@x.test' }]
  });
  expect(new Date(sent.expiresAt)).toEqual(endOfDayInZone(last, 'Asia/Jakarta'));
  expect(await readDrafts()).toEqual([]);
  expect(filesIn(Paths.document, 'drafts')).toEqual([]);
});

test('a drag stops at the corner of the page, and draws neither the page nor another box again', async () => {
  await fillToPlacement({
    title: 'Lease',
    signers: ['Dewi Lestari', 'Budi Santoso'],
    pdf: await backstage.landscapePdf()
  });
  const pageBefore = nativePages()[0].props;
  const facesBefore = screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props);

  await act(async () =>
    fireGestureHandler(getByGestureTestId(`move-${office.dewi.signerId}`), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 400 },
      { state: State.ACTIVE, absoluteX: 90, absoluteY: 390 },
      { state: State.ACTIVE, absoluteX: -2000, absoluteY: -2000 },
      { state: State.END, absoluteX: -2000, absoluteY: -2000 }
    ])
  );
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

test('the native view keeps showing the chosen page when it loads again', async () => {
  await fillToPlacement({ ...LEASE, pdf: await backstage.mixedSizesPdf() });
  const [view] = nativePages();
  expect(view.props.page).toBe(3);

  // A second load is Android falling back to page 1, which only a new view mends.
  await act(async () => view.props.onLoadComplete());
  expect(nativePages()[0] !== view).toBe(Platform.OS === 'android');
  expect(nativePages()[0].props.page).toBe(3);
});

test('a viewer who opens the wizard by its address is told why not', async () => {
  await office.join('Putri', 'viewer');
  await startApp({ as: 'putri@nusantara.test', url: '/documents/new' });
  await see('Your role does not send documents');
});

test('in large text, Back and Add stamp give up their words and keep their names', async () => {
  enlargeText();
  await fillToPlacement({ ...LEASE, stamps: 1 });
  expect(screen.queryAllByText(/^(Back|Stamp)$/)).toEqual([]);
  await find('Stamp 1', 'radio');
  await press('Back');
  await see('Copy recipients');
});
