import type { NotNull, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { acquireEditingLock } from '../database/locks';
import type { Database, Tables } from '../database/schema';
import { RefusalError } from '../errors';
import { createLineSchema, nameSchema } from '../fields';
import { toSearchText } from '../search-text';

export const employeeDetailsSchema = z.object({
  code: createLineSchema(40, 'Enter a code.'),
  name: nameSchema,
});

export type EmployeeDetails = z.infer<typeof employeeDetailsSchema>;

export interface Employee extends EmployeeDetails {
  id: string;
  isActive: boolean;
  consentDate: string | null;
  faceDataDeletedAt: Date | null;
}

export function selectEmployees(
  database: Database,
): SelectQueryBuilder<Tables, 'people', Employee> {
  return database
    .selectFrom('people')
    .select(['id', 'code', 'name', 'isActive', 'consentDate', 'faceDataDeletedAt'])
    .where('subjectType', '=', 'employee')
    .$narrowType<{ code: NotNull; name: NotNull }>();
}

export function getEmployee(database: Database, id: string): Promise<Employee> {
  return selectEmployees(database).where('id', '=', id).executeTakeFirstOrThrow();
}

export function findEmployeeByCode(
  database: Database,
  code: string,
): Promise<Employee | undefined> {
  return selectEmployees(database)
    .where(({ eb, fn, val }) => eb(fn('lower', ['code']), '=', fn('lower', [val(code)])))
    .executeTakeFirst();
}

async function assertCodeIsFree(database: Database, code: string, ownId?: string): Promise<void> {
  await acquireEditingLock(database);
  const owner = await findEmployeeByCode(database, code);
  if (owner && owner.id !== ownId) {
    throw new RefusalError(`The code ${owner.code} already belongs to ${owner.name}.`, 'code');
  }
}

export async function createEmployee(
  transaction: Database,
  { code, name }: EmployeeDetails,
): Promise<Employee> {
  await assertCodeIsFree(transaction, code);
  const { id } = await transaction
    .insertInto('people')
    .values({ subjectType: 'employee', code, name, searchText: toSearchText(name, code) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getEmployee(transaction, id);
}

export async function updateEmployee(
  transaction: Database,
  id: string,
  { code, name, consentDate }: EmployeeDetails & { consentDate?: string },
): Promise<void> {
  await assertCodeIsFree(transaction, code, id);
  await transaction
    .updateTable('people')
    .set({ code, name, consentDate, searchText: toSearchText(name, code) })
    .where('id', '=', id)
    .where('subjectType', '=', 'employee')
    .execute();
}

export function haveSameName(first: EmployeeDetails, second: EmployeeDetails): boolean {
  return toSearchText(first.name) === toSearchText(second.name);
}

/** A known code with another name is refused: a reused code must not inherit a face or hours. */
export async function findOrCreateEmployee(
  transaction: Database,
  details: EmployeeDetails,
): Promise<Employee & { isNew: boolean }> {
  await acquireEditingLock(transaction);
  const employee = await findEmployeeByCode(transaction, details.code);
  if (employee && haveSameName(employee, details)) return { ...employee, isNew: false };
  return { ...(await createEmployee(transaction, details)), isNew: true };
}
