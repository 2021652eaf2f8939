import swagger from '@fastify/swagger';
import { CAMERA_CODE_HEADER } from '@lintel/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes every route that is registered later and has a summary. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lintel kiosk API', version: '1.0.0' },
      components: {
        securitySchemes: { cameraCode: { type: 'apiKey', in: 'header', name: CAMERA_CODE_HEADER } },
      },
      security: [{ cameraCode: [] }],
    },
    transform: route =>
      route.schema?.summary
        ? jsonSchemaTransform(route)
        : { schema: { hide: true }, url: route.url },
  });
  app.get('/openapi.json', () => app.swagger());
}
