import { ApiError } from '../api';
import { getErrorMessage } from '../logger';
import { MINUTE_MS, SECOND_MS, getTimestamp } from '../time';
import type { Delivery } from './records';

const MAX_ATTEMPT_COUNT = 20;
const BACKOFF_MS = [10 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 5 * MINUTE_MS];

/** 4xx statuses that concern the connection, not the record. */
const CONNECTION_STATUSES = [401, 403, 404, 405, 408, 429];

export function getBackoffMs(attemptCount: number): number {
  return BACKOFF_MS[Math.min(attemptCount, BACKOFF_MS.length) - 1];
}

export function isConnectionRejection({ status, httpStatus }: Delivery): boolean {
  return status === 'rejected' && CONNECTION_STATUSES.includes(httpStatus ?? 0);
}

/** Whether the record still awaits delivery: neither sent nor refused for its content. */
export function isQueued(record: Delivery): boolean {
  return record.status === 'rejected' ? isConnectionRejection(record) : record.status !== 'sent';
}

export function markSent<Record extends Delivery>(record: Record): Record {
  return {
    ...record,
    status: 'sent',
    attempts: record.attempts + 1,
    errorMessage: undefined,
    httpStatus: undefined,
    settledAt: getTimestamp(),
  };
}

export function markAttemptFailed<Record extends Delivery>(record: Record, error: unknown): Record {
  const failure = error instanceof ApiError ? error.failure : undefined;
  const httpStatus = typeof failure === 'number' ? failure : undefined;
  const attempts = record.attempts + 1;
  const attempted = { ...record, attempts, httpStatus, errorMessage: getErrorMessage(error) };
  const isExhausted = attempts >= MAX_ATTEMPT_COUNT;
  if (httpStatus !== undefined && httpStatus < 500) {
    const rejected: Record = { ...attempted, status: 'rejected', settledAt: getTimestamp() };
    if (!isExhausted || !isConnectionRejection(rejected)) return rejected;
  }
  return { ...attempted, status: isExhausted ? 'failed' : 'pending' };
}

/** Returns a record to the queue. A failed record gets a new series of attempts. */
export function markPending<Record extends Delivery>(record: Record): Record {
  const attempts = record.status === 'failed' ? 0 : record.attempts;
  return { ...record, status: 'pending', attempts, settledAt: undefined };
}
