import { dictOf, PdfRef } from './objects';
import type { PdfStream, TableForm } from './objects';
import { serialize, serializeEntries } from './serialize';

interface Written {
  position: number;
  generation: number;
}

const STREAM_FIELD_WIDTHS = [1, 4, 2];
const STREAM_ROW_LENGTH = 7;
const MAX_PENDING = 8192;

/** Writes a run of objects and the cross-reference section that closes it. */
export class PdfWriter {
  private readonly parts: Uint8Array[] = [];
  /** Where each object is, by its id. */
  readonly written = new Map<number, Written>();
  private pending = '';
  length = 0;

  /** `origin` is the file offset of the first byte written here. */
  constructor(private readonly origin = 0) {}

  text(text: string): void {
    this.pending += text;
    this.length += text.length;
    // Text that is built piece by piece takes many times its length until it is encoded.
    if (this.pending.length > MAX_PENDING) this.flush();
  }

  /** Gives the position of the body among the bytes written here. */
  object(ref: PdfRef, body: string, streamData?: Uint8Array): number {
    this.written.set(ref.id, { position: this.origin + this.length, generation: ref.generation });
    this.text(`${ref.id} ${ref.generation} obj\n${body}`);
    const position = this.length - body.length;
    if (streamData) {
      this.text('\nstream\n');
      this.flush();
      this.parts.push(streamData);
      this.length += streamData.length;
      this.text('\nendstream');
    }
    this.text('\nendobj\n');
    return position;
  }

  stream(ref: PdfRef, stream: PdfStream): void {
    this.object(ref, serialize(stream), stream.data);
  }

  /** `trailer` holds every entry but Size. A section in stream form takes `nextId` for itself. */
  close(form: TableForm, trailer: string, nextId: number) {
    const offset = this.origin + this.length;
    if (form === 'table') this.table(`${trailer}/Size ${nextId}`);
    else this.tableStream(trailer, nextId++, offset);
    this.text(`startxref\n${offset}\n%%EOF\n`);
    this.flush();
    return { bytes: Buffer.concat(this.parts), tableOffset: offset, nextId };
  }

  /** By rising id. */
  private *entries() {
    for (const id of Uint32Array.from(this.written.keys()).sort()) {
      const { position = 0, generation = 0 } = this.written.get(id) ?? {};
      yield { id, position, generation };
    }
  }

  private table(trailer: string): void {
    const row = (offset: number, generation: number, use: string) =>
      `${String(offset).padStart(10, '0')} ${String(generation).padStart(5, '0')} ${use} \n`;
    const runLengths = new Map([[0, 1]]);
    let first = 0;
    for (const { id } of this.entries()) {
      if (id !== first + (runLengths.get(first) ?? 0)) first = id;
      runLengths.set(first, id - first + 1);
    }
    const heading = (id: number) => (runLengths.has(id) ? `${id} ${runLengths.get(id)}\n` : '');
    this.text(`xref\n${heading(0)}${row(0, 65535, 'f')}`);
    for (const { id, position, generation } of this.entries()) {
      this.text(heading(id) + row(position, generation, 'n'));
    }
    this.text(`trailer\n<<${trailer}>>\n`);
  }

  private tableStream(trailer: string, ownId: number, ownPosition: number): void {
    const entries = [...this.entries(), { id: ownId, position: ownPosition, generation: 0 }];
    const rows = Buffer.alloc(entries.length * STREAM_ROW_LENGTH);
    entries.forEach(({ position, generation }, index) => {
      const at = rows.writeUInt8(1, index * STREAM_ROW_LENGTH);
      rows.writeUInt16BE(generation, rows.writeUInt32BE(position, at));
    });
    const dict = dictOf({
      Type: 'XRef',
      Size: new PdfRef(ownId).id + 1,
      W: STREAM_FIELD_WIDTHS,
      Index: entries.flatMap(({ id }) => [id, 1]),
      Length: rows.length
    });
    this.object(new PdfRef(ownId), `<<${trailer}${serializeEntries(dict)}>>`, rows);
  }

  private flush(): void {
    this.parts.push(Buffer.from(this.pending, 'latin1'));
    this.pending = '';
  }
}
