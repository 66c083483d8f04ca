import { z } from 'zod';
import { instant } from './common';
import { documentIdsInput, idInput, otpCodeInput, passwordInput } from './inputs';

const hexInput = (bytes: number) => z.hex().length(bytes * 2);

/** POST /auth/otp/send */
export const otpSendRequest = z.object({ documentIds: documentIdsInput });

export const otpChallengeSchema = z.object({
  challengeId: z.string(),
  expiresAt: instant,
  resendAt: instant
});
export type OtpChallenge = z.infer<typeof otpChallengeSchema>;

/** POST /auth/otp/verify */
export const otpVerifyRequest = z.object({ challengeId: idInput, code: otpCodeInput });

export const proofSchema = z.object({ proof: z.string(), expiresAt: instant });
export type Proof = z.infer<typeof proofSchema>;

/** POST /auth/biometric/enrolment, answered with an OTP challenge */
export const startEnrolmentRequest = z.object({ password: passwordInput });

/** POST /auth/biometric/devices, with an Ed25519 key. DELETE …/:deviceId removes it. */
export const enrolDeviceRequest = otpVerifyRequest.extend({ publicKey: hexInput(32) });

export const enrolledDeviceSchema = z.object({ deviceId: z.string() });
export type EnrolledDevice = z.infer<typeof enrolledDeviceSchema>;

/** POST /auth/biometric/login/challenge */
export const loginChallengeRequest = z.object({ deviceId: idInput });

/** POST /auth/biometric/challenge */
export const signingChallengeRequest = loginChallengeRequest.extend({
  documentIds: documentIdsInput
});

export const biometricChallengeSchema = z.object({
  challengeId: z.string(),
  nonce: z.string(),
  expiresAt: instant
});
export type BiometricChallenge = z.infer<typeof biometricChallengeSchema>;

/** POST /auth/biometric/verify, answered with a proof, and /auth/biometric/login, with a session */
export const biometricAnswerRequest = z.object({ challengeId: idInput, signature: hexInput(64) });

/** Names one sign request, so that it can be settled. Every request takes a new one. */
export const attemptIdInput = z.string().regex(/^[\w-]{8,64}$/);

/** POST /documents/settle-signing, answered with those of the documents that you have signed */
export const settleSigningRequest = z.object({
  attemptId: attemptIdInput,
  documentIds: documentIdsInput
});
export type SettleSigningRequest = z.infer<typeof settleSigningRequest>;
