import type { OtpChallenge, Proof } from '@esign/domain';
import { api } from './client';

export function sendSigningCode(documentIds: readonly string[]) {
  return api.post<OtpChallenge>('/auth/otp/send', { documentIds });
}

export function verifySigningCode(challengeId: string, code: string) {
  return api.post<Proof>('/auth/otp/verify', { challengeId, code });
}

export function sendEnrolmentCode(password: string) {
  return api.post<OtpChallenge>('/auth/biometric/enrolment', { password });
}
