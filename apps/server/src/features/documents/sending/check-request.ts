import {
  boxSchema,
  idInput,
  instant,
  isExpiryInRange,
  LIMITS,
  newDocumentRequest,
  spotSchema,
  type Layout,
  type NewDocument
} from '@esign/domain';
import { z } from 'zod';
import { problemsOf } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { addressedSigners, whyUnfit } from './unfit-signers';

const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.nullish().catch(null);

/** What can still be read of a request that has faults, so that all of them are named at once. */
const readableParts = z
  .object({
    expiresAt: ifValid(instant),
    signers: z
      .array(ifValid(z.object({ signerId: ifValid(idInput), box: ifValid(boxSchema) })))
      .max(LIMITS.signers)
      .catch([]),
    // A stamp that cannot be read keeps its place in the list, on no page.
    stamps: z
      .array(spotSchema.catch({ page: 0, x: 0, y: 0 }))
      .max(LIMITS.stamps)
      .catch([]),
    qr: ifValid(spotSchema)
  })
  .catch({ signers: [], stamps: [] });

export interface CheckedRequest {
  /** Present if its form is right, even when there are other problems. */
  request: NewDocument | undefined;
  layout: Layout;
  problems: Record<string, string>;
}

/** Checks all of a request that does not depend on its PDF. */
export async function checkRequest(
  services: Services,
  companyId: string,
  data: unknown
): Promise<CheckedRequest> {
  const parsed = newDocumentRequest.safeParse(data);
  const problems = problemsOf(parsed.error, 'data');
  const { expiresAt, signers, stamps, qr } = readableParts.parse(data);

  if (expiresAt && !isExpiryInRange(new Date(expiresAt), services.clock.now())) {
    problems.expiresAt = 'expiry_out_of_range';
  }

  const ids = signers.map(signer => signer?.signerId ?? '');
  const known = await addressedSigners(services, companyId, ids);
  ids.forEach((id, index) => {
    const problem = whyUnfit(known.find(signer => signer.id === id));
    if (problem) problems[`signers.${index}.signerId`] ??= problem;
  });

  const layout = { signers: signers.map(signer => ({ box: signer?.box })), stamps, qr };
  return { request: parsed.data, layout, problems };
}
