import { expiryDayRange } from '@esign/domain';
import { Paths } from 'expo-file-system';
import { files } from '@/device/files';
import { storage } from '@/device/storage';
import { formats } from '@/lang/format';
import { readDrafts, saveDraft } from '@/screens/wizard/drafts/draft-store';
import {
  AGUS,
  askServer,
  backstage,
  choosePdf,
  goToStep,
  filesIn,
  fillIn,
  fillToPlacement,
  fillToReview,
  LEASE,
  network,
  officeInEachTest,
  press,
  restart,
  screen,
  see,
  seedCompany,
  sentDocumentId,
  server,
  seeNo,
  sendThroughWizard,
  startApp
} from '../support';

const office = officeInEachTest();

test('a draft is listed for its owner alone, resumes where it was left, and can be deleted', async () => {
  await fillToPlacement(LEASE);
  await press('Back');
  await fillIn('Email address', 'half@typ');
  await press('Close');
  await press('Keep draft');

  await office.join('Sari', 'sender');
  await startApp({ as: 'sari@nusantara.test', url: '/documents?status=draft' });
  await see('No drafts');
  const other = await seedCompany('CV Sinar Baru');
  await other.join('Agus Pratama', 'sender');
  await startApp({ as: AGUS, companyId: other.companyId, url: '/documents?status=draft' });
  await see('No drafts');

  await startApp({ as: AGUS, companyId: office.companyId, url: '/documents?status=draft' });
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
  const { first, last } = expiryDayRange(new Date(), 'Asia/Jakarta');
  await see(
    `Choose a last day to sign from ${formats.en.date(first)} to ${formats.en.date(last)}.`
  );
  await press('Send');
  expect(network.calls(/send$|^POST \/documents/)).toEqual([]);
  await press('7 days', 'radio');
  await press('Send');
  await sentDocumentId();
});

test('a draft of format 1 opens whole, drops its stale warning, and is sent as it was placed', async () => {
  const box = { page: 1, x: 0.5, y: 0.5, w: 0.3, h: 0.08 };
  const pages = [{ width: 595.28, height: 841.89 }];
  await files.write('drafts/old.a.pdf', new Uint8Array(await backstage.plainPdf()));
  await storage.write('draft:old', {
    id: 'old',
    userId: office.agus.userId,
    companyId: office.companyId,
    savedAt: '2027-01-01T00:00:00.000Z',
    step: 'review',
    file: {
      key: 'drafts/old.a.pdf',
      name: 'a.pdf',
      size: 900,
      pages,
      signed: false,
      takenAreas: []
    },
    title: 'Old lease',
    order: 'parallel',
    signers: [
      {
        id: office.dewi.signerId,
        fullName: 'Dewi Lestari',
        verification: 'pending',
        hidden: false,
        box
      },
      {
        id: office.budi.signerId,
        fullName: 'Budi Santoso',
        verification: 'verified',
        hidden: true,
        box: null
      }
    ],
    copyRecipients: ['legal@x.test'],
    typedRecipients: '',
    stamps: [],
    qr: { page: 1, x: 0.1, y: 0.8, w: 64 / 595.28, h: 64 / 841.89 },
    expiryDay: null,
    sendKey: 'old',
    unanswered: null
  });

  const answer = network.delay('GET /signers');
  await startApp({ as: AGUS, url: '/documents/new?draft=old' });
  await see(/Dewi Lestari cannot sign until/);
  await answer();
  await seeNo(/cannot sign until/);
  await press('Send');
  expect(await askServer(`/documents/${await sentDocumentId()}`)).toMatchObject({
    title: 'Old lease',
    order: 'parallel',
    signatures: [{ box }, { hidden: true }],
    qr: { x: 0.1, y: 0.8 },
    copyRecipients: [{ email: 'legal@x.test' }]
  });
});

test('Send another like this keeps the people and choices, and finds their places in another PDF', async () => {
  await server.seed.stamps(office.agus, 3);
  const signers = ['Dewi Lestari', 'Budi Santoso'];
  const first = await askServer(
    `/documents/${await sendThroughWizard({ title: 'Lease', signers, order: 'parallel', copyTo: ['legal@x.test'], stamps: 1, pdf: await backstage.contractPdf(...signers) })}`
  );

  await press('Send another like this');
  await see(/^Lease.pdf/);
  await choosePdf(await backstage.contractPdf(...[...signers].reverse()), 'Renewal.pdf');
  await see(/^Renewal.pdf/);
  await goToStep(5);
  await press('Send');
  const second = await askServer(`/documents/${await sentDocumentId()}`);
  expect(second).toMatchObject({
    title: 'Renewal',
    order: 'parallel',
    signatures: signers.map(fullName => ({ fullName })),
    stamps: [{ page: first.stamps[0].page }],
    copyRecipients: [{ email: 'legal@x.test' }]
  });
  const dewiIsLeft = ({ signatures: [dewi, budi] }) => dewi.box.x < budi.box.x;
  expect([first, second].map(dewiIsLeft)).toEqual([true, false]);
});
