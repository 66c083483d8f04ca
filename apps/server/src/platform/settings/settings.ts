import { isIP, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { OperatorError } from '../operator-error';
import { isLoopback } from './loopback';
import { environmentSchema, settingDescriptions } from './schema';

export type Mode = 'live' | 'demo';
export type Environment = Record<string, string | undefined>;
export type Settings = ReturnType<typeof readSettings>;

function parseEnvironment(environment: Environment) {
  // An empty variable is how shells and container files spell "not set".
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;

  // The value is not repeated, since it may hold a password.
  const bad = new Set(parsed.error.issues.map(issue => issue.path[0]));
  const lines = settingDescriptions
    .filter(({ name }) => bad.has(name))
    .map(({ name, description }) => `${name} is not valid. ${description}`);
  throw new OperatorError(lines.join('\n'));
}

export function localUrl(host: string, port: number, secure: boolean): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : isIPv6(host) ? `[${host}]` : host;
  return `${secure ? 'https' : 'http'}://${name}:${port}`;
}

/** Mail servers want a name, and some refuse an address in its place. */
function hostNameOf(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  const named = !isIP(hostname) && !hostname.startsWith('[') && !isLoopback(hostname);
  return named ? hostname : 'esign.localhost';
}

export function readSettings(environment: Environment, mode: Mode) {
  const given = parseEnvironment(environment);
  const host = given.ESIGN_HOST ?? '127.0.0.1';
  const port = given.PORT ?? 8080;
  const { ESIGN_TLS_CERT: certFile, ESIGN_TLS_KEY: keyFile } = given;
  if (!certFile !== !keyFile) {
    throw new OperatorError('HTTPS needs both ESIGN_TLS_CERT and ESIGN_TLS_KEY. Only one is set.');
  }
  if (given.ESIGN_REGISTRY_TOKEN && !given.ESIGN_REGISTRY_URL) {
    throw new OperatorError('ESIGN_REGISTRY_TOKEN is set, but ESIGN_REGISTRY_URL is not.');
  }
  const tls = certFile && keyFile ? { certFile, keyFile } : undefined;
  const publicUrl = given.ESIGN_PUBLIC_URL ?? localUrl(host, port, tls !== undefined);
  const mailHost = hostNameOf(publicUrl);

  return {
    mode,
    host,
    port,
    tls,
    trustedProxies: given.ESIGN_TRUSTED_PROXIES ?? [],
    publicUrl,
    publicUrlIsGiven: given.ESIGN_PUBLIC_URL !== undefined,
    dataDir: resolve(given.ESIGN_DATA_DIR ?? (mode === 'demo' ? 'demo-data' : 'data')),
    databaseUrl: given.ESIGN_DATABASE_URL,
    masterKeyFile: given.ESIGN_MASTER_KEY_FILE && resolve(given.ESIGN_MASTER_KEY_FILE),
    smtpUrl: given.ESIGN_SMTP_URL,
    smtpConnections: given.ESIGN_SMTP_CONNECTIONS ?? 8,
    mailHost,
    mailFrom: given.ESIGN_MAIL_FROM ?? `eSign Business <no-reply@${mailHost}>`,
    registry: given.ESIGN_REGISTRY_URL
      ? { url: given.ESIGN_REGISTRY_URL, token: given.ESIGN_REGISTRY_TOKEN }
      : undefined,
    logLevel: given.ESIGN_LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info')
  };
}
