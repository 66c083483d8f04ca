import type { Box, PageSize } from '@esign/domain';
import type { Pdf } from '../pdfium/pdf';
import { sheetsOf } from '../space/sheet';
import { Board, type Placed } from './board';
import { standsOverName, takeFields, takeGap, takeStampPlace } from './in-block';
import {
  takeInitialsSpace,
  takeQrSpace,
  takeSignatureSpace,
  takeStampSpace,
  type Near
} from './in-free-space';
import { findSignatureBlock, type SignatureBlock } from './signature-block';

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
    moreBoxes: readonly Box[];
    initials: boolean;
  }[];
  stamps: readonly (Box | null | undefined)[];
  qr?: Box | null;
  /** What fits nowhere may go on a blank page after the last, of the same size. */
  canAddPage: boolean;
}

/** Null is what fits nowhere. */
export interface Marks {
  signers: { box: Placed | null; initials: Box[] }[];
  stamps: (Placed | null)[];
  qr: Box | null;
}

type Places = (Placed | undefined)[];

/** Finds a place for all that the request leaves out, and reads no more of the file than that takes. */
export function placeMarks(pdf: Pdf, request: MarksRequest): Marks {
  const { pages, signers, stamps, canAddPage } = request;
  const given = [
    ...signers.flatMap(({ box, moreBoxes }) => [box, ...moreBoxes]),
    ...stamps,
    request.qr
  ];
  const taken = [...request.taken, ...given.filter(box => box != null)];
  const board = new Board(sheetsOf(pdf, pages), pages.length, canAddPage, taken);

  const found = placeLeftOut(board, request);
  const settle = (box: Box | null | undefined, places: Places) =>
    box ? { ...box, needsLook: false } : (places.shift() ?? null);
  const marks: Marks = {
    signers: signers.map(({ box }) => ({ box: settle(box, found.boxes), initials: [] })),
    stamps: stamps.map(box => settle(box, found.stamps)),
    qr: request.qr ?? takeQrSpace(board) ?? null
  };

  for (let page = 1; page <= pages.length; page++) {
    const initialling = marks.signers.filter(({ box }, index) => {
      const { initials, moreBoxes } = signers[index]!;
      return initials && ![box, ...moreBoxes].some(own => own?.page === page);
    });
    if (initialling.length === 0) continue;
    takeInitialsSpace(board, page, initialling.length).forEach((box, index) =>
      initialling[index]?.initials.push(box)
    );
  }
  return marks;
}

/** Places for the boxes and the stamps that were not given, each in their order. */
function placeLeftOut(board: Board, { signers, stamps, emptyFields }: MarksRequest) {
  const stampCount = stamps.filter(box => !box).length;
  if (stampCount === 0 && signers.every(({ box }) => box)) return { boxes: [], stamps: [] };

  const block = findSignatureBlock(
    board.sheets,
    board.pageCount,
    signers.map(({ name }) => name)
  );
  const names = block.names.filter((_, index) => !signers[index]?.box);
  const fields = takeFields(board, emptyFields, names);
  const inBlock = arrangeBlock(board, { ...block, names }, fields, stampCount);

  const near = (box: Box | null | undefined): Near | undefined =>
    box ? { page: box.page, rect: board.sheets(box.page).rectOf(box) } : undefined;
  const boxes = names.map(
    (name, index) =>
      inBlock.boxes[index] ??
      takeSignatureSpace(board, name ? { page: name.page, rect: name.anchor } : undefined)
  );
  const signature = near(boxes.find(Boolean) ?? signers.find(({ box }) => box)?.box);
  return { boxes, stamps: inBlock.stamps.map(stamp => stamp ?? takeStampSpace(board, signature)) };
}

/**
 * A stamp and a box often want the same gap. The stamp chooses first, unless that pushes a box
 * away from its name.
 */
function arrangeBlock(
  board: Board,
  { names, stampPlaces }: SignatureBlock,
  fields: Places,
  stampCount: number
) {
  const takeBoxes = (from: Board): Places =>
    names.map((name, index) => fields[index] ?? (name && takeGap(from, name)));
  const takeStamps = (from: Board): Places =>
    Array.from({ length: stampCount }, (_, index) => {
      const place = stampPlaces[index];
      return place && takeStampPlace(from, place);
    });
  const countOverNames = (from: Board) =>
    takeBoxes(from).filter(
      (box, index) => box && names[index] && standsOverName(board, box, names[index])
    ).length;

  const stamped = board.copy();
  const isContested =
    takeStamps(stamped).some(Boolean) && countOverNames(stamped) < countOverNames(board.copy());
  if (isContested) return { boxes: takeBoxes(board), stamps: takeStamps(board) };
  return { stamps: takeStamps(board), boxes: takeBoxes(board) };
}
