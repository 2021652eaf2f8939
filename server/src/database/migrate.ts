import { Migrator, sql } from 'kysely';
import * as initialSchema from './migrations/001-initial-schema';
import type { Database } from './schema';

const MIGRATIONS = { '001-initial-schema': initialSchema };

/** Kysely holds an advisory lock meanwhile, so several servers can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { name } = await database
    .selectNoFrom(sql<string>`current_schema()`.as('name'))
    .executeTakeFirstOrThrow();
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // Without it, Kysely takes another schema's migration table for this schema's.
    migrationTableSchema: name,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
