import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/platform/clock';
import {
  atOnce,
  linkIn,
  SEED_PASSWORD,
  startWithCompany,
  tally,
  type TestServer
} from '../support';

const email = 'admin@a.test';
const NEW_PASSWORD = 'Kata sandi 2028!';
const login = (server: TestServer, password = SEED_PASSWORD) =>
  server.api.post('/auth/login', { email, password });
const refresh = (server: TestServer, { refreshToken }: { refreshToken: string }) =>
  server.api.post('/auth/refresh', { refreshToken });
const companiesWith = (server: TestServer, token: string) =>
  server.apiWith({ authorization: `Bearer ${token}` }).get('/companies');

describe('signing in', () => {
  it('takes the address in any case, and answers alike for a wrong password or address', async () => {
    const { server } = await startWithCompany();
    const typed = { email: ' Admin@A.test ', password: SEED_PASSWORD };
    const { status, body } = await server.api.post('/auth/login', typed);
    expect(status).toBe(200);
    expect(body).toMatchObject({ mustChangePassword: false, user: { email } });
    expect(JSON.stringify(body)).not.toMatch(/hash/i);

    const wrong = await login(server, 'wrong');
    const unknown = await server.api.post('/auth/login', { ...typed, email: 'no@a.test' });
    expect([wrong.status, wrong.body.code]).toEqual([401, 'wrong_credentials']);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  it('judges five of many simultaneous guesses, and the fifth says that it has locked for 15 minutes', async () => {
    const { server } = await startWithCompany();
    expect(tally(await atOnce(20, () => login(server, 'wrong')))).toEqual({ 401: 4, 423: 16 });

    const locked = await login(server);
    expect(locked.status).toBe(423);
    const left = Date.parse(locked.body.lockedUntil) - server.clock.now().getTime();
    expect(Math.round(left / MINUTE)).toBe(15);
    server.clock.advance(14 * MINUTE);
    expect((await login(server)).status).toBe(423);
    server.clock.advance(MINUTE);
    expect((await login(server, 'wrong')).status).toBe(401);
    expect((await login(server)).status).toBe(200);
  });

  it('forgets failures after a success, and never counts simultaneous successes', async () => {
    const { server } = await startWithCompany();
    for (let round = 0; round < 2; round++) {
      await atOnce(4, () => login(server, 'wrong'));
      expect(tally(await atOnce(10, () => login(server)))).toEqual({ 200: 10 });
    }
  });
});

describe('a session', () => {
  it('outlives its access token by a refresh token that works once', async () => {
    const { server, admin } = await startWithCompany();
    server.clock.advance(16 * MINUTE);
    expect((await admin.get('/companies')).status).toBe(401);
    expect((await companiesWith(server, admin.session.refreshToken)).status).toBe(401);

    const answers = await atOnce(5, () => refresh(server, admin.session));
    expect(tally(answers)).toEqual({ 200: 1, 401: 4 });
    const next = answers.find(({ status }) => status === 200)!.body;
    expect((await companiesWith(server, next.accessToken)).status).toBe(200);
    server.clock.advance(31 * DAY);
    expect((await refresh(server, next)).status).toBe(401);
  });

  it('ends when a spent refresh token turns up later', async () => {
    const { server, admin } = await startWithCompany();
    const next = (await refresh(server, admin.session)).body;
    server.clock.advance(2 * MINUTE);
    expect((await refresh(server, admin.session)).status).toBe(401);
    expect((await companiesWith(server, next.accessToken)).status).toBe(401);
  });

  it('survives a lost answer to a refresh, for the caller who asked', async () => {
    const { server, admin } = await startWithCompany();
    const repeat = (key: string) =>
      server.api.post('/auth/refresh', admin.session, { 'idempotency-key': key });
    const lost = (await repeat('mine')).body;
    expect((await repeat('another')).status).toBe(401);
    server.clock.advance(DAY);
    const received = (await repeat('mine')).body;
    expect((await refresh(server, lost)).status).toBe(401);
    expect((await refresh(server, received)).status).toBe(200);
    expect((await repeat('mine')).status).toBe(401);
  });

  it('ends on sign-out, and leaves other devices signed in', async () => {
    const { server, admin } = await startWithCompany();
    const other = await server.signIn(email);
    const logout = () => server.api.post('/auth/logout', admin.session);
    expect([(await logout()).status, (await logout()).status]).toEqual([204, 204]);
    expect((await admin.get('/companies')).status).toBe(401);
    expect((await refresh(server, admin.session)).status).toBe(401);
    expect((await other.get('/companies')).status).toBe(200);
  });
});

describe('changing the password', () => {
  const change = { currentPassword: SEED_PASSWORD, newPassword: NEW_PASSWORD };

  it('is forced from day 180, in a session already open too', async () => {
    const { server } = await startWithCompany();
    server.clock.advance(180 * DAY - 5 * MINUTE);
    const admin = await server.signIn(email);
    expect(admin.session.mustChangePassword).toBe(false);
    server.clock.advance(5 * MINUTE);
    expect((await admin.get('/companies')).body.code).toBe('password_change_required');
    expect((await refresh(server, admin.session)).body.mustChangePassword).toBe(true);

    const { body } = await admin.post('/auth/password', change);
    expect(body.mustChangePassword).toBe(false);
    expect((await companiesWith(server, body.accessToken)).status).toBe(200);
  });

  it.each([
    ['newPassword', { newPassword: 'Sh0rt!' }],
    ['newPassword', { newPassword: 'no-capital-1' }],
    ['newPassword', { newPassword: 'No-Digit-Here' }],
    ['newPassword', { newPassword: 'NoSymbol2028' }],
    ['newPassword', { newPassword: SEED_PASSWORD }],
    ['currentPassword', { currentPassword: 'wrong' }]
  ])('refuses %s in %o', async (field, typed) => {
    const { admin } = await startWithCompany();
    const { status, body } = await admin.post('/auth/password', { ...change, ...typed });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it('gives a stolen session no more guesses than sign-in does', async () => {
    const { admin } = await startWithCompany();
    const guess = () => admin.post('/auth/password', { ...change, currentPassword: 'wrong' });
    expect(tally(await atOnce(7, guess))).toEqual({ 422: 4, 423: 3 });
  });

  it('ends earlier tokens and reset links', async () => {
    const { server, admin } = await startWithCompany();
    await server.api.post('/auth/forgot-password', { email });
    await admin.post('/auth/password', change);
    expect((await admin.get('/companies')).status).toBe(401);
    expect((await refresh(server, admin.session)).status).toBe(401);
    expect((await server.page(linkIn(await server.mailTo(email)))).status).toBe(410);
    expect((await login(server)).status).toBe(401);
    expect((await login(server, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('a forgotten password', () => {
  const form = (password: string, confirmation = password) => ({ password, confirmation });

  it('is replaced once by the mailed link, which also unlocks and signs out', async () => {
    const { server, admin } = await startWithCompany();
    await atOnce(5, () => login(server, 'wrong'));
    expect((await server.page('/forgot', { email: 'ADMIN@a.test' })).status).toBe(200);
    const link = linkIn(await server.mailTo(email));
    expect((await server.page(link)).body).toContain(email);

    expect((await server.page(link, form('weak'))).body).toContain('at least 8 characters');
    expect((await server.page(link, form(NEW_PASSWORD, 'other'))).body).toContain('differ');
    expect((await server.page(link, form(SEED_PASSWORD))).body).toContain('must differ');
    const answers = await atOnce(3, () => server.page(link, form(NEW_PASSWORD)));
    expect(tally(answers)).toEqual({ 200: 3 });
    expect((await server.page(link, form('Another-2028!'))).status).toBe(410);
    expect((await server.page(link)).status).toBe(410);
    expect((await admin.get('/companies')).status).toBe(401);
    expect((await login(server, NEW_PASSWORD)).status).toBe(200);
  });

  it('says nothing of who has an account, sends few mails, and lasts an hour', async () => {
    const { server } = await startWithCompany();
    const ask = (email: string) => server.api.post('/auth/forgot-password', { email });
    expect(tally([await ask('no@a.test'), ...(await atOnce(8, () => ask(email)))])).toEqual({
      204: 9
    });
    const link = linkIn(await server.mailTo(email));
    expect(server.mails.map(mail => mail.to)).toEqual(Array(5).fill(email));
    server.clock.advance(61 * MINUTE);
    expect((await server.page(link, form(NEW_PASSWORD))).status).toBe(410);
  });
});

describe('a user’s own details', () => {
  it('are corrected as typed', async () => {
    const { server, admin } = await startWithCompany();
    const bad = await admin.patch('/me', { fullName: ' ', phone: '12' });
    expect(Object.keys(bad.body.fields)).toEqual(['fullName', 'phone']);
    await admin.patch('/me', { fullName: ' Ratna  Sari ', phone: '0811-222-3334' });
    expect((await login(server)).body.user).toMatchObject({
      fullName: 'Ratna Sari',
      phone: '+628112223334'
    });
  });
});
