import type { PlatformAdapters } from '../src/platform';
import type { ServerAddress } from '../src/services/api';
import { createConfig, storeConfig } from '../src/services/config';
import { AdminAccess } from '../src/services/security';
import { TEST_LOGINS } from './test-logins';

export const SEEDED_KEY = 'dev:seeded';

/** Completes Setup with the test logins, the first time that these stores are used. */
export async function seedKiosk(adapters: PlatformAdapters, server: ServerAddress): Promise<void> {
  if (await adapters.settingsStore.getItem(SEEDED_KEY)) return;
  const { adminPin, cameraCode } = TEST_LOGINS;
  await new AdminAccess(adapters, () => undefined).resetCredentials(adminPin);
  await storeConfig(adapters, createConfig({ ...server, cameraCode, kioskName: 'Reception' }));
  await adapters.settingsStore.setItem(SEEDED_KEY, 'true');
}
