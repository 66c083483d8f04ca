import { readLink, readUsedLink, spendLink } from '../accounts/links/account-links';
import { createUser, findUserByEmail } from '../accounts/users';
import { ApiError, invalidInput } from '../../platform/http/api-error';
import { enqueue } from '../../platform/jobs/job';
import { personChanged } from '../signers/person-changed';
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
  // A fresh link may have been asked for just as the invitation was withdrawn.
  if (invitation.status !== 'invited') throw new ApiError('account_link_spent');
  const hasAccount = (await findUserByEmail(services, invitation.email)) !== undefined;
  return { ...invitation, hasAccount };
}

/** The membership that this link has already opened, while it lasts. */
export async function readAcceptedInvitation(services: Services, token: string) {
  const id = await readUsedLink(services, 'invite', token);
  const invitation = id === undefined ? undefined : await getInvitation(services, id);
  return invitation?.status === 'active' ? invitation : undefined;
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
    await spendLink(tx, 'invite', token);
    const user = (await findUserByEmail(tx, email)) ?? (newUser && (await createUser(tx, newUser)));
    if (!user) throw invalidInput({ password: 'required' });
    await activateMembership(tx, id, user.id);
    await enqueue(tx, personChanged, { companyId, email });
  });
}
