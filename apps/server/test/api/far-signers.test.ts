import { describe, expect, it } from 'vitest';
import { MAX_LINK_CHECKS } from '../../src/features/signers/register-through-link';
import { scriptedPhotoChecker } from '../../src/features/signers/scripted-photo-checker';
import { DAY, MINUTE } from '../../src/platform/clock';
import { atOnce, linkIn, NATIONAL_ID, registration, startOffice } from '../support';

const BUDI = { fullName: 'Budi Santoso', email: 'budi@mitra.test' };
const TITLE = 'Salary of the director';
const NOT_LIVE = { selfie: Buffer.from('reject:selfie_not_live') };
/** What a browser sends for an input that was left alone. */
const LEFT_OUT = Buffer.alloc(0);

async function start(services = {}) {
  const office = await startOffice({ services });
  const { server, sender, admin, mailsTo } = office;
  const linkTo = async (kind: 'r' | 's') =>
    (await mailsTo(BUDI.email))
      .flatMap(mail => mail.text.match(new RegExp(`http\\S+/${kind}/\\w+`)) ?? [])
      .at(-1)!;
  return {
    ...office,
    linkTo,
    shown: async (link: string): Promise<string> => (await server.page(link)).body,
    record: async (id: string) => (await admin.get(`/signers/${id}`)).body,
    review: (id: string, decision = 'approve', more = {}) =>
      admin.post(`/signers/${id}/review`, { decision, reason: 'Wrong <b>number</b>', ...more }),
    async invite() {
      const { id } = (await sender.post('/signers/invite', BUDI)).body;
      return { id, link: await linkTo('r') };
    }
  };
}

async function expectNothingShown({ server, shown }, link: string) {
  expect(await shown(link)).not.toContain(TITLE);
  for (const part of ['document.pdf', 'signed.pdf', 'evidence.pdf', 'pages/1', 'pages/1/text']) {
    expect([403, 409], part).toContain((await server.page(`${link}/${part}`)).status);
  }
  for (const step of ['code', 'sign', 'reject']) {
    const form = { consent: 'true', code: '123456', reason: 'No' };
    const { status, body } = await server.page(`${link}/${step}`, form);
    expect([403, 409], step).toContain(status);
    expect(body).not.toContain(TITLE);
  }
}

describe('an invitation', () => {
  it('leads through registration and review to the waiting document, and everyone hears', async () => {
    const { server, sender, send, mailsTo, linkTo, shown, record, review } = await start();
    const { status, body } = await sender.post('/signers/invite', BUDI);
    expect([status, body]).toMatchObject([201, { verification: 'pending', awaiting: 'signer' }]);
    const { id } = body;
    for (const verdict of ['approve', 'reject'])
      expect((await review(id, verdict)).status).toBe(409);
    await send({ title: TITLE, signerIds: [id] });

    const link = await linkTo('r');
    await shown(link);
    expect(await shown(`${link}/`)).toContain('Agus Pratama of PT Nusantara Jaya asks you');
    expect((await server.page(link.replace('/r/', '/s/'))).status).toBe(404);
    const bad = await server.page(
      link,
      registration({ phone: '12', consent: '', selfie: LEFT_OUT })
    );
    expect(bad.body.match(/(?<=id=")\w+(?=-error)/g)).toEqual(['phone', 'selfie', 'consent']);

    const taps = await atOnce(2, () => server.page(link, registration({ email: 'eve@x.test' })));
    expect(taps.map(tap => tap.status)).toEqual([303, 303]);
    expect(await shown(link)).toContain('being checked');
    expect(await record(id)).toMatchObject({ ...BUDI, awaiting: 'admin', canApprove: true });
    expect((await mailsTo('admin@demo.test')).map(linkIn)).toEqual([expect.stringContaining(id)]);
    expect(JSON.stringify(await mailsTo(BUDI.email))).not.toContain(TITLE);

    await review(id);
    expect((await server.mailTo(BUDI.email, /verified/)).text).toContain(TITLE);
    expect(await shown(await linkTo('s'))).toContain(TITLE);
    await server.page(link, registration({ fullName: 'Eve' }));
    expect(await record(id)).toMatchObject({ ...BUDI, verification: 'verified' });
    expect((await sender.post('/signers/invite', BUDI)).body.code).toBe('signer_exists');
  });

  it('says why a try was refused, and asks again only for what was at fault', async () => {
    const { server, admin, invite, shown, record, review } = await start();
    const { id, link } = await invite();
    await server.page(link, registration(NOT_LIVE));
    expect(await shown(link)).toContain('a print or a screen');
    expect((await server.page(link, registration({ selfie: LEFT_OUT }))).status).toBe(422);
    await server.page(link, registration({ idPhoto: LEFT_OUT }));

    await review(id, 'reject', { keepPhotos: true });
    const mail = await server.mailTo(BUDI.email, /could not be verified/);
    expect(mail.text).toContain('Wrong <b>number</b>');
    expect(await shown(linkIn(mail))).toContain('Wrong &lt;b&gt;number');
    const corrected = { fullName: 'Budi S. Wijaya', idPhoto: LEFT_OUT, selfie: LEFT_OUT };
    await server.page(linkIn(mail), registration(corrected));
    expect(await record(id)).toMatchObject({
      awaiting: 'admin',
      doubts: { invitedAs: BUDI.fullName }
    });
    expect(String((await admin.get(`/signers/${id}/photos/idPhoto`)).body)).toBe('the card');
    await server.runJobs();
    expect(server.storedFiles()).toHaveLength(2);
  });

  it('expires, and runs the photo check only so often, whichever link is used', async () => {
    let checks = 0;
    const check = paths => (checks++, scriptedPhotoChecker.check(paths));
    const { server, after, invite, linkTo, shown } = await start({ photoChecker: { check } });
    const { link } = await invite();
    const { sender } = await after(14 * DAY);
    expect((await server.page(link)).status).toBe(410);
    await server.page(link, registration());
    expect(checks).toBe(0);

    await server.page(`${link}/new-link`, {});
    for (let round = 0; round < 4; round++) {
      const newest = await linkTo('r');
      await atOnce(3, () => server.page(newest, registration(NOT_LIVE)));
    }
    expect(checks).toBe(MAX_LINK_CHECKS);
    expect(await shown(await linkTo('r'))).toContain('too many tries');
    await sender.post('/signers/invite', BUDI);
    expect(await shown(await linkTo('r'))).toContain('name="selfie"');
  });

  it('goes once to each of a list, and again only when asked for', async () => {
    const { server, sender, aId, mailsTo } = await start();
    const people = [BUDI, { fullName: 'Someone Else', email: 'Signer1@demo.test' }];
    const inviteAll = (more = []) =>
      sender.post('/signers/invite-many', { people: [...people, ...more] });
    const refused = await inviteAll([{ fullName: '王小明', email: 'w@x.test' }]);
    expect(Object.keys(refused.body.fields)).toEqual(['people.2.fullName']);
    expect((await inviteAll()).body.results).toMatchObject([
      { invited: true, signer: { ...BUDI, awaiting: 'signer' } },
      { invited: false, signer: { id: aId, fullName: 'José Dvořák' } }
    ]);
    await inviteAll();
    const renamed = await sender.post('/signers/invite', { ...BUDI, fullName: 'Budi S.' });
    expect(renamed.body.fullName).toBe('Budi S.');
    expect(await mailsTo(BUDI.email)).toHaveLength(1);
    server.clock.advance(MINUTE);
    await sender.post('/signers/invite', BUDI);
    expect(await mailsTo(BUDI.email)).toHaveLength(2);
  });

  it('is left to an admin when the registry knows the person under another name', async () => {
    const { server, invite, record } = await start({ registry: { matches: async () => true } });
    const { id, link } = await invite();
    await server.page(link, registration({ fullName: 'Budi Hartono' }));
    expect(await record(id)).toMatchObject({ verification: 'pending', awaiting: 'admin' });
  });

  it('is not needed for a member, who gets a record and completes it in the app', async () => {
    const { sender, mailsTo } = await start();
    const offered = async (q = '') =>
      (await sender.get(`/signers/members?q=${q}`)).body.items.map(item => item.fullName);
    expect([await offered(), await offered('PRAT')]).toEqual([
      ['Agus Pratama', 'Ratna'],
      ['Agus Pratama']
    ]);
    expect((await sender.post('/signers/members', { email: 'viewer@demo.test' })).status).toBe(404);
    const email = 'sender@demo.test';
    const [{ body }, twin] = await atOnce(2, () => sender.post('/signers/members', { email }));
    expect(body).toMatchObject({ id: twin.body.id, awaiting: 'signer', isMember: true });
    expect([await offered(), await mailsTo(email)]).toEqual([['Ratna'], []]);
    const own = await sender.post(`/signers/${body.id}/resubmit`, registration());
    expect(own.body).toMatchObject({ id: body.id, email, awaiting: 'admin' });
  });
});

describe('someone registered in person, at an address that may be mistyped', () => {
  async function sendToBudi() {
    const office = await start();
    const { id } = (await office.sender.post('/signers', registration())).body;
    await office.review(id);
    await office.server.runJobs();
    const documentId = await office.send({ title: TITLE, signerIds: [id] });
    const link = await office.linkTo('s');
    const identify = (nationalId: string) => office.server.page(`${link}/identify`, { nationalId });
    return { ...office, id, documentId, link, identify };
  }

  it('sees nothing until they have typed their national ID, once', async () => {
    const office = await sendToBudi();
    const { id, link, identify, shown, send, linkTo, mailsTo } = office;
    await expectNothingShown(office, link);
    expect(JSON.stringify(await mailsTo(BUDI.email))).not.toContain(TITLE);
    expect((await identify('3171')).status).toBe(422);
    expect((await identify('3171010190000002')).status).toBe(303);
    expect(await shown(link)).toContain('Tries left: 4');

    await identify('3171 0101.9000-0001');
    expect(await shown(link)).toContain(TITLE);
    await send({ title: 'The next one', signerIds: [id] });
    expect(await shown(await linkTo('s'))).toContain('The next one');
  });

  it('is shut out by five wrong tries, and the sender is told', async () => {
    const office = await sendToBudi();
    const { server, sender, id, documentId, link, identify, detail, linkTo, shown } = office;
    await atOnce(7, () => identify('3171010190000002'));
    await identify(NATIONAL_ID);
    await expectNothingShown(office, link);
    await server.page(`${link}/new-link`, {});
    expect(await linkTo('r')).toBeUndefined();
    expect((await detail(documentId)).signatures[0].problem).toBe('identity_rejected');
    server.clock.advance(MINUTE);
    expect((await server.mailTo('sender@demo.test')).text).toContain('typed five times');

    const corrected = registration({ nationalId: '3171010190000002' });
    for (const photo of ['idPhoto', 'selfie']) corrected.delete(photo);
    await sender.post(`/signers/${id}/resubmit`, corrected);
    await office.review(id);
    await identify('3171010190000002');
    expect(await shown(link)).toContain(TITLE);
  });

  it('cannot take over the photos or see the phone number through a rejection’s link', async () => {
    const { server, sender, review, linkTo, shown, record } = await start();
    const { id } = (await sender.post('/signers', registration())).body;
    await review(id, 'reject', { keepPhotos: true });
    const link = await linkTo('r');
    expect(await shown(link)).not.toContain('81234567890');
    const borrowed = registration({ idPhoto: LEFT_OUT, selfie: LEFT_OUT });
    expect((await server.page(link, borrowed)).status).toBe(422);
    await server.page(link, registration({ nationalId: '3171010190000002' }));
    expect((await record(id)).doubts.invitedAs).toBe(BUDI.fullName);
  });

  it('gains nothing from having used the link before another face was registered', async () => {
    const office = await start();
    const { id, link } = await office.invite();
    await office.server.page(link, registration(NOT_LIVE));
    await office.sender.post('/signers', registration());
    await office.review(id);
    await office.send({ title: TITLE, signerIds: [id] });
    await expectNothingShown(office, await office.linkTo('s'));
  });
});

describe('a record', () => {
  it('warns its reviewer of a shared or impossible national ID', async () => {
    const { server, sender, record } = await start();
    const add = async (changes: Record<string, string>) =>
      (await sender.post('/signers', registration({ nationalId: '3171014101900001', ...changes })))
        .body;
    await add({ fullName: 'Sari', email: 'sari@x.test' });
    // As format 1 stored it.
    await server.services.db.updateTable('signers').set({ nationalIdPrint: null }).execute();
    await add({ fullName: 'BUDI SANTOSO', email: 'home@x.test' });
    await add({ fullName: 'Tono', email: 'tono@x.test' });
    const budi = await add({});
    expect(budi.doubts).toBeNull();
    expect((await record(budi.id)).doubts).toMatchObject({
      impossibleId: false,
      sameIdAs: ['Sari', 'Tono']
    });
    const zeros = await add({ email: 'zero@x.test', nationalId: '0'.repeat(16) });
    expect((await record(zeros.id)).doubts.impossibleId).toBe(true);
  });

  it('takes a correction under its own key until it is verified', async () => {
    const { sender, admin, review, mailsTo } = await start();
    const submit = (fullName: string, as = sender) =>
      as.post('/signers', registration({ fullName }), { 'idempotency-key': 'one form' });
    const taps = await atOnce(2, () => submit('Budi Santos'));
    expect(taps.map(tap => tap.status)).toEqual([201, 201]);
    expect((await submit('Eve', admin)).status).toBe(409);
    const { id, fullName } = (await submit('Budi Santoso')).body;
    expect([id, fullName]).toEqual([taps[0].body.id, 'Budi Santoso']);
    expect(await mailsTo('admin@demo.test')).toHaveLength(1);
    await review(id);
    expect((await submit('Budi Santoso')).body.verification).toBe('verified');
    expect((await submit('Eve')).status).toBe(409);
  });

  it('is deleted with its photos, ID and links, unless it has signed or is waited on', async () => {
    const { server, admin, sender, a, aId, send, sign, detail, invite } = await start();
    await sign(a, await send());
    const { id, link } = await invite();
    await server.page(link, registration());
    const documentId = await send({ signerIds: [id] });
    for (const used of [aId, id]) {
      expect((await admin.delete(`/signers/${used}`)).body.code).toBe('signer_in_use');
    }

    await sender.post(`/documents/${documentId}/cancel`);
    const before = server.storedFiles().length;
    expect((await admin.delete(`/signers/${id}`)).status).toBe(204);
    await server.runJobs();
    expect(server.storedFiles()).toHaveLength(before - 2);
    const rows = await server.services.db
      .selectFrom('signers')
      .selectAll()
      .where('id', '=', id)
      .execute();
    expect(rows).toMatchObject([{ phone: null, sealedNationalId: null, nationalIdPrint: null }]);
    expect(JSON.stringify(rows)).not.toContain(BUDI.email);
    expect(server.mails.filter(mail => mail.to.endsWith('.invalid'))).toEqual([]);
    expect([(await server.page(link)).status, (await admin.get(`/signers/${id}`)).status]).toEqual([
      404, 404
    ]);
    expect((await detail(documentId)).signatures[0].fullName).toBe(BUDI.fullName);
    expect((await invite()).id).not.toBe(id);
  });
});
