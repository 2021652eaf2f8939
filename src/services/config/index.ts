export * from './config-storage';
export * from './kiosk-config';
export * from './settings-forms';
