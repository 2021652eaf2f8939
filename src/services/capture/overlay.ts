import { SECOND_MS } from '../time';
import type { CaptureResult, CaptureState, Notice } from './capture-state';

const OVERLAY_DURATION_MS = 3 * SECOND_MS;
const MIN_OVERLAY_DURATION_MS = SECOND_MS;
const NOTICE_DURATION_MS = 6 * SECOND_MS;

export function showNotice(state: CaptureState, notice: Notice): void {
  state.notice = { ...notice, expiresAtMs: state.nowMs + NOTICE_DURATION_MS };
}

function isAnotherPersonInView(state: CaptureState, result: CaptureResult): boolean {
  return state.face !== null && state.face.trackId !== result.trackId;
}

/** Ends the overlay when its time is up, and presents the next waiting result. */
export function advanceOverlay(state: CaptureState): void {
  if (state.overlay) {
    const shownMs = state.nowMs - state.overlay.shownAtMs;
    if (shownMs < MIN_OVERLAY_DURATION_MS) return;
    // Whoever is asked to turn must attend to the arrow, not take this result for theirs and leave.
    const isChallenged = state.face?.status.phase === 'challenge';
    if (shownMs >= OVERLAY_DURATION_MS || isChallenged) state.overlay = null;
  }
  if (state.waitingResults.length === 0) return;
  const [result] = state.waitingResults.splice(0, 1);
  if (isAnotherPersonInView(state, result)) showNotice(state, { kind: 'late_result', result });
  else state.overlay = { result, shownAtMs: state.nowMs };
}
