import {
  fieldsInTurn,
  hasExpired,
  isOpen,
  statusFromProgress,
  type Box,
  type DocumentStatus,
  type FieldState
} from '@esign/domain';
import type { Selectable } from 'kysely';
import { ApiError } from '../../platform/http/api-error';
import type { DocumentTables } from './tables';

export interface Field {
  sequence: number;
  signerId: string;
  fullName: string;
  email: string;
  /** Null for a hidden signature. */
  box: Box | null;
  moreBoxes: Box[];
  initials: Box[];
  /** When the document was sent, or when this signer took another's place. */
  addressedAt: string;
  state: FieldState;
  signedAt: string | null;
}

export type Stamp = Omit<DocumentTables['stampFields'], 'box'> & { box: Box };

/** A document with all that its rules depend on. A change makes a new one: see `saveChanges`. */
export interface Document extends Omit<Selectable<DocumentTables['documents']>, 'confidential'> {
  confidential: boolean;
  senderName: string;
  senderEmail: string;
  /** False once the sender has left, or has a role that does not send. */
  senderCanSend: boolean;
  companyName: string;
  timeZone: string;
  fields: Field[];
  stamps: Stamp[];
}

/** A member and a signer record are the same person when they have the same email. */
export const fieldOf = (document: Document, person: { email: string }): Field | undefined =>
  document.fields.find(field => field.email === person.email);

export function withField(document: Document, field: Field, update: Partial<Field>): Document {
  const fields = document.fields.map(each => (each === field ? { ...each, ...update } : each));
  return { ...document, fields };
}

export function withStamp(document: Document, id: string, update: Partial<Stamp>): Document {
  const stamps = document.stamps.map(each => (each.id === id ? { ...each, ...update } : each));
  return { ...document, stamps };
}

/** Gives the document a status, and passes the turn on. */
export function settle(document: Document, status: DocumentStatus): Document {
  const inTurn = isOpen(status) ? fieldsInTurn(document.order, document.fields) : [];
  const fields = document.fields.map((field): Field => {
    if (field.state === 'signed' || field.state === 'rejected') return field;
    const state = inTurn.includes(field) ? 'ready' : 'waiting';
    return state === field.state ? field : { ...field, state };
  });
  return { ...document, status, fields, dueAt: isOpen(status) ? document.expiresAt : null };
}

/** Gives the document the status that its signatures and stamps have earned at that time. */
export function advance(document: Document, at: string): Document {
  const status = statusFromProgress(document.fields, document.stamps);
  return { ...settle(document, status), completedAt: status === 'completed' ? at : null };
}

/** Past its time, whether or not the job has marked it yet. */
export const isOverdue = (document: Document, now: Date): boolean =>
  isOpen(document.status) && hasExpired(new Date(document.expiresAt), now);

export function requireOpen(document: Document, now: Date): void {
  const status = isOverdue(document, now) ? 'expired' : document.status;
  if (status !== 'draft' && status !== 'sent' && status !== 'in_progress') {
    throw new ApiError(`document_${status}`);
  }
}

/** The stamp to affix next: there is one only between the last signature and completion. */
export function nextStamp({ status, fields, stamps }: Document): Stamp | undefined {
  if (!isOpen(status) || fields.some(field => field.state !== 'signed')) return undefined;
  return stamps.find(stamp => stamp.state !== 'affixed');
}

/** The stamp whose automatic retries are spent, and that now waits for the sender. */
export function stalledStamp(document: Document): Stamp | undefined {
  const stamp = nextStamp(document);
  return stamp?.state === 'failed' && stamp.retryAt === null ? stamp : undefined;
}
