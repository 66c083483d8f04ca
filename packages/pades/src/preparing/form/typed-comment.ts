import { readRect } from '../../reading/pages';
import type { PdfFile } from '../../reading/pdf-file';
import { Refused } from '../../reading/refusal';
import { dictOf } from '../../syntax/objects';
import type { PdfDict } from '../../syntax/objects';
import { drawFace } from './draw-face';
import { flagOf, Widget } from './widget';

/**
 * Gives an appearance to text that was typed on the page without one. Some viewers make one up from
 * the form's fonts, and others show nothing.
 */
export async function drawTypedComment(file: PdfFile, comment: PdfDict, form: PdfDict) {
  const rect = readRect(file, comment.get('Rect'));
  if (!rect || file.dict(comment.get('AP'))?.has('N')) return;
  const asField = new Map(comment)
    .set('FT', 'Tx')
    .set('Ff', flagOf('multiline'))
    .set('V', comment.get('Contents') ?? null)
    .set('MK', dictOf({ BG: comment.get('C') ?? null, R: comment.get('Rotate') ?? null }));
  const widget = new Widget(file, asField, form);
  const face = await drawFace(widget, rect);
  if (!face)
    throw new Refused('pdf_form_undrawable', 'A comment has letters that no font at hand has');
  if (widget.text) comment.set('AP', dictOf({ N: file.add(face) }));
}
