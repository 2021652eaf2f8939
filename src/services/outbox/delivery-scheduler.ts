import type { ConnectionMonitor } from '../connection';
import type { Logger } from '../logger';
import type { MonotonicClock } from '../time';
import { getBackoffMs, isConnectionRejection, isQueued, markPending } from './delivery-policy';
import type { OutboxRecord } from './records';
import { sendRecord, type OutboxStorage } from './send-record';

/**
 * Decides when each record is sent. While the server is unreachable only the oldest pending record
 * is tried, so order is kept and the others lose no attempts. While it is reachable, a record in
 * backoff is skipped, so one that always fails blocks nothing.
 */
export class DeliveryScheduler {
  /** Monotonic times, so they are not stored: after a restart every record is due. */
  private readonly retryTimesMs = new Map<string, number>();
  private flushTimer?: ReturnType<typeof setTimeout>;
  private isFlushing = false;
  private isFlushRequested = false;
  /** Set by a rejection that concerns the connection; cleared by the next successful ping. */
  private isPaused = false;

  constructor(
    private readonly storage: OutboxStorage,
    private readonly connection: ConnectionMonitor,
    private readonly clock: MonotonicClock,
    private readonly log: Logger,
  ) {
    connection.addPingSuccessListener(hasRecovered => this.resume(hasRecovered));
  }

  /** Sends a new record at once, ahead of any backlog. */
  async deliverNow(record: OutboxRecord): Promise<void> {
    const isSent = await this.attemptDelivery(record);
    void this.verifyReachability(isSent).then(() => this.flush());
  }

  retry(record: OutboxRecord): void {
    this.retryTimesMs.delete(record.id);
    this.storage.records.update(markPending(record));
    this.isPaused = false;
    void this.flush();
  }

  async flush(): Promise<void> {
    this.isFlushRequested = true;
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      while (this.isFlushRequested) {
        this.isFlushRequested = false;
        clearTimeout(this.flushTimer);
        this.scheduleFlush(await this.sendDueRecords());
      }
    } finally {
      this.isFlushing = false;
    }
  }

  private resume(hasRecovered: boolean): void {
    if (!hasRecovered && !this.isPaused) return;
    this.isPaused = false;
    if (hasRecovered) this.retryTimesMs.clear();
    for (const record of this.storage.records.listQueued()) {
      if (isConnectionRejection(record) || (hasRecovered && record.status === 'failed')) {
        this.storage.records.update(markPending(record));
      }
    }
    void this.flush();
  }

  /** One pass over the queue, oldest first. Returns when the next pass is due, or Infinity. */
  private async sendDueRecords(): Promise<number> {
    const { records, faceData } = this.storage;
    const queue = records.listQueued();
    let nextPassMs = Infinity;
    for (const [index, { id }] of queue.entries()) {
      if (this.isPaused || this.isFlushRequested) break;
      const record = records.getRecord(id);
      if (record?.status !== 'pending' || this.isWaitingForEarlierRecord(record)) continue;
      if ((this.retryTimesMs.get(id) ?? -Infinity) <= this.clock.getMonotonicMs()) {
        const attempt = this.attemptDelivery(record);
        const next: OutboxRecord | undefined = queue[index + 1];
        if (next?.kind === 'event' && next.faceImagePath) faceData.prefetch(next.faceImagePath);
        await this.verifyReachability(await attempt);
      }
      if (records.getRecord(id)?.status !== 'pending') continue;
      nextPassMs = Math.min(nextPassMs, this.retryTimesMs.get(id) ?? Infinity);
      if (!this.connection.isReachable) break;
    }
    return nextPassMs;
  }

  private scheduleFlush(dueMs: number): void {
    if (dueMs === Infinity) return;
    const runFlush = async (): Promise<void> => {
      // If the server is back, the ping returns failed records to the queue before newer ones go.
      if (!this.connection.isReachable) await this.connection.ping();
      await this.flush();
    };
    this.flushTimer = setTimeout(runFlush, Math.ceil(dueMs - this.clock.getMonotonicMs()));
  }

  private isWaitingForEarlierRecord(record: OutboxRecord): boolean {
    if (record.kind === 'event') return false;
    const { records } = this.storage;
    const event = records.getEvent(record.eventId);
    if (event && isQueued(event)) return true;
    return records
      .listDependents(record.eventId)
      .some(
        other => other.kind === record.kind && other.sequence < record.sequence && isQueued(other),
      );
  }

  /** Pings when an attempt's result contradicts the latest ping. */
  private async verifyReachability(isSent: boolean): Promise<void> {
    if (!this.isPaused && isSent !== this.connection.isReachable) await this.connection.ping();
  }

  /** Resolves to whether the record was sent. */
  private async attemptDelivery(record: OutboxRecord): Promise<boolean> {
    this.storage.records.updateInMemory({ ...record, status: 'sending' });
    const attempted = await sendRecord(this.connection.getApi(), this.storage, record);
    const { id, kind, status, attempts, httpStatus } = attempted;
    this.storage.records.update(attempted);
    this.connection.setDeliveryUnauthorized(httpStatus === 401);
    this.isPaused ||= isConnectionRejection(attempted);
    if (isQueued(attempted)) {
      this.retryTimesMs.set(id, this.clock.getMonotonicMs() + getBackoffMs(attempts));
    } else {
      this.retryTimesMs.delete(id);
    }
    if (status === 'rejected' || status === 'failed') {
      const cause = httpStatus ? `HTTP ${httpStatus}` : 'no valid reply';
      this.log('warning', `Record ${id} (${kind}) ${status} at attempt ${attempts}: ${cause}`);
    }
    return status === 'sent';
  }
}
