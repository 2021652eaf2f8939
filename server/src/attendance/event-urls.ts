import type { DateRange } from '../local-time';
import { buildUrl } from '../office/urls';

export const EVENTS_URL = '/office/attendance/events';
export const MANUAL_ENTRY_URL = '/office/attendance/manual-entry';

export function getEventUrl(eventId: string): string {
  return `${EVENTS_URL}/${eventId}`;
}

export function getPersonEventsUrl(personId: string, range?: DateRange): string {
  return buildUrl(EVENTS_URL, { personId, ...range });
}
