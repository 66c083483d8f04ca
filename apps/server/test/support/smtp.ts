import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import type { SentMail } from './api-client';
import { parseMail, type Host } from './processes';

export const refusal = (reply: string) =>
  Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) });

/** A mail server on loopback, whose `state` says how it behaves. */
export async function startSmtpOn(
  { atEnd }: Pick<Host, 'atEnd'>,
  tls?: { cert: string; key: string | Buffer }
) {
  const received: (SentMail & { raw: string; greeting: string })[] = [];
  const state = {
    down: false,
    millisecondsPerMail: 0,
    connections: 0,
    recipientsTried: 0,
    answerRecipient: (address: string): Error | undefined | Promise<undefined> =>
      address.startsWith('gone') ? refusal('550 5.1.1 No such user') : undefined
  };
  const server = new SMTPServer({
    ...(tls ?? { allowInsecureAuth: true, disabledCommands: ['STARTTLS'] }),
    closeTimeout: 1,
    disableReverseLookup: true,
    onConnect(_, done) {
      state.connections++;
      done(state.down ? refusal('421 Down for repairs') : undefined);
    },
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(refusal('535 Wrong password')),
    async onRcptTo({ address }, _, done) {
      state.recipientsTried++;
      done(await state.answerRecipient(address));
    },
    async onData(stream, session, done) {
      const raw = await buffer(stream);
      await pause(state.millisecondsPerMail);
      received.push({
        ...(await parseMail(raw)),
        raw: raw.toString(),
        greeting: session.hostNameAppearsAs
      });
      done();
    }
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  server.on('error', () => undefined);
  await new Promise<void>(done => server.listen(0, '127.0.0.1', done));
  atEnd(() => new Promise<void>(done => server.close(done)));

  const { port } = server.server.address() as AddressInfo;
  return { url: `smtp://esign:p%40ss@127.0.0.1:${port}`, received, state };
}
