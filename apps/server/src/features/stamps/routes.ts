import {
  addQuotaRequest,
  documentDetailSchema,
  ledgerEntrySchema,
  listOf,
  stampQuotaSchema
} from '@esign/domain';
import { describeDocument } from '../documents/describe-document';
import { expireOverdue } from '../documents/expire-documents';
import { defineRoute } from '../../platform/http/route';
import { cursorQuery } from '../../platform/storage/paging';
import { addQuota } from './add-quota';
import { listLedger } from './list-ledger';
import { readQuota } from '../documents/stamp-quota';
import { retryStamps } from './retry-stamps';

export const stampRoutes = [
  defineRoute({
    method: 'get',
    path: '/stamp-quota',
    summary: 'Read the stamp quota',
    access: 'member',
    response: stampQuotaSchema,
    async handle({ services, caller }) {
      await expireOverdue(services, caller.companyId);
      return readQuota(services, caller.companyId);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/stamp-quota',
    summary: 'Add stamp quota',
    access: 'manageQuota',
    body: addQuotaRequest,
    response: stampQuotaSchema,
    handle: ({ services, caller, body }) => addQuota(services, caller, body.add)
  }),
  defineRoute({
    method: 'get',
    path: '/stamp-quota/ledger',
    summary: 'List quota added and used, newest first',
    access: 'manageQuota',
    query: cursorQuery,
    response: listOf(ledgerEntrySchema),
    handle: ({ services, caller, query }) => listLedger(services, caller.companyId, query.cursor)
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/stamps/retry',
    summary: 'Try a failed stamp again, once its automatic retries are spent',
    access: 'sendDocuments',
    response: documentDetailSchema,
    errors: ['not_the_sender', 'document_cancelled', 'document_expired'],
    handle: async ({ services, caller, params, language }) =>
      describeDocument(services, caller, await retryStamps(services, caller, params.id), language)
  })
];
