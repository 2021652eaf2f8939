export * from './connection-monitor';
export * from './connection-test';
