import { fieldsInTurn, type NewDocument } from '@esign/domain';
import type { Revision } from '@esign/pades';
import type { Member } from '../../../platform/http/caller';
import { instant } from '../../../platform/clock';
import { newId } from '../../../platform/storage/new-id';
import type { Tx } from '../../../platform/storage/transaction';
import { actorOf } from '../audit';
import type { Document } from '../document';
import { loadDocument } from '../load-documents';
import { saveChanges } from '../save-changes';
import type { PreparedUpload } from './tasks/prepare-upload';
import type { SendKey } from './send-keys';

interface Sending {
  id: string;
  qrToken: string;
  request: NewDocument;
  prepared: PreparedUpload;
  fileKey: string;
  qrSeal?: Revision;
  sendKey?: SendKey;
}

export async function insertDocument(tx: Tx, sender: Member, sending: Sending): Promise<Document> {
  const { id: documentId, request, prepared, fileKey, qrSeal, sendKey } = sending;
  const { db } = tx;
  const createdAt = instant(tx.clock);
  const expiresAt = new Date(request.expiresAt).toISOString();

  await db
    .insertInto('documents')
    .values({
      id: documentId,
      companyId: sender.companyId,
      senderId: sender.userId,
      title: request.title,
      note: request.note || null,
      confidential: request.confidential ? 1 : 0,
      order: request.order,
      status: 'sent',
      pageCount: prepared.pages.length,
      revision: qrSeal ? 1 : 0,
      qrToken: sending.qrToken,
      createdAt,
      expiresAt,
      dueAt: expiresAt
    })
    .execute();
  await db
    .insertInto('documentFiles')
    .values({
      documentId,
      fileKey,
      pages: JSON.stringify(prepared.pages),
      qr: JSON.stringify(prepared.layout.qr),
      addedPage: prepared.hasAddedPage ? prepared.pages.length : null
    })
    .execute();
  if (sendKey)
    await db
      .insertInto('sendKeys')
      .values({ documentId, ...sendKey })
      .execute();
  await insertParties(tx, sending);

  const after = await loadDocument(tx, documentId);

  // Revision 0 appends nothing: it stands for the prepared file.
  const { state, sha256, size } = prepared;
  if (qrSeal) {
    await db
      .insertInto('revisions')
      .values({ documentId, revision: 0, sha256, size, bytes: Buffer.alloc(0) })
      .execute();
  }
  const appended = qrSeal ?? { state, sha256, size, bytes: new Uint8Array() };
  const event = { type: 'sent', at: createdAt, ...actorOf(sender) } as const;
  await saveChanges(tx, [{ before: undefined, after, appended, event }]);
  return after;
}

async function insertParties({ db }: Tx, { id: documentId, request, prepared }: Sending) {
  const fields = request.signers.map(({ signerId }, index) => {
    const { box, moreBoxes = [], initials = [] } = prepared.layout.signers[index] ?? {};
    return {
      signerId,
      sequence: index + 1,
      box: box ? JSON.stringify(box) : null,
      moreBoxes: JSON.stringify(moreBoxes),
      initials: JSON.stringify(initials),
      state: 'waiting' as const
    };
  });
  const inTurn = fieldsInTurn(request.order, fields);
  await db
    .insertInto('signatureFields')
    .values(
      fields.map(field => ({
        ...field,
        documentId,
        state: inTurn.includes(field) ? 'ready' : 'waiting'
      }))
    )
    .execute();

  const stamps = prepared.layout.stamps.map((box, position) => ({
    id: newId(),
    documentId,
    position,
    box: JSON.stringify(box),
    state: 'pending' as const,
    failures: 0
  }));
  if (stamps.length > 0) await db.insertInto('stampFields').values(stamps).execute();

  const copies = request.copyRecipients.map((email, position) => ({ documentId, position, email }));
  if (copies.length > 0) await db.insertInto('copyRecipients').values(copies).execute();
}
