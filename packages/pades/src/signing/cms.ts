import {
  Attribute,
  CMSVersion,
  EncapsulatedContentInfo,
  id_contentType,
  id_data,
  id_messageDigest,
  id_signedData,
  IssuerAndSerialNumber
} from '@peculiar/asn1-cms';
import { ESSCertIDv2, id_aa_signingCertificateV2, SigningCertificateV2 } from '@peculiar/asn1-ess';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { AlgorithmIdentifier, Certificate } from '@peculiar/asn1-x509';
import { Integer, ObjectIdentifier } from 'asn1js';
import { LRUCache } from 'lru-cache';
import { createHash, X509Certificate } from 'node:crypto';
import type { PdfKey } from '../types';
import { encode, octets, sequence, set, tagged0, tagged1, withBlanks } from './der';

export const DIGEST_LENGTH = 32;
export const SHA_256 = new AlgorithmIdentifier({ algorithm: '2.16.840.1.101.3.4.2.1' });
export const sha256 = (data: Uint8Array) => createHash('sha256').update(data).digest();

const fingerprints = new WeakMap<Uint8Array, string>();

/** A short name for a certificate or revocation list. */
export function fingerprint(der: Uint8Array): string {
  const name = fingerprints.get(der) ?? sha256(der).toString('base64', 0, 12);
  fingerprints.set(der, name);
  return name;
}

export const oid = (value: string) => new Uint8Array(new ObjectIdentifier({ value }).toBER());

const integer = (value: number) => new Uint8Array(new Integer({ value }).toBER());
const [VERSION_1, VERSION_3] = [integer(CMSVersion.v1), integer(CMSVersion.v3)];
const SIGNED_DATA = oid(id_signedData);
const DIGEST_ALGORITHM = encode(SHA_256);
const SIGNATURE_ALGORITHMS = {
  ec: new AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' }),
  rsa: new AlgorithmIdentifier({ algorithm: '1.2.840.113549.1.1.11', parameters: null })
};
/** P-521's, the longest. */
const MAX_ECDSA_LENGTH = 139;

/** The content of a signature over bytes that lie outside it. */
export const DETACHED = encode(new EncapsulatedContentInfo({ eContentType: id_data }));

/** Writes the SignedData of RFC 5652 for one key, with the signed attributes that PAdES asks for. */
export function cmsWriter({ certificates }: PdfKey, contentType = id_data) {
  const [own] = certificates;
  if (!own) throw new TypeError('A signer needs a certificate');
  const name = contentType + certificates.map(fingerprint).join();
  const writer = writers.get(name) ?? newWriter(own, certificates, contentType);
  writers.set(name, writer);
  return writer;
}

const writers = new LRUCache<string, ReturnType<typeof newWriter>>({ max: 200 });

function newWriter(own: Uint8Array, chain: Uint8Array[], contentType: string) {
  const { asymmetricKeyType, asymmetricKeyDetails } = new X509Certificate(own).publicKey;
  if (asymmetricKeyType !== 'ec' && asymmetricKeyType !== 'rsa') {
    throw new TypeError(`Signing takes an EC or RSA key, not ${asymmetricKeyType}`);
  }
  const { issuer, serialNumber } = AsnConvert.parse(own, Certificate).tbsCertificate;
  const signerId = new IssuerAndSerialNumber({ issuer, serialNumber });
  const attributesFor = signedAttributes(contentType, own);
  const signerStart = Buffer.concat([VERSION_1, encode(signerId), DIGEST_ALGORITHM]);
  const algorithm = encode(SIGNATURE_ALGORITHMS[asymmetricKeyType]);
  const version = contentType === id_data ? VERSION_1 : VERSION_3;
  const certificates = tagged0(...chain);

  function join(content: Buffer, signed: Buffer, value: Uint8Array, unsigned?: Uint8Array) {
    const last = unsigned ? [tagged1(unsigned)] : [];
    const signer = sequence(signerStart, tagged0(signed), algorithm, octets(value), ...last);
    const data = sequence(version, set(DIGEST_ALGORITHM), content, certificates, set(signer));
    return sequence(SIGNED_DATA, tagged0(data));
  }

  const rsaBits = asymmetricKeyDetails?.modulusLength;
  const longestValue = new Uint8Array(rsaBits ? Math.ceil(rsaBits / 8) : MAX_ECDSA_LENGTH);
  const anyAttributes = attributesFor({ digest: new Uint8Array(DIGEST_LENGTH) });
  return {
    /** Of the shape of the longest that `sign` can give, to reserve room by. */
    longest: (content: Buffer, unsigned?: Uint8Array) =>
      join(content, anyAttributes, longestValue, unsigned),

    async sign(
      key: PdfKey,
      { content, digest }: { content: Buffer; digest: Uint8Array },
      unsignedAttribute?: (value: Uint8Array) => Promise<Uint8Array>
    ) {
      const attributes = attributesFor({ digest });
      const value = await key.sign(set(attributes));
      return join(content, attributes, value, await unsignedAttribute?.(value));
    }
  };
}

function signedAttributes(contentType: string, own: Uint8Array) {
  const certificateId = new ESSCertIDv2({ certHash: new OctetString(sha256(own)) });
  const certificate = new SigningCertificateV2({ certs: [certificateId] });
  const attribute = (attrType: string, value: ArrayBuffer) =>
    encode(new Attribute({ attrType, attrValues: [value] }));

  // In DER's order for a set, which here is by length.
  return withBlanks({ digest: DIGEST_LENGTH }, ({ digest }) =>
    Buffer.concat([
      attribute(id_contentType, oid(contentType).buffer),
      attribute(id_messageDigest, AsnConvert.serialize(new OctetString(digest))),
      attribute(id_aa_signingCertificateV2, AsnConvert.serialize(certificate))
    ])
  );
}
