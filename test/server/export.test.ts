import { expect, test } from 'vitest';
import { sendKioskRequest } from '../support/server-kiosk-client';
import { createSignedInClient, parseCsv } from '../support/server-office-client';
import { runAdminCommand } from '../support/server-process';
import {
  GUEST_PARTS,
  SPECIAL_PARTS,
  capture,
  createStranger,
  enrollPerson,
  getDate,
  getTime,
  startFileServer,
} from './support/fixtures';

const server = await startFileServer();
const office = await createSignedInClient(server);

test('hours add up by local day, with a night shift whole and gaps flagged', async () => {
  const person = await enrollPerson(server);
  const captures: [number, string, string?][] = [
    [0, '05:00'],
    [0, '12:00'],
    [0, '12:45'],
    [0, '14:00'],
    [1, '08:00'],
    [2, '17:00', 'out'],
    [3, '22:00'],
    [4, '06:30'],
  ];
  for (const [dayIndex, time, direction = 'auto'] of captures) {
    await capture(server, person.embedding, getTime(dayIndex, time), { direction });
  }
  expect(await office.downloadRows('hours', getDate(0), getDate(3))).toMatchObject([
    { date: getDate(0), hours: '8.25', minutes: '495', flags: '' },
    { date: getDate(1), hours: '0.00', flags: 'missing_check_out', last_out: '' },
    { date: getDate(2), hours: '0.00', flags: 'missing_check_in', first_in: '' },
    { date: getDate(3), hours: '8.50', last_out: `${getDate(4)} 06:30:00`, open_reviews: '1' },
  ]);
  expect(await office.downloadRows('hours', getDate(4))).toEqual([]);
  expect((await office.openPage(`/office/attendance/hours?from=${getDate(2)}`)).text).toContain(
    `${person.code} 8:15 No out No in 8:30 – – – 16:45`,
  );
  expect(
    (await office.openPage(`/office/export?from=${getDate(0)}&to=${getDate(3)}`)).text,
  ).toMatch(/No open decisions 1 open review .* 2 incomplete shifts/);
});

test('someone who is still in is listed as in, and not as missing a check-out', async () => {
  const [present, absent] = [
    await enrollPerson(server, 'Still Here'),
    await enrollPerson(server, 'Gone Home'),
  ];
  const getRecentTime = (minutesAgo: number) =>
    new Date(Date.now() - minutesAgo * 60_000).toISOString();
  await capture(server, present.embedding, getRecentTime(60));
  for (const minutesAgo of [60, 10])
    await capture(server, absent.embedding, getRecentTime(minutesAgo));
  expect((await office.openPage('/office/attendance')).text.match(/Still Here|Gone Home/g)).toEqual(
    ['Still Here'],
  );
  expect((await office.openPage('/office/attendance/incomplete')).text).toContain(
    'No incomplete shifts',
  );
});

test("users' text stays text in a spreadsheet", async () => {
  const { embedding } = await enrollPerson(server, '@Nguyễn, "Văn" Đức');
  const notes = ['=1+1', '=1+1\nsecond line', '<b>x</b>', 'Đi công tác; Đà Nẵng'];
  for (const [index, specialNote] of notes.entries()) {
    await capture(server, embedding, getTime(8, `1${index}:00`), { ...SPECIAL_PARTS, specialNote });
  }
  const response = await office.sendRequest(
    `/office/export/events.csv?from=${getDate(8)}&to=${getDate(8)}`,
  );
  expect(response.headers.get('Content-Disposition')).toContain('open-decisions-4.csv');
  const text = Buffer.from(await response.arrayBuffer()).toString();
  expect(text).toMatch(/^\uFEFFlocal_time,.*\r\n/);
  const rows = parseCsv(text);
  expect(rows.map(row => row.special_note)).toEqual([
    "'=1+1",
    "'=1+1\nsecond line",
    notes[2],
    notes[3],
  ]);
  expect(rows[0]).toMatchObject({
    name: `'@Nguyễn, "Văn" Đức`,
    special_reason: 'out_of_hours',
    decision: 'pending',
    threshold: '0.915',
  });
});

test("the command line exports everyone in the server's time zone, and codes keep their zeros", async () => {
  const embedding = createStranger();
  await server.enrollEmbedding('007', 'James', embedding);
  await capture(server, embedding, getTime(10, '08:00'));
  await capture(server, embedding, getTime(10, '15:30'), SPECIAL_PARTS);
  const { guestId } = await capture(server, createStranger(), getTime(10, '23:59:59'), GUEST_PARTS);
  await sendKioskRequest(server, 'PATCH', `/guests/${guestId}`, {
    fullName: 'Grace',
    company: 'Northwind',
  });

  const { stdout, stderr } = await runAdminCommand({ ...server.environment, TIME_ZONE: '' }, [
    'export-attendance',
    '--from',
    getDate(10),
    '--to',
    getDate(10),
  ]);
  expect(parseCsv(stdout)).toMatchObject([
    {
      code: '007',
      direction: 'in',
      local_time: `${getDate(10)} 08:00:00`,
      utc_time: `${getDate(10)}T01:00:00.000Z`,
    },
    { code: '007', direction: 'out' },
    { subject_type: 'guest', name: 'Grace', guest_company: 'Northwind' },
  ]);
  expect(stderr).toContain('1 open decision and 0 open reviews');

  const response = await office.sendRequest(
    `/office/export/hours.csv?from=${getDate(10)}&to=${getDate(10)}&format=spreadsheet-semicolon`,
  );
  expect(await response.text()).toMatch(/;"=""007""";James;.*;7,50;450;/);
});

test('a long export is complete, and abandoned downloads release their connections', async () => {
  const { id } = await enrollPerson(server);
  await server.query(
    `insert into events (id, captured_at, occurred_at, subject_type, direction, person_id)
     select gen_random_uuid(), $2, $2, 'employee', 'in', $1 from generate_series(1, 5000)`,
    [id, getTime(12, '08:00')],
  );
  for (let index = 0; index < 12; index++) {
    const response = await office.sendRequest(
      `/office/export/events.csv?from=${getDate(12)}&to=${getDate(12)}`,
    );
    const reader = response.body!.getReader();
    for (let byteCount = 0; byteCount < 1000;) byteCount += (await reader.read()).value!.length;
    await reader.cancel();
  }
  expect(await office.downloadRows('events', getDate(12))).toHaveLength(5000);
});
