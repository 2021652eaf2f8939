import type { ReportRequest } from '@lintel/contract';
import type { Insertable } from 'kysely';
import type { CorrectionRequest } from '../corrections/corrections';
import { insertIfAbsent } from '../database/insert-if-absent';
import type { CorrectionAction, Database, ReviewItemsTable } from '../database/schema';
import { RefusalError } from '../errors';
import { isSettledBy } from './review-rules';

/** An item that is already listed, open or resolved, is left as it is. */
export async function addReviewItem(
  database: Database,
  item: Insertable<ReviewItemsTable>,
): Promise<void> {
  await insertIfAbsent(database, 'reviewItems', item);
}

export async function assertEventExists(database: Database, eventId: string): Promise<void> {
  const event = await database
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .executeTakeFirst();
  if (!event) throw new RefusalError(`eventId: no event has the id ${eventId}`);
}

export async function recordReport(database: Database, report: ReportRequest): Promise<void> {
  const { id, eventId, type, note } = report;
  await assertEventExists(database, eventId);
  await addReviewItem(database, { id, eventId, kind: type, note });
}

/** Closes the event's open items that the correction `action` answers. */
export async function resolveReviewItems(
  database: Database,
  { id, reviewItemId, userEmail }: CorrectionRequest,
  action: CorrectionAction,
): Promise<void> {
  const items = await database
    .selectFrom('reviewItems')
    .select(['id', 'kind'])
    .where('eventId', '=', id)
    .where('resolvedAt', 'is', null)
    .execute();
  const itemIds = items
    .filter(item =>
      action === 'dismissed' ? item.id === reviewItemId : isSettledBy(item.kind, action),
    )
    .map(item => item.id);
  if (itemIds.length === 0) return;
  await database
    .updateTable('reviewItems')
    .set({ resolution: action, resolvedBy: userEmail, resolvedAt: new Date() })
    .where('id', 'in', itemIds)
    .execute();
}

/** Lists an employee's earliest overnight shift, and withdraws an open item for any other. */
export async function updateOvernightReview(database: Database, personId: string): Promise<void> {
  const events = database.selectFrom('events').select('events.id').where('personId', '=', personId);
  const checkOut = await events
    .innerJoin('people', 'people.id', 'personId')
    .where('people.subjectType', '=', 'employee')
    .where(({ ref }) => ref('endsOvernightShift'))
    .orderBy('occurredAt')
    .limit(1)
    .executeTakeFirst();
  await database
    .deleteFrom('reviewItems')
    .where('kind', '=', 'first_overnight_shift')
    .where('resolvedAt', 'is', null)
    .where('eventId', 'in', events)
    .where('eventId', 'is distinct from', checkOut?.id ?? null)
    .execute();
  if (checkOut) {
    await addReviewItem(database, { eventId: checkOut.id, kind: 'first_overnight_shift' });
  }
}
