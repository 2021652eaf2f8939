import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_KIOSK_DIRECTORY } from '../paths';

const HASHED_ASSETS_DIRECTORY = join(WEB_KIOSK_DIRECTORY, 'assets');

const KIOSK_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval' blob:",
  // react-native-web inserts its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' data: blob:",
  // The administrator may point the kiosk at another server.
  'connect-src * data: blob:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Serves the web kiosk at `/`. Without a build of it, `/` leads to the back office. */
export async function registerWebKiosk(app: FastifyInstance): Promise<void> {
  if (!existsSync(WEB_KIOSK_DIRECTORY)) {
    app.get('/', (_request, reply) => reply.redirect('/office'));
    return;
  }
  await app.register(fastifyStatic, {
    root: WEB_KIOSK_DIRECTORY,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isHashed = path.startsWith(HASHED_ASSETS_DIRECTORY);
      reply.header('Cache-Control', isHashed ? IMMUTABLE_CACHE_CONTROL : 'no-cache');
      reply.header('Content-Security-Policy', KIOSK_POLICY);
    },
  });
}
