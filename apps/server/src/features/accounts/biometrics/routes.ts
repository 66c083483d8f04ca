import {
  biometricAnswerRequest,
  biometricChallengeSchema,
  enrolDeviceRequest,
  enrolledDeviceSchema,
  loginChallengeRequest,
  otpChallengeSchema,
  proofSchema,
  sessionSchema,
  signingChallengeRequest,
  startEnrolmentRequest
} from '@esign/domain';
import { defineRoute } from '../../../platform/http/route';
import { challengeDevice, loginWithDevice, proveWithDevice } from './challenges';
import { enrolDevice, removeDevice, startEnrolment } from './devices';

export const biometricRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/biometric/enrolment',
    summary: 'Check the password, and mail a code with which to enrol a device',
    access: 'signedIn',
    rateLimit: 'otp',
    body: startEnrolmentRequest,
    response: otpChallengeSchema,
    errors: ['account_locked', 'otp_too_soon', 'otp_blocked'],
    handle: ({ services, caller, body }) => startEnrolment(services, caller, body.password)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/biometric/devices',
    summary: "Register a device's Ed25519 public key, with the mailed code",
    access: 'signedIn',
    rateLimit: 'otp',
    body: enrolDeviceRequest,
    response: enrolledDeviceSchema,
    status: 201,
    errors: ['otp_wrong', 'otp_spent'],
    handle: ({ services, caller, body }) => enrolDevice(services, caller, body)
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/biometric/devices/{deviceId}',
    summary: "Forget one of the caller's devices",
    access: 'signedIn',
    handle: ({ services, caller, params }) => removeDevice(services, caller, params.deviceId)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/biometric/login/challenge',
    summary: 'Get a single-use challenge with which a device signs in',
    access: 'public',
    rateLimit: 'signIn',
    body: loginChallengeRequest,
    response: biometricChallengeSchema,
    errors: ['biometric_rejected'],
    handle: ({ services, body }) => challengeDevice(services, body.deviceId)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/biometric/login',
    summary: "Sign in with the device's signature over that challenge",
    access: 'public',
    rateLimit: 'signIn',
    body: biometricAnswerRequest,
    response: sessionSchema,
    errors: ['biometric_rejected', 'account_locked'],
    handle: ({ services, body }) => loginWithDevice(services, body)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/biometric/challenge',
    summary: 'Get a single-use challenge with which a device confirms the named documents',
    access: 'sign',
    rateLimit: 'otp',
    body: signingChallengeRequest,
    response: biometricChallengeSchema,
    errors: ['biometric_rejected'],
    handle({ services, caller, body: { deviceId, documentIds } }) {
      return challengeDevice(services, deviceId, { member: caller, documentIds });
    }
  }),
  defineRoute({
    method: 'post',
    path: '/auth/biometric/verify',
    summary: "Trade the device's signature over that challenge for a ten-minute proof",
    access: 'sign',
    rateLimit: 'otp',
    body: biometricAnswerRequest,
    response: proofSchema,
    errors: ['biometric_rejected'],
    handle: ({ services, caller, body }) => proveWithDevice(services, caller, body)
  })
];
