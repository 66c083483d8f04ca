import { AsnConvert } from '@peculiar/asn1-schema';
import { CRLNumber, id_ce_cRLNumber } from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { randomBytes } from 'node:crypto';

// Writes X.509 structures. Others import this file lazily, since signing a PDF needs none of it.

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const SERIAL_NUMBER = '2.5.4.5';

/** A certificate in DER and its private key in PKCS #8. */
export interface Credential {
  der: Uint8Array;
  key: Uint8Array;
}

interface Profile {
  name: string;
  /** Tells namesakes apart. */
  subjectId?: string;
  notBefore: Date;
  notAfter: Date;
  /** For an authority, how many authorities may stand below it. */
  pathLength?: number;
  crlUrl?: string;
}

async function openIssuer({ der, key }: Credential) {
  const certificate = new x509.X509Certificate(new Uint8Array(der));
  const signingKey = await crypto.subtle.importKey('pkcs8', new Uint8Array(key), ALGORITHM, false, [
    'sign'
  ]);
  const keyId = await x509.AuthorityKeyIdentifierExtension.create(certificate.publicKey);
  return { name: certificate.subjectName, signingKey, keyId };
}

function usageOf({ pathLength }: Profile): x509.Extension[] {
  const { keyCertSign, cRLSign, digitalSignature, nonRepudiation } = x509.KeyUsageFlags;
  const isAuthority = pathLength !== undefined;
  const usages = isAuthority ? keyCertSign | cRLSign : digitalSignature | nonRepudiation;
  // No extended key usage: PDF readers accept its absence, and disagree about each value.
  return [
    new x509.BasicConstraintsExtension(isAuthority, pathLength, true),
    new x509.KeyUsagesExtension(usages, true)
  ];
}

/** Positive and of one length, whatever the random bits. */
function newSerial(): string {
  const bytes = randomBytes(16);
  bytes.writeUInt8((bytes.readUInt8(0) & 0x3f) | 0x40, 0);
  return bytes.toString('hex').toUpperCase();
}

/** Makes a key and certifies it. Without an issuer, the certificate is a root. */
export async function certifyNewKey(profile: Profile, issuedBy?: Credential) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const issuer = issuedBy && (await openIssuer(issuedBy));
  // Typed values: the library parses a plain string for `#`, quotes and backslashes.
  const subject = new x509.Name([
    { CN: [{ utf8String: profile.name }] },
    ...(profile.subjectId ? [{ [SERIAL_NUMBER]: [{ printableString: profile.subjectId }] }] : [])
  ]);
  const serial = newSerial();
  const certificate = await x509.X509CertificateGenerator.create({
    serialNumber: serial,
    subject,
    issuer: issuer?.name ?? subject,
    notBefore: profile.notBefore,
    notAfter: profile.notAfter,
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

interface RevocationList {
  /** Must grow from each list to the next. */
  number: number;
  thisUpdate: Date;
  nextUpdate: Date;
  compromised: { serial: string; since: Date }[];
}

export async function writeCrl(list: RevocationList, issuedBy: Credential): Promise<ArrayBuffer> {
  const issuer = await openIssuer(issuedBy);
  const number = AsnConvert.serialize(new CRLNumber(list.number));
  const crl = await x509.X509CrlGenerator.create({
    issuer: issuer.name,
    thisUpdate: list.thisUpdate,
    nextUpdate: list.nextUpdate,
    signingKey: issuer.signingKey,
    signingAlgorithm: ALGORITHM,
    extensions: [issuer.keyId, new x509.Extension(id_ce_cRLNumber, false, number)],
    entries: list.compromised.map(({ serial, since }) => ({
      serialNumber: serial,
      revocationDate: since,
      reason: x509.X509CrlReason.keyCompromise
    }))
  });
  return crl.rawData;
}
