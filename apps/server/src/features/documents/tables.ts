import type {
  DocumentStatus,
  EventType,
  FieldState,
  SigningOrder,
  StampState
} from '@esign/domain';
import type { Generated } from 'kysely';

export type Ending = 'completed' | 'cancelled' | 'rejected' | 'expired';

/** `released` tells a signer that they were replaced, and `held_up` a sender of someone's problem. */
export type NoticeKind = 'turn' | 'reminder' | 'released' | 'held_up' | 'copy' | Ending;

export interface DocumentTables {
  /** Kept narrow: a change rewrites the whole row. */
  documents: {
    /** Rises with each document. The listings hold it instead of the longer id. */
    number: Generated<number>;
    id: string;
    companyId: string;
    senderId: string;
    title: string;
    note: string | null;
    confidential: Generated<0 | 1>;
    order: SigningOrder;
    status: DocumentStatus;
    pageCount: number;
    revision: number;
    qrToken: string;
    rejectReason: string | null;
    createdAt: string;
    completedAt: string | null;
    expiresAt: string;
    /** `expiresAt` while the document is open, so that its index holds only what can expire. */
    dueAt: string | null;
  };
  signatureFields: {
    documentId: string;
    sequence: number;
    signerId: string;
    /** JSON, or null for a hidden signature. */
    box: string | null;
    /** JSON lists of boxes. */
    moreBoxes: Generated<string>;
    initials: Generated<string>;
    /** When this signer took another's place. */
    replacedAt: string | null;
    state: FieldState;
    signedAt: string | null;
  };
  stampFields: {
    id: string;
    documentId: string;
    position: number;
    /** JSON. */
    box: string;
    state: StampState;
    serial: string | null;
    /** Failed attempts since the document was sent or the sender last retried. */
    failures: number;
    /** Why the last attempt failed, in each language (JSON). */
    failure: string | null;
    /** When the next automatic attempt is due. Null on a failed stamp once they are spent. */
    retryAt: string | null;
  };
  stampQuotas: { companyId: string; remaining: number; reserved: number };
  copyRecipients: { documentId: string; position: number; email: string };
  auditEvents: {
    id: string;
    documentId: string;
    type: EventType;
    /** A user, an external signer, or null for the platform. */
    actorId: string | null;
    actorName: string | null;
    /** How a signer confirmed. */
    method: 'otp' | 'biometric' | null;
    inBatch: 0 | 1 | null;
    /** Of the certificate that a signature was made with. */
    certificateSerial: string | null;
    /** What changed: a deadline, a signer's name or a copy's address. */
    from: string | null;
    to: string | null;
    at: string;
  };
  /** An emailed link: an external signer's, or with no signer a copy recipient's. */
  documentLinks: {
    hash: string;
    documentId: string;
    signerId: string | null;
    /** The address that it went to. Release 0.1 did not record it. */
    email: string | null;
    expiresAt: string;
  };
  /** Something that one address is told about one document. One mail may carry several. */
  notices: {
    id: string;
    documentId: string;
    email: string;
    /** Set when they are told as a signer, and not as its sender or a copy recipient. */
    signerId: string | null;
    kind: NoticeKind;
    /** Tells apart those of a kind that can recur. The same cause is never mailed twice. */
    cause: string;
    createdAt: string;
    /** While it waits for its mail: the notices with the same bundle go together. */
    bundle: string | null;
    /** Stays null if it was no longer true, or could not be told, when its time came. */
    mailId: string | null;
    /** On a `turn`: when next to look whether a reminder is due. */
    remindAt: string | null;
  };
  /** The Idempotency-Key that a document was sent under. */
  sendKeys: { key: string; documentId: string; requestHash: string };

  /** The prepared file, which never changes, with its page sizes and its QR's box (both JSON). */
  documentFiles: {
    documentId: string;
    fileKey: string;
    pages: string;
    qr: string | null;
    /** The page that was added for what had no room. */
    addedPage: number | null;
  };
  /** The bytes that each step appended, with the hash and size of the whole file after it. */
  revisions: { documentId: string; revision: number; sha256: string; size: number; bytes: Buffer };
  /** What the next signature needs to know of an open document's file. Only a cache. */
  pdfStates: { documentId: string; state: string };

  shelfEntries: { shelf: string; number: number };
  shelfCounts: { shelf: string; count: number };
  /** Each document's title and signers' names, folded. Apart, so that a search scans little. */
  searchTexts: { companyId: string; number: number; text: string };
}
