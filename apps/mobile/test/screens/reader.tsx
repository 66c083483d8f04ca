import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clearDrafts } from '@/screens/wizard/drafts/draft-store';
import { MarkFace } from '@/screens/reader/MarkFace';
import {
  AGUS,
  backstage,
  button,
  DEWI,
  filesIn,
  find,
  LEASE,
  nativePages,
  network,
  officeInEachTest,
  press,
  redrawnBy,
  restart,
  screen,
  see,
  seeLabel,
  sendThroughWizard,
  server,
  startApp,
  waitFor
} from '../support';

const office = officeInEachTest();

test('a document of 500 pages draws only those in view, from a file that is downloaded once', async () => {
  const id = await sendThroughWizard({ ...LEASE, pdf: await backstage.plainPdf({ pages: 500 }) });
  await waitFor(() => expect(nativePages()).toHaveLength(1));

  await startApp({ url: `/documents/${id}/read` });
  await see('1/500');
  expect(nativePages().length).toBeLessThan(5);
  expect(nativePages()[0].props).toMatchObject({
    page: 1,
    singlePage: true,
    trustAllCerts: false,
    minScale: 0.01,
    maxScale: 100,
    source: { uri: expect.stringMatching(/^file:/) }
  });
  expect(network.calls('GET /documents/:id/file')).toHaveLength(1);
});

test('shows where each field stands, and draws a signature itself only where the renderer may not', async () => {
  const signerIds = [office.dewi.signerId, office.budi.signerId];
  const { id } = await office.send({ signerIds, order: 'serial' });
  await startApp({ as: DEWI, url: `/documents/${id}/read` });
  await seeLabel('Page 1 of 1. Dewi Lestari: You sign here. Budi Santoso: Waiting');

  await server.seed.sign(office.dewi, id);
  await server.seed.cancel(office.agus, id);
  await restart();
  await seeLabel(/Dewi Lestari: Signed .+ Budi Santoso: Not signed/);
  const drawn = screen.UNSAFE_getAllByType(MarkFace).map(({ props }) => props.name);
  expect(drawn).toEqual(
    Platform.OS === 'android' ? ['Dewi Lestari', 'Budi Santoso'] : ['Budi Santoso']
  );
  await waitFor(() => expect(network.calls('GET /documents/:id/file')).toHaveLength(2));
  await waitFor(() => expect(filesIn(Paths.cache, 'downloads')).toHaveLength(1));
});

test('a signed copy is shared under its title, and signing out leaves no file behind', async () => {
  const { id } = await office.send({ title: '../PO 12/2027' });
  await server.seed.sign(office.dewi, id);
  await server.runJobs();

  await startApp({ as: AGUS, url: `/documents/${id}` });
  await press(/Download/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(decodeURI(jest.mocked(shareAsync).mock.lastCall[0])).toMatch(/\/shared\/PO 12 2027\.pdf$/);

  new Directory(Paths.cache, 'Camera').create();
  await clearDrafts();
  expect(Paths.cache.list()).toEqual([]);
});

test('the progress of a download renders nothing but itself', async () => {
  network.delay('GET /documents/:id/file');
  await startApp({ as: DEWI, url: `/documents/${(await office.send()).id}/read` });
  await waitFor(() => expect(network.calls('GET /documents/:id/file')).toHaveLength(1));
  const [download] = network.calls('GET /documents/:id/file');
  expect(await redrawnBy(() => download.move(0.25))).toEqual(['Downloading the document']);
  expect(await find('Downloading the document', 'progressbar')).toHaveAccessibilityValue({
    now: 25
  });
});

test('leads a signer to the page of their box', async () => {
  const id = await sendThroughWizard({ ...LEASE, pdf: await backstage.plainPdf({ pages: 12 }) });
  await startApp({ as: DEWI, url: `/documents/${id}/sign` });
  await press('You sign on page 12');
  await see('12/12');
  expect(button('You sign on page 12')).toBeNull();
});
