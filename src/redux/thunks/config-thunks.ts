import {
  applyConfigChanges,
  storeConfig,
  type ConfigChanges,
  type KioskConfig,
} from '../../services/config';
import { getErrorMessage } from '../../services/logger';
import { selectConfig } from '../selectors';
import { configChanged } from '../slices/config-slice';
import type { KioskThunk } from '../store';

const CONNECTION_KEYS = ['serverHost', 'port', 'useHttps', 'cameraCode'] as const;

/** Puts a stored configuration into effect. */
export function activateConfig(config: KioskConfig): KioskThunk<Promise<void>> {
  return async (dispatch, getState, { adapters, connection, createApi, log }) => {
    const previous = getState().config;
    if (config.autoStart !== previous?.autoStart) {
      await adapters.device.autoStart?.setEnabled(config.autoStart).catch(error => {
        log('error', `Cannot set auto-start to ${config.autoStart}: ${getErrorMessage(error)}`);
      });
    }
    if (CONNECTION_KEYS.some(key => config[key] !== previous?.[key])) {
      connection.connect(createApi(config));
    }
    dispatch(configChanged(config));
  };
}

/** Rejects, and changes nothing in the running app, when the configuration cannot be stored. */
export function saveConfigChanges(changes: ConfigChanges): KioskThunk<Promise<void>> {
  return async (dispatch, getState, { adapters, log }) => {
    const config = applyConfigChanges(selectConfig(getState()), changes);
    await storeConfig(adapters, config);
    log('info', `Settings saved: ${Object.keys(changes).join(', ')}`);
    await dispatch(activateConfig(config));
  };
}
