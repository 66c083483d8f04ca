import { decodeStream } from '../syntax/filters';
import { Malformed } from '../syntax/malformed';
import { numberOf } from '../syntax/objects';
import type { PdfStream, Resolve } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { checkObjectCount, MAX_UNPACKED_BYTES } from './cross-reference';

export interface UnpackedObjects {
  data: Uint8Array;
  /** Each object's position in `data`, by its id. */
  positions: Map<number, number>;
}

export function unpackObjects(stream: PdfStream, resolve: Resolve): UnpackedObjects {
  const data = decodeStream(stream, resolve, MAX_UNPACKED_BYTES);
  const count = numberOf(resolve(stream.dict.get('N'))) ?? 0;
  const first = numberOf(resolve(stream.dict.get('First'))) ?? 0;
  checkObjectCount(count);
  const heading = new Parser(data);
  const positions = new Map<number, number>();
  for (let index = 0; index < count; index++) {
    const id = heading.unsigned();
    const offset = heading.unsigned();
    if (id === undefined || offset === undefined) {
      throw new Malformed('An object stream has no heading');
    }
    positions.set(id, first + offset);
  }
  return { data, positions };
}
