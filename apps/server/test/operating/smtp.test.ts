import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE, SECOND } from '../../src/platform/clock';
import { createSmtpMailer } from '../../src/platform/mail/smtp-mailer';
import { readSettings } from '../../src/platform/settings/settings';
import {
  linkIn,
  parseMail,
  runCli,
  spawnServer,
  tempFolder,
  startWithCompany,
  type SentMail
} from '../support';
import { loopbackCertificate } from '../support/tls';

async function startSmtp(tls?: { cert: string; key: string | Buffer }) {
  const received: SentMail[] = [];
  const state = { down: false, recipientsTried: 0 };
  const refusal = (responseCode: number, text: string) =>
    Object.assign(new Error(text), { responseCode });
  const server = new SMTPServer({
    ...(tls ?? { allowInsecureAuth: true, disabledCommands: ['STARTTLS'] }),
    closeTimeout: 1,
    onConnect: (_, done) => done(state.down ? refusal(421, 'Down for repairs') : undefined),
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(refusal(535, 'Wrong password')),
    onRcptTo({ address }, _, done) {
      state.recipientsTried++;
      done(address.startsWith('gone') ? refusal(550, '5.1.1 No such user') : undefined);
    },
    async onData(stream, _, done) {
      received.push(await parseMail(await buffer(stream)));
      done();
    }
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  server.on('error', () => undefined);
  await new Promise<void>(done => server.listen(0, '127.0.0.1', done));
  onTestFinished(() => new Promise<void>(done => server.close(done)));

  const url = `smtp://esign:p%40ss@127.0.0.1:${server.server.address().port}`;
  return { url, received, state };
}

async function startWithSmtp(query = '') {
  const { url, received, state } = await startSmtp();
  const mailer = await createSmtpMailer(
    url + query,
    readSettings({ ESIGN_PUBLIC_URL: 'https://sign.a.test' }, 'live')
  );
  const { server: app, company, admin } = await startWithCompany({ services: { mailer } });
  const invite = (email: string) =>
    admin.post(`/companies/${company.id}/members`, { email, role: 'viewer' });
  return { app, invite, received, state };
}

/** A new installation whose first mail has failed to go. */
async function failToMail(ESIGN_SMTP_URL: string) {
  const dataDir = tempFolder();
  const company = ['company', 'create', '--name', 'A', '--tax-id', '1', '--admin', 'new@a.test'];
  await runCli(company, { ESIGN_DATA_DIR: dataDir });
  const server = await spawnServer('serve', { dataDir, env: { ESIGN_SMTP_URL } });
  await server.page('/forgot', { email: 'new@a.test' });
  await vi.waitUntil(() => server.output().includes('job failed'), 20 * SECOND);
  return { server, dataDir };
}

describe('mail over SMTP', () => {
  it('waits while the server is down, and goes once when it is back', async () => {
    const { app, invite, received, state } = await startWithSmtp();
    state.down = true;
    expect((await invite('new@a.test')).status).toBe(201);
    for (let tries = 0; tries < 5; tries++) {
      await app.runJobs();
      app.clock.advance(MINUTE);
      expect(received).toHaveLength(state.down ? 0 : 1);
      if (tries === 2) state.down = false;
    }
    expect(received[0]).toMatchObject({
      to: 'new@a.test',
      subject: 'Undangan ke PT Nusantara Jaya / Invitation to PT Nusantara Jaya'
    });
    expect((await app.page(linkIn(received[0]))).status).toBe(200);
  });

  it('is never sent in the clear where TLS is required', async () => {
    const { app, invite, state } = await startWithSmtp('?requireTLS=true');
    await invite('new@a.test');
    await app.runJobs();
    expect(state.recipientsTried).toBe(0);
  });

  it('that was queued when the process was killed goes after a restart', async () => {
    const { url, received, state } = await startSmtp();
    state.down = true;
    const { server, dataDir } = await failToMail(url);
    await server.stop('SIGKILL');
    expect(server.output()).not.toMatch(/p@ss|p%40ss/);

    state.down = false;
    await spawnServer('serve', { dataDir, env: { ESIGN_SMTP_URL: url } });
    await vi.waitFor(() => expect(received).toMatchObject([{ to: 'new@a.test' }]), 30 * SECOND);
  });

  it('goes over STARTTLS, and only to a server whose certificate is trusted', async () => {
    const certificate = await loopbackCertificate();
    const { url, received, state } = await startSmtp(certificate);
    // What a mail server on another machine gets by default.
    const ESIGN_SMTP_URL = `${url}?requireTLS=true&tls.rejectUnauthorized=true`;
    const { server, dataDir } = await failToMail(ESIGN_SMTP_URL);
    await server.stop();
    expect(server.output()).toContain('self-signed certificate');
    expect(state.recipientsTried).toBe(0);

    const env = { ESIGN_SMTP_URL, NODE_EXTRA_CA_CERTS: certificate.certFile };
    await spawnServer('serve', { dataDir, env });
    await vi.waitFor(() => expect(received).toMatchObject([{ to: 'new@a.test' }]), 30 * SECOND);
  });

  it('gives up on an address that does not exist, and goes on to the next', async () => {
    const { app, invite, received, state } = await startWithSmtp();
    await invite('gone@a.test');
    await invite('here@a.test');
    await app.runJobs();
    app.clock.advance(MINUTE);
    await app.runJobs();
    expect([received.map(mail => mail.to), state.recipientsTried]).toEqual([['here@a.test'], 2]);
  });
});
