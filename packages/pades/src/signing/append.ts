import { liesOnPage } from '@esign/domain';
import { annotationFace, PRINTED_AND_LOCKED } from '../appearance/annotation';
import { drawAppearance } from '../appearance/draw';
import type { VisibleAppearance } from '../appearance/draw';
import { place } from '../geometry';
import type { PageFrame } from '../geometry';
import { dictOf, PdfRef, PdfString } from '../syntax/objects';
import type { PdfStream, PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';
import { textString } from '../syntax/strings';
import { PdfWriter } from '../syntax/writer';
import type { Appearance, Revision, SignatureRequest } from '../types';
import { cadesSigner } from './cms';
import { continueHash } from './running-hash';
import { HIDDEN_SIGNATURE_PAGE, parseState, revisionOf } from './state';
import type { OpenList } from './state';

/** Room for `[0 a b c]` with ten digits to each number. */
const BYTE_RANGE_BLANK = ' '.repeat(36);

/**
 * Makes the revision that adds one field, its appearance and its signature. It works from the
 * state alone, so its cost does not depend on the file.
 */
export async function appendSignature(saved: string, request: SignatureRequest): Promise<Revision> {
  const state = parseState(saved);
  const { appearance } = request;
  const pageNumber = appearance.kind === 'hidden' ? HIDDEN_SIGNATURE_PAGE : appearance.box.page;
  const page = state.pages.find(({ number }) => number === pageNumber);
  if (!page) throw new RangeError(`Page ${pageNumber} was not among those prepared for signing`);

  const cades = cadesSigner(request.signer);
  const writer = new PdfWriter(state.size - state.lastSection.origin);
  const newRef = () => new PdfRef(state.nextId++);
  const addStream = (stream: PdfStream) => {
    const ref = newRef();
    writer.stream(ref, stream);
    return ref;
  };
  // The file so far may not end its last line.
  writer.text('\n');

  const signature = newRef();
  const contents = `<${'0'.repeat(2 * cades.maxLength)}>`;
  const byteRangeKey = '<</ByteRange ';
  const byteRangeAt =
    byteRangeKey.length +
    writer.object(
      signature,
      `${byteRangeKey}${BYTE_RANGE_BLANK}/Contents ${contents}${signatureEntries(request)}>>`
    );
  const holeStart = byteRangeAt + `${BYTE_RANGE_BLANK}/Contents `.length;
  const holeEnd = holeStart + contents.length;

  const field = newRef();
  const face = await widgetFace(request, page.frame, addStream);
  const fieldDict = dictOf({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    // The hash covers every name already in the file, so this one is new.
    T: new PdfString(`(${FIELD_NAMES[appearance.kind]}-${state.sha256.slice(0, 12)})`),
    V: signature,
    F: PRINTED_AND_LOCKED,
    P: refOf(page.annotations),
    ...face
  });
  writer.object(field, serialize(fieldDict));
  for (const list of [page.annotations, state.fields]) {
    list.before += `${serialize(field)} `;
    writer.object(refOf(list), list.before + list.after);
  }

  const { form, offset } = state.lastSection;
  const closed = writer.close(form, `${state.trailer}/Prev ${offset}`, state.nextId);
  const { bytes } = closed;
  const byteRange = [0, state.size + holeStart, state.size + holeEnd, bytes.length - holeEnd];
  bytes.write(serialize(byteRange), byteRangeAt, 'latin1');

  const signed = [bytes.subarray(0, holeStart), bytes.subarray(holeEnd)];
  const digest = (await continueHash(state.savedHash, ...signed)).sha256;
  const cms = await cades.sign(Buffer.from(digest, 'hex'));
  if (cms.length > cades.maxLength) throw new Error('The signature is too long for its key');
  bytes.write(Buffer.from(cms).toString('hex'), holeStart + 1, 'latin1');

  const whole = await continueHash(state.savedHash, bytes);
  return revisionOf(bytes, {
    ...state,
    size: state.size + bytes.length,
    sha256: whole.sha256,
    savedHash: whole.saved,
    lastSection: { ...state.lastSection, offset: closed.tableOffset },
    nextId: closed.nextId
  });
}

const FIELD_NAMES: Record<Appearance['kind'], string> = {
  person: 'Signature',
  hidden: 'Signature',
  stamp: 'Stamp',
  qr: 'Seal'
};

const refOf = ({ id, generation }: OpenList) => new PdfRef(id, generation);

function signatureEntries({ time, appearance, reason }: SignatureRequest): string {
  const digits = time.toISOString().slice(0, 19).replace(/\D/g, '');
  const entries = dictOf({
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    M: new PdfString(`(D:${digits}+00'00')`)
  });
  if ('name' in appearance) entries.set('Name', textString(appearance.name));
  if (reason) entries.set('Reason', textString(reason));
  return serializeEntries(entries);
}

async function widgetFace(
  { appearance, time }: SignatureRequest,
  frame: PageFrame,
  addStream: (stream: PdfStream) => PdfRef
): Promise<Record<string, PdfValue>> {
  if (appearance.kind === 'hidden') return { Rect: [0, 0, 0, 0] };
  const placement = place(frame, checkedBox(appearance));
  return annotationFace(await drawAppearance(appearance, time, placement), placement, addStream);
}

function checkedBox({ box }: VisibleAppearance) {
  if (!(box.w > 0 && box.h > 0 && liesOnPage(box))) {
    throw new RangeError(`The box ${JSON.stringify(box)} does not lie on its page`);
  }
  return box;
}
