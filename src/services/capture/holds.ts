import type { CaptureState, Hold } from './capture-state';

export function findHold(state: CaptureState, trackId: number | null): Hold | undefined {
  return state.holds.find(hold => hold.trackId === trackId);
}

/** Whether the operator has asked, since the hold was placed, for another capture. */
function isReleased(state: CaptureState, hold: Hold): boolean {
  return hold.sequence < Math.max(state.releaseSequence, state.special?.sequence ?? 0);
}

export function isHoldActive(state: CaptureState, hold: Hold): boolean {
  if (state.special && hold.sequence < state.special.sequence) return false;
  return state.nowMs < hold.untilMs || (hold.status !== 'retrying' && !isReleased(state, hold));
}

/** The hold that applies to the face in view, unless the pipeline has yet to see whose it is. */
export function findActiveHold(state: CaptureState): Hold | undefined {
  if (state.face?.status.phase === 'positioning') return undefined;
  const hold = findHold(state, state.face?.trackId ?? null);
  return hold && isHoldActive(state, hold) ? hold : undefined;
}

/** Replaces the track's hold. Its count of unrecognised captures carries over unless released. */
export function placeHold(
  state: CaptureState,
  fields: Pick<Hold, 'trackId' | 'status'> & Partial<Hold>,
): void {
  const previous = findHold(state, fields.trackId);
  const unrecognisedCount =
    previous && !isReleased(state, previous) ? previous.unrecognisedCount : 0;
  state.holds = state.holds.filter(hold => hold.trackId !== fields.trackId);
  state.holds.push({ sequence: state.sequence, untilMs: 0, unrecognisedCount, ...fields });
}

/** Lets everyone in view be captured again. */
export function releaseHolds(state: CaptureState): void {
  state.releaseSequence = ++state.sequence;
}

/** Ends a release, so that someone who lingers is not captured after the toggles have reset. */
export function restoreHolds(state: CaptureState): void {
  state.releaseSequence = 0;
}
