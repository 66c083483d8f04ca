import {
  DOCUMENT_FILTERS,
  documentCountsSchema,
  documentDetailSchema,
  documentSummarySchema,
  listOf,
  memberDocumentsSchema,
  searchInput
} from '@esign/domain';
import { z } from 'zod';
import { defineRoute } from '../../platform/http/route';
import { PAGE_SIZE } from '../../platform/storage/paging';
import { describeDocument } from './describe-document';
import { currentFileResponse, signedCopyResponse } from './document-file';
import { countDocuments, countMemberDocuments } from './listing/count-documents';
import { HIGHEST_NUMBER } from './listing/find-documents';
import { listDocuments } from './listing/list-documents';
import { upgradedDocument } from './long-term/upgrade';
import { mendingRoutes } from './mending/routes';
import { openDocument } from './open-document';
import { sendingRoutes } from './sending/routes';

const MAX_PAGE_SIZE = 100;

const listQuery = z.object({
  status: z.enum(DOCUMENT_FILTERS).optional(),
  q: searchInput.optional(),
  cursor: z.coerce.number().int().min(1).max(HIGHEST_NUMBER).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE)
});

export const documentRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents',
    summary: 'List and search documents, newest first',
    access: 'member',
    query: listQuery,
    response: listOf(documentSummarySchema),
    handle: ({ services, caller, query }) => listDocuments(services, caller, query)
  }),
  defineRoute({
    method: 'get',
    path: '/documents/counts',
    summary: 'Count the documents to sign, waiting on others, completed and expired',
    access: 'member',
    response: documentCountsSchema,
    handle: ({ services, caller }) => countDocuments(services, caller)
  }),
  ...sendingRoutes,
  defineRoute({
    method: 'get',
    path: '/documents/{id}',
    summary: 'Read a document with its signatures and timeline',
    access: 'member',
    response: documentDetailSchema,
    handle: async ({ services, caller, params, language }) =>
      describeDocument(services, caller, await openDocument(services, caller, params.id), language)
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/file',
    summary: 'Download the PDF as it stands',
    access: 'member',
    produces: 'application/pdf',
    handle: async ({ services, caller, params }) =>
      currentFileResponse(services, await openDocument(services, caller, params.id))
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/signed',
    summary: 'Download the completed PDF',
    access: 'member',
    produces: 'application/pdf',
    errors: ['document_not_completed'],
    handle: async ({ services, caller, params }) =>
      signedCopyResponse(
        services,
        await upgradedDocument(services, await openDocument(services, caller, params.id))
      )
  }),
  ...mendingRoutes,
  defineRoute({
    method: 'get',
    path: '/companies/{companyId}/members/{memberId}/documents',
    summary: 'Count the open documents that a member has yet to sign, and those that they sent',
    access: 'manageMembers',
    response: memberDocumentsSchema,
    handle: ({ services, caller, params }) =>
      countMemberDocuments(services, caller, params.memberId)
  })
];
