import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { PHOTO_ID } from '../database/expressions';
import { type Paged, fetchPage } from '../database/pagination';
import type { Database, Tables } from '../database/schema';
import { RefusalError } from '../errors';
import { createLineSchema } from '../fields';
import type { ListQuery } from '../office/urls';
import { matchesSearch, toSearchText } from '../search-text';
import {
  type Employee,
  type EmployeeDetails,
  findEmployeeByCode,
  selectEmployees,
} from './employees';

const SUGGESTION_COUNT = 8;

export const EMPLOYEE_STATUSES = ['active', 'unenrolled', 'inactive'] as const;
export type EmployeeStatus = (typeof EMPLOYEE_STATUSES)[number];

const STATUS_CONDITIONS: Record<EmployeeStatus, RawBuilder<boolean>> = {
  active: sql`is_active`,
  unenrolled: sql`is_active and not exists (select from enrollment_photos where person_id = people.id)`,
  inactive: sql`not is_active`,
};

export const employeeReferenceSchema = createLineSchema(200, "Enter an employee's name or code.");

export interface EmployeeSummary extends Employee {
  photoId: string | null;
}

export interface EmployeeFilter extends ListQuery {
  status: EmployeeStatus;
}

export function searchEmployees(
  database: Database,
  search?: string,
): SelectQueryBuilder<Tables, 'people', EmployeeSummary> {
  return selectEmployees(database)
    .select(PHOTO_ID.as('photoId'))
    .where(matchesSearch(search))
    .orderBy('searchText');
}

export function listEmployees(
  database: Database,
  { search, status, page }: EmployeeFilter,
): Promise<Paged<EmployeeSummary>> {
  return fetchPage(searchEmployees(database, search).where(STATUS_CONDITIONS[status]), page);
}

export function countEmployees(
  database: Database,
  search?: string,
): Promise<Record<EmployeeStatus, number>> {
  return selectEmployees(database)
    .clearSelect()
    .select(({ fn }) =>
      EMPLOYEE_STATUSES.map(status =>
        fn.countAll<number>().filterWhere(STATUS_CONDITIONS[status]).as(status),
      ),
    )
    .where(matchesSearch(search))
    .executeTakeFirstOrThrow();
}

export async function listPhotoIds(database: Database, employeeId: string): Promise<string[]> {
  const photos = await database
    .selectFrom('enrollmentPhotos')
    .select('id')
    .where('personId', '=', employeeId)
    .orderBy('createdAt')
    .execute();
  return photos.map(photo => photo.id);
}

export function formatEmployeeReference({ name, code }: EmployeeDetails): string {
  return `${name} (${code})`;
}

export async function suggestEmployees(database: Database, search?: string): Promise<string[]> {
  const employees = await searchEmployees(database, search)
    .where(STATUS_CONDITIONS.active)
    .limit(SUGGESTION_COUNT)
    .execute();
  return employees.map(formatEmployeeReference);
}

/** `reference` is a code, a whole name or "Name (code)". Part of a name is never enough. */
export async function resolveEmployee(database: Database, reference: string): Promise<Employee> {
  const codeOwner = await findEmployeeByCode(database, reference);
  if (codeOwner) return codeOwner;
  const candidates = await searchEmployees(database, reference).execute();
  const matches = candidates.filter(employee =>
    [employee.name, formatEmployeeReference(employee)].some(
      text => toSearchText(text) === toSearchText(reference),
    ),
  );
  if (matches.length === 1) return matches[0];
  const examples = candidates.slice(0, 3).map(formatEmployeeReference).join(' or ');
  throw new RefusalError(
    examples ? `Enter the code. Did you mean ${examples}?` : 'No employee has this name or code.',
    'employee',
  );
}
