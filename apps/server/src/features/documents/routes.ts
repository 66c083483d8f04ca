import {
  DOCUMENT_FILTERS,
  documentCountsSchema,
  documentDetailSchema,
  documentSummarySchema,
  LIMITS,
  listOf,
  newDocumentRequest,
  searchInput
} from '@esign/domain';
import { z } from 'zod';
import { parseInput } from '../../platform/http/api-error';
import { defineRoute } from '../../platform/http/route';
import { PAGE_SIZE } from '../../platform/storage/paging';
import { cancelDocument } from './cancel-document';
import { describeDocument } from './describe-document';
import { currentFileResponse, signedCopyResponse } from './document-file';
import { countDocuments } from './listing/count-documents';
import { HIGHEST_NUMBER } from './listing/find-documents';
import { listDocuments } from './listing/list-documents';
import { openDocument } from './open-document';
import { sendDocument } from './sending/send-document';
import { documentIdByKey, sendKeyFor } from './sending/send-keys';

const MAX_PAGE_SIZE = 100;

const listQuery = z.object({
  status: z.enum(DOCUMENT_FILTERS).optional(),
  q: searchInput.optional(),
  cursor: z.coerce.number().int().min(1).max(HIGHEST_NUMBER).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE)
});

const sendHeaders = z.object({
  'Idempotency-Key': z
    .string()
    .regex(/^[ -~]{0,200}$/)
    .optional()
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
  defineRoute({
    method: 'post',
    path: '/documents',
    summary: 'Send a PDF for signing',
    access: 'sendDocuments',
    upload: { files: { file: LIMITS.pdfBytes }, json: 'data' },
    body: z.unknown(),
    documentedBody: newDocumentRequest,
    headers: { 'Idempotency-Key': 'A repeat with the same key answers with the same document' },
    response: documentDetailSchema,
    status: 201,
    errors: [
      'not_a_pdf',
      'pdf_encrypted',
      'pdf_certified',
      'pdf_damaged',
      'pdf_signature_broken',
      'pdf_dynamic_form',
      'pdf_too_complex',
      'too_many_pages',
      'stamp_quota_exceeded',
      'idempotency_key_reused',
      'storage_full'
    ],
    async handle({ services, caller, body, files, header, language }) {
      const headers = parseInput(sendHeaders, { 'Idempotency-Key': header('idempotency-key') });
      const key = headers['Idempotency-Key'];
      const { path, sha256 } = files.file;
      const sendKey = key ? sendKeyFor(caller, key, body, sha256) : undefined;
      const document = await sendDocument(services, caller, { data: body, path, sendKey });
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'get',
    path: '/documents/by-key/{key}',
    summary: 'Find the document that your Idempotency-Key made',
    access: 'sendDocuments',
    response: documentDetailSchema,
    async handle({ services, caller, params, language }) {
      const id = await documentIdByKey(services, caller, params.key);
      return describeDocument(services, caller, await openDocument(services, caller, id), language);
    }
  }),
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
      signedCopyResponse(services, await openDocument(services, caller, params.id))
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/cancel',
    summary: 'Cancel a document that you sent',
    access: 'sendDocuments',
    response: documentDetailSchema,
    errors: ['not_the_sender', 'document_completed', 'document_expired', 'document_rejected'],
    handle: async ({ services, caller, params, language }) =>
      describeDocument(
        services,
        caller,
        await cancelDocument(services, caller, params.id),
        language
      )
  })
];
