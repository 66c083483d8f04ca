import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayedArea, place } from './geometry';

const between = (min: number, max: number) =>
  fc.nat(1000).map(step => min + ((max - min) * step) / 1000);
const frames = fc.record({
  visible: fc.tuple(between(-300, 90), between(-300, 90), between(100, 900), between(100, 900)),
  rotation: fc.constantFrom(0, 90, 180, 270),
  userUnit: between(0.5, 10)
});
const areas = fc.record({
  x: between(0, 0.5),
  y: between(0, 0.5),
  w: between(0.01, 0.5),
  h: between(0.01, 0.5)
});

test.each([
  [0, [10, 180, 20, 220]],
  [90, [10, 20, 30, 40]],
  [180, [100, 20, 110, 60]],
  [270, [90, 200, 110, 220]]
])('the top left corner of a page turned by %d', (rotation, rect) => {
  const frame = { visible: [10, 20, 110, 220], rotation, userUnit: 1 };
  expect(place(frame, { x: 0, y: 0, w: 0.1, h: 0.2 }).rect).toEqual(rect);
});

test('a box shows where it was placed, and its drawing fills it', () => {
  const property = fc.property(frames, areas, (frame, area) => {
    const { rect, matrix, width, height } = place(frame, area);
    const shown = displayedArea(frame, rect);
    for (const key of ['x', 'y', 'w', 'h']) expect(shown[key]).toBeCloseTo(area[key], 6);

    const [a, b, c, d, e, f] = matrix;
    const [x, y] = [a * width + c * height + e, b * width + d * height + f];
    const filled = [Math.min(e, x), Math.min(f, y), Math.max(e, x), Math.max(f, y)];
    expect(filled).toEqual(rect.map(edge => expect.closeTo(edge, 6)));
    expect(a * d - b * c, 'not mirrored').toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 1 });
});
