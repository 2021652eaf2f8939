import type { Context } from '../context';
import { isInRange } from '../database/expressions';
import { toLocalDate } from '../local-time';
import type { EventRecord } from './event-queries';
import { MAX_MANUAL_ENTRY_SHIFT_MS, type ResolvedEvent } from './resolve-timeline';
import { selectTimeline } from './update-timeline';

/**
 * The person's events on the day of `event`, and the rest of every shift that touches that day, in
 * time order. A declined or void event has no shift, so the day is what finds its neighbours.
 */
export async function listShiftEvents(
  { database, settings }: Context,
  { personId, occurredAt }: EventRecord,
): Promise<ResolvedEvent[]> {
  if (!personId) return [];
  const start = new Date(occurredAt.getTime() - 2 * MAX_MANUAL_ENTRY_SHIFT_MS);
  const end = new Date(occurredAt.getTime() + 2 * MAX_MANUAL_ENTRY_SHIFT_MS);
  const events = await selectTimeline(database, personId)
    .where(isInRange('occurredAt', { start, end }))
    .orderBy('occurredAt')
    .orderBy('id')
    .execute();
  const date = toLocalDate(occurredAt, settings.timeZone);
  const getGroupId = (event: ResolvedEvent): string => event.shiftId ?? event.id;
  const groupIds = events
    .filter(event => toLocalDate(event.occurredAt, settings.timeZone) === date)
    .map(getGroupId);
  return events.filter(event => groupIds.includes(getGroupId(event)));
}
