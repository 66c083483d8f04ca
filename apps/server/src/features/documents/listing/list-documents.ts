import {
  foldForSearch,
  type DocumentFilter,
  type DocumentSummary,
  type ListPage
} from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { summarize } from '../describe-document';
import { expireOverdue } from '../expire-documents';
import { loadDocuments } from '../load-documents';
import { findDocuments } from './find-documents';
import { countSelections, selectionsFor } from './member-shelves';

export const HIGHEST_NUMBER = 2 ** 31 - 1;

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
  const selection = (await selectionsFor(services, member))(status ?? 'all');
  // Without this, finding that a whole shelf is excepted would take a walk along all of it.
  const isEmpty = selection?.except && (await countSelections(services, [selection]))[0] === 0;
  if (!selection || isEmpty) return { items: [], nextCursor: null };

  const found = await findDocuments(services, {
    companyId: member.companyId,
    selection,
    text: foldForSearch(q),
    below: cursor ?? HIGHEST_NUMBER,
    limit: limit + 1
  });
  const ids = found.slice(0, limit).map(({ id }) => id);
  const documents = await loadDocuments(services, ids);
  return {
    items: ids.flatMap(id => documents.get(id) ?? []).map(each => summarize(each, member)),
    nextCursor: found.length > limit ? String(found[limit - 1]?.number) : null
  };
}
