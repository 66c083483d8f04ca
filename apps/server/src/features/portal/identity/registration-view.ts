import { rejectMessage, SIGNER_PHOTOS, type Language, type SignerPhoto } from '@esign/domain';
import { html } from 'hono/html';
import type { whoAsks } from '../../signers/find-signer';
import { photosNeededByLink } from '../../signers/register-through-link';
import type { SignerRow } from '../../signers/tables';
import type { View } from '../layout';
import type { Form } from '../page';
import { emblem, fact, field, fieldError } from '../parts';
import { cameraScript } from './camera-script';
import { TEXT } from './text';

export interface RegistrationState {
  signer: SignerRow;
  asker: Awaited<ReturnType<typeof whoAsks>>;
  path: string;
  language: Language;
  typed?: Form;
  /** By field, or for the form as a `whole`. */
  errors?: Form;
}

export function registrationView(state: RegistrationState): View {
  const { signer, asker, language } = state;
  const { companyName, senderName, senderEmail } = asker;
  const text = TEXT[language];
  const rejection =
    signer.rejectCode &&
    html`<div class="notice tone-danger" role="alert">
      <h2>${text.rejected}</h2>
      <p>${rejectMessage(signer.rejectCode, language, signer.rejectNote)}</p>
      <p>${text.tryAgain}</p>
    </div>`;
  return {
    title: text.title,
    script: cameraScript.path,
    body: html`${emblem('person')} ${rejection}
      <p class="lead">${text.asks(companyName, senderName)}</p>
      <section class="card">
        ${fact(text.company, companyName)}
        ${senderName && fact(text.sender, `${senderName} (${senderEmail})`)}
        ${fact(text.email, signer.email)}
      </section>
      ${form(state)}`
  };
}

function form(state: RegistrationState) {
  const { signer, asker, path, language, errors = {} } = state;
  const text = TEXT[language];
  // Only whoever gave the phone number gets it back.
  const phone = (signer.addressShownAt && signer.phone) ?? undefined;
  const values: Form = { fullName: signer.fullName, phone, ...state.typed };
  const input = (name: 'fullName' | 'phone' | 'nationalId') => ({
    name,
    label: text[name],
    value: values[name],
    error: errors[name]
  });
  return html`<form
    method="post"
    action="${path}"
    enctype="multipart/form-data"
    data-checking="${text.checking}"
    data-no-answer="${text.noAnswer}"
  >
    <section class="card">
      <h2>${text.details}</h2>
      ${field({ ...input('fullName'), autocomplete: 'name', hint: text.fullNameHint })}
      ${field({ ...input('phone'), type: 'tel', autocomplete: 'tel' })}
      ${field({ ...input('nationalId'), inputmode: 'numeric', hint: text.nationalIdHint })}
    </section>
    <section class="card">
      <h2>${text.photosHeading}</h2>
      ${SIGNER_PHOTOS.map(photo => photoField(photo, state))}
      <p class="muted">${text.photosNote}</p>
    </section>
    <section class="card">
      <label class="choice">
        <input
          type="checkbox"
          name="consent"
          value="true"
          required
          ${values.consent === 'true' && 'checked'}
        />
        <span>${text.consent(asker.companyName)}</span>
      </label>
      ${fieldError('consent', errors.consent)}
      <p id="failure" class="notice tone-danger" role="alert" ${!errors.whole && 'hidden'}>
        ${errors.whole}
      </p>
      <button type="submit">${text.submit}</button>
    </section>
  </form>`;
}

function photoField(photo: SignerPhoto, { signer, language, errors }: RegistrationState) {
  const text = TEXT[language];
  const isNeeded = photosNeededByLink(signer).includes(photo);
  return html`<div class="field">
    <label for="${photo}">${text.photos[photo].name}</label>
    <div class="photo">
      <img alt="" hidden />
      <span class="take" aria-hidden="true">${isNeeded ? text.take : text.retake}</span>
      <span class="retake" aria-hidden="true">${text.retake}</span>
      <input
        id="${photo}"
        name="${photo}"
        type="file"
        accept="image/*"
        capture="${photo === 'selfie' ? 'user' : 'environment'}"
        aria-describedby="${photo}-hint"
        ${isNeeded && 'required'}
      />
    </div>
    <p id="${photo}-hint" class="muted">${isNeeded ? text.photos[photo].guide : text.kept}</p>
    ${fieldError(photo, errors?.[photo])}
  </div>`;
}
