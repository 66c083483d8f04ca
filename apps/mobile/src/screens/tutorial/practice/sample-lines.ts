import type { Comparison, Difference, Strip } from '@esign/domain';
import type { Strings } from '@/lang';
import { FIRST_INVOICE, SAMPLES, type Sample } from './documents';

/** A practice page is this many lines tall, and as wide as it is tall. */
const LINES_A_PAGE = 19;
/** Each line is a label and then its value, within these fractions of the page's width. */
export const COLUMNS = { label: 0.03, value: 0.23, end: 0.97 };
export const TOTAL_LINE = 1;

const issuerOf = (id: string) => SAMPLES.find(sample => sample.id === id)?.issuer;

export const LIKE_THE_FIRST: readonly string[] = SAMPLES.filter(
  ({ id, issuer }) => id !== FIRST_INVOICE && issuer === issuerOf(FIRST_INVOICE)
).map(({ id }) => id);

export const lineAt = ({ y }: Pick<Strip, 'y'>) => Math.round(y * LINES_A_PAGE);

/** What a practice page says below its letterhead. The rest is its issuer's template. */
export function linesOf(sample: Sample, t: Strings['samples'], number: (value: number) => string) {
  const { item, inWords } = t.documents[sample.id];
  return [
    { label: t.item, value: `${sample.quantity} ${item} × Rp ${number(sample.price)}` },
    { label: t.total, value: `Rp ${number(sample.total)}` },
    { label: t.inWords, value: inWords }
  ];
}

/** What the server would answer about the practice documents. */
export function practiceComparisons(
  t: Strings['samples'],
  number: (value: number) => string
): Comparison[] {
  const stripsOf = (sample: Sample) =>
    linesOf(sample, t, number).map(({ label, value }, line): Strip => ({
      documentId: sample.id,
      page: 1,
      y: line / LINES_A_PAGE,
      h: 1 / LINES_A_PAGE,
      aspect: 1,
      ink: { x: COLUMNS.label, w: COLUMNS.end - COLUMNS.label },
      text: `${label} ${value}`
    }));
  const first = SAMPLES.filter(({ id }) => id === FIRST_INVOICE).flatMap(stripsOf);
  const changed = (strip: Strip, line: number): Difference => ({
    ...strip,
    kind: 'changed',
    counterpart: first[line] ?? null,
    mark: { x: COLUMNS.value, w: COLUMNS.end - COLUMNS.value }
  });

  return SAMPLES.map(sample =>
    LIKE_THE_FIRST.includes(sample.id)
      ? {
          documentId: sample.id,
          referenceId: FIRST_INVOICE,
          readInFull: null,
          differences: stripsOf(sample).map(changed)
        }
      : {
          documentId: sample.id,
          referenceId: null,
          readInFull: sample.id === FIRST_INVOICE ? 'reference' : 'unlike',
          differences: []
        }
  );
}
