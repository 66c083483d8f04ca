import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import { withdrawMail } from '../../platform/mail/queue-mail';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { forgetDrawnSignature } from '../accounts/drawn-signature';
import { lockHolder } from '../certificates/certificate-store';
import { destroyKeys } from '../certificates/revocation';
import { visibleSigner } from './find-signer';
import { nameColumns, removePhotos, UNREGISTERED } from './personal-data';
import { revokeRegistrationLinks } from './registration-links';

const fieldsOf = ({ db }: Services, signerId: string) =>
  db
    .selectFrom('signatureFields')
    .innerJoin('documents', 'documents.id', 'signatureFields.documentId')
    .select('documents.id')
    .where('signatureFields.signerId', '=', signerId)
    .limit(1);

/** Whether they have signed a document, or an open one names them. */
export async function isInUse(services: Services, signerId: string): Promise<boolean> {
  const found = await fieldsOf(services, signerId)
    .where(row =>
      row('signatureFields.state', '=', 'signed').or('documents.status', 'in', [
        'sent',
        'in_progress'
      ])
    )
    .executeTakeFirst();
  return found !== undefined;
}

/** Erases the person and frees their address. Only a document that ended without them keeps the name. */
export function deleteSigner(services: Services, caller: Member, id: string): Promise<void> {
  return transact(services, async tx => {
    await lockHolder(tx, id);
    const signer = await visibleSigner(tx, caller, id);
    if (await isInUse(tx, id)) throw new ApiError('signer_in_use');

    const fullName = (await fieldsOf(tx, id).executeTakeFirst()) ? signer.fullName : '';
    await tx.db
      .updateTable('signers')
      .set({
        ...UNREGISTERED,
        ...nameColumns({ fullName, email: `${id}@deleted.invalid` }),
        verification: 'rejected',
        certificateRequestedAt: null,
        deletedAt: instant(tx.clock)
      })
      .where('id', '=', id)
      .execute();
    await removePhotos(tx, signer);
    await revokeRegistrationLinks(tx, id);
    if (signer.mailId) await withdrawMail(tx, signer.mailId);
    await forgetDrawnSignature(tx, id);
    await destroyKeys(tx, id);
  });
}
