// `npm run dev`: serves the kiosk from dev/web, with the real server if DATABASE_URL is set.
import { join } from 'node:path';
import { createServer, mergeConfig } from 'vite';
import { openImage, readImage, simulatePrint } from '../test/support/sample-images';
import getWebConfig from '../web/vite.config';
import {
  createEnrollmentPlugin,
  createFakeEnroller,
  createServerEnroller,
} from './enrollment-endpoint';
import { SAMPLES_DIRECTORY, prepareSamples } from './samples/prepare-samples';
import { startDevServer } from './server/start-dev-server';
import { TEST_LOGINS } from './test-logins';

const SERVER_PATH_PATTERN = '^/(ping|attendance|guests|reports|match|office|health|openapi)\\b';
const { DATABASE_URL: databaseUrl, PORT: port = '5173' } = process.env;

const samplePaths = await prepareSamples();
const print = await simulatePrint(await readImage(samplePaths.personBSecondPhoto));
await openImage(print).toFile(join(SAMPLES_DIRECTORY, 'simulatedPrint.png'));

const server = databaseUrl ? await startDevServer({ databaseUrl, port: 0 }) : null;
process.env.VITE_SERVER = server ? 'real' : 'fake';

const vite = await createServer(
  mergeConfig(getWebConfig({ command: 'serve', mode: 'development' }), {
    configFile: false,
    root: join(import.meta.dirname, 'web'),
    publicDir: SAMPLES_DIRECTORY,
    plugins: [
      createEnrollmentPlugin(server ? createServerEnroller(server) : await createFakeEnroller()),
    ],
    server: {
      port: Number(port),
      proxy: server ? { [SERVER_PATH_PATTERN]: { target: server.url } } : {},
    },
  }),
);
await vite.listen();

const [url] = vite.resolvedUrls?.local ?? [];
console.log(`
Lintel is running at ${url}
  Admin PIN     ${TEST_LOGINS.adminPin} (hold the clock for 3 seconds)
  Camera code   ${TEST_LOGINS.cameraCode}`);
console.log(
  server
    ? `  Back office   ${url}office, ${TEST_LOGINS.backOfficeEmail}, ${TEST_LOGINS.backOfficePassword}`
    : '\nDATABASE_URL is not set, so the kiosk uses the in-memory fake and there is no back office.',
);
