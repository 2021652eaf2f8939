import {
  type ResolvedEvent,
  type TimelinePolicy,
  resolveTimeline,
} from '../attendance/resolve-timeline';

export type DeclineEffect =
  { kind: 'changes_event'; changedEvent: ResolvedEvent } | { kind: 'removes_check_out' };

/** What declining `eventId` would do to the other `shiftEvents`, which are in time order. */
export function predictDeclineEffect(
  eventId: string,
  shiftEvents: ResolvedEvent[],
  policy: TimelinePolicy,
): DeclineEffect | undefined {
  const index = shiftEvents.findIndex(({ id }) => id === eventId);
  const [event, ...laterEvents] = shiftEvents.slice(index);
  if (!event?.shiftId) return undefined;
  const precedingEvent = shiftEvents.slice(0, index).findLast(({ shiftId }) => shiftId);
  const changedEvent = resolveTimeline(laterEvents, policy, precedingEvent).find(
    ({ resolvedDirection, isDuplicate }, laterIndex) =>
      resolvedDirection !== laterEvents[laterIndex].resolvedDirection ||
      (!isDuplicate && laterEvents[laterIndex].isDuplicate),
  );
  if (changedEvent) return { kind: 'changes_event', changedEvent };
  const otherDirections = shiftEvents
    .filter(other => other !== event && other.shiftId === event.shiftId)
    .map(other => other.resolvedDirection);
  const isOnlyCheckOut = event.resolvedDirection === 'out' && !otherDirections.includes('out');
  return isOnlyCheckOut && otherDirections.includes('in')
    ? { kind: 'removes_check_out' }
    : undefined;
}
