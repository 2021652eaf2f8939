import { sql } from 'kysely';
import type { Database } from './schema';

// Both locks last until the transaction ends. One that needs both takes the editing lock first, and
// only its holder takes several timeline locks, so they cannot deadlock.
const EDITING_LOCK_CLASS = 1;
const TIMELINE_LOCK_CLASS = 2;

/** Serialises template changes, corrections and decisions across server processes. */
export async function acquireEditingLock(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${EDITING_LOCK_CLASS}, 0)`.execute(transaction);
}

/** Serialises every change to one person's events. */
export async function acquireTimelineLock(transaction: Database, personId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${TIMELINE_LOCK_CLASS}, hashtext(${personId}))`.execute(
    transaction,
  );
}
