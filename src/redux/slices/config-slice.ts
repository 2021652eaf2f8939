import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KioskConfig } from '../../services/config';

const configSlice = createSlice({
  name: 'config',
  initialState: null as KioskConfig | null,
  reducers: {
    configChanged: (_state, { payload }: PayloadAction<KioskConfig>) => payload,
  },
});

export const { configChanged } = configSlice.actions;
export const configReducer = configSlice.reducer;
