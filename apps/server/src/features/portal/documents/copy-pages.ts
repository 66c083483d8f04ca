import { html } from 'hono/html';
import type { Services } from '../../../platform/services';
import type { Document } from '../../documents/document';
import { signedCopyResponse } from '../../documents/document-file';
import { followLink } from '../../documents/links';
import { loadDocument } from '../../documents/load-documents';
import { upgradedDocument } from '../../documents/long-term/upgrade';
import { evidenceResponse } from '../../evidence/evidence-response';
import { definePage } from '../page';
import { copyButtons, detailsCard, headline, signersCard, time } from './parts';
import { TEXT } from './text';

/** The signed copy and its evidence sheet, under a kind of link. */
export const downloadPages = (
  linkPath: '/c/{token}' | '/s/{token}',
  documentAt: (services: Services, token: string) => Promise<Document>
) => [
  definePage({
    method: 'get',
    path: `${linkPath}/signed.pdf`,
    async handle({ services, params }) {
      const document = await documentAt(services, params.token);
      return signedCopyResponse(services, await upgradedDocument(services, document));
    }
  }),
  definePage({
    method: 'get',
    path: `${linkPath}/evidence.pdf`,
    handle: async ({ services, params }) =>
      evidenceResponse(services, await documentAt(services, params.token))
  })
];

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
            ${copyButtons(`/c/${params.token}`, language)}
            <p class="muted center">
              ${text.linkUntil} ${time(link.expiresAt, document, language)}
            </p>
          </section>
          ${signersCard(document, language)} ${detailsCard(document, language)}`
      };
    }
  }),
  ...downloadPages('/c/{token}', async (services, token) =>
    loadDocument(services, (await followLink(services, token, 'copy')).documentId)
  )
];
