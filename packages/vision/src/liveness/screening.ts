// A blurred or dark print never opens the capture gate, yet it should be called a fake.
import type { InferenceTask } from '../inference';
import { MIN_STABLE_FRAME_COUNT } from '../pipeline/gate';
import type { Observation } from '../pipeline/observation';
import { LIVENESS_CROPS, type LivenessSample, sampleLiveness } from './passive';
import { computeMeanLogit } from './score';

/** Stricter than for a good picture: darkened and blurred live faces stay above it. */
const POOR_PICTURE_FAKE_LOGIT = -9;
const SAMPLE_COUNT = 2 * LIVENESS_CROPS.length;

/** Adds to `samples` while a face of poor quality stays still. True when it is clearly a fake. */
export function* screenPoorPicture(
  samples: LivenessSample[],
  observation: Observation,
): InferenceTask<boolean> {
  'worklet';
  const { source, track, luma, hasMesh, defect } = observation;
  const isScreened =
    hasMesh &&
    defect !== null &&
    track.stableFrameCount >= MIN_STABLE_FRAME_COUNT &&
    observation.guidance !== 'move_closer';
  if (!isScreened || samples.length === SAMPLE_COUNT) samples.length = 0;
  if (!isScreened) return false;
  samples.push(yield* sampleLiveness(source, track.detection.boundingBox, luma, samples.length));
  return samples.length === SAMPLE_COUNT && computeMeanLogit(samples) < POOR_PICTURE_FAKE_LOGIT;
}
