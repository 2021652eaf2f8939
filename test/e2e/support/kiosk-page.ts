import { expect, type Page } from '@playwright/test';
import type { FakeCamera } from './fake-camera';
import { recordKioskHistory } from './kiosk-history';

export const ADMIN_PIN = '80417';
/** A track outlives its face by 2 s. */
const TRACK_EXPIRY_MS = 2600;

type ServerAccess = { port: number; cameraCode: string };
export type KioskPage = Awaited<ReturnType<typeof createKioskPage>>;

/** What people do at the kiosk. */
export async function createKioskPage(page: Page, camera: FakeCamera) {
  await page.addInitScript(recordKioskHistory);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (label: string) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select'));

  const kiosk = {
    result: page.getByTestId('result'),
    prompt: page.getByTestId('prompt'),
    notice: page.getByTestId('notice'),
    frame: page.getByTestId('face-frame'),
    status: page.getByTestId('connection-status'),
    specialBanner: page.getByTestId('special-banner'),
    getButton,
    getField,
    press: (name: string) => getButton(name).click(),
    choose: (name: string) => page.getByRole('radio', { name }).last().click(),
    openItem: (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click(),

    async getHistory(source: string) {
      const entries = await page.evaluate(() => window.kioskHistory);
      return entries.filter(entry => entry.source === source).map(entry => entry.text);
    },

    /** Moves the page's monotonic clock forward. */
    async skipTime(durationMs: number) {
      await page.evaluate(offsetMs => {
        const getNow = performance.now.bind(performance);
        performance.now = () => getNow() + offsetMs;
      }, durationMs);
    },

    async fillSetup({ port, cameraCode }: ServerAccess) {
      await getField('Server address').fill(`http://127.0.0.1:${port}`);
      await getField('Camera code').fill(cameraCode);
      await getField('Admin PIN').fill(ADMIN_PIN);
    },

    /** Completes Setup at `url`, and returns the recovery code. */
    async setUp(url: string, server: ServerAccess) {
      await page.goto(url);
      await kiosk.fillSetup(server);
      await kiosk.press('Save');
      const recoveryCode = await page.getByTestId('recovery-code').textContent();
      await kiosk.press('Start the kiosk');
      await expect(kiosk.status).toContainText('Online');
      return recoveryCode;
    },

    async capture(sceneName: string, expectedText: string | RegExp) {
      await camera.show(sceneName);
      await expect(kiosk.result).toContainText(expectedText);
    },

    async stepAway() {
      await camera.show('nobody');
      await expect(kiosk.frame).toHaveText('Searching');
      await page.waitForTimeout(TRACK_EXPIRY_MS);
      await expect(kiosk.result).toBeHidden();
    },

    async armSpecial(reason: string, note = '') {
      await kiosk.press('Special');
      await getField('Reason').selectOption({ label: reason });
      await getField('Note (optional)').fill(note);
      await kiosk.press('Mark next capture');
    },

    async reportLast(type: string) {
      await kiosk.press('Report last');
      await kiosk.choose(type);
      await kiosk.press('Submit');
    },

    async openPinScreen() {
      await page.getByRole('timer').hover();
      await page.mouse.down();
      await expect(page.getByRole('heading', { name: 'Admin PIN', exact: true })).toBeVisible();
      await page.mouse.up();
    },

    async openSettings(pin = ADMIN_PIN) {
      await kiosk.openPinScreen();
      await getField('Admin PIN').fill(pin);
      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    },

    async returnToKiosk() {
      while (await getButton('Back').isVisible()) await kiosk.press('Back');
    },
  };
  return kiosk;
}
