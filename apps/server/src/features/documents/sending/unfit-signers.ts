import { can, type FieldProblem, type Role, type Signer } from '@esign/domain';
import type { Services } from '../../../platform/services';

/** Those of the ids that are this company's signers, each with their role if they are a member. */
export async function addressedSigners({ db }: Services, companyId: string, ids: string[]) {
  const rows = await db
    .selectFrom('signers')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.companyId', '=', 'signers.companyId')
        .onRef('memberships.email', '=', 'signers.email')
        .on('memberships.status', '=', 'active')
    )
    .select(['signers.id', 'signers.fullName', 'signers.verification', 'memberships.role'])
    .where('signers.companyId', '=', companyId)
    .where('signers.deletedAt', 'is', null)
    .where('signers.id', 'in', ['', ...ids])
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export function whyUnfit(
  signer: { verification: Signer['verification']; role: Role | null } | undefined
): FieldProblem | undefined {
  if (!signer) return 'signer_unknown';
  if (signer.verification === 'rejected') return 'signer_rejected';
  return signer.role && !can(signer.role, 'sign') ? 'signer_cannot_sign' : undefined;
}

/** By id, why a document cannot go to that signer. Those to whom it can are left out. */
export async function unfitSigners(services: Services, companyId: string, ids: string[]) {
  const known = await addressedSigners(services, companyId, ids);
  const problems = new Map<string, FieldProblem>();
  for (const id of ids) {
    const problem = whyUnfit(known.get(id));
    if (problem) problems.set(id, problem);
  }
  return problems;
}
