import { drawnSignatureSchema } from '@esign/domain';
import {
  forgetDrawnSignature,
  readDrawnSignature,
  saveDrawnSignature
} from '../../accounts/drawn-signature';
import { externalSigner } from '../../signing/external-signer';
import { requireTurn } from '../../signing/signatory';
import type { Services } from '../../../platform/services';
import { definePage, seeOther } from '../page';
import { padScript } from './script';
import { padsView } from './views';

const path = '/s/{token}/signature';

/** A link opens the pads only while it can sign, so one that is forwarded afterwards does not. */
async function ownerOf(services: Services, token: string) {
  const { document, field, actorId } = await externalSigner(services, token);
  requireTurn(document, field, services.clock.now());
  return actorId;
}

function readStrokes(json = ''): unknown {
  try {
    return JSON.parse(json || 'null');
  } catch {
    return [];
  }
}

export const drawnSignaturePages = [
  padScript,
  definePage({
    method: 'get',
    path,
    async handle({ services, params: { token }, language }) {
      const drawn = await readDrawnSignature(services, await ownerOf(services, token));
      return padsView(`/s/${token}`, drawn ?? { signature: null, initials: null }, language);
    }
  }),
  definePage({
    method: 'post',
    path,
    async handle({ services, params: { token }, form, language }) {
      const ownerId = await ownerOf(services, token);
      const { shape } = drawnSignatureSchema;
      const signature = shape.signature.safeParse(readStrokes(form.signature)).data;
      const initials = shape.initials.safeParse(readStrokes(form.initials)).data;

      if (form.erase) await forgetDrawnSignature(services, ownerId);
      else if (signature && initials !== undefined)
        await saveDrawnSignature(services, ownerId, { signature, initials });
      else return { ...padsView(`/s/${token}`, { signature, initials }, language), status: 422 };
      return seeOther(`/s/${token}#drawn`);
    }
  })
];
