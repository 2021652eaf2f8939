import { SECOND_MS } from '../time';
import type { EventFields } from '../outbox';
import type { CaptureState, SpecialRequest } from './capture-state';
import { suspendCapture } from './operator';
import { showNotice } from './overlay';

/** Time for the operator to step out of view. */
const START_DELAY_MS = 2 * SECOND_MS;
const SPECIAL_DURATION_MS = 60 * SECOND_MS;
/** Time to read the expiry notice before a normal capture can start. */
const EXPIRY_SUSPENSION_MS = 3 * SECOND_MS;

export function armSpecial(state: CaptureState, { reason, note }: SpecialRequest): void {
  suspendCapture(state, START_DELAY_MS);
  state.special = {
    reason,
    note,
    sequence: state.sequence,
    startsAtMs: state.nowMs + START_DELAY_MS,
    expiresAtMs: state.nowMs + SPECIAL_DURATION_MS,
  };
  state.repeatableSpecial = null;
  state.notice = null;
  state.sheet = null;
}

export function expireSpecial(state: CaptureState): void {
  if (!state.special || state.nowMs < state.special.expiresAtMs) return;
  state.special = null;
  suspendCapture(state, EXPIRY_SUSPENSION_MS);
  showNotice(state, { kind: 'special_expired' });
}

export function getSpecialRequest({
  specialReason,
  specialNote = '',
}: EventFields): SpecialRequest | null {
  return specialReason ? { reason: specialReason, note: specialNote } : null;
}

export function offerSpecialAgain(state: CaptureState, request: SpecialRequest): void {
  if (state.special) return;
  state.repeatableSpecial = { ...request, expiresAtMs: state.nowMs + SPECIAL_DURATION_MS };
}
