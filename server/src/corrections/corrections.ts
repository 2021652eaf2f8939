import type { ResolvedDirection } from '@lintel/contract';
import { type EventRecord, getEvent } from '../attendance/event-queries';
import { type Context, runWithEditingLock } from '../context';
import { insertIfAbsent } from '../database/insert-if-absent';
import type { Database } from '../database/schema';
import { withdrawCapture } from '../employees/capture-enrollment';
import { saveTemplate } from '../gallery/gallery';
import { resolveReviewItems } from '../review/review-items';
import { type Author, applyChange, getUnchangedEvent } from './event-changes';
import type { EventVersion } from './event-version';

export type Correction =
  | { action: 'assigned'; personId: string }
  | { action: 'retimed'; occurredAt: Date }
  | { action: 'voided' | 'restored'; isVoid: boolean }
  | { action: 'dismissed' };

export interface CorrectionRequest extends EventVersion, Author {
  /** The review item that a dismissal closes. */
  reviewItemId?: string;
}

interface ManualEntry {
  id: string;
  personId: string;
  occurredAt: Date;
  direction: ResolvedDirection;
}

/** A guest whose only captures were someone else's, or void, must not be recognised again. */
async function forgetGuestWithoutVisits(database: Database, id: string): Promise<void> {
  const visit = await database
    .selectFrom('events')
    .select('id')
    .where('personId', '=', id)
    .where('isVoid', '=', false)
    .limit(1)
    .executeTakeFirst();
  if (!visit) await saveTemplate(database, { id, subjectType: 'guest' }, null);
}

/** Removes what the event's previous owner was recognised by because of this capture. */
async function releaseFace(context: Context, event: EventRecord): Promise<void> {
  if (!event.personId) return;
  if (event.personType === 'guest')
    await forgetGuestWithoutVisits(context.database, event.personId);
  else await withdrawCapture(context, event.personId, event.id);
}

/** A decision was about the event's previous owner, so it does not carry over to the next. */
async function reopenDecision(context: Context, eventId: string, userEmail: string): Promise<void> {
  const event = await getEvent(context.database, eventId);
  if (!event.decision || event.decision === 'pending') return;
  await applyChange(context, event, { action: 'pending', decision: 'pending' }, { userEmail });
}

export function correctEvent(
  context: Context,
  request: CorrectionRequest,
  correction: Correction,
): Promise<void> {
  return runWithEditingLock(context, async transaction => {
    const event = await getUnchangedEvent(transaction.database, request);
    await resolveReviewItems(transaction.database, request, correction.action);
    const isVoid = event.isVoid && correction.action !== 'assigned';
    await applyChange(transaction, event, { isVoid, ...correction }, request);
    const changesOwner = correction.action === 'assigned' && correction.personId !== event.personId;
    if (changesOwner || correction.action === 'voided') await releaseFace(transaction, event);
    if (changesOwner) await reopenDecision(transaction, event.id, request.userEmail);
  });
}

/** Submitting the same `entry.id` again changes nothing. */
export function addManualEntry(
  context: Context,
  entry: ManualEntry,
  author: Author,
): Promise<void> {
  return runWithEditingLock(context, async transaction => {
    const { database } = transaction;
    const row = { ...entry, subjectType: 'employee' as const, capturedAt: entry.occurredAt };
    if (!(await insertIfAbsent(database, 'events', row))) return;
    await applyChange(
      transaction,
      await getEvent(database, entry.id),
      { action: 'entered' },
      author,
    );
  });
}
