import { randomBytes } from 'node:crypto';
import type { Database } from '../database/schema';
import { computeSha256 } from '../hashing';
import type { Flash } from '../office/flash';

const SESSION_LIFETIME_MS = 12 * 3_600_000;

export interface UserSession {
  tokenHash: Buffer;
  email: string;
  flash: Flash | null;
}

/** Returns the token for the cookie. Only its hash is stored. */
export async function createSession(database: Database, email: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await database
    .insertInto('userSessions')
    .values({ tokenHash: computeSha256(token), email, expiresAt })
    .execute();
  return token;
}

export function findSession(database: Database, token: string): Promise<UserSession | undefined> {
  return database
    .selectFrom('userSessions')
    .select(['tokenHash', 'email', 'flash'])
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
}

export async function deleteSession(database: Database, session: UserSession): Promise<void> {
  await database.deleteFrom('userSessions').where('tokenHash', '=', session.tokenHash).execute();
}

export async function setFlash(
  database: Database,
  session: UserSession,
  flash: Flash | null,
): Promise<void> {
  await database
    .updateTable('userSessions')
    .set({ flash: flash && JSON.stringify(flash) })
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}
