import {
  findLayoutProblems,
  freeQrCorner,
  layoutBoxes,
  squareBox,
  type Box,
  type FieldProblem,
  type Layout,
  type PageSize
} from '@esign/domain';
import {
  preparePdf,
  type PdfInspection,
  type PdfPlan,
  type PdfRefusal,
  type Revision
} from '@esign/pades';
import { closeSync, constants, openSync, readFileSync, writeFile } from 'node:fs';
import { promisify } from 'node:util';
import { freeNow } from './free-now';

export type Problems = Record<string, FieldProblem>;

export interface UploadTask {
  /** The upload. The prepared file takes its place. */
  path: string;
  layout: Layout;
  verifyUrl: string;
  /** The request is refused already, and only its other faults are wanted. */
  checkOnly: boolean;
}

export interface PreparedUpload extends Omit<Revision, 'bytes'> {
  ok: true;
  pages: PageSize[];
  /** Where the QR still has to go, as a seal, because the page could not be drawn on. */
  qrSealBox: Box | null;
}

export type UploadResult = PreparedUpload | PdfRefusal | { ok: false; problems: Problems };

class NotToBePrepared extends Error {
  constructor(readonly problems: Problems) {
    super('The request has faults');
  }
}

function plan(
  { layout, verifyUrl, checkOnly }: UploadTask,
  { pages, takenAreas }: PdfInspection
): PdfPlan {
  const problems: Problems = Object.fromEntries(
    findLayoutProblems(layout, pages).map(({ path, problem }) => [path, problem])
  );
  const boxes = layoutBoxes({ ...layout, qr: null }, pages);
  const cornerClearOf = (taken: Box[]) => pages[0] && freeQrCorner(pages[0], taken);
  // Earlier signatures are avoided where they can be, but are no reason to refuse the file.
  const qr = layout.qr ?? cornerClearOf([...boxes, ...takenAreas]) ?? cornerClearOf(boxes);
  if (!qr) problems.qr = 'qr_has_no_corner';

  const qrPage = qr && pages[qr.page - 1];
  if (!qr || !qrPage || checkOnly || Object.keys(problems).length > 0)
    throw new NotToBePrepared(problems);
  return {
    qr: { box: squareBox('qr', qr, qrPage), url: verifyUrl },
    pages: [...new Set(boxes.map(box => box.page))]
  };
}

/** One call takes the bytes all the way to the disk, so this thread can hash them meanwhile. */
async function writeThrough(path: string, bytes: Uint8Array) {
  const file = openSync(path, constants.O_WRONLY | constants.O_TRUNC | constants.O_SYNC);
  await promisify(writeFile)(file, bytes).finally(() => closeSync(file));
}

/** Checks the PDF and what is placed on it, and writes the file that is stored for good. */
export async function prepareUpload(task: UploadTask): Promise<UploadResult> {
  const upload = readFileSync(task.path);
  let planned: PdfPlan | undefined;
  try {
    const prepared = await preparePdf(
      upload,
      inspection => (planned = plan(task, inspection)),
      bytes => writeThrough(task.path, bytes)
    );
    if (!prepared.ok) return prepared;
    freeNow(upload, prepared.bytes);

    const { state, sha256, size, inspection, needsQrSeal } = prepared;
    const qrSealBox = needsQrSeal && planned ? planned.qr.box : null;
    return { ok: true, state, sha256, size, pages: inspection.pages, qrSealBox };
  } catch (error) {
    if (error instanceof NotToBePrepared) return { ok: false, problems: error.problems };
    throw error;
  }
}
