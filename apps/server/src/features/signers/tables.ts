import type { RejectCode, Verification, Verifier } from '@esign/domain';

/**
 * A person as one company registered them. The record belongs to whoever holds `email`, which never
 * changes: the active member with that address, or else the reader of that mailbox.
 */
export interface SignerRow {
  id: string;
  companyId: string;
  email: string;
  fullName: string;
  /** Name, then email, folded. It is unique in the company, and orders the list too. */
  searchText: string;
  phone: string;
  sealedNationalId: Uint8Array;
  idPhotoKey: string | null;
  selfieKey: string | null;
  submissionId: string;
  /** The user who sent the photos and vouched for the consent. */
  submittedBy: string | null;
  consentAt: string;
  verification: Verification;
  /** Who decided, or is to decide. Null when the photos failed the server's own check. */
  verifier: Verifier | null;
  reviewedBy: string | null;
  decidedAt: string | null;
  rejectCode: RejectCode | null;
  rejectNote: string | null;
  /** Set while a request for a certificate waits for the verification. */
  certificateRequestedAt: string | null;
  /** When they were last removed from the company's members. */
  leftAt: string | null;
}

export interface SignerTables {
  signers: SignerRow;
}
