import type { Proof } from '@esign/domain';
import { isFuture } from 'date-fns/isFuture';
import { useRef, useState } from 'react';
import { isOffline, refreshCompanyData, refusalOf } from '@/api';
import { findOutWhatHappened, isSignedByMe, signDocument } from '@/api/documents';
import { haptics } from '@/device/haptics';
import { useProofPrompt } from '../authentication/use-proof-prompt';
import { useCertificateDetour } from './SigningGate';

/** `notReceived`: the answer was lost, and the server has since said that nothing was signed. */
type Phase = 'idle' | 'authenticating' | 'signing' | 'findingOut' | 'notReceived';

export type SignAttempt = ReturnType<typeof useSignAttempt>;

/** Authenticates and signs one document. Trying again needs no new proof while the last one lasts. */
export function useSignAttempt(documentId: string) {
  const { requestProof, proofSheet, biometricMethod } = useProofPrompt();
  const takeToCertificate = useCertificateDetour();
  const [phase, setPhase] = useState<Phase>('idle');
  const [failure, setFailure] = useState<unknown>();
  const held = useRef<Proof | null>(null);
  const isUnderWay = useRef(false);

  const submit = async ({ proof }: Proof) => {
    setPhase('signing');
    try {
      return await signDocument(documentId, proof);
    } catch (error) {
      if (!isOffline(error)) throw error;
      setPhase('findingOut');
      return findOutWhatHappened(documentId);
    }
  };

  const run = async (byCode: boolean): Promise<Phase> => {
    if (!held.current || !isFuture(held.current.expiresAt))
      held.current = await requestProof([documentId], { byCode });
    if (!held.current) return 'idle';
    const signed = isSignedByMe(await submit(held.current));
    (signed ? haptics.succeed : haptics.fail)();
    return signed ? 'idle' : 'notReceived';
  };

  const recover = async (error: unknown): Promise<Phase> => {
    haptics.fail();
    setFailure(error);
    if (refusalOf(error, 'proof_invalid')) held.current = null;
    if (refusalOf(error, 'certificate_required', 'signer_not_verified')) {
      await refreshCompanyData('certificate');
      takeToCertificate();
    }
    return 'idle';
  };

  const sign = async ({ byCode = false } = {}) => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setFailure(undefined);
    setPhase('authenticating');
    setPhase(await run(byCode).catch(recover));
    isUnderWay.current = false;
  };

  return { sign, phase, failure, proofSheet, biometricMethod };
}
