import { can, type DocumentFilter } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { seesOthers } from '../access';
import { person, shelf, type ShelfName } from './shelves';

/** The documents on some shelves, which share none, less those on others, which are part of them. */
export interface Selection {
  on: string[];
  except: string[];
}

/** What a filter selects among the documents that this member may see. */
export function selectionFor(member: Member, filter: DocumentFilter | 'all'): Selection {
  const parts = [false, true].map(confidential => select(member, filter, confidential));
  return { on: parts.flatMap(part => part.on), except: parts.flatMap(part => part.except ?? []) };
}

function select(member: Member, filter: DocumentFilter | 'all', confidential: boolean) {
  const { companyId, email, role } = member;
  const own = (name: ShelfName) => shelf(person(companyId, email), name, confidential);
  const company = (name: ShelfName) => shelf(companyId, name, confidential);
  const toSign = can(role, 'sign') ? [own('to_sign')] : [];

  if (filter === 'to_sign') return { on: toSign };
  if (seesOthers(member, confidential)) {
    return filter === 'waiting'
      ? { on: [company('open')], except: toSign }
      : { on: [company(filter)] };
  }
  // A turn that their role cannot take waits on someone else.
  if (filter === 'waiting' && !can(role, 'sign')) return { on: [own('waiting'), own('to_sign')] };
  return { on: [own(filter)] };
}

export async function countSelections({ db }: Services, selections: Selection[]) {
  const rows = await db
    .selectFrom('shelfCounts')
    .selectAll()
    .where('shelf', 'in', ['', ...selections.flatMap(({ on, except }) => [...on, ...except])])
    .execute();
  const countOf = (shelves: string[]) =>
    rows.filter(row => shelves.includes(row.shelf)).reduce((sum, row) => sum + row.count, 0);
  return selections.map(({ on, except }) => countOf(on) - countOf(except));
}
