import type { Certificate, Language } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { signerByEmail } from './find-signer';
import { presentSigner } from './present-signer';
import { transact } from '../../platform/storage/transaction';
import {
  currentCertificate,
  issueUnlessFresh,
  lockHolder,
  stateOf
} from '../certificates/certificate-store';

export async function ownCertificate(
  services: Services,
  { companyId, email }: Member,
  language: Language
): Promise<Certificate> {
  const signer = await signerByEmail(services, companyId, email);
  const certificate = signer && (await currentCertificate(services, signer.id));
  return {
    state: signer?.certificateRequestedAt ? 'requested' : stateOf(services, certificate),
    serial: certificate?.serial ?? null,
    validFrom: certificate?.validFrom ?? null,
    validTo: certificate?.validTo ?? null,
    signer: signer ? presentSigner(signer, language) : null
  };
}

/** Issues or renews at once for a verified member. For a pending one it waits for the decision. */
export async function requestCertificate(services: Services, { companyId, email }: Member) {
  const id = (await signerByEmail(services, companyId, email))?.id;
  if (!id) throw new ApiError('signer_not_verified');
  await transact(services, async tx => {
    await lockHolder(tx, id);
    const signer = await signerByEmail(tx, companyId, email);
    // A removal that got the lock first must not be followed by a new key.
    if (!signer?.userId) throw new ApiError('not_found');
    if (signer.verification === 'rejected') throw new ApiError('signer_not_verified');
    if (signer.verification === 'verified') {
      await issueUnlessFresh(tx, signer);
    } else {
      await tx.db
        .updateTable('signers')
        .set({ certificateRequestedAt: instant(tx.clock) })
        .where('id', '=', id)
        .execute();
    }
  });
}
