import {
  mustRegister,
  type RegisterSignerRequest,
  type Signer,
  type SignerDetail
} from '@esign/domain';
import { useState } from 'react';
import { isUnsettled } from '@/api/failure';
import { useFindSigner, useRegisterSigner } from '@/api/signers';
import { haptics } from '@/device/haptics';
import { randomUUID } from '@/device/random';
import type { TakenPhotos } from './use-photos';

/** One registration form's tries, and what is known of how each ended. */
export function useSubmission(given: SignerDetail | undefined) {
  const find = useFindSigner();
  const register = useRegisterSigner();
  const [key] = useState(randomUUID);
  const [saved, setSaved] = useState<SignerDetail>();
  const [inTheWay, setInTheWay] = useState<Signer>();
  const [unanswered, setUnanswered] = useState<string[]>([]);
  const record = saved ?? given;

  /** False when it stops to ask about `inTheWay`. Submitting again then replaces that record. */
  async function submit(person: RegisterSignerRequest, photos: TakenPhotos): Promise<boolean> {
    const { email } = person;
    setInTheWay(undefined);
    if (!record && !inTheWay && !unanswered.includes(email)) {
      const found = await find.mutateAsync(email);
      if (found && mustRegister(found)) {
        setInTheWay(found);
        return false;
      }
    }

    const others = unanswered.filter(other => other !== email);
    try {
      const signer = await register.mutateAsync({ person, photos, key, recordId: record?.id });
      (signer.verification === 'rejected' ? haptics.fail : haptics.succeed)();
      setSaved(signer);
      setUnanswered(others);
      return true;
    } catch (error) {
      if (isUnsettled(error)) setUnanswered([...others, email]);
      throw error;
    }
  }

  return {
    record,
    outcome: register.data,
    inTheWay,
    /** The addresses whose try may or may not have been saved. */
    unanswered,
    isPending: find.isPending || register.isPending,
    error: find.error ?? register.error,
    submit,
    reset() {
      setInTheWay(undefined);
      find.reset();
      register.reset();
    }
  };
}
