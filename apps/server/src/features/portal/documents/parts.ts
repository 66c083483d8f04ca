import { isOpen, type DocumentStatus, type FieldState, type Language } from '@esign/domain';
import { html } from 'hono/html';
import type { Document } from '../../documents/document';
import { formatTime } from '../../documents/format-time';
import type { Html } from '../layout';
import { fact, pill, type Tone } from '../parts';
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
  html`<svg class="emblem" viewBox="0 0 24 24" aria-hidden="true">
      <path d="M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zm0 0v5h5M9 13h6M9 17h4" />
    </svg>
    <p class="status">${pill(TONES[status], TEXT[language].status[status])}</p>`;

export function signersCard(document: Document, language: Language) {
  const text = TEXT[language];
  const rows = document.fields.map(
    ({ fullName, state, signedAt, box }) =>
      html`<li class="person">
        <span>
          <strong>${fullName}</strong>
          ${signedAt && html`<span class="muted">${time(signedAt, document, language)}</span>`}
          ${!box && html`<span class="muted">${text.hidden}</span>`}
        </span>
        ${pill(TONES[state], text.state[state])}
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
