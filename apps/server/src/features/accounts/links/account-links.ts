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

const findLink = ({ db, clock }: Services, purpose: Purpose, token: string) =>
  db
    .selectFrom('accountLinks')
    .select(['subjectId', 'usedAt'])
    .where('hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();

/** Whom or what the link is for. Reading does not spend it, since mail scanners open links. */
export async function readLink(services: Services, purpose: Purpose, token: string) {
  const link = await findLink(services, purpose, token);
  if (!link || link.usedAt) throw new ApiError('account_link_spent');
  return link.subjectId;
}

/** Whom or what the link was for, if it has done its work. */
export async function readUsedLink(services: Services, purpose: Purpose, token: string) {
  const link = await findLink(services, purpose, token);
  return link?.usedAt ? link.subjectId : undefined;
}

/** The caller holds the lock of the link's subject. */
export async function spendLink(tx: Tx, purpose: Purpose, token: string): Promise<void> {
  await readLink(tx, purpose, token);
  await tx.db
    .updateTable('accountLinks')
    .set({ usedAt: instant(tx.clock) })
    .where('hash', '=', hashToken(token))
    .execute();
}

export async function revokeLinks(tx: Tx, subjectId: string): Promise<void> {
  await tx.db
    .deleteFrom('accountLinks')
    .where('subjectId', '=', subjectId)
    .where('usedAt', 'is', null)
    .execute();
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
