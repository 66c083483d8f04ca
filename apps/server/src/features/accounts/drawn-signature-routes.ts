import { drawnSignatureSchema, ownDrawnSignatureSchema } from '@esign/domain';
import { defineRoute } from '../../platform/http/route';
import { forgetDrawnSignature, readDrawnSignature, saveDrawnSignature } from './drawn-signature';

const path = '/me/drawn-signature';

export const drawnSignatureRoutes = [
  defineRoute({
    method: 'get',
    path,
    summary: 'Read the signature and initials that the caller drew',
    access: 'signedIn',
    response: ownDrawnSignatureSchema,
    handle: async ({ services, caller }) => ({
      drawn: await readDrawnSignature(services, caller.userId)
    })
  }),
  defineRoute({
    method: 'put',
    path,
    summary: "Set the signature and initials that the caller's boxes show from now on",
    access: 'signedIn',
    body: drawnSignatureSchema,
    handle: ({ services, caller, body }) => saveDrawnSignature(services, caller.userId, body)
  }),
  defineRoute({
    method: 'delete',
    path,
    summary: 'Erase them, so that boxes show the name in type',
    access: 'signedIn',
    handle: ({ services, caller }) => forgetDrawnSignature(services, caller.userId)
  })
];
