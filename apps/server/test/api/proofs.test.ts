import { biometricMessage } from '@esign/domain';
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { WRONG_CODES_PER_HOUR } from '../../src/features/accounts/otp/challenges';
import { requireProof } from '../../src/features/accounts/proofs';
import { DAY, HOUR, MINUTE } from '../../src/platform/clock';
import { atOnce, codeIn, SEED_PASSWORD, startWithCompany, tally } from '../support';

const email = 'signer@a.test';
const documentIds = [randomUUID(), randomUUID()];
const wrong = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function start() {
  const { server, company, admin } = await startWithCompany();
  const member = await server.seed.member(company.id, { email, role: 'signer' });
  const signer = await server.signIn(email);
  const send = () => signer.post('/auth/otp/send', { documentIds });
  const verify = (answer: object) => signer.post('/auth/otp/verify', answer);
  const withCode = async ({ body }: { body: { challengeId: string } }) => ({
    challengeId: body.challengeId,
    code: codeIn(await server.mailTo(email))
  });
  const held = (proof: string, by = member) => requireProof(server.services, by, { proof });

  async function enrol() {
    const keys = generateKeyPairSync('ed25519');
    const { x } = keys.publicKey.export({ format: 'jwk' });
    const started = await signer.post('/auth/biometric/enrolment', { password: SEED_PASSWORD });
    const { body } = await signer.post('/auth/biometric/devices', {
      ...(await withCode(started)),
      publicKey: Buffer.from(x!, 'base64url').toString('hex')
    });
    const device = { deviceId: body.deviceId };

    /** Asks for a challenge and signs it, over other terms if `twist` gives some. */
    async function answer(purpose: 'login' | 'sign', twist = {}) {
      const terms = { purpose, documentIds: purpose === 'sign' ? documentIds : [] };
      const { body: challenge } = await (purpose === 'sign'
        ? signer.post('/auth/biometric/challenge', { ...device, documentIds })
        : server.api.post('/auth/biometric/login/challenge', device));
      const message = Buffer.from(biometricMessage({ ...challenge, ...terms, ...twist }));
      return { ...challenge, signature: sign(null, message, keys.privateKey).toString('hex') };
    }
    return { device, answer };
  }
  return { server, admin, member, signer, send, verify, withCode, held, enrol };
}

describe('a one-time code', () => {
  it('yields a ten-minute proof for one user, one company and the named documents', async () => {
    const { server, member, send, verify, withCode, held } = await start();
    const answer = await withCode(await send());
    const spaced = answer.code.replace(/^\d{3}/, '$& ');
    const { proof } = (await verify({ ...answer, code: spaced })).body;

    const { covers, method } = await held(proof);
    expect([method, covers(documentIds[1]), covers(randomUUID())]).toEqual(['otp', true, false]);
    await expect(held(proof, { ...member, userId: 'another' })).rejects.toThrow('proof_invalid');
    await expect(held(proof, { ...member, companyId: 'another' })).rejects.toThrow('proof_invalid');
    expect((await verify(answer)).body.code).toBe('otp_spent');
    server.clock.advance(10 * MINUTE);
    await expect(held(proof)).rejects.toThrow('proof_invalid');
  });

  it('allows three tries, however many arrive at once', async () => {
    const { send, verify, withCode } = await start();
    const answer = await withCode(await send());
    const guesses = await atOnce(12, () => verify({ ...answer, code: wrong(answer.code) }));
    expect(tally(guesses)).toEqual({ 422: 12 });
    expect(guesses.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([0, 1, 2]);
    expect((await verify(answer)).body.code).toBe('otp_spent');
  });

  it('gives one proof to simultaneous right answers, and none to another user', async () => {
    const { admin, send, verify, withCode } = await start();
    const answer = await withCode(await send());
    expect((await admin.post('/auth/otp/verify', answer)).status).toBe(422);
    expect(tally(await atOnce(5, () => verify(answer)))).toEqual({ 200: 1, 422: 4 });
  });

  it('is replaced after 60 seconds, or at once when used, and lasts five minutes', async () => {
    const { server, send, verify, withCode } = await start();
    const sent = await atOnce(3, send);
    expect(tally(sent)).toEqual({ 200: 1, 429: 2 });
    expect(new Set(sent.map(({ body }) => body.resendAt)).size).toBe(1);
    const first = await withCode(sent.find(({ status }) => status === 200)!);

    server.clock.advance(MINUTE);
    const second = await withCode(await send());
    expect((await verify(first)).status).toBe(422);
    expect((await verify(second)).status).toBe(200);
    const third = await withCode(await send());
    server.clock.advance(5 * MINUTE);
    expect((await verify(third)).body.code).toBe('otp_spent');
  });

  it('is withheld for an hour after too many wrong ones across challenges', async () => {
    const { server, send, verify, withCode } = await start();
    for (let guesses = 0; guesses < WRONG_CODES_PER_HOUR; guesses += 3) {
      const answer = await withCode(await send());
      await atOnce(3, () => verify({ ...answer, code: wrong(answer.code) }));
      server.clock.advance(MINUTE);
    }
    expect((await send()).body).toMatchObject({ code: 'otp_blocked', minutes: 55 });
    server.clock.advance(HOUR);
    expect(await (await server.signIn(email)).proof(documentIds)).toBeTruthy();
  });
});

describe('biometrics', () => {
  it('are enrolled only with the password and a code sent for that, and by mail notice', async () => {
    const { server, signer, send, withCode, enrol } = await start();
    const refused = await signer.post('/auth/biometric/enrolment', { password: 'wrong' });
    expect(Object.keys(refused.body.fields)).toEqual(['password']);
    const signingCode = { ...(await withCode(await send())), publicKey: 'ab'.repeat(32) };
    expect((await signer.post('/auth/biometric/devices', signingCode)).status).toBe(422);

    await enrol();
    expect((await server.mailTo(email)).subject).toContain('Biometrics turned on');
    expect((await server.signIn(email)).session.user.biometricEnabled).toBe(true);
  });

  it('yield one proof, for a signature over exactly that purpose and those documents', async () => {
    const { server, admin, signer, held, enrol } = await start();
    const { answer, device } = await enrol();
    const verify = (body: object, by = signer) => by.post('/auth/biometric/verify', body);

    const good = await answer('sign');
    const answers = await atOnce(3, () => verify(good));
    expect(tally(answers)).toEqual({ 200: 1, 422: 2 });
    const proof = await held(answers.find(({ status }) => status === 200)!.body.proof);
    expect([proof.method, proof.covers(documentIds[0])]).toEqual(['biometric', true]);

    const refused = [
      await verify(await answer('sign', { documentIds: [randomUUID()] })),
      await verify(await answer('sign', { purpose: 'login' })),
      await verify(await answer('login')),
      await verify(await answer('sign'), admin),
      await server.api.post('/auth/biometric/login', await answer('sign')),
      await admin.post('/auth/biometric/challenge', { ...device, documentIds })
    ];
    const late = await answer('sign');
    server.clock.advance(3 * MINUTE);
    refused.push(await verify(late));
    expect(refused.map(({ body }) => body.code)).toEqual(Array(7).fill('biometric_rejected'));
  });

  it('sign in, but get around neither the lockout nor the password age', async () => {
    const { server, enrol } = await start();
    const { answer } = await enrol();
    const login = async () => server.api.post('/auth/biometric/login', await answer('login'));
    expect((await login()).body.user.email).toBe(email);

    await atOnce(5, () => server.api.post('/auth/login', { email, password: 'wrong' }));
    expect((await login()).status).toBe(423);
    server.clock.advance(181 * DAY);
    const { body } = await login();
    expect(body.mustChangePassword).toBe(true);
    const overdue = server.apiWith({ authorization: `Bearer ${body.accessToken}` });
    expect((await overdue.get('/companies')).body.code).toBe('password_change_required');
  });

  it('end when their owner removes the device', async () => {
    const { server, admin, signer, enrol } = await start();
    const { device } = await enrol();
    const challenge = () => server.api.post('/auth/biometric/login/challenge', device);
    await admin.delete(`/auth/biometric/devices/${device.deviceId}`);
    expect((await challenge()).status).toBe(200);
    expect((await signer.delete(`/auth/biometric/devices/${device.deviceId}`)).status).toBe(204);
    expect((await challenge()).body.code).toBe('biometric_rejected');
  });
});

it('a new password ends earlier proofs, codes and device keys', async () => {
  const { server, signer, send, withCode, held, enrol } = await start();
  const { answer } = await enrol();
  const proof = await signer.proof(documentIds);
  const code = await withCode(await send());
  const signed = await answer('login');

  const newPassword = 'Another-2028!';
  await signer.post('/auth/password', { currentPassword: SEED_PASSWORD, newPassword });
  const again = await server.signIn(email, signer.companyId, newPassword);
  await expect(held(proof)).rejects.toThrow('proof_invalid');
  expect((await again.post('/auth/otp/verify', code)).body.code).toBe('otp_spent');
  expect((await server.api.post('/auth/biometric/login', signed)).status).toBe(422);
  expect(again.session.user.biometricEnabled).toBe(false);
});
