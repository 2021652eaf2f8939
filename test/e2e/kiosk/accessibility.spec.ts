import { listAccessibilityProblems } from '../support/accessibility';
import { ADMIN_PIN } from '../support/kiosk-page';
import { expect, test } from '../support/kiosk-test';

const ADMIN_SCREENS = [
  'Recognition threshold',
  'Server',
  'Connection test',
  'Event log',
  'Report queue',
  'System log',
  'Kiosk options',
  'Change PIN',
];

test.use({ viewport: { width: 600, height: 960 } });

test('every screen is labelled, has contrast, and has targets of 48 dp', async ({
  page,
  newKiosk: kiosk,
  appUrl,
  backend,
  camera,
}) => {
  const checkScreen = async name =>
    expect.soft(await listAccessibilityProblems(page), name).toEqual([]);

  await page.goto(appUrl);
  await kiosk.getButton('Save').waitFor();
  await checkScreen('Setup');
  await kiosk.setUp(appUrl, backend);
  await kiosk.choose('Guest');
  await kiosk.armSpecial('Other');
  await checkScreen('Kiosk, armed');
  await kiosk.capture('stranger', 'Checked in');
  await checkScreen('Kiosk, with a result');
  await camera.show('nobody');
  for (const name of ['Edit guest', 'Special', 'Report last']) {
    await kiosk.press(name);
    await checkScreen(name);
    await kiosk.press('Close');
  }

  await kiosk.openPinScreen();
  await checkScreen('Admin PIN');
  await kiosk.getField('Admin PIN').fill(ADMIN_PIN);
  for (const name of ADMIN_SCREENS) {
    await kiosk.openItem(name);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await checkScreen(`${name}, ${colorScheme}`);
    }
    await kiosk.press('Back');
  }
  await checkScreen('Settings');
});
