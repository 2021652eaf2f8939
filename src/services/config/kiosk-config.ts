import {
  RECOMMENDED_LIVENESS_THRESHOLD,
  RECOMMENDED_RECOGNITION_THRESHOLD,
  thresholdSchema,
  timestampSchema,
} from '@lintel/contract';
import { z } from 'zod';
import type { ServerConnection } from '../api';
import { getTimestamp } from '../time';

const MAX_THRESHOLD_CHANGE_COUNT = 100;

const thresholdNameSchema = z.enum(['recognitionThreshold', 'livenessThreshold']);

const thresholdChangeSchema = z.object({
  name: thresholdNameSchema,
  changedAt: timestampSchema,
  oldValue: thresholdSchema,
  newValue: thresholdSchema,
});

/** The part of the configuration that is not secret. */
export const storedConfigSchema = z.object({
  serverHost: z.string(),
  port: z.int().nullable(),
  useHttps: z.boolean(),
  kioskName: z.string(),
  recognitionThreshold: thresholdSchema,
  livenessThreshold: thresholdSchema,
  cooldownSec: z.int().nonnegative(),
  lens: z.enum(['front', 'back']),
  soundOn: z.boolean(),
  autoStart: z.boolean(),
  /** Newest first. */
  thresholdChanges: z.array(thresholdChangeSchema),
  updatedAt: timestampSchema,
});

export type ThresholdName = z.infer<typeof thresholdNameSchema>;
export type KioskConfig = z.infer<typeof storedConfigSchema> & { cameraCode: string };
export type ConfigChanges = Partial<Omit<KioskConfig, 'thresholdChanges' | 'updatedAt'>>;

export function createConfig(settings: ServerConnection & ConfigChanges): KioskConfig {
  return {
    kioskName: '',
    recognitionThreshold: RECOMMENDED_RECOGNITION_THRESHOLD,
    livenessThreshold: RECOMMENDED_LIVENESS_THRESHOLD,
    cooldownSec: 10,
    lens: 'front',
    soundOn: true,
    autoStart: true,
    thresholdChanges: [],
    updatedAt: getTimestamp(),
    ...settings,
  };
}

/** Applies `changes`, and lists each changed threshold in `thresholdChanges`. */
export function applyConfigChanges(config: KioskConfig, changes: ConfigChanges): KioskConfig {
  const changed = { ...config, ...changes, updatedAt: getTimestamp() };
  const newChanges = thresholdNameSchema.options
    .filter(name => changed[name] !== config[name])
    .map(name => ({
      name,
      changedAt: changed.updatedAt,
      oldValue: config[name],
      newValue: changed[name],
    }));
  const thresholdChanges = [...newChanges, ...config.thresholdChanges];
  return { ...changed, thresholdChanges: thresholdChanges.slice(0, MAX_THRESHOLD_CHANGE_COUNT) };
}
