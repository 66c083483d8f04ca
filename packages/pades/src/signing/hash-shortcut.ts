// Node's SHA-256 is seven times as fast as one that can be saved, but gives only a digest. A digest
// is the hash's state after the message and its padding (FIPS 180-4, 5.1.1). So a file that holds
// that very padding can be hashed by Node up to there, and by the slow one from there on.
import { createHash } from 'node:crypto';

const BLOCK_BYTES = 64;
const BIT_COUNT_BYTES = 8;

/** Room for the longest padding. */
export const SHORTCUT_BYTES = BLOCK_BYTES + BIT_COUNT_BYTES;

/** A hash that has taken in a whole number of blocks. */
interface Midstate {
  length: number;
  /** Its eight words, big-endian. */
  words: Buffer;
}

function paddingAfter(length: number): Buffer {
  const blocks = Math.ceil((length + 1 + BIT_COUNT_BYTES) / BLOCK_BYTES);
  const padding = Buffer.alloc(blocks * BLOCK_BYTES - length);
  padding.writeUInt8(0x80);
  padding.writeBigUInt64BE(BigInt(length * 8), padding.length - BIT_COUNT_BYTES);
  return padding;
}

export function writeShortcut(file: Uint8Array, at: number): void {
  file.set(paddingAfter(at), at);
}

export function takeShortcut(file: Uint8Array, at: number): Midstate {
  const padding = paddingAfter(at);
  const length = at + padding.length;
  // Going on would sign a wrong hash.
  if (!padding.equals(file.subarray(at, length))) throw new Error(`No hash shortcut at ${at}`);
  return { length, words: createHash('sha256').update(file.subarray(0, at)).digest() };
}
