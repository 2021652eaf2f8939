import type { PipelineControl } from '@lintel/vision';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getExcludedTrackIds, isCaptureEnabled } from '../services/capture';
import type { KioskConfig } from '../services/config';
import type { KioskState } from './store';

export function selectConfig(state: KioskState): KioskConfig {
  if (!state.config) throw new Error('selectConfig requires a completed setup');
  return state.config;
}

/** Returns the same object until a field changes, so the frame runtime is not told every frame. */
export const selectPipelineControl = createSelector(
  [
    (state: KioskState) => state.capture.sequence,
    (state: KioskState) => isCaptureEnabled(state.capture),
    (state: KioskState) => getExcludedTrackIds(state.capture),
  ],
  (
    sequence,
    isEnabled,
    excludedTrackIds,
  ): Omit<PipelineControl, 'livenessThreshold' | 'viewportAspectRatio'> => ({
    sequence,
    isCaptureEnabled: isEnabled,
    excludedTrackIds,
  }),
  { memoize: lruMemoize, memoizeOptions: { equalityCheck: shallowEqual } },
);
