import type { Proof } from '@esign/domain';
import { useEffect, useState } from 'react';
import { refusalOf } from '@/api';
import { proveWithBiometrics } from '@/api/biometrics';
import { sendSigningCode, verifySigningCode } from '@/api/codes';
import { Sheet } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { MailedCodeForm } from './MailedCodeForm';
import { useDeviceBiometrics } from './use-device-biometrics';

interface CodeRequest {
  documentIds: readonly string[];
  settle: (proof: Proof | null) => void;
}

/**
 * The one way to a proof, for one document or many: a single biometric prompt where that is turned
 * on, and an emailed code otherwise. The screen renders `proofSheet`.
 */
export function useProofPrompt() {
  const t = useStrings();
  const user = useUser();
  const { method, isEnrolled } = useDeviceBiometrics();
  const [request, setRequest] = useState<CodeRequest>();

  // Leaving the screen is backing out. A promise that is already settled ignores this.
  useEffect(() => () => request?.settle(null), [request]);

  const tryBiometrics = (documentIds: readonly string[]) =>
    proveWithBiometrics(user.id, documentIds, {
      message: t.authentication.signDocuments(documentIds.length),
      cancelLabel: t.common.dismiss,
      fallbackLabel: t.authentication.withCode
    }).catch((error: unknown) => {
      if (refusalOf(error, 'biometric_rejected')) return 'fallback' as const;
      throw error;
    });

  /** Answers null when the user backs out. */
  const requestProof = async (documentIds: readonly string[], { byCode = false } = {}) => {
    const outcome = byCode ? 'fallback' : await tryBiometrics(documentIds);
    if (outcome === 'cancelled') return null;
    if (outcome !== 'fallback') return outcome;
    const proof = await new Promise<Proof | null>(settle => setRequest({ documentIds, settle }));
    setRequest(undefined);
    return proof;
  };

  const proofSheet = request ? (
    <Sheet visible guarded title={t.authentication.codeTitle} onClose={() => request.settle(null)}>
      <MailedCodeForm
        scope={[...request.documentIds].sort().join()}
        send={() => sendSigningCode(request.documentIds)}
        verify={async (challengeId, code) =>
          request.settle(await verifySigningCode(challengeId, code))
        }
      />
    </Sheet>
  ) : null;

  return { requestProof, proofSheet, biometricMethod: isEnrolled ? method : null };
}
