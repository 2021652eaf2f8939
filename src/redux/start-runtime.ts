import { persistStore } from 'redux-persist';
import type { AppDependencies, Services } from '../services';
import { loadConfig } from '../services/config';
import { ConnectionMonitor } from '../services/connection';
import { createLogger } from '../services/logger';
import { Outbox } from '../services/outbox';
import { AdminAccess } from '../services/security';
import { MINUTE_MS } from '../services/time';
import { connectionChanged, queuedCountChanged } from './slices/delivery-slice';
import { entryLogged } from './slices/diagnostics-slice';
import { createKioskStore, type KioskStore } from './store';
import { activateConfig } from './thunks/config-thunks';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Everything in the app except its screens. */
export interface Runtime {
  store: KioskStore;
  services: Services;
}

function createRuntime({ adapters, createApi }: AppDependencies): Runtime {
  const log = createLogger(entry => store.dispatch(entryLogged(entry)));
  const connection = new ConnectionMonitor(adapters.device, state => {
    if (state.status !== store.getState().delivery.status && state.status !== 'connecting') {
      log(state.status === 'online' ? 'info' : 'warning', `Server status: ${state.status}`);
    }
    store.dispatch(connectionChanged(state));
  });
  const outbox = new Outbox(adapters, connection, log);
  const adminAccess = new AdminAccess(adapters, log);
  const services = { adapters, createApi, log, connection, outbox, adminAccess };
  const store: KioskStore = createKioskStore(services);
  outbox.records.subscribe(() => store.dispatch(queuedCountChanged(outbox.records.queuedCount)));
  return { store, services };
}

/** Loads stored data, then starts delivery and cleanup. Rejects when storage is unreadable. */
export async function startRuntime(dependencies: AppDependencies): Promise<Runtime> {
  const runtime = createRuntime(dependencies);
  const { adapters, adminAccess, connection, log, outbox } = runtime.services;

  await new Promise<void>(resolve => persistStore(runtime.store, null, resolve));
  const [config] = await Promise.all([loadConfig(adapters, log), outbox.records.load()]);
  await adminAccess.limiter.load();
  log('info', `Started with ${outbox.records.queuedCount} queued records`);

  if (config) await runtime.store.dispatch(activateConfig(config));
  adapters.device.subscribeToNetwork(() => void connection.ping());
  void outbox.deleteExpiredData();
  setInterval(() => void outbox.deleteExpiredData(), CLEANUP_INTERVAL_MS);
  return runtime;
}
