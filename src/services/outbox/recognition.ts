import { meetsThreshold, type AttendanceReply } from '@lintel/contract';
import type { AttendanceEvent } from './records';

/** Copies `reply` into `event`. An identity is kept only if its score meets the event's threshold. */
export function applyAttendanceReply(
  event: AttendanceEvent,
  reply: AttendanceReply,
): AttendanceEvent {
  const isGuest = event.subjectType === 'guest';
  const personId = isGuest ? (reply.guestId ?? reply.matchedPersonId) : reply.matchedPersonId;
  const isMatch = personId != null && meetsThreshold(reply.matchScore, event.recognitionThreshold);
  // A duplicate's direction is that of the earlier event, whatever this one asked for.
  const isDirectionFromServer = event.direction === 'auto' || reply.isDuplicate;
  return {
    ...event,
    serverEventId: reply.serverEventId,
    serverTime: reply.serverTime,
    matchScore: reply.matchScore,
    ...(isMatch && { matchedPersonId: personId, matchedName: reply.matchedName }),
    ...(isGuest && { guestId: personId }),
    ...((isMatch || isGuest) && {
      resolvedDirection: isDirectionFromServer
        ? reply.resolvedDirection
        : (event.direction as 'in' | 'out'),
      isDuplicate: reply.isDuplicate,
    }),
  };
}
