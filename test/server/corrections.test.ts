import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createSimilarEmbedding } from '../support/server-embeddings';
import { sendKioskRequest } from '../support/server-kiosk-client';
import { createSignedInClient } from '../support/server-office-client';
import {
  GUEST_PARTS,
  capture,
  createStranger,
  enrollPerson,
  getDate,
  getEventRow,
  getTime,
  listOpenReviewKinds,
  listOutcomes,
  startFileServer,
} from './support/fixtures';

const server = await startFileServer();
const office = await createSignedInClient(server, 'ann@example.com');

async function submitCorrection(eventId: string, intent: string, fields = {}) {
  const path = `/office/attendance/events/${eventId}`;
  const version = String((await getEventRow(server, eventId)).version);
  return office.submitForm(path, { intent, version, returnUrl: path, ...fields });
}

describe('assigning', () => {
  test('moves the event, keeps the original, and later directions follow for both people', async () => {
    const [wrongPerson, rightPerson] = [
      await enrollPerson(server, 'Wrong One'),
      await enrollPerson(server, 'Right One'),
    ];
    const { serverEventId: eventId } = await capture(
      server,
      wrongPerson.embedding,
      getTime(0, '08:00'),
    );
    for (const { embedding } of [wrongPerson, rightPerson])
      await capture(server, embedding, getTime(0, '12:00'));
    await sendKioskRequest(server, 'POST', '/reports', { eventId, type: 'wrong_person' });

    const { text } = await submitCorrection(eventId, 'assign', { employee: 'right one' });
    expect(text).toContain('Assigned from Wrong One to Right One by ann@example.com');
    expect(await listOutcomes(server, wrongPerson.id)).toEqual(['in']);
    expect(await listOutcomes(server, rightPerson.id)).toEqual(['in', 'out']);
    expect(await getEventRow(server, eventId)).toMatchObject({
      matched_person_id: wrongPerson.id,
      occurred_at: new Date(getTime(0, '08:00')),
    });
    expect(await listOpenReviewKinds(server, eventId)).toEqual([]);
  });

  test('never guesses between namesakes', async () => {
    const [first] = [await enrollPerson(server, 'Kim Lee'), await enrollPerson(server, 'Kim Lee')];
    const { serverEventId } = await capture(server, createStranger());
    expect(
      (await submitCorrection(serverEventId, 'assign', { employee: 'Kim Lee' })).text,
    ).toContain('Enter the code.');
    expect((await getEventRow(server, serverEventId)).person_id).toBeNull();
    await submitCorrection(serverEventId, 'assign', { employee: `Kim Lee (${first.code})` });
    expect((await getEventRow(server, serverEventId)).person_id).toBe(first.id);
  });

  test('can add the picture to the template, and voiding takes it out again', async () => {
    const person = await enrollPerson(server);
    const probe = createSimilarEmbedding(person.embedding, 0.45);
    const { serverEventId } = await capture(server, probe);
    await submitCorrection(serverEventId, 'assign', { employee: person.code, addPicture: 'on' });
    expect((await capture(server, probe)).matchedPersonId).toBe(person.id);
    await submitCorrection(serverEventId, 'void');
    expect((await capture(server, probe)).matchedPersonId).toBeNull();
  });

  test("does not add a stranger's picture to the template", async () => {
    const [person, probe] = [await enrollPerson(server), createStranger()];
    const { serverEventId } = await capture(server, probe);
    const { text } = await submitCorrection(serverEventId, 'assign', {
      employee: person.code,
      addPicture: 'on',
    });
    expect(text).toContain('The picture was not added.');
    expect((await capture(server, probe)).matchedPersonId).toBeNull();
  });

  test('a guest capture gives the employee the hours and forgets the guest', async () => {
    const person = await enrollPerson(server);
    const { serverEventId, guestId } = await capture(
      server,
      person.embedding,
      getTime(1, '08:00'),
      GUEST_PARTS,
    );
    await capture(server, person.embedding, getTime(1, '16:00'));
    await submitCorrection(serverEventId, 'assign', { employee: person.code });
    expect(await office.downloadRows('hours', getDate(1))).toMatchObject([
      { code: person.code, hours: '8.00' },
    ]);
    expect(
      await server.query('select embedding from templates where person_id = $1', [guestId]),
    ).toEqual([{ embedding: null }]);
  });
});

test('voiding and restoring change later directions', async () => {
  const person = await enrollPerson(server);
  const { serverEventId } = await capture(server, person.embedding, getTime(2, '08:00'));
  for (const time of ['08:01', '17:00']) await capture(server, person.embedding, getTime(2, time));
  await submitCorrection(serverEventId, 'void');
  expect(await listOutcomes(server, person.id)).toEqual(['void', 'in', 'out']);
  expect((await submitCorrection(serverEventId, 'restore', { version: '0' })).text).toContain(
    'already voided by ann@example.com',
  );
  await submitCorrection(serverEventId, 'restore');
  expect(await listOutcomes(server, person.id)).toEqual(['in', 'duplicate', 'out']);
});

test('each correction closes only the items that it answers', async () => {
  const { serverEventId: eventId } = await capture(
    server,
    createStranger(),
    '1970-01-01T00:10:00Z',
    { sentAt: '1970-01-01T00:40:00Z' },
  );
  const reviewItemId = randomUUID();
  await sendKioskRequest(server, 'POST', '/reports', {
    id: reviewItemId,
    eventId,
    type: 'fake_accepted',
  });
  await submitCorrection(eventId, 'dismiss', { reviewItemId });
  expect(await listOpenReviewKinds(server, eventId)).toEqual([
    'suspect_clock',
    'unmatched_offline',
  ]);
  await submitCorrection(eventId, 'assign', { employee: (await enrollPerson(server)).code });
  expect(await listOpenReviewKinds(server, eventId)).toEqual(['suspect_clock']);
  await submitCorrection(eventId, 'use-implied-time');
  expect(await listOpenReviewKinds(server, eventId)).toEqual([]);
  const event = await getEventRow(server, eventId);
  expect(event.received_at - event.occurred_at).toBe(30 * 60_000);
  expect(event.captured_at).toEqual(new Date('1970-01-01T00:10:00Z'));
});

test('manual entries give hours, count once when submitted twice, and can be moved', async () => {
  await office.submitForm('/office/employees/new', {
    code: 'M1',
    name: 'No Camera',
    consentDate: getDate(0),
  });
  const path = '/office/attendance/manual-entry';
  const checkIn = {
    id: randomUUID(),
    employee: 'm1',
    direction: 'in',
    date: getDate(4),
    time: '09:00',
    returnUrl: path,
  };
  const checkOut = { ...checkIn, id: randomUUID(), direction: 'out', time: '16:30' };
  for (const entry of [checkOut, checkIn, checkIn]) await office.submitForm(path, entry);
  expect(await office.downloadRows('events', getDate(4))).toMatchObject([
    { source: 'manual' },
    { source: 'manual' },
  ]);
  expect(await office.downloadRows('hours', getDate(4))).toMatchObject([
    { code: 'M1', hours: '7.50' },
  ]);

  await submitCorrection(checkOut.id, 'retime', { date: getDate(4), time: '17:00' });
  expect(await office.downloadRows('hours', getDate(4))).toMatchObject([{ hours: '8.00' }]);
  expect(
    (await office.submitForm(path, { ...checkIn, id: randomUUID(), date: '2999-01-01' })).text,
  ).toContain('in the future');
});

test('deleting face data removes every picture and template, and keeps the hours', async () => {
  const person = await enrollPerson(server);
  for (const time of ['08:00', '12:00']) await capture(server, person.embedding, getTime(6, time));
  await office.submitForm(`/office/employees/${person.id}/delete-face-data`);
  const remainingRows = await server.query(
    `select from enrollment_photos where person_id = $1
     union all select from event_faces join events on id = event_id where person_id = $1
     union all select from templates where person_id = $1 and embedding is not null`,
    [person.id],
  );
  expect(remainingRows).toEqual([]);
  expect((await capture(server, person.embedding)).matchedPersonId).toBeNull();
  expect(await office.downloadRows('hours', getDate(6))).toMatchObject([{ hours: '4.00' }]);
});

test('an employee cannot be reactivated while their face is enrolled under another code', async () => {
  const person = await enrollPerson(server);
  const path = `/office/employees/${person.id}/activation`;
  await office.submitForm(path, { isActive: 'false' });
  const rehire = await enrollPerson(server, 'Rehired Person', person.embedding);
  expect((await office.submitForm(path, { isActive: 'true' })).text).toContain(
    'already enrolled as Rehired Person',
  );
  expect((await capture(server, person.embedding)).matchedPersonId).toBe(rehire.id);
});
