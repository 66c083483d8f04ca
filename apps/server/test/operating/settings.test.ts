import { describe, expect, it } from 'vitest';
import { checkExposure } from '../../src/platform/settings/check-exposure';
import { readSettings, type Environment, type Mode } from '../../src/platform/settings/settings';

const check = (env: Environment, mode: Mode = 'live') => checkExposure(readSettings(env, mode));
const tls = { ESIGN_TLS_CERT: 'cert.pem', ESIGN_TLS_KEY: 'key.pem' };
const everywhere = { ESIGN_HOST: '0.0.0.0', ESIGN_PUBLIC_URL: 'https://sign.example.com' };

describe('settings', () => {
  it('have defaults, for which an empty variable also asks', () => {
    expect(readSettings({ PORT: '', ESIGN_SMTP_URL: ' ' }, 'live')).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      publicUrl: 'http://127.0.0.1:8080',
      smtpUrl: undefined
    });
    expect(readSettings({ ESIGN_PUBLIC_URL: 'https://Sign.Example.com/' }, 'live')).toMatchObject({
      publicUrl: 'https://sign.example.com',
      mailFrom: 'eSign Business <no-reply@sign.example.com>'
    });
  });

  it.each([
    ['PORT', 'eighty', 'whole number'],
    ['PORT', '70000', '65535'],
    ['ESIGN_HOST', 'my host', 'IP address'],
    ['ESIGN_PUBLIC_URL', 'a.test', 'https://'],
    ['ESIGN_PUBLIC_URL', 'https://example.com/esign', 'no path'],
    ['ESIGN_DATABASE_URL', 'mysql://me:hunter2@db/esign', 'postgres://'],
    ['ESIGN_DATABASE_URL', 'postgres://me:hunter#2@db/esign', 'percent-encoded'],
    ['ESIGN_SMTP_URL', 'smtp://me:hunter#2@mail', 'percent-encoded'],
    ['ESIGN_SMTP_URL', 'https://me:hunter2@mail', 'smtp://'],
    ['ESIGN_MAIL_FROM', 'eSign', 'Name <'],
    ['ESIGN_TRUSTED_PROXIES', 'yes', '10.0.0.0/8'],
    ['ESIGN_LOG_LEVEL', 'loud', 'debug, info']
  ])('explain a bad %s (%s) without repeating it', (name, value, hint) => {
    const read = () => readSettings({ [name]: value }, 'live');
    expect(read).toThrow(`${name} is not valid`);
    expect(read).toThrow(hint);
    expect(read).not.toThrow(value);
  });

  it.each([
    [everywhere, 'Plain HTTP is allowed only on loopback'],
    [{ ESIGN_TLS_CERT: 'cert.pem' }, 'needs both'],
    [{ ESIGN_REGISTRY_TOKEN: 'abc' }, 'ESIGN_REGISTRY_URL is not'],
    [{ ESIGN_HOST: '::', ...tls }, 'Set ESIGN_PUBLIC_URL'],
    [{ ESIGN_TRUSTED_PROXIES: '127.0.0.1' }, 'Set ESIGN_PUBLIC_URL'],
    [{ ESIGN_PUBLIC_URL: 'http://sign.example.com' }, 'must start with https://']
  ])('refuse %o', (env, reason) => expect(() => check(env)).toThrow(reason));

  it('let a real server off loopback with TLS or a proxy, and the demo never', () => {
    for (const secured of [tls, { ESIGN_TRUSTED_PROXIES: '10.0.0.0/8, ::1' }]) {
      expect(() => check({ ...everywhere, ...secured })).not.toThrow();
      expect(() => check({ ...everywhere, ...secured }, 'demo')).toThrow('loopback only');
    }
  });
});
