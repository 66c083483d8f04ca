import { can, type Box } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/storage/transaction';
import { fieldOf, type Document } from './document';

/** Reads any number of documents in three statements. Unknown ids are left out. */
export async function loadDocuments({ db }: Services, ids: string[]) {
  const documents = new Map<string, Document>();
  if (ids.length === 0) return documents;

  const rows = await db
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'documents.senderId')
    .innerJoin('companies', 'companies.id', 'documents.companyId')
    .selectAll('documents')
    .select(['users.fullName as senderName', 'users.email as senderEmail'])
    .select(['companies.name as companyName', 'companies.timeZone'])
    .where('documents.id', 'in', ids)
    .execute();
  for (const row of rows) documents.set(row.id, { ...row, fields: [], stamps: [] });

  const fields = await db
    .selectFrom('signatureFields')
    .innerJoin('signers', 'signers.id', 'signatureFields.signerId')
    .selectAll('signatureFields')
    .select(['signers.fullName', 'signers.email'])
    .where('documentId', 'in', ids)
    .orderBy('sequence')
    .execute();
  for (const { documentId, box, ...field } of fields) {
    documents
      .get(documentId)
      ?.fields.push({ ...field, box: box ? (JSON.parse(box) as Box) : null });
  }

  const stamps = await db
    .selectFrom('stampFields')
    .selectAll()
    .where('documentId', 'in', ids)
    .orderBy('position')
    .execute();
  for (const stamp of stamps) {
    documents.get(stamp.documentId)?.stamps.push({ ...stamp, box: JSON.parse(stamp.box) as Box });
  }
  return documents;
}

export async function loadDocument(services: Services, id: string): Promise<Document> {
  const document = (await loadDocuments(services, [id])).get(id);
  if (!document) throw new ApiError('not_found');
  return document;
}

/** Reads documents in order to change them: no other transaction can until this one ends. */
export async function lockDocuments(tx: Tx, ids: string[]) {
  // In one order for everyone, so that overlapping batches cannot deadlock.
  if (tx.dialect === 'postgres' && ids.length > 0) {
    await tx.db
      .selectFrom('documents')
      .select('number')
      .where('id', 'in', ids)
      .orderBy('number')
      .forNoKeyUpdate()
      .execute();
  }
  return loadDocuments(tx, ids);
}

export async function lockDocument(tx: Tx, id: string): Promise<Document> {
  const document = (await lockDocuments(tx, [id])).get(id);
  if (!document) throw new ApiError('not_found');
  return document;
}

/** What a member may not see is answered as if it did not exist. */
export function visibleTo(member: Member, document: Document | undefined): Document {
  if (document?.companyId !== member.companyId) throw new ApiError('not_found');
  if (can(member.role, 'seeAllDocuments') || fieldOf(document, member)) return document;
  throw new ApiError('not_found');
}
