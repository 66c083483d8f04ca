import {
  documentDetailSchema,
  heldUploadSchema,
  LIMITS,
  newDocumentRequest,
  placesRequest,
  placesSchema,
  sentChoicesSchema,
  withdrawnSendSchema,
  type ErrorCode
} from '@esign/domain';
import { z } from 'zod';
import { parseInput } from '../../../platform/http/api-error';
import { defineRoute } from '../../../platform/http/route';
import { describeDocument } from '../describe-document';
import { openDocument } from '../open-document';
import { describeUpload } from './describe-upload';
import { discardUpload, heldFile, releaseUpload, uploadRow } from './held-uploads';
import { holdUpload } from './hold-upload';
import { proposePlaces } from './propose-places';
import { sentChoices, sourceResponse } from './send-another';
import { sendDocument } from './send-document';
import { documentIdByKey, sendKeyFor, withdrawSendKey } from './send-keys';

const FILE_REFUSALS: ErrorCode[] = [
  'not_a_pdf',
  'pdf_encrypted',
  'pdf_certified',
  'pdf_damaged',
  'pdf_signature_broken',
  'pdf_dynamic_form',
  'pdf_form_undrawable',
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
      const document = await sendDocument(services, caller, {
        data: body,
        pdf: () => ({ path }),
        sendKey
      });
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
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/source',
    summary: 'Download the PDF that you sent, without its QR and signatures, to send another',
    access: 'sendDocuments',
    produces: 'application/pdf',
    errors: ['not_the_sender', 'stored_file_damaged'],
    handle: ({ services, caller, params }) => sourceResponse(services, caller, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/documents/{id}/choices',
    summary: 'Read the people and choices of a document that you sent, to send another',
    access: 'sendDocuments',
    response: sentChoicesSchema,
    errors: ['not_the_sender'],
    handle: ({ services, caller, params, language }) =>
      sentChoices(services, caller, params.id, language)
  }),
  defineRoute({
    method: 'post',
    path: '/uploads',
    summary: 'Have a PDF checked, read and held for a day, ready to send',
    access: 'sendDocuments',
    upload: { files: { file: LIMITS.pdfBytes } },
    body: z.object({}),
    response: heldUploadSchema,
    status: 201,
    errors: [...FILE_REFUSALS, 'upload_allowance_exceeded'],
    handle: async ({ services, caller, files, language }) =>
      describeUpload(services, caller, await holdUpload(services, caller, files.file), language)
  }),
  defineRoute({
    method: 'get',
    path: '/uploads/{id}',
    summary: 'Read a held upload, with the registered signers in its signature block',
    access: 'sendDocuments',
    response: heldUploadSchema,
    errors: ['upload_not_held'],
    handle: ({ services, caller, params, language }) =>
      describeUpload(services, caller, params.id, language)
  }),
  defineRoute({
    method: 'delete',
    path: '/uploads/{id}',
    summary: 'Discard a held upload',
    access: 'sendDocuments',
    handle: ({ services, caller, params }) => discardUpload(services, caller, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/uploads/{id}/places',
    summary: 'See where Send would place what is left out, and whether a place hides anything',
    access: 'sendDocuments',
    body: placesRequest,
    response: placesSchema,
    errors: ['upload_not_held', 'pdf_too_complex'],
    handle: ({ services, caller, params, body }) => proposePlaces(services, caller, params.id, body)
  }),
  defineRoute({
    method: 'post',
    path: '/uploads/{id}/send',
    summary: 'Send a held upload for signing',
    access: 'sendDocuments',
    body: z.unknown(),
    documentedBody: newDocumentRequest,
    headers: KEY_HEADER,
    response: documentDetailSchema,
    status: 201,
    errors: ['upload_not_held', 'pdf_too_complex', 'storage_full', ...SEND_REFUSALS],
    async handle({ services, caller, params, body, header, language }) {
      const key = checkedKey(header('idempotency-key'));
      const upload = await uploadRow(services, caller, params.id);
      const document = await sendDocument(services, caller, {
        data: body,
        pdf: () => heldFile(services, upload),
        sendKey: key ? sendKeyFor(caller, key, body, upload.uploadHash) : undefined,
        onSent: tx => releaseUpload(tx, upload)
      });
      return describeDocument(services, caller, document, language);
    }
  })
];
