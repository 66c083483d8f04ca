import {
  FIELD_STATE_NAMES,
  isOpen,
  STATUS_NAMES,
  type DocumentStatus,
  type FieldState,
  type Language
} from '@esign/domain';
import { html } from 'hono/html';
import type { Document, Field } from '../../documents/document';
import { formatTime } from '../../documents/format-time';
import type { Html } from '../layout';
import { emblem, fact, pill, type Tone } from '../parts';
import { TEXT } from './text';

const TONES: Record<DocumentStatus | FieldState, Tone> = {
  draft: 'neutral',
  sent: 'info',
  in_progress: 'info',
  completed: 'success',
  expired: 'warning',
  cancelled: 'danger',
  rejected: 'danger',
  waiting: 'neutral',
  ready: 'info',
  signed: 'success'
};

export const time = (instant: string, { timeZone }: Document, language: Language) =>
  html`<time datetime="${instant}">${formatTime(instant, timeZone, language)}</time>`;

/** The icon over the page's title, and the status under it. */
export const headline = ({ status }: Document, language: Language) =>
  html`${emblem('document')}
    <p class="status">${pill(TONES[status], STATUS_NAMES[language][status])}</p>`;

export const copyButtons = (path: string, language: Language) =>
  html`<a class="button" href="${path}/signed.pdf">${TEXT[language].download}</a>
    <a class="button secondary" href="${path}/evidence.pdf">${TEXT[language].evidence}</a>`;

export function signersCard(document: Document, language: Language, own?: Field) {
  const text = TEXT[language];
  const rows = document.fields.map(
    ({ signerId, fullName, state, signedAt, box }) =>
      html`<li class="person">
        <span>
          <strong>${fullName}</strong>
          ${signedAt && html`<span class="muted">${time(signedAt, document, language)}</span>`}
          ${!box && html`<span class="muted">${text.hidden}</span>`}
        </span>
        ${pill(TONES[state], state === 'ready' && signerId === own?.signerId ? text.yourTurn : FIELD_STATE_NAMES[language][state])}
      </li>`
  );
  return html`<section class="card">
    <h2>${text.signers}</h2>
    <ul class="rows">
      ${rows}
    </ul>
  </section>`;
}

export function detailsCard(document: Document, language: Language, more?: Html) {
  const text = TEXT[language];
  const { companyName, senderName, createdAt, expiresAt, status, pageCount, stamps } = document;
  return html`<section class="card">
    <h2>${text.details}</h2>
    ${fact(text.company, companyName)} ${fact(text.sender, senderName)}
    ${fact(text.sentAt, time(createdAt, document, language))}
    ${isOpen(status) && fact(text.expiresAt, time(expiresAt, document, language))}
    ${fact(text.pages, String(pageCount))}
    ${stamps.map(({ serial }) => serial && fact(text.stamp, serial))} ${more}
  </section>`;
}
