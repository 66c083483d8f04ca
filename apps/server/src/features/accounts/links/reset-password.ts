import { invalidInput } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/storage/transaction';
import { replacePassword } from '../replace-password';
import { getUser, lockUser } from '../users';
import { readLink, readUsedLink, spendLink } from './account-links';

export const userToReset = async (services: Services, token: string) =>
  getUser(services, await readLink(services, 'reset', token));

/** The user whose password this link has already set. */
export async function userAlreadyReset(services: Services, token: string) {
  const userId = await readUsedLink(services, 'reset', token);
  return userId === undefined ? undefined : getUser(services, userId);
}

export async function resetPassword(services: Services, token: string, password: string) {
  const user = await userToReset(services, token);
  // Otherwise a reset would be a way around the 180-day change.
  if (await services.passwords.verify(user.passwordHash, password)) {
    throw invalidInput({ password: 'password_unchanged' });
  }
  const passwordHash = await services.passwords.hash(password);

  await transact(services, async tx => {
    await lockUser(tx, user.id);
    await spendLink(tx, 'reset', token);
    await replacePassword(tx, user.id, passwordHash);
  });
}
