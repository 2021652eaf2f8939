// Journeys that cross the kiosk and the back office, on the production server and PostgreSQL.
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import {
  assignReviewItem,
  createKiosk,
  decideSpecialEvent,
  downloadExport,
  importEmployees,
  signIn,
} from '../back-office/actions';
import { getEnrollmentPhotos, startProductionServer } from '../support/backends';
import { PERSON_A, PERSON_B, expect, test as kioskTest } from '../support/kiosk-test';

const test = kioskTest.extend({
  backendKind: 'real',
  async emptyServer({ browserName: _browserName }, use) {
    const server = await startProductionServer();
    await use(server);
    await server.close();
  },
  async office({ browser }, use) {
    const page = await browser.newPage();
    await use(page);
    await page.close();
  },
});

test('import, create a kiosk, set it up, check in and out, report, correct, export', async ({
  newKiosk: kiosk,
  office,
  emptyServer: server,
}) => {
  const photos = Object.values(await getEnrollmentPhotos()).map(async (path, index) => ({
    name: `E${index + 1}${extname(path)}`,
    mimeType: 'application/octet-stream',
    buffer: await readFile(path),
  }));
  await signIn(office, server.url, await server.createUser());
  await importEmployees(
    office,
    `Code;Name\nE1;${PERSON_A}\nE2;${PERSON_B}\nE3;Mai Trần\n`,
    await Promise.all(photos),
  );
  await kiosk.setUp(server.url, {
    port: server.port,
    cameraCode: await createKiosk(office, 'Main entrance'),
  });

  await kiosk.capture('personA', `Checked in${PERSON_A}`);
  await kiosk.choose('Check-out');
  await kiosk.capture('personA', `Checked out${PERSON_A}`);
  await kiosk.choose('Auto');
  await kiosk.capture('personB', `Checked in${PERSON_B}`);
  await kiosk.reportLast('Wrong person');
  await expect
    .poll(() => server.query('select kind from review_items'))
    .toEqual([{ kind: 'wrong_person' }]);

  await assignReviewItem(office, 'wrong person', 'E3');
  expect((await downloadExport(office, 'Events')).rows).toMatchObject([
    { name: PERSON_A, direction: 'in' },
    { name: PERSON_A, direction: 'out' },
    { name: 'Mai Trần', direction: 'in' },
  ]);
  expect((await downloadExport(office, 'Daily hours')).rows.map(row => row.code)).toEqual([
    'E1',
    'E3',
  ]);
});

test('arm, capture offline, reload, reconnect, approve, find it in the export', async ({
  page,
  kiosk,
  camera,
  office,
  backend,
}) => {
  const note = '<b>x</b> Đi công tác Đà Nẵng';
  await backend.stop();
  await kiosk.armSpecial('Business trip', note);
  await kiosk.capture('personA', /Saved offline.*Special: Business trip/);
  const savedAt = new Date();
  await camera.show('nobody');
  await page.reload();
  await expect(kiosk.status).toHaveText('Offline1 queued');
  await backend.start();
  await expect(kiosk.status).toHaveText('Online0 queued');

  await signIn(office, backend.url, await backend.createUser());
  await decideSpecialEvent(office, PERSON_A, 'Approve');
  const { rows } = await downloadExport(office, 'Events');
  expect(rows).toMatchObject([
    { name: PERSON_A, special_reason: 'business_trip', special_note: note, decision: 'approved' },
  ]);
  expect(Date.parse(rows[0].utc_time)).toBeLessThan(savedAt.getTime());
});
