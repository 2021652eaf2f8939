import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadModelRunner } from '@lintel/inference/node';
import { PHOTO_MODEL_NAMES, analyzePhoto } from '@lintel/vision';
import sharp from 'sharp';
import { afterAll, assert, beforeAll, expect, test } from 'vitest';
import { prepareSamples } from '../../dev/samples/prepare-samples';
import { MODELS_DIRECTORY } from '../../server/src/paths';
import { readImage } from '../support/sample-images';
import { createSignedInClient } from '../support/server-office-client';
import { capture, startFileServer } from './support/fixtures';

const samples = await prepareSamples();
const server = await startFileServer();
const office = await createSignedInClient(server);
const directory = await mkdtemp(join(tmpdir(), 'lintel-test-'));
afterAll(() => rm(directory, { recursive: true }));

function addEmployee(code: string, name: string, photo: Buffer) {
  const path = '/office/employees/new';
  return office.submitForm(path, {
    code,
    name,
    consentDate: '2025-03-01',
    photos: new File([photo], 'photo.jpg'),
    returnUrl: path,
  });
}

beforeAll(async () => {
  // As a phone stores it: large, sideways, with an EXIF orientation.
  const photo = await sharp(samples.personBPhoto)
    .rotate(270)
    .resize(2400)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await addEmployee('B1', 'Person B', photo);
});

test('a person enrolled from a phone photo is recognised in another photo', async () => {
  const runner = await loadModelRunner(MODELS_DIRECTORY, PHOTO_MODEL_NAMES);
  const { result } = await runner.run(analyzePhoto(await readImage(samples.personBSecondPhoto)));
  assert(result.kind === 'face');
  expect((await capture(server, result.embedding)).matchedName).toBe('Person B');
  expect((await office.openPage('/office/employees?search=b1')).text).toContain(
    'Person B B1 Enrolled 1 Mar 2025',
  );
});

test.each([
  [
    'No face was found',
    () =>
      sharp({ create: { width: 300, height: 300, channels: 3, background: 'tan' } })
        .png()
        .toBuffer(),
  ],
  ['several faces', () => readFile(samples.groupPhoto)],
  ['too small, blurred or turned away', () => sharp(samples.personDPhoto).blur(6).toBuffer()],
  [
    'already enrolled as Person B (B1)',
    () => sharp(samples.personBSecondPhoto).toColourspace('b-w').png().toBuffer(),
  ],
  [
    'not a JPEG, PNG or WebP',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['at most 25 MB', async () => Buffer.alloc(27_000_000)],
])('a photo is refused with "%s", and nobody is added', async (message, createPhoto) => {
  expect((await addEmployee('X1', 'Refused', await createPhoto())).text).toContain(message);
  expect(await server.query("select from people where code = 'X1'")).toEqual([]);
});

test('enroll-employee refuses photos of two people for one employee', async () => {
  const result = await server.runAdmin([
    'enroll-employee',
    'X2',
    'Two People',
    samples.personCPhoto,
    samples.personDPhoto,
  ]);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('other photos') });
  expect(await server.query("select from people where code = 'X2'")).toEqual([]);
});

test('import-employees reports each row, and importing twice changes nothing', async () => {
  const path = join(directory, 'staff.csv');
  await writeFile(path, 'Code;Name\n003;Person C\n004;Group\n005;No Photo\nB1;Someone Else\n');
  await copyFile(samples.personCPhoto, join(directory, '003.jpg'));
  await copyFile(samples.groupPhoto, join(directory, '004.jpg'));
  const dumpTables = () =>
    server.query(
      'select people::text, templates::text from people left join templates on person_id = id order by id',
    );

  const { stdout, exitCode } = await server.runAdmin(['import-employees', path]);
  expect(exitCode).toBe(1);
  expect(stdout.trim().split('\n')).toEqual([
    '1/4\t003\tPerson C\tadded',
    expect.stringMatching(/^2\/4\t004\tGroup\tadded\tRow 3: 004.jpg: .*several faces/),
    '3/4\t005\tNo Photo\tadded\tRow 4: There is no photo named 005.jpg.',
    '4/4\tB1\tSomeone Else\trefused\tRow 5: The code B1 already belongs to Person B.',
    '3 added, 0 updated, 0 unchanged, 1 refused. Rows that need attention: 3.',
  ]);
  const expectedTables = await dumpTables();
  expect((await server.runAdmin(['import-employees', path])).stdout).toContain(
    '0 added, 0 updated, 3 unchanged',
  );
  expect(await dumpTables()).toEqual(expectedTables);
});

test('an import does not bring back face data that was deleted', async () => {
  const photo = await readFile(samples.personDPhoto);
  await office.submitForm(`${(await addEmployee('D1', 'Person D', photo)).path}/delete-face-data`);
  const { path } = await office.submitForm('/office/employees/import', {
    consentDate: '2025-03-01',
    staffList: new File(['code,name\nD1,Person D'], 'staff.csv'),
    photos: new File([photo], 'D1.jpg'),
  });
  await expect
    .poll(async () => (await office.openPage(path)).text, { timeout: 30_000 })
    .toMatch(/Import finished.*Unchanged Their face data was deleted/);
});
