import type { Direction, ResolvedDirection, SpecialReason, SubjectType } from '@lintel/contract';
import type { FaceStatus, Guidance } from '@lintel/vision';
import type { EventFields } from '../outbox';

export type SheetName = 'special' | 'guest_edit' | 'report';

export interface SpecialRequest {
  reason: SpecialReason;
  note: string;
}

export interface ArmedSpecial extends SpecialRequest {
  /** Holds placed before this sequence number do not apply while it is armed. */
  sequence: number;
  startsAtMs: number;
  expiresAtMs: number;
}

export interface Attendee {
  /** Null for a guest with no name yet, and while the event is offline. */
  name: string | null;
  direction: ResolvedDirection | null;
}

export type CaptureOutcome =
  | ({ kind: 'recorded'; serverTime: string; matchScore: number | null } & Attendee)
  | ({ kind: 'already_recorded' } & Attendee)
  /** `deferred`: the server refused the connection, and the event will be sent again. */
  | { kind: 'rejected' | 'deferred'; message: string }
  | { kind: 'not_recognised'; willRetry: boolean }
  | { kind: 'saved_offline' | 'fake' | 'outbox_full' | 'storage_failed' };

export interface CaptureResult {
  /** The event's id, for a capture that was stored. */
  id: string;
  /** Null when the pipeline has restarted since the capture. */
  trackId: number | null;
  subjectType: SubjectType;
  specialReason?: SpecialReason;
  outcome: CaptureOutcome;
}

/** A live capture between its acceptance and its result. */
export interface Submission {
  fields: EventFields;
  trackId: number | null;
  embedding: number[];
  isStored: boolean;
}

export interface RecordedFace extends Attendee {
  subjectType: SubjectType;
  embedding: number[];
}

export interface Cooldown extends RecordedFace {
  expiresAtMs: number;
}

/** Keeps a track from being captured again. */
export interface Hold {
  trackId: number;
  sequence: number;
  status: 'submitting' | 'recorded' | 'retrying' | 'refused';
  /** Until then the hold applies even when released. A `retrying` hold ends then. */
  untilMs: number;
  unrecognisedCount: number;
  recordedFace?: RecordedFace;
  submissionId?: string;
}

export type Prompt =
  | Guidance
  | 'idle'
  | 'turn_left'
  | 'turn_right'
  | 'turn_back'
  | 'recording'
  | 'already_recorded'
  | 'ask_reception'
  | 'wait'
  | 'fake_pause';

export type Notice =
  | { kind: 'special_expired' | 'report_submitted' | 'guest_saved' }
  /** A result that arrived after another person had stepped up. */
  | { kind: 'late_result'; result: CaptureResult };

/** All times are on the monotonic clock. None of this state survives a restart. */
export interface CaptureState {
  nowMs: number;
  /** See `PipelineControl.sequence`. */
  sequence: number;
  /** Holds placed before this sequence number are released. */
  releaseSequence: number;
  subjectType: SubjectType;
  direction: Direction;
  isKioskFocused: boolean;
  sheet: SheetName | null;
  lastTouchMs: number;
  /** Null until the first face or touch. */
  lastPresenceMs: number | null;
  suspendedUntilMs: number;
  consecutiveFakeCount: number;
  fakePauseUntilMs: number;
  special: ArmedSpecial | null;
  /** A special capture that matched nobody, which one tap arms again. */
  repeatableSpecial: (SpecialRequest & { expiresAtMs: number }) | null;
  editableGuest: { eventId: string; expiresAtMs: number } | null;
  /** True from a pipeline's first frame until it stops. */
  isPipelineRunning: boolean;
  face: { trackId: number; status: FaceStatus } | null;
  holds: Hold[];
  cooldowns: Cooldown[];
  submissions: Submission[];
  overlay: { result: CaptureResult; shownAtMs: number } | null;
  waitingResults: CaptureResult[];
  notice: (Notice & { expiresAtMs: number }) | null;
  prompt: Prompt | null;
  promptConfirmedAtMs: number;
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  nowMs: 0,
  sequence: 1,
  releaseSequence: 0,
  subjectType: 'employee',
  direction: 'auto',
  isKioskFocused: true,
  sheet: null,
  lastTouchMs: 0,
  lastPresenceMs: null,
  suspendedUntilMs: 0,
  consecutiveFakeCount: 0,
  fakePauseUntilMs: 0,
  special: null,
  repeatableSpecial: null,
  editableGuest: null,
  isPipelineRunning: false,
  face: null,
  holds: [],
  cooldowns: [],
  submissions: [],
  overlay: null,
  waitingResults: [],
  notice: null,
  prompt: 'idle',
  promptConfirmedAtMs: 0,
};
