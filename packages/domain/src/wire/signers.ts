import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { instant } from './common';
import { emailInput, nameInput, nationalIdInput, phoneInput } from './inputs';

export const VERIFICATIONS = ['pending', 'verified', 'rejected'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

/** An item of GET /signers?q=&cursor= */
export const signerSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  email: z.string(),
  verification: z.enum(VERIFICATIONS),
  rejectReason: z.string().nullable(),
  /** False for an external signer, who signs through an emailed link. */
  isMember: z.boolean()
});
export type Signer = z.infer<typeof signerSchema>;

/** The text parts of POST /signers */
export const registerSignerRequest = z.object({
  fullName: nameInput,
  email: emailInput,
  phone: phoneInput,
  nationalId: nationalIdInput,
  consent: z.literal('true', problem('consent_required'))
});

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
