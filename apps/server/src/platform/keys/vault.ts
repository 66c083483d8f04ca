import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/**
 * Protects secrets at rest under the master key. `context` says what the bytes are and whose, such
 * as `signer-key:<id>`: what was sealed for one context opens in no other.
 */
export interface Vault {
  seal(context: string, plain: Uint8Array | string): Buffer;
  open(context: string, sealed: Uint8Array): Buffer;
  /** A keyed hash, for values that are too easy to guess for a plain one. */
  fingerprint(context: string, text: string): string;
}

const FORMAT = 1;
const NONCE_END = 1 + 12;
const TAG_BYTES = 16;

export function createVault(masterKey: Uint8Array): Vault {
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', masterKey, '', use, 32));
  const sealingKey = derive('esign sealing');
  const fingerprintKey = derive('esign fingerprints');

  return {
    seal(context, plain) {
      const nonce = randomBytes(NONCE_END - 1);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce).setAAD(Buffer.from(context));
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([Buffer.of(FORMAT), nonce, ...body, cipher.getAuthTag()]);
    },
    open(context, sealed) {
      const nonce = sealed.subarray(1, NONCE_END);
      const cipher = createDecipheriv('aes-256-gcm', sealingKey, nonce, {
        authTagLength: TAG_BYTES
      });
      cipher.setAAD(Buffer.from(context)).setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([cipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), cipher.final()]);
    },
    fingerprint: (context, text) =>
      createHmac('sha256', fingerprintKey).update(`${context}\0${text}`).digest('hex')
  };
}
