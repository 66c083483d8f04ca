import type { PdfSigner } from '@esign/pades';
import { createPrivateKey, sign } from 'node:crypto';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { leftSince, signerById } from '../signers/find-signer';
import { transact } from '../storage/transaction';
import { loadAuthority } from './authority';
import {
  currentCertificate,
  isFresh,
  issueUnlessFresh,
  keyContext,
  lockHolder,
  stateOf
} from './certificate-store';
import type { CertificateRow } from './tables';

const SEAL = { id: null, fullName: 'eSign Business platform seal' };

/** A key that is ready to sign any number of documents, and the name that it is certified for. */
export interface SigningIdentity extends PdfSigner {
  name: string;
  serial: string;
}

async function unlock(services: Services, name: string, certificate?: CertificateRow) {
  if (!certificate?.sealedKey || stateOf(services, certificate) !== 'active') {
    throw new ApiError('certificate_required');
  }
  const { serial, der, sealedKey } = certificate;
  const pkcs8 = services.vault.open(keyContext(serial), sealedKey);
  const key = createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' });
  const { issuerDer, rootDer } = await loadAuthority(services);
  return {
    name,
    serial,
    certificates: [der, issuerDer, rootDer],
    sign(data: Uint8Array) {
      // It may run out in the middle of a batch.
      if (stateOf(services, certificate) !== 'active') throw new ApiError('certificate_required');
      return sign('sha256', data, key);
    }
  };
}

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

/** The platform's own identity, for stamps and QR seals. It renews itself. */
export async function sealIdentity(services: Services): Promise<SigningIdentity> {
  const current = await currentCertificate(services, SEAL.id);
  const certificate =
    current && isFresh(services, current)
      ? current
      : await transact(services, tx => issueUnlessFresh(tx, SEAL));
  return unlock(services, SEAL.fullName, certificate);
}
