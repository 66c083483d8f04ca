import {
  changePasswordRequest,
  loginRequest,
  profileRequest,
  refreshRequest,
  sessionSchema,
  userSchema
} from '@esign/domain';
import { defineRoute } from '../../platform/http/route';
import { changePassword } from './change-password';
import { drawnSignatureRoutes } from './drawn-signature-routes';
import { login } from './login';
import { endSession, refreshSession } from './sessions';
import { correctProfile } from './users';

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email and a password',
    access: 'public',
    rateLimit: 'signIn',
    body: loginRequest,
    response: sessionSchema,
    errors: ['wrong_credentials', 'account_locked'],
    handle: ({ services, body }) => login(services, body.email, body.password)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token, once, for a new pair of tokens',
    access: 'public',
    body: refreshRequest,
    response: sessionSchema,
    headers: {
      'Idempotency-Key': 'A random value with which to repeat the call if its answer is lost'
    },
    errors: ['unauthenticated'],
    handle: ({ services, body, header }) =>
      refreshSession(services, body.refreshToken, header('idempotency-key'))
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session that a refresh token belongs to',
    access: 'public',
    body: refreshRequest,
    handle: ({ services, body }) => endSession(services, body.refreshToken)
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password, which ends all earlier tokens, proofs and device keys',
    access: 'signedIn',
    allowsOverduePassword: true,
    rateLimit: 'signIn',
    body: changePasswordRequest,
    response: sessionSchema,
    errors: ['account_locked'],
    handle: ({ services, caller, body }) => changePassword(services, caller, body)
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Correct the caller's own name and phone",
    access: 'signedIn',
    body: profileRequest,
    response: userSchema,
    handle: ({ services, caller, body }) => correctProfile(services, caller.userId, body)
  }),
  ...drawnSignatureRoutes
];
