import { can } from '@esign/domain';
import type { Document, Field } from '../documents/document';
import { loadCurrent } from '../documents/expire-documents';
import { followLink } from '../documents/links';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { leftSince, signerById } from '../signers/find-signer';
import { hasShownAddress } from '../signers/show-address';
import type { SignerRow } from '../signers/tables';
import type { Signatory } from './signatory';

/** A verified person, at the link that was mailed to them for one document. */
export interface ExternalSigner extends Signatory {
  document: Document;
  field: Field;
}

/** Whoever opened a signer's link. The address that it went to may have been mistyped. */
export interface LinkHolder {
  document: Document;
  record: SignerRow;
  /** Set once they are verified and have shown that the address is theirs. Show nothing without it. */
  signer?: ExternalSigner;
}

export async function linkHolder(services: Services, token: string): Promise<LinkHolder> {
  const link = await followLink(services, token, 'signer');
  const document = await loadCurrent(services, link.documentId);
  const ownField = ({ fields }: Document) =>
    fields.find(({ signerId }) => signerId === link.signerId);
  const field = ownField(document);
  const record = field && (await signerById(services, field.signerId));
  if (!field || !record) throw new ApiError('not_found');

  // They may have joined or left the company since the link was mailed.
  if (field.state !== 'signed') {
    if (leftSince(record, field.addressedAt)) throw new ApiError('signer_left');
    if (record.role && !can(record.role, 'sign')) throw new ApiError('role_forbidden');
  }
  if (record.verification !== 'verified' || !(await hasShownAddress(services, record))) {
    return { document, record };
  }

  const signer: ExternalSigner = {
    document,
    field,
    email: field.email,
    actorId: field.signerId,
    admit(locked) {
      if (locked?.id !== document.id || !ownField(locked)) throw new ApiError('not_found');
      return locked;
    }
  };
  return { document, record, signer };
}

export async function externalSigner(services: Services, token: string): Promise<ExternalSigner> {
  const { signer, record } = await linkHolder(services, token);
  if (signer) return signer;
  throw new ApiError(
    record.verification === 'verified' ? 'address_not_shown' : 'signer_not_verified'
  );
}
