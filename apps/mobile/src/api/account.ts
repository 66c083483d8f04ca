import type {
  changePasswordRequest,
  loginRequest,
  profileRequest,
  Session,
  User
} from '@esign/domain';
import type { z } from 'zod';
import { forgetAllDeviceKeys, forgetDeviceKey } from '@/device/device-keys';
import { api } from './client';
import { isUnsettled } from './failure';
import { parseServerAddress, saveServerAddress, serverAddress } from './server-address';
import {
  adoptSession,
  endSession,
  renewSession,
  sessionState,
  setFallback,
  updateSession
} from './session';
import { serverAnswers } from './transport';

const logIn = (credentials: z.infer<typeof loginRequest>) =>
  api.postSignedOut<Session>('/auth/login', credentials);

export async function signIn(credentials: z.infer<typeof loginRequest>) {
  await adoptSession(await logIn(credentials));
}

export function requestPasswordLink(email: string) {
  return api.postSignedOut<void>('/auth/forgot-password', { email });
}

/**
 * A change ends the session's tokens, so after a lost answer only the new password leads back in.
 * The user's `passwordChangedAt` moves once it is known: now, or when the server is next reached.
 */
export async function changePassword(user: User, data: z.infer<typeof changePasswordRequest>) {
  async function noteChange(session: Session) {
    // The server has just ended this key, with every other.
    await forgetDeviceKey(user.id);
    return session;
  }
  try {
    await adoptSession(
      await api.asUser<Session>({ method: 'POST', url: '/auth/password', data }).then(noteChange)
    );
  } catch (error) {
    if (!isUnsettled(error)) throw error;
    setFallback(() => logIn({ email: user.email, password: data.newPassword }).then(noteChange));
    await renewSession();
    if (sessionState.get().user?.passwordChangedAt === user.passwordChangedAt) throw error;
  }
}

export async function correctProfile(data: z.infer<typeof profileRequest>) {
  await updateSession({ user: await api.asUser<User>({ method: 'PATCH', url: '/me', data }) });
}

/** Moves to the server at a typed address, or resolves with why not. No secret follows the user there. */
export async function changeServer(typed: string) {
  const address = parseServerAddress(typed);
  if ('problem' in address) return address.problem;
  if (!(await serverAnswers(address.origin))) return 'silent' as const;
  if (address.origin !== serverAddress.get()) {
    await forgetAllDeviceKeys();
    await endSession();
    await saveServerAddress(address.origin);
  }
  return undefined;
}
