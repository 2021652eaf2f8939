import { type RawBuilder, sql } from 'kysely';
import type { TimeRange } from '../local-time';

/** The first enrolled photo of the row of `people`. */
export const PHOTO_ID = sql<string | null>`(
  select id from enrollment_photos where person_id = people.id order by created_at limit 1
)`;

/** The end of the shift that the row of `events` starts. */
export const CHECKED_OUT_AT = sql<Date | null>`(
  select min(check_out.occurred_at) from events as check_out
  where check_out.shift_id = events.id and check_out.resolved_direction = 'out'
)`;

/** A condition on a timestamp column. */
export function isInRange(column: string, { start, end }: TimeRange): RawBuilder<boolean> {
  const time = sql.ref(column);
  return sql`(${time} >= ${start ?? '-infinity'} and ${time} < ${end ?? 'infinity'})`;
}
