import type { Session } from '@esign/domain';
import { invalidInput } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Account } from '../../platform/http/caller';
import { withPassword } from './check-password';
import { replacePassword } from './replace-password';
import { startSession } from './sessions';
import { getUser } from './users';

export async function changePassword(
  services: Services,
  { userId }: Account,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string }
): Promise<Session> {
  const user = await getUser(services, userId);
  const passwordHash = await services.passwords.hash(newPassword);
  const session = await withPassword(services, user, currentPassword, async tx =>
    startSession(tx, await replacePassword(tx, userId, passwordHash))
  );
  if (!session) throw invalidInput({ currentPassword: 'password_wrong' });
  return session;
}
