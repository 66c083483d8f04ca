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
  { db, clock }: Services,
  companyId: string,
  data: unknown
): Promise<CheckedRequest> {
  const parsed = newDocumentRequest.safeParse(data);
  const problems = problemsOf(parsed.error, 'data');
  const { expiresAt, signers, stamps, qr } = readableParts.parse(data);

  if (expiresAt && !isExpiryInRange(new Date(expiresAt), clock.now())) {
    problems.expiresAt = 'expiry_out_of_range';
  }

  const ids = signers.map(signer => signer?.signerId ?? '');
  const known = await db
    .selectFrom('signers')
    .select(['id', 'verification'])
    .where('companyId', '=', companyId)
    .where('id', 'in', ['', ...ids])
    .execute();
  ids.forEach((id, index) => {
    const verification = known.find(signer => signer.id === id)?.verification;
    if (!verification) problems[`signers.${index}.signerId`] ??= 'signer_unknown';
    if (verification === 'rejected') problems[`signers.${index}.signerId`] ??= 'signer_rejected';
  });

  const layout = { signers: signers.map(signer => ({ box: signer?.box })), stamps, qr };
  return { request: parsed.data, layout, problems };
}
