import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createHttpAttendanceApi } from '../../src/services/api';
import { testConnection } from '../../src/services/connection';

const REPORT = { eventId: crypto.randomUUID(), type: 'wrong_person' };
const clock = { getMonotonicMs: () => performance.now() };

let handleRequest, api;
const server = createServer((request, response) => handleRequest(response, request));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  api = createHttpAttendanceApi({
    serverHost: '127.0.0.1',
    port,
    useHttps: false,
    cameraCode: 'A-1',
  });
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([
  ['a dropped connection', 'offline', response => response.destroy()],
  ['no reply within the timeout', 'offline', () => undefined],
  ['a 401', 'unauthorized', response => response.writeHead(401).end()],
  ['an HTML page', 'not_api', response => response.end('<html></html>')],
  ['other JSON', 'not_api', response => response.end('{"ok":true}')],
  ['a redirect', 'not_api', response => response.writeHead(302, { location: '/login' }).end()],
  ['a 404', 'not_api', response => response.writeHead(404).end()],
  ['a 503', 'server_error', response => response.writeHead(503).end()],
])('the connection test reads %s as %s', async (_name, status, handler) => {
  handleRequest = handler;
  expect(await testConnection(api, clock)).toEqual({ status });
});

test('the connection test sends the camera code and measures skew', async () => {
  handleRequest = (response, request) => {
    const serverTime = new Date(Date.now() - 3_600_000).toISOString();
    response.end(JSON.stringify({ serverTime, capabilities: [request.headers['x-camera-code']] }));
  };
  const { skewMs, latencyMs, capabilities } = await testConnection(api, clock);
  expect(capabilities).toEqual(['A-1']);
  expect(Math.abs(skewMs - 3_600_000)).toBeLessThanOrEqual(latencyMs + 2);
});

test.each(['', '{}', '{"id":4}'])('the body "%s" acknowledges a report', async body => {
  handleRequest = response => response.end(body);
  await expect(api.sendReport(REPORT)).resolves.toBeUndefined();
});

test("a proxy's page does not acknowledge a report", async () => {
  handleRequest = response => response.end('<html>Sign in</html>');
  await expect(api.sendReport(REPORT)).rejects.toMatchObject({ failure: 'invalid_reply' });
});

test("a 4xx carries the server's message, and never its HTML", async () => {
  handleRequest = response => response.writeHead(409).end('{"message":"Closed today"}');
  await expect(api.sendReport(REPORT)).rejects.toMatchObject({
    failure: 409,
    message: 'Closed today',
  });
  handleRequest = response => response.writeHead(413).end('<html></html>');
  await expect(api.sendReport(REPORT)).rejects.toMatchObject({ failure: 413, message: 'HTTP 413' });
});

test('plain HTTP to a public host is refused before any request', async () => {
  const request = vi.fn();
  vi.spyOn(axios, 'create').mockReturnValueOnce({ request });
  const publicApi = createHttpAttendanceApi({
    serverHost: 'hr.invalid',
    port: null,
    useHttps: false,
    cameraCode: 'A',
  });
  await expect(publicApi.ping()).rejects.toThrow('Plain HTTP to public host hr.invalid is refused');
  expect(request).not.toHaveBeenCalled();
});
