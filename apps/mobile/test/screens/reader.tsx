import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { refreshDocuments } from '@/api/documents';
import { files } from '@/device/files';
import { MarkFace } from '@/screens/reader/MarkFace';
import {
  act,
  AGUS,
  backstage,
  button,
  DEWI,
  filesIn,
  find,
  nativePages,
  network,
  officeInEachTest,
  press,
  restart,
  screen,
  see,
  seeLabel,
  server,
  startApp,
  storedOnDevice,
  waitFor
} from '../support';

const PAGE = 'GET /documents/:id/pages/:page';
const office = officeInEachTest();
const pictures = () =>
  screen.UNSAFE_queryAllByType('NativePicture').map(({ props }) => props.source.uri);
const pagesAskedFor = () => network.calls(PAGE).map(({ name }) => Number(name.split('/').at(-1)));

/** A document of many pages, which Dewi signs on the last. */
async function sendLong(pages: number) {
  const signers = [
    { signerId: office.dewi.signerId, box: { page: pages, x: 0.1, y: 0.7, w: 0.3, h: 0.08 } }
  ];
  return (await office.send({ signers, pdf: await backstage.plainPdf({ pages }) })).id;
}

test('of 500 pages, the one in view comes first, the next is fetched ahead, and the file never', async () => {
  const arrive = network.delay(PAGE);
  await startApp({ as: DEWI, url: `/documents/${await sendLong(500)}/read` });
  await see('1/500');
  await waitFor(() => expect(pagesAskedFor()).toEqual([1]));
  await arrive();
  await waitFor(() => expect(pagesAskedFor()).toEqual([1, 2]));
  expect(network.calls('GET /documents/:id/file')).toEqual([]);
  expect(nativePages()).toEqual([]);

  await press('Zoom in');
  await press('Zoom in');
  const { width } = network.calls(PAGE)[0].url.match(/width=(?<width>\d+)/).groups;
  await waitFor(() => {
    const widths = pictures().map(uri => Number(uri.match(/band-\d+-(\d+)/)?.[1] ?? 0));
    expect(Math.max(...widths)).toBeGreaterThan(width * 1.8);
  });
});

test('a page that was read stays readable offline, with its words, after someone else signs', async () => {
  const { id } = await office.send({
    signerIds: [office.dewi.signerId, office.budi.signerId],
    order: 'parallel'
  });
  await startApp({ as: DEWI, url: `/documents/${id}/read` });
  await seeLabel(/^Page 1 of 1. Dewi Lestari: You sign here. Budi Santoso: Their turn. .*FAKTUR/);
  const boxes = () => screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props.name);

  const reachAgain = network.fail(PAGE, { times: Infinity });
  await server.seed.sign(office.budi, id);
  await act(refreshDocuments);
  await network.goOffline();
  await waitFor(async () => expect(await storedOnDevice()).toContain('in_progress'));
  await restart();
  await seeLabel(/Budi Santoso: Signed .*FAKTUR/);
  expect(pictures()).toEqual([expect.stringMatching(/^file:.*revision-0/)]);
  expect(boxes()).toEqual(['Dewi Lestari', 'Budi Santoso']);

  reachAgain();
  await network.goOnline();
  await waitFor(() => expect(boxes()).toEqual(['Dewi Lestari']));
  expect(filesIn(Paths.cache, `downloads/${id}/1`).sort()).toEqual([
    'revision-1.picture',
    'text.json'
  ]);
});

test('nobody signs before a page is drawn, and one that fails or is damaged offers Retry', async () => {
  const { id } = await office.send();
  const mend = network.refuse(PAGE, 'stored_file_damaged', { times: Infinity });
  await startApp({ as: DEWI, url: `/documents/${id}/sign` });
  await see(/^This page could not be shown\. .*damaged/);
  expect(button('Continue')).toBeDisabled();
  mend();
  await press('Retry page 1');
  await find('Continue');

  new File(pictures()[0]).write('not a picture');
  await restart();
  await find('Retry page 1');
  expect(button('Continue')).toBeDisabled();
  await press('Retry page 1');
  await find('Continue');
});

test('leads a signer to the page of their box, and Back from Confirm returns to it', async () => {
  await startApp({ as: DEWI, url: `/documents/${await sendLong(12)}/sign` });
  await press('You sign on page 12');
  await see('12/12');
  expect(button('You sign on page 12')).toBeNull();
  await press('Continue');
  await press('Back');
  await see('12/12');
  await seeLabel(/^Page 12 of 12/);
});

test('the signed copy and the evidence sheet go straight to files, and are shared under the title', async () => {
  const { id } = await office.send({ title: '../PO 12/2027' });
  await server.seed.sign(office.dewi, id);
  await server.runJobs();
  const shared = () =>
    jest.mocked(shareAsync).mock.calls.map(([uri]) => decodeURI(uri).split('/shared/')[1]);

  await startApp({ as: AGUS, url: `/documents/${id}` });
  network.refuse('GET /documents/:id/signed', 'stored_file_damaged');
  await press('Download signed copy');
  await see(/damaged/);

  const arrive = network.delay('GET /documents/:id/signed');
  await press('Download signed copy');
  await waitFor(() => expect(network.calls('GET /documents/:id/signed')).toHaveLength(2));
  await network.calls('GET /documents/:id/signed')[1].move(0.25);
  expect(await find('Downloading the document', 'progressbar')).toHaveAccessibilityValue({
    now: 25
  });
  await arrive();
  await press('Download evidence sheet');
  await waitFor(() =>
    expect(shared()).toEqual([
      'PO 12 2027.pdf',
      expect.stringMatching(/^Evidence .*PO 12 2027\.pdf$/)
    ])
  );
  expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).text()).toMatch(/^%PDF/);
  expect(filesIn(Paths.cache, 'downloads/partial')).toEqual([]);

  new Directory(Paths.cache, 'Camera').create();
  await files.clearCaches();
  expect(Paths.cache.list()).toEqual([]);
});

test('iCloud is told to leave out the folder that holds drafts', () => {
  expect(globalThis.phone.notBackedUp).toEqual(Platform.OS === 'ios' ? [Paths.document.uri] : []);
});
