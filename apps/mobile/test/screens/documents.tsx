import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { companyKey, queryClient } from '@/api';
import { blankDocument, blankDraft } from '@/screens/wizard/drafts/draft';
import { saveDraft } from '@/screens/wizard/drafts/draft-store';
import {
  act,
  AGUS,
  BUDI,
  button,
  currentUrl,
  DEWI,
  fillIn,
  fireEvent,
  LEASE,
  network,
  officeInEachTest,
  press,
  redrawnBy,
  screen,
  see,
  seeNo,
  sendThroughWizard,
  server,
  signOpenDocument,
  startApp,
  waitFor
} from '../support';

const MINUTE = 60 * 1000;
const DAY = 24 * 60 * MINUTE;
const BOTH = ['Dewi Lestari', 'Budi Santoso'];

const open = (id: string, as: string) => startApp({ as, url: `/documents/${id}` });

const agusSends = document => sendThroughWizard({ ...LEASE, ...document });

const office = officeInEachTest();

describe('from sending to the end', () => {
  test('acceptance check 4: Serial order: B has no Sign until A has signed', async () => {
    const id = await agusSends({ signers: BOTH, order: 'serial' });
    await open(id, BUDI);
    await see(/Waiting for Dewi Lestari/);
    expect(button('Sign')).toBeNull();

    await open(id, DEWI);
    await signOpenDocument(DEWI);
    await see('In progress');
    expect(button('Sign')).toBeNull();

    await open(id, BUDI);
    await see('Your turn');
    expect(button('Sign')).toBeEnabled();
  });

  test('acceptance check 5: Parallel order: both can sign at once, and it completes after both', async () => {
    const id = await agusSends({ signers: BOTH, order: 'parallel' });
    await open(id, DEWI);
    await see('Your turn');
    expect(button('Sign')).toBeEnabled();

    await open(id, BUDI);
    await signOpenDocument(BUDI);
    await see('In progress');
    await open(id, DEWI);
    await signOpenDocument(DEWI);
    await see('Completed');
  });

  test('acceptance check 6: Expiry: after the job the status is expired and Sign is hidden', async () => {
    const { id } = await office.send();
    server.clock.advance(8 * DAY);
    await server.runJobs();

    await open(id, DEWI);
    await see('Expired');
    expect(button('Sign')).toBeNull();
    await press('Timeline', 'tab');
    await see('Expired before it was completed');
  });

  test('acceptance check 9: Hidden signature: the copy has no box for it, and the timeline lists it', async () => {
    const id = await agusSends({
      signers: ['Dewi Lestari', { name: 'Budi Santoso', hidden: true }]
    });
    await server.seed.sign(office.dewi, id);
    await open(id, BUDI);
    await signOpenDocument(BUDI);
    await press('Timeline', 'tab');
    await see('Signed by Budi Santoso');
    await see(/ · Emailed code · Hidden signature$/);
    expect(screen.getAllByText(/Hidden signature/)).toHaveLength(1);

    await press('Download signed copy');
    await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
    const [[uri]] = jest.mocked(Sharing.shareAsync).mock.calls;
    const copy = Buffer.from(await new File(uri).bytes()).toString('latin1');
    const widgetAreas = [...copy.matchAll(/\/Rect ?\[([^\]]+)\]/g)].map(([, corners]) => {
      const [left, bottom, right, top] = corners.trim().split(/\s+/).map(Number);
      return (right - left) * (top - bottom);
    });
    expect(copy.match(/\/ETSI.CAdES.detached/g)).toHaveLength(2);
    // The last is the document's timestamp.
    expect(widgetAreas.map(area => area > 0)).toEqual([true, false, false]);
  });

  test('acceptance check 11: Offline: Sign is disabled under the banner, and comes back by itself', async () => {
    await open((await office.send()).id, DEWI);
    await see('Your turn');
    await network.goOffline();
    await see('Needs a connection');
    await see(/We’ll reconnect/);
    expect(button('Sign')).toBeDisabled();

    await network.goOnline();
    await seeNo('Needs a connection');
    expect(button('Sign')).toBeEnabled();
  });

  test('acceptance check 12: Copy recipients: one message goes to the address on completion', async () => {
    const copies = () => server.mails.filter(({ to }) => to === 'legal@example.test');
    const id = await agusSends({ signers: ['Dewi Lestari'], copyTo: ['legal@example.test'] });
    await see('Gets a copy on completion');
    await server.runJobs();
    expect(copies()).toHaveLength(0);

    await open(id, DEWI);
    await signOpenDocument(DEWI);
    await server.runJobs();
    expect(copies()).toHaveLength(1);
    await open(id, AGUS);
    await see(/^Copy sent/);
  });
});

describe('the list', () => {
  test('filters, searches and opens a document', async () => {
    const lease = await office.send({ title: 'Warehouse lease' });
    await server.seed.cancel(office.agus, (await office.send({ title: 'Coffee order' })).id);
    await startApp({ as: AGUS, url: '/documents?status=cancelled' });
    await see('Coffee order');
    await seeNo('Warehouse lease');

    await fillIn('Search documents', ' LEASE ');
    await see('No matches');
    await press('Search all documents');
    await see('Next: Dewi Lestari');
    await see(/^Expires /);
    await seeNo('Coffee order');
    await press(/Warehouse lease/);
    expect(currentUrl()).toBe(`/documents/${lease.id}`);
  });

  test('points a search to the draft that matches it', async () => {
    const owner = { userId: office.agus.userId, companyId: office.companyId };
    const file = { key: 'a.pdf', name: 'a.pdf', size: 1, pages: [], takenAreas: [] };
    for (const title of ['Perjanjian Sewa Gudang', 'Faktur']) {
      await saveDraft({
        ...blankDraft(title, owner),
        documents: [blankDocument(title, title, file)]
      });
    }
    await startApp({ as: AGUS, url: '/documents' });
    await fillIn('Search documents', 'perjanjian gudang');
    await see('No sent document matches');
    await press(/1 draft matches/);
    await see('Perjanjian Sewa Gudang');
    await seeNo('Faktur');
  });

  test('draws only the top of a long list, and fetches more at its end', async () => {
    for (let number = 1; number <= 51; number += 1)
      await office.send({ title: `Invoice ${number}` });
    await startApp({ as: DEWI, url: '/documents' });
    await see('51 documents are waiting for you');
    await see('Invoice 51');
    expect(screen.getAllByText(/^Invoice/).length).toBeLessThan(20);
    expect(button('New')).toBeNull();

    const list = () => screen.getByTestId('documents');
    expect(list().props.data).toHaveLength(50);
    await act(async () => fireEvent(list(), 'endReached'));
    await waitFor(() => expect(list().props.data.at(-1).title).toBe('Invoice 1'));
  });

  test('with 5,000 loaded, draws a screenful, and a change renders only its own row', async () => {
    await office.send({ title: 'Lease' });
    await office.send({ title: 'Order' });
    await startApp({ as: AGUS, url: '/documents' });
    await see('Lease');
    const [[queryKey, { pages }]] = queryClient.getQueriesData({
      queryKey: companyKey('documents', 'list')
    });
    const [order, lease] = pages[0].items;
    const load = second =>
      act(async () => {
        const archive = Array.from({ length: 4998 }, (_, n) => ({
          ...order,
          id: `${n}`,
          title: `Invoice ${n}`
        }));
        queryClient.setQueryData(queryKey, {
          pages: [{ items: [order, second, ...archive], nextCursor: null }],
          pageParams: [null]
        });
      });
    await load(lease);
    await waitFor(() => expect(screen.getByTestId('documents').props.data.length).toBe(5000));
    expect(screen.getAllByText(/^Invoice/).length).toBeLessThan(20);

    const redrawn = await redrawnBy(async () => {
      await load({ ...lease, status: 'completed', nextSigner: null });
      await see('From Agus Pratama');
    });
    expect(redrawn.filter(words => /^(Lease|Order|Invoice)/.test(words))).toEqual(['Lease']);
  });
});

describe('the detail', () => {
  test('rejects only with a reason, which the sender then reads', async () => {
    const { id } = await office.send();
    await open(id, DEWI);
    await press('Reject');
    await press('Reject document');
    await see('This is required.');
    expect(button('Cancel document')).toBeNull();
    await fillIn('Reason', 'The amount is wrong');
    await press('Cancel');
    await press('Reject');
    await press('Reject document');
    await see('Dewi Lestari rejected it: “The amount is wrong”');

    await open(id, AGUS);
    await see(/The amount is wrong/);
    expect(button('Cancel document')).toBeNull();
  });

  test('cancels for the sender, and says why when it is too late', async () => {
    await open((await office.send()).id, AGUS);
    await press('Cancel document');
    await press('Yes, cancel it');
    await see('Cancelled');
    await see(/^Document cancelled/);

    const { id } = await office.send();
    await open(id, AGUS);
    await press('Cancel document');
    await server.seed.sign(office.dewi, id);
    await press('Yes, cancel it');
    await see('This document is already completed.');
  });

  test('shows why a stamp failed, retries it, and follows it to completion', async () => {
    await server.seed.stamps(office.agus, 1);
    const { id } = await office.send({ stamps: 1 });
    const outage = jest.spyOn(server.services.stampIssuer, 'affix').mockRejectedValue(new Error());
    await server.seed.sign(office.dewi, id);
    for (let attempt = 0; attempt < 4; attempt += 1) {
      await server.runJobs();
      server.clock.advance(6 * MINUTE);
    }
    outage.mockRestore();

    await open(id, AGUS);
    await see('The stamp service failed or could not be reached.');
    await press('Retry stamps');
    await seeNo('Retry stamps');
    await server.runJobs();
    await see('Affixed');
    await see('Completed');
  });
});

describe('after sending', () => {
  test('says in the list who is held up, and replaces them from the detail', async () => {
    await office.send({ title: 'Lease', note: 'Same terms' });
    const admin = await server.signIn(AGUS);
    const members = `/companies/${office.companyId}/members`;
    const dewi = (await admin.get(members)).body.items.find(({ email }) => email === DEWI);
    await admin.delete(`${members}/${dewi.id}`);

    await startApp({ as: AGUS, url: '/documents' });
    await see('Dewi Lestari has left the company. Replace them.');
    await press(/Lease/);
    await see('Left the company');
    await see('Same terms');
    await seeNo(/Signs by email link|Their turn|Send a reminder/);
    await press('Replace Dewi Lestari');
    await press(/Budi Santoso/);
    await press('Replace signer');
    await see('Budi Santoso now signs in place of Dewi Lestari.');
    await see('Their turn');
    await press('Timeline', 'tab');
    await see('From Dewi Lestari to Budi Santoso');
  });

  test('sends a signer’s undelivered copy again', async () => {
    const { id } = await office.send();
    await server.seed.sign(office.dewi, id);
    const outage = jest.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error());
    for (let hour = 0; hour < 3; hour += 1) {
      await server.runJobs();
      server.clock.advance(61 * MINUTE);
    }
    outage.mockRestore();
    await open(id, AGUS);
    await see('Their signed copy was not delivered.');
    await press('Send again');
    await see(DEWI);
    await press('Send again');
    await see(`The copy is on its way to ${DEWI}.`);
    await seeNo('Their signed copy was not delivered.');
  });

  test('reminds once, says when the next may go, and extends', async () => {
    await open((await office.send()).id, AGUS);
    await press(/Send a reminder/);
    await press('Remind');
    await see('The reminder is on its way.');
    await press(/Send a reminder/);
    await press('Remind');
    await see(/Try again in 60 min/);
    await press('Cancel');

    await press(/Extend the deadline/);
    await press('Extend');
    await see(/^Extended to /);
    await press('Timeline', 'tab');
    await see('Reminder sent by Agus Pratama');
    await see('Extended by Agus Pratama');
  });

  test('corrects a copy’s address, which only the sender is offered', async () => {
    const { id } = await office.send({ copyRecipients: ['legal@exmple.test', 'tax@example.test'] });
    await open(id, DEWI);
    await see('legal@exmple.test');
    expect(button(/legal@|Extend|Replace/)).toBeNull();

    await open(id, AGUS);
    await press(/legal@exmple/);
    await fillIn('Email address', 'tax@example.test');
    await press('Save address');
    await see('This address already gets a copy.');
    await fillIn('Email address', 'Legal@example.test ');
    await press('Save address');
    await see('The copy will go to legal@example.test.');
  });
});
