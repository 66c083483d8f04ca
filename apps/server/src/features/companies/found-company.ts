import { createLink } from '../accounts/links/account-links';
import { OperatorError } from '../../platform/operator-error';
import { lock, type Tx } from '../../platform/storage/transaction';
import { createCompany, type NewCompany } from './create-company';
import { lockMembers, offerMembership, selectMembers } from './memberships';
import { removeMember } from './remove-member';

export interface Founding {
  created: boolean;
  /** What a repeat corrected, as sentences for the operator. */
  corrections: string[];
  /** The admin's link, until they have joined. */
  url?: string;
}

/** An NPWP is written with or without its punctuation, and its 16-digit form adds a leading zero. */
const bare = (taxId: string) => taxId.replace(/[\s.-]/g, '').replace(/^0+/, '');

async function inviteAdmin(tx: Tx, companyId: string, email: string) {
  return (await createLink(tx, 'invite', await offerMembership(tx, companyId, email, 'admin'))).url;
}

/** The company with this tax id, or else one of this name that still waits for this admin. */
async function findMeant({ db }: Tx, { name, taxId }: NewCompany, email: string) {
  const companies = db.selectFrom('companies').selectAll('companies').orderBy('companies.id');
  const holders = (await companies.execute()).filter(each => bare(each.taxId) === bare(taxId));
  // Format 1 let companies share a tax id.
  if (holders.length > 0) return holders.find(each => each.name === name) ?? holders[0];
  return companies
    .innerJoin('memberships', 'memberships.companyId', 'companies.id')
    .where(({ and }) => and({ name, email, role: 'admin', status: 'invited' }))
    .executeTakeFirst();
}

/** Makes a company and its first admin's link. A repeat corrects it, or is refused. */
export async function foundCompany(tx: Tx, wanted: NewCompany, email: string): Promise<Founding> {
  await lock(tx, 'founding');
  const company = await findMeant(tx, wanted, email);
  if (!company) {
    const { id } = await createCompany(tx, wanted);
    return { created: true, corrections: [], url: await inviteAdmin(tx, id, email) };
  }

  await lockMembers(tx, company.id);
  const admins = await selectMembers(tx, company.id).where('role', '=', 'admin').execute();
  const named = admins.find(admin => admin.email === email);
  const inUse = admins.some(({ status }) => status === 'active');
  const { name, timeZone = company.timeZone } = wanted;
  const taxId = bare(wanted.taxId) === bare(company.taxId) ? company.taxId : wanted.taxId;
  const refuse = (why: string) =>
    new OperatorError(
      `Nothing was changed: ${company.name} already exists, with the tax id ${company.taxId}. ${why}`
    );
  if (name !== company.name && (inUse || !named)) throw refuse('Check --tax-id and --name.');
  if (inUse && named?.status !== 'active') {
    throw refuse(`Its admin has joined, and can invite ${email} from Members.`);
  }

  const corrections: string[] = [];
  if (name !== company.name) corrections.push(`Its name was ${company.name}.`);
  if (taxId !== company.taxId) corrections.push(`Its tax id was ${company.taxId}.`);
  if (timeZone !== company.timeZone) {
    corrections.push(`Its time zone is now ${timeZone}, and was ${company.timeZone}.`);
  }
  await tx.db
    .updateTable('companies')
    .set({ name, taxId, timeZone })
    .where('id', '=', company.id)
    .execute();
  if (inUse) return { created: false, corrections };

  for (const mistaken of admins.filter(admin => admin !== named)) {
    await removeMember(tx, { companyId: company.id }, mistaken.id);
    corrections.push(`Its admin is now ${email}. The link for ${mistaken.email} no longer works.`);
  }
  return { created: false, corrections, url: await inviteAdmin(tx, company.id, email) };
}
