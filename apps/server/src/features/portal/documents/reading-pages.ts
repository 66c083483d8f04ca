import { pictureQuery } from '@esign/domain';
import { parseInput } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { recordView } from '../../documents/audit';
import { requireOpen } from '../../documents/document';
import { currentFileResponse } from '../../documents/document-file';
import { pagedDocument } from '../../pages/paged-file';
import { pictureResponse, textOfPage } from '../../pages/show-page';
import { externalSigner, type ExternalSigner } from '../../signing/external-signer';
import { definePage } from '../page';
import { readerScript } from './reader-script';

/** A document that was withdrawn is no longer handed out. */
async function readerAt(services: Services, token: string) {
  const signer = await externalSigner(services, token);
  if (signer.document.status !== 'completed') requireOpen(signer.document, services.clock.now());
  return signer;
}

/** Noted for the content, and not for the page around it, which mail scanners open too. */
const noteView = (services: Services, { document, field, actorId }: ExternalSigner) =>
  recordView(services, document.id, { actorId, actorName: field.fullName });

export const readingPages = [
  readerScript,
  definePage({
    method: 'get',
    path: '/s/{token}/document.pdf',
    async handle({ services, params }) {
      const signer = await readerAt(services, params.token);
      await noteView(services, signer);
      return currentFileResponse(services, signer.document);
    }
  }),
  definePage({
    method: 'get',
    path: '/s/{token}/pages/{page}',
    async handle({ services, params, query }) {
      const signer = await readerAt(services, params.token);
      const file = await pagedDocument(services, signer.document);
      const picture = await pictureResponse(
        services,
        file,
        params.page,
        parseInput(pictureQuery, query)
      );
      await noteView(services, signer);
      return picture;
    }
  }),
  definePage({
    method: 'get',
    path: '/s/{token}/pages/{page}/text',
    async handle({ services, params }) {
      const { document } = await readerAt(services, params.token);
      const file = await pagedDocument(services, document);
      return Response.json({ text: await textOfPage(services, file, params.page) });
    }
  })
];
