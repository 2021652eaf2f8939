import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { captureReducer } from './slices/capture-slice';
import { configReducer } from './slices/config-slice';
import { deliveryReducer } from './slices/delivery-slice';
import { createDiagnosticsReducer } from './slices/diagnostics-slice';

export interface KioskState {
  capture: ReturnType<typeof captureReducer>;
  config: ReturnType<typeof configReducer>;
  delivery: ReturnType<typeof deliveryReducer>;
  diagnostics: ReturnType<ReturnType<typeof createDiagnosticsReducer>>;
}

export type KioskDispatch = ThunkDispatch<KioskState, Services, UnknownAction>;
export type KioskThunk<Result = void> = ThunkAction<Result, KioskState, Services, UnknownAction>;
export type KioskStore = Store<KioskState> & { dispatch: KioskDispatch };

export function createKioskStore(services: Services): KioskStore {
  return configureStore({
    reducer: {
      capture: captureReducer,
      config: configReducer,
      delivery: deliveryReducer,
      diagnostics: createDiagnosticsReducer(services.adapters.settingsStore),
    },
    // The state holds the camera code and embeddings.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state, and every camera frame is an action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
