import type { PdfSigner } from '@esign/pades';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact, type Tx } from '../../platform/storage/transaction';
import { loadAuthority } from './authority';
import {
  currentCertificate,
  isFresh,
  issueUnlessFresh,
  keyContext,
  stateOf
} from './certificate-store';
import { pdfAuthority, signerWith } from './pdf-authority';
import type { CertificateRow } from './tables';

const SEAL = { id: null, fullName: 'eSign Business platform seal' };

/** A key that is ready to sign any number of documents, and the name that it is certified for. */
export interface SigningIdentity extends PdfSigner {
  name: string;
  serial: string;
}

export async function unlock(services: Services, name: string, certificate?: CertificateRow) {
  if (!certificate?.sealedKey || stateOf(services, certificate) !== 'active') {
    throw new ApiError('certificate_required');
  }
  const { serial, der, sealedKey } = certificate;
  const sign = signerWith(services.vault.open(keyContext(serial), sealedKey));
  const ca = await loadAuthority(services);
  return {
    name,
    serial,
    certificates: [der, ca.issuerDer, ca.rootDer],
    authority: await pdfAuthority(services, ca),
    sign(data: Uint8Array) {
      // It may run out in the middle of a batch.
      if (stateOf(services, certificate) !== 'active') throw new ApiError('certificate_required');
      return sign(data);
    }
  };
}

/** Throws unless the key may still sign. Nobody can then destroy it until the transaction ends. */
export async function holdKey(tx: Tx, { serial }: SigningIdentity): Promise<void> {
  const certificate = await tx.db
    .selectFrom('certificates')
    .selectAll()
    .where('serial', '=', serial)
    .$if(tx.dialect === 'postgres', query => query.forShare())
    .executeTakeFirst();
  if (stateOf(tx, certificate) !== 'active') throw new ApiError('certificate_required');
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
