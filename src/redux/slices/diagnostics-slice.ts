import { createSlice, type PayloadAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStore } from '../../platform';
import { MAX_LOG_ENTRY_COUNT, logEntrySchema, type LogEntry } from '../../services/logger';
import { FORMAT_VERSION } from '../../services/storage';

const diagnosticsSchema = z.object({
  /** Newest first. */
  logEntries: z.array(logEntrySchema).catch([]),
  fakeFaceCount: z.int().catch(0),
});

type DiagnosticsState = z.infer<typeof diagnosticsSchema>;

const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: { logEntries: [], fakeFaceCount: 0 } as DiagnosticsState,
  reducers: {
    entryLogged(state, { payload }: PayloadAction<LogEntry>) {
      state.logEntries = [payload, ...state.logEntries].slice(0, MAX_LOG_ENTRY_COUNT);
    },
    fakeFaceCounted(state) {
      state.fakeFaceCount += 1;
    },
  },
});

export const { entryLogged, fakeFaceCounted } = diagnosticsSlice.actions;

/** redux-persist writes late, which suits logs. Settings and events are stored before they count. */
export function createDiagnosticsReducer(storage: KeyValueStore): Reducer<DiagnosticsState> {
  return persistReducer<DiagnosticsState>(
    {
      key: diagnosticsSlice.name,
      version: FORMAT_VERSION,
      storage,
      timeout: 0,
      migrate: async stored => stored && { ...stored, ...diagnosticsSchema.parse(stored) },
    },
    diagnosticsSlice.reducer,
  ) as Reducer;
}
