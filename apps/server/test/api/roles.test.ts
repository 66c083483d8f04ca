import { ROLES, type Role } from '@esign/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Member } from '../../src/platform/http/caller';
import { DAY, instant, MINUTE } from '../../src/platform/clock';
import { documentRequest, samplePdf } from '../../src/start/document-seeding';
import { routeList } from '../../src/start/route-list';
import { formOf, openServer, registration, type Api, type TestServer } from '../support';

let server: TestServer;
let companyId: string;
let otherCompanyId: string;
const members = {} as Record<Role, Member>;
const signerIds = {} as Record<Role, string>;

beforeAll(async () => {
  server = await openServer();
  companyId = (await server.seed.company()).id;
  otherCompanyId = (await server.seed.company('CV Lain')).id;
  for (const role of ROLES) {
    const person = { email: `${role}@a.test`, fullName: role };
    members[role] = await server.seed.member(companyId, { ...person, role });
    signerIds[role] = await server.seed.signer({ ...person, companyId, withCertificate: true });
  }
  await server.seed.member(otherCompanyId, { email: 'outsider@b.test', role: 'admin' });
  await server.seed.member(companyId, { email: 'old@a.test', role: 'admin', passwordAgeDays: 181 });
});
afterAll(() => server.close());

const COPY = { email: 'copy@x.test' };
const someone = () => `${randomUUID()}@a.test`;
const aRegistration = () => registration({ email: someone() });

/** What a call names, made afresh for the role that tries it. */
type Target = (role: Role, api: Api) => Promise<Record<string, unknown>>;

const aMember: Target = async () => {
  const invitation = { email: someone(), role: 'viewer' };
  const admin = await server.signIn('admin@a.test');
  const { body } = await admin.post(`/companies/${companyId}/members`, invitation);
  return { memberId: body.id, body: { role: 'signer' } };
};
const aSigner: Target = async () => {
  const { body } = await (await server.signIn('sender@a.test')).post('/signers', aRegistration());
  return { id: body.id, body: { decision: 'approve' } };
};
/** Sent by the role where it may send, and addressed to it where it may sign. */
async function aDocument(role: Role) {
  const sender = members[role === 'admin' ? role : 'sender'];
  const signerId = signerIds[role === 'viewer' ? 'signer' : role];
  const { id } = await server.seed.document(sender, {
    signerIds: [signerId],
    copyRecipients: [COPY.email]
  });
  return { id, signerId, page: 1, body: { reason: 'Wrong amount' } };
}
const aCompletedDocument: Target = async () => {
  const { id } = await aDocument('signer');
  await server.seed.sign(members.signer, id);
  return { id };
};
const aDocumentToSign: Target = async (role, api) => {
  const { id } = await aDocument(role);
  const proof = role === 'viewer' ? 'none' : await api.proof([id]);
  return { id, body: { proof, documentIds: [id] } };
};
const anUpload = async () => {
  const data = JSON.stringify(documentRequest(server.clock, { signerIds: [signerIds.signer] }));
  return { body: formOf({ data, file: await samplePdf() }) };
};
const aSendKey: Target = async (_, api) => {
  const key = randomUUID();
  await api.post('/documents', (await anUpload()).body, { 'idempotency-key': key });
  return { key };
};
const aHeldUpload: Target = async (_, api) => {
  const { body } = await api.post('/uploads', formOf({ file: await samplePdf() }));
  return {
    id: body.id,
    page: 1,
    body: documentRequest(server.clock, { signerIds: [signerIds.signer] })
  };
};
const anInvitation = () => ({ fullName: 'Far Away', email: someone() });
const anInvitedSigner: Target = async () => {
  const { body } = await (
    await server.signIn('sender@a.test')
  ).post('/signers/invite', anInvitation());
  return { id: body.id, body: aRegistration() };
};
const anothersDocument = () => aDocument('admin');
const aDocumentWith =
  (body: () => unknown): Target =>
  async role => ({ ...(await aDocument(role)), body: body() });
const sending = (body: () => unknown) => async () => ({ body: body() });

type Statuses = [admin: number, sender: number, signer: number, viewer: number];
const EVERYONE: Statuses = [200, 200, 200, 200];
const SENDERS: Statuses = [200, 200, 403, 403];
const OVERSEERS: Statuses = [200, 404, 404, 200];

/** A 422 shows that the caller was let in; what those calls then do is tested with their feature. */
const IN_A_COMPANY: Record<string, [Statuses, Target?]> = {
  'post /auth/otp/send': [[200, 200, 200, 403], sending(() => ({ documentIds: ['any'] }))],
  'post /auth/otp/verify': [[422, 422, 422, 403]],
  'post /auth/biometric/challenge': [[422, 422, 422, 403]],
  'post /auth/biometric/verify': [[422, 422, 422, 403]],
  'get /companies/{companyId}/members': [[200, 403, 403, 403]],
  'post /companies/{companyId}/members': [
    [201, 403, 403, 403],
    sending(() => ({ email: someone(), role: 'admin' }))
  ],
  'patch /companies/{companyId}/members/{memberId}': [[200, 403, 403, 403], aMember],
  'delete /companies/{companyId}/members/{memberId}': [[204, 403, 403, 403], aMember],
  'get /companies/{companyId}/members/{memberId}/documents': [[200, 403, 403, 403], aMember],
  'get /signers': [EVERYONE],
  'post /signers': [[201, 201, 403, 403], sending(aRegistration)],
  'get /signers/{id}': [[200, 200, 404, 200], aSigner],
  'get /signers/{id}/photos/idPhoto': [[200, 403, 403, 403], aSigner],
  'get /signers/{id}/photos/selfie': [[200, 403, 403, 403], aSigner],
  'post /signers/{id}/review': [[200, 403, 403, 403], aSigner],
  'post /signers/invite': [[201, 201, 403, 403], sending(anInvitation)],
  'post /signers/invite-many': [SENDERS, sending(() => ({ people: [anInvitation()] }))],
  'get /signers/members': [SENDERS],
  'post /signers/members': [SENDERS, sending(() => ({ email: 'old@a.test' }))],
  'post /signers/{id}/resubmit': [[200, 200, 404, 403], anInvitedSigner],
  'delete /signers/{id}': [[204, 403, 403, 403], aSigner],
  'get /certificate': [EVERYONE],
  'post /certificate/request': [[200, 200, 200, 403]],
  'get /documents': [EVERYONE],
  'get /documents/counts': [EVERYONE],
  'get /documents/signed-by-me': [[422, 422, 422, 403]],
  'post /documents': [[201, 201, 403, 403], anUpload],
  'get /documents/by-key/{key}': [SENDERS, aSendKey],
  'get /documents/{id}': [OVERSEERS, anothersDocument],
  'get /documents/{id}/file': [OVERSEERS, anothersDocument],
  'get /documents/{id}/signed': [EVERYONE, aCompletedDocument],
  'post /documents/{id}/cancel': [SENDERS, aDocument],
  'post /documents/{id}/reject': [[200, 200, 200, 403], aDocument],
  'post /documents/{id}/sign': [[200, 200, 200, 403], aDocumentToSign],
  'post /documents/bulk-sign': [[200, 200, 200, 403], aDocumentToSign],
  'post /documents/{id}/stamps/retry': [SENDERS, aDocument],
  'post /documents/settle-signing': [[422, 422, 422, 403]],
  'post /documents/compare': [[422, 422, 422, 422]],
  'get /documents/{id}/pages/{page}': [OVERSEERS, anothersDocument],
  'get /documents/{id}/pages/{page}/text': [OVERSEERS, anothersDocument],
  'get /documents/{id}/evidence': [EVERYONE, aCompletedDocument],
  'post /documents/by-key/{key}/withdraw': [SENDERS, aSendKey],
  'get /documents/{id}/source': [SENDERS, aDocument],
  'get /documents/{id}/choices': [SENDERS, aDocument],
  'post /documents/{id}/remind': [SENDERS, aDocument],
  'patch /documents/{id}': [
    SENDERS,
    aDocumentWith(() => ({ expiresAt: instant(server.clock, 30 * DAY) }))
  ],
  'post /documents/{id}/signers/{signerId}/replace': [
    SENDERS,
    aDocumentWith(() => ({ signerId: signerIds.signer }))
  ],
  'post /documents/{id}/copies/correct': [
    SENDERS,
    aDocumentWith(() => ({ ...COPY, newEmail: someone() }))
  ],
  'post /documents/{id}/copies/resend': [[409, 409, 403, 403], aDocumentWith(() => COPY)],
  'post /uploads': [[201, 201, 403, 403], anUpload],
  'get /uploads/{id}': [SENDERS, aHeldUpload],
  'get /uploads/{id}/pages/{page}': [SENDERS, aHeldUpload],
  'post /uploads/{id}/places': [SENDERS, aHeldUpload],
  'post /uploads/{id}/send': [[201, 201, 403, 403], aHeldUpload],
  'delete /uploads/{id}': [[204, 204, 403, 403], aHeldUpload],
  'post /stamp-quota/take-back': [[422, 403, 403, 403]],
  'get /stamp-quota': [EVERYONE],
  'post /stamp-quota': [[200, 403, 403, 403], sending(() => ({ add: 1 }))],
  'get /stamp-quota/ledger': [[200, 403, 403, 403]]
};

/** These succeed for any id or key, and touch only the caller's own. */
const ONLY_ONES_OWN = ['post /documents/by-key/{key}/withdraw', 'delete /uploads/{id}'];

const SIGNED_IN = {
  'get /companies': 200,
  'get /companies/former': 200,
  'patch /me': 422,
  'get /me/drawn-signature': 200,
  'put /me/drawn-signature': 422,
  'delete /me/drawn-signature': 204,
  'post /auth/password': 422,
  'post /auth/biometric/enrolment': 422,
  'post /auth/biometric/devices': 422,
  'delete /auth/biometric/devices/{deviceId}': 204
};

const PUBLIC = {
  'get /health': 200,
  'get /openapi.json': 200,
  'get /ca.pem': 200,
  'get /ca.crl': 200,
  'post /auth/login': 422,
  'post /auth/refresh': 422,
  'post /auth/logout': 422,
  'post /auth/forgot-password': 422,
  'post /auth/biometric/login/challenge': 422,
  'post /auth/biometric/login': 422
};

function call(api: TestServer['api'], route: string, target: Record<string, unknown> = {}) {
  const [method, pattern] = route.split(' ') as ['get', string];
  const values: Record<string, unknown> = { companyId, deviceId: 'any', ...target };
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => String(values[name]));
  return api[method](path, method === 'get' ? undefined : target.body);
}

it('the tables name every route', () => {
  expect(Object.keys({ ...IN_A_COMPANY, ...SIGNED_IN, ...PUBLIC }).sort()).toEqual(
    routeList.map(({ method, path }) => `${method} ${path}`).sort()
  );
});

describe('as each role, as an outsider, with an old password and signed out', () => {
  it.each(Object.entries(IN_A_COMPANY))('%s', async (route, [expected, makeTarget]) => {
    // Past the wait between codes.
    server.clock.advance(MINUTE);
    const statuses = [];
    for (const role of ROLES) {
      const api = await server.signIn(`${role}@a.test`);
      statuses.push((await call(api, route, await makeTarget?.(role, api))).status);
    }
    expect(statuses).toEqual(expected);

    const target = await makeTarget?.('admin', await server.signIn('admin@a.test'));
    const codeFor = async (email: string, company: string, changes = {}) =>
      (await call(await server.signIn(email, company), route, { ...target, ...changes })).body.code;
    expect((await call(server.api, route, target)).status).toBe(401);
    expect(await codeFor('old@a.test', companyId)).toBe('password_change_required');
    expect(await codeFor('outsider@b.test', companyId)).toBe('not_found');
    if (!route.includes('{') || ONLY_ONES_OWN.includes(route)) return;

    // From within their own company, and with a proof of their own, our ids still name nothing.
    const outsider = await server.signIn('outsider@b.test');
    const own = route.endsWith('/sign') && {
      body: { proof: await outsider.proof([`${target!.id}`]) }
    };
    expect(await codeFor('outsider@b.test', otherCompanyId, own || {})).toBe(
      route.includes('/uploads/') ? 'upload_not_held' : 'not_found'
    );
    if (route.includes('{memberId}')) {
      const theirPath = { companyId: otherCompanyId };
      expect(await codeFor('outsider@b.test', otherCompanyId, theirPath)).toBe('not_found');
    }
  });

  it.each(Object.entries(SIGNED_IN))('%s', async (route, expected) => {
    for (const email of [...ROLES.map(role => `${role}@a.test`), 'outsider@b.test']) {
      expect((await call(await server.signIn(email), route)).status).toBe(expected);
    }
    const overdue = await call(await server.signIn('old@a.test'), route);
    expect(overdue.status).toBe(route === 'post /auth/password' ? expected : 403);
    expect((await call(server.api, route)).status).toBe(401);
  });

  it.each(Object.entries(PUBLIC))('%s', async (route, expected) => {
    for (const api of [server.api, await server.signIn('old@a.test')]) {
      expect((await call(api, route)).status).toBe(expected);
    }
  });
});

it("another company's lists show none of ours, and a call must name its company", async () => {
  await aDocument('admin');
  const outsider = await server.signIn('outsider@b.test');
  for (const path of ['/documents', '/documents?q=supply', '/signers', '/stamp-quota/ledger']) {
    expect((await outsider.get(path)).body.items).toEqual([]);
  }
  const unscoped = server.apiWith({ authorization: outsider.headers.authorization });
  expect((await unscoped.get('/documents')).body.code).toBe('company_required');
});

it("nobody can discard another's upload, or withdraw their key", async () => {
  const [admin, sender] = [
    await server.signIn('admin@a.test'),
    await server.signIn('sender@a.test')
  ];
  const { id, body } = await aHeldUpload('sender', sender);
  await admin.delete(`/uploads/${id}`);
  await admin.post('/documents/by-key/ours/withdraw');
  expect(
    (await sender.post(`/uploads/${id}/send`, body, { 'idempotency-key': 'ours' })).status
  ).toBe(201);
});
