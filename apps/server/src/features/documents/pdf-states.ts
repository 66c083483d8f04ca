import { isOpen } from '@esign/domain';
import type { Services } from '../../platform/services';
import type { Database } from '../../platform/storage/database';
import { transact } from '../../platform/storage/transaction';
import type { Document } from './document';
import { loadDocument, lockDocument } from './load-documents';
import { readPdf } from './stored-pdf';
import type { DocumentTables } from './tables';

/** Leaves out a state that is missing, or that another version wrote. */
export async function readPdfStates({ db }: Services, ids: string[]) {
  const { isCurrentState } = await import('@esign/pades');
  const rows = await db
    .selectFrom('pdfStates')
    .selectAll()
    .where('documentId', 'in', ids)
    .execute();
  return new Map(
    rows.filter(row => isCurrentState(row.state)).map(row => [row.documentId, row.state])
  );
}

export async function writePdfStates(db: Database, states: DocumentTables['pdfStates'][]) {
  await db
    .insertInto('pdfStates')
    .values(states)
    .onConflict(conflict =>
      conflict.column('documentId').doUpdateSet(eb => ({ state: eb.ref('excluded.state') }))
    )
    .execute();
}

export async function rebuildPdfState(services: Services, document: Document): Promise<string> {
  const boxes = [
    ...document.fields.flatMap(field => [field.box ?? [], field.moreBoxes, field.initials].flat()),
    ...document.stamps.map(stamp => stamp.box)
  ];
  const pages = [...new Set(boxes.map(box => box.page))];
  return services.pdfWorkers.rebuildState(await readPdf(services, document), pages);
}

/** Where it has to, works the state out again from the stored bytes. Never call it in a transaction. */
export async function currentPdfState(services: Services, id: string): Promise<string> {
  const kept = (await readPdfStates(services, [id])).get(id);
  if (kept) return kept;

  const document = await loadDocument(services, id);
  const state = await rebuildPdfState(services, document);
  await transact(services, async tx => {
    const { revision, status } = await lockDocument(tx, id);
    if (revision === document.revision && isOpen(status)) {
      await writePdfStates(tx.db, [{ documentId: id, state }]);
    }
  });
  return state;
}
