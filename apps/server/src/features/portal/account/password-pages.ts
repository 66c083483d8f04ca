import { forgotPasswordRequest, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { FORGOT_PATH } from '../../accounts/links/account-links';
import { requestAccountLink } from '../../companies/request-account-link';
import { resetPassword, userToReset } from '../../accounts/links/reset-password';
import { parseInput } from '../../../platform/http/api-error';
import type { View } from '../layout';
import { definePage } from '../page';
import { fact, field } from '../parts';
import {
  doneView,
  newPasswordFields,
  newPasswordForm,
  offerNewLink,
  passwordScript,
  submitForm,
  type FieldErrors
} from './forms';
import { TEXT } from './text';

function forgotView(language: Language, value?: string, error?: string): View {
  const text = TEXT[language];
  const email = { name: 'email', type: 'email', autocomplete: 'username' } as const;
  return {
    title: text.forgot,
    body: html`<form class="card" method="post">
      ${field({ ...email, label: text.email, value, error })}
      <button type="submit">${text.send}</button>
    </form>`
  };
}

function resetView(email: string, language: Language, errors: FieldErrors = {}): View {
  const text = TEXT[language];
  return {
    title: text.reset,
    script: passwordScript.path,
    body: html`<form class="card" method="post">
      ${fact(text.email, email)} ${newPasswordFields(email, errors, language)}
      <button type="submit">${text.save}</button>
    </form>`
  };
}

export const passwordPages = [
  passwordScript,
  definePage({ method: 'get', path: FORGOT_PATH, handle: ({ language }) => forgotView(language) }),
  definePage({
    method: 'post',
    path: FORGOT_PATH,
    handle({ services, form, language }) {
      async function request() {
        await requestAccountLink(services, parseInput(forgotPasswordRequest, form).email);
        return doneView(TEXT[language].sent, TEXT[language].sentIfKnown, language);
      }
      return submitForm(language, request, errors =>
        forgotView(language, form.email, errors.email)
      );
    }
  }),
  definePage({
    method: 'get',
    path: '/reset/{token}',
    handle: ({ services, params, language }) =>
      userToReset(services, params.token)
        .then(({ email }) => resetView(email, language))
        .catch(offerNewLink(language))
  }),
  definePage({
    method: 'post',
    path: '/reset/{token}',
    handle({ services, params: { token }, form, language }) {
      async function reset() {
        await resetPassword(services, token, parseInput(newPasswordForm, form).password);
        return doneView(TEXT[language].saved, TEXT[language].signedOut, language);
      }
      return userToReset(services, token)
        .then(({ email }) =>
          submitForm(language, reset, errors => resetView(email, language, errors))
        )
        .catch(offerNewLink(language));
    }
  })
];
