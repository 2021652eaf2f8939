import { reportFatalError } from './report-fatal-error';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function waitForSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const server = await startServer(parseSettings(process.env));
  await waitForSignal();
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

await runServer().catch(reportFatalError);
