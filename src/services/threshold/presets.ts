import {
  RECOMMENDED_LIVENESS_THRESHOLD,
  RECOMMENDED_RECOGNITION_THRESHOLD,
} from '@lintel/contract';

export type ThresholdPresets = Record<'relaxed' | 'recommended' | 'strict', number>;

export const RECOGNITION_PRESETS: ThresholdPresets = {
  relaxed: 0.85,
  recommended: RECOMMENDED_RECOGNITION_THRESHOLD,
  strict: 0.95,
};

export const LIVENESS_PRESETS: ThresholdPresets = {
  relaxed: 0.7,
  recommended: RECOMMENDED_LIVENESS_THRESHOLD,
  strict: 0.9,
};
