import { overlaps, type Box } from '@esign/domain';
import type { DocumentChange } from '../drafts/draft';
import { carriedOver, nearestFree, resizedBy, resizeUntilBlocked, stepped } from './geometry';
import { marksOf, type Mark } from './marks';
import { startOnPage, type Paper } from './starting-places';

/** Works out a mark's next box. Nothing leaves it where it is. */
export type Adjustment = (mark: Mark, paper: Paper) => Box | null | undefined;

/** Puts a mark where the sender wants it. It covers an earlier signature only for want of room. */
export const adjusted =
  (id: string, adjust: Adjustment): DocumentChange =>
  (document, draft) => {
    const marks = marksOf(document, draft);
    const mark = marks.find(candidate => candidate.id === id);
    if (!mark) return document;
    const { pages, takenAreas, uploadId } = document.file;
    const others = marks.flatMap(other => (other !== mark && other.box) || []);
    const coversEarlier = (box: Box) => takenAreas.some(area => overlaps(box, area));
    const avoided = mark.box && coversEarlier(mark.box) ? [] : takenAreas;
    const box =
      adjust(mark, { pages, taken: [...avoided, ...others] }) ??
      adjust(mark, { pages, taken: others });
    if (!box) return document;
    // The server's last word stands until its next, so that a warning does not flicker with each nudge.
    const hidesContent = coversEarlier(box) || (Boolean(uploadId) && mark.hidesContent);
    const placing = { box, by: 'sender', hidesContent } as const;
    return {
      ...document,
      places: { ...document.places, [id]: placing },
      showing: { page: box.page }
    };
  };

export const droppedAt =
  (wanted: Box): Adjustment =>
  (_, { pages, taken }) => {
    const size = pages[wanted.page - 1];
    return size && nearestFree(wanted, taken, size);
  };

export const stretchedTo =
  (wanted: Box): Adjustment =>
  ({ box }, { taken }) =>
    box && resizeUntilBlocked(box, wanted, taken);

/** By fractions of the page's width and height. */
export const nudgedBy =
  (dx: number, dy: number): Adjustment =>
  ({ box }, { taken }) =>
    box && stepped(box, dx, dy, taken);

/** A box that cannot grow where it lies, against an edge or a neighbour, shifts to make room. */
export const scaledBy =
  (factor: number): Adjustment =>
  ({ box }, { pages, taken }) => {
    const size = box && pages[box.page - 1];
    if (!box || !size) return undefined;
    const { w, h } = resizedBy(
      { ...box, x: 0, y: 0 },
      box.w * (factor - 1),
      box.h * (factor - 1),
      size
    );
    return nearestFree({ ...box, w, h }, taken, size);
  };

export const broughtToPage =
  (page: number): Adjustment =>
  ({ kind, box }, { pages, taken }) => {
    const [from, to] = [box && pages[box.page - 1], pages[page - 1]];
    if (!to) return undefined;
    return box && from
      ? nearestFree(carriedOver(kind, box, from, to, page), taken, to)
      : startOnPage(kind, page, to, taken);
  };
