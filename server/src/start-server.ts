import { type Context, closeContext, openContext } from './context';
import { recordTimeZone } from './database/recorded-time-zone';
import { createApp } from './http/create-app';
import { scheduleRetention } from './retention';
import type { Settings } from './settings';

interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in progress, then disconnects. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const context = await openContext(settings);
  try {
    const app = await createApp(context);
    await context.gallery.loadIndexes(context.database);
    await recordTimeZone(context.database, settings.timeZone);
    const url = await app.listen({ port: settings.port, host: settings.host });
    app.log.info({ timeZone: settings.timeZone }, 'server started');
    const stopRetention = scheduleRetention(context, app.log);
    const close = async (): Promise<void> => {
      // A keep-alive connection that was busy when closing began would stay open until its timeout.
      const timer = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), stopRetention()]).finally(() => clearInterval(timer));
      await closeContext(context);
    };
    return { url, context, close };
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}
