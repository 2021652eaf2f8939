import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { FACE_PART_NAME, MAX_FACE_IMAGE_BYTES } from '@lintel/contract';
import type { FastifyError, FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { reportError } from '../http/report-error';
import { requireCameraCode } from './authenticate-kiosk';
import { registerKioskRoutes } from './kiosk-routes';

const MAX_TEXT_BYTES = 128 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 12;

function describeError(error: FastifyError, statusCode: number): string {
  if (statusCode === 503) return 'The database is unavailable';
  if (statusCode >= 500) return 'Internal server error';
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return `${FACE_PART_NAME}: must be at most ${MAX_FACE_IMAGE_BYTES} bytes`;
  }
  const issues = error.validation
    ?.slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${issue.instancePath.slice(1) || 'body'}: ${issue.message}`);
  return issues?.join('; ') ?? error.message;
}

/** The calls that a kiosk makes. They use no cookies, so every origin is allowed. */
export async function registerKioskApi(app: FastifyInstance, context: Context): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = reportError(error, request);
    return reply.code(statusCode).send({ message: describeError(error, statusCode) });
  });
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH'], maxAge: 7200 });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fileSize: MAX_FACE_IMAGE_BYTES, parts: 32, fieldSize: MAX_TEXT_BYTES },
  });
  requireCameraCode(app, context.database);
  registerKioskRoutes(app, context);
}
