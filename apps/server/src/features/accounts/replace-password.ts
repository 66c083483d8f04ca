import { instant } from '../../platform/clock';
import type { Tx } from '../../platform/storage/transaction';
import { revokeLinks } from './links/account-links';
import { withdrawOtps } from './otp/challenges';
import { userKey, type UserRow } from './users';

/** Sets a password and ends all that the old one led to. The caller holds the user's lock. */
export async function replacePassword(tx: Tx, id: string, passwordHash: string): Promise<UserRow> {
  for (const table of ['sessionTokens', 'proofs', 'devices'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await withdrawOtps(tx, userKey(id));
  await revokeLinks(tx, id);
  return tx.db
    .updateTable('users')
    .set({ passwordHash, passwordChangedAt: instant(tx.clock), failedLogins: 0, lockedUntil: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
