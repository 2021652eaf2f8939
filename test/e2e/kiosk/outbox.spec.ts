import { PERSON_A, PERSON_B, expect, test } from '../support/kiosk-test';

async function checkGuestEdit({ page, kiosk, backend }) {
  await kiosk.choose('Guest');
  await kiosk.capture('stranger', 'Checked inGuest');
  await kiosk.press('Edit guest');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await kiosk.press('Save');
  await expect(page.getByText('This is required')).toBeVisible();
  await kiosk.getField('Full name').fill('Vera Lindqvist');
  await kiosk.getField('Company').fill('Northwind');
  await kiosk.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await expect
    .poll(backend.listGuests)
    .toMatchObject([{ fullName: 'Vera Lindqvist', company: 'Northwind' }]);
}

async function checkOfflineQueue({ kiosk, backend }) {
  await backend.stop();
  await kiosk.capture('personA', 'Saved offline');
  await kiosk.capture('personB', 'Saved offline');
  await expect(kiosk.status).toHaveText('Offline2 queued');
  await expect.poll(async () => (await kiosk.getHistory('sound')).length).toBe(3);
  const restoredAt = new Date();
  await backend.start();
  await expect(kiosk.status).toHaveText('Online0 queued');
  const [, ...events] = await backend.listEvents();
  expect(events).toMatchObject([{ name: PERSON_A }, { name: PERSON_B }]);
  expect(events[0].capturedAt < events[1].capturedAt && events[1].capturedAt < restoredAt).toBe(
    true,
  );
}

async function checkReport({ page, kiosk, backend }) {
  await kiosk.reportLast('Wrong person');
  await expect.poll(backend.listReports).toMatchObject([{ type: 'wrong_person' }]);
  await kiosk.openSettings();
  await kiosk.openItem('Report queue');
  await expect(page.getByText('Wrong person', { exact: true }).locator('../..')).toContainText(
    new RegExp(`${PERSON_B}.*Sent`),
  );
}

for (const backendKind of ['fake', 'real', 'minimal']) {
  test.describe(`against the ${backendKind} server`, () => {
    test.use({ backendKind });

    test('acceptance check 6: guest edit; acceptance check 8: offline queue; acceptance check 9: report', async ({
      page,
      kiosk,
      backend,
    }) => {
      const fixtures = { page, kiosk, backend };
      await test.step('guest edit', () => checkGuestEdit(fixtures));
      await test.step('offline queue', () => checkOfflineQueue(fixtures));
      await test.step('report', () => checkReport(fixtures));
    });
  });
}

test("a refused event shows the server's message and can be retried from the log", async ({
  page,
  kiosk,
  backend,
}) => {
  backend.getFault = callName =>
    callName === 'ping' ? undefined : { failure: 422, message: 'Site <b>closed</b>' };
  await kiosk.capture('personA', 'Site <b>closed</b>');
  backend.start();
  await kiosk.openSettings();
  await kiosk.openItem('Event log');
  await kiosk.choose('Sent');
  await expect(page.getByText('No events match')).toBeVisible();
  await kiosk.choose('Rejected');
  await kiosk.openItem('Not identified yet');
  await kiosk.press('Retry');
  await expect(page.getByRole('dialog')).toContainText(
    new RegExp(`${PERSON_A}.*threshold 0\\.915Sent`),
  );
});
