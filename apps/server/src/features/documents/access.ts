import { can } from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import { fieldOf, type Document } from './document';

/** Whether they see such documents without having sent or been asked to sign them. */
export const seesOthers = ({ role }: Member, confidential: boolean): boolean =>
  can(role, confidential ? 'seeOthersConfidential' : 'seeOthersDocuments');

/** Lists, counts and search apply the same rule to whole shelves: see `selectionFor`. */
export function maySee(member: Member, document: Document): boolean {
  if (document.companyId !== member.companyId) return false;
  if (document.senderId === member.userId || fieldOf(document, member)) return true;
  return seesOthers(member, document.confidential);
}

/** What a member may not see is answered as if it did not exist. */
export function visibleTo(member: Member, document: Document | undefined): Document {
  if (!document || !maySee(member, document)) throw new ApiError('not_found');
  return document;
}

/** Whether they may cancel and mend it. */
export const mayManage = (document: Document, member: Member): boolean =>
  document.senderCanSend ? document.senderId === member.userId : can(member.role, 'standIn');

export function managedBy(member: Member, document: Document): Document {
  if (!mayManage(visibleTo(member, document), member)) throw new ApiError('not_the_sender');
  return document;
}
