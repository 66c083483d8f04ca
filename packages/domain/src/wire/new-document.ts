import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { LIMITS } from '../limits';
import { SIGNING_ORDERS } from '../rules/turn';
import { instant } from './common';
import { emailInput, idInput, lineInput } from './inputs';

export const spotSchema = z.object({
  page: z.int().min(1, problem('page_missing')),
  x: z.number(),
  y: z.number()
});
export const boxSchema = spotSchema.extend({ w: z.number(), h: z.number() });

const titleInput = lineInput(LIMITS.titleLength);

const addressedSigner = z
  .object({ signerId: idInput, hidden: z.boolean().default(false), box: boxSchema.nullish() })
  .refine(({ hidden, box }) => hidden || box, { path: ['box'], ...problem('box_required') })
  .refine(({ hidden, box }) => !hidden || !box, { path: ['box'], ...problem('box_not_allowed') });

const addressedSigners = z
  .array(addressedSigner, problem('signers_required'))
  .min(1, problem('signers_required'))
  .max(LIMITS.signers, problem('too_many_signers'))
  .superRefine((signers, context) => {
    const seen = new Set<string>();
    signers.forEach(({ signerId }, index) => {
      if (seen.has(signerId)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'signerId'],
          message: problem('signer_repeated').error
        });
      }
      seen.add(signerId);
    });
  });

/** The `data` part of POST /documents. The clock and the pages are checked against it later. */
export const newDocumentRequest = z.object({
  title: titleInput,
  order: z.enum(SIGNING_ORDERS),
  expiresAt: instant,
  signers: addressedSigners,
  stamps: z.array(spotSchema).max(LIMITS.stamps, problem('too_many_stamps')).default([]),
  qr: spotSchema.nullish(),
  copyRecipients: z
    .array(emailInput)
    .max(LIMITS.copyRecipients, problem('too_many_recipients'))
    .overwrite(emails => [...new Set(emails)])
    .default([])
});
export type NewDocument = z.infer<typeof newDocumentRequest>;
