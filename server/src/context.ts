import { connectDatabase } from './database/connection';
import { acquireEditingLock } from './database/locks';
import { migrateDatabase } from './database/migrate';
import type { Database } from './database/schema';
import { Gallery } from './gallery/gallery';
import { PhotoAnalyzer } from './photos/photo-analyzer';
import type { Settings } from './settings';

/** The long-lived objects that the kiosk API, the back office and the command line share. */
export interface Context {
  settings: Settings;
  database: Database;
  gallery: Gallery;
  photoAnalyzer: PhotoAnalyzer;
}

export async function closeContext(context: Context): Promise<void> {
  context.photoAnalyzer.stopWorker();
  await context.database.destroy();
}

/** Connects and migrates. Templates and models load on first use. */
export async function openContext(settings: Settings): Promise<Context> {
  const database = connectDatabase(settings.databaseUrl);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return { settings, database, gallery: new Gallery(), photoAnalyzer: new PhotoAnalyzer() };
}

/** Runs `work` with a context whose `database` is a transaction, joining one that is already open. */
export function runInTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return work(context);
  return context.database.transaction().execute(database => work({ ...context, database }));
}

export function runWithEditingLock<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await acquireEditingLock(transaction.database);
    return work(transaction);
  });
}
