import {
  findLayoutProblems,
  type FieldProblem,
  type Places,
  type placesRequest
} from '@esign/domain';
import type { z } from 'zod';
import { invalidInput } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { findHeldUpload } from './held-uploads';
import { addressedSigners } from './unfit-signers';

export async function proposePlaces(
  services: Services,
  sender: Member,
  id: string,
  request: z.infer<typeof placesRequest>
): Promise<Places> {
  const { path, sha256, ...facts } = await findHeldUpload(services, sender, id);
  const ids = request.signers.map(({ signerId }) => signerId);
  const known = await addressedSigners(services, sender.companyId, ids);

  const problems: Record<string, FieldProblem> = {};
  // A layout that is still being arranged may overlap.
  for (const found of findLayoutProblems(request, facts.pages)) {
    if (found.problem !== 'box_overlaps') problems[found.path] = found.problem;
  }
  const signers = request.signers.map((signer, index) => {
    const name = known.get(signer.signerId)?.fullName ?? '';
    if (!name) problems[`signers.${index}.signerId`] = 'signer_unknown';
    return { ...signer, name };
  });
  if (Object.keys(problems).length > 0) throw invalidInput(problems);

  const places = await services.pdfWorkers.proposePlaces(
    { path, sha256 },
    { ...request, signers },
    facts
  );
  return {
    ...places,
    signers: places.signers.map((place, index) => ({ ...place, signerId: ids[index] ?? '' }))
  };
}
