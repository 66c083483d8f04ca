import {
  biometricMessage,
  type BiometricChallenge,
  type BiometricChallengeTerms,
  type EnrolledDevice,
  type Proof,
  type Session,
  type User
} from '@esign/domain';
import { useQuery } from '@tanstack/react-query';
import { findBiometricMethod, promptBiometrics } from '@/device/biometrics';
import { forgetDeviceKey, readDeviceKeys, saveDeviceKey } from '@/device/device-keys';
import { createKeyPair, signText } from '@/device/key-pair';
import type { BiometricPromptWording, DeviceKey } from '@/types/biometrics';
import { api } from './client';
import { refusalOf } from './failure';
import { queryClient } from './query-client';
import { serverAddress } from './server-address';
import { updateSession } from './session';
import { useStore } from './store';

const SETUP_KEY = 'biometric-setup';

async function keysForThisServer() {
  return (await readDeviceKeys()).filter(key => key.server === serverAddress.get());
}

async function keyOf(userId: string) {
  return (await keysForThisServer()).find(key => key.userId === userId);
}

/** This device's method, and who has turned it on here, the latest first. Holds no secret. */
export function useBiometricSetup() {
  return useQuery({
    queryKey: [SETUP_KEY, useStore(serverAddress)],
    queryFn: async () => ({
      method: await findBiometricMethod(),
      accounts: (await keysForThisServer()).map(({ userId, email }) => ({ userId, email }))
    }),
    networkMode: 'always',
    gcTime: 0
  });
}

const refreshSetup = () => queryClient.invalidateQueries({ queryKey: [SETUP_KEY] });

async function dropKey(userId: string) {
  await forgetDeviceKey(userId);
  await refreshSetup();
}

/** Registers a new key for this device, with the code that the user's password earned. */
export async function enrolDevice(user: User, challengeId: string, code: string) {
  const server = serverAddress.get() ?? '';
  const { secretKey, publicKey } = createKeyPair();
  const { deviceId } = await api.post<EnrolledDevice>('/auth/biometric/devices', {
    challengeId,
    code,
    publicKey
  });
  await saveDeviceKey({ server, userId: user.id, email: user.email, deviceId, secretKey });
  await updateSession({ user: { ...user, biometricEnabled: true } });
  await refreshSetup();
}

export async function withdrawDevice(userId: string) {
  const key = await keyOf(userId);
  if (key) await api.delete(`/auth/biometric/devices/${encodeURIComponent(key.deviceId)}`);
  await dropKey(userId);
}

interface Errand<Result> extends Pick<BiometricChallengeTerms, 'purpose' | 'documentIds'> {
  userId: string;
  wording: BiometricPromptWording;
  ask: (key: DeviceKey) => Promise<BiometricChallenge>;
  answer: (signed: { challengeId: string; signature: string }) => Promise<Result>;
}

/** One prompt, then the key signs the server's challenge. The key is used nowhere else. */
async function answerChallenge<Result>({
  userId,
  purpose,
  documentIds,
  ...errand
}: Errand<Result>) {
  const key = await keyOf(userId);
  if (!key || !(await findBiometricMethod())) return 'fallback';

  // The challenge comes first, so that nobody is prompted for a key the server has dropped.
  const { challengeId, nonce } = await errand.ask(key).catch(async (error: unknown) => {
    if (refusalOf(error, 'biometric_rejected')) await dropKey(userId);
    throw error;
  });
  const outcome = await promptBiometrics(errand.wording);
  if (outcome !== 'passed') return outcome;

  const message = biometricMessage({ purpose, challengeId, nonce, documentIds });
  return errand.answer({ challengeId, signature: signText(message, key.secretKey) });
}

export function proveWithBiometrics(
  userId: string,
  documentIds: readonly string[],
  wording: BiometricPromptWording
) {
  return answerChallenge({
    userId,
    wording,
    purpose: 'sign',
    documentIds,
    ask: ({ deviceId }) => api.post('/auth/biometric/challenge', { deviceId, documentIds }),
    answer: signed => api.post<Proof>('/auth/biometric/verify', signed)
  });
}

export function signInWithBiometrics(userId: string, wording: BiometricPromptWording) {
  return answerChallenge({
    userId,
    wording,
    purpose: 'login',
    documentIds: [],
    ask: ({ deviceId }) => api.postSignedOut('/auth/biometric/login/challenge', { deviceId }),
    answer: signed => api.postSignedOut<Session>('/auth/biometric/login', signed)
  });
}
