import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server';
import { closeContext, openContext, runInTransaction } from '../../server/src/context';
import { acquireTimelineLock } from '../../server/src/database/locks';
import { parseSettings } from '../../server/src/settings';
import { createTestDatabase, queryDatabase } from '../support/database';
import { postCapture, sendKioskRequest } from '../support/server-kiosk-client';
import { createSignedInClient } from '../support/server-office-client';
import { startServerProcess } from '../support/server-process';
import {
  GUEST_PARTS,
  SPECIAL_PARTS,
  capture,
  createStranger,
  enrollPerson,
  getTime,
  listOutcomes,
  startFileServer,
} from './support/fixtures';
import { startDatabaseProxy } from './support/tcp-proxy';

const POLL_OPTIONS = { timeout: 30_000 };

const server = await startFileServer();

/** Calls `interrupt` while `sendRequest` waits, inside its transaction, for the person's lock. */
async function interruptRequest<Reply>(
  personId: string,
  sendRequest: () => Promise<Reply>,
  interrupt: () => unknown,
) {
  const { reply } = await runInTransaction(server.context, async ({ database }) => {
    await acquireTimelineLock(database, personId);
    const reply = sendRequest();
    const listWaiters = () =>
      server.query(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
      );
    await expect.poll(listWaiters, POLL_OPTIONS).toHaveLength(1);
    await interrupt();
    return { reply };
  });
  return reply;
}

test('with the database down it answers 503, and recovers by itself', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const { url, stop } = await startServerProcess({
    ...server.environment,
    DATABASE_URL: proxy.url,
  });
  onTestFinished(() => stop('SIGKILL').then(proxy.stop));
  const connection = { url, cameraCode: server.cameraCode };
  const office = Object.assign(await createSignedInClient(server), { serverUrl: url });
  const person = await enrollPerson(server);
  const event = { id: randomUUID(), embedding: person.embedding };
  const listStatuses = async () => {
    const replies = [
      postCapture(connection, event),
      sendKioskRequest(connection, 'GET', '/ping'),
      fetch(`${url}/health`),
      office.openPage('/office/review'),
    ];
    return (await Promise.all(replies)).map(reply => reply.status);
  };

  expect(
    (await interruptRequest(person.id, () => postCapture(connection, event), proxy.stop)).status,
  ).toBe(503);
  expect(await listStatuses()).toEqual([503, 503, 503, 503]);
  await proxy.start();
  expect(await listStatuses()).toEqual([200, 200, 200, 200]);
  expect(await listOutcomes(server, person.id)).toEqual(['in']);
});

test('on SIGTERM it finishes the request in progress and exits, having logged only JSON', async () => {
  const { id, embedding } = await enrollPerson(server);
  onTestFinished(() => server.start());
  let exitCode;
  const reply = await interruptRequest(
    id,
    () => postCapture(server, { embedding }),
    async () => {
      exitCode = server.stop();
      const isHealthy = () =>
        fetch(`${server.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        );
      await expect.poll(isHealthy, POLL_OPTIONS).toBe(false);
    },
  );
  expect(reply.status).toBe(200);
  expect(await exitCode).toBe(0);
  for (const line of server.getProcess().logLines) expect(JSON.parse(line)).toHaveProperty('level');
});

test('retention deletes old pictures and guest templates, but not what awaits a person', async () => {
  const [{ embedding }, oldGuest, recentGuest] = [
    await enrollPerson(server),
    createStranger(),
    createStranger(),
  ];
  const replies = [
    await capture(server, embedding, getTime(0, '08:00')),
    await capture(server, oldGuest, getTime(0, '08:00'), GUEST_PARTS),
    await capture(server, embedding, getTime(0, '20:00'), SPECIAL_PARTS),
    await capture(server, createStranger(), getTime(0, '08:00')),
  ];
  await server.query("update event_faces set created_at = now() - interval '46 days'");
  await server.query("update events set received_at = now() - interval '91 days'");
  replies.push(await capture(server, recentGuest, undefined, GUEST_PARTS));
  await server.stop();
  await server.start();

  await expect
    .poll(
      () => server.query('select person_id from templates where embedding is null'),
      POLL_OPTIONS,
    )
    .toEqual([{ person_id: replies[1].guestId }]);
  const faces = await server.query('select event_id from event_faces');
  expect(faces.map(face => face.event_id).sort()).toEqual(
    replies
      .slice(2)
      .map(reply => reply.serverEventId)
      .sort(),
  );
  expect((await capture(server, oldGuest, undefined, GUEST_PARTS)).isNewGuest).toBe(true);
});

test('concurrent starts migrate once, and see nothing of a development server', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await (await startDevServer({ databaseUrl: database.url, port: 0 })).close();
  const settings = parseSettings({ DATABASE_URL: database.url });
  await Promise.all([1, 2, 3].map(() => openContext(settings).then(closeContext)));
  expect(
    await queryDatabase(database.url, 'select from users union all select from kiosks'),
  ).toEqual([]);
  expect(await queryDatabase(database.url, 'select from lintel_dev.users')).toHaveLength(1);
});

test('OpenAPI describes the kiosk calls and nothing else', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual([
    '/ping',
    '/attendance',
    '/match',
    '/guests/{guestId}',
    '/reports',
  ]);
  const { schema } = paths['/attendance'].post.requestBody.content['multipart/form-data'];
  expect(schema.properties.face).toEqual({ type: 'string', format: 'binary' });
});

test.each([
  ['DATABASE_URL', ''],
  ['TIME_ZONE', 'Mars/Olympus'],
  ['PORT', 'http'],
  ['TLS_CERT_FILE', 'server.crt'],
])('an invalid %s is named', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL: server.databaseUrl, [name]: value })).toThrow(name);
});
