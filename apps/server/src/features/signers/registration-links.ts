import { DAY, instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken, newToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import { signerById } from './find-signer';

export const REGISTRATION_DAYS = 14;

/** A link on which one person registers, and sees how that went. It opens no document. */
export function newRegistrationLink({ db, clock, settings }: Tx, signerId: string) {
  const token = newToken();
  const expiresAt = instant(clock, REGISTRATION_DAYS * DAY);
  const link = { hash: hashToken(token), signerId, createdAt: instant(clock), expiresAt };
  return {
    url: `${settings.publicUrl}/r/${token}`,
    expiresAt,
    save: () => db.insertInto('registrationLinks').values(link).execute()
  };
}

/** Reading spends nothing, since mail scanners open links. */
export async function followRegistrationLink(services: Services, token: string) {
  const link = await services.db
    .selectFrom('registrationLinks')
    .select(['signerId', 'expiresAt'])
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
  const signer = link && (await signerById(services, link.signerId));
  if (!link || !signer) throw new ApiError('not_found');
  return { signer, hasExpired: link.expiresAt <= instant(services.clock) };
}

export async function lastLinkSentAt({ db }: Services, signerId: string): Promise<string | null> {
  const { at } = await db
    .selectFrom('registrationLinks')
    .select(({ fn }) => fn.max<string | null>('createdAt').as('at'))
    .where('signerId', '=', signerId)
    .executeTakeFirstOrThrow();
  return at;
}

export async function revokeRegistrationLinks({ db }: Tx, signerId: string): Promise<void> {
  await db.deleteFrom('registrationLinks').where('signerId', '=', signerId).execute();
}
