import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '../../src/clock';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { linkIn, parseMail, startWithCompany, type SentMail } from '../support';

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
  const mailer = await createSmtpMailer(url, 'eSign <sign@a.test>');
  const { server: app, company, admin } = await startWithCompany({ services: { mailer } });
  const invite = (email: string) =>
    admin.post(`/companies/${company.id}/members`, { email, role: 'viewer' });
  return { app, invite, received, state };
}

describe('mail over SMTP', () => {
  it('waits while the server is down, and goes once when it is back', async () => {
    const { app, invite, received, state } = await startSmtp();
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

  it('gives up on an address that does not exist, and goes on to the next', async () => {
    const { app, invite, received, state } = await startSmtp();
    await invite('gone@a.test');
    await invite('here@a.test');
    await app.runJobs();
    app.clock.advance(MINUTE);
    await app.runJobs();
    expect([received.map(mail => mail.to), state.recipientsTried]).toEqual([['here@a.test'], 2]);
  });
});
