import { dictOf, PdfRef } from './objects';
import type { PdfStream, TableForm } from './objects';
import { serialize, serializeEntries } from './serialize';

interface Written {
  ref: PdfRef;
  offset: number;
}

const STREAM_FIELD_WIDTHS = [1, 4, 2];
const STREAM_ROW_LENGTH = 7;
const MAX_PENDING = 8192;

/** Writes a run of objects and the cross-reference section that closes it. */
export class PdfWriter {
  private readonly parts: Uint8Array[] = [];
  private readonly written: Written[] = [];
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
    this.written.push({ ref, offset: this.origin + this.length });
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
    this.written.sort((one, other) => one.ref.id - other.ref.id);
    if (form === 'table') this.table(`${trailer}/Size ${nextId}`);
    else this.tableStream(trailer, { ref: new PdfRef(nextId++), offset });
    this.text(`startxref\n${offset}\n%%EOF\n`);
    this.flush();
    return { bytes: Buffer.concat(this.parts), tableOffset: offset, nextId };
  }

  private table(trailer: string): void {
    const row = (offset: number, generation: number, use: string) =>
      `${String(offset).padStart(10, '0')} ${String(generation).padStart(5, '0')} ${use} \n`;
    const runs = [{ first: 0, rows: [row(0, 65535, 'f')] }];
    for (const { ref, offset } of this.written) {
      const run = runs.at(-1);
      const line = row(offset, ref.generation, 'n');
      if (run && run.first + run.rows.length === ref.id) run.rows.push(line);
      else runs.push({ first: ref.id, rows: [line] });
    }
    const sections = runs.map(({ first, rows }) => `${first} ${rows.length}\n${rows.join('')}`);
    this.text(`xref\n${sections.join('')}trailer\n<<${trailer}>>\n`);
  }

  private tableStream(trailer: string, itself: Written): void {
    const entries = [...this.written, itself];
    const rows = Buffer.alloc(entries.length * STREAM_ROW_LENGTH);
    entries.forEach(({ ref, offset }, index) => {
      const at = rows.writeUInt8(1, index * STREAM_ROW_LENGTH);
      rows.writeUInt16BE(ref.generation, rows.writeUInt32BE(offset, at));
    });
    const dict = dictOf({
      Type: 'XRef',
      Size: itself.ref.id + 1,
      W: STREAM_FIELD_WIDTHS,
      Index: entries.flatMap(({ ref }) => [ref.id, 1]),
      Length: rows.length
    });
    this.object(itself.ref, `<<${trailer}${serializeEntries(dict)}>>`, rows);
  }

  private flush(): void {
    this.parts.push(Buffer.from(this.pending, 'latin1'));
    this.pending = '';
  }
}
