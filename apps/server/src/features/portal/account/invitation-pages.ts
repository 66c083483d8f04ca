import { nameInput, phoneInput, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { acceptInvitation, readInvitation } from '../../companies/accept-invitation';
import { ROLE_NAMES } from '../../companies/role-names';
import { parseInput } from '../../../platform/http/api-error';
import type { View } from '../layout';
import { definePage, type Form } from '../page';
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

type Invitation = Awaited<ReturnType<typeof readInvitation>>;

const newAccountForm = newPasswordForm.safeExtend({ fullName: nameInput, phone: phoneInput });

function invitationView(
  { companyName, email, role, hasAccount }: Invitation,
  language: Language,
  typed: Form = {},
  errors: FieldErrors = {}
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
      ${fact(text.email, email)} ${fact(text.role, ROLE_NAMES[role][language])} ${fields}
      <button type="submit">${text.accept}</button>
    </form>`
  };
}

export const invitationPages = [
  definePage({
    method: 'get',
    path: '/invite/{token}',
    handle: ({ services, params, language }) =>
      readInvitation(services, params.token)
        .then(invitation => invitationView(invitation, language))
        .catch(offerNewLink(language, TEXT[language].askAdmin))
  }),
  definePage({
    method: 'post',
    path: '/invite/{token}',
    handle({ services, params: { token }, form, language }) {
      const text = TEXT[language];
      async function accept({ hasAccount, companyName, email }: Invitation) {
        const account = hasAccount ? undefined : parseInput(newAccountForm, form);
        await acceptInvitation(services, token, account);
        return doneView(text.joined(companyName), text.signInAs(email), language);
      }
      return readInvitation(services, token)
        .then(invitation =>
          submitForm(
            language,
            () => accept(invitation),
            errors => invitationView(invitation, language, form, errors)
          )
        )
        .catch(offerNewLink(language, text.askAdmin));
    }
  })
];
