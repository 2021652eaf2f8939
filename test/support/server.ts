import { randomBytes } from 'node:crypto';
import { normalizeEmbedding } from '@lintel/vision';
import { closeContext, openContext } from '../../server/src/context';
import { enrollEmployee } from '../../server/src/employees/enrollment';
import { generateCameraCode } from '../../server/src/kiosks/camera-code';
import { createKiosk, newKioskSchema } from '../../server/src/kiosks/kiosks';
import { parseSettings } from '../../server/src/settings';
import { addUser } from '../../server/src/users/users';
import { createTestDatabase, queryDatabase } from './database';
import { drawAvatar } from './server-avatars';
import { type Environment, runAdminCommand, startServerProcess } from './server-process';

interface TestServerOptions {
  /** Overrides settings such as MIN_EVENT_INTERVAL_SEC (120) and TIME_ZONE (UTC). */
  environment?: Environment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server process on loopback with a database of its own and the kiosk "Reception". */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const environment = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    TIME_ZONE: 'UTC',
    LOG_LEVEL: 'info',
    ...options.environment,
  };
  let serverProcess = await startServerProcess(environment).catch(async error => {
    await database.drop();
    throw error;
  });
  const { url } = serverProcess;
  const { port } = new URL(url);
  const context = await openContext(parseSettings(environment));
  const cameraCode = generateCameraCode();
  await createKiosk(context.database, newKioskSchema.parse({ name: 'Reception' }), cameraCode);
  let avatarCount = 0;

  return {
    url,
    port: Number(port),
    cameraCode,
    databaseUrl: database.url,
    environment,
    /** The server's domain objects, in this process and on the same database. */
    context,
    getProcess: () => serverProcess,
    query: (text: string, values?: unknown[]) => queryDatabase(database.url, text, values),
    runAdmin: (args: string[], stdin?: string) => runAdminCommand(environment, args, stdin),

    /** Creates a back-office account with a random password. */
    async createUser(email = `manager-${randomBytes(4).toString('hex')}@example.com`) {
      const credentials = { email, password: randomBytes(12).toString('hex') };
      await addUser(context.database, credentials);
      return credentials;
    },

    /** Enrolls an employee with a drawn photo, and returns their id. */
    async enrollEmbedding(code: string, name: string, embedding: ArrayLike<number>) {
      const face = {
        embedding: new Float32Array(normalizeEmbedding(embedding)),
        image: await drawAvatar(avatarCount++),
        sourceHash: randomBytes(32),
      };
      return enrollEmployee(context, { code, name }, [face]);
    },

    stop: (signal?: NodeJS.Signals) => serverProcess.stop(signal),

    async start() {
      serverProcess = await startServerProcess({ ...environment, PORT: port });
    },

    async close() {
      await Promise.all([serverProcess.stop('SIGKILL'), closeContext(context)]);
      await database.drop();
    },
  };
}
