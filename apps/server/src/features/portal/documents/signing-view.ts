import { errorMessage, isOpen } from '@esign/domain';
import { html } from 'hono/html';
import type { ExternalSigner } from '../../signing/external-signer';
import { padScript } from '../drawn-signature/script';
import { pads } from '../drawn-signature/views';
import type { View } from '../layout';
import { fact, field, notice } from '../parts';
import { pageScript, watch } from '../scripts';
import { copyButtons, detailsCard, headline, signersCard } from './parts';
import { readerScript } from './reader-script';
import { boxLinks, reader, type Reading } from './reader-view';
import { TEXT } from './text';

export interface SigningState extends Reading {
  signer: ExternalSigner;
  hasDrawn: boolean;
  awaitsCode: boolean;
  /** What was wrong with the form just sent: with one of its fields, or as a `whole`. */
  errors?: Partial<Record<'whole' | 'consent' | 'code' | 'reason', string>>;
  typedReason?: string;
}

export function signingView(state: SigningState): View {
  const { signer, language } = state;
  const { document } = signer;
  return {
    title: document.title,
    script: [pageScript.path, readerScript.path, padScript.path],
    body: html`${headline(document, language)}
    ${signer.field.state === 'ready' ? turn({ ...state, field: signer.field }) : outcome(state)}
    ${signersCard(document, language, signer.field)} ${detailsCard(document, language)}`
  };
}

const pdfLink = ({ path, language }: SigningState) =>
  html`<a class="button plain" href="${path}/document.pdf" target="_blank"
    >${TEXT[language].read}</a
  >`;

function turn(state: SigningState) {
  const { signer, language, awaitsCode, errors } = state;
  const { senderName, companyName, note } = signer.document;
  const text = TEXT[language];
  return html`<section class="card">
      ${fact(text.sender, `${senderName}, ${companyName}`)}
      ${note && fact(text.note, html`<span class="written">${note}</span>`)}
      ${!signer.field.box && html`<p class="muted">${text.yoursIsHidden}</p>`} ${boxLinks(state)}
    </section>
    ${reader(state)} ${pdfLink(state)}
    <section id="sign" class="card">
      ${fact(text.signAs, signer.field.fullName)} ${errors?.whole && notice('danger', errors.whole)}
      ${awaitsCode ? codeForms(state) : consentForm(state)}
    </section>
    ${rejectForm(state)}`;
}

function consentForm({ path, language, errors }: SigningState) {
  const text = TEXT[language];
  return html`<form method="post" action="${path}/code#sign">
    ${(errors?.code ?? errors?.consent) && notice('danger', errors?.code ?? text.consentNeeded)}
    <label class="choice">
      <input type="checkbox" name="consent" value="true" required /> <span>${text.consent}</span>
    </label>
    <button type="submit" data-after-reading>${text.sendCode}</button>
  </form>`;
}

function codeForms({ signer, path, language, hasDrawn, errors }: SigningState) {
  const text = TEXT[language];
  const hints = { autocomplete: 'one-time-code', inputmode: 'numeric', autofocus: true } as const;
  return html`<form method="post" action="${path}/sign#sign">
      ${signer.field.box && pads({ hasDrawn, faults: Object.keys(errors ?? {}), language })}
      ${notice('info', text.codeSent)}
      ${field({ label: text.code, name: 'code', error: errors?.code, ...hints })}
      <button type="submit">${text.sign}</button>
    </form>
    <form method="post" action="${path}/code#sign">
      <input type="hidden" name="consent" value="true" />
      <button type="submit" class="secondary">${text.resendCode}</button>
    </form>`;
}

function rejectForm({ path, language, errors, typedReason }: SigningState) {
  const text = TEXT[language];
  return html`<details id="reject" class="card" ${errors?.reason && 'open'}>
    <summary>${text.reject}</summary>
    <form method="post" action="${path}/reject#reject">
      ${field({ label: text.reason, name: 'reason', value: typedReason, error: errors?.reason })}
      <button type="submit" class="danger">${text.rejectButton}</button>
    </form>
  </details>`;
}

function outcome(state: SigningState) {
  const { signer, path, language } = state;
  const { status, rejectReason } = signer.document;
  const text = TEXT[language];
  if (status === 'completed') {
    return html`${notice('success', text.youSigned)}
      <section class="card">${copyButtons(path, language)}</section>
      ${reader(state)}`;
  }
  if (isOpen(status)) {
    const standing =
      signer.field.state === 'signed'
        ? notice('success', `${text.youSigned} ${text.comeBack}`)
        : notice('info', errorMessage('not_your_turn', language));
    return html`${standing} ${watch(path, status)} ${reader(state)} ${pdfLink(state)}`;
  }
  const ended = status === 'expired' || status === 'cancelled' ? status : 'rejected';
  const why =
    signer.field.state === 'rejected'
      ? notice('neutral', text.youRejected)
      : notice('warning', errorMessage(`document_${ended}`, language));
  return html`${why}
  ${rejectReason && html`<section class="card">${fact(text.reason, rejectReason)}</section>`}`;
}
