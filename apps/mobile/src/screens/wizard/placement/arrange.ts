import type { Box } from '@esign/domain';
import type { Draft, DraftDocument, DraftFile, Placing } from '../drafts/draft';
import { carriedOver, isFree } from './geometry';
import { marksOf, QR_ID, type Mark } from './marks';
import { startAnywhere } from './starting-places';

function withEachPlace(document: DraftDocument, change: (placing: Placing, id: string) => Placing) {
  const places: DraftDocument['places'] = {};
  for (const [id, placing] of Object.entries(document.places)) {
    if (placing) places[id] = change(placing, id);
  }
  return { ...document, places };
}

/** Of two marks that want the same place, the one with the lower rank keeps it. */
const rankOf = ({ box, by, resting }: Mark) =>
  box ? (by === 'sender' ? 0 : 2) + (resting ? 1 : 0) : 4;

function arrangedOne(document: DraftDocument, draft: Draft): DraftDocument {
  const { pages, takenAreas } = document.file;
  const { places } = withEachPlace(document, placing => ({ ...placing, resting: true }));
  const taken: Box[] = [];

  for (const mark of marksOf(document, draft).sort((a, b) => rankOf(a) - rankOf(b))) {
    const { id, kind, box, by, ordinal } = mark;
    const stays = box ? isFree(box, taken) : by === 'server';
    const placing: Placing = stays
      ? { ...places[id], box, by, resting: undefined }
      : {
          box: startAnywhere(kind, { pages, taken: [...takenAreas, ...taken] }),
          by: 'device',
          was: mark.was ?? (((by === 'sender' || ordinal > 1) && box) || undefined)
        };
    places[id] = placing;
    if (placing.box) taken.push(placing.box);
  }
  return { ...document, places };
}

/** Keeps each mark where it is if that place is still free, and finds the others one. */
export function arranged(draft: Draft): Draft {
  return { ...draft, documents: draft.documents.map(document => arrangedOne(document, draft)) };
}

/** What the sender placed stays where it still fits. The rest is for the server to place afresh. */
export function carriedToFile(document: DraftDocument, file: DraftFile): DraftDocument {
  const { showing, stamps } = document;
  const carried = withEachPlace(document, ({ box, by, was, resting }, id) => {
    const kind = id === QR_ID ? 'qr' : stamps.includes(id) ? 'stamp' : 'signature';
    const [from, to] = [document.file, file].map(({ pages }) => box && pages[box.page - 1]);
    const there = box && from && to && carriedOver(kind, box, from, to, box.page);
    const kept = there && isFree(there, file.takenAreas) ? there : null;
    if (kept && by === 'sender') return { box: kept, by, resting };
    return { box: kept, by: 'device', resting, was: was ?? (showing && box) ?? undefined };
  });
  const isGone = showing && 'page' in showing && showing.page > file.pages.length;
  return {
    ...carried,
    file,
    placedFor: null,
    showing: isGone ? { page: file.pages.length } : showing
  };
}

/** For once the sender has seen where things went. */
export const withMovesSeen = (document: DraftDocument) =>
  withEachPlace(document, placing => ({ ...placing, was: undefined }));
