import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import {
  currentCertificate,
  issueUnlessFresh,
  lockHolder
} from '../certificates/certificate-store';
import { unlock, type SigningIdentity } from '../certificates/signing-identity';
import { leftSince, signerById } from '../signers/find-signer';

async function verifiedSigner(services: Services, signerId: string | undefined) {
  const signer = signerId === undefined ? undefined : await signerById(services, signerId);
  if (signer?.verification !== 'verified') throw new ApiError('signer_not_verified');
  return signer;
}

/** For a member, who must have asked for their certificate. */
export async function memberIdentity(
  services: Services,
  signerId: string | undefined
): Promise<SigningIdentity> {
  const { id, fullName } = await verifiedSigner(services, signerId);
  return unlock(services, fullName, await currentCertificate(services, id));
}

/**
 * For an external signer who has just consented, which is their request for a certificate. A leaver
 * signs only what was sent after they left: what came before was addressed to them as a member.
 */
export function consentingIdentity(
  services: Services,
  signerId: string,
  documentSentAt: string
): Promise<SigningIdentity> {
  return transact(services, async tx => {
    await lockHolder(tx, signerId);
    const signer = await verifiedSigner(tx, signerId);
    if (leftSince(signer, documentSentAt)) throw new ApiError('signer_left');
    return unlock(tx, signer.fullName, await issueUnlessFresh(tx, signer));
  });
}
