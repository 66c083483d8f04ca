import { isIP } from 'node:net';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { isLoopback } from './loopback';

function isOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, origin, href } = new URL(text);
  return /^https?:$/.test(protocol) && href === `${origin}/`;
}

function isPrivateChannel(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  const isSafe = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return isSafe && !username && !password;
}

function areProxyAddresses(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

/** Each description is both the line in `esign --help` and the explanation of a bad value. */
export const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().max(65535))
    .optional()
    .describe('The port to listen on: a whole number up to 65535. Default 8080.'),
  ESIGN_HOST: z
    .string()
    .refine(host => host === 'localhost' || isIP(host) > 0)
    .optional()
    .describe(
      'The IP address to listen on. Default 127.0.0.1. Any but a loopback address, such as ' +
        '0.0.0.0, needs ESIGN_TLS_CERT or ESIGN_TRUSTED_PROXIES.'
    ),
  ESIGN_PUBLIC_URL: z
    .string()
    .refine(isOrigin)
    .transform(url => new URL(url).origin)
    .optional()
    .describe(
      'The origin in links and QR codes, with no path, such as https://sign.example.com. ' +
        'Default: the address listened on.'
    ),
  ESIGN_DATA_DIR: z
    .string()
    .optional()
    .describe('The folder for database, files and keys. Default ./data, or ./demo-data for demo.'),
  ESIGN_DATABASE_URL: z
    .string()
    .refine(url => /^postgres(ql)?:\/\/[^#]*$/.test(url))
    .optional()
    .describe(
      'PostgreSQL instead of the embedded SQLite: postgres://user:password@host/database, with ' +
        'the password percent-encoded.'
    ),
  ESIGN_MASTER_KEY_FILE: z
    .string()
    .optional()
    .describe('Where the master key is kept. Default keys/master.key in the data folder.'),
  ESIGN_SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .optional()
    .describe(
      'The mail server: smtp://user:password@host:587 or smtps://user:password@host:465, with ' +
        'the password percent-encoded. Without it, mail is written to outbox/*.eml in the data folder.'
    ),
  ESIGN_SMTP_CONNECTIONS: z.coerce
    .number()
    .int()
    .min(1)
    .max(50)
    .optional()
    .describe('How many connections each process may open to the mail server: 1 to 50. Default 8.'),
  ESIGN_MAIL_FROM: z
    .string()
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .optional()
    .describe(
      'The sender of mail: sign@example.com or "Name <sign@example.com>". ' +
        'Default no-reply at the host of ESIGN_PUBLIC_URL.'
    ),
  ESIGN_TLS_CERT: z
    .string()
    .optional()
    .describe('A PEM file with the certificate chain, to speak HTTPS. Needs ESIGN_TLS_KEY.'),
  ESIGN_TLS_KEY: z
    .string()
    .optional()
    .describe("A PEM file with that certificate's private key, without a passphrase."),
  ESIGN_TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .refine(areProxyAddresses)
    .optional()
    .describe(
      'Declares a TLS proxy in front: its addresses or ranges with commas between them, such as ' +
        '127.0.0.1 or 10.0.0.0/8. It must set X-Forwarded-For and X-Forwarded-Proto.'
    ),
  ESIGN_REGISTRY_URL: z
    .string()
    .refine(isPrivateChannel)
    .optional()
    .describe(
      'The population registry adapter: an https URL (http only on loopback) with no password in ' +
        'it. Without it, an admin reviews each identity.'
    ),
  ESIGN_REGISTRY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/)
    .optional()
    .describe('The bearer token for the registry adapter, without spaces.'),
  ESIGN_LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .optional()
    .describe('debug, info, warn, error or silent. Default info, or warn for demo.')
});

export const settingDescriptions = Object.entries(environmentSchema.shape).map(
  ([name, schema]) => ({ name, description: schema.description ?? '' })
);

/** Likely misspellings. They are no reason to stop, since a container's host may add such names. */
export const unknownSettings = (environment: object) =>
  Object.keys(environment).filter(
    name => name.startsWith('ESIGN_') && !(name in environmentSchema.shape)
  );
