import type { Box, NewDocument, Places, Spot } from '@esign/domain';
import type { DocumentChange, Draft, DraftDocument, Placing } from '../drafts/draft';
import { signersOf } from '../signer-edits';
import { marksOf, type Mark } from './marks';

const spotOf = ({ page, x, y }: Spot): Spot => ({ page, x, y });
const boxOf = (box: Box): Box => ({ ...spotOf(box), w: box.w, h: box.h });

/** The server places no box but a signer's first. */
const isChosen = ({ by, ordinal }: Mark) => by === 'sender' || by === 'earlier' || ordinal > 1;

/** All that shares the room on the pages. */
function castOf(document: DraftDocument, draft: Draft) {
  const signers = signersOf(document, draft).map(({ id, hidden, initials }) => [
    id,
    hidden,
    initials
  ]);
  return JSON.stringify([signers, document.stamps]);
}

/** The sender's own part in a layout. While it stays the same, so does the server's. */
export function choicesOf(document: DraftDocument, draft: Draft) {
  const chosen = marksOf(document, draft).filter(isChosen);
  return castOf(document, draft) + JSON.stringify(chosen.map(({ id, box }) => [id, box]));
}

/**
 * What the server placed is handed back to it, so that moving one mark shifts no other. The QR
 * code is not: left alone, it must give way to everything else.
 */
function givenBoxOf(document: DraftDocument, draft: Draft) {
  const stillHolds = document.placedFor === castOf(document, draft);
  return (mark: Mark) =>
    isChosen(mark) || (stillHolds && mark.by === 'server' && mark.kind !== 'qr') ? mark.box : null;
}

/** The layout as the server is told it, leaving out what is the server's to place. */
export function layoutOf(
  document: DraftDocument,
  draft: Draft
): Pick<NewDocument, 'signers' | 'stamps' | 'qr'> {
  const marks = marksOf(document, draft);
  const given = givenBoxOf(document, draft);
  const boxesOf = (wanted: (mark: Mark) => boolean) => marks.filter(wanted).map(given);
  const [qr] = boxesOf(({ kind }) => kind === 'qr');
  return {
    signers: signersOf(document, draft).map(({ id: signerId, hidden, initials }, turn) => {
      if (hidden) return { signerId, hidden };
      const [box, ...more] = boxesOf(
        ({ kind, position }) => kind === 'signature' && position === turn
      );
      return { signerId, hidden, box, moreBoxes: more.filter(each => each !== null), initials };
    }),
    stamps: boxesOf(({ kind }) => kind === 'stamp').map(box => (box ? spotOf(box) : {})),
    qr: qr ? spotOf(qr) : undefined
  };
}

/** Takes in the server's answer to `layoutOf`. */
export const withPlaces =
  (answer: Places): DocumentChange =>
  (document, draft) => {
    const given = givenBoxOf(document, draft);
    const answers = {
      signature: answer.signers.map(({ box }) => box),
      stamp: answer.stamps,
      qr: [answer.qr]
    };

    // Any free space suits the QR code, and a stamp is at home beside a box.
    const isUnguided = { signature: true, stamp: !answers.signature.some(Boolean), qr: false };

    function placingOf(mark: Mark): Placing {
      const { box, by, needsLook, was } = mark;
      const place = answers[mark.kind][mark.position];
      const hidesContent = by !== 'server' && place?.hidesContent;
      if (given(mark)) return { box, by, needsLook, was, hidesContent };
      if (!place || place.page > document.file.pages.length)
        return { box: null, by: 'server', was, onAddedPage: Boolean(place) };
      return {
        box: boxOf(place),
        by: 'server',
        was,
        needsLook: place.needsLook && isUnguided[mark.kind]
      };
    }

    const places = { ...document.places };
    for (const mark of marksOf(document, draft)) {
      if (mark.ordinal === 1) places[mark.id] = placingOf(mark);
    }
    return { ...document, places, placedFor: castOf(document, draft) };
  };
