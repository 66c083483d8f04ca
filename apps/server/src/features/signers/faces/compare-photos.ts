import type { RejectCode } from '@esign/domain';
import { closeUps, findFaces, wholeView, type Face } from './find-faces';
import type { Models } from './models';
import type { Raster } from './raster';
import { describeFace, likeness, liveness } from './read-face';

// docs/identity.md gives the measurements behind these.
export const MIN_LIVENESS = 0.4;
export const MIN_LIKENESS = 0.4;
const MIN_FACE_PIXELS = 64;
/** Against the largest face. Anything smaller is a passer-by, a poster or a card held up. */
const SECOND_FACE_SHARE = 0.45;
/** The detector finds a face that lies on its side too, but is less sure of it. */
const SURE = 0.9997;
/** Below this, a second face is more likely a blur in the background. */
const FAIRLY_SURE = 0.95;
const TURNS = [0, 1, 3, 2];

export interface Comparison {
  rejectCode: RejectCode | null;
  /** How each photo must be seen to be upright. */
  angles: { idPhoto: number; selfie: number };
}

const certainty = (faces: Face[]) => faces[0]?.confidence ?? 0;
const largestFirst = (faces: Face[]) => faces.toSorted((a, b) => b.size - a.size);

/** The selfie's faces, largest first. It is taken as upright unless another way is clearly right. */
export async function selfieFaces(models: Models, selfie: Raster): Promise<Face[]> {
  let best: Face[] = [];
  for (const turn of TURNS) {
    // The wider view finds a face that fills the frame.
    const views = [wholeView(selfie, turn), wholeView(selfie, turn, 0.6)];
    const faces = await findFaces(models, selfie, views);
    if (best.length === 0 || certainty(faces) > Math.max(certainty(best), SURE)) best = faces;
    if (turn === 0 && certainty(best) >= SURE) break;
  }
  return largestFirst(best.filter((face, rank) => rank === 0 || face.confidence >= FAIRLY_SURE));
}

/** The card's portrait may be small and any way up. Of each way, only the largest face counts. */
export async function matchCard(models: Models, card: Raster, person: number[]) {
  let best: { likeness: number; angle: number } | undefined;
  for (const isCloseUp of [false, true]) {
    for (const turn of TURNS) {
      const views = isCloseUp ? closeUps(card, turn) : [wholeView(card, turn)];
      const [portrait] = largestFirst(await findFaces(models, card, views));
      if (!portrait) continue;
      const score = likeness(person, await describeFace(models, card, portrait));
      if (!best || score > best.likeness) best = { likeness: score, angle: portrait.angle };
    }
    if (best && best.likeness >= MIN_LIKENESS) break;
  }
  return best;
}

export async function comparePhotos(
  models: Models,
  card: Raster,
  selfie: Raster
): Promise<Comparison> {
  const [face, second] = await selfieFaces(models, selfie);
  const verdict = (rejectCode: RejectCode | null, cardAngle = 0) => ({
    rejectCode,
    angles: { idPhoto: cardAngle, selfie: face?.angle ?? 0 }
  });

  if (!face) return verdict('selfie_no_face');
  if (second && second.size >= face.size * SECOND_FACE_SHARE) {
    return verdict('selfie_several_faces');
  }
  if (face.size < MIN_FACE_PIXELS) return verdict('selfie_too_far');
  if ((await liveness(models, selfie, face)) < MIN_LIVENESS) return verdict('selfie_not_live');

  const match = await matchCard(models, card, await describeFace(models, selfie, face));
  if (!match) return verdict('card_no_face');
  return match.likeness < MIN_LIKENESS ? verdict('faces_differ') : verdict(null, match.angle);
}
