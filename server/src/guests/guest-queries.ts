import { type Selectable, sql } from 'kysely';
import type { Context } from '../context';
import { isInRange } from '../database/expressions';
import { type Paged, fetchPage } from '../database/pagination';
import type { PeopleTable } from '../database/schema';
import { toTimeRange } from '../local-time';
import type { ListQuery } from '../office/urls';
import { matchesSearch } from '../search-text';

export interface GuestSummary extends Selectable<PeopleTable> {
  lastSeenAt: Date;
  pictureId: string | null;
  hasTemplate: boolean;
}

/** Guests with an event in the filter's period, most recently seen first. */
export function listGuests(
  { database, settings }: Context,
  filter: ListQuery,
): Promise<Paged<GuestSummary>> {
  const query = database
    .selectFrom('people')
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom('events')
          .select(['events.id', 'occurredAt'])
          .whereRef('personId', '=', 'people.id')
          .where('isVoid', '=', false)
          .where(isInRange('occurredAt', toTimeRange(filter, settings.timeZone)))
          .orderBy('occurredAt', 'desc')
          .limit(1)
          .as('visit'),
      join => join.onTrue(),
    )
    .selectAll('people')
    .select([
      'visit.occurredAt as lastSeenAt',
      sql<string | null>`(select event_id from event_faces where event_id = visit.id)`.as(
        'pictureId',
      ),
      sql<boolean>`(select embedding is not null from templates where person_id = people.id)`.as(
        'hasTemplate',
      ),
    ])
    .where('subjectType', '=', 'guest')
    .where(matchesSearch(filter.search))
    .orderBy('visit.occurredAt', 'desc')
    .orderBy('people.id');
  return fetchPage(query, filter.page);
}
