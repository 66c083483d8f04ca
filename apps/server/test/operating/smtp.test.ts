import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE, SECOND } from '../../src/clock';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import {
  linkIn,
  parseMail,
  runCli,
  spawnServer,
  tempFolder,
  startWithCompany,
  type SentMail
} from '../support';

async function startSmtp() {
  const received: SentMail[] = [];
  const state = { down: false, recipientsTried: 0 };
  const refusal = (responseCode: number, text: string) =>
    Object.assign(new Error(text), { responseCode });
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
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
  await new Promise<void>(done => server.listen(0, '127.0.0.1', done));
  onTestFinished(() => new Promise<void>(done => server.close(done)));

  const url = `smtp://esign:p%40ss@127.0.0.1:${server.server.address().port}`;
  return { url, received, state };
}

async function startWithSmtp(query = '') {
  const { url, received, state } = await startSmtp();
  const mailer = await createSmtpMailer(url + query, 'eSign <sign@a.test>');
  const { server: app, company, admin } = await startWithCompany({ services: { mailer } });
  const invite = (email: string) =>
    admin.post(`/companies/${company.id}/members`, { email, role: 'viewer' });
  return { app, invite, received, state };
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
    const options = { dataDir: tempFolder(), env: { ESIGN_SMTP_URL: url } };
    const company = ['company', 'create', '--name', 'A', '--tax-id', '1', '--admin', 'new@a.test'];
    await runCli(company, { ESIGN_DATA_DIR: options.dataDir });

    state.down = true;
    const killed = await spawnServer('serve', options);
    await killed.page('/forgot', { email: 'new@a.test' });
    await vi.waitUntil(() => killed.output().includes('job failed'), 20 * SECOND);
    await killed.stop('SIGKILL');
    expect(killed.output()).not.toMatch(/p@ss|p%40ss/);

    state.down = false;
    await spawnServer('serve', options);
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
