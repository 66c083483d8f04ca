import { Inflate } from 'fflate/browser';
import { concatBytes, latin1 } from './bytes';
import { Malformed } from './malformed';
import { listOf, numberOf } from './objects';
import type { PdfStream, Resolve } from './objects';

/** Deflate expands about a thousandfold at most, so no step can overshoot a limit by much. */
const INFLATE_STEP = 8192;
const ZLIB_HEADER_LENGTH = 2;

/** Undoes the filters that producers put on tables, object streams and page content. */
export function decodeStream(stream: PdfStream, resolve: Resolve, limit: number): Uint8Array {
  const allParameters = listOf(resolve(stream.dict.get('DecodeParms')));
  return listOf(resolve(stream.dict.get('Filter'))).reduce<Uint8Array>((data, filter, index) => {
    const name = resolve(filter);
    if (name === 'ASCII85Decode') return decodeAscii85(data);
    if (name === 'ASCIIHexDecode') return decodeHex(latin1(data));
    if (name !== 'FlateDecode') throw new Malformed('A stream has an unsupported filter');

    const parameters = resolve(allParameters[index]);
    const parameter = (key: string) =>
      (parameters instanceof Map ? numberOf(resolve(parameters.get(key))) : undefined) ?? 1;
    const inflated = inflate(data, limit);
    if (parameter('Predictor') === 1) return inflated;
    if (parameter('Predictor') < 10 || parameter('Colors') !== 1) {
      throw new Malformed('A stream has an unsupported predictor');
    }
    return undoPngPrediction(inflated, Math.max(1, parameter('Columns')));
  }, stream.data);
}

function decodeHex(text: string): Uint8Array {
  const [digits = ''] = text.split('>', 1);
  const pairs = digits.replace(/[^\da-f]/gi, '').match(/..?/g) ?? [];
  return Uint8Array.from(pairs, pair => parseInt(pair.padEnd(2, '0'), 16));
}

/** Skips the zlib header and checksum, which producers get wrong and viewers ignore. */
function inflate(data: Uint8Array, limit: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let length = 0;
  const inflater = new Inflate(part => {
    parts.push(part);
    length += part.length;
  });
  for (let at = ZLIB_HEADER_LENGTH; at < data.length; at += INFLATE_STEP) {
    try {
      inflater.push(data.subarray(at, at + INFLATE_STEP));
    } catch (cause) {
      throw new Malformed('A compressed stream is corrupt', { cause });
    }
    if (length > limit) throw new Malformed('A compressed stream is too large');
  }
  return concatBytes(parts);
}

function decodeAscii85(data: Uint8Array): Uint8Array {
  const [text = ''] = latin1(data).split('~', 1);
  const digits = text.replace(/[^!-uz]/g, '').replace(/z/g, '!!!!!');
  const groups = Math.ceil(digits.length / 5);
  const padded = digits.padEnd(groups * 5, 'u');
  const decoded = new DataView(new ArrayBuffer(groups * 4));
  for (let group = 0; group < groups; group++) {
    let value = 0;
    for (let at = group * 5; at < group * 5 + 5; at++) {
      value = value * 85 + padded.charCodeAt(at) - 33;
    }
    decoded.setUint32(group * 4, value);
  }
  return new Uint8Array(decoded.buffer, 0, digits.length - groups);
}

function undoPngPrediction(data: Uint8Array, columns: number): Uint8Array {
  const rows = Math.floor(data.length / (columns + 1));
  const plain = new Uint8Array(rows * columns);
  for (let at = 0, from = 0; at < plain.length;) {
    const method = data[from++];
    for (let column = 0; column < columns; column++, at++) {
      const left = column > 0 ? (plain[at - 1] ?? 0) : 0;
      const up = at >= columns ? (plain[at - columns] ?? 0) : 0;
      let guess = 0;
      if (method === 1) guess = left;
      else if (method === 2) guess = up;
      else if (method === 3) guess = (left + up) >> 1;
      else if (method === 4) guess = paeth(left, up, column > 0 ? plain[at - columns - 1] : 0);
      plain[at] = (data[from++] ?? 0) + guess;
    }
  }
  return plain;
}

function paeth(left: number, up: number, upLeft = 0): number {
  const distance = (value: number) => Math.abs(left + up - upLeft - value);
  return [left, up, upLeft].reduce((best, next) => (distance(next) < distance(best) ? next : best));
}
