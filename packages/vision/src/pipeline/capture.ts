// Starts, cancels and concludes the liveness check of the selected face.
import { cropFace } from '../face/crop';
import type { InferenceTask } from '../inference';
import {
  advanceCheck,
  type CheckVerdict,
  getCheckScore,
  type LivenessCheck,
} from '../liveness/check';
import { computeLivenessScore } from '../liveness/score';
import { screenPoorPicture } from '../liveness/screening';
import {
  clearSuspicion,
  getRequiredTurnCount,
  suspectFace,
  suspectNextAttempt,
} from '../liveness/suspicion';
import { MIN_STABLE_FRAME_COUNT } from './gate';
import { identifyTrack } from './identity';
import { getEmbedding, type Observation } from './observation';
import type { FaceStatus, FakeOutcome, FrameAnalysis, PipelineControl } from './protocol';
import type { PipelineState } from './state';

const IDENTIFICATION_INTERVAL_MS = 200;
/** A recording can answer one prompt by chance, so a face that moved wrongly must answer more. */
const TURN_COUNT_AFTER_WRONG_MOTION = 2;
/** A failed challenge puts the score below every threshold, whatever the passive evidence. */
const MAX_FAKE_SCORE = 0.49;

interface CaptureStep {
  status: FaceStatus;
  outcome: FrameAnalysis['outcome'];
}

function isCaptureAllowed(
  state: PipelineState,
  trackId: number,
  control: PipelineControl,
): boolean {
  'worklet';
  return (
    control.isCaptureEnabled &&
    control.sequence !== state.completedSequence &&
    !control.excludedTrackIds.includes(trackId)
  );
}

function isGateOpen({ guidance, isIdentifiable, track }: Observation): boolean {
  'worklet';
  return (
    guidance === null &&
    isIdentifiable &&
    track.stableFrameCount >= MIN_STABLE_FRAME_COUNT &&
    !track.mismatchedEmbedding
  );
}

function isIdentificationDue(
  state: PipelineState,
  observation: Observation,
  control: PipelineControl,
): boolean {
  'worklet';
  const { track } = observation;
  if (!observation.isIdentifiable) return false;
  const isCheckStarting =
    !state.check && isGateOpen(observation) && isCaptureAllowed(state, track.id, control);
  if (isCheckStarting || track.mismatchedEmbedding) return true;
  // A newcomer takes two embeddings to split off. Timed like this, the second starts their check.
  if (track.unconfirmedSinceMs !== null)
    return track.stableFrameCount >= MIN_STABLE_FRAME_COUNT - 1;
  // A passive check embeds its first and last frames itself.
  if (state.check && !state.check.challenge) return false;
  // On a slow device, at most every second frame.
  return (
    state.nowMs - track.identifiedAtMs >=
    Math.max(IDENTIFICATION_INTERVAL_MS, 1.5 * state.frameIntervalMs)
  );
}

function canContinueCheck(
  check: LivenessCheck,
  observation: Observation,
  sequence: number,
): boolean {
  'worklet';
  const { track, hasMesh } = observation;
  if (check.trackId !== track.id || check.controlSequence !== sequence) return false;
  return check.challenge ? hasMesh && !track.mismatchedEmbedding : isGateOpen(observation);
}

function startCheck(
  state: PipelineState,
  observation: Observation,
  controlSequence: number,
): LivenessCheck | null {
  'worklet';
  // An embedding means that the track was identified in this very frame.
  const { embedding, track } = observation;
  if (!embedding || !isGateOpen(observation)) return null;
  return {
    trackId: track.id,
    controlSequence,
    startedAtMs: state.nowMs,
    embedding,
    requiredTurnCount: getRequiredTurnCount(state.suspicion, embedding, state.nowMs),
    passedTurnCount: 0,
    samples: [],
    challenge: null,
  };
}

function getCheckStatus({ challenge }: LivenessCheck): FaceStatus {
  'worklet';
  if (!challenge) return { phase: 'checking' };
  return { phase: 'challenge', side: challenge.side, hasTurned: challenge.turnedAtMs !== null };
}

function* concludeCheck(
  state: PipelineState,
  check: LivenessCheck,
  verdict: CheckVerdict,
  observation: Observation,
): InferenceTask<FrameAnalysis['outcome']> {
  'worklet';
  const { suspicion, nowMs } = state;
  const { trackId } = check;
  const livenessScore = getCheckScore(check);
  state.check = null;
  state.completedSequence = check.controlSequence;
  if (verdict === 'live') {
    clearSuspicion(suspicion, check.embedding);
    const embedding = yield* getEmbedding(observation);
    const crop = cropFace(observation.source.image, observation.track.detection.boundingBox);
    return { kind: 'live', trackId, livenessScore, embedding, crop };
  }
  const turnCount = verdict === 'wrong_motion' ? TURN_COUNT_AFTER_WRONG_MOTION : 1;
  suspectFace(suspicion, check.embedding, turnCount, nowMs);
  suspectNextAttempt(suspicion, nowMs);
  return { kind: 'fake', trackId, livenessScore: Math.min(livenessScore, MAX_FAKE_SCORE) };
}

function* refusePoorFake(
  state: PipelineState,
  observation: Observation,
  sequence: number,
): InferenceTask<FakeOutcome | null> {
  'worklet';
  const samples = state.screeningSamples;
  if (state.check || !(yield* screenPoorPicture(samples, observation))) return null;
  state.completedSequence = sequence;
  suspectNextAttempt(state.suspicion, state.nowMs);
  return {
    kind: 'fake',
    trackId: observation.track.id,
    livenessScore: computeLivenessScore(samples, false),
  };
}

/** A face that leaves a challenge unanswered gets it again, not a new passive attempt. */
export function cancelCheck(state: PipelineState): void {
  'worklet';
  if (state.check?.challenge) suspectFace(state.suspicion, state.check.embedding, 1, state.nowMs);
  state.check = null;
}

export function* advanceCapture(
  state: PipelineState,
  observation: Observation,
  control: PipelineControl,
): InferenceTask<CaptureStep> {
  'worklet';
  const { track, guidance } = observation;
  const positioningStep: CaptureStep = {
    status: { phase: 'positioning', guidance },
    outcome: null,
  };
  if (isIdentificationDue(state, observation, control)) {
    identifyTrack(state, track, yield* getEmbedding(observation));
  }
  if (!isCaptureAllowed(state, track.id, control)) {
    cancelCheck(state);
    // The exclusion may be meant for whoever stood here before.
    const isUnconfirmed = control.isCaptureEnabled && track.unconfirmedSinceMs !== null;
    return isUnconfirmed ? positioningStep : { status: { phase: 'tracking' }, outcome: null };
  }
  if (state.check && !canContinueCheck(state.check, observation, control.sequence))
    cancelCheck(state);
  const check = state.check ?? startCheck(state, observation, control.sequence);
  state.check = check;
  const refusal = yield* refusePoorFake(state, observation, control.sequence);
  if (refusal) return { status: { phase: 'checking' }, outcome: refusal };
  if (!check) return positioningStep;

  const verdict = yield* advanceCheck(check, observation, control.livenessThreshold, state.nowMs);
  if (verdict === 'interrupted') {
    cancelCheck(state);
    return positioningStep;
  }
  const outcome =
    verdict === 'pending' ? null : yield* concludeCheck(state, check, verdict, observation);
  return { status: getCheckStatus(check), outcome };
}
