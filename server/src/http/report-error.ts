import type { FastifyError, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/connection';
import { RefusalError } from '../errors';

/** The multipart parser raises these without a status code. */
const MALFORMED_MULTIPART_MESSAGE = /^Multipart: |multipart data/;

/** Returns the status code for `error`, and logs the error if it is the server's fault. */
export function reportError(error: FastifyError, request: FastifyRequest): number {
  if (error instanceof RefusalError) return 422;
  if (error.statusCode && error.statusCode < 500) return error.statusCode;
  if (MALFORMED_MULTIPART_MESSAGE.test(error.message)) return 400;
  request.log.error({ err: error }, 'request failed');
  return isDatabaseUnavailable(error) ? 503 : 500;
}
