import type { Services } from '../../platform/services';
import type { SignerRow } from './tables';

/** The least involved admins approve: a bystander before its subject, and they before its submitter. */
export async function approversOf({ db }: Services, signer: SignerRow) {
  const admins = await db
    .selectFrom('memberships')
    .select(['userId', 'email'])
    .where('companyId', '=', signer.companyId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
  const involvement = ({ userId, email }: (typeof admins)[number]) =>
    userId === signer.submittedBy ? 2 : email === signer.email ? 1 : 0;
  const least = Math.min(...admins.map(involvement));
  return admins.filter(admin => involvement(admin) === least);
}
