import { isBox, type Box, type OnPage, type PageSize } from '@esign/domain';
import type { Pdf } from '../pdfium/pdf';
import { sheetsOf } from '../space/sheet';
import { Board, type Placed } from './board';
import { takeFields, takeGap } from './boxes-in-block';
import { takeInitialsSpace, takeQrSpace, takeSpace, takeSpaceOn, type Near } from './in-free-space';
import type { PrintedName } from '../block/printed-names';
import { findSignatureBlock, pagesToRead } from '../block/signature-block';
import { takeStampPlace } from './stamp-in-block';

export interface MarksRequest {
  /** In points, with any user unit applied. */
  pages: readonly PageSize[];
  /** To be kept clear of, besides what this request gives. */
  taken: readonly Box[];
  /** The upload's unsigned signature fields. */
  emptyFields: readonly Box[];
  /** Those whose signatures show. Whatever is given stays where it is. */
  signers: readonly {
    name: string;
    box?: Box | null;
    moreBoxes: readonly (Box | OnPage)[];
    initials: boolean;
  }[];
  stamps: readonly (Box | null | undefined)[];
  qr?: Box | null;
  /** What fits nowhere may go on a blank page after the last, of the same size. */
  canAddPage: boolean;
}

/** Null is what fits nowhere. */
export interface Marks {
  signers: { box: Placed | null; moreBoxes: (Placed | null)[]; initials: Box[] }[];
  stamps: (Placed | null)[];
  qr: Box | null;
}

type Places = (Placed | undefined)[];

/** Finds a place for all that the request leaves out, and reads no more of the file than that takes. */
export function placeMarks(pdf: Pdf, request: MarksRequest): Marks {
  const { pages, signers, stamps, canAddPage } = request;
  const given = [
    ...signers.flatMap(({ box, moreBoxes }) => [box, ...moreBoxes.filter(isBox)]),
    ...stamps,
    request.qr
  ];
  const taken = [...request.taken, ...given.filter(box => box != null)];
  const board = new Board(sheetsOf(pdf, pages), pages.length, canAddPage, taken);

  const found = placeLeftOut(board, request);
  const settle = (box: Box | null | undefined, places: Places) =>
    box ? { ...box, needsLook: false } : (places.shift() ?? null);
  const marks: Marks = {
    signers: signers.map(({ box, moreBoxes }, signer) => ({
      box: settle(box, found.boxes),
      moreBoxes: moreBoxes.map(more =>
        isBox(more) ? settle(more, []) : (takeBoxOn(board, more.page, signer, request) ?? null)
      ),
      initials: []
    })),
    stamps: stamps.map(box => settle(box, found.stamps)),
    qr: request.qr ?? takeQrSpace(board) ?? null
  };

  for (let page = 1; page <= pages.length; page++) {
    const initialling = marks.signers.filter(
      ({ box, moreBoxes }, index) =>
        signers[index]!.initials && ![box, ...moreBoxes].some(own => own?.page === page)
    );
    if (initialling.length === 0) continue;
    takeInitialsSpace(board, page, initialling.length).forEach((box, index) =>
      initialling[index]?.initials.push(box)
    );
  }
  return marks;
}

const nearTo = (name: PrintedName | undefined) => name && { page: name.page, rect: name.anchor };

/** A signer's further box goes where their first would, if the document were only that page. */
function takeBoxOn(board: Board, page: number, signer: number, request: MarksRequest) {
  const everyone = request.signers.map(({ name }) => name);
  const name = findSignatureBlock(board.sheets, [page], everyone).names[signer];
  const fields = request.emptyFields.filter(field => field.page === page);
  return (
    takeFields(board, fields, [name])[0] ??
    (name && takeGap(board, name)) ??
    takeSpaceOn(board, page, 'signature', nearTo(name))
  );
}

/** Places for the boxes and the stamps that were not given, each in their order. */
function placeLeftOut(board: Board, { signers, stamps, emptyFields }: MarksRequest) {
  const stampCount = stamps.filter(box => !box).length;
  if (stampCount === 0 && signers.every(({ box }) => box)) return { boxes: [], stamps: [] };

  const block = findSignatureBlock(
    board.sheets,
    pagesToRead(board.pageCount),
    signers.map(({ name }) => name)
  );
  const names = block.names.filter((_, index) => !signers[index]?.box);
  const fields = takeFields(board, emptyFields, names);
  const waiting = names.flatMap((name, index) => (name && !fields[index] ? [name] : []));
  const atWords = block.stampPlaces
    .slice(0, stampCount)
    .map(place => takeStampPlace(board, place, waiting));

  const boxes = names
    .map((name, index) => ({ name, box: fields[index] ?? (name && takeGap(board, name)) }))
    .map(({ name, box }) => box ?? takeSpace(board, 'signature', nearTo(name)));

  const first = boxes.find(Boolean) ?? signers.find(({ box }) => box)?.box;
  const signature: Near | undefined = first
    ? { page: first.page, rect: board.sheets(first.page).rectOf(first) }
    : undefined;
  return {
    boxes,
    stamps: Array.from(
      { length: stampCount },
      (_, index) =>
        atWords[index] ?? takeSpace(board, 'stamp', block.stampPlaces[index] ?? signature)
    )
  };
}
