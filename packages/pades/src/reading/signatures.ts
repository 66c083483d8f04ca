import type { Box } from '@esign/domain';
import { displayedArea } from '../geometry';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { readRect } from './pages';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';
import { Refused } from './refusal';

/** A page's list of the places where we drew a QR, so that a second sending keeps clear of them. */
export const QR_RECTS_KEY = 'XXeSignQrRects';

const MAX_FIELD_DEPTH = 32;
const HIDDEN_ANNOTATION = 2;

/** Finds the signatures a file has, and refuses it if one of them forbids adding another. */
export function readSignatures(file: PdfFile, pages: Page[]) {
  if (file.dict(file.dict(file.catalog.get('Perms'))?.get('DocMDP'))) {
    throw new Refused('pdf_certified', 'The catalog has DocMDP');
  }
  let signed = false;
  const isSigned = (field: PdfDict) => {
    const signature = file.dict(inherited(file, field, 'V'));
    if (!signature?.has('ByteRange')) return false;
    refuseIfLocking(file, field, signature);
    signed = true;
    return true;
  };

  const fields = new Set(dicts(file, file.dict(file.catalog.get('AcroForm'))?.get('Fields')));
  for (const field of fields) {
    isSigned(field);
    for (const kid of dicts(file, field.get('Kids'))) fields.add(kid);
  }

  const takenAreas = pages.flatMap(({ dict, frame }, index): Box[] => {
    const widgets = dicts(file, dict.get('Annots')).filter(
      annotation =>
        isSigned(annotation) && !((file.number(annotation.get('F')) ?? 0) & HIDDEN_ANNOTATION)
    );
    const rects = widgets.map(widget => widget.get('Rect'));
    return [...rects, ...file.array(dict.get(QR_RECTS_KEY))].flatMap(value => {
      const rect = readRect(file, value);
      const area = rect && displayedArea(frame, rect);
      return area ? [{ page: index + 1, ...area }] : [];
    });
  });
  return { signed, takenAreas };
}

const dicts = (file: PdfFile, list: PdfValue | undefined) =>
  file.array(list).flatMap(item => file.dict(item) ?? []);

function inherited(file: PdfFile, field: PdfDict, key: string): PdfValue | undefined {
  let node: PdfDict | undefined = field;
  for (let depth = 0; node && !node.has(key) && depth < MAX_FIELD_DEPTH; depth++) {
    node = file.dict(node.get('Parent'));
  }
  return node?.get(key);
}

function refuseIfLocking(file: PdfFile, field: PdfDict, signature: PdfDict): void {
  const locks = [file.dict(field.get('Lock'))];
  for (const reference of dicts(file, signature.get('Reference'))) {
    const method = file.resolve(reference.get('TransformMethod'));
    if (method === 'DocMDP') throw new Refused('pdf_certified', 'A signature has DocMDP');
    if (method === 'FieldMDP') locks.push(file.dict(reference.get('TransformParams')));
  }
  // A lock on named fields leaves room for new ones. Any other covers those too.
  for (const lock of locks) {
    const action = file.resolve(lock?.get('Action'));
    if (lock?.has('P') || action === 'All' || action === 'Exclude') {
      throw new Refused('pdf_certified', 'A signature locks the document');
    }
  }
}
