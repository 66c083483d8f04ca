import type { Language } from '@esign/domain';
import { html } from 'hono/html';
import { isOpenToSubmission } from '../../signers/find-signer';
import type { SignerRow } from '../../signers/tables';
import type { Html, View } from '../layout';
import { emblem, notice } from '../parts';
import { pageScript, watch } from '../scripts';
import { TEXT } from './text';

export const messageView = (title: string, message: string, more?: Html): View => ({
  title,
  script: pageScript.path,
  body: html`${emblem('person')}
    <p class="lead">${message}</p>
    ${more}`
});

/** For a record that its link's holder can do nothing about. */
export function standingView(signer: SignerRow, path: string, language: Language): View {
  const text = TEXT[language];
  if (signer.verification === 'verified') return messageView(text.verifiedTitle, text.verified);
  return isOpenToSubmission(signer)
    ? messageView(text.stoppedTitle, text.locked)
    : messageView(text.waitingTitle, text.waiting, watch(path, signer.verification));
}

export const newLinkForm = (path: string, wasSent: boolean, language: Language) =>
  wasSent
    ? notice('success', TEXT[language].linkSent)
    : html`<form method="post" action="${path}/new-link">
        <button type="submit">${TEXT[language].sendLink}</button>
      </form>`;
