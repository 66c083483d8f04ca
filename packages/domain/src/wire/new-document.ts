import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { LIMITS } from '../limits';
import { tidyLine } from '../rules/text';
import { SIGNING_ORDERS } from '../rules/turn';
import { instant } from './common';
import { emailInput, idInput, lineInput } from './inputs';

export const spotSchema = z.object({
  page: z.int().min(1, problem('page_missing')),
  x: z.number(),
  y: z.number()
});
export const boxSchema = spotSchema.extend({ w: z.number(), h: z.number() });

/** Either all of these are given, or none, and then the server chooses them. */
const allOrNone =
  <Key extends string>(...keys: Key[]) =>
  (place: Partial<Record<Key, number>>, context: z.RefinementCtx) => {
    const missing = keys.filter(key => place[key] === undefined);
    if (missing.length === keys.length) return;
    for (const key of missing) {
      context.addIssue({ code: 'custom', path: [key], message: problem('required').error });
    }
  };

const stampInput = spotSchema.partial().superRefine(allOrNone('page', 'x', 'y'));
export const moreBoxInput = boxSchema
  .partial()
  .required({ page: true })
  .superRefine(allOrNone('x', 'y', 'w', 'h'));

const tidyLines = (typed: string) =>
  typed
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join('\n')
    .trim();

const addressedSigner = z
  .object({
    signerId: idInput,
    hidden: z.boolean().default(false),
    /** Left out of a visible signature, it is placed by the server. */
    box: boxSchema.nullish(),
    /** One that names only its page is placed there by the server. */
    moreBoxes: z.array(moreBoxInput).max(LIMITS.moreBoxes, problem('too_many_boxes')).nullish(),
    /** Initials on each page that has none of this signer's boxes. */
    initials: z.boolean().nullish()
  })
  .superRefine(({ hidden, box, moreBoxes, initials }, context) => {
    for (const [key, shows] of Object.entries({ box, moreBoxes: moreBoxes?.length, initials })) {
      if (hidden && shows) {
        context.addIssue({
          code: 'custom',
          path: [key],
          message: problem('box_not_allowed').error
        });
      }
    }
  });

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
  title: lineInput(LIMITS.titleLength),
  order: z.enum(SIGNING_ORDERS),
  expiresAt: instant,
  signers: addressedSigners,
  stamps: z.array(stampInput).max(LIMITS.stamps, problem('too_many_stamps')).default([]),
  qr: spotSchema.nullish(),
  note: z.string().overwrite(tidyLines).max(LIMITS.noteLength, problem('too_long')).nullish(),
  confidential: z.boolean().nullish(),
  copyRecipients: z
    .array(emailInput)
    .max(LIMITS.copyRecipients, problem('too_many_recipients'))
    .overwrite(emails => [...new Set(emails)])
    .default([])
});
export type NewDocument = z.infer<typeof newDocumentRequest>;
