import {
  addQuotaRequest,
  documentDetailSchema,
  ledgerEntrySchema,
  listOf,
  stampQuotaSchema,
  takeBackQuotaRequest
} from '@esign/domain';
import { describeDocument } from '../documents/describe-document';
import { expireOverdue } from '../documents/expire-documents';
import { defineRoute } from '../../platform/http/route';
import { cursorQuery } from '../../platform/storage/paging';
import { addQuota } from './add-quota';
import { listLedger } from './list-ledger';
import { readQuota } from '../documents/stamp-quota';
import { retryStamps } from './retry-stamps';

const REPEATABLE = { 'Idempotency-Key': 'A random value. Calls that share it count once' };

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
    headers: REPEATABLE,
    errors: ['quota_key_reused'],
    handle: ({ services, caller, body, header }) =>
      addQuota(services, caller, body.add, header('idempotency-key'))
  }),
  defineRoute({
    method: 'post',
    path: '/stamp-quota/take-back',
    summary: 'Take back stamps that are neither used nor reserved',
    access: 'manageQuota',
    body: takeBackQuotaRequest,
    response: stampQuotaSchema,
    headers: REPEATABLE,
    errors: ['quota_key_reused', 'stamps_not_free'],
    handle: ({ services, caller, body, header }) =>
      addQuota(services, caller, -body.count, header('idempotency-key'))
  }),
  defineRoute({
    method: 'get',
    path: '/stamp-quota/ledger',
    summary: 'List quota added, taken back and used, newest first',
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
