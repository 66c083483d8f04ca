import type { Session } from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { withPassword } from './check-password';
import { startSession } from './sessions';
import { findUserByEmail } from './users';

export async function login(services: Services, email: string, password: string): Promise<Session> {
  const user = await findUserByEmail(services, email);
  // An unknown address takes as long as a known one.
  if (!user) await services.passwords.hash(password);
  const session = user && (await withPassword(services, user, password, startSession));
  if (!session) throw new ApiError('wrong_credentials');
  return session;
}
