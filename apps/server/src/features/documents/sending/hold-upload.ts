import { HELD_UPLOADS } from '@esign/domain';
import { HOUR, instant } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { UploadedFile } from '../../../platform/http/multipart';
import type { Services } from '../../../platform/services';
import { withNewFile } from '../../../platform/storage/new-file';
import { newId } from '../../../platform/storage/new-id';
import { lock, transact, type Tx } from '../../../platform/storage/transaction';
import { uploadsOf } from './held-uploads';
import { logRefusal } from './refused-file';
import { withOutput } from './with-output';

const MEGABYTE = 1024 * 1024;

/** Checks and reads a file, keeps it for its sender, and gives its id. */
export function holdUpload(
  services: Services,
  sender: Member,
  upload: UploadedFile
): Promise<string> {
  return withOutput(services, async target => {
    const { sha256, size, reading } = await services.pdfWorkers
      .readUpload({ path: upload.path }, target)
      .catch(logRefusal(services));
    const row = {
      id: newId(),
      companyId: sender.companyId,
      userId: sender.userId,
      uploadHash: upload.sha256,
      sha256,
      size,
      reading: JSON.stringify(reading),
      expiresAt: instant(services.clock, HELD_UPLOADS.hours * HOUR)
    };
    await withNewFile(services, { tempPath: target }, file =>
      transact(services, async tx => {
        await requireAllowance(tx, sender, size);
        await file.keep(tx);
        await tx.db
          .insertInto('heldUploads')
          .values({ ...row, fileKey: file.key })
          .execute();
      })
    );
    return row.id;
  });
}

async function requireAllowance(tx: Tx, sender: Member, size: number) {
  await lock(tx, `uploads:${sender.userId}`);
  const held = await uploadsOf(tx, sender)
    .select('size')
    .where('fileKey', 'is not', null)
    .execute();
  const bytes = held.reduce((sum, upload) => sum + upload.size, size);
  if (held.length >= HELD_UPLOADS.files || bytes > HELD_UPLOADS.megabytes * MEGABYTE) {
    throw new ApiError('upload_allowance_exceeded');
  }
}
