// Touches, toggles and sheets, and their return to rest.
import { MINUTE_MS, SECOND_MS } from '../time';
import type { CaptureState } from './capture-state';
import { restoreHolds } from './holds';

export const ADMIN_PRESS_DURATION_MS = 3 * SECOND_MS;
const TOUCH_SUSPENSION_MS = 2 * SECOND_MS;
const DIRECTION_IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const GUEST_IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const SHEET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const ADMIN_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Cancels the check in progress and starts none for `durationMs`. */
export function suspendCapture(state: CaptureState, durationMs: number): void {
  state.sequence += 1;
  state.suspendedUntilMs = Math.max(state.suspendedUntilMs, state.nowMs + durationMs);
}

export function registerTouch(state: CaptureState): void {
  state.lastTouchMs = state.nowMs;
  state.lastPresenceMs = state.nowMs;
  suspendCapture(state, TOUCH_SUSPENSION_MS);
}

/** The long press outlasts a touch's suspension, and must not record the administrator. */
export function registerClockPress(state: CaptureState): void {
  suspendCapture(state, ADMIN_PRESS_DURATION_MS + SECOND_MS);
}

export function resetIdleControls(state: CaptureState): void {
  const idleMs = state.nowMs - state.lastTouchMs;
  const { direction, subjectType, releaseSequence } = state;
  if (idleMs >= DIRECTION_IDLE_TIMEOUT_MS) {
    state.direction = 'auto';
    restoreHolds(state);
  }
  if (idleMs >= GUEST_IDLE_TIMEOUT_MS) state.subjectType = 'employee';
  if (idleMs >= SHEET_IDLE_TIMEOUT_MS) state.sheet = null;
  const hasChanged =
    direction !== state.direction ||
    subjectType !== state.subjectType ||
    releaseSequence !== state.releaseSequence;
  if (hasChanged) state.sequence += 1;
}

export function hasAdminTimedOut(state: CaptureState): boolean {
  return !state.isKioskFocused && state.nowMs - state.lastTouchMs >= ADMIN_IDLE_TIMEOUT_MS;
}
