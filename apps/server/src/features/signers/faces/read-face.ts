import type { Face } from './find-faces';
import { FORMATS, type Models } from './models';
import { locate, type Point, type Raster, type View } from './raster';

/** The liveness model judges by the surroundings too: a paper's edge, a screen's frame. */
const SURROUNDINGS = 2.7;

/** Eyes, nose and mouth corners: which of the 68 landmarks, and where the model wants each. */
const FEATURES = [
  { landmarks: [37, 38, 40, 41], x: 38.29, y: 51.7 },
  { landmarks: [43, 44, 46, 47], x: 73.53, y: 51.5 },
  { landmarks: [30], x: 56.03, y: 71.74 },
  { landmarks: [48, 60], x: 41.55, y: 92.37 },
  { landmarks: [54, 64], x: 70.73, y: 92.2 }
];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => sum(values) / values.length;
const centreOf = (points: Point[]) => ({
  x: mean(points.map(({ x }) => x)),
  y: mean(points.map(({ y }) => y))
});

/** From 0 for a print or a screen to 1 for a person in front of the camera. */
export async function liveness(models: Models, raster: Raster, face: Face): Promise<number> {
  // The square stays inside the picture, since a black margin would look like a frame.
  const side = Math.min(face.size * SURROUNDINGS, raster.width, raster.height);
  const inside = (at: number, length: number) =>
    Math.max(side / 2, Math.min(at, length - side / 2));
  const [logits = []] = await models('liveness', raster, {
    x: inside(face.x, raster.width),
    y: inside(face.y, raster.height),
    scale: side / FORMATS.liveness.width,
    angle: face.angle
  });
  const [live = 0, ...others] = logits;
  return 1 / (1 + sum(others.map(logit => Math.exp(logit - live))));
}

/** The view that brings each offset from its centre closest to its point: a least-squares fit. */
export function fitView(pairs: { offset: Point; point: Point }[]): View {
  const from = centreOf(pairs.map(({ offset }) => offset));
  const to = centreOf(pairs.map(({ point }) => point));
  let [cos, sin, spread] = [0, 0, 0];
  for (const { offset, point } of pairs) {
    const [u, v, x, y] = [offset.x - from.x, offset.y - from.y, point.x - to.x, point.y - to.y];
    cos += u * x + v * y;
    sin += u * y - v * x;
    spread += u * u + v * v;
  }
  const turned = { ...to, scale: Math.hypot(cos, sin) / spread, angle: Math.atan2(sin, cos) };
  return { ...turned, ...locate(turned, -from.x, -from.y) };
}

/** A unit vector that lies near those of other pictures of the same person. */
export async function describeFace(models: Models, raster: Raster, face: Face): Promise<number[]> {
  const { width } = FORMATS.landmark;
  const box = { ...face, scale: face.size / width };
  const [marks = []] = await models('landmark', raster, box);
  const landmark = (index: number) =>
    locate(
      box,
      ((marks[index * 2] ?? 0) - 0.5) * width,
      ((marks[index * 2 + 1] ?? 0) - 0.5) * width
    );

  const middle = FORMATS.feature.width / 2;
  const aligned = fitView(
    FEATURES.map(({ landmarks, x, y }) => ({
      offset: { x: x - middle, y: y - middle },
      point: centreOf(landmarks.map(landmark))
    }))
  );
  const [vector = []] = await models('feature', raster, aligned);
  const length = Math.hypot(...vector);
  return Array.from(vector, value => value / length);
}

/** 1 for the same picture, and around 0 for two people. */
export const likeness = (a: number[], b: number[]) => sum(a.map((value, i) => value * (b[i] ?? 0)));
