export * from './attendance';
export * from './connection';
export * from './fields';
export * from './guest';
export * from './match';
export * from './report';
export * from './threshold';
