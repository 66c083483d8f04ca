import { AsnConvert } from '@peculiar/asn1-schema';
import { Constructed, fromBER, Primitive } from 'asn1js';
import type { BaseBlock } from 'asn1js';
import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';

// The libraries take several milliseconds to encode a whole signature, nearly all of it on parts
// that never change. So they encode each part once, and a signature is joined from those parts.

const UNIVERSAL = 1;
export const CONTEXT = 3;

export const encode = (structure: object) => Buffer.from(AsnConvert.serialize(structure));

/** Encodes a structure around blanks of the given lengths, and gives the function that fills them. */
export function withBlanks<Name extends string>(
  lengths: Record<Name, number>,
  encodeWith: (blanks: Record<Name, ArrayBuffer>) => Buffer
): (values: Record<Name, Uint8Array>) => Buffer {
  const names = Object.keys(lengths) as Name[];
  const marks = names.map(name => ({ name, mark: new Uint8Array(randomBytes(lengths[name])) }));
  const blanks = Object.fromEntries(marks.map(({ name, mark }) => [name, mark.buffer]));
  const form = encodeWith(blanks as Record<Name, ArrayBuffer>);
  const places = marks.map(({ name, mark }) => ({ name, at: form.indexOf(mark) }));
  return values => {
    const filled = Buffer.from(form);
    for (const { name, at } of places) filled.set(values[name], at);
    return filled;
  };
}

function wrapper(tagClass: number, tagNumber: number, isConstructed = true) {
  const headers = new LRUCache<number, Uint8Array>({
    max: 1000,
    memoMethod(length) {
      const valueHex = new Uint8Array(length);
      const block = new Primitive({ idBlock: { tagClass, tagNumber }, valueHex });
      block.idBlock.isConstructed = isConstructed;
      return new Uint8Array(block.toBER().slice(0, -length));
    }
  });
  return (...parts: Uint8Array[]) => {
    const length = parts.reduce((sum, part) => sum + part.length, 0);
    return Buffer.concat([headers.memo(length), ...parts]);
  };
}

export const octets = wrapper(UNIVERSAL, 4, false);
export const sequence = wrapper(UNIVERSAL, 16);
export const set = wrapper(UNIVERSAL, 17);
export const tagged0 = wrapper(CONTEXT, 0);
export const tagged1 = wrapper(CONTEXT, 1);

export const membersOf = (block: BaseBlock | undefined): BaseBlock[] =>
  block instanceof Constructed ? block.valueBlock.value : [];

/** asn1js reports most faults, but throws at some, such as a time that is no time. */
export function readBer(bytes: Uint8Array) {
  try {
    return fromBER(bytes).result;
  } catch {
    return undefined;
  }
}

/** A long revocation list takes sound data past asn1js's limit on size. */
export const isTooLongToRead = (block: BaseBlock | undefined) =>
  block?.error.includes('node count') ?? false;
