import { annotationFace, hiddenFace, PRINTED_AND_LOCKED } from '../appearance/annotation';
import type { Mark } from '../appearance/marks';
import { place } from '../geometry';
import { dictOf, PdfRef, PdfString } from '../syntax/objects';
import type { PdfStream, PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';
import { PdfWriter } from '../syntax/writer';
import type { Revision } from '../types';
import type { CopiedObject } from './restated-appearances';
import { refOf } from './open-list';
import { continueHash } from './running-hash';
import { addToStore } from './security-store';
import type { ValidationData } from './security-store';
import { HIDDEN_SIGNATURE_PAGE, parseState, revisionOf } from './state';
import type { ValueMaker } from './timestamp';

/** Room for `[0 a b c]` with ten digits to each number. */
const BYTE_RANGE_BLANK = ' '.repeat(36);

interface SignedField {
  mark: Mark;
  fieldEntries?: Record<string, PdfValue>;
  copies?: CopiedObject[];
  signatureEntries: Record<string, PdfValue>;
  maker: ValueMaker;
  validationData: ValidationData;
}

/**
 * A run of incremental updates, each of which adds one signed field. It works from the state alone,
 * so its cost does not depend on the file.
 */
export class Updates {
  readonly state;
  private readonly written: Buffer[] = [];
  /** Initials on every page share one copy of their letters. */
  private readonly streams = new Map<PdfStream, PdfRef>();

  constructor(savedState: string) {
    this.state = parseState(savedState);
  }

  async add(field: SignedField): Promise<void> {
    const { state } = this;
    const writer = new PdfWriter(state.size - state.lastSection.origin);
    // The file so far may not end its last line.
    writer.text('\n');
    const signature = this.newRef();
    this.writeValidationData(writer, field.validationData);
    for (const { ref, text, data } of field.copies ?? []) {
      writer.object(refOf(ref), text, data === undefined ? undefined : Buffer.from(data, 'base64'));
    }
    await this.writeField(writer, field, signature);

    const entries = dictOf({ Filter: 'Adobe.PPKLite', ...field.signatureEntries });
    const start = `<<${serializeEntries(entries)}/ByteRange `;
    const middle = `${BYTE_RANGE_BLANK}/Contents `;
    const hole = `<${'0'.repeat(2 * field.maker.longest.length)}>`;
    const byteRangeAt = writer.object(signature, `${start}${middle}${hole}>>`) + start.length;
    const holeStart = byteRangeAt + middle.length;
    const holeEnd = holeStart + hole.length;

    const { form, offset } = state.lastSection;
    const closed = writer.close(form, `${state.trailer}/Prev ${offset}`, state.nextId);
    const { bytes } = closed;
    const byteRange = [0, state.size + holeStart, state.size + holeEnd, bytes.length - holeEnd];
    bytes.write(serialize(byteRange), byteRangeAt, 'latin1');

    const upToHole = await continueHash(state.savedHash, bytes.subarray(0, holeStart));
    const signed = await continueHash(upToHole.saved, bytes.subarray(holeEnd));
    const value = await field.maker.valueFor(Buffer.from(signed.sha256, 'hex'));
    if (value.length > field.maker.longest.length) {
      throw new Error('The signature is too long for its key');
    }
    bytes.write(value.toString('hex'), holeStart + 1, 'latin1');

    const whole = await continueHash(upToHole.saved, bytes.subarray(holeStart));
    state.size += bytes.length;
    state.sha256 = whole.sha256;
    state.savedHash = whole.saved;
    state.lastSection = { ...state.lastSection, offset: closed.tableOffset };
    state.nextId = closed.nextId;
    this.written.push(bytes);
  }

  close(): Revision {
    return revisionOf(Buffer.concat(this.written), this.state);
  }

  private writeValidationData(writer: PdfWriter, data: ValidationData): void {
    const { store, root, pendingCatalog } = this.state;
    const text = addToStore(store, data, stream => this.addStream(writer, stream));
    if (text) writer.object(refOf(store.ref), text);
    if (pendingCatalog) writer.object(refOf(root), pendingCatalog);
    this.state.pendingCatalog = undefined;
  }

  private async writeField(writer: PdfWriter, { mark, fieldEntries }: SignedField, value: PdfRef) {
    const pageNumber = mark.face?.box.page ?? HIDDEN_SIGNATURE_PAGE;
    const page = this.state.pages.find(({ number }) => number === pageNumber);
    if (!page) throw new RangeError(`Page ${pageNumber} was not among those prepared for signing`);

    const addStream = (stream: PdfStream) => this.addStream(writer, stream);
    const placement = mark.face && place(page.frame, mark.face.box);
    const drawing = placement && (await mark.face?.draw(placement));
    const field = dictOf({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      // The hash covers every name already in the file, so this one is new.
      T: new PdfString(`(${this.state.namePrefix}${mark.name}-${this.state.sha256.slice(0, 12)})`),
      V: value,
      F: PRINTED_AND_LOCKED,
      P: refOf(page.annotations),
      ...(drawing
        ? annotationFace(drawing, placement, addStream)
        : hiddenFace(this.state.isPdfA, addStream)),
      ...fieldEntries
    });
    const ref = this.newRef();
    writer.object(ref, serialize(field));
    for (const list of [page.annotations, this.state.fields]) {
      list.before += `${serialize(ref)} `;
      writer.object(refOf(list), list.before + list.after);
    }
  }

  private newRef(): PdfRef {
    return new PdfRef(this.state.nextId++);
  }

  private addStream(writer: PdfWriter, stream: PdfStream): PdfRef {
    const known = this.streams.get(stream);
    if (known) return known;
    const ref = this.newRef();
    writer.stream(ref, stream);
    this.streams.set(stream, ref);
    return ref;
  }
}
