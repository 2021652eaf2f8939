import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { postCapture, sendKioskRequest } from '../support/server-kiosk-client';
import { createSignedInClient } from '../support/server-office-client';
import { createStranger, enrollPerson, startFileServer } from './support/fixtures';

const server = await startFileServer();
const office = await createSignedInClient(server);
const employee = await enrollPerson(server);
const embedding = createStranger();

const createBlankImage = (width: number) =>
  sharp({ create: { width, height: 8, channels: 3, background: 'grey' } });
const pngImage = await createBlankImage(8).png().toBuffer();
const wideImage = await createBlankImage(5000).jpeg().toBuffer();

describe('kiosk API', () => {
  test.each([
    ['face', 'missing', 400, { face: undefined }],
    ['face', 'a PNG', 400, { face: pngImage }],
    ['face', 'a damaged JPEG', 400, { face: Buffer.from([0xff, 0xd8, 0xff, 0]) }],
    ['face', 'too wide', 400, { face: wideImage }],
    ['face', 'too large', 413, { face: Buffer.alloc(1_100_000) }],
    ['embedding', 'too short', 400, { embedding: embedding.slice(0, 128) }],
    ['embedding', 'NaN', 400, { embedding: `[NaN,${embedding.slice(1)}]` }],
    ['embedding', 'null', 400, { embedding: embedding.map(() => null) }],
    ['embedding', 'zero', 400, { embedding: embedding.map(() => 0) }],
    ['embedding', 'beyond float32', 400, { embedding: embedding.map(() => 1e300) }],
    ['specialReason', 'missing', 400, { isSpecial: true }],
    ['specialReason', 'unknown', 400, { isSpecial: true, specialReason: 'holiday' }],
    ['specialNote', 'too long', 400, { specialNote: 'x'.repeat(200_000) }],
    ['capturedAt', 'without an offset', 400, { capturedAt: '2025-01-01T08:00:00' }],
    ['recognitionThreshold', 'too low', 400, { recognitionThreshold: 0.1 }],
    ['id', 'no UUID', 400, { id: '1' }],
  ])('%s that is %s gets a %i that names it', async (field, _problem, status, parts) => {
    expect(await postCapture(server, { embedding, ...parts })).toEqual({
      status,
      body: { message: expect.stringMatching(`^${field}`) },
    });
    expect(await server.query('select from events')).toEqual([]);
  });

  test.each([
    ['fullName', 400, 'PATCH', `/guests/${randomUUID()}`, { fullName: 'A\0B' }],
    ['fullName', 400, 'PATCH', `/guests/${randomUUID()}`, { fullName: ' ' }],
    ['guestId', 422, 'PATCH', '/guests/17', { fullName: 'Grace' }],
    ['guestId', 422, 'PATCH', `/guests/${employee.id}`, { fullName: 'Grace' }],
    ['eventId', 422, 'POST', '/reports', { eventId: randomUUID(), type: 'wrong_person' }],
    ['type', 400, 'POST', '/reports', { eventId: randomUUID(), type: 'other' }],
    ['embedding', 400, 'POST', '/match', { embedding: [1] }],
  ])('an invalid %s gets a %i (%#)', async (field, status, method, path, body) => {
    expect(await sendKioskRequest(server, method, path, body)).toEqual({
      status,
      body: { message: expect.stringMatching(`^${field}`) },
    });
  });

  test.each([
    ['multipart/form-data', 'text'],
    ['multipart/form-data; boundary=b', 'text'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="face"; filename="a"\r\n\r\ncut',
    ],
    ['application/json', '{'],
  ])('a malformed %s body gets a 400 (%#)', async (contentType, body) => {
    const headers = { 'X-Camera-Code': server.cameraCode, 'Content-Type': contentType };
    expect(
      (await fetch(`${server.url}/attendance`, { method: 'POST', headers, body })).status,
    ).toBe(400);
  });
});

describe('back office', () => {
  test.each([
    'attendance',
    'attendance/events',
    'attendance/hours',
    'attendance/incomplete',
    'attendance/manual-entry',
    'special',
    'review',
    'employees',
    'guests',
    'export',
  ])('%s opens with an invalid query', async path => {
    const query = 'page=-1&search=%00&from=0000-13-01&to=a&to=b&status=x&personId=1&reason=x';
    expect((await office.openPage(`/office/${path}?${query}`)).status).toBe(200);
  });

  test.each([
    'unknown',
    'employees/1',
    `employees/${randomUUID()}`,
    `attendance/events/${randomUUID()}`,
  ])('unknown address %# gets a page that says so', async path => {
    expect(await office.openPage(`/office/${path}`)).toMatchObject({
      status: 404,
      text: expect.stringContaining('Page not found'),
    });
  });

  test.each([
    [{ name: 'A\0B' }, 'NUL character'],
    [{ name: 'x'.repeat(121) }, 'Use at most 120 characters.'],
    [{ code: employee.code.toLowerCase() }, `already belongs to ${employee.name}`],
    [{ consentDate: '31/03/2026' }, 'Enter a date'],
  ])('a new employee is refused with the reason (%#)', async (fields, expectedText) => {
    const path = '/office/employees/new';
    const page = await office.submitForm(path, {
      code: 'N1',
      name: 'New',
      consentDate: '2025-01-01',
      returnUrl: path,
      ...fields,
    });
    expect(page).toMatchObject({ path, text: expect.stringContaining(expectedText) });
    expect(await server.query('select from people')).toHaveLength(1);
  });

  test('a download of a reversed period leads to the page with the reason', async () => {
    const { text } = await office.openPage(
      '/office/export/hours.csv?from=2025-02-01&to=2025-01-01',
    );
    expect(text).toContain('The last day cannot be before the first.');
  });
});
