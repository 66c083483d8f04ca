import { defineRoute } from '../../platform/http/route';
import { openDocument } from '../documents/open-document';
import { evidenceResponse } from './evidence-response';

export const evidenceRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/{id}/evidence',
    summary: 'Download the sealed evidence sheet of a completed document',
    access: 'member',
    produces: 'application/pdf',
    errors: ['document_not_completed'],
    handle: async ({ services, caller, params }) =>
      evidenceResponse(services, await openDocument(services, caller, params.id))
  })
];
