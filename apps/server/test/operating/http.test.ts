import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../src/platform/clock';
import { createApp } from '../../src/start/app';
import { ALLOWANCE, REFUSAL_COST } from '../../src/platform/http/rate-limit';
import { routeList } from '../../src/start/route-list';
import { createWebApp } from '../../src/platform/http/web-app';
import { readSettings } from '../../src/platform/settings/settings';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import {
  atOnce,
  SEED_PASSWORD,
  startServer,
  startWithCompany,
  tally,
  tempFolder
} from '../support';

describe('errors', () => {
  it.each([
    ['id-ID,id;q=0.9,en;q=0.8', 'Email atau'],
    ['fr, en;q=0.2, id;q=0.5', 'Email atau'],
    ['in-ID', 'Email atau'],
    ['id;q=0, fr', 'The email'],
    ['*', 'The email']
  ])('follow Accept-Language: %s', async (language, words) => {
    const { api } = await startServer();
    const typed = { email: 'no@a.test', password: 'x' };
    const { body } = await api.post('/auth/login', typed, { 'accept-language': language });
    expect(body.message).toContain(words);
  });

  it.each([
    ['{"email":', 400, 'malformed_request'],
    ['', 422, 'invalid_input'],
    ['null', 422, 'invalid_input'],
    ['{"email":{"a":1},"password":[]}', 422, 'invalid_input'],
    [`"${'x'.repeat(1_100_000)}"`, 413, 'request_too_large']
  ])('answer unreadable body %# in the usual form', async (body, status, code) => {
    const server = await startServer();
    const url = 'http://localhost/api/v1/auth/login';
    const response = await server.fetch(new Request(url, { method: 'POST', body }));
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
  });

  it('are JSON under the API and a page elsewhere, with the security headers', async () => {
    const server = await startServer();
    const api = await server.api.get('/nothing');
    const page = await server.page('/nothing', undefined, { 'accept-language': 'id' });
    expect([api.status, api.body.code, page.status]).toEqual([404, 'not_found', 404]);
    expect(page.body).toContain('<html lang="id">');
    for (const { headers } of [api, page]) {
      expect(headers.get('content-security-policy')).toContain("default-src 'none'");
      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('referrer-policy')).toBe('no-referrer');
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    }
  });
});

it('the OpenAPI document describes every route', async () => {
  const { api } = await startServer();
  const { body } = await api.get('/openapi.json');
  for (const { path, method, summary } of routeList) {
    expect(body.paths[path][method].summary).toBe(summary);
  }
  const login = body.paths['/auth/login'].post;
  expect(login.requestBody.content['application/json'].schema.required).toContain('password');
  expect(login.responses[423].description).toContain('account_locked');
});

describe('one address', () => {
  it('can sign a whole office in within a minute, but cannot guess without end', async () => {
    const { server } = await startWithCompany();
    const login = (email: string) =>
      server.api.post('/auth/login', { email, password: SEED_PASSWORD });
    expect(tally(await atOnce(400, () => login('admin@a.test')))).toEqual({ 200: 400 });

    server.clock.advance(MINUTE);
    for (let n = 0; n < ALLOWANCE / REFUSAL_COST; n++) {
      expect((await login(`${n}@a.test`)).status).toBe(401);
    }
    const limited = await login('admin@a.test');
    expect([limited.status, limited.headers.has('retry-after')]).toEqual([429, true]);
    expect((await server.page('/forgot')).status).toBe(200);
    server.clock.advance(MINUTE);
    expect((await login('admin@a.test')).status).toBe(200);
  });
});

describe('behind a declared proxy', () => {
  async function start() {
    const env = { ESIGN_TRUSTED_PROXIES: '10.0.0.0/8', ESIGN_PUBLIC_URL: 'https://a.test' };
    const server = await startServer({ services: { settings: readSettings(env, 'live') } });
    const app = createApp(server.services);
    // No socket is opened: the app is only told whom the request came from.
    return async (path: string, remoteAddress: string, headers: Record<string, string> = {}) => {
      const incoming = Object.assign(Readable.from([]), { headers, socket: { remoteAddress } });
      return app.request(path, { headers }, { incoming });
    };
  }
  const https = { 'x-forwarded-proto': 'https' };

  it('only what the proxy received over HTTPS is served', async () => {
    const get = await start();
    const served = await get('/forgot', '10.0.0.5', https);
    expect([served.status, served.headers.has('strict-transport-security')]).toEqual([200, true]);
    expect((await get('/forgot', '10.0.0.5', { 'x-forwarded-proto': 'http' })).status).toBe(403);
    expect((await get('/forgot', '10.0.0.5')).status).toBe(403);
    expect((await get('/forgot', '192.0.2.1', https)).status).toBe(403);
    expect((await get('/api/v1/health', '10.0.0.5')).status).toBe(200);
  });

  it('limits count the address that the proxy saw, not one that the client claims', async () => {
    const get = await start();
    const from = (chain: string) =>
      get('/reset/guess', '10.0.0.5', { ...https, 'x-forwarded-for': chain });
    await atOnce(ALLOWANCE / REFUSAL_COST, n => from(`198.51.100.${n % 250}, 192.0.2.1`));
    expect((await from('192.0.2.1')).status).toBe(429);
    expect((await from('192.0.2.2')).status).toBe(410);
  });
});

it('another web site may call a real server, but never the demo', async () => {
  const { services } = await startServer();
  const demo = createApp({ ...services, settings: readSettings({}, 'demo') });
  const health = (app: typeof demo, host: string, origin: string) =>
    app.request(`http://${host}/api/v1/health`, { headers: { origin } });

  const real = await health(createApp(services), 'a.test', 'https://b.test');
  expect([real.status, real.headers.get('access-control-allow-origin')]).toEqual([200, '*']);
  expect((await health(demo, '127.0.0.1:8080', 'http://localhost:8081')).status).toBe(200);
  expect((await health(demo, '127.0.0.1:8080', 'https://b.test')).status).toBe(403);
  expect((await health(demo, '127.0.0.1:8080', 'null')).status).toBe(403);
  expect((await demo.request('http://b.test:8080/forgot')).status).toBe(403);
});

it('the web app is served for any screen, compressed and cached', async () => {
  const folder = join(tempFolder(), 'web');
  const bundle = `/entry-${'a1'.repeat(16)}.js`;
  mkdirSync(folder);
  writeFileSync(join(folder, 'index.html'), '<p>the app</p>');
  writeFileSync(join(folder, bundle), 'let a;'.repeat(1000));
  writeFileSync(join(folder, '../secret.txt'), 'secret');
  const app = createApp((await startServer()).services, { webApp: createWebApp(folder) });

  const screen = await app.request('/documents/42');
  expect(await screen.text()).toBe('<p>the app</p>');
  expect(screen.headers.get('cache-control')).toBe('no-cache');
  expect(screen.headers.get('content-security-policy')).toContain('wasm-unsafe-eval');
  const since = { 'if-modified-since': screen.headers.get('last-modified')! };
  expect((await app.request('/', { headers: since })).status).toBe(304);

  const script = await app.request(bundle, { headers: { 'accept-encoding': 'gzip' } });
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await script.arrayBuffer()).byteLength).toBeLessThan(200);
  for (const path of ['/gone.js', '/..%2fsecret.txt', '/api/v1/gone', '/demo/inbox']) {
    expect((await app.request(path)).status).toBe(404);
  }
});
