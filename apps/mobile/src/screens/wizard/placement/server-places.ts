import type { Box, NewDocument, Place, Places, Spot } from '@esign/domain';
import type { DocumentChange, Draft, DraftDocument, Placing } from '../drafts/draft';
import { signersOf } from '../signer-edits';
import { marksOf, type Mark } from './marks';

const spotOf = ({ page, x, y }: Spot): Spot => ({ page, x, y });
const boxOf = (box: Box): Box => ({ ...spotOf(box), w: box.w, h: box.h });

const isChosen = ({ by }: Mark) => by === 'sender' || by === 'earlier';

/** All that shares the room on the pages. */
function castOf(document: DraftDocument, draft: Draft) {
  const signers = signersOf(document, draft).map(({ id, hidden, initials }) => [
    id,
    hidden,
    initials
  ]);
  const moreBoxes = document.moreBoxes.map(({ id, signerId }) => [
    signerId,
    document.places[id]?.box?.page
  ]);
  return JSON.stringify([signers, document.stamps, moreBoxes]);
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

/** A signer's boxes after the first. The server is told of those that have a page. */
const moreBoxesOf = (marks: readonly Mark[], turn: number) =>
  marks.filter(
    (mark): mark is Mark & { box: Box } =>
      mark.ordinal > 1 && mark.position === turn && mark.box !== null
  );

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
      const [box] = boxesOf(({ kind, position }) => kind === 'signature' && position === turn);
      const moreBoxes = moreBoxesOf(marks, turn).map(
        mark => given(mark) ?? { page: mark.box.page }
      );
      return { signerId, hidden, box, moreBoxes, initials };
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

    function placingOf(mark: Mark, place: Place | null | undefined): Placing {
      const { box, by, needsLook, was } = mark;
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
    const marks = marksOf(document, draft);
    for (const mark of marks.filter(({ ordinal }) => ordinal === 1))
      places[mark.id] = placingOf(mark, answers[mark.kind][mark.position]);
    for (const [turn, { moreBoxes }] of answer.signers.entries()) {
      for (const [at, mark] of moreBoxesOf(marks, turn).entries())
        places[mark.id] = placingOf(mark, moreBoxes[at]);
    }
    return { ...document, places, placedFor: castOf(document, draft) };
  };
