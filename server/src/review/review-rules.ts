import type { SubjectType } from '@lintel/contract';
import type { CorrectionAction, ReviewKind } from '../database/schema';

export const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** A capture older than this is taken to come from a clock that was reset. */
const MAX_CAPTURE_AGE_MS = 90 * 86_400_000;
/** A kiosk sends a live capture at once, and stops waiting for the reply after its timeout. */
const MAX_LIVE_SEND_DELAY_MS = 2000;
const KIOSK_TIMEOUT_MS = 5000;

export interface CaptureTimes {
  capturedAt: Date;
  sentAt: Date | null;
  receivedAt: Date;
}

interface Capture extends CaptureTimes {
  subjectType: SubjectType;
  isSpecial: boolean;
  personId: string | null;
}

interface Finding {
  kind: ReviewKind;
  candidateIds?: string[];
}

function isPlausibleCaptureTime(time: Date, receivedAt: Date): boolean {
  const ageMs = receivedAt.getTime() - time.getTime();
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_CAPTURE_AGE_MS;
}

function computeClockSkewMs({ sentAt, receivedAt }: CaptureTimes): number {
  return sentAt ? sentAt.getTime() - receivedAt.getTime() : 0;
}

function hasSuspectClock(times: CaptureTimes): boolean {
  return (
    Math.abs(computeClockSkewMs(times)) > MAX_CLOCK_SKEW_MS ||
    !isPlausibleCaptureTime(times.capturedAt, times.receivedAt)
  );
}

/** `capturedAt` on the server's clock, or the receipt time when that is implausible too. */
export function computeImpliedTime(times: CaptureTimes): Date {
  const impliedTime = new Date(times.capturedAt.getTime() - computeClockSkewMs(times));
  return isPlausibleCaptureTime(impliedTime, times.receivedAt) ? impliedTime : times.receivedAt;
}

function wasQueuedOffline({ capturedAt, sentAt, receivedAt }: CaptureTimes): boolean {
  return sentAt
    ? sentAt.getTime() - capturedAt.getTime() > MAX_LIVE_SEND_DELAY_MS
    : receivedAt.getTime() - capturedAt.getTime() > KIOSK_TIMEOUT_MS;
}

function findIdentityProblem(capture: Capture, employeeIds: string[]): ReviewKind | undefined {
  if (capture.subjectType === 'guest') {
    return employeeIds.length > 0 ? 'guest_matches_employee' : undefined;
  }
  if (capture.personId) return undefined;
  if (employeeIds.length > 1) return 'ambiguous_match';
  if (capture.isSpecial) return 'unmatched_special';
  return wasQueuedOffline(capture) ? 'unmatched_offline' : undefined;
}

/** Why an arriving capture needs review. `employeeIds` are the employees whom its face matches. */
export function listFindings(capture: Capture, employeeIds: string[]): Finding[] {
  const kind = findIdentityProblem(capture, employeeIds);
  const findings: Finding[] = kind ? [{ kind, candidateIds: employeeIds }] : [];
  return hasSuspectClock(capture) ? [...findings, { kind: 'suspect_clock' }] : findings;
}

/** Whether an item asks when the event happened. Every other item asks whose face it is. */
export function isAboutTime(kind: ReviewKind): boolean {
  return kind === 'suspect_clock' || kind === 'first_overnight_shift';
}

export function isSettledBy(kind: ReviewKind, action: CorrectionAction): boolean {
  return action === 'voided' || action === (isAboutTime(kind) ? 'retimed' : 'assigned');
}
