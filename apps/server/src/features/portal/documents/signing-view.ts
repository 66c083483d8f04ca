import { errorMessage, isOpen, type Language } from '@esign/domain';
import { html } from 'hono/html';
import type { ExternalSigner } from '../../signing/external-signer';
import type { View } from '../layout';
import { fact, field, notice } from '../parts';
import { detailsCard, headline, signersCard } from './parts';
import { TEXT } from './text';

export interface SigningState {
  signer: ExternalSigner;
  /** The page's own path. */
  path: string;
  language: Language;
  awaitsCode: boolean;
  /** What was wrong with the form just sent: with one of its fields, or as a `whole`. */
  errors?: Partial<Record<'whole' | 'consent' | 'code' | 'reason', string>>;
  typedReason?: string;
}

export function signingView(state: SigningState): View {
  const { signer, language, errors } = state;
  const { document } = signer;
  return {
    title: document.title,
    body: html`${headline(document, language)} ${errors?.whole && notice('danger', errors.whole)}
    ${signer.field.state === 'ready' ? turn(state) : outcome(state)}
    ${signersCard(document, language)} ${detailsCard(document, language)}`
  };
}

const readButton = ({ path, language }: SigningState) =>
  html`<a class="button secondary" href="${path}/document.pdf" target="_blank"
    >${TEXT[language].read}</a
  >`;

function turn(state: SigningState) {
  const { signer, language, awaitsCode } = state;
  const text = TEXT[language];
  const step = awaitsCode ? codeForms(state) : consentForm(state);
  return html`<section class="card">
      ${fact(text.signAs, signer.field.fullName)} ${readButton(state)}
    </section>
    ${signer.isVerified ? step : notice('warning', text.unverified)} ${rejectForm(state)}`;
}

function consentForm({ path, language, errors }: SigningState) {
  const text = TEXT[language];
  return html`<form class="card" method="post" action="${path}/code">
    ${(errors?.code ?? errors?.consent) && notice('danger', errors?.code ?? text.consentNeeded)}
    <label class="choice">
      <input type="checkbox" name="consent" value="true" required /> <span>${text.consent}</span>
    </label>
    <button type="submit">${text.sendCode}</button>
  </form>`;
}

function codeForms({ path, language, errors }: SigningState) {
  const text = TEXT[language];
  const hints = { autocomplete: 'one-time-code', inputmode: 'numeric' } as const;
  return html`<section class="card">
    <form method="post" action="${path}/sign">
      ${notice('info', text.codeSent)}
      ${field({ label: text.code, name: 'code', error: errors?.code, ...hints })}
      <button type="submit">${text.sign}</button>
    </form>
    <form method="post" action="${path}/code">
      <input type="hidden" name="consent" value="true" />
      <button type="submit" class="secondary">${text.resendCode}</button>
    </form>
  </section>`;
}

function rejectForm({ path, language, errors, typedReason }: SigningState) {
  const text = TEXT[language];
  return html`<details class="card" ${errors?.reason && 'open'}>
    <summary>${text.reject}</summary>
    <form method="post" action="${path}/reject">
      ${field({ label: text.reason, name: 'reason', value: typedReason, error: errors?.reason })}
      <button type="submit" class="danger">${text.rejectButton}</button>
    </form>
  </details>`;
}

function outcome(state: SigningState) {
  const { signer, path, language, errors } = state;
  const { status } = signer.document;
  const text = TEXT[language];
  if (status === 'completed') {
    return html`${notice('success', text.youSigned)}
      <section class="card">
        <a class="button" href="${path}/signed.pdf">${text.download}</a>
      </section>`;
  }
  if (isOpen(status)) {
    return html`${notice('success', `${text.youSigned} ${text.comeBack}`)}
      <section class="card">${readButton(state)}</section>`;
  }
  if (signer.field.state === 'rejected') return notice('neutral', text.youRejected);
  const ended = status === 'expired' || status === 'cancelled' ? status : 'rejected';
  return !errors?.whole && notice('warning', errorMessage(`document_${ended}`, language));
}
