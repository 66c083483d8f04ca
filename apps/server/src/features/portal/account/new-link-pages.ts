import { forgotPasswordRequest, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { parseInput } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import type { View } from '../layout';
import { definePage } from '../page';
import { field } from '../parts';
import { doneView, submitForm } from './forms';
import { TEXT } from './text';

/** Asks for an address, and has a link mailed there. */
export function newLinkPages(
  path: string,
  purpose: 'invite' | 'reset',
  mailLink: (services: Services, email: string) => Promise<void>
) {
  function formView(language: Language, value?: string, error?: string): View {
    const text = TEXT[language];
    const email = { name: 'email', type: 'email', autocomplete: 'username' } as const;
    return {
      title: purpose === 'reset' ? text.forgot : text.newLink,
      body: html`<form class="card" method="post">
        ${field({ ...email, label: text.email, value, error })}
        <button type="submit">${text.send}</button>
      </form>`
    };
  }

  return [
    definePage({ method: 'get', path, handle: ({ language }) => formView(language) }),
    definePage({
      method: 'post',
      path,
      handle({ services, form, language }) {
        async function request() {
          await mailLink(services, parseInput(forgotPasswordRequest, form).email);
          return doneView(TEXT[language].sent, TEXT[language].sentIfKnown[purpose], language);
        }
        return submitForm(language, request, errors =>
          formView(language, form.email, errors.email)
        );
      }
    })
  ];
}
