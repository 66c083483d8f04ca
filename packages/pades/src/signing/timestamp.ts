import { OctetString } from '@peculiar/asn1-schema';
import { id_ct_tstInfo, MessageImprint, TSTInfo } from '@peculiar/asn1-tsp';
import { id_ce_certificatePolicies_anyPolicy } from '@peculiar/asn1-x509';
import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';
import type { PdfAuthority, PdfSigner } from '../types';
import { cmsWriter, DETACHED, DIGEST_LENGTH, oid, SHA_256, sha256 } from './cms';
import { encode, octets, sequence, set, tagged0, withBlanks } from './der';

const SERIAL_LENGTH = 16;
const TST_INFO = oid(id_ct_tstInfo);
export const SIGNATURE_TIMESTAMP = oid('1.2.840.113549.1.9.16.2.14');

/** Makes what goes into a signature dictionary's Contents. */
export interface ValueMaker {
  /** As long as any value can be. */
  longest: Uint8Array;
  valueFor(digest: Uint8Array): Promise<Buffer>;
}

/** Positive and of one length, whatever the random bits. */
export function newSerial(): Buffer {
  const bytes = randomBytes(SERIAL_LENGTH);
  bytes.writeUInt8((bytes.readUInt8(0) & 0x3f) | 0x40, 0);
  return bytes;
}

const infosBySecond = new LRUCache({
  max: 2,
  memoMethod: (second: number) =>
    withBlanks({ digest: DIGEST_LENGTH, serial: SERIAL_LENGTH }, ({ digest, serial }) =>
      encode(
        new TSTInfo({
          // An installation is audited against no policy, and so it names none in particular.
          policy: id_ce_certificatePolicies_anyPolicy,
          messageImprint: new MessageImprint({
            hashAlgorithm: SHA_256,
            hashedMessage: new OctetString(digest)
          }),
          serialNumber: serial,
          genTime: new Date(second * 1000)
        })
      )
    )
});

const infoAt = (time: Date, digest: Uint8Array) =>
  infosBySecond.memo(Math.floor(time.getTime() / 1000))({ digest, serial: newSerial() });

const contentOf = (info: Uint8Array) => sequence(TST_INFO, tagged0(octets(info)));
const ANY_CONTENT = contentOf(infoAt(new Date(0), new Uint8Array(DIGEST_LENGTH)));

/** RFC 3161 tokens, each at the time that the authority's clock shows when it is made. */
export function timestampTokens(authority: PdfAuthority): ValueMaker {
  const cms = cmsWriter(authority.timestampKey, id_ct_tstInfo);
  return {
    longest: cms.longest(ANY_CONTENT),
    valueFor(digest) {
      const info = infoAt(authority.now(), digest);
      return cms.sign(authority.timestampKey, { content: contentOf(info), digest: sha256(info) });
    }
  };
}

/** Detached CAdES signatures, each with a timestamp on its value. */
export function timestampedSignatures(signer: PdfSigner): ValueMaker {
  const cms = cmsWriter(signer);
  const tokens = timestampTokens(signer.authority);
  const asAttribute = (token: Uint8Array) => sequence(SIGNATURE_TIMESTAMP, set(token));
  const timestamp = async (value: Uint8Array) => asAttribute(await tokens.valueFor(sha256(value)));
  return {
    longest: cms.longest(DETACHED, asAttribute(tokens.longest)),
    valueFor: digest => cms.sign(signer, { content: DETACHED, digest }, timestamp)
  };
}
