import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../src/platform/clock';
import { SlowDown } from '../../src/platform/jobs/job';
import { startJobRunner } from '../../src/platform/jobs/job-runner';
import { createPace } from '../../src/platform/jobs/pace';
import { RecipientRefused } from '../../src/platform/mail/mailer';
import { queueMail } from '../../src/platform/mail/queue-mail';
import { sendMailJobs } from '../../src/platform/mail/send-mail-job';
import { transact } from '../../src/platform/storage/transaction';
import { createSmtpMailer } from '../../src/platform/mail/smtp-mailer';
import { readSettings } from '../../src/platform/settings/settings';
import { atOnce, linkIn, runCli, spawnServer, tempFolder, startWithCompany } from '../support';
import { refusal, startSmtpOn } from '../support/smtp';
import { loopbackCertificate } from '../support/tls';

const startSmtp = startSmtpOn.bind(null, { atEnd: onTestFinished });

async function startWithSmtp(query = '') {
  const { url, received, state } = await startSmtp();
  const mailer = await createSmtpMailer(
    url + query,
    readSettings({ ESIGN_PUBLIC_URL: 'https://sign.a.test' }, 'live')
  );
  const { server: app, company, admin } = await startWithCompany({ services: { mailer } });
  const invite = (email: string) =>
    admin.post(`/companies/${company.id}/members`, { email, role: 'viewer' });
  onTestFinished(mailer.close!);
  function queue(to: string, priority?: 'urgent' | 'news', subject = 'Hello') {
    const wording = { subject, paragraphs: ['Text'] };
    return transact(app.services, tx =>
      queueMail(tx, { to, priority, text: { id: wording, en: wording } })
    );
  }
  const startRunner = () => startJobRunner(app.services, Object.values(sendMailJobs));
  return { app, invite, received, state, mailer, queue, startRunner };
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

  it('blames the recipient only when the reply says that the address is bad', async () => {
    const { mailer, state } = await startWithSmtp();
    const expected = {
      '550 relay not permitted': 'kept',
      '550 Sender verify failed': 'kept',
      '550 Unrouteable address. Sender verify failed': 'kept',
      '553 5.1.8 Domain of sender address does not exist': 'kept',
      '550 5.1.0 <sign@a.test>: Sender address rejected: User unknown': 'kept',
      '504 5.5.2 Helo command rejected: need fully-qualified hostname': 'kept',
      '554 5.7.1 Recipient address rejected: Access denied': 'kept',
      '552 5.2.2 Mailbox full': 'kept',
      '450 4.2.0 Greylisted': 'kept',
      '421 4.7.0 Try again later': 'slow down',
      '450 4.2.1 Rate exceeded': 'slow down',
      '550 5.1.1 <sender@b.test>: Recipient address rejected: User unknown in relay recipient table':
        'bad address',
      '550 5.5.0 Requested action not taken: mailbox unavailable': 'bad address',
      '501 Bad recipient address syntax': 'bad address',
      '550 5.7.1 Mailbox unavailable': 'kept',
      '556 5.1.10 Null MX': 'bad address',
      '550 No such user here': 'bad address'
    };
    const read = {};
    for (const reply of Object.keys(expected)) {
      state.answerRecipient = () => refusal(reply);
      const error = await mailer.send({ id: '1', to: 'b@b.test', subject: 'A', text: 'B' }).then(
        () => expect.unreachable(),
        error => error
      );
      read[reply] =
        error instanceof RecipientRefused
          ? 'bad address'
          : error instanceof SlowDown
            ? 'slow down'
            : 'kept';
    }
    expect(read).toEqual(expected);
  });

  it('that our setting holds up is a problem after an hour, and goes once that is corrected', async () => {
    const { app, invite, received, state } = await startWithSmtp();
    state.answerRecipient = () => refusal('550 relay not permitted');
    await invite('new@a.test');
    async function isProblemAfter(wait: number) {
      app.clock.advance(wait);
      await app.runJobs();
      return (
        (await app.services.db.selectFrom('mails').selectAll().executeTakeFirstOrThrow())
          .failedAt !== null
      );
    }
    expect([
      await isProblemAfter(0),
      await isProblemAfter(HOUR - MINUTE),
      await isProblemAfter(MINUTE)
    ]).toEqual([false, false, true]);
    state.answerRecipient = () => undefined;
    expect(await isProblemAfter(MINUTE)).toBe(false);
    expect((await app.page(linkIn(received[0]))).status).toBe(200);
  });

  it('bears the public host’s name, and keeps a title as text', async () => {
    const { app, queue, received } = await startWithSmtp();
    const subjects = ['Selesai: =?utf-8?q?a=0D=0Ab?=', `“${'=?utf-8?b?QQ==?= é '.repeat(9)}”`];
    for (const subject of subjects) await queue('b@b.test', undefined, subject);
    await app.runJobs();
    expect(received).toMatchObject(subjects.map(subject => ({ subject, greeting: 'sign.a.test' })));
    expect(received[0].raw).toMatch(/^Message-ID: <[\w-]+@sign\.a\.test>/m);
  });

  it('puts requests before news on few connections, and is not held up by an address that hangs', async () => {
    const { queue, received, state, startRunner } = await startWithSmtp();
    let release!: (value: undefined) => void;
    const hanging = new Promise<undefined>(resolve => (release = resolve));
    state.answerRecipient = address => (address === 'hangs@b.test' ? hanging : undefined);
    await atOnce(12, () => queue('hangs@b.test', 'urgent'));
    await atOnce(40, n => queue(`${n}@b.test`, 'news'));
    await queue('link@b.test');

    const stop = startRunner();
    await vi.waitFor(() => expect(received).toHaveLength(41), 20 * SECOND);
    expect(received.findIndex(mail => mail.to === 'link@b.test')).toBeLessThan(20);
    expect(state.connections).toBeLessThanOrEqual(8);
    release(undefined);
    await stop();
  });

  it('pauses when told to, and wins its connections back one by one', () => {
    let now = 0;
    const pace = createPace(8, () => now);
    pace.slowDown();
    pace.slowDown();
    expect([0, 1, 4, 60].map(seconds => ((now = seconds * SECOND), pace.width()))).toEqual([
      0, 4, 5, 8
    ]);
  });
});
