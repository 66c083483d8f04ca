import { foldForSearch, searchInput, VERIFICATIONS, type Language } from '@esign/domain';
import { z } from 'zod';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { contains } from '../../platform/storage/contains';
import { cursorQuery, PAGE_SIZE, readCursor, toPage } from '../../platform/storage/paging';
import { visibleSigners } from './find-signer';
import { presentSigner } from './present-signer';

export const signersQuery = cursorQuery.extend({
  q: searchInput.optional(),
  verification: z.enum(VERIFICATIONS).optional()
});

/** By name. Each word of `q` must occur in the name or the email. */
export async function listSigners(
  services: Services,
  caller: Member,
  { q = '', verification, cursor }: z.infer<typeof signersQuery>,
  language: Language
) {
  const [after] = readCursor(cursor, 1) ?? [];
  let query = visibleSigners(services, caller);
  if (after) query = query.where('searchText', '>', after);
  if (verification) query = query.where('verification', '=', verification);
  for (const word of foldForSearch(q).match(/\S+/g) ?? []) {
    query = query.where(contains('searchText', word));
  }
  const rows = await query
    .orderBy('searchText')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    row => [row.searchText],
    row => presentSigner(row, language)
  );
}
