import { fieldMessage, isOpen, nationalIdInput, type Language } from '@esign/domain';
import { html } from 'hono/html';
import { isOpenToLink } from '../../signers/find-signer';
import { remindToRegister } from '../../signers/invite-signer';
import { ID_TRIES, showAddress } from '../../signers/show-address';
import { linkHolder, type LinkHolder } from '../../signing/external-signer';
import { messageView, newLinkForm, standingView } from '../identity/standing-views';
import { TEXT } from '../identity/text';
import type { View } from '../layout';
import { definePage, seeOther } from '../page';
import { fact, field } from '../parts';

interface Doorway {
  holder: LinkHolder;
  path: string;
  language: Language;
  wasLinkSent?: boolean;
  /** What they typed, if it was no national ID at all. */
  mistyped?: string;
}

/** What a document's link shows until its holder is admitted: who sent it, and nothing of what. */
export function doorwayView({
  holder,
  path,
  language,
  wasLinkSent = false,
  mistyped
}: Doorway): View {
  const { record, document } = holder;
  const text = TEXT[language];
  if (!isOpen(document.status)) return messageView(text.stoppedTitle, text.ended);
  if (isOpenToLink(record)) {
    const message = `${text.asks(document.companyName, document.senderName)} ${text.registerFirst}`;
    return messageView(text.title, message, newLinkForm(path, wasLinkSent, language));
  }
  if (record.verification !== 'verified') return standingView(record, path, language);

  const wrong = record.wrongIdTries > 0 ? text.wrongId(ID_TRIES - record.wrongIdTries) : undefined;
  const form = html`<form class="card" method="post" action="${path}/identify">
    ${fact(text.company, document.companyName)} ${fact(text.sender, document.senderName)}
    ${field({
      name: 'nationalId',
      label: text.nationalId,
      hint: text.nationalIdHint,
      inputmode: 'numeric',
      value: mistyped,
      error: mistyped === undefined ? wrong : fieldMessage('national_id_invalid', language)
    })}
    <button type="submit">${text.open}</button>
  </form>`;
  return messageView(text.confirmTitle, text.confirm, form);
}

export const doorwayPages = [
  definePage({
    method: 'post',
    path: '/s/{token}/identify',
    async handle({ services, params, form, language }) {
      const path = `/s/${params.token}`;
      const holder = await linkHolder(services, params.token);
      const nationalId = nationalIdInput.safeParse(form.nationalId).data;
      if (!nationalId) {
        const mistyped = form.nationalId ?? '';
        return { ...doorwayView({ holder, path, language, mistyped }), status: 422 };
      }
      if (isOpen(holder.document.status)) await showAddress(services, holder.record.id, nationalId);
      return seeOther(path);
    }
  }),
  definePage({
    method: 'post',
    path: '/s/{token}/new-link',
    async handle({ services, params }) {
      await remindToRegister(services, (await linkHolder(services, params.token)).record.id);
      return seeOther(`/s/${params.token}?sent`);
    }
  })
];
