import { ApiError } from '../../../platform/http/api-error';
import { instant, MINUTE } from '../../../platform/clock';
import type { Member } from '../../../platform/http/caller';
import { enqueue } from '../../../platform/jobs/job';
import type { Services } from '../../../platform/services';
import { removeFileJob } from '../../../platform/storage/new-file';
import { transact, type Tx } from '../../../platform/storage/transaction';
import type { SendingTables } from './tables';
import type { UploadReading } from './tasks/read-upload';

type UploadRow = SendingTables['heldUploads'];

/** Nobody but its sender can reach an upload, an admin included. */
export const uploadsOf = ({ db, clock }: Services, { userId, companyId }: Member) =>
  db
    .selectFrom('heldUploads')
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .where('expiresAt', '>', instant(clock));

const findRow = (services: Services, member: Member, id: string) =>
  uploadsOf(services, member).selectAll().where('id', '=', id).executeTakeFirst();

/** Also that of an upload that has been sent. */
export async function uploadRow(
  services: Services,
  member: Member,
  id: string
): Promise<UploadRow> {
  const row = await findRow(services, member, id);
  if (!row) throw new ApiError('upload_not_held');
  return row;
}

/** The sender still has the original, so a file that is lost counts as one that is not held. */
export async function heldFile({ files }: Services, { fileKey, sha256, size }: UploadRow) {
  if (!fileKey || (await files.size(fileKey)) !== size) throw new ApiError('upload_not_held');
  return { fileKey, sha256, size, path: files.pathOf(fileKey) };
}

export async function findHeldUpload(services: Services, member: Member, id: string) {
  const row = await uploadRow(services, member, id);
  const reading = JSON.parse(row.reading) as UploadReading;
  return { id, expiresAt: row.expiresAt, ...reading, ...(await heldFile(services, row)) };
}

/** The file goes a little later, since another call may be about to read it. */
export async function releaseUpload(tx: Tx, { id, fileKey }: Pick<UploadRow, 'id' | 'fileKey'>) {
  await tx.db.updateTable('heldUploads').set({ fileKey: null }).where('id', '=', id).execute();
  if (fileKey) await enqueue(tx, removeFileJob, fileKey, { delay: MINUTE });
}

export function discardUpload(services: Services, member: Member, id: string): Promise<void> {
  return transact(services, async tx => {
    const row = await findRow(tx, member, id);
    if (row) await releaseUpload(tx, row);
  });
}
