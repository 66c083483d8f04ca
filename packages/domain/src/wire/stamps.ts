import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { LIMITS } from '../limits';
import { instant } from './common';

/** GET and POST /stamp-quota. `remaining` is what a new document may use. */
export const stampQuotaSchema = z.object({ remaining: z.int(), reserved: z.int() });
export type StampQuota = z.infer<typeof stampQuotaSchema>;

const badAmount = problem('quota_invalid');
export const stampAmountInput = z
  .int(badAmount)
  .min(1, badAmount)
  .max(LIMITS.quotaTopUp, badAmount);

/** POST /stamp-quota */
export const addQuotaRequest = z.object({ add: stampAmountInput });

/** POST /stamp-quota/take-back */
export const takeBackQuotaRequest = z.object({ count: stampAmountInput });

/** An item of GET /stamp-quota/ledger: quota added or taken back by a person, or used by a document. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  change: z.int(),
  at: instant,
  actorName: z.string().nullable(),
  documentTitle: z.string().nullable(),
  serial: z.string().nullable()
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
