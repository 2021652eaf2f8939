export * from './attendance-api';
export * from './http-attendance-api';
export * from './server-address';
