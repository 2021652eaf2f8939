import { fitSquare, getCenter } from '../geometry';
import type { Rectangle } from '../image';
import type { InferenceTask } from '../inference';
import { type ImageSource, sampleInput } from '../models/sampling';

/** The model looks at the face's surroundings too, where paper edges and bezels are. */
const CONTEXT_SCALE = 2.7;

/** The model's log odds that the face is bona fide, from one frame. */
export function* computeLivenessLogit(
  source: ImageSource,
  boundingBox: Rectangle,
  isMirrored: boolean,
): InferenceTask<number> {
  'worklet';
  const square = fitSquare(boundingBox, CONTEXT_SCALE, source.image);
  const { x, y } = getCenter(square);
  const region = { centerX: x, centerY: y, side: square.width, rotationRadians: 0, isMirrored };
  const [logits] = yield { model: 'liveness', input: sampleInput(source, 'liveness', region) };
  return logits[0] - Math.log(Math.exp(logits[1]) + Math.exp(logits[2]));
}
