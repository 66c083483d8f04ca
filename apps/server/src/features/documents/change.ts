import type { Revision } from '@esign/pades';
import type { AuditEvent } from './audit';
import type { Document } from './document';

export interface Change {
  /** As it was locked, or undefined for a document that is being sent. */
  before: Document | undefined;
  after: Document;
  event?: AuditEvent;
  /** What was appended to the file. It is stored as revision `after.revision`. */
  appended?: Revision;
}
