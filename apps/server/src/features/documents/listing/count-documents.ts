import type { DocumentCounts, MemberDocuments } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { getMember } from '../../companies/memberships';
import { expireOverdue } from '../expire-documents';
import { countSelections, selectionFor } from './member-shelves';
import { bothShelves, person } from './shelves';

export async function countDocuments(services: Services, member: Member): Promise<DocumentCounts> {
  await expireOverdue(services, member.companyId);
  const [toSign = 0, waiting = 0, completed = 0, expired = 0] = await countSelections(
    services,
    (['to_sign', 'waiting', 'completed', 'expired'] as const).map(filter =>
      selectionFor(member, filter)
    )
  );
  return { toSign, waiting, completed, expired };
}

/** What removing or demoting this member would leave hanging. */
export async function countMemberDocuments(
  services: Services,
  { companyId }: Member,
  memberId: string
): Promise<MemberDocuments> {
  const { email } = await getMember(services, companyId, memberId);
  await expireOverdue(services, companyId);
  const owner = person(companyId, email);
  const { db } = services;
  const user = db.selectFrom('users').select('id').where('email', '=', email);
  const signer = db
    .selectFrom('signers')
    .select('id')
    .where('companyId', '=', companyId)
    .where('email', '=', email);
  return db
    .selectFrom('shelfEntries')
    .innerJoin('documents', 'documents.number', 'shelfEntries.number')
    .leftJoin('signatureFields', join =>
      join
        .onRef('documentId', '=', 'documents.id')
        .on('signerId', '=', signer)
        .on('state', '!=', 'signed')
    )
    .select(({ fn }) => [
      fn.count<number>('signerId').as('waitingOn'),
      fn.countAll<number>().filterWhere('senderId', '=', user).as('sent')
    ])
    .where('shelf', 'in', [...bothShelves(owner, 'to_sign'), ...bothShelves(owner, 'waiting')])
    .executeTakeFirstOrThrow();
}
