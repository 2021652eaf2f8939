import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionState } from '../../services/connection';

const initialState: ConnectionState & { queuedCount: number } = {
  status: 'connecting',
  capabilities: [],
  queuedCount: 0,
};

const deliverySlice = createSlice({
  name: 'delivery',
  initialState,
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<ConnectionState>) => ({
      ...state,
      ...payload,
    }),
    queuedCountChanged(state, { payload }: PayloadAction<number>) {
      state.queuedCount = payload;
    },
  },
});

export const { connectionChanged, queuedCountChanged } = deliverySlice.actions;
export const deliveryReducer = deliverySlice.reducer;
