import {
  listOf,
  registerSignerRequest,
  resubmitSignerRequest,
  reviewSignerRequest,
  SIGNER_PHOTOS,
  signerDetailSchema,
  signerSchema
} from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import { defineRoute } from '../../platform/http/route';
import { deleteSigner } from './delete-signer';
import { visibleSigner } from './find-signer';
import { invitationRoutes } from './invitation-routes';
import { listSigners, signersQuery } from './list-signers';
import { readPhoto } from './personal-data';
import { PHOTO_UPLOAD } from './photo-check';
import { signerDetail } from './present-signer';
import { registerSigner } from './register-signer';
import { reviewSigner } from './review-signer';

const REPEATABLE = {
  'Idempotency-Key': 'Under the same key, a registration can be repeated or corrected'
};

export const signerRoutes = [
  // First, so that `/signers/members` is not taken for an id.
  ...invitationRoutes,
  defineRoute({
    method: 'get',
    path: '/signers',
    summary: 'List signers by name. A member with the signer role sees only themselves',
    access: 'member',
    query: signersQuery,
    response: listOf(signerSchema),
    handle: ({ services, caller, query, language }) =>
      listSigners(services, caller, query, language)
  }),
  defineRoute({
    method: 'post',
    path: '/signers',
    summary:
      'Register a signer, or submit a rejected one again. The signer role registers only itself',
    access: 'sign',
    upload: PHOTO_UPLOAD,
    headers: REPEATABLE,
    body: registerSignerRequest,
    response: signerDetailSchema,
    status: 201,
    errors: ['signer_exists', 'photo_too_large', 'identity_check_busy'],
    async handle({ services, caller, body, files, language, header }) {
      const id = await registerSigner(services, caller, body, files, header('Idempotency-Key'));
      return signerDetail(services, caller, id, language);
    }
  }),
  defineRoute({
    method: 'post',
    path: '/signers/{id}/resubmit',
    summary: 'Submit a rejected or invited signer, with at least the photos in `photosNeeded`',
    access: 'sign',
    upload: { ...PHOTO_UPLOAD, optional: true },
    headers: REPEATABLE,
    body: resubmitSignerRequest,
    response: signerDetailSchema,
    errors: ['signer_exists', 'photo_too_large', 'identity_check_busy'],
    async handle({ services, caller, params, body, files, language, header }) {
      const { email } = await visibleSigner(services, caller, params.id);
      const person = { ...body, email };
      const id = await registerSigner(services, caller, person, files, header('Idempotency-Key'));
      return signerDetail(services, caller, id, language);
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/signers/{id}',
    summary: 'Delete a signer who has signed nothing and on whom nothing waits',
    access: 'reviewIdentities',
    errors: ['signer_in_use'],
    handle: ({ services, caller, params }) => deleteSigner(services, caller, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/signers/{id}',
    summary: 'Show a signer and where their verification stands',
    access: 'member',
    response: signerDetailSchema,
    handle: ({ services, caller, params, language }) =>
      signerDetail(services, caller, params.id, language)
  }),
  ...SIGNER_PHOTOS.map(photo =>
    defineRoute({
      method: 'get',
      path: `/signers/{id}/photos/${photo}`,
      summary: `Show a signer's ${photo === 'selfie' ? 'selfie' : 'ID card'}`,
      access: 'reviewIdentities',
      produces: 'image/jpeg',
      async handle({ services, caller, params }) {
        const signer = await visibleSigner(services, caller, params.id);
        const jpeg = await readPhoto(services, signer, photo);
        if (!jpeg) throw new ApiError('not_found');
        const headers = { 'content-type': 'image/jpeg', 'cache-control': 'no-store' };
        return new Response(new Uint8Array(jpeg), { headers });
      }
    })
  ),
  defineRoute({
    method: 'post',
    path: '/signers/{id}/review',
    summary: "Approve or reject a signer's identity",
    access: 'reviewIdentities',
    body: reviewSignerRequest,
    response: signerDetailSchema,
    errors: ['review_not_open', 'review_by_another_admin'],
    async handle({ services, caller, params, body, language }) {
      await reviewSigner(services, caller, params.id, body);
      return signerDetail(services, caller, params.id, language);
    }
  })
];
