import { findQr, rebuildState, refusalFrom, withoutQr } from '@esign/pades';
import { Undrawable } from '@esign/pages';
import { RefusedFile } from '../refused-file';
import { readSource, type PdfSource } from './pdf-source';
import { proposePlaces } from './place';
import { prepareUpload } from './prepare-upload';
import { readUpload } from './read-upload';

/** Each takes a PDF's bytes first. */
const tasks = { readUpload, proposePlaces, prepareUpload, rebuildState, findQr, withoutQr };
export type PdfTasks = typeof tasks;

export async function runPdfTask(
  name: keyof PdfTasks,
  source: PdfSource,
  rest: unknown[]
): Promise<unknown> {
  const task = tasks[name] as (bytes: Uint8Array, ...rest: unknown[]) => unknown;
  try {
    return await task(readSource(source), ...rest);
  } catch (error) {
    // Nobody can sign a page that they cannot be shown.
    if (error instanceof Undrawable) throw new RefusedFile('pdf_too_complex', error.message);
    const { code, detail } = refusalFrom(error);
    throw new RefusedFile(code, detail);
  }
}
