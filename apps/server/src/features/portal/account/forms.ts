import {
  newPasswordInput,
  PASSWORD_PATTERNS,
  PASSWORD_RULES,
  passwordInput,
  problem,
  type Language
} from '@esign/domain';
import { html } from 'hono/html';
import { z } from 'zod';
import { InvalidInput } from '../../../platform/http/api-error';
import type { View } from '../layout';
import { defineAsset } from '../page';
import { field, notice } from '../parts';
import { TEXT } from './text';

export type FieldErrors = Partial<Record<string, string>>;

export const newPasswordForm = z
  .object({ password: newPasswordInput, confirmation: passwordInput })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    ...problem('password_mismatch')
  });

/** Ticks off each rule as it is met. The server checks them again. */
export const passwordScript = defineAsset(
  '/portal/password.js',
  'text/javascript',
  `document.getElementById('password').addEventListener('input', ({ target }) => {
  for (const rule of document.querySelectorAll('[data-pattern]')) {
    const met = new RegExp(rule.dataset.pattern, 'u').test(target.value.normalize());
    rule.classList.toggle('tone-success', met);
  }
});`
);

export function newPasswordFields(email: string, errors: FieldErrors, language: Language) {
  const text = TEXT[language];
  const input = (name: 'password' | 'confirmation') =>
    field({
      label: text[name],
      name,
      type: 'password',
      autocomplete: 'new-password',
      error: errors[name]
    });
  const rules = PASSWORD_RULES.map(
    rule => html`<li data-pattern="${PASSWORD_PATTERNS[rule].source}">${text.rules[rule]}</li>`
  );
  // The hidden address tells a password manager whose password this is.
  return html`<input hidden autocomplete="username" value="${email}" />
    ${input('password')}
    <ul class="rules muted">
      ${rules}
    </ul>
    ${input('confirmation')}`;
}

export const doneView = (title: string, message: string, language: Language): View => ({
  title,
  body: html`<div class="card">
    ${notice('success', message)}
    <a class="button" href="/">${TEXT[language].openApp}</a>
  </div>`
});

/** Shows the form again with its errors if `submit` finds bad input. */
export async function submitForm(
  language: Language,
  submit: () => Promise<View>,
  form: (errors: FieldErrors) => View
): Promise<View> {
  try {
    return await submit();
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    return { ...form(error.describe(language).fields ?? {}), status: error.status };
  }
}
