import type { Language } from '@esign/domain';
import { html } from 'hono/html';
import { FORGOT_PATH } from '../../accounts/links/account-links';
import { resetPassword, userAlreadyReset, userToReset } from '../../accounts/links/reset-password';
import { requestAccountLink } from '../../companies/request-account-link';
import { parseInput } from '../../../platform/http/api-error';
import type { View } from '../layout';
import { fact } from '../parts';
import {
  doneView,
  newPasswordFields,
  newPasswordForm,
  passwordScript,
  type FieldErrors
} from './forms';
import { linkPages } from './link-pages';
import { newLinkPages } from './new-link-pages';
import { TEXT } from './text';

function resetView(
  { email }: { email: string },
  language: Language,
  errors: FieldErrors = {}
): View {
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
  ...newLinkPages(FORGOT_PATH, 'reset', requestAccountLink),
  ...linkPages({
    path: '/reset/{token}',
    renewalPath: FORGOT_PATH,
    read: userToReset,
    readDone: userAlreadyReset,
    submit: async (services, token, _, form) =>
      resetPassword(services, token, parseInput(newPasswordForm, form).password),
    formView: resetView,
    doneView: (_, language) => doneView(TEXT[language].saved, TEXT[language].signedOut, language)
  })
];
