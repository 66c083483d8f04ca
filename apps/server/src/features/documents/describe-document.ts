import {
  can,
  isOpen,
  type DocumentDetail,
  type DocumentEvent,
  type DocumentSummary,
  type Language,
  type PageSize,
  type Wording
} from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { mayManage } from './access';
import { readTimeline, viewedBy } from './audit';
import { copyAddresses } from './copy-addresses';
import { fieldOf, stalledStamp, type Document } from './document';
import { verifyUrl } from './links';
import { latestMails } from './notices/latest-mails';
import { hasLeft, partiesTo, type Party } from './people';
import { findHoldUps, type HoldUp } from './problems';
import { qrBoxOf } from './sending/qr-box';

function summarize(
  document: Document,
  member: Member,
  opened: boolean,
  holdUps: HoldUp[]
): DocumentSummary {
  const { id, title, note, confidential, status, senderName, pageCount, fields } = document;
  const { createdAt, expiresAt, completedAt } = document;
  const ownState = fieldOf(document, member)?.state;
  const holdUp = holdUps.find(({ documentId }) => documentId === id);
  return {
    ...{ id, title, note, confidential, status, senderName, pageCount },
    ...{ createdAt, expiresAt, completedAt, opened },
    nextSigner: fields.find(field => field.state === 'ready')?.fullName ?? null,
    canSign: can(member.role, 'sign') && ownState === 'ready',
    canManage: mayManage(document, member),
    signedByMe: ownState === 'signed',
    heldUp: holdUp ? { name: holdUp.name, problem: holdUp.problem } : null
  };
}

export async function summarizeAll(services: Services, member: Member, documents: Document[]) {
  if (documents.length === 0) return [];
  const viewed = await viewedBy(
    services,
    member.userId,
    documents.map(({ id }) => id)
  );
  const holdUps = await findHoldUps(services, documents);
  return documents.map(document => summarize(document, member, viewed.has(document.id), holdUps));
}

export async function describeDocument(
  services: Services,
  member: Member,
  document: Document,
  language: Language
): Promise<DocumentDetail> {
  const { id, order, revision, rejectReason, stamps } = document;
  const events = await readTimeline(services, id);
  const holdUps = await findHoldUps(services, [document]);
  const opened = events.some(({ type, actorId }) => type === 'viewed' && actorId === member.userId);
  const canManage = mayManage(document, member);
  return {
    ...summarize(document, member, opened, holdUps),
    ...{ order, revision, rejectReason, events },
    qr: await qrBoxOf(services, document),
    verifyUrl: verifyUrl(services, document.qrToken),
    sentByMe: document.senderId === member.userId,
    canCancel: canManage && isOpen(document.status),
    canRetryStamps: canManage && stalledStamp(document) !== undefined,
    signatures: (await partiesTo(services, [document])).map(party => ({
      ...party.field,
      hidden: party.field.box === null,
      problem: holdUps.find(each => each.email === party.field.email)?.problem ?? null,
      isMine: party.field.email === member.email,
      isExternal: isExternal(party, events)
    })),
    stamps: stamps.map(({ box: { page, x, y }, state, serial, failure }) => ({
      ...{ page, x, y, state, serial },
      failure: failure && (JSON.parse(failure) as Wording)[language]
    })),
    pages: await pageSizes(services, id),
    copyRecipients: await copyRecipients(services, id, holdUps)
  };
}

/** Whether they sign by a mailed link. A signature stays as it was made, whoever joins or leaves. */
function isExternal(party: Party, events: DocumentEvent[]) {
  const { state, signerId } = party.field;
  return state === 'signed' || state === 'rejected'
    ? events.some(({ type, actorId }) => type === state && actorId === signerId)
    : party.person.role === null && !hasLeft(party);
}

export async function pageSizes({ db }: Services, id: string) {
  const { pages } = await db
    .selectFrom('documentFiles')
    .select('pages')
    .where('documentId', '=', id)
    .executeTakeFirstOrThrow();
  return JSON.parse(pages) as PageSize[];
}

async function copyRecipients(services: Services, id: string, holdUps: HoldUp[]) {
  const addresses = await copyAddresses(services, [id]);
  if (addresses.length === 0) return [];
  const mails = await latestMails(services, [id]).where('kind', '=', 'copy').execute();
  return addresses.map(({ email }) => ({
    email,
    notifiedAt: mails.find(mail => mail.email === email)?.sentAt ?? null,
    problem: holdUps.find(each => !each.party && each.email === email)?.problem ?? null
  }));
}
