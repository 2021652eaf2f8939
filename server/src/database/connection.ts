import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Database } from './schema';

const SOCKET_ERROR_CODE = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|when trying to connect$|not queryable$/;

export function connectDatabase(databaseUrl: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'lintel',
    connectionTimeoutMillis: 4000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Releases the locks of a server whose machine disappeared in the middle of a transaction.
    idle_in_transaction_session_timeout: 30_000,
    types,
  });
  // A lost connection also rejects its queries, which report it. Unhandled, it ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return new Kysely({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  const code = error.code ?? '';
  return (
    SOCKET_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
