import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR } from '../../src/platform/clock';
import { readSettings } from '../../src/platform/settings/settings';
import { createHttpRegistry } from '../../src/features/signers/registry';
import { NATIONAL_ID, registration, startWithCompany } from '../support';

type Reply = (response: ServerResponse) => void;

const answer =
  (status: number, body: string, headers = {}): Reply =>
  response =>
    response.writeHead(status, headers).end(body);
const MATCH = answer(200, '{"match":true}');

/** The server, with a registry on loopback that gives these replies in turn. */
async function start(replies: Reply[], timeout?: number) {
  const asked: { authorization?: string; body: unknown }[] = [];
  const mock = createServer(async (request, response) => {
    asked.push({ authorization: request.headers.authorization, body: await json(request) });
    replies[asked.length - 1](response);
  }).listen(0, '127.0.0.1');
  await once(mock, 'listening');
  onTestFinished(() => void mock.close().closeAllConnections());

  const url = `http://127.0.0.1:${(mock.address() as AddressInfo).port}/match`;
  const registry = createHttpRegistry({ url, token: 'secret' }, timeout);
  const { server, admin } = await startWithCompany({ services: { registry } });

  async function anHourLater(id: string) {
    server.clock.advance(HOUR);
    await server.runJobs();
    return (await (await server.signIn('admin@a.test')).get(`/signers/${id}`)).body;
  }
  return { server, admin, asked, anHourLater };
}

it('a match verifies at once, and is asked for once', async () => {
  const { admin, asked, anHourLater } = await start([MATCH]);
  const { body } = await admin.post('/signers', registration());
  expect(body).toMatchObject({ verification: 'verified', verifiedBy: 'registry' });
  await anHourLater(body.id);
  expect(asked).toEqual([
    {
      authorization: 'Bearer secret',
      body: {
        reference: body.submissionId,
        nationalId: NATIONAL_ID,
        fullName: 'Budi Santoso',
        selfie: btoa('the selfie')
      }
    }
  ]);
});

it('a mismatch rejects, and photos that failed never reach the registry', async () => {
  const { admin, asked } = await start([answer(200, '{"match":false}')]);
  await admin.post('/signers', registration({ selfie: Buffer.from('reject:selfie_not_live') }));
  expect(asked).toEqual([]);
  const { body } = await admin.post('/signers', registration());
  expect(body).toMatchObject({ verification: 'rejected', rejectCode: 'registry_mismatch' });
});

it.each<[string, Reply, number?]>([
  ['an outage', answer(503, '{"match":true}')],
  ['a dropped connection', response => response.destroy()],
  ['a timeout', () => undefined, 1000],
  ['a page that is no verdict', answer(200, '<h1>Sign in</h1>')],
  ['a verdict that is no boolean', answer(200, '{"match":"false"}')],
  ['a redirect', answer(307, '', { location: '/elsewhere' })]
])('%s leaves the record pending until the registry answers', async (_, reply, timeout) => {
  const { server, admin, anHourLater } = await start([reply, reply, MATCH], timeout);
  const { body } = await admin.post('/signers', registration({ email: 'admin@a.test' }));
  expect(body).toMatchObject({ verification: 'pending', awaiting: 'registry', canApprove: false });
  expect((await admin.post(`/signers/${body.id}/review`, { decision: 'approve' })).status).toBe(
    409
  );
  await admin.post('/certificate/request');

  expect((await anHourLater(body.id)).verification).toBe('pending');
  expect((await anHourLater(body.id)).verifiedBy).toBe('registry');
  expect((await (await server.signIn('admin@a.test')).get('/certificate')).body.state).toBe(
    'active'
  );
});

it("a late match does not undo an admin's rejection", async () => {
  let arrive: Reply;
  const held = new Promise<ServerResponse>(resolve => (arrive = resolve));
  const { admin } = await start([response => arrive(response)]);
  const registering = admin.post('/signers', registration());
  const response = await held;
  const [{ id }] = (await admin.get('/signers')).body.items;
  await admin.post(`/signers/${id}/review`, { decision: 'reject', reason: 'Withdrawn' });
  MATCH(response);
  expect((await registering).body.rejectCode).toBe('admin_rejected');
});

it('a waiting record goes to an admin once the registry is taken away', async () => {
  const { server, admin, anHourLater } = await start([answer(500, '')]);
  const { body } = await admin.post('/signers', registration());
  server.services.registry = undefined;
  expect(await anHourLater(body.id)).toMatchObject({ awaiting: 'admin', canApprove: true });
});

it('personal data goes over plain HTTP to loopback only', () => {
  const read = (url: string) => readSettings({ ESIGN_REGISTRY_URL: url }, 'live').registry?.url;
  expect(read('https://registry.test/match')).toBe('https://registry.test/match');
  expect(read('http://127.0.0.1:9/match')).toBe('http://127.0.0.1:9/match');
  expect(() => read('http://registry.test/match')).toThrow(/ESIGN_REGISTRY_URL is not valid/);
});
