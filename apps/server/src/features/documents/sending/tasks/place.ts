import {
  isSpot,
  squareBox,
  type Box,
  type Layout,
  type Place,
  type Spot,
  type SquareKind
} from '@esign/domain';
import type { AcceptedPdf } from '@esign/pades';
import { hidesContent, placeMarks, withPdf, type MarksRequest } from '@esign/pages';

/** A request's layout, with the names by which its signers' places are found. */
export interface NamedLayout extends Layout {
  signers: (Layout['signers'][number] & { name: string; hidden?: boolean | null })[];
}

export type PageFacts = Omit<AcceptedPdf, 'shownBytes' | 'prepare'>;

export function marksRequest({ signers, stamps, qr }: NamedLayout, facts: PageFacts): MarksRequest {
  const { pages, takenAreas, emptyFields, signed } = facts;
  const square = (kind: SquareKind, spot: Partial<Spot>) => {
    const page = isSpot(spot) && pages[spot.page - 1];
    return page ? squareBox(kind, spot, page) : undefined;
  };
  return {
    pages,
    taken: takenAreas,
    emptyFields,
    canAddPage: !signed,
    signers: signers
      .filter(({ hidden }) => !hidden)
      .map(signer => ({
        ...signer,
        moreBoxes: signer.moreBoxes ?? [],
        initials: Boolean(signer.initials)
      })),
    stamps: stamps.map(spot => square('stamp', spot)),
    qr: square('qr', qr ?? {})
  };
}

/** Spreads what was found for the visible signers over all of them. */
export function withHidden<Found>({ signers }: NamedLayout, visible: readonly Found[]) {
  const rest = [...visible];
  return signers.map(({ hidden }) => (hidden ? undefined : rest.shift()));
}

/** Where Send would put all that the layout leaves out, and what each place would hide. */
export function proposePlaces(bytes: Uint8Array, layout: NamedLayout, facts: PageFacts) {
  return withPdf(bytes, pdf => {
    const { signers, stamps, qr } = placeMarks(pdf, marksRequest(layout, facts));
    const judged = (
      box: (Box & { needsLook?: boolean }) | null | undefined,
      isStamp = false
    ): Place | null =>
      box
        ? { needsLook: false, ...box, hidesContent: hidesContent(pdf, facts.pages, box, isStamp) }
        : null;
    return {
      signers: withHidden(layout, signers).map(found => ({
        box: judged(found?.box),
        moreBoxes: found?.moreBoxes.map(box => judged(box)) ?? [],
        initials: found?.initials ?? []
      })),
      stamps: stamps.map(box => judged(box, true)),
      qr: judged(qr)
    };
  });
}
