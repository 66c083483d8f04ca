import { Constructed, fromBER, ObjectIdentifier } from 'asn1js';
import type { BaseBlock } from 'asn1js';
import { createHash } from 'node:crypto';
import { Refused } from '../reading/refusal';
import type { Coverage, Signature } from '../reading/signatures';
import { stringBytes } from '../syntax/strings';

/** Each must hold CMS SignedData. */
const CMS_FORMATS = new Set<unknown>([
  'adbe.pkcs7.detached',
  'adbe.pkcs7.sha1',
  'ETSI.CAdES.detached',
  'ETSI.RFC3161'
]);
const SIGNED_DATA = '1.2.840.113549.1.7.2';
/** By their identifiers, the most used first. */
const DIGESTS: Record<string, string> = {
  '2.16.840.1.101.3.4.2.1': 'sha256',
  '1.3.14.3.2.26': 'sha1',
  '2.16.840.1.101.3.4.2.3': 'sha512',
  '2.16.840.1.101.3.4.2.2': 'sha384',
  '2.16.840.1.101.3.4.2.4': 'sha224'
};
/** Past asn1js's limits lies a signature that carries long revocation lists, which is no fault. */
const OVER_LIMIT = /^Maximum ASN\.1/;

/**
 * Refuses a file that is not as its last signer left it, which is the only way to learn of damage
 * that still parses. It compares digests, and judges neither keys nor certificates.
 */
export function checkSignatures(bytes: Uint8Array, signatures: Signature[]): void {
  for (const [index, { subFilter, value, coverage }] of signatures.entries()) {
    const cms = stringBytes(value);
    const kind = kindOf(cms);
    if (kind === 'unreadable' && CMS_FORMATS.has(subFilter)) {
      throw new Refused('pdf_signature_broken', 'A signature is unreadable');
    }
    // The last signature covers the others, and all that they cover.
    if (index === 0 && coverage && kind === 'with digest' && !holdsDigest(cms, bytes, coverage)) {
      throw new Refused('pdf_signature_broken', 'The signed bytes have changed');
    }
  }
}

/** Says whether CMS SignedData spells out the file's digest, by an algorithm that is known here. */
function kindOf(cms: Uint8Array): 'with digest' | 'other' | 'unreadable' {
  const { offset = -1, result } = readBer(cms) ?? {};
  if (offset < 0) return OVER_LIMIT.test(result?.error ?? '') ? 'other' : 'unreadable';
  const [type, content] = membersOf(result);
  const signers = membersOf(membersOf(membersOf(content)[0]).at(-1));
  const [, , algorithm, attributes] = membersOf(signers[0]);
  const digest = oidOf(membersOf(algorithm)[0]);
  if (oidOf(type) !== SIGNED_DATA || signers.length !== 1 || !digest) return 'unreadable';
  return digest in DIGESTS && attributes?.idBlock.tagNumber === 0 ? 'with digest' : 'other';
}

/** asn1js reports most faults, but throws at some, such as a time that is no time. */
function readBer(cms: Uint8Array) {
  try {
    return fromBER(cms);
  } catch {
    return undefined;
  }
}

const membersOf = (block: BaseBlock | undefined) =>
  block instanceof Constructed ? block.valueBlock.value : [];

const oidOf = (block: BaseBlock | undefined) =>
  block instanceof ObjectIdentifier ? block.getValue() : undefined;

/** Each format keeps the digest in a different place, and a timestamp may use two algorithms. */
function holdsDigest(cms: Buffer, bytes: Uint8Array, { gapStart, gapEnd, end }: Coverage) {
  return Object.values(DIGESTS).some(algorithm => {
    const hash = createHash(algorithm).update(bytes.subarray(0, gapStart));
    return cms.includes(hash.update(bytes.subarray(gapEnd, end)).digest());
  });
}
