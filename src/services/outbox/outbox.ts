import type { GuestDetails, ReportType } from '@lintel/contract';
import type { RgbaImage } from '@lintel/vision';
import type { PlatformAdapters } from '../../platform';
import type { ConnectionMonitor } from '../connection';
import { getErrorMessage, type Logger } from '../logger';
import { SECOND_MS, getTimestamp, sleep } from '../time';
import { DeliveryScheduler } from './delivery-scheduler';
import { FaceDataStore } from './face-data-store';
import { RecordRepository } from './record-repository';
import type { AttendanceEvent, Delivery, OutboxRecord } from './records';
import {
  collectUnusedPaths,
  removeExpiredGuestEdits,
  removeOldSentEvents,
  reserveEventCapacity,
} from './retention';
import type { OutboxStorage } from './send-record';

/** During a known outage, a line of people must not wait for the request timeout each. */
const OFFLINE_REPLY_TIMEOUT_MS = SECOND_MS;

export type EventFields = Pick<
  AttendanceEvent,
  | 'id'
  | 'subjectType'
  | 'direction'
  | 'isSpecial'
  | 'specialReason'
  | 'specialNote'
  | 'livenessScore'
  | 'recognitionThreshold'
>;

type OutboxAdapters = Pick<PlatformAdapters, 'recordStore' | 'imageStore' | 'device'>;

export function canRetry(record: OutboxRecord): boolean {
  const hasPayload = record.kind !== 'event' || record.faceImagePath !== null;
  return hasPayload && (record.status === 'failed' || record.status === 'rejected');
}

/** Stores events, guest edits and reports durably, then delivers each until the server has it. */
export class Outbox {
  readonly records: RecordRepository;
  private readonly storage: OutboxStorage;
  private readonly scheduler: DeliveryScheduler;
  private lastExclusiveTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly adapters: OutboxAdapters,
    private readonly connection: ConnectionMonitor,
    private readonly log: Logger,
  ) {
    this.records = new RecordRepository(adapters.recordStore, log);
    const faceData = new FaceDataStore(adapters.imageStore, adapters.recordStore);
    this.storage = { records: this.records, faceData };
    this.scheduler = new DeliveryScheduler(this.storage, connection, adapters.device, log);
  }

  /** Resolves once the event is durable. Follow it with `deliverEvent`. */
  enqueueEvent(
    fields: EventFields,
    crop: RgbaImage,
    embedding: number[],
  ): Promise<AttendanceEvent> {
    const capturedAt = getTimestamp();
    return this.runExclusively(async () => {
      await reserveEventCapacity(this.storage);
      const faceImagePath = await this.storage.faceData.save(fields.id, crop, embedding);
      const event: AttendanceEvent = {
        ...this.createDelivery(fields.id),
        ...fields,
        kind: 'event',
        capturedAt,
        faceImagePath,
      };
      await this.records.insert(event);
      return event;
    });
  }

  /** Sends a new event ahead of any backlog, and resolves to the state to show its attendee. */
  async deliverEvent(event: AttendanceEvent): Promise<AttendanceEvent> {
    const delivery = this.scheduler.deliverNow(event);
    await (this.connection.isReachable
      ? delivery
      : Promise.race([delivery, sleep(OFFLINE_REPLY_TIMEOUT_MS)]));
    return this.records.getEvent(event.id) ?? event;
  }

  /** Blank fields are omitted, so that they erase nothing on the server. */
  async enqueueGuestEdit(eventId: string, { fullName, ...details }: GuestDetails): Promise<void> {
    await this.records.insert({
      ...this.createDelivery(),
      ...Object.fromEntries(Object.entries(details).filter(([, value]) => value)),
      kind: 'guest_edit',
      eventId,
      fullName,
    });
    void this.scheduler.flush();
  }

  async enqueueReport(eventId: string, type: ReportType, note?: string): Promise<void> {
    await this.records.insert({
      ...this.createDelivery(),
      kind: 'report',
      eventId,
      type,
      note: note || undefined,
      createdAt: getTimestamp(),
    });
    void this.scheduler.flush();
  }

  /** Returns a failed or rejected record to the queue, with the records that depend on it. */
  retry(id: string): void {
    for (const record of [this.records.getRecord(id), ...this.records.listDependents(id)]) {
      if (record && canRetry(record)) this.scheduler.retry(record);
    }
  }

  deleteOldSentEvents(): Promise<void> {
    return removeOldSentEvents(this.storage);
  }

  /** Deletes expired images, embeddings and guest details, and files that belong to no event. */
  async deleteExpiredData(): Promise<void> {
    try {
      const unusedPaths = await this.runExclusively(() => collectUnusedPaths(this.storage));
      for (const path of unusedPaths) await this.storage.faceData.delete(path);
      await removeExpiredGuestEdits(this.storage);
    } catch (error) {
      this.log('error', `Cannot delete expired data: ${getErrorMessage(error)}`);
    }
  }

  private createDelivery(id: string = this.adapters.device.createUuid()): Delivery {
    return { id, sequence: this.records.takeSequence(), status: 'pending', attempts: 0 };
  }

  /** Keeps cleanup from seeing an image whose event is about to be stored. */
  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastExclusiveTask.then(task);
    this.lastExclusiveTask = result.catch(() => undefined);
    return result;
  }
}
