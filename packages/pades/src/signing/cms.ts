import { fromBER, Integer, Null, ObjectIdentifier, OctetString, Primitive, Sequence } from 'asn1js';
import type { BaseBlock } from 'asn1js';
import { LRUCache } from 'lru-cache';
import { createHash, X509Certificate } from 'node:crypto';
import type { PdfSigner } from '../types';

const encoded = (block: BaseBlock) => new Uint8Array(block.toBER());
const oid = (value: string) => encoded(new ObjectIdentifier({ value }));
const octets = (valueHex: Uint8Array) => encoded(new OctetString({ valueHex }));

/** Wraps parts that are already encoded, so that certificates are never encoded again. */
function constructed(tagClass: number, tagNumber: number) {
  return (...parts: Uint8Array[]) => {
    const block = new Primitive({
      idBlock: { tagClass, tagNumber },
      valueHex: Buffer.concat(parts)
    });
    block.idBlock.isConstructed = true;
    return encoded(block);
  };
}
const UNIVERSAL = 1;
const CONTEXT = 3;
const sequence = constructed(UNIVERSAL, 16);
const set = constructed(UNIVERSAL, 17);
const tagged = (number: number, ...parts: Uint8Array[]) => constructed(CONTEXT, number)(...parts);

const VERSION_1 = encoded(new Integer({ value: 1 }));
const DATA = oid('1.2.840.113549.1.7.1');
const SIGNED_DATA = oid('1.2.840.113549.1.7.2');
const SHA_256 = sequence(oid('2.16.840.1.101.3.4.2.1'));
const ECDSA_WITH_SHA_256 = sequence(oid('1.2.840.10045.4.3.2'));
const RSA_WITH_SHA_256 = sequence(oid('1.2.840.113549.1.1.11'), encoded(new Null()));
const CONTENT_TYPE_ATTRIBUTE = sequence(oid('1.2.840.113549.1.9.3'), set(DATA));
const MESSAGE_DIGEST = oid('1.2.840.113549.1.9.4');
const SIGNING_CERTIFICATE_V2 = oid('1.2.840.113549.1.9.16.2.47');
const DETACHED_SHA_256 = Buffer.concat([VERSION_1, set(SHA_256), sequence(DATA)]);
/** P-521's, the longest. */
const MAX_ECDSA_LENGTH = 139;
const DIRECTORY_NAME = 4;

/** All of a signature that depends only on the certificates. */
interface SignerParts {
  certificates: Uint8Array;
  issuerAndSerial: Uint8Array;
  certificateAttribute: Uint8Array;
  algorithm: Uint8Array;
}

const known = new LRUCache<string, SignerParts & { maxLength: number }>({ max: 200 });

/** A detached CAdES signature as PAdES baseline wants it: the time is the PDF's, not in here. */
export function cadesSigner(signer: PdfSigner) {
  const key = Buffer.concat(signer.certificates).toString('latin1');
  const parts = known.get(key) ?? readSignerParts(signer.certificates);
  known.set(key, parts);
  return {
    maxLength: parts.maxLength,
    async sign(digest: Uint8Array): Promise<Uint8Array> {
      const attributes = signedAttributes(parts, digest);
      return signedData(parts, attributes, await signer.sign(set(attributes)));
    }
  };
}

/** In DER's order for a set, which here is by length. */
function signedAttributes(parts: SignerParts, digest: Uint8Array): Uint8Array {
  const digestAttribute = sequence(MESSAGE_DIGEST, set(octets(digest)));
  return Buffer.concat([CONTENT_TYPE_ATTRIBUTE, digestAttribute, parts.certificateAttribute]);
}

function signedData(parts: SignerParts, attributes: Uint8Array, signature: Uint8Array) {
  const signerInfo = sequence(
    VERSION_1,
    parts.issuerAndSerial,
    SHA_256,
    tagged(0, attributes),
    parts.algorithm,
    octets(signature)
  );
  const content = sequence(DETACHED_SHA_256, parts.certificates, set(signerInfo));
  return sequence(SIGNED_DATA, tagged(0, content));
}

function readSignerParts(chain: Uint8Array[]) {
  const [own] = chain;
  if (!own) throw new TypeError('A signer needs a certificate');
  const { asymmetricKeyType, asymmetricKeyDetails } = new X509Certificate(own).publicKey;
  if (asymmetricKeyType !== 'ec' && asymmetricKeyType !== 'rsa') {
    throw new TypeError(`Signing takes an EC or RSA key, not ${asymmetricKeyType}`);
  }
  const { issuer, serial } = readIssuerAndSerial(own);
  const certificateId = sequence(
    octets(createHash('sha256').update(own).digest()),
    sequence(sequence(tagged(DIRECTORY_NAME, issuer)), serial)
  );
  const parts: SignerParts = {
    certificates: tagged(0, ...chain),
    issuerAndSerial: sequence(issuer, serial),
    certificateAttribute: sequence(SIGNING_CERTIFICATE_V2, set(sequence(sequence(certificateId)))),
    algorithm: asymmetricKeyType === 'ec' ? ECDSA_WITH_SHA_256 : RSA_WITH_SHA_256
  };
  const rsaBits = asymmetricKeyDetails?.modulusLength;
  const longest = new Uint8Array(rsaBits ? Math.ceil(rsaBits / 8) : MAX_ECDSA_LENGTH);
  const { length } = signedData(parts, signedAttributes(parts, new Uint8Array(32)), longest);
  return { ...parts, maxLength: length };
}

/** As the certificate encodes them, since validators compare the bytes. */
function readIssuerAndSerial(certificate: Uint8Array) {
  const members = (block: unknown) => (block instanceof Sequence ? block.valueBlock.value : []);
  const [toBeSigned] = members(fromBER(certificate).result);
  const [serial, , issuer] = members(toBeSigned).filter(
    ({ idBlock }) => idBlock.tagClass === UNIVERSAL
  );
  if (!serial || !issuer) throw new TypeError('The certificate has no issuer or serial number');
  return { issuer: issuer.valueBeforeDecodeView, serial: serial.valueBeforeDecodeView };
}
