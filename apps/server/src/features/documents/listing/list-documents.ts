import {
  searchWords,
  type DocumentFilter,
  type DocumentSummary,
  type ListPage
} from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { summarizeAll } from '../describe-document';
import { expireOverdue } from '../expire-documents';
import { loadDocuments } from '../load-documents';
import { findDocuments, HIGHEST_NUMBER } from './find-documents';
import { countSelections, selectionFor } from './member-shelves';
import { bothShelves } from './shelves';

/** A smaller share of a company's texts is quicker looked up one by one than scanned for. */
const SCANNED_SHARE = 1 / 6;

export interface ListQuery {
  status?: DocumentFilter;
  q?: string;
  /** The number of the last document of the page before. */
  cursor?: number;
  limit: number;
}

export async function listDocuments(
  services: Services,
  member: Member,
  { status, q = '', cursor, limit }: ListQuery
): Promise<ListPage<DocumentSummary>> {
  await expireOverdue(services, member.companyId);
  const selection = selectionFor(member, status ?? 'all');
  const everything = { on: bothShelves(member.companyId, 'all'), except: [] };
  const [selected, total = 0] = await countSelections(services, [selection, everything]);
  if (!selected) return { items: [], nextCursor: null };

  const words = searchWords(q);
  const scan = selected > total * SCANNED_SHARE;
  const found = await findDocuments(services, {
    selection,
    search: words.length > 0 ? { companyId: member.companyId, words, scan } : undefined,
    below: cursor ?? HIGHEST_NUMBER,
    limit: limit + 1
  });
  const ids = found.slice(0, limit).map(({ id }) => id);
  const documents = await loadDocuments(services, ids);
  return {
    items: await summarizeAll(
      services,
      member,
      ids.flatMap(id => documents.get(id) ?? [])
    ),
    nextCursor: found.length > limit ? String(found[limit - 1]?.number) : null
  };
}
