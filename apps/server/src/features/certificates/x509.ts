import { newSerial } from '@esign/pades';
import { AsnConvert } from '@peculiar/asn1-schema';
import { CRLNumber, id_ce_cRLNumber } from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { min } from 'date-fns/min';
import { startOfSecond } from 'date-fns/startOfSecond';
import { LRUCache } from 'lru-cache';

// Writes X.509 structures. Others import this file lazily, since starting a server needs none of it.

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const SERIAL_NUMBER = '2.5.4.5';
const NAME = '2.5.4.41';
/** RFC 5280's bound, in characters. */
const COMMON_NAME_LENGTH = 64;

/** A certificate in DER and its private key in PKCS #8. */
export interface Credential {
  der: Uint8Array;
  key: Uint8Array;
}

interface Profile {
  use: 'root' | 'issuing' | 'timestamping' | 'signing';
  name: string;
  /** Tells namesakes apart. */
  subjectId?: string;
  notBefore: Date;
  notAfter: Date;
  crlUrl?: string;
}

// Opening one costs more than what it then signs, and a busy server writes its lists every second.
const opened = new LRUCache<string, ReturnType<typeof readIssuer>>({ max: 2 });

function openIssuer(credential: Credential) {
  const name = Buffer.from(credential.der).toString('base64');
  const issuer = opened.get(name) ?? readIssuer(credential);
  opened.set(name, issuer);
  return issuer;
}

async function readIssuer({ der, key }: Credential) {
  const certificate = new x509.X509Certificate(new Uint8Array(der));
  const signingKey = await crypto.subtle.importKey('pkcs8', new Uint8Array(key), ALGORITHM, false, [
    'sign'
  ]);
  const keyId = await x509.AuthorityKeyIdentifierExtension.create(certificate.publicKey);
  return { name: certificate.subjectName, notAfter: certificate.notAfter, signingKey, keyId };
}

export const commonNameOf = (der: Uint8Array) =>
  new x509.X509Certificate(new Uint8Array(der)).subjectName.getField('CN').join();

function usageOf({ use }: Profile): x509.Extension[] {
  const { keyCertSign, cRLSign, digitalSignature, nonRepudiation } = x509.KeyUsageFlags;
  if (use === 'root' || use === 'issuing') {
    return [
      new x509.BasicConstraintsExtension(true, use === 'root' ? 1 : 0, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true)
    ];
  }
  const usage = [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(digitalSignature | nonRepudiation, true)
  ];
  // A signer has no extended key usage: PDF readers accept its absence, and disagree about each value.
  if (use === 'signing') return usage;
  return [...usage, new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.timeStamping], true)];
}

/** A name that is too long for the common name is cut there, and given whole beside it. */
function subjectOf({ name, subjectId }: Profile): x509.Name {
  const characters = [...name];
  const isTooLong = characters.length > COMMON_NAME_LENGTH;
  const commonName = isTooLong ? `${characters.slice(0, COMMON_NAME_LENGTH - 1).join('')}…` : name;
  // Typed values: the library parses a plain string for `#`, quotes and backslashes.
  return new x509.Name([
    { CN: [{ utf8String: commonName }] },
    ...(isTooLong ? [{ [NAME]: [{ utf8String: name }] }] : []),
    ...(subjectId ? [{ [SERIAL_NUMBER]: [{ printableString: subjectId }] }] : [])
  ]);
}

/** Makes a key and certifies it. Without an issuer, the certificate is a root. */
export async function certifyNewKey(profile: Profile, issuedBy?: Credential) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const issuer = issuedBy && (await openIssuer(issuedBy));
  const subject = subjectOf(profile);
  const serial = newSerial().toString('hex').toUpperCase();
  const certificate = await x509.X509CertificateGenerator.create({
    serialNumber: serial,
    subject,
    issuer: issuer?.name ?? subject,
    // RFC 5280 allows no fractions of a second.
    notBefore: startOfSecond(profile.notBefore),
    notAfter: startOfSecond(min([profile.notAfter, (issuer ?? profile).notAfter])),
    publicKey: keys.publicKey,
    signingKey: issuer?.signingKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...usageOf(profile),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      ...(issuer ? [issuer.keyId] : []),
      ...(profile.crlUrl ? [new x509.CRLDistributionPointsExtension([profile.crlUrl])] : [])
    ]
  });
  const key = await crypto.subtle.exportKey('pkcs8', keys.privateKey);
  return { serial, der: Buffer.from(certificate.rawData), key: Buffer.from(key) };
}

export interface CompromisedKey {
  serial: string;
  since: Date;
}

interface RevocationList {
  /** Must grow from each list to the next. */
  number: number;
  thisUpdate: Date;
  nextUpdate: Date;
  compromised: CompromisedKey[];
}

export async function writeCrl(list: RevocationList, issuedBy: Credential) {
  const issuer = await openIssuer(issuedBy);
  const number = AsnConvert.serialize(new CRLNumber(list.number));
  const crl = await x509.X509CrlGenerator.create({
    issuer: issuer.name,
    thisUpdate: startOfSecond(list.thisUpdate),
    nextUpdate: startOfSecond(list.nextUpdate),
    signingKey: issuer.signingKey,
    signingAlgorithm: ALGORITHM,
    extensions: [issuer.keyId, new x509.Extension(id_ce_cRLNumber, false, number)],
    entries: list.compromised.map(({ serial, since }) => ({
      serialNumber: serial,
      revocationDate: startOfSecond(since),
      reason: x509.X509CrlReason.keyCompromise
    }))
  });
  return new Uint8Array(crl.rawData);
}
