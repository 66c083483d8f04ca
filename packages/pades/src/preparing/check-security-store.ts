import { Sequence } from 'asn1js';
import { X509Certificate } from 'node:crypto';
import type { PdfFile } from '../reading/pdf-file';
import { Refused } from '../reading/refusal';
import { isTooLongToRead, readBer } from '../signing/der';
import { decodeStream } from '../syntax/filters';

const LARGEST_ITEM = 64 * 2 ** 20;

function isCertificate(der: Uint8Array): boolean {
  try {
    return Boolean(new X509Certificate(der));
  } catch {
    return false;
  }
}

function isSequence(der: Uint8Array): boolean {
  const block = readBer(der);
  return isTooLongToRead(block) || (block instanceof Sequence && !block.error);
}

const IS_READABLE = { Certs: isCertificate, CRLs: isSequence, OCSPs: isSequence };

/** Validators read the whole store for each signature, so one damaged item would void ours too. */
export function checkSecurityStore(file: PdfFile): void {
  const store = file.dict(file.catalog.get('DSS'));
  for (const [list, isReadable] of Object.entries(IS_READABLE)) {
    for (const item of file.array(store?.get(list))) {
      const stream = file.stream(item);
      if (!stream || !isReadable(decodeStream(stream, file.resolve, LARGEST_ITEM))) {
        throw new Refused('pdf_signature_broken', `The validation data has damaged ${list}`);
      }
    }
  }
}
