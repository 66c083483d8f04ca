import {
  boxSchema,
  idInput,
  instant,
  isExpiryInRange,
  LIMITS,
  moreBoxInput,
  newDocumentRequest,
  spotSchema,
  type NewDocument
} from '@esign/domain';
import { z } from 'zod';
import { problemsOf } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import type { NamedLayout } from './tasks/place';
import { addressedSigners, whyUnfit } from './unfit-signers';

const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.nullish().catch(null);

const readableSigner = z.object({
  signerId: ifValid(idInput),
  hidden: ifValid(z.boolean()),
  box: ifValid(boxSchema),
  moreBoxes: ifValid(z.array(moreBoxInput).max(LIMITS.moreBoxes)),
  initials: ifValid(z.boolean())
});

/** What can still be read of a request that has faults, so that all of them are named at once. */
const readableParts = z
  .object({
    expiresAt: ifValid(instant),
    signers: z.array(ifValid(readableSigner)).max(LIMITS.signers).catch([]),
    stamps: z.array(spotSchema.partial().catch({})).max(LIMITS.stamps).catch([]),
    qr: ifValid(spotSchema)
  })
  .catch({ signers: [], stamps: [] });

export interface CheckedRequest {
  /** Present if its form is right, even when there are other problems. */
  request: NewDocument | undefined;
  layout: NamedLayout;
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
  const named = signers.map((signer, index) => {
    const record = known.get(signer?.signerId ?? '');
    const problem = whyUnfit(record);
    if (problem) problems[`signers.${index}.signerId`] ??= problem;
    return { ...signer, name: record?.fullName ?? '' };
  });
  return { request: parsed.data, layout: { signers: named, stamps, qr }, problems };
}
