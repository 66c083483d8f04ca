import { errorMessage, otpCodeInput, rejectRequest } from '@esign/domain';
import { z } from 'zod';
import { ApiError, parseInput } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { readDrawnSignature } from '../../accounts/drawn-signature';
import { pageSizes } from '../../documents/describe-document';
import { externalSigner, linkHolder, type ExternalSigner } from '../../signing/external-signer';
import { rejectDocument } from '../../signing/reject-document';
import { awaitedChallenge, sendSigningCode, signExternally } from '../../signing/sign-externally';
import { drawingIn } from '../drawn-signature/form';
import { padScript } from '../drawn-signature/script';
import { definePage, seeOther, type Form, type Visit } from '../page';
import { downloadPages } from './copy-pages';
import { doorwayPages, doorwayView } from './doorway';
import { pagesAround } from './reader-view';
import { readingPages } from './reading-pages';
import { signingView, type SigningState } from './signing-view';

const consentForm = z.object({ consent: z.literal('true') });
const codeForm = z.object({ code: otpCodeInput });

async function show(
  { services, params, query, language }: Visit<'/s/{token}'>,
  refusal?: Pick<SigningState, 'errors' | 'typedReason'>
) {
  const path = `/s/${params.token}`;
  const holder = await linkHolder(services, params.token);
  const { signer, document } = holder;
  if (!signer) return doorwayView({ holder, path, language, wasLinkSent: 'sent' in query });

  const challenge = await awaitedChallenge(services, signer);
  const wrongCode = errorMessage(challenge ? 'otp_wrong' : 'otp_spent', language, challenge);
  return signingView({
    signer,
    path,
    language,
    pageCount: document.pageCount,
    pages: pagesAround(await pageSizes(services, document.id), Number(query.page)),
    hasDrawn: (await readDrawnSignature(services, signer.actorId)) !== null,
    awaitsCode: challenge !== undefined,
    errors: 'wrong' in query ? { code: wrongCode } : undefined,
    ...refusal
  });
}

/** A form that leads back to the page, so that a reload repeats nothing, or shows its refusal. */
const step = (
  name: 'code' | 'sign' | 'reject',
  landing: '#sign' | '#top',
  act: (services: Services, signer: ExternalSigner, form: Form) => Promise<unknown>
) =>
  definePage({
    method: 'post',
    path: `/s/{token}/${name}`,
    async handle(visit) {
      const { services, params, form, language } = visit;
      const signer = await externalSigner(services, params.token);
      try {
        await act(services, signer, form);
        return seeOther(`/s/${params.token}${landing}`);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // The one refusal that costs something to repeat.
        if (error.code === 'otp_wrong') return seeOther(`/s/${params.token}?wrong#sign`);
        const { message, fields } = error.describe(language);
        const errors = fields ?? { whole: message };
        return {
          ...(await show(visit, { errors, typedReason: form.reason })),
          status: error.status
        };
      }
    }
  });

export const signingPages = [
  definePage({ method: 'get', path: '/s/{token}', handle: visit => show(visit) }),
  definePage({
    method: 'get',
    path: '/s/{token}/state',
    async handle({ services, params }) {
      const { signer, record } = await linkHolder(services, params.token);
      return new Response(signer ? signer.document.status : record.verification);
    }
  }),
  padScript,
  ...doorwayPages,
  ...readingPages,
  ...downloadPages(
    '/s/{token}',
    async (services, token) => (await externalSigner(services, token)).document
  ),
  // A phone reopens a discarded tab at its last address, which after a refusal is a form's.
  ...(['identify', 'code', 'sign', 'reject'] as const).map(name =>
    definePage({
      method: 'get',
      path: `/s/{token}/${name}`,
      handle: ({ params }) => seeOther(`/s/${encodeURIComponent(params.token)}`)
    })
  ),
  step('code', '#sign', (services, signer, form) => {
    parseInput(consentForm, form);
    return sendSigningCode(services, signer);
  }),
  step('sign', '#top', (services, signer, form) =>
    signExternally(services, signer, parseInput(codeForm, form).code, drawingIn(form))
  ),
  step('reject', '#top', (services, signer, form) =>
    rejectDocument(services, signer, signer.document.id, parseInput(rejectRequest, form).reason)
  )
];
