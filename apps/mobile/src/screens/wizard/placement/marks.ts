import type { Box } from '@esign/domain';
import type { DraftDocument, Parties, Placing } from '../drafts/draft';
import { signersOf } from '../signer-edits';
import type { MarkKind } from './geometry';

/** Something that will show on a page. */
export interface Mark extends Placing {
  id: string;
  kind: MarkKind;
  /** The place of its signer among the document's, or its own among the stamps. */
  position: number;
  /** Which of its signer's boxes it is, from 1. */
  ordinal: number;
}

export const QR_ID = 'qr';
const UNPLACED: Placing = { box: null, by: 'device' };
/** A shift of less than this share of the page is not worth a word. */
const NOTICEABLE = 0.02;

export function marksOf(document: DraftDocument, draft: Parties): Mark[] {
  const mark = (id: string, kind: MarkKind, position = 0, ordinal = 1): Mark => ({
    ...(document.places[id] ?? UNPLACED),
    id,
    kind,
    position,
    ordinal
  });
  return [
    ...signersOf(document, draft).flatMap((signer, position) => {
      const more = document.moreBoxes.filter(({ signerId }) => signerId === signer.id);
      const boxes = signer.hidden ? [] : [signer, ...more];
      return boxes.map(({ id }, index) => mark(id, 'signature', position, index + 1));
    }),
    ...document.stamps.map((id, position) => mark(id, 'stamp', position)),
    mark(QR_ID, 'qr')
  ];
}

export function hasMoved({ was, box }: Placing) {
  if (!was) return false;
  return box?.page !== was.page || Math.hypot(box.x - was.x, box.y - was.y) > NOTICEABLE;
}

/** Nobody but the sender can find it a place: the server adds no page to a signed file. */
export function awaitsSender({ box, onAddedPage, ordinal }: Mark, { file }: DraftDocument) {
  return !box && !onAddedPage && (file.signed || ordinal > 1);
}

/** A signature lets the page show through. A stamp and the QR code do not. */
export const hidesText = (mark: Mark) => mark.kind !== 'signature' && Boolean(mark.hidesContent);

/** The page that Place fields shows. */
export function pageShown({ showing }: DraftDocument, marks: readonly Mark[]) {
  if (showing && 'page' in showing) return showing.page;
  const placed = marks.filter(({ box }) => box);
  return (placed.find(({ id }) => id === showing?.markId) ?? placed[0])?.box?.page ?? 1;
}

function unusedId({ places }: DraftDocument, kind: 'stamp' | 'box') {
  for (let number = 1; ; number += 1) {
    const id = `${kind}-${number}`;
    if (!places[id]) return id;
  }
}

/** Without a box, it is left to the server to place. */
export function withStamp(document: DraftDocument, box?: Box): DraftDocument {
  const id = unusedId(document, 'stamp');
  return {
    ...document,
    stamps: [...document.stamps, id],
    places: { ...document.places, [id]: box ? { box, by: 'sender' } : UNPLACED }
  };
}

/** The server keeps it on its page, even where it moves a device's guess. */
export function withMoreBox(document: DraftDocument, signerId: string, placing = UNPLACED) {
  const id = unusedId(document, 'box');
  const moreBoxes = [...document.moreBoxes, { id, signerId }];
  const places = { ...document.places, [id]: placing };
  return { id, document: { ...document, moreBoxes, places } };
}

/** Removes a stamp, or a box other than a signer's first. */
export function withoutMark(document: DraftDocument, id: string): DraftDocument {
  return {
    ...document,
    stamps: document.stamps.filter(stamp => stamp !== id),
    moreBoxes: document.moreBoxes.filter(box => box.id !== id),
    places: { ...document.places, [id]: undefined }
  };
}

export function withStampCount(document: DraftDocument, count: number): DraftDocument {
  return document.stamps.length < count
    ? withStampCount(withStamp(document), count)
    : document.stamps.slice(count).reduce(withoutMark, document);
}
