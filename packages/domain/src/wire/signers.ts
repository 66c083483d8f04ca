import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { REJECT_CODES } from '../errors/signers';
import { instant } from './common';
import { emailInput, idInput, nameInput, nationalIdInput, phoneInput, reasonInput } from './inputs';

export const VERIFICATIONS = ['pending', 'verified', 'rejected'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

/** Who has the last word on an identity whose photos passed. `demo` records had no photos. */
export const VERIFIERS = ['admin', 'registry', 'demo'] as const;
export type Verifier = (typeof VERIFIERS)[number];

/** An item of GET /signers?q=&verification=&cursor= */
export const signerSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  email: z.string(),
  verification: z.enum(VERIFICATIONS),
  /** Worded for a person, in the request's language. */
  rejectReason: z.string().nullable(),
  /** False for an external signer, who signs through an emailed link. */
  isMember: z.boolean()
});
export type Signer = z.infer<typeof signerSchema>;

/** POST /signers, GET /signers/:id and POST /signers/:id/review */
export const signerDetailSchema = signerSchema.extend({
  rejectCode: z.enum(REJECT_CODES).nullable(),
  /** Who a pending record waits for. */
  awaiting: z.enum(['admin', 'registry']).nullable(),
  verifiedBy: z.enum(VERIFIERS).nullable(),
  /** Null for a caller who neither registers signers nor is this person. */
  phone: z.string().nullable(),
  maskedNationalId: z.string().nullable(),
  consentAt: instant,
  /** Changes each time the person is submitted again. */
  submissionId: z.string(),
  canSeePhotos: z.boolean(),
  canApprove: z.boolean(),
  canReject: z.boolean(),
  canResubmit: z.boolean()
});
export type SignerDetail = z.infer<typeof signerDetailSchema>;

/** The text parts of POST /signers */
export const registerSignerRequest = z.object({
  fullName: nameInput,
  email: emailInput,
  phone: phoneInput,
  nationalId: nationalIdInput,
  consent: z.literal('true', problem('consent_required'))
});
export type RegisterSignerRequest = z.infer<typeof registerSignerRequest>;

/** The file parts of POST /signers */
export const SIGNER_PHOTOS = ['idPhoto', 'selfie'] as const;
export type SignerPhoto = (typeof SIGNER_PHOTOS)[number];

/** POST /signers/:id/review. With `submissionId`, the decision holds only for those photos. */
export const reviewSignerRequest = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve'), submissionId: idInput.optional() }),
  z.object({ decision: z.literal('reject'), submissionId: idInput.optional(), reason: reasonInput })
]);
export type ReviewSignerRequest = z.infer<typeof reviewSignerRequest>;

/** `requested` waits for the holder's identity to be verified, and is then issued by itself. */
export const CERTIFICATE_STATES = ['none', 'requested', 'active', 'expired', 'revoked'] as const;
export type CertificateState = (typeof CERTIFICATE_STATES)[number];

/** GET /certificate and POST /certificate/request */
export const certificateSchema = z.object({
  state: z.enum(CERTIFICATE_STATES),
  serial: z.string().nullable(),
  validFrom: instant.nullable(),
  validTo: instant.nullable(),
  /** The caller's signer record in this company, if they have one. */
  signer: signerSchema.nullable()
});
export type Certificate = z.infer<typeof certificateSchema>;

export function isReadyToSign({ state, signer }: Certificate): boolean {
  return state === 'active' && signer?.verification === 'verified';
}
