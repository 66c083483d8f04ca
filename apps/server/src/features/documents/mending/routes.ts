import {
  correctCopyRequest,
  documentDetailSchema,
  extendRequest,
  replaceSignerRequest,
  resendCopyRequest,
  type ErrorCode
} from '@esign/domain';
import { defineRoute } from '../../../platform/http/route';
import { cancelDocument } from '../cancel-document';
import { describeDocument } from '../describe-document';
import { extendDocument } from './extend-document';
import { correctCopy, resendCopy } from './mend-copies';
import { remindSigners } from './remind-signers';
import { replaceSigner } from './replace-signer';

const REFUSALS: ErrorCode[] = ['not_the_sender', 'document_expired', 'document_rejected'];
const UNLESS_OPEN: ErrorCode[] = [...REFUSALS, 'document_cancelled', 'document_completed'];

export const mendingRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents/{id}/cancel',
    summary: 'Cancel a document that you sent',
    access: 'sendDocuments',
    response: documentDetailSchema,
    errors: [...REFUSALS, 'document_completed'],
    async handle({ services, caller, params, language }) {
      const document = await cancelDocument(services, caller, params.id);
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/remind',
    summary: 'Remind whoever has their turn, at most once an hour',
    access: 'sendDocuments',
    response: documentDetailSchema,
    errors: [...UNLESS_OPEN, 'reminded_recently', 'nobody_to_remind'],
    async handle({ services, caller, params, language }) {
      const document = await remindSigners(services, caller, params.id);
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'patch',
    path: '/documents/{id}',
    summary: 'Extend an open document, within 90 days from sending',
    access: 'sendDocuments',
    body: extendRequest,
    response: documentDetailSchema,
    errors: UNLESS_OPEN,
    async handle({ services, caller, params, body, language }) {
      const document = await extendDocument(services, caller, params.id, new Date(body.expiresAt));
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/signers/{signerId}/replace',
    summary: 'Replace a signer who has not signed',
    access: 'sendDocuments',
    body: replaceSignerRequest,
    response: documentDetailSchema,
    errors: [...UNLESS_OPEN, 'signer_has_signed'],
    async handle({ services, caller, params, body, language }) {
      const document = await replaceSigner(services, caller, params.id, {
        from: params.signerId,
        to: body.signerId
      });
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/copies/correct',
    summary: 'Correct the address of a copy recipient',
    access: 'sendDocuments',
    body: correctCopyRequest,
    response: documentDetailSchema,
    errors: [...REFUSALS, 'document_cancelled'],
    async handle({ services, caller, params, body, language }) {
      const document = await correctCopy(services, caller, params.id, body);
      return describeDocument(services, caller, document, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/documents/{id}/copies/resend',
    summary: 'Send a copy recipient a fresh link, at most once an hour',
    access: 'sendDocuments',
    body: resendCopyRequest,
    response: documentDetailSchema,
    errors: ['not_the_sender', 'document_not_completed', 'copy_resent_recently'],
    async handle({ services, caller, params, body, language }) {
      const document = await resendCopy(services, caller, params.id, body.email);
      return describeDocument(services, caller, document, language);
    }
  })
];
