import { errorMessage, ERRORS, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { isPasswordOf } from '../../accounts/check-password';
import { FORGOT_PATH } from '../../accounts/links/account-links';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import type { View } from '../layout';
import { definePage, type Form } from '../page';
import { notice } from '../parts';
import { submitForm, type FieldErrors } from './forms';
import { TEXT } from './text';

interface LinkPages<Done, Subject> {
  path: '/invite/{token}' | '/reset/{token}';
  /** Where to ask for another link. */
  renewalPath: string;
  read(services: Services, token: string): Promise<Subject>;
  /** What the link was for, once it has done its work. */
  readDone(services: Services, token: string): Promise<Done | undefined>;
  submit(services: Services, token: string, subject: Subject, form: Form): Promise<void>;
  formView(subject: Subject, language: Language, errors?: FieldErrors, typed?: Form): View;
  doneView(done: Done, language: Language): View;
}

function spentView(renewalPath: string, language: Language, wasUsed: boolean): View {
  const text = TEXT[language];
  return {
    title: wasUsed ? text.used : text.spent,
    status: ERRORS.account_link_spent.status,
    body: wasUsed
      ? html`<div class="card">
          ${notice('info', text.usedAdvice)}
          <a class="button" href="/">${text.openApp}</a>
          <a class="button secondary" href="${FORGOT_PATH}">${text.forgot}</a>
        </div>`
      : html`<div class="card">
          ${notice('warning', errorMessage('account_link_spent', language))}
          <a class="button" href="${renewalPath}">${text.newLink}</a>
          <a class="button secondary" href="/">${text.openApp}</a>
        </div>`
  };
}

function unlessSpent(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === 'account_link_spent')) throw error;
}

/** The form behind a single-use link. Sent twice, it answers twice that it has worked. */
export function linkPages<Done extends { email: string }, Subject extends Done>(
  link: LinkPages<Done, Subject>
) {
  const { path, renewalPath } = link;
  return [
    definePage({
      method: 'get',
      path,
      async handle({ services, params: { token }, language }) {
        const subject = await link.read(services, token).catch(unlessSpent);
        if (subject) return link.formView(subject, language);
        return spentView(renewalPath, language, Boolean(await link.readDone(services, token)));
      }
    }),
    definePage({
      method: 'post',
      path,
      async handle({ services, params: { token }, form, language }) {
        const submit = (subject: Subject) =>
          submitForm(
            language,
            () =>
              link
                .submit(services, token, subject, form)
                .then(() => link.doneView(subject, language)),
            errors => link.formView(subject, language, errors, form)
          );
        const view = await link.read(services, token).then(submit).catch(unlessSpent);
        if (view) return view;

        const done = await link.readDone(services, token);
        // A form with another password is no repeat: that password was not set.
        const isRepeat =
          done &&
          (form.password === undefined ||
            (await isPasswordOf(services, done.email, form.password.normalize())));
        return isRepeat
          ? link.doneView(done, language)
          : spentView(renewalPath, language, Boolean(done));
      }
    })
  ];
}
