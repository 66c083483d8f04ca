import { Paths } from 'expo-file-system';
import { readDrafts, saveDraft } from '@/screens/wizard/drafts/draft-store';
import {
  AGUS,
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
  await see(/This date is now too soon or has passed/);
  await press('Send');
  expect(network.calls('POST /documents')).toEqual([]);
  await press('7 days', 'radio');
  await press('Send');
  await sentDocumentId();
});
