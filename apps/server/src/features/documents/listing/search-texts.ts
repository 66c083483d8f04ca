import { foldForSearch } from '@esign/domain';
import type { Tx } from '../../../platform/storage/transaction';
import type { Change } from '../change';
import type { Document } from '../document';

const wordsOf = ({ title, fields }: Document) =>
  [title, ...fields.map(field => field.fullName)].join(' ');

export const searchTextOf = (document: Document) => foldForSearch(wordsOf(document));

export async function writeSearchTexts(
  { db }: Pick<Tx, 'db'>,
  documents: Document[]
): Promise<void> {
  if (documents.length === 0) return;
  await db
    .insertInto('searchTexts')
    .values(
      documents.map(each => ({
        companyId: each.companyId,
        number: each.number,
        text: searchTextOf(each)
      }))
    )
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'number'])
        .doUpdateSet(eb => ({ text: eb.ref('excluded.text') }))
    )
    .execute();
}

export const keepSearchTexts = (tx: Tx, changes: Change[]) =>
  writeSearchTexts(
    tx,
    changes.flatMap(({ before, after }) =>
      before && wordsOf(before) === wordsOf(after) ? [] : after
    )
  );
