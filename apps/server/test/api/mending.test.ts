import { expect, it } from 'vitest';
import { checkListings } from '../../src/features/documents/listing/check-listings';
import { DAY, HOUR, instant } from '../../src/platform/clock';
import { carryOnFrom } from '../releases/carry-on';
import { codeIn, eventsOf, linkIn, tally } from '../support';
import { startFollowing, subjects, VENDOR } from '../support/after-send';

it('reminds at most once an hour, with a fresh link', async () => {
  const { server, send, newMail, after, sender, vendorId } = await startFollowing();
  const remind = `/documents/${await send({ signerIds: [vendorId] })}/remind`;
  const [first] = await newMail(VENDOR);
  expect(tally(await Promise.all([sender.post(remind), sender.post(remind)]))).toEqual({
    200: 1,
    429: 1
  });

  const reminders = await newMail(VENDOR);
  expect(subjects(reminders)).toEqual(['Reminder to sign']);
  expect(linkIn(reminders[0])).not.toBe(linkIn(first));
  expect((await server.page(linkIn(reminders[0]))).status).toBe(200);
  const again = await (await after(HOUR)).sender.post(remind);
  expect(eventsOf(again.body)).toEqual(['sent', 'reminded', 'reminded']);
});

it('reminds an invited person to register', async () => {
  const { send, newMail, after, sender } = await startFollowing();
  const invited = await sender.post('/signers/invite', {
    fullName: 'Sari',
    email: 'sari@mitra.test'
  });
  const id = await send({ signerIds: [invited.body.id] });
  const invitation = subjects(await newMail('sari@mitra.test'));
  expect((await (await after(HOUR)).sender.post(`/documents/${id}/remind`)).status).toBe(200);
  expect(subjects(await newMail('sari@mitra.test'))).toEqual([invitation[0]]);
});

it('extends within 90 days from sending, and mailed links last as long', async () => {
  const { server, send, detail, newMail, after, vendorId } = await startFollowing();
  const id = await send({ signerIds: [vendorId] });
  const link = linkIn((await newMail(VENDOR))[0]);
  const sentAt = Date.parse((await detail(id)).createdAt);
  const { sender } = await after(5 * DAY);
  const extend = (by: number) =>
    sender.patch(`/documents/${id}`, { expiresAt: new Date(sentAt + by).toISOString() });

  expect((await extend(90 * DAY + 1)).status).toBe(422);
  expect((await extend(6 * DAY)).status).toBe(422);
  await extend(90 * DAY);
  expect(eventsOf((await extend(90 * DAY)).body).filter(type => type === 'extended')).toHaveLength(
    1
  );

  expect((await (await after(80 * DAY)).detail(id)).status).toBe('sent');
  expect((await server.page(link)).status).toBe(200);
  const late = await (
    await after(6 * DAY)
  ).sender.patch(`/documents/${id}`, { expiresAt: instant(server.clock, DAY) });
  expect(late.body.code).toBe('document_expired');
});

it('gives a new signer the turn and box, and ends the old one’s links and codes', async () => {
  const { server, send, sign, detail, file, newMail, sender, a, b, aId, bId, vendorId } =
    await startFollowing();
  const id = await send({ signerIds: [aId, vendorId] });
  const replace = (from: string, signerId: string) =>
    sender.post(`/documents/${id}/signers/${from}/replace`, { signerId });
  await sign(a, id);
  const [signedOnce, { box }] = [await file(id), (await detail(id)).signatures[1]];
  const link = linkIn((await newMail(VENDOR))[0]);
  await server.page(`${link}/document.pdf`);
  await server.page(`${link}/code`, { consent: 'true' });
  const code = codeIn(await server.mailTo(VENDOR, /^\d{6}/));

  expect((await replace(aId, bId)).status).toBe(409);
  expect((await replace(vendorId, aId)).status).toBe(422);
  expect((await replace(vendorId, 'nobody')).status).toBe(422);
  await replace(vendorId, bId);
  const { body } = await replace(vendorId, bId);
  expect(body.signatures[1]).toMatchObject({ signerId: bId, state: 'ready', sequence: 2, box });
  expect(body.events.filter(({ type }) => type === 'replaced')).toMatchObject([
    { from: 'Hendra Wijaya', to: 'Nguyễn Thị Hoa' }
  ]);
  expect((await server.page(link)).status).toBe(404);
  expect(subjects(await newMail(VENDOR))).toEqual(['No need to sign']);
  expect(subjects(await newMail('signer2'))).toEqual(['Please sign']);
  expect((await sender.get('/documents?q=hendra')).body.items).toEqual([]);

  await replace(bId, vendorId);
  expect((await b.get(`/documents/${id}`)).status).toBe(404);
  expect((await server.page(link)).status).toBe(404);
  await server.page(`${linkIn((await newMail(VENDOR))[0])}/sign`, { code });
  expect((await detail(id)).status).toBe('in_progress');

  await replace(vendorId, bId);
  expect((await sign(b, id)).body.status).toBe('completed');
  expect((await file(id)).subarray(0, signedOnce.length).equals(signedOnce)).toBe(true);
});

it('lets either a replacement or a simultaneous signature win, never both', async () => {
  const { send, sign, detail, sender, a, aId, bId } = await startFollowing();
  const ids = [];
  for (let count = 0; count < 8; count++) ids.push(await send());
  const proof = await a.proof(ids);

  for (const [round, id] of ids.entries()) {
    const [signed, replaced] = await Promise.all([
      sign(a, id, proof),
      new Promise(go => (round ? setTimeout(go, 4 * (round - 1)) : go(0))).then(() =>
        sender.post(`/documents/${id}/signers/${aId}/replace`, { signerId: bId })
      )
    ]);
    const {
      signatures: [field],
      revision
    } = await detail(id);
    expect([signed.status, replaced.status, field.signerId, field.state, revision > 0]).toEqual(
      signed.status === 200 ? [200, 409, aId, 'signed', true] : [404, 200, bId, 'ready', false]
    );
  }
});

it('corrects and resends a copy, and the wrong address loses its link', async () => {
  const { server, send, sign, detail, newMail, post, sender, a } = await startFollowing();
  post.refused.add('bounce@x.test');
  const id = await send({ copyRecipients: ['bounce@x.test', 'stranger@x.test', 'early@x.test'] });
  const correct = (email: string, newEmail: string) =>
    sender.post(`/documents/${id}/copies/correct`, { email, newEmail });
  const resend = (email: string) => sender.post(`/documents/${id}/copies/resend`, { email });
  expect((await correct('early@x.test', 'stranger@x.test')).status).toBe(422);
  await correct('early@x.test', ' Legal@X.test ');
  expect((await resend('legal@x.test')).body.code).toBe('document_not_completed');

  await sign(a, id);
  const strangers = linkIn((await newMail('stranger@x.test'))[0]);
  const legals = linkIn((await newMail('legal@x.test'))[0]);
  expect(await newMail('early@x.test')).toEqual([]);
  expect((await detail(id)).copyRecipients[0]).toEqual({
    email: 'bounce@x.test',
    notifiedAt: null,
    problem: 'mail_failed'
  });
  expect(subjects(await newMail('sender')).sort()).toEqual(['Completed', 'Held up']);

  await correct('bounce@x.test', 'one@x.test');
  await correct('stranger@x.test', 'two@x.test');
  expect((await server.page(strangers)).status).toBe(404);
  expect((await server.page(legals)).status).toBe(200);
  expect([(await resend('legal@x.test')).status, (await resend('legal@x.test')).status]).toEqual([
    200, 429
  ]);
  for (const name of ['one', 'two', 'legal'])
    expect(subjects(await newMail(`${name}@x.test`))).toEqual(['Signed copy']);
  const { heldUp, copyRecipients } = await detail(id);
  expect(heldUp).toBeNull();
  expect(copyRecipients.filter(({ notifiedAt }) => notifiedAt)).toHaveLength(3);
});

it.each(['removed', 'demoted'])('lets admins stand in for a sender who was %s', async fate => {
  const { server, send, sign, newMail, memberPath, admin, b, aId, bId } = await startFollowing();
  const [id, other] = [await send(), await send()];
  expect((await admin.post(`/documents/${id}/remind`)).body.code).toBe('not_the_sender');
  if (fate === 'removed') await admin.delete(memberPath('sender'));
  else await admin.patch(memberPath('sender'), { role: 'signer' });

  expect(
    tally([
      await admin.post(`/documents/${id}/remind`),
      await admin.patch(`/documents/${id}`, { expiresAt: instant(server.clock, 9 * DAY) }),
      await admin.post(`/documents/${id}/signers/${aId}/replace`, { signerId: bId }),
      await admin.post(`/documents/${other}/cancel`)
    ])
  ).toEqual({ 200: 4 });
  await sign(b, id);
  expect(subjects(await newMail('admin'))).toEqual(['Completed']);
  expect(await newMail('sender')).toEqual([]);
});

it('counts the open documents that wait on a member, and those that they sent', async () => {
  const { send, sign, memberPath, admin, a, aId, bId } = await startFollowing();
  await send();
  await send({ signerIds: [bId, aId], confidential: true });
  await sign(a, await send({ signerIds: [aId, bId] }));
  await sign(a, await send());
  const counts = async (name: string) => (await admin.get(`${memberPath(name)}/documents`)).body;
  expect(await counts('signer1')).toEqual({ waitingOn: 2, sent: 0 });
  expect(await counts('sender')).toEqual({ waitingOn: 0, sent: 3 });
  expect(await counts('viewer')).toEqual({ waitingOn: 0, sent: 0 });
});

it('lists, tells of and mends what release 0.1 stored', async () => {
  const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
  const { id } = snapshot.completed;
  const admin = await server.signIn('admin@a.test');
  expect(await checkListings(server.services)).toEqual([]);
  const { completedAt, events, copyRecipients } = (await admin.get(`/documents/${id}`)).body;
  expect(completedAt).toBe(events.find(({ type }) => type === 'stamped').at);
  expect(copyRecipients).toMatchObject([{ notifiedAt: expect.any(String), problem: null }]);

  await admin.post(`/documents/${id}/copies/correct`, {
    email: 'copy@a.test',
    newEmail: 'right@a.test'
  });
  await server.mailTo('right@a.test');
  const links = await server.services.db.selectFrom('documentLinks').select('email').execute();
  expect(links).toEqual([{ email: 'right@a.test' }]);

  for (const wait of [HOUR, 3 * DAY, HOUR]) {
    server.clock.advance(wait);
    await server.runJobs();
  }
  expect(subjects(server.mails.filter(({ to }) => to === 'signer@a.test'))).toEqual([
    'Please sign',
    'Reminder to sign'
  ]);
});
