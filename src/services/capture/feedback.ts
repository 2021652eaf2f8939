// What the face frame and the prompt tell the person in view.
import type { FaceStatus } from '@lintel/vision';
import type { CaptureState, Hold, Prompt } from './capture-state';
import { findActiveHold } from './holds';

/** A prompt stays until it has been out of date for this long, so that it does not flicker. */
const PROMPT_DEBOUNCE_MS = 500;

/** The head turn is timed, and null uncovers a result, so these show and end at once. */
const IMMEDIATE_PROMPTS: (Prompt | null)[] = ['turn_left', 'turn_right', 'turn_back', null];

export type FrameState = 'searching' | 'checking' | 'accepted' | 'rejected';

interface Feedback {
  frameState: FrameState;
  prompt: Prompt;
}

const HOLD_FEEDBACK: Record<Hold['status'], Feedback> = {
  submitting: { frameState: 'checking', prompt: 'recording' },
  recorded: { frameState: 'accepted', prompt: 'already_recorded' },
  retrying: { frameState: 'rejected', prompt: 'look_at_screen' },
  refused: { frameState: 'rejected', prompt: 'ask_reception' },
};

export function getStatusFeedback(status: FaceStatus): Feedback {
  switch (status.phase) {
    case 'tracking':
      return { frameState: 'searching', prompt: 'wait' };
    case 'positioning':
      return { frameState: 'searching', prompt: status.guidance ?? 'hold_still' };
    case 'checking':
      return { frameState: 'checking', prompt: 'hold_still' };
    case 'challenge':
      return {
        frameState: 'checking',
        prompt: status.hasTurned ? 'turn_back' : `turn_${status.side}`,
      };
  }
}

function getFeedback(state: CaptureState): Feedback {
  if (!state.face) return { frameState: 'searching', prompt: 'idle' };
  const hold = findActiveHold(state);
  return hold ? HOLD_FEEDBACK[hold.status] : getStatusFeedback(state.face.status);
}

export function getFrameState(state: CaptureState): FrameState {
  return getFeedback(state).frameState;
}

/** Who "Already recorded" refers to, so that a look-alike who inherits the track can tell. */
export function getRecordedName(state: CaptureState): string | null {
  return (state.prompt === 'already_recorded' && findActiveHold(state)?.recordedFace?.name) || null;
}

function getTargetPrompt(state: CaptureState): Prompt | null {
  const { face, overlay, waitingResults } = state;
  if (state.nowMs < state.fakePauseUntilMs) return 'fake_pause';
  const hasResult = face
    ? face.status.phase !== 'challenge' &&
      [overlay?.result, ...waitingResults].some(result => result?.trackId === face.trackId)
    : overlay !== null;
  return hasResult ? null : getFeedback(state).prompt;
}

export function advancePrompt(state: CaptureState): void {
  const target = getTargetPrompt(state);
  const isImmediate =
    IMMEDIATE_PROMPTS.includes(target) ||
    IMMEDIATE_PROMPTS.includes(state.prompt) ||
    // The next person must never read this as being about them.
    state.prompt === 'already_recorded';
  const isDue = state.nowMs - state.promptConfirmedAtMs >= PROMPT_DEBOUNCE_MS;
  if (target === state.prompt || isImmediate || isDue) {
    state.prompt = target;
    state.promptConfirmedAtMs = state.nowMs;
  }
}
