import { intersection, rectBetween } from '../geometry';
import type { PageFrame, Rect, Rotation } from '../geometry';
import { Malformed } from '../syntax/malformed';
import { PdfRef } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import type { PdfFile } from './pdf-file';
import { Refused } from './refusal';

const INHERITABLE = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const MAX_TREE_DEPTH = 1000;
/** What viewers show for a page that gives no usable size. */
const US_LETTER: Rect = [0, 0, 612, 792];
const MAX_COORDINATE = 1e9;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

export interface Page {
  /** Absent where the page cannot be updated by itself: it is inline, or listed a second time. */
  ref: PdfRef | undefined;
  dict: PdfDict;
  /** The inheritable entries in force, its own included. */
  attributes: PdfDict;
  media: Rect;
  frame: PageFrame;
}

export function readPages(file: PdfFile, maxPages = Infinity): Page[] {
  const pages: Page[] = [];
  const seen = new Set<PdfDict>();
  const declared = file.number(file.dict(file.catalog.get('Pages'))?.get('Count'));

  const visit = (node: PdfValue | undefined, inherited: PdfDict, depth: number) => {
    const dict = file.dict(node);
    if (!dict) throw new Malformed('A page is missing');
    const repeated = seen.has(dict);
    seen.add(dict);
    const attributes = new Map(inherited);
    for (const key of INHERITABLE) {
      if (file.resolve(dict.get(key)) !== null) attributes.set(key, dict.get(key) ?? null);
    }

    const type = file.resolve(dict.get('Type'));
    if (type === 'Pages' || (type !== 'Page' && dict.has('Kids'))) {
      if (repeated || depth > MAX_TREE_DEPTH) throw new Malformed('The page tree has a loop');
      for (const kid of file.array(dict.get('Kids'))) visit(kid, attributes, depth + 1);
      return;
    }
    if (type !== 'Page' && !dict.has('Contents')) throw new Malformed('A page is unreadable');
    if (pages.length === maxPages) throw new Refused('too_many_pages', `Over ${maxPages} pages`);
    const ref = node instanceof PdfRef && !repeated && depth > 0 ? node : undefined;
    pages.push({ ref, dict, attributes, ...readGeometry(file, dict, attributes) });
  };
  visit(file.catalog.get('Pages'), new Map(), 0);

  // Viewers disagree on which to believe, so two signers could be shown different documents.
  if (pages.length === 0 || pages.length !== (declared ?? pages.length)) {
    throw new Malformed(`The file declares ${declared} pages and has ${pages.length}`);
  }
  return pages;
}

export function pageNumbered<T>(pages: T[], number: number): T {
  const page = pages[number - 1];
  if (!page) throw new RangeError(`There is no page ${number} in a file of ${pages.length}`);
  return page;
}

/** One page of a file as we write it, whose tree is one list of pages that inherit nothing. */
export function readFlatPage(file: PdfFile, number: number): Page {
  const ref = pageNumbered(file.array(file.dict(file.catalog.get('Pages'))?.get('Kids')), number);
  const dict = file.dict(ref);
  if (!(ref instanceof PdfRef && dict)) throw new Malformed('A page is missing');
  return { ref, dict, attributes: dict, ...readGeometry(file, dict, dict) };
}

/** A rectangle with some area, whichever two opposite corners it is given by. */
export function readRect(file: PdfFile, value: PdfValue | undefined): Rect | undefined {
  const [x1 = NaN, y1 = NaN, x2 = NaN, y2 = NaN] = file.array(value).map(item => file.number(item));
  const rect = rectBetween([x1, y1], [x2, y2]);
  const inRange = rect.every(coordinate => Math.abs(coordinate) < MAX_COORDINATE);
  return inRange && rect[0] < rect[2] && rect[1] < rect[3] ? rect : undefined;
}

function readGeometry(file: PdfFile, page: PdfDict, attributes: PdfDict) {
  const media = readRect(file, attributes.get('MediaBox')) ?? US_LETTER;
  const crop = readRect(file, attributes.get('CropBox'));
  const degrees = (((file.number(attributes.get('Rotate')) ?? 0) % 360) + 360) % 360;
  const userUnit = file.number(page.get('UserUnit')) ?? 1;
  const frame: PageFrame = {
    visible: (crop && intersection(crop, media)) ?? media,
    rotation: ROTATIONS.find(rotation => rotation === degrees) ?? 0,
    userUnit: userUnit > 0 ? userUnit : 1
  };
  return { media, frame };
}
