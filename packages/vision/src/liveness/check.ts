// One attempt: passive samples, then a challenge unless they are conclusive.
import { MIN_MESH_PRESENCE } from '../face/quality';
import type { InferenceTask } from '../inference';
import { isSameFace } from '../pipeline/identity';
import { getEmbedding, type Observation } from '../pipeline/observation';
import { computeCosineSimilarity } from '../recognition/embedding';
import { advanceChallenge, type Challenge, createChallenge } from './challenge';
import { LIVENESS_CROPS, type LivenessSample, sampleLiveness } from './passive';
import { computeLivenessScore, isClearlyFake, isLastSampleOutlier } from './score';

/** Keeps the amber frame visible. */
const MIN_CHECK_DURATION_MS = 150;
/** A turned head resembles its frontal view less than two frontal views do. */
const TURNED_FACE_SIMILARITY = 0.4;

export interface LivenessCheck {
  trackId: number;
  controlSequence: number;
  startedAtMs: number;
  /** The face with which the check began. */
  embedding: number[];
  /** Turns that are needed whatever the passive score. */
  requiredTurnCount: number;
  passedTurnCount: number;
  samples: LivenessSample[];
  challenge: Challenge | null;
}

/** `interrupted`: the face is not the one with which the check began, so it starts again. */
export type CheckVerdict = 'pending' | 'live' | 'fake' | 'wrong_motion' | 'interrupted';

export function getCheckScore(check: LivenessCheck): number {
  'worklet';
  return computeLivenessScore(check.samples, check.passedTurnCount > 0);
}

/** The current frame is the one that is sent, so it must show the face that passed. */
function* confirmFace(check: LivenessCheck, observation: Observation): InferenceTask<CheckVerdict> {
  'worklet';
  if (isLastSampleOutlier(check.samples)) return 'interrupted';
  return isSameFace(check.embedding, yield* getEmbedding(observation)) ? 'live' : 'interrupted';
}

function* evaluateChallenge(
  check: LivenessCheck,
  challenge: Challenge,
  observation: Observation,
  threshold: number,
  nowMs: number,
): InferenceTask<CheckVerdict> {
  'worklet';
  const { pose, presence, guidance } = observation;
  const frame = { pose, isPoseCertain: presence >= MIN_MESH_PRESENCE, isCapturable: !guidance };
  const progress = advanceChallenge(challenge, frame, nowMs);
  if (progress === 'turned') {
    const similarity = computeCosineSimilarity(check.embedding, yield* getEmbedding(observation));
    return similarity >= TURNED_FACE_SIMILARITY ? 'pending' : 'interrupted';
  }
  if (progress !== 'passed') return progress === 'timed_out' ? 'fake' : progress;

  check.passedTurnCount++;
  if (check.passedTurnCount < check.requiredTurnCount) {
    check.challenge = createChallenge(pose, nowMs);
    return 'pending';
  }
  return getCheckScore(check) >= threshold ? yield* confirmFace(check, observation) : 'fake';
}

export function* advanceCheck(
  check: LivenessCheck,
  observation: Observation,
  threshold: number,
  nowMs: number,
): InferenceTask<CheckVerdict> {
  'worklet';
  const { source, track, guidance, pose, luma } = observation;
  const { samples } = check;
  if (guidance === null) {
    const { boundingBox } = track.detection;
    const isDue = nowMs - check.startedAtMs >= MIN_CHECK_DURATION_MS;
    // A slow device has had fewer frames than there are crops, so this frame gives the rest.
    do samples.push(yield* sampleLiveness(source, boundingBox, luma, samples.length));
    while (isDue && samples.length < LIVENESS_CROPS.length);
    if (!isDue) return 'pending';
    if (!check.challenge && isClearlyFake(samples)) return 'fake';
    if (check.requiredTurnCount === 0 && getCheckScore(check) >= threshold) {
      return yield* confirmFace(check, observation);
    }
  }
  if (check.challenge)
    return yield* evaluateChallenge(check, check.challenge, observation, threshold, nowMs);
  check.challenge = createChallenge(pose, nowMs);
  return 'pending';
}
