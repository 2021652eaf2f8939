export { isQueued } from './delivery-policy';
export * from './outbox';
export * from './records';
export { MAX_EVENT_COUNT, OutboxFullError, isOldSentEvent } from './retention';
