import { DAY, HOUR, instant, MINUTE } from '../clock';
import type { Job } from '../jobs/job';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { signerByEmail } from '../signers/find-signer';
import type { Tx } from '../storage/transaction';
import { loadAuthority, openIssuer } from './authority';
import { lockHolder } from './certificate-store';

/** Destroys a removed member's key. The CRL stays silent, so their earlier signatures hold. */
export async function revokeLeaver(tx: Tx, companyId: string, email: string): Promise<void> {
  const signer = await signerByEmail(tx, companyId, email);
  if (!signer) return;
  await lockHolder(tx, signer.id);
  const now = instant(tx.clock);
  await tx.db
    .updateTable('signers')
    .set({ leftAt: now, certificateRequestedAt: null })
    .where('id', '=', signer.id)
    .execute();
  await tx.db
    .updateTable('certificates')
    .set({ sealedKey: null, revokedAt: now })
    .where('signerId', '=', signer.id)
    .where('sealedKey', 'is not', null)
    .execute();
}

/** Destroys the key and lists it on the CRL. The serial may be spelt as any PDF reader shows it. */
export async function declareCompromised({ db, clock }: Services, typed: string): Promise<string> {
  const serial = typed.replace(/^\s*0x|[\s:]/gi, '').toUpperCase();
  const now = instant(clock);
  const listed = await db
    .updateTable('certificates')
    .set(({ fn, val }) => ({
      sealedKey: null,
      revokedAt: fn.coalesce('revokedAt', val(now)),
      compromisedAt: fn.coalesce('compromisedAt', val(now))
    }))
    .where('serial', '=', serial)
    .returning('serial')
    .executeTakeFirst();
  if (!listed) throw new OperatorError(`No certificate here has the serial number ${typed}.`);
  return serial;
}

/** Written for each request, so it is never stale, whichever process took the declaration. */
export async function currentCrl(services: Services): Promise<ArrayBuffer> {
  const { writeCrl } = await import('./x509');
  const now = services.clock.now().getTime();
  const rows = await services.db
    .selectFrom('certificates')
    .select(['serial', 'compromisedAt'])
    .where('compromisedAt', 'is not', null)
    .$narrowType<{ compromisedAt: string }>()
    .execute();
  return writeCrl(
    {
      number: now,
      thisUpdate: new Date(now - MINUTE),
      nextUpdate: new Date(now + DAY),
      compromised: rows.map(row => ({ serial: row.serial, since: new Date(row.compromisedAt) }))
    },
    openIssuer(services, await loadAuthority(services))
  );
}

/** A key that can no longer sign is only a liability. */
export const destroyExpiredKeys: Job = {
  name: 'destroy-expired-keys',
  lane: 'slow',
  every: 6 * HOUR,
  async run({ db, clock }) {
    await db
      .updateTable('certificates')
      .set({ sealedKey: null })
      .where('sealedKey', 'is not', null)
      .where('validTo', '<', instant(clock, -DAY))
      .execute();
  }
};
