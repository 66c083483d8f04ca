import { FORMATS, type Models } from './models';
import { locate, type Point, type Raster, type View } from './raster';

/** A square around a face, upright when the picture is seen at `angle`. */
export interface Face extends Point {
  size: number;
  angle: number;
  confidence: number;
}

const MIN_CONFIDENCE = 0.8;
const { width: WIDTH, height: HEIGHT } = FORMATS.detect;

/** The whole picture seen at a quarter turn, magnified by `zoom`. */
export function wholeView({ width, height }: Raster, turn: number, zoom = 1): View {
  const [across, down] = turn % 2 === 0 ? [width, height] : [height, width];
  const scale = Math.max(across / WIDTH, down / HEIGHT) / zoom;
  return { x: width / 2, y: height / 2, scale, angle: (turn * Math.PI) / 2 };
}

/** Five overlapping close-ups, for a portrait that is too small to find in the whole. */
export function closeUps(raster: Raster, turn: number): View[] {
  const view = wholeView(raster, turn, 1.8);
  const corners = [0.28, 0.72].flatMap(x => [0.28, 0.72].map(y => ({ x, y })));
  return [
    view,
    ...corners.map(({ x, y }) => ({ ...view, x: x * raster.width, y: y * raster.height }))
  ];
}

/** The faces in any of the views, each once, the most certain first. */
export async function findFaces(models: Models, raster: Raster, views: View[]): Promise<Face[]> {
  const candidates: Face[] = [];
  for (const view of views) {
    const [scores = [], boxes = []] = await models('detect', raster, view);
    for (let anchor = 0; anchor < scores.length / 2; anchor++) {
      const confidence = scores[anchor * 2 + 1] ?? 0;
      if (confidence < MIN_CONFIDENCE) continue;
      const [left = 0, top = 0, right = 0, bottom = 0] = boxes.slice(anchor * 4, anchor * 4 + 4);
      candidates.push({
        ...locate(view, ((left + right - 1) / 2) * WIDTH, ((top + bottom - 1) / 2) * HEIGHT),
        size: (bottom - top) * HEIGHT * view.scale,
        angle: view.angle,
        confidence
      });
    }
  }

  const faces: Face[] = [];
  for (const face of candidates.sort((a, b) => b.confidence - a.confidence)) {
    const isSame = (kept: Face) =>
      Math.hypot(kept.x - face.x, kept.y - face.y) < Math.max(kept.size, face.size) * 0.45;
    if (!faces.some(isSame)) faces.push(face);
  }
  return faces;
}
