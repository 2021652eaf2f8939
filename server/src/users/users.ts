import argon2 from 'argon2';
import { z } from 'zod';
import { insertIfAbsent } from '../database/insert-if-absent';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

export const accountSchema = z.object({
  email: z
    .string('Enter your email address.')
    .trim()
    .toLowerCase()
    .max(254)
    .regex(z.regexes.html5Email, 'Enter an email address such as name@example.com.'),
});

export const credentialsSchema = accountSchema.extend({
  password: z
    .string('Enter your password.')
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
});

export const newCredentialsSchema = credentialsSchema.refine(
  ({ password }) => password.length >= MIN_PASSWORD_LENGTH,
  { path: ['password'], message: `Use at least ${MIN_PASSWORD_LENGTH} characters.` },
);

export type Credentials = z.infer<typeof credentialsSchema>;

/** Returns false when the account already exists. */
export async function addUser(
  database: Database,
  { email, password }: Credentials,
): Promise<boolean> {
  return insertIfAbsent(database, 'users', { email, passwordHash: await argon2.hash(password) });
}

function createUnknownUserError(email: string): Error {
  return new RefusalError(`There is no account for ${email}.`);
}

/** Also signs the user out everywhere. */
export async function resetPassword(
  database: Database,
  { email, password }: Credentials,
): Promise<void> {
  await database
    .with('endedSessions', query => query.deleteFrom('userSessions').where('email', '=', email))
    .updateTable('users')
    .set({ passwordHash: await argon2.hash(password) })
    .where('email', '=', email)
    .returning('email')
    .executeTakeFirstOrThrow(() => createUnknownUserError(email));
}

export async function removeUser(database: Database, email: string): Promise<void> {
  await database
    .deleteFrom('users')
    .where('email', '=', email)
    .returning('email')
    .executeTakeFirstOrThrow(() => createUnknownUserError(email));
}

export async function verifyCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user) return argon2.verify(user.passwordHash, password);
  // Equal work for an unknown address, so that the response time does not reveal accounts.
  await argon2.hash(password);
  return false;
}
