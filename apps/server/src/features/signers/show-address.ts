import { instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { currentCertificate, lockHolder } from '../certificates/certificate-store';
import { decide } from './decide';
import { signerById } from './find-signer';
import { readNationalId } from './personal-data';
import type { SignerRow } from './tables';

export const ID_TRIES = 5;

/**
 * Whether the reader of the record's address is known to be its person. A certificate says so too:
 * an outsider gets one by signing, and a member by asking from their own account.
 */
export async function hasShownAddress(services: Services, signer: SignerRow): Promise<boolean> {
  return signer.addressShownAt !== null || !!(await currentCertificate(services, signer.id));
}

/**
 * A link's holder types the national ID that was registered in person. The last wrong try rejects
 * the record, which tells the senders whose documents wait on it.
 */
export function showAddress(services: Services, id: string, nationalId: string): Promise<void> {
  return transact(services, async tx => {
    await lockHolder(tx, id);
    const signer = await signerById(tx, id);
    if (signer?.verification !== 'verified' || (await hasShownAddress(tx, signer))) return;

    const isRight = nationalId === readNationalId(tx, signer);
    const wrongIdTries = signer.wrongIdTries + 1;
    await tx.db
      .updateTable('signers')
      .set(isRight ? { addressShownAt: instant(tx.clock) } : { wrongIdTries })
      .where('id', '=', id)
      .execute();
    if (!isRight && wrongIdTries >= ID_TRIES) {
      await decide(tx, signer, { verifier: null, rejectCode: 'address_not_shown' });
    }
  });
}
