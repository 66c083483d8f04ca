import { instant } from '../../platform/clock';
import type { Tx } from '../../platform/storage/transaction';
import { lockHolder } from '../certificates/certificate-store';
import { destroyKeys } from '../certificates/revocation';
import { signerByEmail } from './find-signer';

/** Notes that a member was removed, and destroys their key. */
export async function revokeLeaver(tx: Tx, companyId: string, email: string): Promise<void> {
  const signer = await signerByEmail(tx, companyId, email);
  if (!signer) return;
  await lockHolder(tx, signer.id);
  await tx.db
    .updateTable('signers')
    .set({ leftAt: instant(tx.clock), certificateRequestedAt: null })
    .where('id', '=', signer.id)
    .execute();
  await destroyKeys(tx, signer.id);
}
