import { Constructed, ObjectIdentifier } from 'asn1js';
import type { BaseBlock } from 'asn1js';
import { isTooLongToRead, readBer } from '../signing/der';

const SIGNED_DATA = '1.2.840.113549.1.7.2';
/** By their identifiers, the most used first. */
export const DIGESTS: Record<string, string> = {
  '2.16.840.1.101.3.4.2.1': 'sha256',
  '1.3.14.3.2.26': 'sha1',
  '2.16.840.1.101.3.4.2.3': 'sha512',
  '2.16.840.1.101.3.4.2.2': 'sha384',
  '2.16.840.1.101.3.4.2.4': 'sha224',
  '2.16.840.1.101.3.4.2.8': 'sha3-256',
  '2.16.840.1.101.3.4.2.9': 'sha3-384',
  '2.16.840.1.101.3.4.2.10': 'sha3-512',
  '1.3.36.3.2.1': 'ripemd160'
};
const UNIVERSAL = 1;
const TAG_NAMES: Record<number, string> = { 2: 'int', 4: 'octets', 6: 'oid', 16: 'seq', 17: 'set' };
// The structures of RFC 5652, each as its own tag and then its members'. c0 stands for [0].
const CONTENT_INFO = /^seq oid c0$/;
const EXPLICIT_SEQUENCE = /^c0 seq$/;
const SIGNED_DATA_SHAPE = /^seq int set seq (c0 )?(c1 )?set$/;
const SET_OF_ONE = /^set seq$/;
const SIGNER_INFO = /^seq int (seq|c0) seq (c0 )?seq octets( c1)?$/;
const IDENTIFIED = /^seq oid/;

/** Says whether CMS SignedData spells out the file's digest, by an algorithm that is known here. */
export function cmsKind(cms: Uint8Array): 'with digest' | 'other' | 'unreadable' {
  const result = readBer(cms);
  if (isTooLongToRead(result)) return 'other';
  const [type, content] = membersOf(result, CONTENT_INFO);
  const signedData = membersOf(membersOf(content, EXPLICIT_SEQUENCE)[0], SIGNED_DATA_SHAPE);
  const [signer] = membersOf(signedData.at(-1), SET_OF_ONE);
  const [, , algorithm, attributes] = membersOf(signer, SIGNER_INFO);
  const digest = oidOf(membersOf(algorithm, IDENTIFIED)[0]);
  const contentType = oidOf(membersOf(signedData[2], IDENTIFIED)[0]);
  if (oidOf(type) !== SIGNED_DATA || !contentType || !digest) return 'unreadable';
  return digest in DIGESTS && attributes?.idBlock.tagNumber === 0 ? 'with digest' : 'other';
}

/** None unless the block has that shape. */
function membersOf(block: BaseBlock | undefined, shape: RegExp): BaseBlock[] {
  if (!(block instanceof Constructed && block.idBlock.isConstructed) || block.error) return [];
  const members = block.valueBlock.value;
  const blocks = [block, ...members];
  return shape.test(blocks.map(tagOf).join(' ')) && blocks.every(fillsItsLength) ? members : [];
}

/** asn1js lets a member run past the end of what holds it. Stricter readers do not. */
const fillsItsLength = ({ idBlock, lenBlock, blockLength }: BaseBlock) =>
  lenBlock.isIndefiniteForm ||
  blockLength === idBlock.blockLength + lenBlock.blockLength + lenBlock.length;

const tagOf = ({ idBlock: { tagClass, tagNumber } }: BaseBlock) =>
  tagClass === UNIVERSAL ? (TAG_NAMES[tagNumber] ?? 'other') : `c${tagNumber}`;

const oidOf = (block: BaseBlock | undefined) =>
  block instanceof ObjectIdentifier ? block.getValue() : undefined;
