import type { Proof } from '@esign/domain';
import { useNavigation, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { refusalOf } from '@/api';
import { proveWithBiometrics } from '@/api/biometrics';
import { sendSigningCode, verifySigningCode } from '@/api/codes';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { interruptedPrompt, openPrompt, scopeOf } from './interrupted-prompt';
import { MailedCodeForm } from './MailedCodeForm';
import { useDeviceBiometrics } from './use-device-biometrics';

interface CodeRequest {
  documentIds: readonly string[];
  settle: (proof: Proof | null) => void;
}

/**
 * The one way to a proof, for one document or many: a single biometric prompt where that is turned
 * on, and an emailed code otherwise. The screen spreads `codeSheet` on a `Sheet`.
 */
export function useProofPrompt() {
  const t = useStrings();
  const user = useUser();
  const { method, isEnrolled } = useDeviceBiometrics();
  const [request, setRequest] = useState<CodeRequest>();
  const path = usePathname();
  const navigation = useNavigation();
  const [interrupted, setInterrupted] = useState(interruptedPrompt);

  useEffect(() => navigation.addListener('beforeRemove', () => openPrompt.set(null)), [navigation]);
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
    setInterrupted(null);
    const outcome = byCode ? 'fallback' : await tryBiometrics(documentIds);
    if (outcome === 'cancelled') return null;
    if (outcome !== 'fallback') return outcome;
    openPrompt.set({ path, documentIds });
    const proof = await new Promise<Proof | null>(settle => setRequest({ documentIds, settle }));
    setRequest(undefined);
    return proof;
  };

  const finish = (proof: Proof | null) => {
    openPrompt.set(null);
    request?.settle(proof);
  };

  return {
    requestProof,
    biometricMethod: isEnrolled ? method : null,
    /** The documents whose code this screen was waiting for when the app was closed. */
    interrupted: interrupted?.path === path ? interrupted.documentIds : undefined,
    codeSheet: {
      visible: request !== undefined,
      guarded: true,
      title: t.authentication.codeTitle,
      onClose: () => finish(null),
      children: request && (
        <MailedCodeForm
          scope={scopeOf(request.documentIds)}
          send={() => sendSigningCode(request.documentIds)}
          verify={async (challengeId, code) => finish(await verifySigningCode(challengeId, code))}
        />
      )
    }
  };
}
