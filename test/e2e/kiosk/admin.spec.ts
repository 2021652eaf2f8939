import { ADMIN_PIN } from '../support/kiosk-page';
import { PERSON_A, expect, test } from '../support/kiosk-test';

test('acceptance check 11: PIN lock', async ({ page, kiosk }) => {
  await page.getByRole('timer').click({ delay: 1000 });
  await expect(kiosk.getField('Admin PIN')).toBeHidden();
  await kiosk.openPinScreen();
  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    /Try again in [45]:\d\d/,
  ]) {
    await expect(kiosk.getField('Admin PIN')).toHaveValue('');
    await kiosk.getField('Admin PIN').fill('00000');
    await expect(page.getByText(message)).toBeVisible();
  }

  await page.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() + 86_400_000;
  });
  await page.reload();
  await kiosk.openPinScreen();
  await expect(page.getByText(/Try again in 4:\d\d/)).toBeVisible();
  await expect(kiosk.getField('Admin PIN')).toBeHidden();
});

test('the recovery code resets a forgotten PIN, and a change needs the current one', async ({
  page,
  kiosk,
}) => {
  async function submitNewPin(proofLabel, proof, pin) {
    await kiosk.getField(proofLabel).fill(proof);
    await kiosk.getField('New PIN').fill(pin);
    await kiosk.getField('Repeat the PIN').fill(pin);
    await kiosk.press('Save');
  }
  await kiosk.openPinScreen();
  await kiosk.press('Forgot the PIN?');
  await submitNewPin('Recovery code', kiosk.recoveryCode.toLowerCase(), '1357');
  await expect(page.getByTestId('recovery-code')).toHaveText(/^\w{4}-\w{4}-\w{4}$/);
  await kiosk.press('Done');

  await kiosk.openItem('Change PIN');
  await submitNewPin('Current PIN', ADMIN_PIN, '97531864');
  await expect(page.getByText('That is not right')).toBeVisible();
  await submitNewPin('Current PIN', '1357', '97531864');
  await kiosk.press('Done');
  await page.reload();
  await kiosk.openSettings('97531864');
});

test('kiosk options are validated, stored, and take effect without a restart', async ({
  page,
  kiosk,
}) => {
  await kiosk.openSettings();
  await kiosk.openItem('Kiosk options');
  await kiosk.getField('Kiosk name (optional)').fill('North door');
  await kiosk.getField('Cooldown seconds').fill('soon');
  await kiosk.choose('Back');
  await page.getByRole('switch', { name: 'Sound' }).click();
  await kiosk.press('Back');
  await kiosk.press('Keep editing');
  await kiosk.press('Save');
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await kiosk.getField('Cooldown seconds').fill('0');
  await kiosk.press('Save');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await kiosk.returnToKiosk();

  await kiosk.capture('personA', `Checked in${PERSON_A}`);
  await kiosk.stepAway();
  await kiosk.capture('personA', `Checked out${PERSON_A}`);
  expect(await kiosk.getHistory('sound')).toEqual([]);
  await expect(page.locator('video')).toHaveCSS('transform', 'none');
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('North door');
});

test('the connection test and the device check report their figures', async ({
  page,
  kiosk,
  camera,
  backend,
}) => {
  backend.fake.ping = async () => ({ serverTime: new Date(Date.now() + 95_000).toISOString() });
  await kiosk.openSettings();
  await kiosk.openItem('Connection test');
  await expect(page.getByText(/Tablet is 9\d s behind/)).toBeVisible();
  await expect(page.getByText('differ by more than a minute')).toBeVisible();
  for (const [failure, message] of [
    ['no_reply', 'No answer from the server'],
    ['invalid_reply', 'That is not an attendance server'],
  ]) {
    backend.getFault = () => ({ failure });
    await kiosk.press('Test again');
    await expect(page.getByText(message)).toBeVisible();
  }

  await kiosk.press('Back');
  await camera.show('personA');
  await kiosk.openItem('Device check');
  await expect(page.getByText('640 × 480')).toBeVisible();
  await expect(page.getByText('Not measured yet')).toHaveCount(0);
  await kiosk.press('Back');
  await kiosk.openItem('Event log');
  await expect(page.getByText('No events yet')).toBeVisible();
});
