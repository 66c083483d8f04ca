import type { Box } from '@esign/domain';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/storage/transaction';
import { readPdf, type PdfVersion } from '../stored-pdf';

/**
 * Where a document's QR is. Release 0.1 did not record that, so it is read once from the stored
 * file, and is null while that cannot be read. Never call it in a transaction.
 */
export async function qrBoxOf(services: Services, document: PdfVersion): Promise<Box | null> {
  const { qr } = await services.db
    .selectFrom('documentFiles')
    .select('qr')
    .where('documentId', '=', document.id)
    .executeTakeFirstOrThrow();
  if (qr) return JSON.parse(qr) as Box | null;

  try {
    const box = (await services.pdfWorkers.findQr(await readPdf(services, document))) ?? null;
    await transact(services, ({ db }) =>
      db
        .updateTable('documentFiles')
        .set({ qr: JSON.stringify(box) })
        .where('documentId', '=', document.id)
        .execute()
    );
    return box;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
