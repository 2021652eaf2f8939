export * from './selectors';
export * from './start-runtime';
export type * from './store';
export * from './thunks/capture-thunks';
export * from './thunks/config-thunks';
