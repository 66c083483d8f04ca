import { z } from 'zod';
import { DOCUMENT_STATUSES, FIELD_STATES, SIGNING_ORDERS, STAMP_STATES } from '../rules/turn';
import { instant } from './common';
import { documentIdsInput, emailInput, idInput, reasonInput, tokenInput } from './inputs';
import { boxSchema, spotSchema } from './new-document';
import { attemptIdInput } from './proofs';

/** `to_sign`: it is the caller's turn. `waiting`: open, and not the caller's turn. */
export const DOCUMENT_FILTERS = [...DOCUMENT_STATUSES, 'to_sign', 'waiting'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** Why a signer or a copy recipient is held up. */
export const PROBLEMS = [
  'left',
  'role_cannot_sign',
  'identity_pending',
  'identity_rejected',
  'mail_failed'
] as const;
export type Problem = (typeof PROBLEMS)[number];

/** An item of GET /documents?status=&q=&cursor=&limit=, newest first */
export const documentSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  expiresAt: instant,
  createdAt: instant,
  completedAt: instant.nullable(),
  /** From the sender, for the signers. */
  note: z.string().nullable(),
  /** Viewers see it only if they sent it or sign it. */
  confidential: z.boolean(),
  senderName: z.string(),
  pageCount: z.int(),
  /** The name of the first signer whose turn it is. */
  nextSigner: z.string().nullable(),
  /** It is the caller's turn and their role signs. They may still need a certificate. */
  canSign: z.boolean(),
  signedByMe: z.boolean(),
  /** The caller is its sender, or an admin who stands in for a sender who can no longer send. */
  canManage: z.boolean(),
  /** The timeline has the caller's view of it. */
  opened: z.boolean(),
  /** The first person with a problem: a signer by name, or a copy recipient by address. */
  heldUp: z.object({ name: z.string(), problem: z.enum(PROBLEMS) }).nullable()
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

/** GET /documents/counts */
export const documentCountsSchema = z.object({
  toSign: z.int(),
  waiting: z.int(),
  completed: z.int(),
  expired: z.int()
});
export type DocumentCounts = z.infer<typeof documentCountsSchema>;

export const EVENT_TYPES = [
  'sent',
  'viewed',
  'signed',
  'rejected',
  'stamped',
  'expired',
  'cancelled',
  'reminded',
  'extended',
  'replaced',
  'copy_corrected',
  'copy_resent'
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const signatureSchema = z.object({
  signerId: z.string(),
  fullName: z.string(),
  sequence: z.int(),
  hidden: z.boolean(),
  state: z.enum(FIELD_STATES),
  signedAt: instant.nullable(),
  box: boxSchema.nullable(),
  moreBoxes: z.array(boxSchema),
  initials: z.array(boxSchema),
  problem: z.enum(PROBLEMS).nullable(),
  isMine: z.boolean(),
  isExternal: z.boolean()
});

const stampSchema = spotSchema.extend({
  state: z.enum(STAMP_STATES),
  serial: z.string().nullable(),
  /** Why the last attempt to affix it failed. */
  failure: z.string().nullable()
});

const eventSchema = z.object({
  type: z.enum(EVENT_TYPES),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  at: instant,
  /** With `signed`: how it was confirmed, and whether with others. Null where that is unknown. */
  method: z.enum(['otp', 'biometric']).nullable(),
  inBatch: z.boolean().nullable(),
  /** What changed: a deadline, a signer's name or a copy's address. */
  from: z.string().nullable(),
  to: z.string().nullable()
});
export type DocumentEvent = z.infer<typeof eventSchema>;

const copyRecipientSchema = z.object({
  email: z.string(),
  notifiedAt: instant.nullable(),
  problem: z.enum(PROBLEMS).nullable()
});

/** GET /documents/:id, and the answer to each action on a document */
export const documentDetailSchema = documentSummarySchema.extend({
  order: z.enum(SIGNING_ORDERS),
  verifyUrl: z.string(),
  pages: z.array(z.object({ width: z.number(), height: z.number() })),
  /** Grows with each signature and stamp, so it names the file as it stands. */
  revision: z.int(),
  rejectReason: z.string().nullable(),
  qr: spotSchema.nullable(),
  sentByMe: z.boolean(),
  canCancel: z.boolean(),
  /** The automatic retries are spent, and the caller may POST /documents/:id/stamps/retry. */
  canRetryStamps: z.boolean(),
  signatures: z.array(signatureSchema),
  stamps: z.array(stampSchema),
  copyRecipients: z.array(copyRecipientSchema),
  events: z.array(eventSchema)
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

/** PATCH /documents/:id */
export const extendRequest = z.object({ expiresAt: instant });

/** POST /documents/:id/signers/:signerId/replace */
export const replaceSignerRequest = z.object({ signerId: idInput });

/** POST /documents/:id/copies/resend */
export const resendCopyRequest = z.object({ email: emailInput });

/** POST /documents/:id/copies/correct */
export const correctCopyRequest = resendCopyRequest.extend({ newEmail: emailInput });

/** GET /companies/:id/members/:memberId/documents: counts of open documents */
export const memberDocumentsSchema = z.object({ waitingOn: z.int(), sent: z.int() });
export type MemberDocuments = z.infer<typeof memberDocumentsSchema>;

/** POST /documents/:id/sign */
export const signRequest = z.object({ proof: tokenInput, attemptId: attemptIdInput.optional() });

/** POST /documents/:id/reject */
export const rejectRequest = z.object({ reason: reasonInput });

/** POST /documents/bulk-sign */
export const bulkSignRequest = signRequest.extend({ documentIds: documentIdsInput });

const bulkResultSchema = z.object({
  documentId: z.string(),
  ok: z.boolean(),
  code: z.string().nullable(),
  message: z.string().nullable(),
  retryable: z.boolean()
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

export const bulkSignAnswer = z.object({ results: z.array(bulkResultSchema) });

/** GET /documents/signed-by-me?ids=a,b */
export const signedByMeAnswer = z.object({ documentIds: z.array(z.string()) });
export type SignedByMe = z.infer<typeof signedByMeAnswer>;
