import type { Member } from '../../platform/http/caller';
import { fieldOf, requireOpen, type Document, type Field } from '../documents/document';
import { visibleTo } from '../documents/access';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import type { SigningIdentity } from '../certificates/signing-identity';

/** Someone who signs or rejects: a member through the API, or an external signer on the portal. */
export interface Signatory {
  email: string;
  /** What the audit trail knows them by: a user's id, or an external signer's. */
  actorId: string;
  /** Throws unless they may act on this document. */
  admit(document: Document | undefined): Document;
}

/** A signatory who has just proved who they are. */
export interface ConfirmedSignatory extends Signatory {
  method: 'otp' | 'biometric';
  /** Whether they confirmed several documents at once. */
  inBatch?: boolean;
  covers(documentId: string): boolean;
  /** Throws if the confirmation was withdrawn. It then stands until the transaction ends. */
  hold?(tx: Tx): Promise<void>;
  /** Their key and certificate. Throws if they have none that may be used. */
  identity(services: Services, field: Field): Promise<SigningIdentity>;
}

export const memberSignatory = (member: Member): Signatory => ({
  email: member.email,
  actorId: member.userId,
  admit: document => visibleTo(member, document)
});

export function requireField(document: Document, signatory: Signatory): Field {
  const field = fieldOf(document, signatory);
  if (!field) throw new ApiError('not_a_signer');
  return field;
}

export function requireTurn(document: Document, field: Field, now: Date): void {
  requireOpen(document, now);
  if (field.state === 'signed') throw new ApiError('already_signed');
  if (field.state !== 'ready') throw new ApiError('not_your_turn');
}
