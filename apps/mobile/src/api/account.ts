import type { changePasswordRequest, loginRequest, Session } from '@esign/domain';
import type { z } from 'zod';
import { forgetAllDeviceKeys, forgetDeviceKey } from '@/device/device-keys';
import { api } from './client';
import { parseServerAddress, saveServerAddress, serverAddress } from './server-address';
import { adoptSession, endSession } from './session';
import { serverAnswers } from './transport';

export async function signIn(credentials: z.infer<typeof loginRequest>) {
  await adoptSession(await api.postSignedOut<Session>('/auth/login', credentials));
}

export function requestPasswordLink(email: string) {
  return api.postSignedOut<void>('/auth/forgot-password', { email });
}

export async function changePassword(data: z.infer<typeof changePasswordRequest>) {
  const session = await api.asUser<Session>({ method: 'POST', url: '/auth/password', data });
  await adoptSession(session);
  // The server has just ended this key, with every other.
  await forgetDeviceKey(session.user.id);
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
