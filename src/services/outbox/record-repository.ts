import type { KeyValueStore } from '../../platform';
import { getErrorMessage, type Logger } from '../logger';
import { loadStoredValues, serializeStored } from '../storage';
import { isQueued, markPending } from './delivery-policy';
import {
  outboxRecordSchema,
  type AttendanceEvent,
  type DependentRecord,
  type OutboxRecord,
} from './records';

const KEY_PREFIX = 'record:';

/** The outbox's records: one stored value each, mirrored in memory in creation order. */
export class RecordRepository {
  private readonly events = new Map<string, AttendanceEvent>();
  private readonly dependents = new Map<string, DependentRecord>();
  private readonly queuedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private snapshot: OutboxRecord[] | null = null;
  private lastSequence = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly log: Logger,
  ) {}

  get eventCount(): number {
    return this.events.size;
  }

  get queuedCount(): number {
    return this.queuedIds.size;
  }

  async load(): Promise<void> {
    const records = await loadStoredValues(this.store, KEY_PREFIX, outboxRecordSchema, this.log);
    for (const record of sortBySequence(records)) {
      this.indexRecord(record.status === 'sending' ? markPending(record) : record);
      this.lastSequence = record.sequence;
    }
    this.notifyListeners();
  }

  takeSequence(): number {
    return ++this.lastSequence;
  }

  getRecord(id: string): OutboxRecord | undefined {
    return this.events.get(id) ?? this.dependents.get(id);
  }

  getEvent(id: string): AttendanceEvent | undefined {
    return this.events.get(id);
  }

  /** Oldest first. */
  iterateEvents(): Iterable<AttendanceEvent> {
    return this.events.values();
  }

  /** Oldest first. */
  listDependents(eventId: string): DependentRecord[] {
    return [...this.dependents.values()].filter(record => record.eventId === eventId);
  }

  /** Oldest first. */
  listQueued(): OutboxRecord[] {
    return sortBySequence([...this.queuedIds].flatMap(id => this.getRecord(id) ?? []));
  }

  /** Every record, newest first. The same array is returned until a record changes. */
  getSnapshot = (): OutboxRecord[] =>
    (this.snapshot ??= sortBySequence([
      ...this.events.values(),
      ...this.dependents.values(),
    ]).reverse());

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Rejects, and adds nothing, when the record cannot be stored. */
  async insert(record: OutboxRecord): Promise<void> {
    await this.store.setItem(KEY_PREFIX + record.id, serializeStored(record));
    this.updateInMemory(record);
  }

  /**
   * Takes effect at once. If the write fails, the stored record keeps its earlier status and is
   * sent again after a restart, which its idempotency key makes harmless.
   */
  update(record: OutboxRecord): void {
    this.updateInMemory(record);
    this.store.setItem(KEY_PREFIX + record.id, serializeStored(record)).catch(error => {
      this.log('error', `Cannot update record ${record.id}: ${getErrorMessage(error)}`);
    });
  }

  updateInMemory(record: OutboxRecord): void {
    this.indexRecord(record);
    this.notifyListeners();
  }

  async remove(id: string): Promise<void> {
    this.events.delete(id);
    this.dependents.delete(id);
    this.notifyListeners();
    await this.store.removeItem(KEY_PREFIX + id);
  }

  private indexRecord(record: OutboxRecord): void {
    if (record.kind === 'event') this.events.set(record.id, record);
    else this.dependents.set(record.id, record);
    if (isQueued(record)) this.queuedIds.add(record.id);
    else this.queuedIds.delete(record.id);
  }

  private notifyListeners(): void {
    this.snapshot = null;
    this.listeners.forEach(listener => listener());
  }
}

function sortBySequence(records: OutboxRecord[]): OutboxRecord[] {
  return records.sort((first, second) => first.sequence - second.sequence);
}
