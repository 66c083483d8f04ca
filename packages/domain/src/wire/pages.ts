import { z } from 'zod';
import { problem } from '../errors/field-problems';
import { liesOnPage } from '../rules/boxes';
import { documentIdsInput } from './inputs';

/** A picture that would have more than `mostPixels` is drawn smaller. */
export const PICTURE = {
  leastWidth: 16,
  usualWidth: 1000,
  mostWidth: 8000,
  mostPixels: 9_000_000
} as const;

const start = z.coerce.number().min(0).max(1).default(0);
const extent = z.coerce.number().positive().max(1).default(1);

/**
 * GET /documents/:id/pages/:page, answered with a PNG or a JPEG. `width` is the whole page's, in
 * pixels. `x`, `y`, `w` and `h` cut a region out of that, in fractions of the page.
 */
export const pictureQuery = z
  .object({
    width: z.coerce
      .number()
      .int()
      .min(PICTURE.leastWidth)
      .max(PICTURE.mostWidth)
      .default(PICTURE.usualWidth),
    x: start,
    y: start,
    w: extent,
    h: extent,
    /** Fetched before anyone looks at it, so the timeline notes no view. */
    ahead: z.stringbool().default(false)
  })
  .refine(({ x, w }) => liesOnPage({ page: 1, x, y: 0, w, h: 1 }), {
    path: ['w'],
    ...problem('off_page')
  })
  .refine(({ y, h }) => liesOnPage({ page: 1, x: 0, y, w: 1, h }), {
    path: ['h'],
    ...problem('off_page')
  });
export type PictureQuery = z.infer<typeof pictureQuery>;

/** GET /documents/:id/pages/:page/text. A scan's is empty. */
export const pageTextSchema = z.object({ text: z.string() });
export type PageText = z.infer<typeof pageTextSchema>;

/** POST /documents/compare */
export const compareRequest = z.object({ documentIds: documentIdsInput });

const spanSchema = z.object({ x: z.number(), w: z.number() });
export type Span = z.infer<typeof spanSchema>;

/** A band across the whole width of a page. */
const stripSchema = z.object({
  documentId: z.string(),
  page: z.int(),
  y: z.number(),
  h: z.number(),
  /** The page's height over its width. */
  aspect: z.number(),
  /** Outside these columns the strip is white. */
  ink: spanSchema,
  /** For screen readers. It plays no part in comparing. */
  text: z.string()
});
export type Strip = z.infer<typeof stripSchema>;

/** `removed` and `missing_page` are strips of the reference, the others of the document itself. */
export const DIFFERENCE_KINDS = [
  'changed',
  'added',
  'removed',
  'extra_page',
  'missing_page'
] as const;
export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

const differenceSchema = stripSchema.extend({
  kind: z.enum(DIFFERENCE_KINDS),
  /** With `changed`: what the reference has in its place. */
  counterpart: stripSchema.nullable(),
  /** With `changed`: the columns from the first that differs to the last. */
  mark: spanSchema.nullable()
});
export type Difference = z.infer<typeof differenceSchema>;

/**
 * `reference`: others are compared with it. `unlike`: it resembles no other, or differs in much.
 * `not_compared`: it is too long, could not be drawn in time, or is not the caller's to see.
 */
export const READ_IN_FULL_REASONS = ['reference', 'unlike', 'not_compared'] as const;
export type ReadInFullReason = (typeof READ_IN_FULL_REASONS)[number];

const comparisonSchema = z.object({
  documentId: z.string(),
  referenceId: z.string().nullable(),
  /** Set exactly when there is no reference. */
  readInFull: z.enum(READ_IN_FULL_REASONS).nullable(),
  /** In reading order. With a reference and none of these, the two look the same. */
  differences: z.array(differenceSchema)
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const compareAnswer = z.object({ items: z.array(comparisonSchema) });
export type CompareAnswer = z.infer<typeof compareAnswer>;
