import { PRINTED_AND_LOCKED } from '../../appearance/annotation';
import type { Rect } from '../../geometry';
import { commentCovers, isShown } from '../../reading/annotations';
import { readRect } from '../../reading/pages';
import type { Page } from '../../reading/pages';
import type { PdfFile } from '../../reading/pdf-file';
import { dictOf, PdfStream } from '../../syntax/objects';
import type { PdfDict, PdfRef, PdfValue } from '../../syntax/objects';
import { drawOnPage, type PlacedForm } from '../page-content';
import { faceOf } from './face';
import { fitFace } from './fit-face';
import { drawTypedComment } from './typed-comment';
import { Widget } from './widget';

const SIGNED_AND_APPEND_ONLY = 3;

/** What a widget showed, as a form that a page can draw. */
interface Picture extends PlacedForm {
  form: PdfStream;
  rect: Rect;
}

/** A widget, and the object that takes its place. */
type Successor = [PdfRef, PdfStream];

/**
 * Draws every field into its page as viewers show it, and leaves an empty form for the signatures
 * to join. No value can then be changed unnoticed, or look different in another viewer.
 */
export async function flattenForm(file: PdfFile, pages: Page[]): Promise<void> {
  const form = file.dict(file.catalog.get('AcroForm')) ?? new Map();
  const successors: Successor[] = [];
  for (const page of pages) await flattenPage(file, form, page, successors);
  // A tagged file's reading order then leads to the pictures. Done last, as pages can share a widget.
  for (const [ref, successor] of successors) file.replace(ref, successor);

  // A form's scripts would fail on opening, for want of its fields.
  if (successors.length > 0) file.dict(file.catalog.get('Names'))?.delete('JavaScript');
  file.catalog.set('AcroForm', file.add(dictOf({ Fields: [], SigFlags: SIGNED_AND_APPEND_ONLY })));
}

async function flattenPage(file: PdfFile, form: PdfDict, page: Page, successors: Successor[]) {
  const annotations: PdfValue[] = [];
  const inPage: Picture[] = [];
  const onTop = new Set<Picture>();
  function putOnTop(picture: Picture) {
    if (!onTop.has(picture)) annotations.push(file.add(asStamp(picture)));
    onTop.add(picture);
  }

  for (const item of file.array(page.dict.get('Annots'))) {
    const dict = file.dict(item);
    const subtype = file.resolve(dict?.get('Subtype'));
    if (dict && subtype === 'FreeText') await drawTypedComment(file, dict, form);
    if (!dict || subtype !== 'Widget') {
      annotations.push(item);
      continue;
    }
    const ref = file.indirect(item);
    const picture = await pictureOf(new Widget(file, dict, form), ref, page);
    successors.push([ref, picture?.form ?? blankForm()]);
    if (!picture) continue;
    inPage.push(picture);
    // A comment that lay under the field would now hide it.
    if (commentCovers(file, annotations, picture.rect)) putOnTop(picture);
  }
  if (inPage.length > 0 && !drawOnPage(file, page.dict, inPage)) inPage.forEach(putOnTop);
  if (page.dict.has('Annots')) page.dict.set('Annots', annotations);
}

const blankForm = () =>
  new PdfStream(
    dictOf({ Subtype: 'Form', BBox: [0, 0, 0, 0], Resources: new Map() }),
    new Uint8Array()
  );

async function pictureOf(widget: Widget, ref: PdfRef, page: Page): Promise<Picture | undefined> {
  const { file, dict } = widget;
  const rect = isShown(file, dict) && readRect(file, dict.get('Rect'));
  const face = rect && (await faceOf(widget, rect));
  const matrix = face && fitFace(widget, face, rect, page.frame.rotation);
  if (!matrix) return undefined;

  const entries = new Map(face.dict).set('Type', 'XObject').set('Subtype', 'Form');
  if (!file.dict(entries.get('Resources'))) entries.set('Resources', widget.get('DR') ?? new Map());
  for (const [key, value] of dict)
    if (key === 'OC' || key === 'StructParent') entries.set(key, value);
  return { ref, form: new PdfStream(entries, face.data), rect, matrix };
}

const asStamp = ({ ref, rect }: Picture) =>
  dictOf({
    Type: 'Annot',
    Subtype: 'Stamp',
    F: PRINTED_AND_LOCKED,
    Rect: rect,
    AP: dictOf({ N: ref })
  });
