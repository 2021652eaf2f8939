// The evidence that one frame gives, with no action by the attendee.
import { fitSquare, getCenter } from '../geometry';
import type { Rectangle } from '../image';
import type { InferenceTask } from '../inference';
import { interpolateKnots, type Knot } from '../math';
import { type ImageSource, sampleInput } from '../models/sampling';

/**
 * Consecutive frames take turns among these crops, which averages them at no extra cost. `scale`
 * is in face widths; the wider crop reaches the paper edge or bezel around a small picture.
 */
export const LIVENESS_CROPS = [
  { scale: 2.7, isMirrored: false },
  { scale: 4, isMirrored: true },
  { scale: 2.7, isMirrored: true },
  { scale: 4, isMirrored: false },
];

/**
 * The model takes contrast for a sign of life and so doubts softly lit and dark-skinned faces,
 * although recapturing a picture tends to raise contrast. This is the largest correction.
 */
const MAX_CONTRAST_CREDIT = 5;
/** By the face's contrast relative to the crop's brightness, which dimming a screen keeps. */
const CREDIT_BY_CONTRAST: Knot[] = [
  [0.15, 1],
  [0.3, 0],
];
/** By the face's share of the frame's short side: a picture held close hides its own edges. */
const CREDIT_BY_FACE_SIZE: Knot[] = [
  [0.42, 1],
  [0.55, 0],
];
/** In tensor elements; coprime to the row length and the channel count. */
const BRIGHTNESS_STRIDE = 37;

export interface LivenessSample {
  /** The model's log odds that the face is bona fide. */
  logit: number;
  /** To be added to `logit`; never negative. */
  credit: number;
}

function estimateBrightness(input: Float32Array): number {
  'worklet';
  let sum = 0;
  for (let index = 0; index < input.length; index += BRIGHTNESS_STRIDE) sum += input[index];
  return (sum * BRIGHTNESS_STRIDE) / input.length;
}

/** `faceContrast` is the standard deviation of the face's luma. */
export function* sampleLiveness(
  source: ImageSource,
  boundingBox: Rectangle,
  faceContrast: number,
  sampleIndex: number,
): InferenceTask<LivenessSample> {
  'worklet';
  const { image } = source;
  const { scale, isMirrored } = LIVENESS_CROPS[sampleIndex % LIVENESS_CROPS.length];
  const square = fitSquare(boundingBox, scale, image);
  const { x, y } = getCenter(square);
  const region = { centerX: x, centerY: y, side: square.width, rotationRadians: 0, isMirrored };
  const input = sampleInput(source, 'liveness', region);
  const creditFraction = Math.min(
    interpolateKnots(CREDIT_BY_CONTRAST, faceContrast / estimateBrightness(input)),
    interpolateKnots(CREDIT_BY_FACE_SIZE, boundingBox.width / Math.min(image.width, image.height)),
  );
  const [logits] = yield { model: 'liveness', input };
  return {
    logit: logits[0] - Math.log(Math.exp(logits[1]) + Math.exp(logits[2])),
    credit: MAX_CONTRAST_CREDIT * creditFraction,
  };
}
