// What follows once a submission is stored, and once its delivery has an outcome.
import { isQueued, type AttendanceEvent } from '../outbox';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { CaptureOutcome, CaptureState, Hold, Submission } from './capture-state';
import { restoreHolds } from './holds';
import { RETRY_DELAY_MS } from './outcomes';
import { armSpecial, getSpecialRequest, offerSpecialAgain } from './special';

const MAX_UNRECOGNISED_COUNT = 3;
const GUEST_EDIT_WINDOW_MS = 5 * MINUTE_MS;

export interface Settlement {
  id: string;
  outcome: CaptureOutcome;
  cooldownSec: number;
}

/** What a stored event's present state means for its attendee. */
export function getEventOutcome(event: AttendanceEvent): CaptureOutcome {
  if (event.status === 'rejected') {
    return { kind: isQueued(event) ? 'deferred' : 'rejected', message: event.errorMessage ?? '' };
  }
  if (event.serverTime === undefined) return { kind: 'saved_offline' };
  const isMatch = event.matchedPersonId != null;
  if (!isMatch && event.subjectType === 'employee') {
    return { kind: 'not_recognised', willRetry: false };
  }
  const attendee = { name: event.matchedName || null, direction: event.resolvedDirection ?? null };
  if (event.isDuplicate) return { kind: 'already_recorded', ...attendee };
  const matchScore = isMatch ? (event.matchScore ?? null) : null;
  return { kind: 'recorded', serverTime: event.serverTime, matchScore, ...attendee };
}

/** Whether the attendee can walk on: the event is recorded, or stored for delivery. */
export function isAccepted({ kind }: CaptureOutcome): boolean {
  return ['recorded', 'already_recorded', 'saved_offline', 'deferred'].includes(kind);
}

export function markSubmissionStored(state: CaptureState, id: string): void {
  const submission = state.submissions.find(({ fields }) => fields.id === id);
  if (!submission) return;
  submission.isStored = true;
  if (submission.fields.subjectType === 'guest') {
    state.subjectType = 'employee';
    state.editableGuest = { eventId: id, expiresAtMs: state.nowMs + GUEST_EDIT_WINDOW_MS };
    restoreHolds(state);
  }
}

function settleAccepted(
  state: CaptureState,
  { fields, embedding }: Submission,
  holds: Hold[],
  { outcome, cooldownSec }: Settlement,
): void {
  const isIdentified = 'name' in outcome;
  const { name, direction } = isIdentified ? outcome : { name: null, direction: null };
  const recordedFace = { subjectType: fields.subjectType, embedding, name, direction };
  holds.forEach(hold => Object.assign(hold, { status: 'recorded', recordedFace }));
  if (isIdentified && !fields.isSpecial) {
    state.cooldowns.push({ ...recordedFace, expiresAtMs: state.nowMs + cooldownSec * SECOND_MS });
  }
}

/** Returns whether the track will be checked again. */
function settleUnrecognised(state: CaptureState, submission: Submission, holds: Hold[]): boolean {
  const specialRequest = getSpecialRequest(submission.fields);
  if (specialRequest) offerSpecialAgain(state, specialRequest);
  holds.forEach(hold => (hold.unrecognisedCount += 1));
  // An automatic retry of a special capture would be recorded as a normal event.
  const willRetry =
    !specialRequest && holds.every(hold => hold.unrecognisedCount < MAX_UNRECOGNISED_COUNT);
  for (const hold of holds) {
    hold.status = willRetry ? 'retrying' : 'refused';
    hold.untilMs = state.nowMs + RETRY_DELAY_MS;
  }
  return willRetry;
}

export function settleSubmission(state: CaptureState, settlement: Settlement): void {
  const { id } = settlement;
  let { outcome } = settlement;
  const submissionIndex = state.submissions.findIndex(({ fields }) => fields.id === id);
  if (submissionIndex < 0) return;
  const [submission] = state.submissions.splice(submissionIndex, 1);
  const holds = state.holds.filter(hold => hold.submissionId === id);

  if (isAccepted(outcome)) {
    settleAccepted(state, submission, holds, settlement);
  } else if (outcome.kind === 'not_recognised') {
    outcome = { ...outcome, willRetry: settleUnrecognised(state, submission, holds) };
  } else {
    holds.forEach(hold => (hold.status = 'refused'));
  }

  // Only a stored event consumes the flag.
  const specialRequest = getSpecialRequest(submission.fields);
  if (specialRequest && !submission.isStored && !state.special) {
    armSpecial(state, specialRequest);
    holds.forEach(hold => (hold.sequence = state.sequence));
  }

  const { subjectType, specialReason } = submission.fields;
  state.waitingResults.push({
    id,
    trackId: submission.trackId,
    subjectType,
    specialReason,
    outcome,
  });
}
