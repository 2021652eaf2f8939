import type { EventRecord } from '../attendance/event-queries';
import type { ResolvedEvent } from '../attendance/resolve-timeline';
import { listShiftEvents } from '../attendance/shift-context';
import type { Context } from '../context';
import { type EventChange, listEventChanges } from './event-changes';

/** What a reviewer sees of an event. */
export interface EventDetails {
  event: EventRecord;
  shiftEvents: ResolvedEvent[];
  changes: EventChange[];
}

export async function loadEventDetails(
  context: Context,
  event: EventRecord,
): Promise<EventDetails> {
  return {
    event,
    shiftEvents: await listShiftEvents(context, event),
    changes: event.version > 0 ? await listEventChanges(context.database, event.id) : [],
  };
}
