import { nameInput, phoneInput, ROLE_NAMES, type Language } from '@esign/domain';
import { html } from 'hono/html';
import {
  acceptInvitation,
  readAcceptedInvitation,
  readInvitation
} from '../../companies/accept-invitation';
import { repeatInvitations } from '../../companies/request-account-link';
import { parseInput } from '../../../platform/http/api-error';
import type { View } from '../layout';
import type { Form } from '../page';
import { fact, field } from '../parts';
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

const RENEWAL_PATH = '/invite';

type Invitation = Awaited<ReturnType<typeof readInvitation>>;

const newAccountForm = newPasswordForm.safeExtend({ fullName: nameInput, phone: phoneInput });

function invitationView(
  { companyName, email, role, hasAccount }: Invitation,
  language: Language,
  errors: FieldErrors = {},
  typed: Form = {}
): View {
  const text = TEXT[language];
  const input = (name: 'fullName' | 'phone', type: 'text' | 'tel', autocomplete: string) =>
    field({ label: text[name], name, type, autocomplete, value: typed[name], error: errors[name] });
  const fields = hasAccount
    ? html`<p>${text.keepsPassword}</p>`
    : [
        input('fullName', 'text', 'name'),
        input('phone', 'tel', 'tel'),
        newPasswordFields(email, errors, language)
      ];
  return {
    title: text.join(companyName),
    script: hasAccount ? undefined : passwordScript.path,
    body: html`<form class="card" method="post">
      ${fact(text.email, email)} ${fact(text.role, ROLE_NAMES[language][role])} ${fields}
      <button type="submit">${text.accept}</button>
    </form>`
  };
}

export const invitationPages = [
  ...newLinkPages(RENEWAL_PATH, 'invite', repeatInvitations),
  ...linkPages({
    path: '/invite/{token}',
    renewalPath: RENEWAL_PATH,
    read: readInvitation,
    readDone: readAcceptedInvitation,
    submit: async (services, token, { hasAccount }, form) =>
      acceptInvitation(services, token, hasAccount ? undefined : parseInput(newAccountForm, form)),
    formView: invitationView,
    doneView: ({ companyName, email }, language) =>
      doneView(TEXT[language].joined(companyName), TEXT[language].signInAs(email), language)
  })
];
