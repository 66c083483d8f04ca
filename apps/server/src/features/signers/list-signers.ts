import {
  emailInput,
  foldForSearch,
  idInput,
  searchInput,
  SIGNER_FILTERS,
  type Language
} from '@esign/domain';
import { z } from 'zod';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { contains } from '../../platform/storage/contains';
import { cursorQuery, PAGE_SIZE, readCursor, toPage } from '../../platform/storage/paging';
import { visibleSigners } from './find-signer';
import { presentSigner } from './present-signer';

const MAX_IDS = 100;

export const signersQuery = cursorQuery.extend({
  q: searchInput.optional(),
  email: emailInput.optional(),
  verification: z.enum(SIGNER_FILTERS).optional(),
  /** Parted by commas. They all come in one page. */
  ids: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(z.array(idInput).max(MAX_IDS))
    .optional()
});

/** By name. Each word of `q` must occur in the name or the email. */
export async function listSigners(
  services: Services,
  caller: Member,
  { q = '', email, verification, ids, cursor }: z.infer<typeof signersQuery>,
  language: Language
) {
  const [after] = readCursor(cursor, 1) ?? [];
  let query = visibleSigners(services, caller);
  if (after) query = query.where('searchText', '>', after);
  if (email) query = query.where('signers.email', '=', email);
  if (ids) query = query.where('signers.id', 'in', ids);
  if (verification === 'review') {
    query = query.where('verification', '=', 'pending').where('verifier', '=', 'admin');
  } else if (verification) {
    query = query.where('verification', '=', verification);
  }
  for (const word of foldForSearch(q).match(/\S+/g) ?? []) {
    query = query.where(contains('searchText', word));
  }
  const pageSize = ids ? MAX_IDS : PAGE_SIZE;
  const rows = await query
    .orderBy('searchText')
    .limit(pageSize + 1)
    .execute();
  return toPage(
    rows,
    pageSize,
    row => [row.searchText],
    row => presentSigner(row, language)
  );
}
