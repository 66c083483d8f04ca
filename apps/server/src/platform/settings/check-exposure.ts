import { OperatorError } from '../operator-error';
import { isLoopback } from './loopback';
import type { Settings } from './settings';

/** Refuses settings under which a password, token or link could cross a network unencrypted. */
export function checkExposure({ mode, host, tls, trustedProxies, ...settings }: Settings): void {
  const proxied = trustedProxies.length > 0;
  if (mode === 'demo' && (!isLoopback(host) || proxied)) {
    throw new OperatorError(
      'The demo has known passwords and an open inbox, so it listens on loopback only. ' +
        'Unset ESIGN_HOST and ESIGN_TRUSTED_PROXIES, or run "esign serve".'
    );
  }
  if (!isLoopback(host) && !tls && !proxied) {
    throw new OperatorError(
      `Plain HTTP is allowed only on loopback, and ESIGN_HOST is ${host}. Set ESIGN_TLS_CERT and ` +
        'ESIGN_TLS_KEY, or declare your TLS proxy in ESIGN_TRUSTED_PROXIES.'
    );
  }
  if ((!isLoopback(host) || proxied) && !settings.publicUrlIsGiven) {
    throw new OperatorError(
      'Set ESIGN_PUBLIC_URL to the https address by which people reach this server. ' +
        'It goes into mailed links, and for good into QR codes.'
    );
  }
  const { protocol, hostname } = new URL(settings.publicUrl);
  if (protocol === 'http:' && (tls || !isLoopback(hostname))) {
    throw new OperatorError(
      'ESIGN_PUBLIC_URL must start with https://, unless it names a plain server on loopback.'
    );
  }
}
