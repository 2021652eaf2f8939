import type { Direction, ResolvedDirection } from '@lintel/contract';
import { DateTime } from 'luxon';

const HOUR_MS = 3_600_000;
const DAY_BOUNDARY_HOUR = 4;
const MAX_OVERNIGHT_SHIFT_MS = 13 * HOUR_MS;
export const MAX_SHIFT_MS = 16 * HOUR_MS;
export const MAX_MANUAL_ENTRY_SHIFT_MS = 24 * HOUR_MS;

export interface TimelinePolicy {
  timeZone: string;
  minEventIntervalSec: number;
}

interface TimelineEvent {
  id: string;
  occurredAt: Date;
  direction: Direction;
  isSpecial: boolean;
  isManualEntry: boolean;
  /** Void or declined. */
  isExcluded: boolean;
}

export interface Resolution {
  /** For a duplicate, the direction that stands. */
  resolvedDirection: ResolvedDirection | null;
  isDuplicate: boolean;
  /** The id of the shift's first event. Null for an event that does not count. */
  shiftId: string | null;
  endsOvernightShift: boolean;
}

export type ResolvedEvent = TimelineEvent & Resolution;

const DEFAULTS = { isDuplicate: false, shiftId: null, endsOvernightShift: false };

function crossesDayBoundary(start: Date, end: Date, timeZone: string): boolean {
  const localStart = DateTime.fromJSDate(start, { zone: timeZone });
  const day = localStart.hour < DAY_BOUNDARY_HOUR ? localStart : localStart.plus({ days: 1 });
  const boundary = day.set({ hour: DAY_BOUNDARY_HOUR, minute: 0, second: 0, millisecond: 0 });
  return boundary.toMillis() <= end.getTime();
}

/** Whether a person who checked in at `checkedInAt` is still taken to be in at `time`. */
export function isShiftOpen(checkedInAt: Date, time: Date, timeZone: string): boolean {
  const elapsedMs = time.getTime() - checkedInAt.getTime();
  if (elapsedMs < MAX_OVERNIGHT_SHIFT_MS) return true;
  return elapsedMs < MAX_SHIFT_MS && !crossesDayBoundary(checkedInAt, time, timeZone);
}

function closesShift(event: TimelineEvent, checkedInAt: Date, timeZone: string): boolean {
  if (event.direction === 'auto') return isShiftOpen(checkedInAt, event.occurredAt, timeZone);
  const maxShiftMs = event.isManualEntry ? MAX_MANUAL_ENTRY_SHIFT_MS : MAX_SHIFT_MS;
  return (
    event.direction === 'out' && event.occurredAt.getTime() - checkedInAt.getTime() <= maxShiftMs
  );
}

function startShift(event: TimelineEvent): Resolution {
  const resolvedDirection = event.direction === 'out' ? 'out' : 'in';
  return { ...DEFAULTS, resolvedDirection, shiftId: event.id };
}

function resolveEvent(
  event: TimelineEvent,
  lastCounted: ResolvedEvent | undefined,
  { timeZone, minEventIntervalSec }: TimelinePolicy,
): Resolution {
  const { direction, occurredAt } = event;
  if (event.isExcluded) {
    return { ...DEFAULTS, resolvedDirection: direction === 'auto' ? null : direction };
  }
  if (!lastCounted) return startShift(event);

  const { resolvedDirection, shiftId } = lastCounted;
  const elapsedMs = occurredAt.getTime() - lastCounted.occurredAt.getTime();
  const isRepeat = direction === 'auto' || direction === resolvedDirection;
  if (isRepeat && elapsedMs < minEventIntervalSec * 1000) {
    return event.isSpecial
      ? { ...DEFAULTS, resolvedDirection, shiftId }
      : { ...DEFAULTS, resolvedDirection, isDuplicate: true };
  }
  if (resolvedDirection === 'in' && closesShift(event, lastCounted.occurredAt, timeZone)) {
    const endsOvernightShift = crossesDayBoundary(lastCounted.occurredAt, occurredAt, timeZone);
    return { resolvedDirection: 'out', isDuplicate: false, shiftId, endsOvernightShift };
  }
  return startShift(event);
}

function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return (
    first.occurredAt.getTime() - second.occurredAt.getTime() || (first.id < second.id ? -1 : 1)
  );
}

/**
 * Derives the duplicates, directions and shifts of one person's `events`, given in any order, and
 * returns them in time order. `precedingEvent` is the last counted event before them.
 */
export function resolveTimeline(
  events: TimelineEvent[],
  policy: TimelinePolicy,
  precedingEvent?: ResolvedEvent,
): ResolvedEvent[] {
  let lastCounted = precedingEvent;
  return events.toSorted(compareEvents).map(event => {
    const resolvedEvent = { ...event, ...resolveEvent(event, lastCounted, policy) };
    if (resolvedEvent.shiftId) lastCounted = resolvedEvent;
    return resolvedEvent;
  });
}
