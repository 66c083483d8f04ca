import { can, type FieldProblem } from '@esign/domain';
import type { Services } from '../../../platform/services';
import { readPeople, type Person } from '../people';

/** Those of the ids that are this company's signers, each with their role if they are a member. */
export async function addressedSigners(services: Services, companyId: string, ids: string[]) {
  const people = await readPeople(services, ids);
  return new Map(
    [...people].filter(([, signer]) => signer.companyId === companyId && !signer.deletedAt)
  );
}

export function whyUnfit(signer: Person | undefined): FieldProblem | undefined {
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
