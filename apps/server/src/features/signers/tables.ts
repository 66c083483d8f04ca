import type { RejectCode, Verification, Verifier } from '@esign/domain';
import type { Generated, Selectable } from 'kysely';

/**
 * A person as one company knows them. The record belongs to whoever holds `email`, which never
 * changes: the active member with that address, or else the reader of that mailbox.
 */
interface SignerColumns {
  id: string;
  companyId: string;
  email: string;
  fullName: string;
  /** Name, then email, folded. It is unique in the company, and orders the list too. */
  searchText: string;
  /** The member who last invited or registered them. */
  askedBy: string | null;
  /** The name that the company gave, if its link's holder changed that or the national ID. */
  invitedAs: string | null;
  /** The mail with their latest link to register, until they have. */
  mailId: string | null;

  /** From here to `consentAt`, null until they have registered. */
  phone: string | null;
  sealedNationalId: Uint8Array | null;
  /** A keyed hash, to find the same ID by. Format 1 stored none. */
  nationalIdPrint: string | null;
  idPhotoKey: string | null;
  selfieKey: string | null;
  consentAt: string | null;
  submissionId: string;
  /** The Idempotency-Key that it came under. */
  submissionKey: string | null;
  /** The user who sent the photos and vouched for the consent. Null when they came by the link. */
  submittedBy: string | null;

  verification: Verification;
  /** Who decided, or is to decide. Null while there are no photos that passed the server's check. */
  verifier: Verifier | null;
  reviewedBy: string | null;
  decidedAt: string | null;
  rejectCode: RejectCode | null;
  rejectNote: string | null;
  /** 1 if the admin who rejected them found no fault with the photos. */
  keepsPhotos: Generated<number>;

  /** When the reader of `email` showed that they are the person in the photos. */
  addressShownAt: string | null;
  wrongIdTries: Generated<number>;
  /** Photo checks run through their links since a member last asked them to register. */
  linkChecks: Generated<number>;

  /** Set while a request for a certificate waits for the verification. */
  certificateRequestedAt: string | null;
  /** When they were last removed from the company's members. */
  leftAt: string | null;
  /** A deleted record is emptied, and stays only for the rows that refer to it. */
  deletedAt: string | null;
}

export type SignerRow = Selectable<SignerColumns>;

export interface SignerTables {
  signers: SignerColumns;
  registrationLinks: { hash: string; signerId: string; createdAt: string; expiresAt: string };
}
