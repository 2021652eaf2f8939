import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { afterAll, expect } from 'vitest';
import { type TestServer, startTestServer } from '../../support/server';
import { createEmbedding } from '../../support/server-embeddings';
import { type KioskConnection, postCapture } from '../../support/server-kiosk-client';

/** UTC+7 all year, so that local and UTC dates differ in the early morning. */
export const TIME_ZONE = 'Asia/Ho_Chi_Minh';

/** Recent enough that no capture is taken for one from a reset clock. */
const FIRST_DAY = DateTime.now().setZone(TIME_ZONE).minus({ weeks: 10 }).startOf('week');

export function getDate(dayIndex: number): string {
  return FIRST_DAY.plus({ days: dayIndex }).toISODate()!;
}

export function getTime(dayIndex: number, time: string): string {
  return DateTime.fromISO(`${getDate(dayIndex)}T${time}`, { zone: TIME_ZONE }).toISO()!;
}

/** A server that lives as long as the test file. */
export async function startFileServer(environment = {}) {
  const server = await startTestServer({ environment: { TIME_ZONE, ...environment } });
  afterAll(() => server.close());
  return server;
}

/** Posts a capture that must be accepted, and returns the reply. */
export async function capture(
  connection: KioskConnection,
  embedding: number[],
  capturedAt?: string,
  parts = {},
) {
  const { status, body } = await postCapture(connection, {
    embedding,
    ...(capturedAt && { capturedAt }),
    ...parts,
  });
  expect({ status, message: body.message }).toEqual({ status: 200 });
  return body;
}

export function createStranger() {
  return createEmbedding(randomUUID());
}

export async function enrollPerson(
  server: TestServer,
  name = 'Ada Lovelace',
  embedding = createStranger(),
) {
  const code = `E${randomUUID().slice(0, 8)}`;
  return { id: await server.enrollEmbedding(code, name, embedding), code, name, embedding };
}

/** For each of the person's events in time order: its direction if it counts, or else its status. */
export async function listOutcomes(server: TestServer, personId: string): Promise<string[]> {
  const rows = await server.query(
    'select * from events where person_id = $1 order by occurred_at, id',
    [personId],
  );
  return rows.map(row => (row.status === 'counted' ? row.resolved_direction : row.status));
}

export async function listOpenReviewKinds(server: TestServer, eventId: string): Promise<string[]> {
  const rows = await server.query(
    'select kind from review_items where event_id = $1 and resolved_at is null order by kind',
    [eventId],
  );
  return rows.map(row => row.kind);
}

export async function getEventRow(server: TestServer, eventId: string) {
  return (await server.query('select * from events where id = $1', [eventId]))[0];
}

export const SPECIAL_PARTS = { isSpecial: true, specialReason: 'out_of_hours' };
export const GUEST_PARTS = { subjectType: 'guest' };
