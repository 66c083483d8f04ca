import { compareAnswer, compareRequest, pageTextSchema, pictureQuery } from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import { defineRoute } from '../../platform/http/route';
import { visibleTo } from '../documents/access';
import { loadDocument } from '../documents/load-documents';
import { openDocument } from '../documents/open-document';
import { findHeldUpload } from '../documents/sending/held-uploads';
import { compareDocuments } from './compare-documents';
import { pagedDocument, type PagedFile } from './paged-file';
import { pictureResponse, textOfPage } from './show-page';

export const pageRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents/compare',
    summary: 'Find where documents that resemble each other differ',
    access: 'member',
    body: compareRequest,
    response: compareAnswer,
    handle: async ({ services, caller, body }) => ({
      items: await compareDocuments(services, caller, body.documentIds)
    })
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/pages/{page}',
    summary: 'Draw a page as it stands, or a part of it',
    access: 'member',
    query: pictureQuery,
    produces: 'image/*',
    errors: ['page_not_drawn', 'stored_file_damaged'],
    async handle({ services, caller, params, query }) {
      const isView = !query.ahead && query.w === 1 && query.h === 1;
      const document = isView
        ? await openDocument(services, caller, params.id)
        : visibleTo(caller, await loadDocument(services, params.id));
      return pictureResponse(services, await pagedDocument(services, document), params.page, query);
    }
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/pages/{page}/text',
    summary: "Read a page's text",
    access: 'member',
    response: pageTextSchema,
    errors: ['page_not_drawn', 'stored_file_damaged'],
    async handle({ services, caller, params }) {
      const document = visibleTo(caller, await loadDocument(services, params.id));
      return {
        text: await textOfPage(services, await pagedDocument(services, document), params.page)
      };
    }
  }),
  defineRoute({
    method: 'get',
    path: '/uploads/{id}/pages/{page}',
    summary: 'Draw a page of an upload that is held for you, or a part of it',
    access: 'sendDocuments',
    query: pictureQuery,
    produces: 'image/*',
    errors: ['page_not_drawn', 'upload_not_held'],
    async handle({ services, caller, params, query }) {
      const { path, size, sha256, pages } = await findHeldUpload(services, caller, params.id);
      const file: PagedFile = {
        source: { path, size, sha256, appended: new Uint8Array() },
        pages,
        refuseDamaged: () => new ApiError('upload_not_held')
      };
      return pictureResponse(services, file, params.page, query);
    }
  })
];
