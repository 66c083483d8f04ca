import {
  BasicConstraintsExtension,
  ExtendedKeyUsage,
  ExtendedKeyUsageExtension,
  KeyUsageFlags,
  KeyUsagesExtension,
  Name,
  X509CertificateGenerator,
  X509CrlGenerator
} from '@peculiar/x509';
import type { Extension } from '@peculiar/x509';
import { KeyObject, randomBytes, sign } from 'node:crypto';
import type { webcrypto } from 'node:crypto';
import type { PdfAuthority, PdfSigner } from '../types';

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

const { keyCertSign, cRLSign, digitalSignature, nonRepudiation } = KeyUsageFlags;
const SIGNING = [new KeyUsagesExtension(digitalSignature | nonRepudiation, true)];
const TIMESTAMPING = [
  ...SIGNING,
  new ExtendedKeyUsageExtension([ExtendedKeyUsage.timeStamping], true)
];
const CERTIFYING = [
  new BasicConstraintsExtension(true, undefined, true),
  new KeyUsagesExtension(keyCertSign | cRLSign, true)
];

/** A throwaway root with a timestamp authority, for tests that have no server. */
export async function testAuthority() {
  const rootKeys = await newKeys('ec');
  const rootName = named(`Test root ${randomBytes(4).toString('hex')}`);
  const [start, end] = [new Date(Date.now() - YEAR), new Date(Date.now() + YEAR)];
  const byRoot = {
    issuer: rootName,
    signingKey: rootKeys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' }
  };
  const certify = (subject: Name, publicKey: CryptoKey, extensions: Extension[]) =>
    X509CertificateGenerator.create({
      ...byRoot,
      serialNumber: `01${randomBytes(8).toString('hex')}`,
      subject,
      notBefore: start,
      notAfter: end,
      publicKey,
      extensions
    });
  const root = await certify(rootName, rootKeys.publicKey, CERTIFYING);

  async function newKey(name: string, type: keyof typeof ALGORITHMS, extensions: Extension[]) {
    const keys = await newKeys(type);
    const certificate = await certify(named(name), keys.publicKey, extensions);
    const key = KeyObject.from(keys.privateKey as webcrypto.CryptoKey);
    return {
      certificates: [certificate, root].map(({ rawData }) => new Uint8Array(rawData)),
      sign: (data: Uint8Array) => sign('sha256', data, key)
    };
  }

  const crl = await X509CrlGenerator.create({ ...byRoot, thisUpdate: start, nextUpdate: end });
  const authority: PdfAuthority = {
    timestampKey: await newKey('Test timestamps', 'ec', TIMESTAMPING),
    now: () => new Date(),
    revocationLists: async () => [new Uint8Array(crl.rawData)]
  };
  return {
    rootPem: root.toString('pem'),
    async issue(name: string, keyType: keyof typeof ALGORITHMS = 'ec'): Promise<PdfSigner> {
      return { ...(await newKey(name, keyType, SIGNING)), authority };
    }
  };
}
