import { html } from 'hono/html';
import { signedCopyResponse } from '../../documents/document-file';
import { followLink } from '../../documents/links';
import { loadDocument } from '../../documents/load-documents';
import { definePage } from '../page';
import { detailsCard, headline, signersCard, time } from './parts';
import { TEXT } from './text';

export const copyPages = [
  definePage({
    method: 'get',
    path: '/c/{token}',
    async handle({ services, params, language }) {
      const text = TEXT[language];
      const link = await followLink(services, params.token, 'copy');
      const document = await loadDocument(services, link.documentId);
      return {
        title: document.title,
        body: html`${headline(document, language)}
          <section class="card">
            <a class="button" href="/c/${params.token}/signed.pdf">${text.download}</a>
            <p class="muted center">
              ${text.linkUntil} ${time(link.expiresAt, document, language)}
            </p>
          </section>
          ${signersCard(document, language)} ${detailsCard(document, language)}`
      };
    }
  }),
  definePage({
    method: 'get',
    path: '/c/{token}/signed.pdf',
    async handle({ services, params }) {
      const link = await followLink(services, params.token, 'copy');
      return signedCopyResponse(services, await loadDocument(services, link.documentId));
    }
  })
];
