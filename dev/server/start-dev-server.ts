import { sql } from 'kysely';
import { connectDatabase } from '../../server/src/database/connection';
import { employeeDetailsSchema } from '../../server/src/employees/employees';
import { enrollEmployee } from '../../server/src/employees/enrollment';
import { getRefusalMessage } from '../../server/src/errors';
import { createKiosk, newKioskSchema } from '../../server/src/kiosks/kiosks';
import { parseSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/start-server';
import { addUser } from '../../server/src/users/users';
import { TEST_LOGINS } from '../test-logins';

/** Keeps the test logins out of the schema that `npm start` uses on the same DATABASE_URL. */
const DEV_SCHEMA_NAME = 'lintel_dev';

export interface DevServer {
  url: string;
  /** Returns the refusal's message, or null once the photo is enrolled. Safe to repeat. */
  enrollPhoto(code: string, name: string, jpegBytes: Uint8Array): Promise<string | null>;
  close(): Promise<void>;
}

/** Creates the development schema and returns a URL whose connections see only that schema. */
async function prepareDevSchema(databaseUrl: string): Promise<string> {
  const database = connectDatabase(databaseUrl);
  try {
    await sql`create schema if not exists ${sql.id(DEV_SCHEMA_NAME)}`.execute(database);
  } finally {
    await database.destroy();
  }
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${DEV_SCHEMA_NAME}`);
  return url.href;
}

export async function startDevServer(options: {
  databaseUrl: string;
  port: number;
}): Promise<DevServer> {
  const { url, context, close } = await startServer(
    parseSettings({
      DATABASE_URL: await prepareDevSchema(options.databaseUrl),
      HOST: '127.0.0.1',
      PORT: String(options.port),
      TIME_ZONE: process.env.TIME_ZONE,
      MIN_EVENT_INTERVAL_SEC: '0',
      LOG_LEVEL: 'warn',
    }),
  );
  const { cameraCode, backOfficeEmail, backOfficePassword } = TEST_LOGINS;
  await createKiosk(context.database, newKioskSchema.parse({ name: 'Reception' }), cameraCode);
  await addUser(context.database, { email: backOfficeEmail, password: backOfficePassword });

  const enrollPhoto: DevServer['enrollPhoto'] = async (code, name, jpegBytes) => {
    const details = employeeDetailsSchema.safeParse({ code, name });
    if (!details.success) return details.error.issues[0].message;
    try {
      const face = await context.photoAnalyzer.extractFace(jpegBytes);
      await enrollEmployee(context, details.data, [face]);
      return null;
    } catch (error) {
      return getRefusalMessage(error);
    }
  };
  return { url, enrollPhoto, close };
}
