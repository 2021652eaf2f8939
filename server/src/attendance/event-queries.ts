import type { SubjectType } from '@lintel/contract';
import { type Nullable, type SelectQueryBuilder, type Selectable, sql } from 'kysely';
import type { Context } from '../context';
import { PHOTO_ID, isInRange } from '../database/expressions';
import { type Paged, fetchPage } from '../database/pagination';
import type { Database, EventStatus, EventsTable, Tables } from '../database/schema';
import { toTimeRange } from '../local-time';
import type { ListQuery } from '../office/urls';
import { MAX_CLOCK_SKEW_MS } from '../review/review-rules';
import { matchesSearch } from '../search-text';
import { MAX_SHIFT_MS, isShiftOpen } from './resolve-timeline';

/** An event with what a page shows beside it. */
export interface EventRecord extends Selectable<EventsTable> {
  personName: string | null;
  personCode: string | null;
  personType: SubjectType | null;
  kioskName: string | null;
  /** The event's id while its picture is stored. */
  pictureId: string | null;
  photoId: string | null;
}

type JoinedTables = Omit<Tables, 'people' | 'kiosks'> & {
  [Name in 'people' | 'kiosks']: Nullable<Tables[Name]>;
};

export type EventQuery<Row> = SelectQueryBuilder<JoinedTables, 'events' | 'people' | 'kiosks', Row>;

export interface EventFilter extends ListQuery {
  status?: EventStatus;
  personId?: string;
}

/** Events with their person and kiosk, before any column is selected. */
export function joinEvents(database: Database): EventQuery<object> {
  return database
    .selectFrom('events')
    .leftJoin('people', 'people.id', 'events.personId')
    .leftJoin('kiosks', 'kiosks.id', 'events.kioskId');
}

function selectEvents(database: Database): EventQuery<EventRecord> {
  return joinEvents(database)
    .selectAll('events')
    .select([
      'people.name as personName',
      'people.code as personCode',
      'people.subjectType as personType',
      'kiosks.name as kioskName',
      sql<string | null>`(select event_id from event_faces where event_id = events.id)`.as(
        'pictureId',
      ),
      PHOTO_ID.as('photoId'),
    ]);
}

export function getEvent(database: Database, id: string): Promise<EventRecord> {
  return selectEvents(database).where('events.id', '=', id).executeTakeFirstOrThrow();
}

/** Null for a guest whose details nobody has entered. */
export async function getStoredName(database: Database, personId: string): Promise<string | null> {
  const { name } = await database
    .selectFrom('people')
    .select('name')
    .where('id', '=', personId)
    .executeTakeFirstOrThrow();
  return name;
}

export function searchEvents(
  { database, settings }: Context,
  filter: ListQuery,
): EventQuery<EventRecord> {
  return selectEvents(database)
    .where(isInRange('events.occurredAt', toTimeRange(filter, settings.timeZone)))
    .where(matchesSearch(filter.search));
}

export function listEvents(
  context: Context,
  { status, personId, ...filter }: EventFilter,
  pageSize?: number,
): Promise<Paged<EventRecord>> {
  let query = searchEvents(context, filter)
    .orderBy('occurredAt', 'desc')
    .orderBy('events.id', 'desc');
  if (status) query = query.where('status', '=', status);
  if (personId) query = query.where('personId', '=', personId);
  return fetchPage(query, filter.page, pageSize);
}

/** The check-in of everyone whom Auto would check out now, by name. */
export async function listOpenCheckIns({ database, settings }: Context): Promise<EventRecord[]> {
  const now = new Date();
  const start = new Date(now.getTime() - MAX_SHIFT_MS);
  const end = new Date(now.getTime() + MAX_CLOCK_SKEW_MS);
  const lastEventIds = database
    .selectFrom('events')
    .select('id')
    .distinctOn('personId')
    .where('status', '=', 'counted')
    .where(isInRange('occurredAt', { start, end }))
    .orderBy('personId')
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc');
  const checkIns = await selectEvents(database)
    .where('events.id', 'in', lastEventIds)
    .where('resolvedDirection', '=', 'in')
    .orderBy('people.subjectType')
    .orderBy('people.searchText')
    .execute();
  return checkIns.filter(event => isShiftOpen(event.occurredAt, now, settings.timeZone));
}
