import { createLink } from '../accounts/links/account-links';
import type { Tx } from '../../platform/storage/transaction';
import { createCompany, type NewCompany } from './create-company';
import { offerMembership } from './memberships';

/** Makes a company and its first admin's link. A repeat for a lost link makes only another link. */
export async function foundCompany(tx: Tx, company: NewCompany, adminEmail: string) {
  const waiting = await tx.db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select('memberships.id')
    .where('name', '=', company.name)
    .where('taxId', '=', company.taxId)
    .where('email', '=', adminEmail)
    .where('role', '=', 'admin')
    .where('status', '=', 'invited')
    .executeTakeFirst();
  if (waiting) return createLink(tx, 'invite', waiting.id);

  const { id } = await createCompany(tx, company);
  return createLink(tx, 'invite', await offerMembership(tx, id, adminEmail, 'admin'));
}
