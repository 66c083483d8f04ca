import { readLink } from '../accounts/links/account-links';
import { createUser, findUserByEmail } from '../accounts/users';
import { invalidInput } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { lock, transact } from '../../platform/storage/transaction';
import { activateMembership, getInvitation, lockMembers } from './memberships';

export interface NewAccount {
  fullName: string;
  phone: string;
  password: string;
}

export async function readInvitation(services: Services, token: string) {
  const invitation = await getInvitation(services, await readLink(services, 'invite', token));
  const hasAccount = (await findUserByEmail(services, invitation.email)) !== undefined;
  return { ...invitation, hasAccount };
}

/** Someone who has an account keeps its name and password, whatever `account` says. */
export async function acceptInvitation(services: Services, token: string, account?: NewAccount) {
  const { id, companyId, email } = await readInvitation(services, token);
  const newUser = account && {
    email,
    fullName: account.fullName,
    phone: account.phone,
    passwordHash: await services.passwords.hash(account.password)
  };

  await transact(services, async tx => {
    await lock(tx, `email:${email}`);
    await lockMembers(tx, companyId);
    await readLink(tx, 'invite', token);
    const user = (await findUserByEmail(tx, email)) ?? (newUser && (await createUser(tx, newUser)));
    if (!user) throw invalidInput({ password: 'required' });
    await activateMembership(tx, id, user.id);
  });
}
