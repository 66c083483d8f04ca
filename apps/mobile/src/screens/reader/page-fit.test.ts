import fc from 'fast-check';
import { offsetOf, pageInView, placeAt, stackPages } from './page-fit';

const side = fc.integer({ min: 72, max: 3000 });
const anyPages = fc.array(fc.record({ width: side, height: side }), {
  minLength: 1,
  maxLength: 30
});

test('the counter names the page that was scrolled to, and a bookmark leads back to its place', () => {
  fc.assert(
    fc.property(anyPages, fc.nat(), (pages, pick) => {
      const rows = stackPages(pages, 358, 12);
      const length = rows.at(-1).offset + rows.at(-1).length;
      const travel = length - 600;
      const row = rows[pick % rows.length];
      if (row.offset < travel - 1) expect(pageInView(rows, row.offset, 600)).toBe(row.page);
      if (travel > 0) expect(pageInView(rows, travel, 600)).toBe(rows.length);
      expect(placeAt(rows, row.offset).page).toBe(row.page);
      expect(offsetOf(rows, placeAt(rows, pick % length))).toBeCloseTo(pick % length);
    }),
    { seed: 7 }
  );
});
