import { html } from 'hono/html';
import type { Html } from './layout';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

const MARKS: Record<Tone, string> = {
  neutral: '–',
  info: '●',
  success: '✓',
  warning: '!',
  danger: '✕'
};

export const pill = (tone: Tone, text: string) =>
  html`<span class="pill tone-${tone}"
    ><span aria-hidden="true">${MARKS[tone]}</span> ${text}</span
  >`;

export const notice = (tone: Tone, text: string) =>
  html`<p class="notice tone-${tone}" role="${tone === 'danger' ? 'alert' : 'status'}">${text}</p>`;

export const fact = (label: string, value: string | Html) =>
  html`<p class="fact"><span class="muted">${label}</span> <strong>${value}</strong></p>`;

const EMBLEMS = {
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zm0 0v5h5M9 13h6M9 17h4',
  person:
    'M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM8.5 8.5a1.75 1.75 0 1 0 0 3.5 1.75 1.75 0 0 0 0-3.5zM5.5 16c1-2.4 5-2.4 6 0M15 10h4M15 14h3'
};

/** The icon over the page's title. */
export const emblem = (kind: keyof typeof EMBLEMS) =>
  html`<svg class="emblem" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${EMBLEMS[kind]}" />
  </svg>`;

export const fieldError = (name: string, error?: string) =>
  error && html`<p id="${name}-error" class="tone-danger" role="alert">${error}</p>`;

interface Field {
  label: string;
  name: string;
  type?: 'text' | 'email' | 'tel' | 'password';
  value?: string;
  hint?: string;
  error?: string;
  autofocus?: boolean;
  autocomplete?: string;
  inputmode?: 'numeric';
}

/** A required input with its label, and its error beside it. */
export const field = ({ label, name, type = 'text', value, hint, error, ...hints }: Field) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${value}"
      autocomplete="${hints.autocomplete ?? 'off'}"
      ${hints.inputmode && html`inputmode="${hints.inputmode}"`}
      ${hints.autofocus && 'autofocus'}
      ${error ? html`aria-invalid="true" aria-describedby="${name}-error"` : hint && html`aria-describedby="${name}-hint"`}
      required
    />
    ${fieldError(name, error) || (hint && html`<p id="${name}-hint" class="muted">${hint}</p>`)}
  </div>`;
