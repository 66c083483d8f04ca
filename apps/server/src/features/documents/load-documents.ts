import { can, type Box } from '@esign/domain';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact, type Tx } from '../../platform/storage/transaction';
import type { Document } from './document';

/** Reads any number of documents in three statements. Unknown ids are left out. */
export async function loadDocuments({ db }: Pick<Services, 'db'>, ids: string[]) {
  const documents = new Map<string, Document>();
  if (ids.length === 0) return documents;

  const rows = await db
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'documents.senderId')
    .innerJoin('companies', 'companies.id', 'documents.companyId')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.companyId', '=', 'documents.companyId')
        .onRef('memberships.email', '=', 'users.email')
        .on('memberships.status', '=', 'active')
    )
    .selectAll('documents')
    .select(['users.fullName as senderName', 'users.email as senderEmail', 'memberships.role'])
    .select(['companies.name as companyName', 'companies.timeZone'])
    .where('documents.id', 'in', ids)
    .execute();
  for (const { role, ...row } of rows) {
    documents.set(row.id, {
      ...row,
      confidential: row.confidential === 1,
      senderCanSend: role !== null && can(role, 'sendDocuments'),
      fields: [],
      stamps: []
    });
  }

  const fields = await db
    .selectFrom('signatureFields')
    .innerJoin('signers', 'signers.id', 'signatureFields.signerId')
    .selectAll('signatureFields')
    .select(['signers.fullName', 'signers.email'])
    .where('documentId', 'in', ids)
    .orderBy('sequence')
    .execute();
  for (const field of fields) {
    const document = documents.get(field.documentId);
    const { sequence, signerId, fullName, email, state, signedAt } = field;
    document?.fields.push({
      sequence,
      signerId,
      fullName,
      email,
      state,
      signedAt,
      box: field.box ? (JSON.parse(field.box) as Box) : null,
      moreBoxes: JSON.parse(field.moreBoxes) as Box[],
      initials: JSON.parse(field.initials) as Box[],
      addressedAt: field.replacedAt ?? document.createdAt
    });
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

/** Few enough that all their recipients' notices fit one statement. */
const PER_COMMIT = 10;

/** Works through any number of documents, a few to a commit, and lets requests in between. */
export async function withEachLocked(
  services: Services,
  ids: string[],
  work: (tx: Tx, documents: Document[]) => Promise<void>
): Promise<void> {
  for (let first = 0; first < ids.length; first += PER_COMMIT) {
    const some = ids.slice(first, first + PER_COMMIT);
    await transact(services, async tx => work(tx, [...(await lockDocuments(tx, some)).values()]));
    await nextTurn();
  }
}

export async function lockDocument(tx: Tx, id: string): Promise<Document> {
  const document = (await lockDocuments(tx, [id])).get(id);
  if (!document) throw new ApiError('not_found');
  return document;
}
