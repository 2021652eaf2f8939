import type { Database } from './schema';

const SETTING_NAME = 'TIME_ZONE';

/** The server records its zone so that a command run in another environment uses the same days. */
export async function recordTimeZone(database: Database, value: string): Promise<void> {
  await database
    .insertInto('serverSettings')
    .values({ name: SETTING_NAME, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function findRecordedTimeZone(database: Database): Promise<string | undefined> {
  const setting = await database
    .selectFrom('serverSettings')
    .select('value')
    .where('name', '=', SETTING_NAME)
    .executeTakeFirst();
  return setting?.value;
}
