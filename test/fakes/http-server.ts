import {
  CAMERA_CODE_HEADER,
  FACE_PART_NAME,
  attendancePartsSchema,
  guestEditRequestSchema,
  matchRequestSchema,
  reportRequestSchema,
} from '@lintel/contract';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { arrayBuffer } from 'node:stream/consumers';
import { ZodError, prettifyError } from 'zod';
import { ApiError, type AttendanceApi } from '../../src/services/api';

const CORS_HEADERS = new Headers({
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-allow-methods': '*',
});

async function routeRequest(api: AttendanceApi, request: IncomingMessage): Promise<unknown> {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const body = new Response(await arrayBuffer(request), { headers });
  const [, resource, id] = (request.url ?? '').split('/').map(decodeURIComponent);
  switch (`${request.method} ${resource}`) {
    case 'GET ping':
      return api.ping();
    case 'POST attendance': {
      // React Native's global FormData type hides the standard one's iterator.
      const form = (await body.formData()) as unknown as Iterable<[string, string | Blob]>;
      const { [FACE_PART_NAME]: face, ...parts } = Object.fromEntries(form);
      if (!(face instanceof Blob)) throw new ApiError(400, `${FACE_PART_NAME} is required`);
      return api.sendAttendance(attendancePartsSchema.parse(parts), face);
    }
    case 'PATCH guests':
      return api.updateGuest(id, guestEditRequestSchema.parse(await body.json()));
    case 'POST reports':
      return api.sendReport(reportRequestSchema.parse(await body.json()));
    case 'POST match':
      return api.matchFace(matchRequestSchema.parse(await body.json()));
    default:
      throw new ApiError(404, 'Not found');
  }
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, error: unknown): void {
  if (error instanceof ZodError) return sendJson(response, 400, { message: prettifyError(error) });
  const { failure = 500, message } = error as ApiError;
  if (failure === 'no_reply') response.destroy();
  else if (failure === 'invalid_reply') response.end('<html>Sign in to this network</html>');
  else sendJson(response, failure, { message });
}

export interface FakeHttpServer {
  port: number;
  close(): Promise<void>;
}

/** Serves `api` over HTTP on loopback, so that the real client and the real build can use a fake. */
export async function serveOverHttp(
  api: AttendanceApi,
  cameraCode: string,
): Promise<FakeHttpServer> {
  const server = createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') return void response.end();
    if (request.headers[CAMERA_CODE_HEADER.toLowerCase()] !== cameraCode) {
      return sendJson(response, 401, { message: 'Camera code not authorised' });
    }
    routeRequest(api, request).then(
      reply => sendJson(response, 200, reply ?? {}),
      error => sendError(response, error),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
