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

/** What GET /signers takes as `verification`. `review` is the pending ones that wait for an admin. */
export const SIGNER_FILTERS = ['review', ...VERIFICATIONS] as const;
export type SignerFilter = (typeof SIGNER_FILTERS)[number];

/** The file parts of POST /signers */
export const SIGNER_PHOTOS = ['idPhoto', 'selfie'] as const;
export type SignerPhoto = (typeof SIGNER_PHOTOS)[number];

/** An item of GET /signers?q=&email=&verification=&ids=&cursor= */
export const signerSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  email: z.string(),
  verification: z.enum(VERIFICATIONS),
  /** Who a pending record waits for. `signer` has yet to register. */
  awaiting: z.enum(['signer', 'admin', 'registry']).nullable(),
  /** Worded for a person, in the request's language. */
  rejectReason: z.string().nullable(),
  /** False for an external signer, who signs through an emailed link. */
  isMember: z.boolean(),
  /** False for a member whose role does not sign. */
  roleCanSign: z.boolean()
});
export type Signer = z.infer<typeof signerSchema>;

/** Invited or rejected: the record waits for a submission, which writes over it. */
export const mustRegister = ({ verification, awaiting }: Signer): boolean =>
  verification === 'rejected' || awaiting === 'signer';

/** POST /signers, GET /signers/:id and POST /signers/:id/review */
export const signerDetailSchema = signerSchema.extend({
  rejectCode: z.enum(REJECT_CODES).nullable(),
  /** The photos that the next submission must bring. */
  photosNeeded: z.array(z.enum(SIGNER_PHOTOS)),
  verifiedBy: z.enum(VERIFIERS).nullable(),
  /** Null for a caller who neither registers signers nor is this person. */
  phone: z.string().nullable(),
  maskedNationalId: z.string().nullable(),
  /** Null until they have registered. */
  consentAt: instant.nullable(),
  /** When a link to register was last mailed to them. */
  linkSentAt: instant.nullable(),
  /** Changes each time the person is submitted again. */
  submissionId: z.string(),
  /** What a reviewer should know. Null for anyone else. */
  doubts: z
    .object({
      impossibleId: z.boolean(),
      /** Other names under which the company has this national ID. */
      sameIdAs: z.array(z.string()),
      /** The name that the company gave, if the person changed that or the national ID. */
      invitedAs: z.string().nullable()
    })
    .nullable(),
  canSeePhotos: z.boolean(),
  canApprove: z.boolean(),
  canReject: z.boolean(),
  canResubmit: z.boolean(),
  canDelete: z.boolean()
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

/** The text parts of POST /signers/:id/resubmit, and of the portal's form. */
export const resubmitSignerRequest = registerSignerRequest.omit({ email: true });

/** POST /signers/invite */
export const inviteSignerRequest = registerSignerRequest.pick({ fullName: true, email: true });
export type InviteSignerRequest = z.infer<typeof inviteSignerRequest>;

export const MAX_INVITATIONS = 500;

/** POST /signers/invite-many */
export const inviteManyRequest = z.object({
  people: z
    .array(inviteSignerRequest, problem('signers_required'))
    .min(1, problem('signers_required'))
    .max(MAX_INVITATIONS, problem('too_long'))
});

/** In the order asked. `invited` is false for someone who already had a record. */
export const invitationsSchema = z.object({
  results: z.array(z.object({ signer: signerSchema, invited: z.boolean() }))
});
export type Invitations = z.infer<typeof invitationsSchema>;

/** An item of GET /signers/members: a member who may sign, and has no signer record. */
export const unregisteredMemberSchema = signerSchema.pick({
  id: true,
  fullName: true,
  email: true
});
export type UnregisteredMember = z.infer<typeof unregisteredMemberSchema>;

/** POST /signers/members */
export const addMemberAsSignerRequest = registerSignerRequest.pick({ email: true });

/** POST /signers/:id/review. With `submissionId`, the decision holds only for those photos. */
export const reviewSignerRequest = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve'), submissionId: idInput.optional() }),
  z.object({
    decision: z.literal('reject'),
    submissionId: idInput.optional(),
    reason: reasonInput,
    /** Only the details were wrong, so the next try needs no new photos. */
    keepPhotos: z.boolean().optional()
  })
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
