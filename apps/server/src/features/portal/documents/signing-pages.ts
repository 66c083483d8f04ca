import { otpCodeInput, rejectRequest, type Language } from '@esign/domain';
import { z } from 'zod';
import { recordView } from '../../documents/audit';
import { requireOpen } from '../../documents/document';
import { currentFileResponse, signedCopyResponse } from '../../documents/document-file';
import { ApiError, parseInput } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { externalSigner, type ExternalSigner } from '../../signing/external-signer';
import { rejectDocument } from '../../signing/reject-document';
import { awaitedChallenge, sendSigningCode, signExternally } from '../../signing/sign-externally';
import { definePage, type Form } from '../page';
import { signingView, type SigningState } from './signing-view';

const consentForm = z.object({ consent: z.literal('true') });
const codeForm = z.object({ code: otpCodeInput });

async function show(
  services: Services,
  token: string,
  language: Language,
  refusal?: Pick<SigningState, 'errors' | 'typedReason'>
) {
  const signer = await externalSigner(services, token);
  const awaitsCode = (await awaitedChallenge(services, signer)) !== undefined;
  return signingView({ signer, path: `/s/${token}`, language, awaitsCode, ...refusal });
}

const backToPage = (token: string) =>
  new Response(null, { status: 303, headers: { Location: `/s/${encodeURIComponent(token)}` } });

/** A form that leads back to the page, so that a reload repeats nothing, or shows its refusal. */
const step = (
  name: 'code' | 'sign' | 'reject',
  act: (services: Services, signer: ExternalSigner, form: Form) => Promise<unknown>
) =>
  definePage({
    method: 'post',
    path: `/s/{token}/${name}`,
    async handle({ services, params: { token }, form, language }) {
      const signer = await externalSigner(services, token);
      try {
        await act(services, signer, form);
        return backToPage(token);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { code, message, fields } = error.describe(language);
        const isAboutCode = code === 'otp_wrong' || code === 'otp_spent';
        const errors = fields ?? (isAboutCode ? { code: message } : { whole: message });
        const view = await show(services, token, language, { errors, typedReason: form.reason });
        return { ...view, status: error.status };
      }
    }
  });

export const signingPages = [
  definePage({
    method: 'get',
    path: '/s/{token}',
    handle: ({ services, params, language }) => show(services, params.token, language)
  }),
  definePage({
    method: 'get',
    path: '/s/{token}/document.pdf',
    async handle({ services, params }) {
      const { document, field, actorId } = await externalSigner(services, params.token);
      // A document that was withdrawn is no longer handed out.
      if (document.status !== 'completed') requireOpen(document, services.clock.now());
      // Recorded here and not for the page, which mail scanners open too.
      await recordView(services, document.id, { actorId, actorName: field.fullName });
      return currentFileResponse(services, document);
    }
  }),
  definePage({
    method: 'get',
    path: '/s/{token}/signed.pdf',
    handle: async ({ services, params }) =>
      signedCopyResponse(services, (await externalSigner(services, params.token)).document)
  }),
  // A phone reopens a discarded tab at its last address, which after a refusal is a form's.
  definePage({
    method: 'get',
    path: '/s/{token}/{step}',
    handle: ({ params }) => backToPage(params.token)
  }),
  step('code', (services, signer, form) => {
    parseInput(consentForm, form);
    return sendSigningCode(services, signer);
  }),
  step('sign', (services, signer, form) =>
    signExternally(services, signer, parseInput(codeForm, form).code)
  ),
  step('reject', (services, signer, form) =>
    rejectDocument(services, signer, signer.document.id, parseInput(rejectRequest, form).reason)
  )
];
