import {
  BasicConstraintsExtension,
  KeyUsageFlags,
  KeyUsagesExtension,
  Name,
  X509CertificateGenerator
} from '@peculiar/x509';
import { KeyObject, randomBytes, sign } from 'node:crypto';
import type { webcrypto } from 'node:crypto';
import type { PdfSigner } from '../types';

const ALGORITHMS = {
  ec: { name: 'ECDSA', namedCurve: 'P-256' },
  rsa: {
    name: 'RSASSA-PKCS1-v1_5',
    hash: 'SHA-256',
    modulusLength: 2048,
    publicExponent: new Uint8Array([1, 0, 1])
  }
};
const YEAR = 365 * 24 * 60 * 60 * 1000;

const newKeys = (type: keyof typeof ALGORITHMS) =>
  crypto.subtle.generateKey(ALGORITHMS[type], true, ['sign', 'verify']);

const named = (name: string) => new Name([{ CN: [{ utf8String: name }] }]);

/** A throwaway root, for tests that have no server. */
export async function testAuthority() {
  const rootKeys = await newKeys('ec');
  const rootName = named(`Test root ${randomBytes(4).toString('hex')}`);
  const certify = (subject: Name, publicKey: CryptoKey, isRoot: boolean) =>
    X509CertificateGenerator.create({
      serialNumber: `01${randomBytes(8).toString('hex')}`,
      subject,
      issuer: rootName,
      notBefore: new Date(Date.now() - YEAR),
      notAfter: new Date(Date.now() + YEAR),
      publicKey,
      signingKey: rootKeys.privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
      extensions: [
        new BasicConstraintsExtension(isRoot, undefined, true),
        new KeyUsagesExtension(
          isRoot
            ? KeyUsageFlags.keyCertSign
            : KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation,
          true
        )
      ]
    });
  const root = await certify(rootName, rootKeys.publicKey, true);

  return {
    rootPem: root.toString('pem'),
    async issue(name: string, keyType: keyof typeof ALGORITHMS = 'ec'): Promise<PdfSigner> {
      const keys = await newKeys(keyType);
      const certificate = await certify(named(name), keys.publicKey, false);
      const key = KeyObject.from(keys.privateKey as webcrypto.CryptoKey);
      return {
        certificates: [certificate, root].map(({ rawData }) => new Uint8Array(rawData)),
        sign: data => sign('sha256', data, key)
      };
    }
  };
}
