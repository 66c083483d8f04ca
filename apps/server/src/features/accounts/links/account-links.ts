import { DAY, HOUR, instant } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import { hashToken, newToken } from '../../../platform/keys/tokens';
import type { Services } from '../../../platform/services';
import type { Tx } from '../../../platform/storage/transaction';

export const FORGOT_PATH = '/forgot';
export const INVITATION_DAYS = 7;

const LIFETIME = { invite: INVITATION_DAYS * DAY, reset: HOUR };
type Purpose = keyof typeof LIFETIME;

/** A single-use link to the portal page for `purpose`. */
export async function createLink(tx: Tx, purpose: Purpose, subjectId: string) {
  const token = newToken();
  const expiresAt = instant(tx.clock, LIFETIME[purpose]);
  await tx.db
    .insertInto('accountLinks')
    .values({ hash: hashToken(token), purpose, subjectId, createdAt: instant(tx.clock), expiresAt })
    .execute();
  return { url: `${tx.settings.publicUrl}/${purpose}/${token}`, expiresAt };
}

/** Whom or what the link is for. Reading does not spend it, since mail scanners open links. */
export async function readLink({ db, clock }: Services, purpose: Purpose, token: string) {
  const link = await db
    .selectFrom('accountLinks')
    .select('subjectId')
    .where('hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  if (!link) throw new ApiError('account_link_spent');
  return link.subjectId;
}

export async function revokeLinks(tx: Tx, subjectId: string): Promise<void> {
  await tx.db.deleteFrom('accountLinks').where('subjectId', '=', subjectId).execute();
}

export async function countLinksThisHour({ db, clock }: Services, subjectId: string) {
  const { count } = await db
    .selectFrom('accountLinks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('subjectId', '=', subjectId)
    .where('createdAt', '>', instant(clock, -HOUR))
    .executeTakeFirstOrThrow();
  return count;
}
