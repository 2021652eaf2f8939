import { readFileSync } from 'node:fs';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerKioskApi } from '../api/kiosk-api';
import type { Context } from '../context';
import { registerBackOffice } from '../office/back-office';
import type { Settings } from '../settings';
import { registerOpenApi } from './openapi';
import { registerWebKiosk } from './web-kiosk';

/** Long enough for the upload of an import's photos. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

function createInstance(settings: Settings): FastifyInstance {
  const { tlsCertFile, tlsKeyFile } = settings;
  return fastify({
    logger: { level: settings.logLevel },
    trustProxy: settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    https:
      tlsCertFile && tlsKeyFile
        ? { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) }
        : null,
  });
}

export async function createApp(context: Context): Promise<FastifyInstance> {
  const app = createInstance(context.settings);
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(rateLimit, { global: false });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.get('/health', { logLevel: 'warn' }, (_request, reply) =>
    sql`select 1`.execute(context.database).then(
      () => reply.send({ status: 'ok' }),
      () => reply.code(503).send({ status: 'database unavailable' }),
    ),
  );
  await registerOpenApi(app);
  await app.register(registerKioskApi, context);
  await app.register(scope => registerBackOffice(scope, context), { prefix: '/office' });
  await app.register(registerWebKiosk);
  return app;
}
