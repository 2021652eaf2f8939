import { MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY } from '@lintel/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { recordCapture } from '../attendance/record-capture';
import type { Context } from '../context';
import { computeBestScore } from '../gallery/match-rules';
import { editGuest } from '../guests/guests';
import { recordReport } from '../review/review-items';
import { assertFaceImage, readProbe } from './face-input';
import {
  ATTENDANCE_SCHEMA,
  GUEST_EDIT_SCHEMA,
  MATCH_SCHEMA,
  PING_SCHEMA,
  REPORT_SCHEMA,
} from './route-schemas';

export function registerKioskRoutes(instance: FastifyInstance, context: Context): void {
  const app = instance.withTypeProvider<ZodTypeProvider>();
  const { database, gallery } = context;

  app.get('/ping', { schema: PING_SCHEMA, logLevel: 'warn' }, () => ({
    serverTime: new Date().toISOString(),
    capabilities: [MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY],
  }));

  app.post('/attendance', { schema: ATTENDANCE_SCHEMA }, async ({ body, kioskId }) => {
    const embedding = readProbe(body);
    await assertFaceImage(body.face);
    return recordCapture(context, {
      ...body,
      id: body.id.toLowerCase(),
      kioskId,
      embedding,
      capturedAt: new Date(body.capturedAt),
      sentAt: body.sentAt ? new Date(body.sentAt) : null,
      receivedAt: new Date(),
    });
  });

  app.post('/match', { schema: MATCH_SCHEMA }, async ({ body }) => {
    const probe = readProbe(body);
    const indexes = await gallery.loadIndexes(database);
    return { matchScore: computeBestScore(indexes.employee.findNearest(probe)) };
  });

  app.patch('/guests/:guestId', { schema: GUEST_EDIT_SCHEMA }, async ({ params, body }, reply) => {
    await editGuest(database, params.guestId, body);
    return reply.code(204).send(null);
  });

  app.post('/reports', { schema: REPORT_SCHEMA }, async ({ body }, reply) => {
    await recordReport(database, body);
    return reply.code(204).send(null);
  });
}
