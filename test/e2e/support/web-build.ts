import { preview } from 'vite';

/** Serves dist/web from an origin of its own, so that it can be reloaded while the server is down. */
export async function serveWebBuild() {
  const server = await preview({
    configFile: 'web/vite.config.ts',
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
