import { ADMIN_PIN } from '../support/kiosk-page';
import { expect, test } from '../support/kiosk-test';

test('acceptance check 1: first run', async ({ page, newKiosk: kiosk, appUrl, backend }) => {
  await page.goto(appUrl);
  await expect(page.getByRole('heading', { name: 'Set up this kiosk' })).toBeVisible();
  await expect(kiosk.getField('Server address')).toHaveValue(new URL(appUrl).origin);
  await kiosk.getField('Server address').fill('attendance');
  await expect(page.getByRole('switch', { name: 'Use HTTPS' })).toBeChecked();
  await expect(kiosk.getButton('Save')).toBeDisabled();

  for (const [label, invalidText, message] of [
    ['Server address', '300.1.1.1', 'Enter a name such as'],
    ['Server address', 'http://hr.invalid', 'HTTPS must be on'],
    ['Camera code', ' ', 'This is required'],
    ['Admin PIN', ADMIN_PIN.slice(0, 3), 'Use 4 to 8 digits'],
  ]) {
    await kiosk.fillSetup(backend);
    await expect(kiosk.getButton('Save')).toBeEnabled();
    await kiosk.getField(label).fill(invalidText);
    await kiosk.getField(label).blur();
    await expect(page.getByText(message)).toBeVisible();
    await expect(kiosk.getButton('Save')).toBeDisabled();
  }

  await kiosk.fillSetup(backend);
  await expect(page.getByText('Without HTTPS')).toBeVisible();
  await kiosk.press('Save');
  await expect(page.getByText('Latency')).toBeVisible();
  await page.reload();
  await expect(kiosk.prompt).toHaveText('Stand here to check in or out');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Employee', 'Auto']);
});

test('a failed connection test says why and allows saving anyway', async ({
  page,
  newKiosk: kiosk,
  appUrl,
  backend,
}) => {
  await page.goto(appUrl);
  await kiosk.fillSetup({ ...backend, cameraCode: 'WRONG' });
  await kiosk.press('Save');
  await expect(page.getByRole('dialog')).toContainText('Camera code not authorised');
  await kiosk.press('Save anyway');
  await kiosk.press('Start the kiosk');
  await kiosk.capture('personA', 'Saved, not sent yet');
  await expect(kiosk.status).toHaveText('Camera code not authorised1 queued');

  await kiosk.openSettings();
  await kiosk.openItem('Server');
  await kiosk.getField('Camera code').fill(backend.cameraCode);
  await kiosk.press('Save');
  await expect.poll(backend.listEvents).toHaveLength(1);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('acceptance check 12: camera denied', async ({ page, context, kiosk }) => {
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(kiosk.getButton('Special')).toBeHidden();
    await kiosk.press('Open system settings');
    await expect(page.getByText('then allow Camera')).toBeVisible();
    await context.grantPermissions(['camera']);
    await expect(kiosk.frame).toHaveText('Searching');
  });
});

test('a second tab waits until the first one closes', async ({ page, context, kiosk, appUrl }) => {
  await expect(kiosk.frame).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto(appUrl);
  await expect(secondPage.getByText('Lintel is open in another tab')).toBeVisible();
  await page.close();
  await expect(secondPage.getByTestId('connection-status')).toContainText('Online');
});
