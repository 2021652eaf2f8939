import { type EventRecord, getEvent } from '../attendance/event-queries';
import { updateTimeline } from '../attendance/update-timeline';
import type { Context } from '../context';
import { acquireTimelineLock } from '../database/locks';
import type { ChangeAction, Database } from '../database/schema';
import { RefusalError } from '../errors';
import { CHANGE_LABELS } from '../labels';
import type { EventVersion } from './event-version';

export interface Author {
  userEmail: string;
  comment?: string;
}

export interface EventChange {
  id: number;
  action: ChangeAction;
  comment: string | null;
  previousPersonName: string | null;
  personName: string | null;
  previousOccurredAt: Date;
  occurredAt: Date;
  userEmail: string;
  createdAt: Date;
}

type ChangedValues = Partial<Pick<EventRecord, 'personId' | 'occurredAt' | 'isVoid' | 'decision'>>;

/** Oldest first. */
export function listEventChanges(database: Database, eventId: string): Promise<EventChange[]> {
  return database
    .selectFrom('eventChanges as change')
    .leftJoin('people as previousPerson', 'previousPerson.id', 'change.previousPersonId')
    .leftJoin('people as person', 'person.id', 'change.personId')
    .selectAll('change')
    .select(['previousPerson.name as previousPersonName', 'person.name as personName'])
    .where('eventId', '=', eventId)
    .orderBy('change.id')
    .execute();
}

/** Refuses, naming the other reviewer, when the event has changed since `version`. */
export async function getUnchangedEvent(
  database: Database,
  { id, version }: EventVersion,
): Promise<EventRecord> {
  const event = await getEvent(database, id);
  const lastChange = event.version !== version && (await listEventChanges(database, id)).at(-1);
  if (!lastChange) return event;
  const subject = event.personName ? `The event of ${event.personName}` : 'This event';
  const action = CHANGE_LABELS[lastChange.action].toLowerCase();
  throw new RefusalError(
    `${subject} was already ${action} by ${lastChange.userEmail}, so your change was not saved.`,
  );
}

/**
 * The one way in which the back office changes an event: it records who, when and the previous
 * values, and resolves the affected timelines again. The caller holds the editing lock.
 */
export async function applyChange(
  context: Context,
  event: EventRecord,
  { action, ...values }: ChangedValues & { action: ChangeAction },
  { userEmail, comment }: Author,
): Promise<void> {
  const { database } = context;
  const { personId, occurredAt } = { ...event, ...values };
  const personIds = [...new Set([event.personId, personId])].filter(id => id !== null);
  for (const id of personIds) await acquireTimelineLock(database, id);
  await database
    .updateTable('events')
    .set({ ...values, version: event.version + 1 })
    .where('id', '=', event.id)
    .execute();
  await database
    .insertInto('eventChanges')
    .values({
      eventId: event.id,
      action,
      userEmail,
      comment: comment || null,
      previousPersonId: event.personId,
      personId,
      previousOccurredAt: event.occurredAt,
      occurredAt,
    })
    .execute();
  const changedAt = occurredAt < event.occurredAt ? occurredAt : event.occurredAt;
  for (const id of personIds) await updateTimeline(context, id, changedAt);
}
