import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import { NoResultError } from 'kysely';
import { addAttendanceRoutes } from '../attendance/routes';
import type { Context } from '../context';
import { addCorrectionRoutes } from '../corrections/routes';
import { addEmployeeRoutes } from '../employees/routes';
import { HttpError } from '../errors';
import { addExportRoutes } from '../exports/routes';
import { addGuestRoutes } from '../guests/routes';
import { addHoursRoutes } from '../hours/routes';
import { reportError } from '../http/report-error';
import { addImportRoutes } from '../imports/routes';
import { addKioskRoutes } from '../kiosks/routes';
import { registerPictureRoutes } from '../photos/routes';
import { addReviewRoutes } from '../review/routes';
import { addSpecialRoutes } from '../special/routes';
import { COOKIE_OPTIONS, registerSignIn, requireSession } from '../users/routes';
import { registerAssetRoutes } from './assets';
import { ErrorPage } from './components/ErrorPage';
import { OfficeRouter } from './office-router';
import { sendPage } from './render-page';
import { acceptUploads } from './uploads';
import { HOME_URL } from './urls';

async function registerSignedInRoutes(app: FastifyInstance, context: Context): Promise<void> {
  requireSession(app, context.database);
  await acceptUploads(app);
  registerPictureRoutes(app, context.database);
  const router = new OfficeRouter(app, context);
  addAttendanceRoutes(router);
  addHoursRoutes(router);
  addCorrectionRoutes(router);
  addSpecialRoutes(router);
  addReviewRoutes(router);
  addEmployeeRoutes(router);
  addImportRoutes(router);
  addGuestRoutes(router);
  addKioskRoutes(router);
  addExportRoutes(router);
  app.get('/', (_request, reply) => reply.redirect(HOME_URL));
  app.get('/*', request => {
    throw new HttpError(404, `no page at ${request.url}`);
  });
}

export async function registerBackOffice(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(cookie);
  await app.register(formBody);
  await app.register(csrfProtection, { cookieKey: 'lintel_csrf', cookieOpts: COOKIE_OPTIONS });
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = error instanceof NoResultError ? 404 : reportError(error, request);
    const { timeZone } = context.settings;
    return sendPage(reply.code(statusCode), <ErrorPage statusCode={statusCode} />, { timeZone });
  });
  registerAssetRoutes(app);
  registerSignIn(app, context);
  await app.register(scope => registerSignedInRoutes(scope, context));
}
