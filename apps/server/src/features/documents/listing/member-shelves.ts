import { can, type DocumentFilter } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { shelf } from './shelves';

/** The documents on one shelf, less those on another, which is part of it. */
export interface Selection {
  on: string;
  except?: string;
}

/** Answers with what each filter selects for this member: undefined where that can be nothing. */
export async function selectionsFor({ db }: Services, { companyId, email, role }: Member) {
  const signer = await db
    .selectFrom('signers')
    .select('id')
    .where('companyId', '=', companyId)
    .where('email', '=', email)
    .executeTakeFirst();
  const toSign = signer && can(role, 'sign') ? shelf(signer.id, 'to_sign') : undefined;

  return (filter: DocumentFilter | 'all'): Selection | undefined => {
    if (filter === 'to_sign') return toSign ? { on: toSign } : undefined;
    if (!can(role, 'seeAllDocuments')) return signer && { on: shelf(signer.id, filter) };
    if (filter === 'waiting') return { on: shelf(companyId, 'open'), except: toSign };
    return { on: shelf(companyId, filter) };
  };
}

export async function countSelections({ db }: Services, selections: (Selection | undefined)[]) {
  const shelves = selections.flatMap(each => [each?.on ?? '', each?.except ?? '']);
  const rows = await db
    .selectFrom('shelfCounts')
    .selectAll()
    .where('shelf', 'in', shelves)
    .execute();
  const countOf = (name?: string) => rows.find(row => row.shelf === name)?.count ?? 0;
  return selections.map(each => countOf(each?.on) - countOf(each?.except));
}
