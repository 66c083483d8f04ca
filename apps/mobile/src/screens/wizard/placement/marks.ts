import { LIMITS, squareSize, type Box, type SquareKind } from '@esign/domain';
import type { Draft } from '../drafts/draft';
import {
  carriedOver,
  isFree,
  nearestFree,
  resizedBy,
  resizeUntilBlocked,
  stepped
} from './geometry';
import { startQr, startSignature, startStamp, type Paper } from './starting-places';

/** Something that the sender has put on a page. */
export interface Mark {
  id: string;
  kind: 'signature' | SquareKind;
  /** The place among the draft's signers, or among its stamps. */
  position: number;
  box: Box;
}

const QR_ID = 'qr';
export const stampId = (position: number) => `stamp-${position}`;

export function marksOf({ signers, stamps, qr }: Draft): Mark[] {
  return [
    ...signers.flatMap(({ id, box }, position): Mark[] =>
      box ? [{ id, kind: 'signature', position, box }] : []
    ),
    ...stamps.map((box, position): Mark => ({
      id: stampId(position),
      kind: 'stamp',
      position,
      box
    })),
    ...(qr ? [{ id: QR_ID, kind: 'qr', position: 0, box: qr } as const] : [])
  ];
}

/** The pages, and all that is in the way on them apart from one mark. */
function paperOf(draft: Draft, exceptId?: string): Paper {
  const others = marksOf(draft).filter(mark => mark.id !== exceptId);
  return {
    pages: draft.file?.pages ?? [],
    taken: [...(draft.file?.takenAreas ?? []), ...others.map(mark => mark.box)]
  };
}

function withBox(draft: Draft, id: string, box: Box): Draft {
  return {
    ...draft,
    signers: draft.signers.map(signer => (signer.id === id ? { ...signer, box } : signer)),
    stamps: draft.stamps.map((stamp, position) => (stampId(position) === id ? box : stamp)),
    qr: id === QR_ID ? box : draft.qr
  };
}

/** Works out a mark's next box. Undefined leaves it where it is. */
export type Adjustment = (mark: Mark, paper: Paper) => Box | undefined;

export function adjusted(draft: Draft, id: string, adjust: Adjustment): Draft {
  const mark = marksOf(draft).find(candidate => candidate.id === id);
  const box = mark && adjust(mark, paperOf(draft, id));
  return box ? withBox(draft, id, box) : draft;
}

export const droppedAt =
  (wanted: Box): Adjustment =>
  (_, { pages, taken }) => {
    const size = pages[wanted.page - 1];
    return size && nearestFree(wanted, taken, size);
  };

export const stretchedTo =
  (wanted: Box): Adjustment =>
  ({ box }, { taken }) =>
    resizeUntilBlocked(box, wanted, taken);

/** By fractions of the page's width and height. */
export const nudgedBy =
  (dx: number, dy: number): Adjustment =>
  ({ box }, { taken }) =>
    stepped(box, dx, dy, taken);

/** A box that cannot grow where it lies, against an edge or a neighbour, shifts to make room. */
export const scaledBy =
  (factor: number): Adjustment =>
  ({ box }, { pages, taken }) => {
    const size = pages[box.page - 1];
    if (!size) return undefined;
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
    const [from, to] = [pages[box.page - 1], pages[page - 1]];
    if (!from || !to) return undefined;
    const carried = carriedOver(box, from, to, page);
    return nearestFree(
      kind === 'signature' ? carried : { ...carried, ...squareSize(kind, to) },
      taken,
      to
    );
  };

/** Gives the QR code and each visible signer a place if they have none. */
export function withStartingPlaces(draft: Draft): Draft {
  let placed = draft.qr ? draft : { ...draft, qr: startQr(paperOf(draft)) ?? null };
  for (const signer of draft.signers) {
    const box = !signer.hidden && !signer.box && startSignature(paperOf(placed));
    if (box) placed = withBox(placed, signer.id, box);
  }
  return placed;
}

export function withStamp(draft: Draft, page: number): Draft {
  if (draft.stamps.length >= LIMITS.stamps) return draft;
  const signatures = draft.signers.flatMap(({ box }) => box ?? []);
  const box = startStamp(paperOf(draft), page, signatures);
  return box ? { ...draft, stamps: [...draft.stamps, box] } : draft;
}

export function withoutStamp(draft: Draft, position: number): Draft {
  return { ...draft, stamps: draft.stamps.filter((_, index) => index !== position) };
}

/** A corrected file with the same pages keeps its marks. Any other has them placed afresh. */
export function withFile(draft: Draft, file: NonNullable<Draft['file']>): Draft {
  const stillFit =
    JSON.stringify(draft.file?.pages) === JSON.stringify(file.pages) &&
    marksOf(draft).every(({ box }) => isFree(box, file.takenAreas));
  if (stillFit) return { ...draft, file };
  const signers = draft.signers.map(signer => ({ ...signer, box: null }));
  const cleared = withStartingPlaces({ ...draft, file, signers, stamps: [], qr: null });
  return draft.stamps.reduce(next => withStamp(next, file.pages.length), cleared);
}
