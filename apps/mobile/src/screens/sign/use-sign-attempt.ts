import { useRef, useState } from 'react';
import { refreshCompanyData } from '@/api';
import { isOffline, isUnsettled, refusalOf } from '@/api/failure';
import { attemptOn, settle, signDocument } from '@/api/signing';
import { haptics } from '@/device/haptics';
import { useProofPrompt } from '../authentication/use-proof-prompt';
import { useCertificateDetour } from './SigningGate';

/** `notReceived`: the answer was lost, and the server has since ended that request unsigned. */
type Phase = 'idle' | 'authenticating' | 'signing' | 'findingOut' | 'notReceived';

export type SignAttempt = ReturnType<typeof useSignAttempt>;

/** Authenticates and signs one document. Trying again needs no new proof while the last one lasts. */
export function useSignAttempt(documentId: string) {
  const { requestProof, ...prompt } = useProofPrompt();
  const takeToCertificate = useCertificateDetour();
  const [phase, setPhase] = useState<Phase>('idle');
  const [failure, setFailure] = useState<unknown>();
  const held = useRef<string>(undefined);
  const isUnderWay = useRef(false);

  const submit = async (proof: string): Promise<Phase> => {
    const attempt = attemptOn([documentId]);
    setPhase('signing');
    try {
      await signDocument(documentId, attempt, proof);
    } catch (error) {
      if (!isUnsettled(error)) throw error;
      setPhase('findingOut');
      if (!(await settle(attempt)).includes(documentId)) {
        if (!isOffline(error)) throw error;
        haptics.fail();
        return 'notReceived';
      }
    }
    haptics.succeed();
    // The result takes over as soon as the document shows the signature.
    return 'findingOut';
  };

  const run = async (byCode: boolean): Promise<Phase> => {
    try {
      // Only the server can tell whether a proof has run out: this device's clock may be wrong.
      if (held.current) return await submit(held.current);
    } catch (error) {
      if (!refusalOf(error, 'proof_invalid')) throw error;
    }
    setPhase('authenticating');
    held.current = (await requestProof([documentId], { byCode }))?.proof;
    return held.current ? submit(held.current) : 'idle';
  };

  const recover = async (error: unknown): Promise<Phase> => {
    haptics.fail();
    setFailure(error);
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
    setPhase(await run(byCode).catch(recover));
    isUnderWay.current = false;
  };

  return { sign, phase, failure, ...prompt };
}
