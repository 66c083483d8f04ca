import type { Placement } from '../geometry';
import { dictOf, PdfStream } from '../syntax/objects';
import type { PdfRef, PdfValue } from '../syntax/objects';
import type { Drawing } from './drawing';

export const PRINTED_AND_LOCKED = 4 | 128;

/** The entries that make an annotation show a drawing, upright, in its place. */
export function annotationFace(
  drawing: Drawing,
  { rect, matrix }: Placement,
  addStream: (stream: PdfStream) => PdfRef
): Record<string, PdfValue> {
  const form = dictOf({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, drawing.width, drawing.height],
    // Viewers fit the turned form to Rect, so only the turn matters here.
    Matrix: [...matrix.slice(0, 4).map(Math.sign), 0, 0],
    Resources: drawing.resources(addStream)
  });
  const normal = addStream(new PdfStream(form, Buffer.from(drawing.content, 'latin1')));
  return { Rect: rect, AP: dictOf({ N: normal }) };
}
