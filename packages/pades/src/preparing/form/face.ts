import type { Rect } from '../../geometry';
import { readRect } from '../../reading/pages';
import { Refused } from '../../reading/refusal';
import { PdfString } from '../../syntax/objects';
import type { PdfStream } from '../../syntax/objects';
import { stringBytes } from '../../syntax/strings';
import { decodeContent } from '../page-content';
import { drawFace } from './draw-face';
import type { Widget } from './widget';

const STRINGS = /\((?:\\.|[^\\()])*\)|<[\da-f]+>/gis;

/**
 * What a viewer shows for a widget: the appearance that the file has for it or, where there is none
 * or the file asks for them to be redrawn, one that is drawn from its value.
 */
export async function faceOf(widget: Widget, rect: Rect): Promise<PdfStream | undefined> {
  const { file, dict } = widget;
  const normal = file.dict(dict.get('AP'))?.get('N');
  const own = file.stream(normal) ?? file.stream(file.dict(normal)?.get(widget.state));
  // One with no box is a placeholder, as mPDF writes.
  const kept = readRect(file, own?.dict.get('BBox')) && own;
  if (file.resolve(normal) !== null && widget.get('NeedAppearances') !== true) return kept;

  const keptWords = kept ? wordsIn(widget, kept) : '';
  if (kept && isUpToDate(widget, keptWords)) return kept;
  const drawn = await drawFace(widget, rect);
  if (drawn || keptWords) return drawn ?? kept;
  throw new Refused('pdf_form_undrawable', 'A value has letters that no font at hand has');
}

function isUpToDate(widget: Widget, words: string): boolean {
  if (widget.kind !== 'text') return widget.kind !== 'list';
  // Only the field's own script knows how to turn 1500000 into Rp 1.500.000.
  const isFormatted = widget.file.dict(widget.get('AA'))?.has('F');
  return words === widget.text.replace(/\s/g, '') || Boolean(isFormatted && words);
}

/** The bytes of all its strings, which in a Latin font are the words that it shows. */
function wordsIn({ file }: Widget, face: PdfStream): string {
  const strings = decodeContent(file, [face])?.toString('latin1').match(STRINGS) ?? [];
  const bytes = Buffer.concat(strings.map(spelling => stringBytes(new PdfString(spelling))));
  return bytes.toString('latin1').replace(/\s/g, '');
}
