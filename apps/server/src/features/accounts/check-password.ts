import { LOCKOUT } from '@esign/domain';
import { instant, MINUTE } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact, type Tx } from '../../platform/storage/transaction';
import { findUserByEmail, lockUser, type UserRow } from './users';

export function refuseIfLocked({ clock }: Services, { lockedUntil }: UserRow): void {
  if (lockedUntil && lockedUntil > instant(clock)) {
    throw new ApiError('account_locked', { lockedUntil });
  }
}

/**
 * Runs `grant` if the password is right, and otherwise counts a failure and answers undefined.
 * Hashing is slow and happens outside the lock, but every verdict is reached under it: of any
 * number of simultaneous guesses exactly five are judged, and the rest find the account locked.
 */
export async function withPassword<T extends object>(
  services: Services,
  seen: UserRow,
  password: string,
  grant: (tx: Tx, user: UserRow) => Promise<T>
): Promise<T | undefined> {
  refuseIfLocked(services, seen);
  const matches = await services.passwords.verify(seen.passwordHash, password);

  const { granted, refused } = await transact(services, async tx => {
    const user = await lockUser(tx, seen.id);
    refuseIfLocked(tx, user);
    const update = tx.db.updateTable('users').where('id', '=', user.id);

    if (matches && user.passwordHash === seen.passwordHash) {
      if (user.failedLogins > 0) await update.set({ failedLogins: 0 }).execute();
      return { granted: await grant(tx, user) };
    }
    const failedLogins = user.failedLogins + 1;
    const locked = { failedLogins: 0, lockedUntil: instant(tx.clock, LOCKOUT.minutes * MINUTE) };
    const change = failedLogins < LOCKOUT.failures ? { failedLogins } : locked;
    await update.set(change).execute();
    return { refused: { ...user, ...change } };
  });
  // The failure that locks says so, once it is committed.
  if (refused) refuseIfLocked(services, refused);
  return granted;
}

/** A wrong password counts towards the lock, as it does at sign-in. */
export async function isPasswordOf(services: Services, email: string, password: string) {
  const user = await findUserByEmail(services, email);
  return Boolean(user && (await withPassword(services, user, password, async () => user)));
}
