import { MODEL_SPECS } from '../models/specs';

// The channel weights of ITU-R BT.601.
export const RED_LUMA = 0.299;
export const GREEN_LUMA = 0.587;
export const BLUE_LUMA = 0.114;

/** Leaves the central 80 × 80 pixels of the aligned crop, which hold no background. */
const MARGIN_PIXELS = 16;

/** Of the face's luma, which is in 0–255. */
export interface LumaStatistics {
  /** The mean. */
  brightness: number;
  /** Two standard deviations above the mean. */
  highlight: number;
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
        BLUE_LUMA * alignedFace[at] +
        GREEN_LUMA * alignedFace[at + 1] +
        RED_LUMA * alignedFace[at + 2];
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
  const deviation = Math.sqrt(Math.max(0, lumaSquareSum / luma.length - brightness ** 2));
  return {
    brightness,
    highlight: brightness + 2 * deviation,
    sharpness: squareSum / count - (sum / count) ** 2,
  };
}
