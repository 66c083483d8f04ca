import {
  documentDetailSchema,
  LIMITS,
  newDocumentRequest,
  withdrawnSendSchema,
  type ErrorCode
} from '@esign/domain';
import { z } from 'zod';
import { parseInput } from '../../../platform/http/api-error';
import { defineRoute } from '../../../platform/http/route';
import { describeDocument } from '../describe-document';
import { openDocument } from '../open-document';
import { sendDocument } from './send-document';
import { documentIdByKey, sendKeyFor, withdrawSendKey } from './send-keys';

const FILE_REFUSALS: ErrorCode[] = [
  'not_a_pdf',
  'pdf_encrypted',
  'pdf_certified',
  'pdf_damaged',
  'pdf_signature_broken',
  'pdf_dynamic_form',
  'pdf_too_complex',
  'too_many_pages',
  'storage_full'
];
const SEND_REFUSALS: ErrorCode[] = [
  'stamp_quota_exceeded',
  'idempotency_key_reused',
  'send_withdrawn'
];

const KEY_HEADER = {
  'Idempotency-Key': 'A repeat with the same key answers with the same document'
};
const keyInput = z.object({ 'Idempotency-Key': z.string().regex(/^[ -~]{0,200}$/) });
const checkedKey = (key = '') =>
  parseInput(keyInput, { 'Idempotency-Key': key })['Idempotency-Key'];

export const sendingRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents',
    summary: 'Send a PDF for signing',
    access: 'sendDocuments',
    upload: { files: { file: LIMITS.pdfBytes }, json: 'data' },
    body: z.unknown(),
    documentedBody: newDocumentRequest,
    headers: KEY_HEADER,
    response: documentDetailSchema,
    status: 201,
    errors: [...FILE_REFUSALS, ...SEND_REFUSALS],
    async handle({ services, caller, body, files, header, language }) {
      const key = checkedKey(header('idempotency-key'));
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
    method: 'post',
    path: '/documents/by-key/{key}/withdraw',
    summary: 'Stop your Idempotency-Key from making a document, unless it has made one',
    access: 'sendDocuments',
    response: withdrawnSendSchema,
    async handle({ services, caller, params, language }) {
      const id = await withdrawSendKey(services, caller, checkedKey(params.key));
      if (!id) return { document: null };
      const sent = await openDocument(services, caller, id);
      return { document: await describeDocument(services, caller, sent, language) };
    }
  })
];
