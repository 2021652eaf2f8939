// The evidence that one frame gives, with no action by the attendee.
import { BLUE_LUMA, GREEN_LUMA, type LumaStatistics, RED_LUMA } from '../face/luma';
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
 * The model doubts a face that is darker than its surroundings, as a backlit or dark-skinned one
 * is, although most pictures show the opposite. This is the largest correction, in logits.
 */
const MAX_CREDIT = 5;
/**
 * By the face's highlights over the crop's mean brightness. Neither dimming a screen nor fading a
 * print takes that ratio below 1.
 */
const CREDIT_BY_HIGHLIGHT_RATIO: Knot[] = [
  [1, 1],
  [1.5, 0],
];
/** By the face's share of the frame's short side: a picture held close hides its own edges. */
const CREDIT_BY_FACE_SIZE: Knot[] = [
  [0.42, 1],
  [0.55, 0],
];
/** In pixels; coprime to the row length. */
const BRIGHTNESS_STRIDE = 13;

export interface LivenessSample {
  /** The model's log odds that the face is bona fide. */
  logit: number;
  /** To be added to `logit`; never negative. */
  credit: number;
}

function estimateBrightness(input: Float32Array): number {
  'worklet';
  let sum = 0;
  for (let at = 0; at < input.length; at += 3 * BRIGHTNESS_STRIDE) {
    sum += BLUE_LUMA * input[at] + GREEN_LUMA * input[at + 1] + RED_LUMA * input[at + 2];
  }
  return (3 * BRIGHTNESS_STRIDE * sum) / input.length;
}

export function* sampleLiveness(
  source: ImageSource,
  boundingBox: Rectangle,
  faceLuma: LumaStatistics,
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
    interpolateKnots(CREDIT_BY_HIGHLIGHT_RATIO, faceLuma.highlight / estimateBrightness(input)),
    interpolateKnots(CREDIT_BY_FACE_SIZE, boundingBox.width / Math.min(image.width, image.height)),
  );
  const [logits] = yield { model: 'liveness', input };
  return {
    logit: logits[0] - Math.log(Math.exp(logits[1]) + Math.exp(logits[2])),
    credit: MAX_CREDIT * creditFraction,
  };
}
