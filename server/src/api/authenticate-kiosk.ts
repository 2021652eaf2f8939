import { CAMERA_CODE_HEADER } from '@lintel/contract';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/schema';
import { HttpError } from '../errors';
import { findKiosk, recordKioskContact } from '../kiosks/kiosks';

declare module 'fastify' {
  interface FastifyRequest {
    kioskId: string;
  }
}

/**
 * Requires a valid camera code on every route of `app`. Only unknown codes count towards the rate
 * limit: a kiosk may share its address with whoever is guessing, and must be able to flush.
 */
export function requireCameraCode(app: FastifyInstance, database: Database): void {
  const countGuess = app.createRateLimit({ max: 30, timeWindow: '1 minute' });
  app.decorateRequest('kioskId', '');
  app.addHook('onRequest', async (request, reply) => {
    const cameraCode = request.headers[CAMERA_CODE_HEADER.toLowerCase()];
    const kiosk = await findKiosk(database, String(cameraCode ?? ''));
    if (kiosk && !kiosk.revokedAt) {
      request.kioskId = kiosk.id;
      return recordKioskContact(database, kiosk);
    }
    const limit = kiosk ? undefined : await countGuess(request);
    if (limit?.isAllowed === false && limit.isExceeded) {
      reply.header('Retry-After', limit.ttlInSeconds);
      throw new HttpError(429, 'Too many wrong camera codes. Try again in a minute.');
    }
    throw new HttpError(401, 'Camera code not authorised');
  });
}
