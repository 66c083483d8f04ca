import { router } from 'expo-router';
import {
  AGUS,
  askServer,
  button,
  currentUrl,
  DEWI,
  fillIn,
  network,
  openFromDrawer,
  press,
  screen,
  see,
  seedCompany,
  seedOffice,
  seeLabel,
  seeNo,
  server,
  signIn,
  startApp,
  storedOnDevice,
  waitFor
} from '../support';

test('acceptance check 2: Empty start', async () => {
  await (await seedCompany('CV Sinar Baru')).join('Agus Pratama', 'admin');
  await startApp();
  await signIn('  Agus@Nusantara.test  ');
  await see('Admin');
  await press('CV Sinar Baru');
  await openFromDrawer('Documents');

  await see('No documents yet');
  await press('New');
  expect(currentUrl()).toMatch(/^\/documents\/new/);
});

test('acceptance check 10: Viewer role', async () => {
  const { join } = await seedOffice();
  await join('Putri', 'viewer');
  await startApp({ as: 'putri@nusantara.test' });
  await seeLabel('Stamps remaining 0');
  expect(button(/^New|Add stamps/)).toBeNull();

  await press('Open menu');
  for (const entry of ['Documents', 'Signers', 'Certificate', 'Settings', 'Tutorial']) {
    expect(button(entry)).not.toBeNull();
  }
  expect(button('Members')).toBeNull();
  await press('Documents');
  await see('No documents yet');
  expect(button(/^New/)).toBeNull();

  await startApp({ url: '/members' });
  await seeLabel('To sign 0');
  expect(currentUrl()).toBe('/');
});

test('Home leads a new company and a new signer on, and then says no more', async () => {
  const { join, register } = await seedCompany();
  await join('Agus Pratama', 'admin');
  await startApp({ as: AGUS });
  await see('Invite your colleagues');
  await see('Get ready to sign');
  await press(/Register your first signer/);
  expect(currentUrl()).toBe('/signers/new');

  await join('Dewi Lestari', 'signer');
  await register('Dewi Lestari', { verification: 'pending' });
  await register('Budi Santoso');
  await startApp({ as: AGUS });
  await see('Review identities');
  await seeNo(/Register your first signer|Get ready to sign/);
  await press(/Review identities/);
  await see('Dewi Lestari');
  await seeNo('Budi Santoso');

  await startApp({ as: DEWI });
  await press(/Get ready to sign/);
  expect(currentUrl()).toBe('/certificate');

  await join('Citra Ayu', 'signer');
  await register('Citra Ayu', { withCertificate: true });
  await startApp({ as: 'citra@nusantara.test', url: '/certificate' });
  await see('Active');
  await openFromDrawer('Home');
  await seeLabel('To sign 0');
  expect(screen.queryByText('Next steps')).toBeNull();
});

test('a late answer for the old company never shows in the new one', async () => {
  const { send, companyId } = await seedOffice();
  await send({ title: 'Lease' });
  const other = await seedCompany('CV Sinar Baru');
  await other.join('Agus Pratama', 'viewer');
  await startApp({ as: AGUS, companyId });
  await seeLabel('Waiting on others 1');
  const release = network.delay('GET /documents', { afterServer: true });
  await press(/Waiting on others/);
  expect(currentUrl()).toBe('/documents?status=waiting');
  await waitFor(() => expect(network.calls('GET /documents')).toHaveLength(1));

  await press('Open menu');
  await press(/Switch company/);
  await press(/CV Sinar Baru/);
  await seeLabel('Waiting on others 0');
  expect(router.canGoBack()).toBe(false);
  await release();
  await openFromDrawer('Documents');
  await see('No documents yet');
  expect(network.calls('GET /documents').at(-1).headers['X-Company-Id']).toBe(other.companyId);
  await waitFor(async () =>
    expect(await storedOnDevice()).not.toMatch(new RegExp(`Lease|"company\\\\",\\\\"${companyId}`))
  );
});

test('a 403 shows the role message, a new role applies, and a removal leaves "No companies"', async () => {
  const { join, companyId } = await seedOffice();
  await join('Sari', 'admin');
  const agus = await server.signIn(AGUS);
  const members = `/companies/${companyId}/members`;
  const { id } = (await agus.get(members)).body.items.find(({ fullName }) => fullName === 'Sari');
  await startApp({ as: 'sari@nusantara.test' });
  await press('Add stamps');
  await agus.patch(`${members}/${id}`, { role: 'viewer' });
  await fillIn('Number of stamps', '5');
  await press('Add to quota');
  await see('Your role in this company does not allow this.');
  await see('PT Nusantara Jaya · Viewer');
  await press('Close');
  expect(button('Add stamps')).toBeNull();

  await agus.delete(`${members}/${id}`);
  await press(/Completed/);
  await see('No companies');
  await see(/You were removed from PT Nusantara Jaya/);
  expect(screen.queryByText(/Your role is now/)).toBeNull();

  await startApp({ as: 'sari@nusantara.test' });
  await see(/You were removed from PT Nusantara Jaya/);
});

test('an admin invites, changes a role and removes, and a 409 says why not', async () => {
  await seedOffice();
  await startApp({ as: AGUS });
  await openFromDrawer('Members');
  await press('Invite member');
  await fillIn('Email', DEWI);
  await press('Send invitation');
  await see('This person is already a member.');
  await fillIn('Email', 'New@x.test');
  await press(/^Viewer/, 'radio');
  await press('Send invitation');
  await waitFor(() => expect(button('new@x.test')).toHaveTextContent(/Viewer.*Invited/));
  await press('new@x.test');
  await server.mailTo('new@x.test');

  await press('Remove from company');
  await press('Remove');
  await seeNo(/new@x.test/);

  await press(/Dewi Lestari/);
  await press(/^Sender/, 'radio');
  await press('Change role');
  await waitFor(() => expect(button('Dewi Lestari')).toHaveTextContent(/Sender/));

  await press(/Agus Pratama \(you\)/);
  await press(/^Signer/, 'radio');
  await press('Change role');
  await see(/You will no longer manage members/);
  expect(network.calls(/^PATCH/)).toHaveLength(1);
  await press('Change role');
  await see('A company needs at least one admin.');
});

test('an admin adds stamps from Home once, finds them in the ledger, and takes some back', async () => {
  const { send } = await seedOffice();
  await startApp({ as: AGUS });
  await press('Add stamps');
  await fillIn('Number of stamps', '1.5');
  await press('Add to quota');
  await see(/Enter a whole number/);
  await fillIn('Number of stamps', '1.000');
  network.dropAnswer('POST /stamp-quota');
  await press('Add to quota');
  await see(/it will not count twice/);
  await press('Add to quota');
  await seeLabel('Stamps remaining 1,000');
  await send({ stamps: 2 });
  await press('Stamp ledger');
  await see('Added by Agus Pratama');
  await see('+1,000');
  await seeLabel('Reserved for open documents 2');
  await seeLabel('Balance 1,000');

  await press('Take back stamps');
  await fillIn('Number of stamps', '999');
  await press('Take from quota');
  await see(/Free now: 998/);
  await fillIn('Number of stamps', '900');
  await press('Take from quota');
  await see('Taken back by Agus Pratama');
  await seeLabel('Stamps remaining 98');
});

test('a promoted viewer has New by the next screen, and is told why', async () => {
  const { join, companyId } = await seedOffice();
  await join('Putri', 'viewer');
  await startApp({ as: 'putri@nusantara.test' });
  await seeLabel('Stamps remaining 0');
  const agus = await server.signIn(AGUS);
  const members = `/companies/${companyId}/members`;
  await agus.patch(`${members}/${(await agus.get(members)).body.items.at(-1).id}`, {
    role: 'sender'
  });

  await press(/Completed/);
  await see('Your role is now Sender.');
  await press('New');
});

test('removing or demoting a member first counts their documents', async () => {
  const { send, join } = await seedOffice();
  await Promise.all([send(), send(), join('Sari', 'admin')]);
  await startApp({ as: 'sari@nusantara.test', url: '/members' });
  await press(/Dewi Lestari/);
  await press(/^Viewer/, 'radio');
  await press('Change role');
  await see('2 documents wait on this member');
  await press('Close');

  await press(/Agus Pratama/);
  await press('Remove from company');
  await see('2 open documents were sent by them');
  expect(network.calls(/^(PATCH|DELETE)/)).toEqual([]);
});

test('Home gives notice of a certificate that is about to end', async () => {
  server.clock.advance(-350 * 24 * 3_600_000);
  const { join, register } = await seedCompany();
  await register('Dewi Lestari', { withCertificate: true });
  server.clock.advance(350 * 24 * 3_600_000);
  await join('Dewi Lestari', 'signer');
  await startApp({ as: DEWI });
  await see(/^It ends on/);
  await press(/Renew your certificate/);
  expect(currentUrl()).toBe('/certificate');
});

describe('a mailed link', () => {
  async function seedLink() {
    const other = await seedCompany('CV Sinar Baru');
    await other.join('Dewi Lestari', 'viewer');
    const { send, companyId } = await seedOffice();
    await send({ title: 'Lease' });
    const [{ id }] = (await askServer('/documents')).items;
    return { url: `/documents/${id}?company=${companyId}`, id, companyId };
  }

  test('opens its document in its company after a restart and sign-in, over Home', async () => {
    const { url, id } = await seedLink();
    await startApp({ url });
    await startApp({ url: '/sign-in' });
    await signIn(DEWI);
    await see('Lease');
    expect(currentUrl()).toBe(`/documents/${id}`);
    await press('Back');
    await see('PT Nusantara Jaya · Signer');

    await startApp();
    await seeLabel('To sign 1');
    expect(currentUrl()).toBe('/');
  });

  test('switches from another company, and keeps its filter', async () => {
    const { companyId } = await seedLink();
    await startApp({ as: DEWI, url: `/documents?status=to_sign&company=${companyId}` });
    await see('Lease');
    expect(currentUrl()).toBe('/documents?status=to_sign');
  });

  test('leaves the choice to someone who is not in its company', async () => {
    await seedOffice();
    await startApp({ as: DEWI, url: '/documents?company=another' });
    await press(/PT Nusantara Jaya/);
    await see('No documents yet');
  });
});
