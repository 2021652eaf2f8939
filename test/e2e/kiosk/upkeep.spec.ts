import { PERSON_A, PERSON_B, expect, test } from '../support/kiosk-test';

test('the screen stays awake, dims after 3 minutes and wakes for a face', async ({
  page,
  newKiosk: kiosk,
  appUrl,
  backend,
}) => {
  await page.addInitScript(
    () => (navigator.wakeLock.request = async () => (window.isKeptAwake = true)),
  );
  await kiosk.setUp(appUrl, backend);
  expect(await page.evaluate(() => window.isKeptAwake)).toBe(true);
  await kiosk.skipTime(180_000);
  await expect(page.getByTestId('dimmer')).toBeVisible();
  await kiosk.capture('personA', PERSON_A);
  await expect(page.getByTestId('dimmer')).toBeHidden();
});

test('a stalled camera restarts by itself', async ({ page, kiosk }) => {
  await expect(kiosk.frame).toBeVisible();
  await page.locator('video').evaluate(video => video.pause());
  await kiosk.capture('personB', PERSON_B);
});

test('a damaged model puts the kiosk out of service, and says why', async ({
  page,
  context,
  newKiosk: kiosk,
  appUrl,
  backend,
}) => {
  await context.route(/liveness.*\.tflite/, route => route.fulfill({ body: 'damaged' }));
  await kiosk.setUp(appUrl, backend);
  await expect(page.getByText('This kiosk is out of service')).toBeVisible();
  await expect(page.getByText('model file liveness.tflite is damaged')).toBeVisible();
});

test('a render error returns to the Kiosk by itself', async ({ page, kiosk }) => {
  await expect(kiosk.frame).toBeVisible();
  await page.evaluate(() => {
    const { createElement } = document;
    document.createElement = (name, ...rest) => {
      if (name === 'select') throw new Error('scripted render error');
      return createElement.call(document, name, ...rest);
    };
  });
  await kiosk.press('Special');
  await expect(page.getByText('The kiosk is starting again')).toBeVisible();
  await kiosk.capture('personA', PERSON_A);
});

test('an admin screen left open returns to the Kiosk, even with unsaved changes', async ({
  kiosk,
}) => {
  await kiosk.openSettings();
  await kiosk.openItem('Recognition threshold');
  await kiosk.press('Increase');
  await kiosk.skipTime(300_000);
  await kiosk.capture('personA', PERSON_A);
});

test('the expiry of special timekeeping is announced', async ({ kiosk }) => {
  await kiosk.armSpecial('Other');
  await expect(kiosk.specialBanner).toBeVisible();
  await kiosk.skipTime(60_000);
  await expect(kiosk.notice).toContainText('Special timekeeping ended');
  await expect(kiosk.specialBanner).toBeHidden();
  expect(await kiosk.getHistory('sound')).toHaveLength(1);
});
