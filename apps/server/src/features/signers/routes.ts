import {
  LIMITS,
  listOf,
  registerSignerRequest,
  reviewSignerRequest,
  SIGNER_PHOTOS,
  signerDetailSchema,
  signerSchema
} from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import { defineRoute } from '../../platform/http/route';
import { visibleSigner } from './find-signer';
import { listSigners, signersQuery } from './list-signers';
import { readPhoto } from './personal-data';
import { signerDetail } from './present-signer';
import { registerSigner } from './register-signer';
import { reviewSigner } from './review-signer';

export const signerRoutes = [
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
    upload: {
      files: { idPhoto: LIMITS.photoBytes, selfie: LIMITS.photoBytes },
      tooLarge: 'photo_too_large'
    },
    body: registerSignerRequest,
    response: signerDetailSchema,
    status: 201,
    errors: ['signer_exists', 'photo_too_large', 'identity_check_busy'],
    async handle({ services, caller, body, files, language }) {
      const photoPaths = { idPhoto: files.idPhoto.path, selfie: files.selfie.path };
      const id = await registerSigner(services, caller, body, photoPaths);
      return signerDetail(services, caller, id, language);
    }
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
