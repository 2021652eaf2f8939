import { sql } from 'kysely';
import { isInRange } from '../database/expressions';
import type { Database } from '../database/schema';
import type { TimeRange } from '../local-time';

export interface OpenCounts {
  decisionCount: number;
  reviewCount: number;
}

/**
 * Counts the items of events in `range` and of shifts that start in it. An event with a suspect time
 * may belong to any period, so it always counts.
 */
export async function countOpenItems(
  database: Database,
  range: TimeRange = {},
): Promise<OpenCounts> {
  const isInPeriod = sql`(
    ${isInRange('events.occurredAt', range)}
    or (select ${isInRange('shift.occurredAt', range)} from events as shift where id = events.shift_id)
  )`;
  const { rows } = await sql<OpenCounts>`
    select
      (
        select count(*) from events where decision = 'pending' and not is_void and ${isInPeriod}
      ) as decision_count,
      (
        select count(*) from review_items join events on events.id = event_id
        where resolved_at is null and (${isInPeriod} or kind = 'suspect_clock')
      ) as review_count
  `.execute(database);
  return rows[0];
}

/** The number of open review items of each event or shift that has any. */
export async function countOpenReviewsBy(
  database: Database,
  column: 'events.id' | 'events.shiftId',
): Promise<Map<string | null, number>> {
  const rows = await database
    .selectFrom('reviewItems')
    .innerJoin('events', 'events.id', 'eventId')
    .select(({ fn, ref }) => [ref(column).as('key'), fn.countAll<number>().as('count')])
    .where('resolvedAt', 'is', null)
    .groupBy(column)
    .execute();
  return new Map(rows.map(({ key, count }) => [key, count]));
}
