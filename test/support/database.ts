import { randomBytes } from 'node:crypto';
import pg from 'pg';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error('DATABASE_URL must name a PostgreSQL role that may create databases');
  }
  const name = `lintel_test_${randomBytes(6).toString('hex')}`;
  await queryDatabase(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await queryDatabase(
        serverUrl,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      // WITH (FORCE) would fail for a role that may not signal an autovacuum worker.
      await queryDatabase(serverUrl, `drop database if exists ${name}`);
    },
  };
}
