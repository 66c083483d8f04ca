import type { Difference, DifferenceKind, Span, Strip } from '@esign/domain';
import { union, type Rect } from '../rect';
import type { Edit } from './edits';
import type { Fingerprint, Line } from './fingerprint';

// In pixels.
const PADDING = 3;
const WIDEST_JOINED_GAP = 45;
/** Anything thinner is shown with what is around it, or nobody could tell what it is. */
const THINNEST_STRIP = 20;

export interface Compared extends Fingerprint {
  id: string;
}

interface Passage {
  kind: DifferenceKind;
  own: Line[];
  was: Line[];
}

/** Joins neighbouring edits of one kind into strips. Every edited line is within one. */
export function differencesOf(
  edits: Edit[],
  reference: Compared,
  document: Compared
): Difference[] {
  const added = edits.flatMap(({ own, was }) => (was ? [] : [own]));
  const removed = edits.flatMap(({ own, was }) => (own ? [] : [was]));
  const extraPages = pagesMadeOf(added, document, reference);
  const missingPages = pagesMadeOf(removed, reference, document);
  const kindOf = (edit: Edit): DifferenceKind => {
    if (!edit.own) return missingPages.has(edit.was.page) ? 'missing_page' : 'removed';
    if (edit.was) return 'changed';
    return extraPages.has(edit.own.page) ? 'extra_page' : 'added';
  };

  const passages: Passage[] = [];
  for (const edit of edits) {
    const kind = kindOf(edit);
    let passage = passages.at(-1);
    if (
      passage?.kind !== kind ||
      !follows(edit.own, passage.own, document) ||
      !follows(edit.was, passage.was, reference)
    ) {
      passages.push((passage = { kind, own: [], was: [] }));
    }
    if (edit.own) passage.own.push(edit.own);
    if (edit.was) passage.was.push(edit.was);
  }

  return passages.map(({ kind, own, was }): Difference => {
    const strip = own.length > 0 ? stripOf(own, document) : stripOf(was, reference);
    if (kind === 'changed') {
      return {
        ...strip,
        kind,
        counterpart: stripOf(was, reference),
        mark: markOf(own, was, document)
      };
    }
    const isPage = kind === 'extra_page' || kind === 'missing_page';
    const whole = isPage && { y: 0, h: 1, ink: { x: 0, w: 1 } };
    return { ...strip, ...whole, kind, counterpart: null, mark: null };
  });
}

/** The pages that hold no other lines than these, in a document that is longer than the other. */
function pagesMadeOf(
  lines: (Line | undefined)[],
  document: Compared,
  other: Compared
): Set<number> {
  if (document.pages.length <= other.pages.length) return new Set();
  const edited = new Set(lines);
  const pages = new Set(document.lines.map(line => line.page));
  for (const line of document.lines) if (!edited.has(line)) pages.delete(line.page);
  return pages;
}

function follows(line: Line | undefined, passage: Line[], { lines }: Compared): boolean {
  const last = passage.at(-1);
  if (!line || !last || line === last) return true;
  const isNext = lines[lines.indexOf(last) + 1] === line;
  return isNext && line.page === last.page && line.top - last.bottom <= WIDEST_JOINED_GAP;
}

function stripOf(passage: Line[], { id, pages, lines }: Compared): Strip {
  const { page } = passage[0]!;
  const { width, height } = pages[page - 1]!;
  const rect = passage.reduce<Rect>(union, passage[0]!);
  const padding = Math.max(PADDING, (THINNEST_STRIP - (rect.bottom - rect.top)) / 2);
  const [top, bottom] = [Math.max(0, rect.top - padding), Math.min(height, rect.bottom + padding)];
  const { left, right } = lines
    .filter(line => line.page === page && line.bottom > top && line.top < bottom)
    .reduce(union, rect);
  return {
    documentId: id,
    page,
    y: top / height,
    h: (bottom - top) / height,
    aspect: height / width,
    ink: spanOf(left, right, width),
    text: [...new Set(passage)].flatMap(line => line.text || []).join('\n')
  };
}

/** From the first word that the other line lacks to the last. */
function markOf(own: Line[], was: Line[], { pages }: Compared): Span {
  const lacking = (line: Line, other: Line) =>
    line.pieces.filter(
      ({ left, hash }) => !other.pieces.some(each => each.left === left && each.hash === hash)
    );
  const pieces = own.flatMap((line, index): Pick<Rect, 'left' | 'right'>[] => {
    const differing = [...lacking(line, was[index]!), ...lacking(was[index]!, line)];
    return differing.length > 0 ? differing : [line];
  });
  const left = Math.min(...pieces.map(piece => piece.left));
  const right = Math.max(...pieces.map(piece => piece.right));
  return spanOf(left, right, pages[own[0]!.page - 1]!.width);
}

function spanOf(left: number, right: number, width: number): Span {
  const x = Math.max(0, Math.min(left, width) - PADDING) / width;
  return { x, w: Math.min(1, (right + PADDING) / width) - x };
}
