import { computeDistance, getCenter, type Point } from '../geometry';
import type { InferenceTask } from '../inference';
import { computeSigmoid } from '../math';
import { type ImageSource, type Region, sampleInput } from '../models/sampling';
import { MODEL_SPECS } from '../models/specs';
import type { Detection } from './detection';

/** The mesh vertices in use. Left and right are the person's own. */
const LANDMARK_INDICES = {
  rightEyeOuter: 33,
  rightEyeInner: 133,
  leftEyeInner: 362,
  leftEyeOuter: 263,
  noseTip: 4,
  mouthRight: 61,
  mouthLeft: 291,
  rightCheek: 234,
  leftCheek: 454,
  forehead: 10,
  chin: 152,
};
/** The model expects a margin of a quarter of the face on each side. */
const REGION_SCALE = 1.5;
/** Below this presence the region holds no face. */
export const MIN_FACE_PRESENCE = 0.5;

/** In image pixels; `z` has the same scale and grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}
export type Landmarks = Record<keyof typeof LANDMARK_INDICES, Landmark>;

export interface FaceMesh {
  landmarks: Landmarks;
  /** Probability that the region holds a face. */
  presence: number;
}

export function getDetectionRegion({ boundingBox, rollRadians }: Detection): Region {
  'worklet';
  const { x, y } = getCenter(boundingBox);
  const side = REGION_SCALE * boundingBox.width;
  return { centerX: x, centerY: y, side, rotationRadians: rollRadians };
}

/** The region for a second pass or the next frame, which is more exact than the detector's. */
export function getLandmarkRegion(landmarks: Landmarks): Region {
  'worklet';
  const { leftCheek, rightCheek, forehead, chin, leftEyeOuter, rightEyeOuter } = landmarks;
  const width = computeDistance(leftCheek, rightCheek);
  const height = computeDistance(chin, forehead);
  return {
    centerX: (leftCheek.x + rightCheek.x + forehead.x + chin.x) / 4,
    centerY: (forehead.y + chin.y) / 2,
    side: REGION_SCALE * Math.max(width, height),
    rotationRadians: Math.atan2(leftEyeOuter.y - rightEyeOuter.y, leftEyeOuter.x - rightEyeOuter.x),
  };
}

export function* estimateMesh(source: ImageSource, region: Region): InferenceTask<FaceMesh> {
  'worklet';
  const [vertices, presenceLogits] = yield {
    model: 'mesh',
    input: sampleInput(source, 'mesh', region),
  };
  const { inputSize } = MODEL_SPECS.mesh;
  const scale = region.side / inputSize;
  const cosine = Math.cos(region.rotationRadians) * scale;
  const sine = Math.sin(region.rotationRadians) * scale;
  const entries = Object.entries(LANDMARK_INDICES).map(([name, index]) => {
    const x = vertices[3 * index] - inputSize / 2;
    const y = vertices[3 * index + 1] - inputSize / 2;
    const landmark = {
      x: region.centerX + x * cosine - y * sine,
      y: region.centerY + x * sine + y * cosine,
      z: vertices[3 * index + 2] * scale,
    };
    return [name, landmark];
  });
  return { landmarks: Object.fromEntries(entries), presence: computeSigmoid(presenceLogits[0]) };
}
