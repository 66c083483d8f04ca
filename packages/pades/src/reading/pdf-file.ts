import { unlessMalformed } from '../syntax/malformed';
import { numberOf, PdfRef, PdfStream } from '../syntax/objects';
import type { PdfDict, PdfValue, Resolve } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import type { Flaw } from '../syntax/parser';
import { MAX_UNPACKED_BYTES } from './cross-reference';
import type { LastSection, Location, ObjectIndex } from './cross-reference';
import { unpackObjects } from './object-stream';
import type { UnpackedObjects } from './object-stream';
import { Refused } from './refusal';

const MAX_REFERENCE_DEPTH = 32;
/** A parsed object takes some twenty times its bytes. Past this many, parsing again is cheaper. */
const OBJECTS_KEPT = 20_000;

/** A file's objects, each parsed on first use. Edits stay in memory until it is rewritten. */
export class PdfFile {
  readonly trailer: PdfDict;
  /** The lowest object number that no revision has used. */
  nextId: number;
  /** Of the objects read so far, by their id. */
  readonly flaws = new Map<number, Flaw>();
  private readonly objects = new Map<number, PdfValue | undefined>();
  private readonly containers = new Map<number, UnpackedObjects | undefined>();
  private unpackedBytes = 0;
  private depth = 0;
  /** Negative, so that a dangling reference in the file can never come to mean an added object. */
  private lastAddedId = 0;

  constructor(
    readonly bytes: Uint8Array,
    readonly index: ObjectIndex,
    /** Absent when the objects were found by repair, and so nothing can be appended. */
    readonly lastSection?: LastSection
  ) {
    this.trailer = index.trailer;
    this.nextId = Math.floor(numberOf(index.trailer.get('Size')) ?? 0);
    index.locations.forEach((_, id) => (this.nextId = Math.max(this.nextId, id + 1)));
  }

  /** Follows references. As in viewers, one that leads nowhere gives null. */
  readonly resolve: Resolve = value => {
    if (!(value instanceof PdfRef)) return value ?? null;
    if (this.depth > MAX_REFERENCE_DEPTH) return null;
    this.depth++;
    try {
      return this.resolve(this.object(value.id));
    } finally {
      this.depth--;
    }
  };

  /** Resolves for a pass over the whole file. The object may not be kept, so it must not be edited. */
  readInPassing(ref: PdfRef): PdfValue {
    const isKept = this.objects.size < OBJECTS_KEPT || this.objects.has(ref.id);
    const value = this.resolve(ref);
    if (!isKept && value !== null) this.objects.delete(ref.id);
    return value;
  }

  get catalog(): PdfDict {
    return this.dict(this.trailer.get('Root')) ?? new Map<string, PdfValue>();
  }

  dict(value: PdfValue | undefined): PdfDict | undefined {
    const resolved = this.resolve(value);
    return resolved instanceof Map ? resolved : undefined;
  }

  array(value: PdfValue | undefined): PdfValue[] {
    const resolved = this.resolve(value);
    return Array.isArray(resolved) ? resolved : [];
  }

  stream(value: PdfValue | undefined): PdfStream | undefined {
    const resolved = this.resolve(value);
    return resolved instanceof PdfStream ? resolved : undefined;
  }

  number(value: PdfValue | undefined): number | undefined {
    return numberOf(this.resolve(value));
  }

  /** Whether the object should be there and is not, rather than having been deleted on purpose. */
  isLost(ref: PdfRef): boolean {
    const expected = !this.lastSection || Boolean(this.index.locations.get(ref.id));
    return expected && this.object(ref.id) === undefined;
  }

  add(value: PdfValue): PdfRef {
    this.objects.set(--this.lastAddedId, value);
    return new PdfRef(this.lastAddedId);
  }

  /** Every reference to the object comes to mean the new value. */
  replace(ref: PdfRef, value: PdfValue): void {
    this.objects.set(ref.id, value);
  }

  /** The value as an object of its own, which it may already be. */
  indirect(value: PdfValue): PdfRef {
    return value instanceof PdfRef ? value : this.add(value);
  }

  private object(id: number): PdfValue | undefined {
    const known = this.objects.get(id);
    if (known !== undefined || this.objects.has(id)) return known;
    // Marked first, so that an object that needs itself in order to be read finds nothing.
    this.objects.set(id, undefined);
    const value = unlessMalformed(() => this.parse(id));
    this.objects.set(id, value);
    return value;
  }

  private parse(id: number): PdfValue | undefined {
    const location = this.index.locations.get(id);
    const parser = location && this.parserAtBody(id, location);
    if (!parser) return undefined;
    const value = 'position' in location ? parser.objectBody(this.resolve) : parser.value();
    if (parser.flaw) this.flaws.set(id, parser.flaw);
    return value;
  }

  private parserAtBody(id: number, location: NonNullable<Location>): Parser | undefined {
    if ('containerId' in location) {
      const container = this.container(location.containerId);
      const position = container?.positions.get(id);
      return container && position !== undefined ? new Parser(container.data, position) : undefined;
    }
    const parser = new Parser(this.bytes, location.position);
    const header = parser.objectHeader();
    if (header?.generation !== location.generation) parser.forgive('a wrong generation');
    return header?.id === id ? parser : undefined;
  }

  private container(id: number): UnpackedObjects | undefined {
    if (!this.containers.has(id)) {
      this.containers.set(id, undefined);
      const stream = this.object(id);
      if (!(stream instanceof PdfStream)) return undefined;
      const unpacked = unpackObjects(stream, this.resolve);
      this.unpackedBytes += unpacked.data.length;
      if (this.unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new Refused('file_too_large', 'The objects unpack to too many bytes');
      }
      this.containers.set(id, unpacked);
    }
    return this.containers.get(id);
  }
}
