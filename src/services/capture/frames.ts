// The kiosk's side of the exchange with the frame runtime.
import type { FrameAnalysis } from '@lintel/vision';
import { MINUTE_MS } from '../time';
import type { CaptureState } from './capture-state';
import { isHoldActive } from './holds';
import { acceptLive, rejectFake, type FakeCapture, type LiveCapture } from './outcomes';

const DIM_TIMEOUT_MS = 3 * MINUTE_MS;
/** Covers a restart of camera and models, and the check that follows it. */
const RESTART_COOLDOWN_MS = MINUTE_MS;

export interface FrameReport extends Pick<FrameAnalysis, 'controlSequence' | 'trackIds'> {
  face: CaptureState['face'];
  capture: LiveCapture | FakeCapture | null;
}

export function isCameraActive(state: CaptureState): boolean {
  return state.isKioskFocused && state.sheet === null;
}

export function isCaptureEnabled(state: CaptureState): boolean {
  return (
    isCameraActive(state) &&
    state.nowMs >= Math.max(state.suspendedUntilMs, state.fakePauseUntilMs) &&
    state.submissions.every(submission => submission.isStored)
  );
}

export function getExcludedTrackIds(state: CaptureState): number[] {
  return state.holds.filter(hold => isHoldActive(state, hold)).map(hold => hold.trackId);
}

export function isDimmed(state: CaptureState): boolean {
  const absenceMs = state.nowMs - (state.lastPresenceMs ?? state.nowMs);
  return isCameraActive(state) && absenceMs >= DIM_TIMEOUT_MS;
}

export function applyFrameReport(state: CaptureState, report: FrameReport): void {
  const { face, capture, trackIds } = report;
  state.isPipelineRunning = true;
  state.face = face;
  if (face) state.lastPresenceMs = state.nowMs;
  state.holds = state.holds.filter(hold => trackIds.includes(hold.trackId));
  if (!capture) return;

  const isCurrent =
    report.controlSequence === state.sequence &&
    isCaptureEnabled(state) &&
    !getExcludedTrackIds(state).includes(capture.trackId);
  // Also for a dropped outcome, since the pipeline waits for a new sequence number.
  state.sequence += 1;
  if (!isCurrent) return;
  if (capture.kind === 'live') acceptLive(state, capture);
  else rejectFake(state, capture);
}

/** A new pipeline numbers its tracks anew, so whoever was recorded is remembered by their face. */
export function forgetTracks(state: CaptureState): void {
  for (const { recordedFace } of state.holds) {
    const expiresAtMs = state.nowMs + RESTART_COOLDOWN_MS;
    if (recordedFace) state.cooldowns.push({ ...recordedFace, expiresAtMs });
  }
  state.submissions.forEach(submission => (submission.trackId = null));
  state.isPipelineRunning = false;
  state.holds = [];
  state.face = null;
  state.sequence += 1;
}
