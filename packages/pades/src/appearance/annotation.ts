import type { Placement } from '../geometry';
import { dictOf, PdfStream } from '../syntax/objects';
import type { PdfRef, PdfValue } from '../syntax/objects';
import type { Drawing } from './drawing';

type AddStream = (stream: PdfStream) => PdfRef;

export const PRINTED_AND_LOCKED = 4 | 128;

const FORM = { Type: 'XObject', Subtype: 'Form' };
const EMPTY_FORM = new PdfStream(
  dictOf({ ...FORM, BBox: [0, 0, 0, 0], Resources: dictOf({}) }),
  new Uint8Array()
);

/** The drawing as a form XObject that brings all that it needs. */
export function formOf(drawing: Drawing, addStream: AddStream, turn = [1, 0, 0, 1]): PdfRef {
  const form = dictOf({
    ...FORM,
    BBox: [0, 0, drawing.width, drawing.height],
    Matrix: [...turn, 0, 0],
    Resources: drawing.resources(addStream)
  });
  return addStream(new PdfStream(form, Buffer.from(drawing.content, 'latin1')));
}

/** The entries that make an annotation show a drawing, upright, in its place. */
export function annotationFace(
  drawing: Drawing,
  { rect, matrix }: Placement,
  addStream: AddStream
): Record<string, PdfValue> {
  // Viewers fit the turned form to Rect, so only the turn matters here.
  const turn = matrix.slice(0, 4).map(Math.sign);
  return { Rect: rect, AP: dictOf({ N: formOf(drawing, addStream, turn) }) };
}

/**
 * PDF/A-1 asks every field for an appearance, even one that takes no room. Other files get none:
 * pyHanko counts a document timestamp that has one as form filling.
 */
export function hiddenFace(isPdfA: boolean, addStream: AddStream): Record<string, PdfValue> {
  return { Rect: [0, 0, 0, 0], ...(isPdfA && { AP: dictOf({ N: addStream(EMPTY_FORM) }) }) };
}
