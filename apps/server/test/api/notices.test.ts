import { expect, it } from 'vitest';
import { DAY, HOUR, instant, MINUTE, SECOND } from '../../src/platform/clock';
import { codeIn, linkIn, registration } from '../support';
import { startFollowing, subjects, VENDOR } from '../support/after-send';

it('links a member to the document, with the note, and gathers a burst into one mail', async () => {
  const { companyId, send, newMail, aId, vendorId } = await startFollowing();
  const id = await send({ note: 'Renewal' });
  const [mail] = await newMail('signer1');
  expect(linkIn(mail)).toMatch(`/documents/${id}?company=${companyId}`);
  expect(mail.text).toContain('Note from Agus Pratama: “Renewal”');

  const ids = [];
  for (let count = 0; count < 3; count++)
    ids.push(await send({ signerIds: [aId, vendorId], order: 'parallel' }));
  const gathered = await newMail('signer1');
  expect(subjects(gathered)).toEqual(['Please sign: 3 documents']);
  for (const each of ids) expect(gathered[0].text).toContain(`/documents/${each}?`);
  expect(await newMail(VENDOR)).toHaveLength(3);
});

it('holds nothing back for a minute, however long the burst', async () => {
  const { server, send } = await startFollowing();
  const ids: string[] = [];
  for (let step = 0; step < 14; step++) {
    ids.push(await send());
    await server.runJobs();
    server.clock.advance(8 * SECOND);
    await server.runJobs();
    const told = server.mails.map(mail => mail.text).join();
    for (const id of ids.slice(0, -6)) expect(told).toContain(id);
  }
  expect(server.mails.length).toBeLessThan(5);
});

it.each(['cancelled', 'rejected', 'expired'])(
  'tells those who signed or were asked that it was %s, and nobody else',
  async ending => {
    const { server, send, sign, newMail, sender, a, aId, bId, vendorId } = await startFollowing();
    const id = await send({ signerIds: [aId, vendorId, bId] });
    await sign(a, id);
    const link = linkIn((await newMail(VENDOR))[0]);
    if (ending === 'cancelled') await sender.post(`/documents/${id}/cancel`);
    if (ending === 'rejected') await server.page(`${link}/reject`, { reason: 'Wrong price' });
    if (ending === 'expired') server.clock.advance(8 * DAY);

    const told = async (to: string) => subjects(await newMail(to)).map(each => each.toLowerCase());
    expect(await told('signer1')).toEqual([ending]);
    expect(await told(VENDOR)).toEqual([ending]);
    expect(await told('signer2')).toEqual([]);
    expect(await told('sender')).toEqual(ending === 'cancelled' ? [] : [ending]);
  }
);

it('gives an outsider the signed copy when a later signer completes it', async () => {
  const { server, send, sign, newMail, a, aId, vendorId } = await startFollowing();
  const id = await send({ signerIds: [vendorId, aId] });
  const link = linkIn((await newMail(VENDOR))[0]);
  await server.page(`${link}/document.pdf`);
  await server.page(`${link}/code`, { consent: 'true' });
  await server.page(`${link}/sign`, { code: codeIn(await server.mailTo(VENDOR, /^\d{6}/)) });
  await sign(a, id);

  const mails = await newMail(VENDOR);
  expect(subjects(mails)).toEqual(['Completed']);
  const copy = await server.page(`${linkIn(mails[0])}/signed.pdf`);
  expect(copy.body.equals((await a.get(`/documents/${id}/signed`)).body)).toBe(true);
  expect(subjects(await newMail('signer1'))).toEqual(['Completed']);
});

it('sends no “Please sign” for a document that ended while the mail server was down', async () => {
  const { server, send, newMail, post, sender, aId, vendorId } = await startFollowing();
  post.isDown = true;
  const ended = await send({ title: 'Ended', signerIds: [aId, vendorId], order: 'parallel' });
  await send({ title: 'Stands' });
  await newMail('signer1');
  await sender.post(`/documents/${ended}/cancel`);
  post.isDown = false;
  server.clock.advance(MINUTE);

  expect((await newMail('signer1')).map(mail => mail.subject).sort()).toEqual([
    'Dibatalkan: Ended / Cancelled',
    'Mohon tanda tangan: Stands / Please sign'
  ]);
  expect(subjects(await newMail(VENDOR))).toEqual(['Cancelled']);
});

it('reminds by itself after three days and on the last day, which an extension moves', async () => {
  const { server, send, newMail, after, vendorId } = await startFollowing();
  const later = instant(server.clock, 12 * DAY);
  const id = await send({ signerIds: [vendorId] });
  await newMail(VENDOR);

  const days = [];
  for (let day = 1; day < 12; day++) {
    const { sender } = await after(DAY);
    if (day === 5) await sender.patch(`/documents/${id}`, { expiresAt: later });
    for (const subject of subjects(await newMail(VENDOR))) days.push([day, subject]);
  }
  expect(days).toEqual([
    [3, 'Reminder to sign'],
    [11, 'Reminder to sign']
  ]);
  const { events } = await (await after(0)).detail(id);
  expect(events.filter(({ type }) => type === 'reminded')).toMatchObject([
    { actorName: null },
    { actorName: null }
  ]);
});

it('says who is held up and why, in the list, the detail and once by mail', async () => {
  const { send, sign, detail, newMail, memberPath, admin, sender, a, aId, bId } =
    await startFollowing();
  const id = await send({ signerIds: [aId, bId] });
  await sign(a, id);
  const problems = async () => (await detail(id)).signatures.map(({ problem }) => problem);

  await admin.patch(memberPath('signer2'), { role: 'viewer' });
  expect(await problems()).toEqual([null, 'role_cannot_sign']);
  expect((await newMail('sender')).map(mail => mail.text)).toEqual([
    expect.stringContaining('has a role that cannot sign')
  ]);
  expect(await newMail('signer2')).toEqual([]);

  await admin.patch(memberPath('signer2'), { role: 'signer' });
  expect(await problems()).toEqual([null, null]);
  expect(subjects(await newMail('signer2'))).toEqual(['Please sign']);

  await admin.delete(memberPath('signer2'));
  expect(subjects(await newMail('sender'))).toEqual(['Held up']);
  await admin.delete(memberPath('signer1'));
  expect(await newMail('sender')).toEqual([]);
  expect((await detail(id)).signatures).toMatchObject([
    { problem: null, isExternal: false },
    { problem: 'left', isExternal: false }
  ]);
  expect((await sender.get('/documents')).body.items[0].heldUp).toEqual({
    name: 'Nguyễn Thị Hoa',
    problem: 'left'
  });
});

it('shows a refused address, and mail that has failed for an hour, until one arrives', async () => {
  const { send, detail, newMail, after, post, sender, vendorId } = await startFollowing();
  post.refused.add(VENDOR);
  const id = await send({ signerIds: [vendorId] });
  expect((await newMail('sender'))[0].text).toContain(`(${VENDOR}) could not be delivered`);
  expect((await detail(id)).signatures[0].problem).toBe('mail_failed');

  post.refused.clear();
  post.isDown = true;
  expect((await sender.post(`/documents/${id}/remind`)).body.heldUp).toBeNull();
  await newMail(VENDOR);
  const later = await after(HOUR);
  await newMail(VENDOR);
  expect((await later.detail(id)).signatures[0].problem).toBe('mail_failed');

  post.isDown = false;
  await after(MINUTE);
  expect(subjects(await newMail(VENDOR))).toEqual(['Reminder to sign']);
  expect((await later.detail(id)).heldUp).toBeNull();
});

it('mails an outsider no document until they are verified, and then one mail for all, without titles', async () => {
  const { send, detail, newMail, admin, sender } = await startFollowing();
  const { id: signerId } = (await sender.post('/signers', registration())).body;
  const id = await send({ title: 'Gaji Budi', note: 'Naik 10%', signerIds: [signerId] });
  await send({ signerIds: [signerId] });
  expect(await newMail('budi@mitra.test')).toEqual([]);
  expect((await detail(id)).signatures[0].problem).toBe('identity_pending');
  expect(subjects(await newMail('sender'))).toEqual(['Held up: 2 documents']);

  await admin.post(`/signers/${signerId}/review`, { decision: 'approve' });
  const mails = await newMail('budi@mitra.test');
  expect(subjects(mails)).toEqual(['Your identity is verified']);
  expect(new Set(mails[0].text.match(/\/s\/\S+/g)).size).toBe(2);
  expect(mails[0].text).not.toMatch(/Gaji|Naik/);
  expect((await detail(id)).heldUp).toBeNull();
});

it('tells the sender why an identity was rejected after sending', async () => {
  const { send, detail, newMail, admin, sender, aId } = await startFollowing();
  const { id: signerId } = (await sender.post('/signers', registration())).body;
  const id = await send({ signerIds: [aId, signerId] });
  await admin.post(`/signers/${signerId}/review`, {
    decision: 'reject',
    reason: 'The card has expired'
  });
  expect((await detail(id)).signatures[1].problem).toBe('identity_rejected');
  expect((await newMail('sender')).find(mail => /Held up/.test(mail.subject)).text).toContain(
    'The card has expired'
  );
});

it('blames the mail, not the person, when an invitation is refused', async () => {
  const { send, detail, newMail, post, sender } = await startFollowing();
  post.refused.add('sari@mitra.tst');
  const invited = await sender.post('/signers/invite', {
    fullName: 'Sari',
    email: 'sari@mitra.tst'
  });
  const id = await send({ signerIds: [invited.body.id] });
  expect((await newMail('sender')).map(mail => mail.text)).toEqual([
    expect.stringContaining('could not be delivered')
  ]);
  expect((await detail(id)).signatures[0].problem).toBe('mail_failed');
});

it('shows a signer’s undelivered copy until it is sent again', async () => {
  const { send, sign, detail, newMail, post, sender, a } = await startFollowing();
  const [id, email] = [await send(), 'signer1@demo.test'];
  await sign(a, id);
  post.refused.add(email);
  await newMail(email);
  expect((await detail(id)).signatures[0].problem).toBe('mail_failed');
  post.refused.clear();
  await sender.post(`/documents/${id}/copies/resend`, { email });
  expect(subjects(await newMail(email))).toEqual(['Signed copy']);
  expect((await detail(id)).heldUp).toBeNull();
});

it('tells the sender when someone who signed did not hear of the cancelling', async () => {
  const { send, sign, detail, newMail, post, sender, a, aId, vendorId } = await startFollowing();
  const [id, email] = [await send({ signerIds: [aId, vendorId] }), 'signer1@demo.test'];
  await sign(a, id);
  await newMail('sender');
  post.refused.add(email).add(VENDOR);
  await sender.post(`/documents/${id}/cancel`);
  await newMail(email);
  expect((await detail(id)).signatures.map(each => each.problem)).toEqual(['mail_failed', null]);
  expect((await newMail('sender')).map(mail => mail.text)).toEqual([
    expect.stringContaining('Tell them another way')
  ]);
});
