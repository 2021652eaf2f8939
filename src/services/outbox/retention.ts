import { DAY_MS } from '../time';
import { isQueued } from './delivery-policy';
import type { AttendanceEvent, Delivery } from './records';
import type { OutboxStorage } from './send-record';

export const MAX_EVENT_COUNT = 5000;
const SENT_RETENTION_MS = DAY_MS;
const REJECTED_RETENTION_MS = 30 * DAY_MS;
const MIN_DELETABLE_AGE_MS = 30 * DAY_MS;

export class OutboxFullError extends Error {
  constructor() {
    super(`The outbox holds its maximum of ${MAX_EVENT_COUNT} unsent events`);
    this.name = 'OutboxFullError';
  }
}

function hasExpired(record: Delivery): boolean {
  if (isQueued(record) || record.settledAt === undefined) return false;
  const retentionMs = record.status === 'sent' ? SENT_RETENTION_MS : REJECTED_RETENTION_MS;
  // The absolute value covers a timestamp written while the clock was far ahead.
  return Math.abs(Date.now() - Date.parse(record.settledAt)) >= retentionMs;
}

/** Whether an administrator may delete the event. */
export function isOldSentEvent(event: AttendanceEvent): boolean {
  return (
    event.status === 'sent' && Date.now() - Date.parse(event.capturedAt) > MIN_DELETABLE_AGE_MS
  );
}

function hasQueuedDependents({ records }: OutboxStorage, event: AttendanceEvent): boolean {
  return records.listDependents(event.id).some(isQueued);
}

async function removeEvent(
  { records, faceData }: OutboxStorage,
  event: AttendanceEvent,
): Promise<void> {
  const ids = [...records.listDependents(event.id), event].map(record => record.id);
  await Promise.all(ids.map(id => records.remove(id)));
  if (event.faceImagePath !== null) await faceData.delete(event.faceImagePath);
}

/** At the cap, removes the oldest event that can no longer be sent. @throws OutboxFullError */
export async function reserveEventCapacity(storage: OutboxStorage): Promise<void> {
  if (storage.records.eventCount < MAX_EVENT_COUNT) return;
  for (const event of storage.records.iterateEvents()) {
    const isFinished = event.status === 'sent' || event.faceImagePath === null;
    if (isFinished && !hasQueuedDependents(storage, event)) return removeEvent(storage, event);
  }
  throw new OutboxFullError();
}

export async function removeOldSentEvents(storage: OutboxStorage): Promise<void> {
  for (const event of [...storage.records.iterateEvents()].filter(isOldSentEvent)) {
    if (!hasQueuedDependents(storage, event)) await removeEvent(storage, event);
  }
}

/** Guest details are kept no longer than face data. */
export async function removeExpiredGuestEdits({ records }: OutboxStorage): Promise<void> {
  for (const record of records.getSnapshot()) {
    if (record.kind === 'guest_edit' && hasExpired(record)) await records.remove(record.id);
  }
}

/** Detaches expired face data from its events, and returns the paths that no event refers to. */
export async function collectUnusedPaths({ records, faceData }: OutboxStorage): Promise<string[]> {
  const usedPaths = new Set<string>();
  for (const event of [...records.iterateEvents()]) {
    if (event.faceImagePath === null) continue;
    if (hasExpired(event)) records.update({ ...event, faceImagePath: null });
    else usedPaths.add(event.faceImagePath);
  }
  return (await faceData.listPaths()).filter(path => !usedPaths.has(path));
}
