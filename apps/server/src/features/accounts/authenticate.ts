import { isPasswordOverdue } from '@esign/domain';
import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import type { Account } from '../../platform/http/caller';

/** Looked up on every call, so that a sign-out or a changed password takes effect at once. */
export async function authenticate({ db, clock }: Services, accessToken = '') {
  const row = await db
    .selectFrom('sessionTokens')
    .innerJoin('users', 'users.id', 'sessionTokens.userId')
    .select(['userId', 'email', 'fullName', 'passwordChangedAt'])
    .where('hash', '=', hashToken(accessToken))
    .where('kind', '=', 'access')
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  if (!row) throw new ApiError('unauthenticated');

  const account: Account = { userId: row.userId, email: row.email, fullName: row.fullName };
  const passwordOverdue = isPasswordOverdue(new Date(row.passwordChangedAt), clock.now());
  return { account, passwordOverdue };
}
