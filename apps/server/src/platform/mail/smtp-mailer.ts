import { SECOND } from '../clock';
import { isLoopback } from '../settings/loopback';
import { toMessage, type MailOrigin } from './envelope';
import type { Mailer } from './mailer';
import { readRefusal } from './smtp-reply';

export async function createSmtpMailer(
  url: string,
  settings: MailOrigin & { smtpConnections: number }
): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const local = isLoopback(new URL(url).hostname);
  // Mail carries codes and links, so it leaves this machine encrypted. The URL's query overrides.
  const transport = createTransport({
    url: withDefaults(url, {
      name: settings.mailHost,
      pool: true,
      maxConnections: settings.smtpConnections,
      // Once, for a kept connection that the server has closed. The job does all other retrying.
      maxRequeues: 1,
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
        await transport.sendMail(toMessage(mail, settings));
      } catch (error) {
        throw readRefusal(error);
      }
    },
    close: async () => transport.close()
  };
}

function withDefaults(
  address: string,
  defaults: Record<string, boolean | number | string>
): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}
