import {
  bulkSignAnswer,
  bulkSignRequest,
  documentDetailSchema,
  documentIdsInput,
  rejectRequest,
  settleSigningRequest,
  signedByMeAnswer,
  signRequest,
  type ErrorCode
} from '@esign/domain';
import { z } from 'zod';
import { settleAttempt } from '../accounts/proofs';
import { describeDocument } from '../documents/describe-document';
import { defineRoute } from '../../platform/http/route';
import { rejectDocument } from './reject-document';
import { bulkSign, signAsMember } from './sign-as-member';
import { memberSignatory } from './signatory';
import { signedByMember } from './signed-by-member';

const OUT_OF_TURN: ErrorCode[] = [
  'not_a_signer',
  'not_your_turn',
  'document_cancelled',
  'document_expired',
  'document_rejected'
];

const idsQuery = z.object({
  ids: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(documentIdsInput)
});

export const signingRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/signed-by-me',
    summary: 'Ask which of up to 50 documents, with commas between their ids, you have signed',
    access: 'sign',
    query: idsQuery,
    response: signedByMeAnswer,
    handle: async ({ services, caller, query }) => ({
      documentIds: await signedByMember(services, caller, query.ids)
    })
  }),
  defineRoute({
    method: 'post',
    path: '/documents/settle-signing',
    summary: 'End a sign request for good, and learn which of its documents you have signed',
    access: 'sign',
    body: settleSigningRequest,
    response: signedByMeAnswer,
    async handle({ services, caller, body }) {
      await settleAttempt(services, caller, body.attemptId);
      return { documentIds: await signedByMember(services, caller, body.documentIds) };
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/bulk-sign',
    summary: 'Sign up to 50 documents under one proof',
    access: 'sign',
    body: bulkSignRequest,
    response: bulkSignAnswer,
    errors: ['proof_invalid', 'server_busy'],
    handle: async ({ services, caller, body, language }) => ({
      results: await bulkSign(services, caller, body, language)
    })
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/sign',
    summary: 'Sign a document',
    access: 'sign',
    body: signRequest,
    response: documentDetailSchema,
    errors: [
      ...OUT_OF_TURN,
      'proof_invalid',
      'signer_not_verified',
      'certificate_required',
      'signing_stopped',
      'stored_file_damaged',
      'server_busy'
    ],
    async handle({ services, caller, params, body, language }) {
      const document = await signAsMember(services, caller, params.id, body.proof, body.attemptId);
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/reject',
    summary: 'Reject a document on your turn',
    access: 'sign',
    body: rejectRequest,
    response: documentDetailSchema,
    errors: [...OUT_OF_TURN, 'already_signed', 'document_completed'],
    async handle({ services, caller, params, body, language }) {
      const document = await rejectDocument(
        services,
        memberSignatory(caller),
        params.id,
        body.reason
      );
      return describeDocument(services, caller, document, language);
    }
  })
];
