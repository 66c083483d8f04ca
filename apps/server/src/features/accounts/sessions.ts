import { isPasswordOverdue, type Session } from '@esign/domain';
import { DAY, instant, MINUTE } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import { hashToken, newToken } from '../../platform/keys/tokens';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { transact, type Tx } from '../../platform/storage/transaction';
import { describeUser, lockUser, type UserRow } from './users';

const LIFETIME = { access: 15 * MINUTE, refresh: 30 * DAY };

/** A spent refresh token that comes back this soon lost a race. Later, it was copied. */
const RACE_GRACE = MINUTE;

/** Issues a pair of tokens. The caller holds the user's lock. */
export async function startSession(tx: Tx, user: UserRow, sessionId = newId()): Promise<Session> {
  const tokens = { access: newToken(), refresh: newToken() };
  const rows = (['access', 'refresh'] as const).map(kind => ({
    hash: hashToken(tokens[kind]),
    kind,
    sessionId,
    userId: user.id,
    expiresAt: instant(tx.clock, LIFETIME[kind])
  }));
  await tx.db.insertInto('sessionTokens').values(rows).execute();

  return {
    accessToken: tokens.access,
    refreshToken: tokens.refresh,
    user: await describeUser(tx, user),
    mustChangePassword: isPasswordOverdue(new Date(user.passwordChangedAt), tx.clock.now())
  };
}

/** Finds a refresh token, and reads it again under its user's lock. */
async function lockRefreshToken(tx: Tx, refreshToken: string) {
  const query = tx.db
    .selectFrom('sessionTokens')
    .selectAll()
    .where('hash', '=', hashToken(refreshToken))
    .where('kind', '=', 'refresh');
  const seen = await query.executeTakeFirst();
  const user = seen && (await lockUser(tx, seen.userId));
  const token = user && (await query.executeTakeFirst());
  return token && { token, user };
}

const deleteTokens = (tx: Tx, sessionId: string) =>
  tx.db.deleteFrom('sessionTokens').where('sessionId', '=', sessionId);

/**
 * Spends a refresh token on a new pair. A caller whose answer was lost repeats the call with the
 * same `retryKey`, and gets a pair in place of the one that it never saw.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
  retryKey?: string
): Promise<Session> {
  const retryKeyHash = retryKey ? hashToken(retryKey) : null;
  const session = await transact(services, async tx => {
    const found = await lockRefreshToken(tx, refreshToken);
    if (!found || found.token.expiresAt <= instant(tx.clock)) return undefined;
    const { hash, sessionId, usedAt } = found.token;

    if (!usedAt) {
      const update = tx.db.updateTable('sessionTokens').where('sessionId', '=', sessionId);
      await update.set({ retryKeyHash: null }).where('retryKeyHash', 'is not', null).execute();
      await update
        .set({ usedAt: instant(tx.clock), retryKeyHash })
        .where('hash', '=', hash)
        .execute();
    } else if (retryKeyHash && retryKeyHash === found.token.retryKeyHash) {
      await deleteTokens(tx, sessionId).where('usedAt', 'is', null).execute();
    } else {
      if (usedAt < instant(tx.clock, -RACE_GRACE)) await deleteTokens(tx, sessionId).execute();
      return undefined;
    }
    return startSession(tx, found.user, sessionId);
  });
  if (!session) throw new ApiError('unauthenticated');
  return session;
}

export function endSession(services: Services, refreshToken: string): Promise<void> {
  return transact(services, async tx => {
    const found = await lockRefreshToken(tx, refreshToken);
    if (found) await deleteTokens(tx, found.token.sessionId).execute();
  });
}
