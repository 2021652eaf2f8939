// One attempt: passive samples, then a challenge unless they are conclusive.
import type { InferenceTask } from '../inference';
import { isSameFace } from '../pipeline/identity';
import { getEmbedding, type Observation } from '../pipeline/observation';
import { computeCosineSimilarity } from '../recognition/embedding';
import { advanceChallenge, type Challenge, createChallenge } from './challenge';
import { computeLivenessLogit } from './passive';
import { CLEARLY_FAKE_LOGIT, computeLivenessScore } from './score';

/** Keeps the amber frame visible. */
const MIN_CHECK_DURATION_MS = 150;
const MIN_SAMPLE_COUNT = 4;
/** A turned head resembles its frontal view less than two frontal views do. */
const TURNED_FACE_SIMILARITY = 0.4;
/** A sample this far below the mean shows something other than what earned that mean. */
const MAX_LOGIT_DROP = 6;

export interface LivenessCheck {
  trackId: number;
  controlSequence: number;
  startedAtMs: number;
  /** The face with which the check began. */
  embedding: number[];
  /** Turns that are needed whatever the passive score. */
  requiredTurnCount: number;
  passedTurnCount: number;
  logits: number[];
  challenge: Challenge | null;
}

/** `interrupted`: the face is not the one with which the check began, so it starts again. */
export type CheckVerdict = 'pending' | 'live' | 'fake' | 'wrong_motion' | 'interrupted';

function getPassiveLogit({ logits }: LivenessCheck): number {
  'worklet';
  return logits.reduce((sum, logit) => sum + logit, 0) / logits.length;
}

export function getCheckScore(check: LivenessCheck): number {
  'worklet';
  return computeLivenessScore(getPassiveLogit(check), check.passedTurnCount > 0);
}

/** The current frame is the one that is sent, so it must show the face that passed. */
function* confirmFace(check: LivenessCheck, observation: Observation): InferenceTask<CheckVerdict> {
  'worklet';
  const hasDropped =
    check.logits[check.logits.length - 1] < getPassiveLogit(check) - MAX_LOGIT_DROP;
  if (hasDropped) return 'interrupted';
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
  const { pose, guidance } = observation;
  const progress = advanceChallenge(challenge, pose, guidance === null, nowMs);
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
  const { source, track, guidance, pose } = observation;
  if (guidance === null) {
    // Alternating with the mirror image averages out the model's asymmetry at no extra cost.
    const isMirrored = check.logits.length % 2 === 1;
    check.logits.push(yield* computeLivenessLogit(source, track.detection.boundingBox, isMirrored));
    const isDue =
      check.logits.length >= MIN_SAMPLE_COUNT && nowMs - check.startedAtMs >= MIN_CHECK_DURATION_MS;
    if (!isDue) return 'pending';
    if (!check.challenge && getPassiveLogit(check) < CLEARLY_FAKE_LOGIT) return 'fake';
    if (check.requiredTurnCount === 0 && getCheckScore(check) >= threshold) {
      return yield* confirmFace(check, observation);
    }
  }
  if (check.challenge)
    return yield* evaluateChallenge(check, check.challenge, observation, threshold, nowMs);
  check.challenge = createChallenge(pose, nowMs);
  return 'pending';
}
