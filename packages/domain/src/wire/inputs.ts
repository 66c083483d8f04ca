import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { LIMITS, OTP } from '../limits';
import { isNationalId } from '../rules/national-id';
import { unmetPasswordRules } from '../rules/password';
import { toE164 } from '../rules/phone';
import { tidyLine, ungroupDigits } from '../rules/text';

const typed = z.string(problem('required'));

export function lineInput(maxLength: number) {
  return typed.overwrite(tidyLine).min(1, problem('required')).max(maxLength, problem('too_long'));
}

export const idInput = typed
  .trim()
  .toLowerCase()
  .regex(/^[\w-]{1,64}$/, problem('invalid'));

export const emailInput = typed
  .overwrite(tidyLine)
  .toLowerCase()
  .max(254, problem('too_long'))
  .regex(z.regexes.email, problem('email_invalid'));

export const nameInput = lineInput(LIMITS.nameLength);
export const reasonInput = lineInput(LIMITS.reasonLength);
export const searchInput = z
  .string()
  .overwrite(tidyLine)
  .max(LIMITS.titleLength, problem('too_long'));

export const phoneInput = typed
  .overwrite(phone => toE164(phone) ?? phone)
  .refine(phone => toE164(phone) !== undefined, problem('phone_invalid'));

export const nationalIdInput = typed
  .overwrite(ungroupDigits)
  .refine(isNationalId, problem('national_id_invalid'));

// Keyboards differ in how they compose accents; spaces and letter case are kept as typed.
export const passwordInput = typed
  .normalize('NFC')
  .min(1, problem('required'))
  .max(LIMITS.passwordLength, problem('too_long'));

export const newPasswordInput = passwordInput.refine(
  password => unmetPasswordRules(password).length === 0,
  problem('password_weak')
);

export const otpCodeInput = typed
  .overwrite(ungroupDigits)
  .regex(new RegExp(`^\\d{${OTP.digits}}$`), problem('code_invalid'));

export const tokenInput = typed.min(1, problem('required')).max(4096, problem('too_long'));

export const documentIdsInput = z
  .array(idInput, problem('documents_required'))
  .min(1, problem('documents_required'))
  .max(LIMITS.bulkDocuments, problem('too_many_documents'));
