import { otpChallengeSchema, otpSendRequest, otpVerifyRequest, proofSchema } from '@esign/domain';
import { defineRoute } from '../../../platform/http/route';
import { sendSigningOtp, verifySigningOtp } from './signing-otp';

export const otpRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/otp/send',
    summary: 'Mail a code with which to sign the named documents',
    access: 'sign',
    rateLimit: 'otp',
    body: otpSendRequest,
    response: otpChallengeSchema,
    errors: ['otp_too_soon', 'otp_blocked'],
    handle: ({ services, caller, body }) => sendSigningOtp(services, caller, body.documentIds)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Trade the code for a ten-minute proof',
    access: 'sign',
    rateLimit: 'otp',
    body: otpVerifyRequest,
    response: proofSchema,
    errors: ['otp_wrong', 'otp_spent'],
    handle: ({ services, caller, body }) => verifySigningOtp(services, caller, body)
  })
];
