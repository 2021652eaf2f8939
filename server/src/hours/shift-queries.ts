import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { CHECKED_OUT_AT, isInRange } from '../database/expressions';
import { type Paged, fetchPage } from '../database/pagination';
import type { Tables } from '../database/schema';
import { type EmployeeSummary, searchEmployees } from '../employees/employee-search';
import { type DateRange, toTimeRange } from '../local-time';
import type { ListQuery } from '../office/urls';
import { matchesSearch } from '../search-text';
import { type DailyHours, type Shift, computeDailyHours, getShiftState } from './daily-hours';

export interface Timesheet {
  employees: Paged<EmployeeSummary>;
  days: DailyHours[];
}

/** Employees' shifts that start in `range`, oldest first. */
export function selectShifts(
  { database, settings }: Context,
  range: DateRange,
): SelectQueryBuilder<Tables, 'events' | 'people', Shift> {
  return database
    .selectFrom('events')
    .innerJoin('people', 'people.id', 'events.personId')
    .select(['events.id', 'people.id as personId', 'code', 'name', 'occurredAt as startedAt'])
    .select(sql<boolean>`resolved_direction = 'in'`.as('hasCheckIn'))
    .select(CHECKED_OUT_AT.as('checkedOutAt'))
    .whereRef('events.shiftId', '=', 'events.id')
    .where('people.subjectType', '=', 'employee')
    .where(isInRange('occurredAt', toTimeRange(range, settings.timeZone)))
    .orderBy('occurredAt')
    .$narrowType<{ code: NotNull; name: NotNull }>();
}

/** Shifts that lack a check-in or a check-out, oldest first. */
export async function listIncompleteShifts(
  context: Context,
  filter: DateRange & { search?: string },
): Promise<Shift[]> {
  const shifts = await selectShifts(context, filter)
    .where('isUnpaired', '=', true)
    .where(matchesSearch(filter.search))
    .execute();
  const now = new Date();
  return shifts.filter(
    shift => getShiftState(shift, now, context.settings.timeZone) !== 'still_in',
  );
}

/** Lists active employees, and inactive ones who have an event in `week`. */
export async function loadTimesheet(
  context: Context,
  week: DateRange,
  { search, page }: ListQuery,
): Promise<Timesheet> {
  const isInWeek = isInRange('occurredAt', toTimeRange(week, context.settings.timeZone));
  const employees = await fetchPage(
    searchEmployees(context.database, search).where(
      sql<boolean>`(is_active or exists (select from events where person_id = people.id and ${isInWeek}))`,
    ),
    page,
  );
  const employeeIds = employees.rows.map(employee => employee.id);
  const shifts = await selectShifts(context, week)
    .where(sql<boolean>`person_id = any (${employeeIds})`)
    .execute();
  return { employees, days: computeDailyHours(shifts, new Date(), context.settings.timeZone) };
}
