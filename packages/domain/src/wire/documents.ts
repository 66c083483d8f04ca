import { z } from 'zod';
import { DOCUMENT_STATUSES, FIELD_STATES, SIGNING_ORDERS, STAMP_STATES } from '../rules/turn';
import { instant } from './common';
import { documentIdsInput, reasonInput, tokenInput } from './inputs';
import { boxSchema, spotSchema } from './new-document';

/** `to_sign`: it is the caller's turn. `waiting`: open, and not the caller's turn. */
export const DOCUMENT_FILTERS = [...DOCUMENT_STATUSES, 'to_sign', 'waiting'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** An item of GET /documents?status=&q=&cursor=&limit=, newest first */
export const documentSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  expiresAt: instant,
  createdAt: instant,
  senderName: z.string(),
  pageCount: z.int(),
  /** The name of the first signer whose turn it is. */
  nextSigner: z.string().nullable(),
  /** It is the caller's turn and their role signs. They may still need a certificate. */
  canSign: z.boolean()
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
  'cancelled'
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
  at: instant
});

/** GET /documents/:id, and the answer to each action on a document */
export const documentDetailSchema = documentSummarySchema.extend({
  order: z.enum(SIGNING_ORDERS),
  verifyUrl: z.string(),
  pages: z.array(z.object({ width: z.number(), height: z.number() })),
  /** Grows with each signature and stamp, so it names the file as it stands. */
  revision: z.int(),
  rejectReason: z.string().nullable(),
  canCancel: z.boolean(),
  /** The automatic retries are spent, and the caller may POST /documents/:id/stamps/retry. */
  canRetryStamps: z.boolean(),
  signatures: z.array(signatureSchema),
  stamps: z.array(stampSchema),
  copyRecipients: z.array(z.object({ email: z.string(), notifiedAt: instant.nullable() })),
  events: z.array(eventSchema)
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

/** POST /documents/:id/sign */
export const signRequest = z.object({ proof: tokenInput });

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
