export * from './image';
export * from './inference';
export * from './pipeline/protocol';
