import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { DAY, HOUR, instant, MINUTE } from '../../platform/clock';
import type { Job } from '../../platform/jobs/job';
import { OperatorError } from '../../platform/operator-error';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import { loadAuthority, openIssuer } from './authority';
import type { CompromisedKey, Credential } from './x509';

/** Destroys a holder's keys. The CRL stays silent, so their earlier signatures hold. */
export async function destroyKeys(tx: Tx, signerId: string): Promise<void> {
  await tx.db
    .updateTable('certificates')
    .set({ sealedKey: null, revokedAt: instant(tx.clock) })
    .where('signerId', '=', signerId)
    .where('sealedKey', 'is not', null)
    .execute();
}

/**
 * Destroys the key and lists it on the CRL, as compromised since the given time or else since it was
 * first declared. The serial may be spelt as any PDF reader shows it.
 */
export async function declareCompromised(services: Services, typed: string, typedSince?: string) {
  const serial = typed.replace(/^\s*0x|[\s:]/gi, '').toUpperCase();
  const now = instant(services.clock);
  const since = typedSince === undefined ? undefined : readPastTime(typedSince, now);
  const listed = await services.db
    .updateTable('certificates')
    .set(({ fn, val }) => ({
      sealedKey: null,
      revokedAt: fn.coalesce('revokedAt', val(now)),
      compromisedAt: since ?? fn.coalesce('compromisedAt', val(now))
    }))
    .where('serial', '=', serial)
    .returning(['serial', 'compromisedAt as since'])
    .$narrowType<{ since: string }>()
    .executeTakeFirst();
  if (!listed) throw new OperatorError(`No certificate here has the serial number ${typed}.`);
  return listed;
}

/** Without a zone, a time would mean something else on each machine. */
function readPastTime(typed: string, now: string): string {
  const time = parseISO(typed.trim());
  if (!isValid(time) || !/^\d{4}-.*[T ].*(Z|[+-]\d\d(:?\d\d)?)$/.test(typed.trim())) {
    throw new OperatorError(
      `"${typed}" is not a time with its zone, such as 2027-01-06T09:00+07:00.`
    );
  }
  if (time.toISOString() > now) throw new OperatorError(`${typed} is still in the future.`);
  return time.toISOString();
}

export async function compromisedKeys({ db }: Services): Promise<CompromisedKey[]> {
  const rows = await db
    .selectFrom('certificates')
    .select(['serial', 'compromisedAt'])
    .where('compromisedAt', 'is not', null)
    .$narrowType<{ compromisedAt: string }>()
    .execute();
  return rows.map(row => ({ serial: row.serial, since: new Date(row.compromisedAt) }));
}

export async function revocationList(
  { clock }: Services,
  issuer: Credential,
  compromised: CompromisedKey[],
  thisUpdate: Date
) {
  const { writeCrl } = await import('./x509');
  const now = clock.now().getTime();
  return writeCrl(
    { number: now, thisUpdate, nextUpdate: new Date(now + DAY), compromised },
    issuer
  );
}

/** Written for each request, so it is never stale, whichever process took the declaration. */
export async function currentCrl(services: Services) {
  const issuer = openIssuer(services, await loadAuthority(services));
  // A validator whose clock runs a little behind must not find it premature.
  const thisUpdate = new Date(instant(services.clock, -MINUTE));
  return revocationList(services, issuer, await compromisedKeys(services), thisUpdate);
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
