import { isDueForRenewal, type CertificateState } from '@esign/domain';
import { addYears } from 'date-fns/addYears';
import { startOfSecond } from 'date-fns/startOfSecond';
import { instant, MINUTE } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { lock, type Tx } from '../../platform/storage/transaction';
import { loadAuthority, openIssuer } from './authority';
import type { CertificateRow } from './tables';

/** A signer record, or with a null id the platform's seal. */
export interface Holder {
  id: string | null;
  fullName: string;
}

/** A validator whose clock runs a little behind must not find a new certificate premature. */
const BACKDATING = 5 * MINUTE;

export const keyContext = (serial: string) => `certificate-key:${serial}`;

/** Orders everything that changes a holder's verification or certificates. */
export const lockHolder = (tx: Tx, id: Holder['id']) => lock(tx, `signer:${id ?? 'seal'}`);

export function currentCertificate({ db }: Services, holderId: Holder['id']) {
  return db
    .selectFrom('certificates')
    .selectAll()
    .where('signerId', holderId === null ? 'is' : '=', holderId)
    .orderBy('generation', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function stateOf({ clock }: Services, certificate?: CertificateRow): CertificateState {
  if (!certificate) return 'none';
  if (certificate.revokedAt) return 'revoked';
  return certificate.validTo <= instant(clock) || !certificate.sealedKey ? 'expired' : 'active';
}

/** Active, and not yet in its last days. */
export function isFresh(services: Services, certificate: CertificateRow): boolean {
  return (
    stateOf(services, certificate) === 'active' &&
    !isDueForRenewal(certificate.validTo, services.clock.now())
  );
}

/** Issues a certificate for a year, unless the holder has a fresh one. A repeat changes nothing. */
export async function issueUnlessFresh(tx: Tx, holder: Holder): Promise<CertificateRow> {
  await lockHolder(tx, holder.id);
  const previous = await currentCertificate(tx, holder.id);
  if (previous && isFresh(tx, previous)) return previous;

  const { certifyNewKey } = await import('./x509');
  const authority = await loadAuthority(tx);
  const notBefore = startOfSecond(tx.clock.now().getTime() - BACKDATING);
  const notAfter = addYears(notBefore, 1);
  const { serial, der, key } = await certifyNewKey(
    {
      use: 'signing',
      name: holder.fullName,
      subjectId: holder.id ?? undefined,
      notBefore,
      notAfter,
      crlUrl: new URL('/api/v1/ca.crl', tx.settings.publicUrl).href
    },
    openIssuer(tx, authority)
  );

  if (previous) {
    await tx.db
      .updateTable('certificates')
      .set({ sealedKey: null })
      .where('serial', '=', previous.serial)
      .execute();
  }
  return tx.db
    .insertInto('certificates')
    .values({
      serial,
      authorityId: authority.id,
      signerId: holder.id,
      generation: (previous?.generation ?? 0) + 1,
      der,
      sealedKey: tx.vault.seal(keyContext(serial), key),
      validFrom: notBefore.toISOString(),
      validTo: notAfter.toISOString()
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
