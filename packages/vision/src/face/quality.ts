import { MODEL_SPECS } from '../models/specs';
import type { Detection } from './detection';
import type { FaceMesh } from './mesh';

export type QualityDefect = 'dark' | 'blurred' | 'uncertain';

// Poor crops of different people have similar embeddings, so these limits prevent false matches.
const MIN_DETECTION_SCORE = 0.7;
const MIN_MESH_PRESENCE = 0.99;
const MIN_SHARPNESS = 15;
/** Low enough for dark skin in ordinary light. */
const MIN_BRIGHTNESS = 30;
/** Below this brightness, missing detail is attributed to the light and not to motion. */
const DIM_BRIGHTNESS = 55;
/** Leaves the central 80 × 80 pixels of the aligned crop, which hold no background. */
const MARGIN_PIXELS = 16;

/** Of the face's luma, which is in 0–255. */
export interface LumaStatistics {
  /** The mean. */
  brightness: number;
  /** The standard deviation. */
  contrast: number;
  /** The variance of the Laplacian. */
  sharpness: number;
}

export function measureLuma(alignedFace: Float32Array): LumaStatistics {
  'worklet';
  const { inputSize, scale, offset } = MODEL_SPECS.embedding;
  const side = inputSize - 2 * MARGIN_PIXELS;
  const luma = new Float32Array(side * side);
  let lumaSum = 0;
  let lumaSquareSum = 0;
  for (let row = 0, index = 0; row < side; row++) {
    let at = 3 * ((row + MARGIN_PIXELS) * inputSize + MARGIN_PIXELS);
    for (let column = 0; column < side; column++, index++, at += 3) {
      const value =
        0.114 * alignedFace[at] + 0.587 * alignedFace[at + 1] + 0.299 * alignedFace[at + 2];
      luma[index] = (value - offset) / scale;
      lumaSum += luma[index];
      lumaSquareSum += luma[index] * luma[index];
    }
  }
  let sum = 0;
  let squareSum = 0;
  for (let row = 1; row < side - 1; row++) {
    for (let at = row * side + 1; at < (row + 1) * side - 1; at++) {
      const laplacian =
        luma[at - 1] + luma[at + 1] + luma[at - side] + luma[at + side] - 4 * luma[at];
      sum += laplacian;
      squareSum += laplacian * laplacian;
    }
  }
  const count = (side - 2) ** 2;
  const brightness = lumaSum / luma.length;
  const contrast = Math.sqrt(Math.max(0, lumaSquareSum / luma.length - brightness ** 2));
  return { brightness, contrast, sharpness: squareSum / count - (sum / count) ** 2 };
}

/** Why the face's embedding would be unreliable, or null when it is fit for matching. */
export function findQualityDefect(
  detection: Detection,
  mesh: FaceMesh,
  { brightness, sharpness }: LumaStatistics,
): QualityDefect | null {
  'worklet';
  if (brightness < MIN_BRIGHTNESS) return 'dark';
  if (sharpness < MIN_SHARPNESS) return brightness < DIM_BRIGHTNESS ? 'dark' : 'blurred';
  const isCertain = detection.score >= MIN_DETECTION_SCORE && mesh.presence >= MIN_MESH_PRESENCE;
  return isCertain ? null : 'uncertain';
}
