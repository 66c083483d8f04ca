import { SECOND } from '../clock';
import { isLoopback } from '../settings/loopback';
import { toMessage } from './envelope';
import { RecipientRefused, type Mailer } from './mailer';

function refusesRecipient(error: unknown): error is Error {
  if (!(error instanceof Error && 'command' in error && 'responseCode' in error)) return false;
  // 5.7.x is about us (no sign-in, no relaying), and the operator can put it right.
  const aboutUs = /\b5\.7\.\d/.test(error.message) || error.responseCode === 530;
  return error.command === 'RCPT TO' && Number(error.responseCode) >= 500 && !aboutUs;
}

export async function createSmtpMailer(url: string, from: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const local = isLoopback(new URL(url).hostname);
  // Mail carries codes and links, so it leaves this machine encrypted. The URL's query overrides.
  const transport = createTransport({
    url: withDefaults(url, {
      requireTLS: !local,
      'tls.rejectUnauthorized': !local,
      connectionTimeout: 10 * SECOND,
      greetingTimeout: 10 * SECOND,
      socketTimeout: 30 * SECOND
    })
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail(toMessage(mail, from));
      } catch (error) {
        throw refusesRecipient(error) ? new RecipientRefused(error.message) : error;
      }
    },
    close: async () => transport.close()
  };
}

function withDefaults(address: string, defaults: Record<string, boolean | number>): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}
