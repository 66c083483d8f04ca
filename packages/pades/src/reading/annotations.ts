import type { Box } from '@esign/domain';
import { displayedArea, intersection, type Rect } from '../geometry';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { readRect } from './pages';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';

const MAX_FIELD_DEPTH = 32;
const HIDDEN_OR_NOT_VIEWED = 2 | 32;

export const dictsIn = (file: PdfFile, list: PdfValue | undefined) =>
  file.array(list).flatMap(item => file.dict(item) ?? []);

/** An entry of a field, or else of the nearest of its parents that has one. */
export function inherited(file: PdfFile, field: PdfDict, key: string): PdfValue {
  let node: PdfDict | undefined = field;
  for (let depth = 0; node && !node.has(key) && depth < MAX_FIELD_DEPTH; depth++) {
    node = file.dict(node.get('Parent'));
  }
  return file.resolve(node?.get(key));
}

export const isShown = (file: PdfFile, annotation: PdfDict) =>
  !((file.number(annotation.get('F')) ?? 0) & HIDDEN_OR_NOT_VIEWED);

/** Where the rectangles that `rectsOf` finds on each page show. */
export function boxesOf(
  file: PdfFile,
  pages: Page[],
  rectsOf: (page: PdfDict) => (PdfValue | undefined)[]
): Box[] {
  return pages.flatMap(({ dict, frame }, index) =>
    rectsOf(dict).flatMap(value => {
      const rect = readRect(file, value);
      const area = rect && displayedArea(frame, rect);
      return area ? [{ page: index + 1, ...area }] : [];
    })
  );
}

/** The rectangles of those of a page's annotations that show, and that `matches` picks. */
export const shownRects = (
  file: PdfFile,
  page: PdfDict,
  matches: (annotation: PdfDict) => boolean
) =>
  dictsIn(file, page.get('Annots'))
    .filter(annotation => matches(annotation) && isShown(file, annotation))
    .map(annotation => annotation.get('Rect'));

/** Whether one of the annotations lies over what the page itself draws in that rectangle. */
export function commentCovers(
  file: PdfFile,
  annotations: PdfValue | undefined,
  rect: Rect
): boolean {
  return dictsIn(file, annotations).some(annotation => {
    const other = annotation.get('Subtype') !== 'Link' && readRect(file, annotation.get('Rect'));
    return other && intersection(rect, other);
  });
}
