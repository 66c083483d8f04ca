import { can, type Role } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Database } from '../../platform/storage/database';
import type { SignerRow } from './tables';

export type LinkedSigner = SignerRow & {
  /** The active member with this email, or null for an external signer. */
  userId: string | null;
  role: Role | null;
};

/** Deleted records too. The link to a member is worked out on reading, so it cannot go stale. */
export function signersWithRoles(db: Database) {
  return db
    .selectFrom('signers')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.companyId', '=', 'signers.companyId')
        .onRef('memberships.email', '=', 'signers.email')
        .on('memberships.status', '=', 'active')
    );
}

function linkedSigners(db: Database) {
  return signersWithRoles(db)
    .selectAll('signers')
    .select(['memberships.userId', 'memberships.role'])
    .where('signers.deletedAt', 'is', null);
}

type Standing = Pick<SignerRow, 'verification' | 'verifier'>;

/** Invited, and not registered yet. */
export const awaitsPerson = ({ verification, verifier }: Standing): boolean =>
  verification === 'pending' && verifier === null;

export const awaitsAdmin = ({ verification, verifier }: Standing): boolean =>
  verification === 'pending' && verifier === 'admin';

export const isOpenToSubmission = (signer: Standing): boolean =>
  awaitsPerson(signer) || signer.verification === 'rejected';

/** After five wrong national IDs, only a member can open the record again. */
export const isOpenToLink = (signer: SignerRow): boolean =>
  isOpenToSubmission(signer) && signer.rejectCode !== 'address_not_shown';

export function whoAsks({ db }: Services, { id }: SignerRow) {
  return db
    .selectFrom('signers')
    .innerJoin('companies', 'companies.id', 'signers.companyId')
    .leftJoin('users', 'users.id', 'signers.askedBy')
    .select([
      'companies.name as companyName',
      'users.fullName as senderName',
      'users.email as senderEmail'
    ])
    .where('signers.id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Whether they were removed as a member after that time. What was sent before is no longer theirs. */
export const leftSince = ({ leftAt }: SignerRow, time: string): boolean =>
  leftAt !== null && leftAt >= time;

export function signerById({ db }: Services, id: string): Promise<LinkedSigner | undefined> {
  return linkedSigners(db).where('signers.id', '=', id).executeTakeFirst();
}

/** With a member's email, their own record. */
export function signerByEmail(
  { db }: Services,
  companyId: string,
  email: string
): Promise<LinkedSigner | undefined> {
  return linkedSigners(db)
    .where('signers.companyId', '=', companyId)
    .where('signers.email', '=', email)
    .executeTakeFirst();
}

/** The company's signers. Someone who only signs sees only their own record. */
export function visibleSigners({ db }: Services, { companyId, role, email }: Member) {
  const all = linkedSigners(db).where('signers.companyId', '=', companyId);
  return can(role, 'seeAllSigners') ? all : all.where('signers.email', '=', email);
}

export async function visibleSigner(
  services: Services,
  caller: Member,
  id: string
): Promise<LinkedSigner> {
  const found = await visibleSigners(services, caller)
    .where('signers.id', '=', id)
    .executeTakeFirst();
  if (!found) throw new ApiError('not_found');
  return found;
}
