import type { PageSize } from '@esign/domain';
import { acceptPdf, type Revision } from '@esign/pades';
import { freeNow } from './free-now';
import type { NamedLayout } from './place';
import { layoutProblems, settleLayout, type Problems, type SettledLayout } from './settle-layout';
import { writeThrough } from './write-through';

interface UploadTask {
  /** Where the prepared file goes. */
  target: string;
  layout: NamedLayout;
  verifyUrl: string;
  /** The request is refused already, and only its other faults are wanted. */
  checkOnly: boolean;
}

export interface PreparedUpload extends Omit<Revision, 'bytes'> {
  /** With the one that was added, if one was. */
  pages: PageSize[];
  hasAddedPage: boolean;
  layout: SettledLayout;
  /** The page could not be drawn on, so the QR still has to go on as a seal. */
  needsQrSeal: boolean;
}

/** Checks the PDF and what is placed on it, and writes the file that is stored for good. */
export async function prepareUpload(
  upload: Uint8Array,
  task: UploadTask
): Promise<PreparedUpload | { problems: Problems }> {
  const accepted = await acceptPdf(upload);
  const problems = layoutProblems(task.layout, accepted);
  if (task.checkOnly || Object.keys(problems).length > 0) return { problems };
  const layout = await settleLayout(task.layout, accepted);
  if ('problems' in layout) return layout;

  const marked = markedPages(layout);
  const { bytes, state, sha256, size, needsQrSeal } = await accepted.prepare(
    { qr: { box: layout.qr, url: task.verifyUrl }, pages: marked },
    prepared => writeThrough(task.target, prepared)
  );
  freeNow(upload, bytes);

  const hasAddedPage = Math.max(layout.qr.page, ...marked) > accepted.pages.length;
  const pages = accepted.pages.concat(hasAddedPage ? accepted.pages.slice(-1) : []);
  return { state, sha256, size, pages, hasAddedPage, layout, needsQrSeal };
}

function markedPages({ signers, stamps }: SettledLayout): number[] {
  const boxes = signers.flatMap(({ box, moreBoxes, initials }) =>
    box ? [box, ...moreBoxes, ...initials] : []
  );
  return [...new Set([...boxes, ...stamps].map(box => box.page))];
}
