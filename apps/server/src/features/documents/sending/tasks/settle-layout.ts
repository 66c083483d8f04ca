import { findLayoutProblems, isBox, type Box, type FieldProblem } from '@esign/domain';
import type { AcceptedPdf } from '@esign/pades';
import { placeMarks, withPdf, type MarksRequest } from '@esign/pages';
import { freeNow } from './free-now';
import { marksRequest, withHidden, type NamedLayout } from './place';

export type Problems = Record<string, FieldProblem>;

/** A layout with nothing left out. */
export interface SettledLayout {
  /** In the request's order. A hidden signer's box is null. */
  signers: { box: Box | null; moreBoxes: readonly Box[]; initials: Box[] }[];
  stamps: Box[];
  qr: Box;
}

export const layoutProblems = (
  layout: NamedLayout,
  { pages }: Pick<AcceptedPdf, 'pages'>
): Problems =>
  Object.fromEntries(findLayoutProblems(layout, pages).map(({ path, problem }) => [path, problem]));

/** Places all that a sound layout leaves out, or names what has no room. */
export async function settleLayout(
  layout: NamedLayout,
  accepted: AcceptedPdf
): Promise<SettledLayout | { problems: Problems }> {
  const marks = await findMarks(marksRequest(layout, accepted), accepted);
  const problems: Problems = {};
  function required(path: string, box: Box | null | undefined): Box | null {
    if (box) return { page: box.page, x: box.x, y: box.y, w: box.w, h: box.h };
    problems[path] = 'no_free_space';
    return null;
  }

  const signers = withHidden(layout, marks.signers).map((found, index) => ({
    box: found ? required(`signers.${index}.box`, found.box) : null,
    moreBoxes: (found?.moreBoxes ?? []).flatMap(
      (box, at) => required(`signers.${index}.moreBoxes.${at}`, box) ?? []
    ),
    initials: found?.initials ?? []
  }));
  const stamps = marks.stamps.flatMap((box, index) => required(`stamps.${index}`, box) ?? []);
  const qr = required('qr', marks.qr);
  return qr && Object.keys(problems).length === 0 ? { signers, stamps, qr } : { problems };
}

type Marks = Pick<MarksRequest, 'stamps' | 'qr'> & {
  signers: { box?: Box | null; moreBoxes: (Box | null)[]; initials: Box[] }[];
};

async function findMarks(request: MarksRequest, accepted: AcceptedPdf): Promise<Marks> {
  const { signers, stamps, qr } = request;
  const isAllGiven =
    qr &&
    stamps.every(Boolean) &&
    signers.every(({ box, moreBoxes, initials }) => box && moreBoxes.every(isBox) && !initials);
  if (isAllGiven) {
    const given = signers.map(({ box, moreBoxes }) => ({
      box,
      moreBoxes: moreBoxes.filter(isBox),
      initials: []
    }));
    return { signers: given, stamps, qr };
  }

  const shown = accepted.shownBytes('pages');
  const marks = await withPdf(shown, pdf => placeMarks(pdf, request));
  if (!accepted.signed) freeNow(shown);
  return marks;
}
