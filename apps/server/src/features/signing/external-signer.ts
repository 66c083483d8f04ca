import { can } from '@esign/domain';
import type { Document, Field } from '../documents/document';
import { loadCurrent } from '../documents/expire-documents';
import { followLink } from '../documents/links';
import { rolesOfSigners } from '../documents/roles-of-signers';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { leftSince, signerById } from '../signers/find-signer';
import type { Signatory } from './signatory';

/** Someone who holds the link that was mailed to them for one document. */
export interface ExternalSigner extends Signatory {
  document: Document;
  field: Field;
  isVerified: boolean;
}

export async function externalSigner(services: Services, token: string): Promise<ExternalSigner> {
  const link = await followLink(services, token, 'signer');
  const document = await loadCurrent(services, link.documentId);
  const field = document.fields.find(({ signerId }) => signerId === link.signerId);
  const signer = field && (await signerById(services, field.signerId));
  if (!field || !signer) throw new ApiError('not_found');

  // They may have joined or left the company since the link was mailed.
  if (leftSince(signer, document.createdAt)) throw new ApiError('signer_left');
  const role = (await rolesOfSigners(services, document)).get(field.email);
  if (role && !can(role, 'sign')) throw new ApiError('role_forbidden');

  return {
    document,
    field,
    isVerified: signer.verification === 'verified',
    email: field.email,
    actorId: field.signerId,
    admit(locked) {
      if (locked?.id !== document.id) throw new ApiError('not_found');
      return locked;
    }
  };
}
