import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';
import { formatCount } from '../labels';
import { describeRefusedForm } from '../office/form-errors';
import { sendPage } from '../office/render-page';
import { buildUrl, returnUrlSchema } from '../office/urls';
import { SignInPage } from './pages/SignInPage';
import { type UserSession, createSession, deleteSession, findSession } from './sessions';
import { credentialsSchema, verifyCredentials } from './users';

declare module 'fastify' {
  interface FastifyRequest {
    session: UserSession;
  }
}

const SIGN_IN_URL = '/office/sign-in';
const SESSION_COOKIE_NAME = 'lintel_session';

export const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/office',
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
};

const signInQuerySchema = z.object({ next: returnUrlSchema });

export function registerSignIn(app: FastifyInstance, { database, settings }: Context): void {
  const { timeZone } = settings;
  const countAttempt = app.createRateLimit({ max: 10, timeWindow: '5 minutes' });

  async function signIn(request: FastifyRequest): Promise<string> {
    const credentials = credentialsSchema.parse(request.body);
    if (!(await verifyCredentials(database, credentials))) {
      throw new RefusalError('The email address or the password is wrong.');
    }
    await countAttempt(request, { refund: true });
    return createSession(database, credentials.email);
  }

  app.get('/sign-in', (_request, reply) => sendPage(reply, <SignInPage />, { timeZone }));

  app.post<{ Body?: { email?: unknown } }>('/sign-in', async (request, reply) => {
    const limit = await countAttempt(request);
    const waitSec = !limit.isAllowed && limit.isExceeded ? limit.ttlInSeconds : 0;
    try {
      if (waitSec > 0) {
        const wait = formatCount(Math.ceil(waitSec / 60), 'minute');
        throw new RefusalError(`Too many attempts. Try again in ${wait}.`);
      }
      reply.setCookie(SESSION_COOKIE_NAME, await signIn(request), COOKIE_OPTIONS);
      return reply.redirect(signInQuerySchema.parse(request.query).next, 303);
    } catch (error) {
      const flash = describeRefusedForm(error, request.url, { email: request.body?.email });
      return sendPage(reply.code(waitSec > 0 ? 429 : 401), <SignInPage />, { ...flash, timeZone });
    }
  });
}

/** Sends anyone without a session from every route of `app` to the sign-in page. */
export function requireSession(app: FastifyInstance, database: Database): void {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE_NAME];
    const session = token && (await findSession(database, token));
    if (!session) {
      const next = request.method === 'GET' ? request.url : undefined;
      return reply.redirect(buildUrl(SIGN_IN_URL, { next }), 303);
    }
    request.session = session;
  });

  app.post('/sign-out', async (request, reply) => {
    await deleteSession(database, request.session);
    return reply.clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS).redirect(SIGN_IN_URL, 303);
  });
}
