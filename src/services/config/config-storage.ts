import { z } from 'zod';
import type { PlatformAdapters } from '../../platform';
import type { Logger } from '../logger';
import { loadStoredValues, parseStored, serializeStored } from '../storage';
import { storedConfigSchema, type KioskConfig } from './kiosk-config';

const CONFIG_KEY = 'config';
const SECRETS_KEY = 'config-secrets';

const secretsSchema = z.object({ cameraCode: z.string() });

type ConfigStores = Pick<PlatformAdapters, 'settingsStore' | 'secretStore'>;

/** Resolves to null when the kiosk has not been set up. */
export async function loadConfig(stores: ConfigStores, log: Logger): Promise<KioskConfig | null> {
  const [config] = await loadStoredValues(
    stores.settingsStore,
    CONFIG_KEY,
    storedConfigSchema,
    log,
  );
  const secretsText = await stores.secretStore.getItem(SECRETS_KEY);
  if (!config || secretsText === null) return null;
  return { ...config, ...parseStored(secretsSchema, secretsText) };
}

export async function storeConfig(stores: ConfigStores, config: KioskConfig): Promise<void> {
  const storedConfig = storedConfigSchema.parse(config);
  await stores.secretStore.setItem(SECRETS_KEY, serializeStored(secretsSchema.parse(config)));
  await stores.settingsStore.setItem(CONFIG_KEY, serializeStored(storedConfig));
}
