import {
  can,
  isOpen,
  type DocumentDetail,
  type DocumentSummary,
  type Language,
  type PageSize,
  type Wording
} from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { mayManage } from './access';
import { readTimeline, viewedBy } from './audit';
import { fieldOf, stalledStamp, type Document } from './document';
import { rolesOfSigners } from './roles-of-signers';
import { mailEvent } from './notices/mail-notices';
import { verifyUrl } from './links';

function summarize(document: Document, member: Member, opened: boolean): DocumentSummary {
  const { id, title, note, confidential, status, senderName, pageCount, fields } = document;
  const { createdAt, expiresAt, completedAt } = document;
  const ownState = fieldOf(document, member)?.state;
  return {
    ...{ id, title, note, confidential, status, senderName, pageCount },
    ...{ createdAt, expiresAt, completedAt, opened },
    nextSigner: fields.find(field => field.state === 'ready')?.fullName ?? null,
    canSign: can(member.role, 'sign') && ownState === 'ready',
    signedByMe: ownState === 'signed',
    heldUp: null
  };
}

export async function summarizeAll(services: Services, member: Member, documents: Document[]) {
  if (documents.length === 0) return [];
  const ids = documents.map(({ id }) => id);
  const viewed = await viewedBy(services, member.userId, ids);
  return documents.map(document => summarize(document, member, viewed.has(document.id)));
}

export const isSender = mayManage;

export async function describeDocument(
  services: Services,
  member: Member,
  document: Document,
  language: Language
): Promise<DocumentDetail> {
  const { id, order, revision, rejectReason, fields, stamps } = document;
  const members = await rolesOfSigners(services, document);
  const events = await readTimeline(services, id);
  const opened = events.some(({ type, actorId }) => type === 'viewed' && actorId === member.userId);
  const canManage = mayManage(document, member);
  return {
    ...summarize(document, member, opened),
    qr: null,
    sentByMe: document.senderId === member.userId,
    ...{ order, revision, rejectReason, canManage, events },
    verifyUrl: verifyUrl(services, document.qrToken),
    canCancel: canManage && isOpen(document.status),
    canRetryStamps: canManage && stalledStamp(document) !== undefined,
    signatures: fields.map(({ email, ...field }) => ({
      ...field,
      hidden: field.box === null,
      problem: null,
      isMine: email === member.email,
      isExternal: !members.has(email)
    })),
    stamps: stamps.map(({ box: { page, x, y }, state, serial, failure }) => ({
      ...{ page, x, y, state, serial },
      failure: failure && (JSON.parse(failure) as Wording)[language]
    })),
    pages: await pageSizes(services, id),
    copyRecipients: (await copyRecipients(services, id)).map(each => ({ ...each, problem: null }))
  };
}

async function pageSizes({ db }: Services, id: string) {
  const { pages } = await db
    .selectFrom('documentFiles')
    .select('pages')
    .where('documentId', '=', id)
    .executeTakeFirstOrThrow();
  return JSON.parse(pages) as PageSize[];
}

const copyRecipients = ({ db }: Services, id: string) =>
  db
    .selectFrom('copyRecipients')
    .leftJoin('mails', join =>
      join
        .on('mails.event', '=', mailEvent('completed', id))
        .onRef('mails.recipient', '=', 'copyRecipients.email')
    )
    .select(['email', 'mails.sentAt as notifiedAt'])
    .where('documentId', '=', id)
    .orderBy('position')
    .execute();
