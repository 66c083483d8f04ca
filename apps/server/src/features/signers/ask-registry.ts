import { lockHolder } from '../certificates/certificate-store';
import type { Job } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { changeIdentity, decide } from './decide';
import { signerById } from './find-signer';
import { readNationalId, readPhoto } from './personal-data';

interface Submission {
  signerId: string;
  submissionId: string;
}

/** The record, unless it was decided or submitted again meanwhile. */
async function stillWaiting(services: Services, { signerId, submissionId }: Submission) {
  const signer = await signerById(services, signerId);
  const isWaiting =
    signer?.verification === 'pending' &&
    signer.verifier === 'registry' &&
    signer.submissionId === submissionId;
  return isWaiting ? signer : undefined;
}

/** An outage throws, so the record stays pending and the job comes round again. */
export const askRegistry: Job<Submission> = {
  name: 'ask-registry',
  lane: 'slow',
  async run(services, submission) {
    const asked = await stillWaiting(services, submission);
    const selfie = asked && (await readPhoto(services, asked, 'selfie'));
    const nationalId = asked && readNationalId(services, asked);
    if (!asked || !selfie || !nationalId) return;
    const isMatch = await services.registry?.matches({
      reference: asked.submissionId,
      nationalId,
      fullName: asked.fullName,
      selfie
    });

    await transact(services, async tx => {
      await lockHolder(tx, asked.id);
      const signer = await stillWaiting(tx, submission);
      if (!signer) return;
      if (isMatch === false) {
        return decide(tx, signer, { verifier: 'registry', rejectCode: 'registry_mismatch' });
      }
      if (isMatch && !signer.invitedAs) return decide(tx, signer, { verifier: 'registry' });
      // The registry has been taken away since, or cannot say whether this is who was invited.
      await changeIdentity(tx, signer, { verifier: 'admin' });
    });
  }
};
