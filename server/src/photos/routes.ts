import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/schema';
import { getIdParameter } from '../office/urls';

export function registerPictureRoutes(app: FastifyInstance, database: Database): void {
  app.get('/photos/:id', async (request, reply) => {
    const { image } = await database
      .selectFrom('enrollmentPhotos')
      .select('image')
      .where('id', '=', getIdParameter(request))
      .executeTakeFirstOrThrow();
    return reply.type('image/jpeg').send(image);
  });

  app.get('/captures/:id', async (request, reply) => {
    const { image } = await database
      .selectFrom('eventFaces')
      .select('image')
      .where('eventId', '=', getIdParameter(request))
      .executeTakeFirstOrThrow();
    return reply.type('image/jpeg').send(image);
  });
}
