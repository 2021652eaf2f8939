import type { Direction, SubjectType } from '@lintel/contract';
import { createNextState } from '@reduxjs/toolkit';
import type { CaptureState, Notice, SheetName, SpecialRequest } from './capture-state';
import { advancePrompt } from './feedback';
import { applyFrameReport, forgetTracks, type FrameReport } from './frames';
import { releaseHolds } from './holds';
import { registerClockPress, registerTouch, resetIdleControls } from './operator';
import { advanceOverlay, showNotice } from './overlay';
import { armSpecial, expireSpecial } from './special';
import { markSubmissionStored, settleSubmission, type Settlement } from './submissions';

/** Each of these is also a touch. */
type OperatorEvent =
  | { type: 'touched' | 'clock_pressed' | 'special_cancelled' | 'kiosk_left' | 'kiosk_resumed' }
  | { type: 'subject_selected'; subjectType: SubjectType }
  | { type: 'direction_selected'; direction: Direction }
  | { type: 'sheet_opened'; sheet: SheetName }
  | { type: 'sheet_closed'; notice?: Notice }
  | { type: 'special_armed'; request: SpecialRequest };

export type CaptureEvent =
  | OperatorEvent
  | { type: 'time_passed' }
  | { type: 'pipeline_stopped' }
  | { type: 'frame_analysed'; report: FrameReport }
  | { type: 'submission_stored'; id: string }
  | { type: 'submission_settled'; settlement: Settlement };

function applyOperatorEvent(state: CaptureState, event: OperatorEvent): void {
  registerTouch(state);
  switch (event.type) {
    case 'clock_pressed':
      return registerClockPress(state);
    case 'subject_selected':
      state.subjectType = event.subjectType;
      return releaseHolds(state);
    case 'direction_selected':
      state.direction = event.direction;
      return releaseHolds(state);
    case 'sheet_opened':
      state.sheet = event.sheet;
      return;
    case 'sheet_closed':
      state.sheet = null;
      return event.notice && showNotice(state, event.notice);
    case 'special_armed':
      return armSpecial(state, event.request);
    case 'special_cancelled':
      state.special = null;
      state.repeatableSpecial = null;
      return;
    case 'kiosk_left':
      state.isKioskFocused = false;
      return;
    case 'kiosk_resumed':
      state.isKioskFocused = true;
      return releaseHolds(state);
  }
}

function applyEvent(state: CaptureState, event: CaptureEvent): void {
  switch (event.type) {
    case 'time_passed':
      return;
    case 'pipeline_stopped':
      return forgetTracks(state);
    case 'frame_analysed':
      return applyFrameReport(state, event.report);
    case 'submission_stored':
      return markSubmissionStored(state, event.id);
    case 'submission_settled':
      return settleSubmission(state, event.settlement);
    default:
      return applyOperatorEvent(state, event);
  }
}

function advanceClock(state: CaptureState, nowMs: number): void {
  const hasExpired = (item: { expiresAtMs: number } | null): boolean =>
    item !== null && item.expiresAtMs <= nowMs;
  state.nowMs = nowMs;
  state.lastPresenceMs ??= nowMs;
  state.cooldowns = state.cooldowns.filter(cooldown => !hasExpired(cooldown));
  if (hasExpired(state.notice)) state.notice = null;
  if (hasExpired(state.repeatableSpecial)) state.repeatableSpecial = null;
  // An edit that began in time may finish, so that typed text is not lost.
  if (hasExpired(state.editableGuest) && state.sheet !== 'guest_edit') state.editableGuest = null;
  expireSpecial(state);
  resetIdleControls(state);
}

/** The kiosk's rules as a pure function. `nowMs` is the monotonic time of `event`. */
export function reduceCapture(
  state: CaptureState,
  event: CaptureEvent,
  nowMs: number,
): CaptureState {
  return createNextState(state, draft => {
    advanceClock(draft, nowMs);
    applyEvent(draft, event);
    advanceOverlay(draft);
    advancePrompt(draft);
  });
}
