import { expect, test } from 'vitest';
import { type OfficeClient, createSignedInClient } from '../support/server-office-client';
import {
  SPECIAL_PARTS,
  capture,
  createStranger,
  enrollPerson,
  getDate,
  getEventRow,
  getTime,
  listOutcomes,
  startFileServer,
} from './support/fixtures';

const server = await startFileServer();
const ann = await createSignedInClient(server, 'ann@example.com');
const bob = await createSignedInClient(server, 'bob@example.com');

async function captureSpecial(embedding: number[], time: string, parts = {}): Promise<string> {
  return (await capture(server, embedding, time, { ...SPECIAL_PARTS, ...parts })).serverEventId;
}

function submitDecision(office: OfficeClient, decision: string, selection: string[], comment = '') {
  return office.submitForm('/office/special', { decision, selection, comment });
}

test('an undecided event counts, a declined one does not, and each decision is kept', async () => {
  const person = await enrollPerson(server);
  const id = await captureSpecial(person.embedding, getTime(0, '05:00'));
  for (const time of ['08:00', '17:00']) await capture(server, person.embedding, getTime(0, time));
  expect(await ann.downloadRows('hours', getDate(0))).toMatchObject([
    { hours: '3.00', flags: 'missing_check_out', open_decisions: '1' },
  ]);

  await submitDecision(ann, 'declined', [`${id}:0`], 'Not agreed');
  expect(await listOutcomes(server, person.id)).toEqual(['declined', 'in', 'out']);
  expect(await ann.downloadRows('hours', getDate(0))).toMatchObject([
    { hours: '9.00', flags: '', decision: 'declined', open_decisions: '0' },
  ]);
  expect((await ann.downloadRows('events', getDate(0)))[0]).toMatchObject({
    direction: '',
    decision: 'declined',
    decided_by: 'ann@example.com',
    decision_comment: 'Not agreed',
  });

  await submitDecision(bob, 'approved', [`${id}:1`]);
  expect(await listOutcomes(server, person.id)).toEqual(['in', 'out', 'in']);
  expect(
    (await ann.openPage(`/office/special?status=approved&search=${person.code}`)).text,
  ).toMatch(
    /Declined by ann@example.com, \d+ \w+ \d{4}, \d\d:\d\d Not agreed Approved by bob@example.com/,
  );
});

test('of two reviewers who decide at once, the second is told who was first', async () => {
  const id = await captureSpecial((await enrollPerson(server)).embedding, getTime(1, '05:00'));
  const [annPage, bobPage] = await Promise.all([
    submitDecision(ann, 'approved', [`${id}:0`]),
    submitDecision(bob, 'declined', [`${id}:0`]),
  ]);
  const changes = await server.query('select * from event_changes where event_id = $1', [id]);
  expect(changes).toHaveLength(1);
  const [{ action, user_email }] = changes;
  expect((await getEventRow(server, id)).decision).toBe(action);
  expect((action === 'approved' ? bobPage : annPage).text).toContain(
    `already ${action} by ${user_email}`,
  );
});

test('several events are decided at once, except one that belongs to nobody', async () => {
  const { embedding } = await enrollPerson(server);
  const ids = [
    await captureSpecial(embedding, getTime(2, '05:00')),
    await captureSpecial(createStranger(), getTime(2, '06:00')),
    await captureSpecial(embedding, getTime(2, '07:00')),
  ];
  const { text } = await submitDecision(
    ann,
    'approved',
    ids.map(id => `${id}:0`),
  );
  expect(text).toMatch(/Approved 2 events\..*Assign it to a person/);
  expect((await ann.downloadRows('events', getDate(2))).map(row => row.decision)).toEqual([
    'approved',
    'pending',
    'approved',
  ]);
});

test('an approval does not follow an event to another person', async () => {
  const [wrongPerson, rightPerson] = [await enrollPerson(server), await enrollPerson(server)];
  const id = await captureSpecial(wrongPerson.embedding, getTime(3, '05:00'));
  await submitDecision(ann, 'approved', [`${id}:0`]);
  await ann.submitForm(`/office/attendance/events/${id}`, {
    intent: 'assign',
    version: '1',
    employee: rightPerson.code,
  });
  expect(await getEventRow(server, id)).toMatchObject({
    person_id: rightPerson.id,
    decision: 'pending',
  });
});

test('the list filters by person, reason and local date, and has pages', async () => {
  const { embedding } = await enrollPerson(server, 'Trần Thị Đào');
  await captureSpecial(embedding, getTime(10, '00:30'), {
    specialReason: 'business_trip',
    specialNote: 'Note-A',
  });
  for (let dayIndex = 11; dayIndex <= 30; dayIndex++) {
    await captureSpecial(embedding, getTime(dayIndex, '00:30'), {
      specialNote: `Note-${dayIndex}`,
    });
  }
  const listNotes = async (query: string) =>
    (await ann.openPage(`/office/special?${query}`)).text.match(/Note-\w+/g);
  expect(await listNotes('reason=business_trip')).toEqual(['Note-A']);
  expect(await listNotes(`from=${getDate(11)}&to=${getDate(12)}`)).toEqual(['Note-11', 'Note-12']);
  expect(await listNotes('search=dao+tran')).toHaveLength(20);
  expect(await listNotes('search=dao+tran&page=2')).toEqual(['Note-30']);
  expect(await listNotes('search=%25')).toBeNull();
  expect(await listNotes('status=declined')).toBeNull();
});
