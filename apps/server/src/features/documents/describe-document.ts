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
import { fieldOf, stalledStamp, type Document } from './document';
import { rolesOfSigners } from './roles-of-signers';
import { mailEvent } from './notices/mail-notices';
import { verifyUrl } from './links';

export function summarize(document: Document, member: Member): DocumentSummary {
  const { id, title, status, expiresAt, createdAt, senderName, pageCount, fields } = document;
  return {
    ...{ id, title, status, expiresAt, createdAt, senderName, pageCount },
    nextSigner: fields.find(field => field.state === 'ready')?.fullName ?? null,
    canSign: can(member.role, 'sign') && fieldOf(document, member)?.state === 'ready'
  };
}

export const isSender = (document: Document, member: Member): boolean =>
  document.senderId === member.userId && can(member.role, 'sendDocuments');

export async function describeDocument(
  services: Services,
  member: Member,
  document: Document,
  language: Language
): Promise<DocumentDetail> {
  const { id, order, revision, rejectReason, fields, stamps } = document;
  const members = await rolesOfSigners(services, document);
  return {
    ...summarize(document, member),
    ...{ order, revision, rejectReason },
    verifyUrl: verifyUrl(services, document.qrToken),
    canCancel: isSender(document, member) && isOpen(document.status),
    canRetryStamps: isSender(document, member) && stalledStamp(document) !== undefined,
    signatures: fields.map(({ email, ...field }) => ({
      ...field,
      hidden: field.box === null,
      isMine: email === member.email,
      isExternal: !members.has(email)
    })),
    stamps: stamps.map(({ box: { page, x, y }, state, serial, failure }) => ({
      ...{ page, x, y, state, serial },
      failure: failure && (JSON.parse(failure) as Wording)[language]
    })),
    pages: await pageSizes(services, id),
    copyRecipients: await copyRecipients(services, id),
    events: await events(services, id)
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

const events = ({ db }: Services, id: string) =>
  db
    .selectFrom('auditEvents')
    .select(['type', 'actorId', 'actorName', 'at'])
    .where('documentId', '=', id)
    .orderBy('at')
    .orderBy('id')
    .execute();
