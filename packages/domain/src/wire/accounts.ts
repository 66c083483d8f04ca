import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { instant } from './common';
import {
  emailInput,
  nameInput,
  newPasswordInput,
  passwordInput,
  phoneInput,
  tokenInput
} from './inputs';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string(),
  phone: z.string(),
  passwordChangedAt: instant,
  biometricEnabled: z.boolean()
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  mustChangePassword: z.boolean()
});
export type Session = z.infer<typeof sessionSchema>;

/** POST /auth/login */
export const loginRequest = z.object({ email: emailInput, password: passwordInput });

/** POST /auth/refresh and /auth/logout */
export const refreshRequest = z.object({ refreshToken: tokenInput });

/** POST /auth/password */
export const changePasswordRequest = z
  .object({ currentPassword: passwordInput, newPassword: newPasswordInput })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ['newPassword'],
    ...problem('password_unchanged')
  });

/** POST /auth/forgot-password, answered 204 whether or not the account exists */
export const forgotPasswordRequest = z.object({ email: emailInput });

/** PATCH /me */
export const profileRequest = z.object({ fullName: nameInput, phone: phoneInput });
