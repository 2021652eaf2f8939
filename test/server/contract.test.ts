// One suite, through the kiosk's own HTTP client, for both the fake and the real server.
import { MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY } from '@lintel/contract';
import { EMBEDDING_MODEL_ID, computeMatchScore } from '@lintel/vision';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createHttpAttendanceApi } from '../../src/services/api';
import { FakeAttendanceServer } from '../fakes/fake-attendance-server';
import { serveOverHttp } from '../fakes/http-server';
import { startTestServer } from '../support/server';
import { drawAvatar } from '../support/server-avatars';
import { createEmbedding, createSimilarEmbedding } from '../support/server-embeddings';

async function startFakeServer() {
  const [fake, cameraCode] = [new FakeAttendanceServer(), randomUUID()];
  const enrollEmbedding = (_code, name, embedding) => fake.enrollEmployee(name, embedding);
  return { ...(await serveOverHttp(fake, cameraCode)), cameraCode, enrollEmbedding };
}

describe.each([
  ['fake', startFakeServer],
  ['real', startTestServer],
])('the %s server', (_name, startServer) => {
  let server, api, face, embedding, name;
  let employeeCount = 0;
  const connect = cameraCode =>
    createHttpAttendanceApi({
      serverHost: '127.0.0.1',
      port: server.port,
      useHttps: false,
      cameraCode,
    });

  function sendEvent({ hoursAgo = 0, ...fields } = {}) {
    const defaults = {
      id: randomUUID(),
      capturedAt: new Date(Date.now() - hoursAgo * 3_600_000).toISOString(),
      subjectType: 'employee',
      direction: 'auto',
      isSpecial: false,
      livenessScore: 0.9,
      recognitionThreshold: 0.915,
      embedding,
    };
    return api.sendAttendance({ ...defaults, ...fields }, face);
  }

  beforeAll(async () => {
    server = await startServer();
    api = connect(server.cameraCode);
    face = new Blob([await drawAvatar(1)], { type: 'image/jpeg' });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    name = `Employee ${++employeeCount}`;
    embedding = createEmbedding(name);
    await server.enrollEmbedding(`E${employeeCount}`, name, embedding);
  });

  test('answers a ping with its capabilities, and refuses an unknown camera code', async () => {
    expect((await api.ping()).capabilities).toEqual([MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY]);
    await expect(connect('AAAA-AAAA-AAAA-AAAA').ping()).rejects.toMatchObject({ failure: 401 });
  });

  test('checks a person in, then out, and follows a manual direction', async () => {
    expect(await sendEvent({ hoursAgo: 2 })).toMatchObject({
      matchedName: name,
      resolvedDirection: 'in',
    });
    expect(await sendEvent({ hoursAgo: 1 })).toMatchObject({ resolvedDirection: 'out' });
    expect(await sendEvent({ direction: 'out' })).toMatchObject({ resolvedDirection: 'out' });
  });

  test('answers a repeated id with the first reply, and counts it once', async () => {
    const fields = { id: randomUUID(), capturedAt: new Date(Date.now() - 3_600_000).toISOString() };
    const firstReply = await sendEvent(fields);
    expect(await sendEvent(fields)).toEqual(firstReply);
    expect(await sendEvent()).toMatchObject({ resolvedDirection: 'out' });
  });

  test('below the threshold names nobody and records no attendance', async () => {
    const probe = createSimilarEmbedding(embedding, 0.6);
    const reply = await sendEvent({ embedding: probe, recognitionThreshold: 0.99, hoursAgo: 1 });
    expect(reply).toMatchObject({ matchedPersonId: null, matchedName: null });
    expect(reply.matchScore).toBeCloseTo(computeMatchScore(0.6, 1), 3);
    expect(await sendEvent({ embedding: probe })).toMatchObject({
      matchedName: name,
      resolvedDirection: 'in',
    });
  });

  test('scores a face through /match and records nothing', async () => {
    expect((await api.matchFace({ embedding })).matchScore).toBeCloseTo(1, 3);
    expect(await sendEvent()).toMatchObject({ resolvedDirection: 'in' });
  });

  test('takes a special event whose note has 500 characters with line breaks', async () => {
    const specialNote = `${'đ\n'.repeat(249)}ab`;
    expect(await sendEvent({ isSpecial: true, specialReason: 'other', specialNote })).toMatchObject(
      { matchedName: name },
    );
  });

  test('refuses an embedding of another model or length', async () => {
    await expect(sendEvent({ embeddingModel: 'other-1' })).rejects.toMatchObject({
      failure: 422,
      message: expect.stringContaining(EMBEDDING_MODEL_ID),
    });
    await expect(sendEvent({ embedding: [1, 0] })).rejects.toThrow(/embedding.*512/);
  });

  test('creates a guest, applies each edit once, and greets them by name', async () => {
    const visit = { subjectType: 'guest', embedding: createEmbedding('guest') };
    const { guestId, isNewGuest } = await sendEvent({ ...visit, hoursAgo: 1 });
    expect(isNewGuest).toBe(true);
    const firstEdit = { id: randomUUID(), fullName: 'Vra' };
    await api.updateGuest(guestId, firstEdit);
    await api.updateGuest(guestId, { id: randomUUID(), fullName: 'Vera' });
    await api.updateGuest(guestId, firstEdit);
    expect(await sendEvent(visit)).toMatchObject({
      guestId,
      matchedName: 'Vera',
      resolvedDirection: 'out',
    });
    await expect(api.updateGuest(randomUUID(), { fullName: 'A' })).rejects.toMatchObject({
      failure: 422,
    });
  });

  test('takes a report twice, and refuses one about an unknown event', async () => {
    const report = { id: randomUUID(), eventId: randomUUID(), type: 'wrong_person' };
    await expect(api.sendReport(report)).rejects.toMatchObject({ failure: 422 });
    await sendEvent({ id: report.eventId });
    await api.sendReport(report);
    await expect(api.sendReport(report)).resolves.toBeUndefined();
  });
});
