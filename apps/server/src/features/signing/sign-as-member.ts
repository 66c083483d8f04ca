import { ERRORS, type BulkResult, type Language } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { requireProof, type ProofUse } from '../accounts/proofs';
import { memberIdentity } from './signer-identity';
import { visibleTo } from '../documents/access';
import { loadDocument } from '../documents/load-documents';
import { toApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { signDocument, signDocuments } from './sign-documents';
import { memberSignatory, type ConfirmedSignatory } from './signatory';

async function confirm(
  services: Services,
  member: Member,
  proof: ProofUse
): Promise<ConfirmedSignatory> {
  return {
    ...memberSignatory(member),
    ...(await requireProof(services, member, proof)),
    identity: (tx, field) => memberIdentity(tx, field.signerId)
  };
}

export async function signAsMember(
  services: Services,
  member: Member,
  id: string,
  proof: string,
  attemptId?: string
) {
  const signatory = await confirm(services, member, { proof, attemptId }).catch(
    async (error: unknown) => {
      // Another company's document is a 404 whatever the proof.
      visibleTo(member, await loadDocument(services, id));
      throw error;
    }
  );
  return signDocument(services, signatory, id);
}

export async function bulkSign(
  services: Services,
  member: Member,
  { documentIds, ...proof }: ProofUse & { documentIds: string[] },
  language: Language
): Promise<BulkResult[]> {
  const outcomes = await signDocuments(
    services,
    await confirm(services, member, proof),
    documentIds
  );
  return documentIds.map(documentId => {
    const outcome = outcomes.get(documentId);
    if (outcome?.ok) return { documentId, ok: true, code: null, message: null, retryable: false };

    const error = toApiError(outcome?.error);
    const { status, retryable = false } = ERRORS[error.code];
    if (status >= 500) services.log.error({ err: outcome?.error, documentId }, 'could not sign');
    const { code, message } = error.describe(language);
    return { documentId, ok: false, code, message, retryable };
  });
}
