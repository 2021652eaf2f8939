import { test as base, expect } from '@playwright/test';
import { BACKENDS } from './backends';
import { VGA } from './camera-clips';
import { createFakeCamera } from './fake-camera';
import { createKioskPage } from './kiosk-page';
import { serveWebBuild } from './web-build';

export { expect };
export { PERSON_A, PERSON_B } from './backends';

/** Half a camera's usual rate, so that two kiosks can share two cores. */
const FRAMES_PER_SECOND = 15;

/** Tests of the production web build, whose camera is Chromium's fake capture device. */
export const test = base.extend({
  backendKind: ['fake', { option: true }],
  permissions: ({ browserName: _browserName }, use) => use(['camera']),
  viewport: { width: 960, height: 600 },

  camera: [
    async ({ browserName: _browserName }, use) => {
      const camera = await createFakeCamera(VGA, FRAMES_PER_SECOND);
      await use(camera);
      await camera.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ camera }, use) => use(camera.launchOptions), { scope: 'worker' }],

  appUrl: [
    async ({ browserName: _browserName }, use) => {
      const app = await serveWebBuild();
      await use(app.url);
      await app.close();
    },
    { scope: 'worker' },
  ],

  async backend({ backendKind }, use) {
    const backend = await BACKENDS[backendKind]();
    await use(backend);
    await backend.close();
  },

  /** A fresh install, not yet opened. */
  async newKiosk({ page, camera }, use) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await camera.show('nobody');
    await use(await createKioskPage(page, camera));
    expect(pageErrors).toEqual([]);
  },

  /** Set up and showing the Kiosk, with nobody in view. */
  async kiosk({ newKiosk, appUrl, backend }, use) {
    await use({ ...newKiosk, recoveryCode: await newKiosk.setUp(appUrl, backend) });
  },
});
