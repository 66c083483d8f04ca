import { errorMessage, rejectMessage } from '@esign/domain';
import { ApiError } from '../../../platform/http/api-error';
import { isOpenToLink, whoAsks } from '../../signers/find-signer';
import { remindToRegister } from '../../signers/invite-signer';
import { PHOTO_UPLOAD } from '../../signers/photo-check';
import { MAX_LINK_CHECKS, registerThroughLink } from '../../signers/register-through-link';
import { followRegistrationLink } from '../../signers/registration-links';
import type { View } from '../layout';
import { definePage, seeOther, type Visit } from '../page';
import { notice } from '../parts';
import { cameraScript } from './camera-script';
import { registrationView, type RegistrationState } from './registration-view';
import { messageView, newLinkForm, standingView } from './standing-views';
import { TEXT } from './text';

async function show(
  { services, params, query, language }: Visit<'/r/{token}'>,
  refusal?: Pick<RegistrationState, 'typed' | 'errors'>
): Promise<View> {
  const text = TEXT[language];
  const path = `/r/${params.token}`;
  const { signer, hasExpired } = await followRegistrationLink(services, params.token);
  if (!isOpenToLink(signer)) return standingView(signer, path, language);
  if (signer.linkChecks >= MAX_LINK_CHECKS) {
    const { rejectCode, rejectNote } = signer;
    const why = rejectCode
      ? notice('danger', rejectMessage(rejectCode, language, rejectNote))
      : undefined;
    return messageView(text.stoppedTitle, errorMessage('photo_checks_spent', language), why);
  }
  if (hasExpired) {
    const offer = newLinkForm(path, 'sent' in query, language);
    return { ...messageView(text.expiredTitle, text.expired, offer), status: 410 };
  }
  const asker = await whoAsks(services, signer);
  return registrationView({ signer, asker, path, language, ...refusal });
}

export const registrationPages = [
  cameraScript,
  definePage({ method: 'get', path: '/r/{token}', handle: visit => show(visit) }),
  definePage({
    method: 'get',
    path: '/r/{token}/state',
    handle: async ({ services, params }) =>
      new Response((await followRegistrationLink(services, params.token)).signer.verification)
  }),
  definePage({
    method: 'post',
    path: '/r/{token}',
    upload: { ...PHOTO_UPLOAD, optional: true },
    async handle(visit) {
      const { services, params, form, files, language } = visit;
      const { signer, hasExpired } = await followRegistrationLink(services, params.token);
      // The page says where things stand, after a second tap or a lost answer too.
      const back = seeOther(`/r/${params.token}`);
      if (hasExpired || !isOpenToLink(signer)) return back;
      try {
        await registerThroughLink(services, signer, form, files);
        return back;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.code === 'signer_exists' || error.code === 'photo_checks_spent') return back;
        const { message, fields } = error.describe(language);
        const view = await show(visit, { typed: form, errors: fields ?? { whole: message } });
        return { ...view, status: error.status };
      }
    }
  }),
  definePage({
    method: 'post',
    path: '/r/{token}/new-link',
    async handle({ services, params }) {
      const { signer } = await followRegistrationLink(services, params.token);
      await remindToRegister(services, signer.id);
      return seeOther(`/r/${params.token}?sent`);
    }
  })
];
