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

interface Field {
  label: string;
  name: string;
  type?: 'text' | 'email' | 'tel' | 'password';
  value?: string;
  error?: string;
  autocomplete?: string;
  inputmode?: 'numeric';
}

/** A required input with its label, and its error beside it. */
export const field = ({ label, name, type = 'text', value, error, ...hints }: Field) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${value}"
      autocomplete="${hints.autocomplete ?? 'off'}"
      ${hints.inputmode && html`inputmode="${hints.inputmode}"`}
      ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}
      required
    />
    ${error && html`<p id="${name}-error" class="tone-danger" role="alert">${error}</p>`}
  </div>`;
