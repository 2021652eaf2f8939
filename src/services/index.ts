import type { PlatformAdapters } from '../platform';
import type { AttendanceApiFactory } from './api';
import type { ConnectionMonitor } from './connection';
import type { Logger } from './logger';
import type { Outbox } from './outbox';
import type { AdminAccess } from './security';

/** What an entry point hands in. */
export interface AppDependencies {
  adapters: PlatformAdapters;
  createApi: AttendanceApiFactory;
}

export interface Services extends AppDependencies {
  log: Logger;
  connection: ConnectionMonitor;
  outbox: Outbox;
  adminAccess: AdminAccess;
}
