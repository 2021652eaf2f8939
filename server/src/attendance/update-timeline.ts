import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { CHECKED_OUT_AT } from '../database/expressions';
import type { Database, Tables } from '../database/schema';
import { updateOvernightReview } from '../review/review-items';
import { type Resolution, type ResolvedEvent, resolveTimeline } from './resolve-timeline';

const RESOLUTION_COLUMNS = [
  'resolvedDirection',
  'isDuplicate',
  'shiftId',
  'endsOvernightShift',
] as const satisfies (keyof Resolution)[];

export function selectTimeline(
  database: Database,
  personId: string,
): SelectQueryBuilder<Tables, 'events', ResolvedEvent> {
  return database
    .selectFrom('events')
    .select(['id', 'occurredAt', 'direction', 'isSpecial', ...RESOLUTION_COLUMNS])
    .select(sql<boolean>`kiosk_id is null`.as('isManualEntry'))
    .select(sql<boolean>`status in ('void', 'declined')`.as('isExcluded'))
    .where('personId', '=', personId);
}

/** The person's events from `changedAt` on, and the last counted one before it. */
function loadTimeline(
  database: Database,
  personId: string,
  changedAt: Date,
): Promise<ResolvedEvent[]> {
  const events = selectTimeline(database, personId);
  const precedingEvent = events
    .where('occurredAt', '<', changedAt)
    .where('status', '=', 'counted')
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1);
  return events
    .where('occurredAt', '>=', changedAt)
    .unionAll(({ parens }) => parens(precedingEvent))
    .execute();
}

/** The list of ids tells the planner how few rows change, so that it uses the primary key. */
async function saveResolutions(
  database: Database,
  storedEvents: ResolvedEvent[],
  resolvedEvents: ResolvedEvent[],
): Promise<void> {
  const storedEventsById = new Map(storedEvents.map(event => [event.id, event]));
  const changedEvents = resolvedEvents.filter(event =>
    RESOLUTION_COLUMNS.some(column => event[column] !== storedEventsById.get(event.id)?.[column]),
  );
  await sql`
    update events set
      resolved_direction = "resolvedDirection", is_duplicate = "isDuplicate",
      shift_id = "shiftId", ends_overnight_shift = "endsOvernightShift"
    from json_to_recordset(${JSON.stringify(changedEvents)}) as changed (
      id uuid, "resolvedDirection" text, "isDuplicate" boolean,
      "shiftId" uuid, "endsOvernightShift" boolean
    )
    where events.id = changed.id and events.id = any (${changedEvents.map(({ id }) => id)})
  `.execute(database);
}

/** The mark is stored so that finding a year's incomplete shifts need not examine every shift. */
async function markUnpairedShifts(database: Database, shiftIds: string[]): Promise<void> {
  await sql`
    update events set is_unpaired = not is_unpaired
    where id = any (${shiftIds}) and is_unpaired <> (
      shift_id is not distinct from id and (resolved_direction = 'out' or ${CHECKED_OUT_AT} is null)
    )
  `.execute(database);
}

/**
 * Resolves the person's events again from `changedAt` on, stores what differs, and returns them.
 * The caller holds the person's timeline lock.
 */
export async function updateTimeline(
  { database, settings }: Context,
  personId: string,
  changedAt: Date,
): Promise<ResolvedEvent[]> {
  const storedEvents = await loadTimeline(database, personId, changedAt);
  const resolvedEvents = resolveTimeline(
    storedEvents.filter(event => event.occurredAt >= changedAt),
    settings,
    storedEvents.find(event => event.occurredAt < changedAt),
  );
  await saveResolutions(database, storedEvents, resolvedEvents);
  const oldAndNewEvents = [...storedEvents, ...resolvedEvents];
  await markUnpairedShifts(
    database,
    oldAndNewEvents.flatMap(event => event.shiftId ?? []),
  );
  if (oldAndNewEvents.some(event => event.endsOvernightShift)) {
    await updateOvernightReview(database, personId);
  }
  return resolvedEvents;
}
