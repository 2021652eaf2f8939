import type { InsertObject } from 'kysely';
import type { Database, Tables } from './schema';

/** Returns false, and changes nothing, when `row` conflicts with a unique key. */
export async function insertIfAbsent<Table extends keyof Tables>(
  database: Database,
  table: Table,
  row: InsertObject<Tables, Table>,
): Promise<boolean> {
  const [result] = await database
    .insertInto(table)
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return result.numInsertedOrUpdatedRows === 1n;
}
