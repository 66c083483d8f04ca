import { createHash } from 'node:crypto';
import { Refused } from '../reading/refusal';
import type { Coverage, Signature } from '../reading/signatures';
import { stringBytes } from '../syntax/strings';
import { cmsKind, DIGESTS } from './cms-kind';

/** Each must hold CMS SignedData. */
const CMS_FORMATS = new Set<unknown>([
  'adbe.pkcs7.detached',
  'adbe.pkcs7.sha1',
  'ETSI.CAdES.detached',
  'ETSI.RFC3161'
]);
/** Gives a signature away as CMS even when the name of its format is damaged too. */
const SIGNED_DATA_IN_DER = Buffer.from('06092a864886f70d010702', 'hex');

/**
 * Refuses a file that is not as its last signer left it, which is the only way to learn of damage
 * that still parses. It compares digests, and judges neither keys nor certificates.
 */
export function checkSignatures(bytes: Uint8Array, signatures: Signature[]): void {
  for (const [index, { subFilter, value, coverage }] of signatures.entries()) {
    const cms = stringBytes(value);
    const kind = cmsKind(cms);
    const shouldBeCms = CMS_FORMATS.has(subFilter) || cms.includes(SIGNED_DATA_IN_DER);
    if (kind === 'unreadable' && shouldBeCms) {
      throw new Refused('pdf_signature_broken', 'A signature is unreadable');
    }
    // The last signature covers the others, and all that they cover.
    if (index === 0 && coverage && kind === 'with digest' && !holdsDigest(cms, bytes, coverage)) {
      throw new Refused('pdf_signature_broken', 'The signed bytes have changed');
    }
  }
}

/** Each format keeps the digest in a different place, and a timestamp may use two algorithms. */
function holdsDigest(cms: Buffer, bytes: Uint8Array, { gapStart, gapEnd, end }: Coverage) {
  return Object.values(DIGESTS).some(algorithm => {
    const hash = createHash(algorithm).update(bytes.subarray(0, gapStart));
    return cms.includes(hash.update(bytes.subarray(gapEnd, end)).digest());
  });
}
