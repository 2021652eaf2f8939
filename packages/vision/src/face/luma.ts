import { MODEL_SPECS } from '../models/specs';

// The channel weights of ITU-R BT.601.
export const RED_LUMA = 0.299;
export const GREEN_LUMA = 0.587;
export const BLUE_LUMA = 0.114;

// Sides of centred squares in the aligned crop. The smaller one never holds any background.
const SHARPNESS_SIDE = 80;
const BRIGHTNESS_SIDE = 56;

/** Of the face's luma, which is in 0–255. */
export interface LumaStatistics {
  /** The mean. */
  brightness: number;
  /** Two standard deviations above the mean. */
  highlight: number;
  /** The variance of the Laplacian. */
  sharpness: number;
}

function extractLuma(alignedFace: Float32Array, side: number): Float32Array {
  'worklet';
  const { inputSize, scale, offset } = MODEL_SPECS.embedding;
  const margin = (inputSize - side) / 2;
  const luma = new Float32Array(side * side);
  for (let row = 0, index = 0; row < side; row++) {
    let at = 3 * ((row + margin) * inputSize + margin);
    for (let column = 0; column < side; column++, index++, at += 3) {
      const value =
        BLUE_LUMA * alignedFace[at] +
        GREEN_LUMA * alignedFace[at + 1] +
        RED_LUMA * alignedFace[at + 2];
      luma[index] = (value - offset) / scale;
    }
  }
  return luma;
}

function computeLaplacian(luma: Float32Array, side: number): Float32Array {
  'worklet';
  const laplacian = new Float32Array((side - 2) ** 2);
  for (let row = 1, index = 0; row < side - 1; row++) {
    for (let at = row * side + 1; at < (row + 1) * side - 1; at++, index++) {
      laplacian[index] =
        luma[at - 1] + luma[at + 1] + luma[at - side] + luma[at + side] - 4 * luma[at];
    }
  }
  return laplacian;
}

function computeMoments(values: Float32Array): { mean: number; variance: number } {
  'worklet';
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
    squareSum += values[index] * values[index];
  }
  const mean = sum / values.length;
  return { mean, variance: Math.max(0, squareSum / values.length - mean * mean) };
}

export function measureLuma(alignedFace: Float32Array): LumaStatistics {
  'worklet';
  const { mean, variance } = computeMoments(extractLuma(alignedFace, BRIGHTNESS_SIDE));
  const laplacian = computeLaplacian(extractLuma(alignedFace, SHARPNESS_SIDE), SHARPNESS_SIDE);
  return {
    brightness: mean,
    highlight: mean + 2 * Math.sqrt(variance),
    sharpness: computeMoments(laplacian).variance,
  };
}
