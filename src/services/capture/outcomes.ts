// What the kiosk does with a face that the pipeline has judged live or fake.
import { RECOMMENDED_RECOGNITION_THRESHOLD, meetsThreshold } from '@lintel/contract';
import {
  computeCosineSimilarity,
  computeMatchScore,
  type FakeOutcome,
  type LiveOutcome,
} from '@lintel/vision';
import { SECOND_MS } from '../time';
import type { CaptureState, Cooldown } from './capture-state';
import { placeHold } from './holds';

const MAX_CONSECUTIVE_FAKE_COUNT = 3;
const FAKE_PAUSE_MS = 5 * SECOND_MS;
/** Time to read a failure before the same track is checked again. */
export const RETRY_DELAY_MS = 2 * SECOND_MS;

/** A pipeline outcome without its pixels, with the id and threshold that its event would carry. */
export type LiveCapture = Omit<LiveOutcome, 'crop'> & { id: string; recognitionThreshold: number };
export type FakeCapture = FakeOutcome & { id: string };

export function rejectFake(state: CaptureState, { id, trackId }: FakeCapture): void {
  state.consecutiveFakeCount += 1;
  if (state.consecutiveFakeCount >= MAX_CONSECUTIVE_FAKE_COUNT) {
    state.consecutiveFakeCount = 0;
    state.fakePauseUntilMs = state.nowMs + FAKE_PAUSE_MS;
  }
  const untilMs = state.nowMs + RETRY_DELAY_MS;
  const recordedHold = state.holds.find(hold => hold.trackId === trackId && hold.recordedFace);
  // A recorded track was checked only because it is released, and must be held again afterwards.
  if (recordedHold) recordedHold.untilMs = untilMs;
  else placeHold(state, { trackId, status: 'retrying', untilMs });
  const { subjectType } = state;
  state.waitingResults.push({ id, trackId, subjectType, outcome: { kind: 'fake' } });
}

/** A wrong local match would drop someone's event, so a relaxed threshold does not apply to it. */
function isSameFace(capture: LiveCapture, embedding: number[]): boolean {
  return meetsThreshold(
    computeMatchScore(computeCosineSimilarity(capture.embedding, embedding), 1),
    Math.max(capture.recognitionThreshold, RECOMMENDED_RECOGNITION_THRESHOLD),
  );
}

function applyCooldown(state: CaptureState, capture: LiveCapture, cooldown: Cooldown): void {
  const { id, trackId } = capture;
  const { name, direction, subjectType } = cooldown;
  // The operator is correcting the direction: the hold stays released for when the cooldown ends.
  const isCorrection = state.direction !== 'auto' && state.direction !== direction;
  placeHold(state, {
    trackId,
    status: 'recorded',
    recordedFace: cooldown,
    ...(isCorrection && { sequence: 0, untilMs: cooldown.expiresAtMs }),
  });
  const outcome = { kind: 'already_recorded', name, direction } as const;
  state.waitingResults.push({ id, trackId, subjectType, outcome });
}

function startSubmission(state: CaptureState, capture: LiveCapture): void {
  const { id, trackId, embedding, livenessScore, recognitionThreshold } = capture;
  const { subjectType, direction, special } = state;
  placeHold(state, { trackId, status: 'submitting', submissionId: id });
  const fields = {
    id,
    subjectType,
    direction,
    livenessScore,
    recognitionThreshold,
    isSpecial: special !== null,
    specialReason: special?.reason,
    specialNote: special?.note || undefined,
  };
  state.submissions.push({ fields, trackId, embedding, isStored: false });
  state.special = null;
}

/** Submits the capture, unless this face was just recorded or is being recorded. */
export function acceptLive(state: CaptureState, capture: LiveCapture): void {
  state.consecutiveFakeCount = 0;
  if (state.special) return startSubmission(state, capture);

  const cooldown = state.cooldowns.find(
    ({ subjectType, embedding }) =>
      subjectType === state.subjectType && isSameFace(capture, embedding),
  );
  if (cooldown) return applyCooldown(state, capture, cooldown);

  const submission = state.submissions.find(
    ({ fields, embedding }) =>
      fields.subjectType === state.subjectType && isSameFace(capture, embedding),
  );
  if (!submission) return startSubmission(state, capture);
  const { trackId } = capture;
  submission.trackId = trackId;
  placeHold(state, { trackId, status: 'submitting', submissionId: submission.fields.id });
}
