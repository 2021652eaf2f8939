// Stops `npm test` with one line when there is no database to test against.
import { queryDatabase } from './support/database';

try {
  if (!process.env.DATABASE_URL) throw new Error('it is not set');
  await queryDatabase(process.env.DATABASE_URL, 'select 1');
} catch (error) {
  console.error(
    `The tests need a PostgreSQL server in DATABASE_URL: ${error.message || error.code}`,
  );
  process.exit(1);
}
