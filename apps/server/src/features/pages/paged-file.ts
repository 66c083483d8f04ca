import type { PageSize } from '@esign/domain';
import { stat } from 'node:fs/promises';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { ignoreMissing } from '../../platform/storage/error-code';
import { pageSizes } from '../documents/describe-document';
import { damaged, locatePdf, type PdfVersion } from '../documents/stored-pdf';
import type { PdfSource } from './pdf-source';
import type { Outcome, PageTasks, Product } from './tasks';

/** A PDF whose pages the caller has been found to have the right to see. */
export interface PagedFile {
  source: PdfSource;
  pages: PageSize[];
  /** Makes the refusal for bytes that fail their hash. */
  refuseDamaged(): ApiError;
}

export async function pagedDocument(services: Services, version: PdfVersion): Promise<PagedFile> {
  const { fileKey, ...whole } = await locatePdf(services, version);
  return {
    source: { path: services.files.pathOf(fileKey), ...whole },
    pages: await pageSizes(services, version.id),
    refuseDamaged: () => damaged(services, version.id, fileKey)
  };
}

/** What `task` makes of the file, from the cache if it is there. `what` tells products apart. */
export async function productOf(
  { pageDrawing, log }: Services,
  { source, refuseDamaged }: PagedFile,
  what: unknown[],
  task: (tasks: PageTasks, source: PdfSource) => Promise<Outcome>
): Promise<Product> {
  // A file that was written to since is checked anew, so that the cache does not hide its damage.
  const stored = await stat(source.path).catch(ignoreMissing);
  const key = JSON.stringify([source.sha256, stored?.size, stored?.mtimeMs, what]);
  return pageDrawing.cached(key, async () => {
    const outcome = await task(pageDrawing.tasks, source);
    if (!('failure' in outcome)) return outcome;
    if (outcome.failure === 'damaged') throw refuseDamaged();
    log.warn({ sha256: source.sha256, what, detail: outcome.detail }, 'a page could not be drawn');
    throw new ApiError('page_not_drawn');
  });
}
