import { LIMITS, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { compareHash, documentByQr, fileHashes } from '../../documents/verify-document';
import type { Services } from '../../../platform/services';
import type { View } from '../layout';
import { definePage } from '../page';
import { fact, notice } from '../parts';
import { detailsCard, headline, signersCard } from './parts';
import { VERIFY_TEXT } from './verify-text';

const TONES = {
  same: 'success',
  complete: 'success',
  earlier: 'warning',
  different: 'danger'
} as const;

/** Anyone who sees the QR code can open this, so it shows neither the file nor anyone's email or ID. */
async function verifyView(
  services: Services,
  qrToken: string,
  language: Language,
  heldHash?: string
): Promise<View> {
  const text = VERIFY_TEXT[language];
  const document = await documentByQr(services, qrToken);
  const hashes = await fileHashes(services, document);
  const comparison = heldHash === undefined ? undefined : compareHash(document, hashes, heldHash);
  const { current, former } = hashes;
  const hashFact = (label: string, hash?: string) =>
    fact(label, html`<span class="mono">${hash}</span>`);
  const facts = html`${hashFact(text.hash, current)} ${former && hashFact(text.formerHash, former)}`;
  return {
    title: document.title,
    body: html`${headline(document, language)}
      ${comparison && notice(TONES[comparison], text.comparison[comparison])}
      ${signersCard(document, language)} ${detailsCard(document, language, facts)}
      <form class="card" method="post" enctype="multipart/form-data">
        <h2>${text.check}</h2>
        <p class="muted">${text.checkHow}</p>
        <div class="field">
          <label for="file">${text.checkFile}</label>
          <input id="file" name="file" type="file" accept="application/pdf,.pdf" required />
        </div>
        <button type="submit">${text.checkButton}</button>
      </form>`
  };
}

export const verifyPages = [
  definePage({
    method: 'get',
    path: '/v/{token}',
    handle: ({ services, params, language }) => verifyView(services, params.token, language)
  }),
  definePage({
    method: 'post',
    path: '/v/{token}',
    // Signatures can take a file past the limit for uploads.
    upload: { files: { file: 2 * LIMITS.pdfBytes }, tooLarge: 'request_too_large' },
    handle: ({ services, params, language, files }) =>
      verifyView(services, params.token, language, files.file.sha256)
  })
];
