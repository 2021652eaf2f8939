import type { SpecialReason } from '@lintel/contract';
import { type EventQuery, type EventRecord, searchEvents } from '../attendance/event-queries';
import type { Context } from '../context';
import { type EventDetails, loadEventDetails } from '../corrections/event-details';
import { CARD_PAGE_SIZE, type Paged, fetchPage } from '../database/pagination';
import { DECISIONS, type Decision } from '../database/schema';
import type { ListQuery } from '../office/urls';
import { type DeclineEffect, predictDeclineEffect } from './decline-effect';

export type DecisionFilter = Decision | 'all';

export interface SpecialFilter extends ListQuery {
  status: DecisionFilter;
  reason?: SpecialReason;
}

export interface SpecialEvent extends EventDetails {
  declineEffect?: DeclineEffect;
}

function searchSpecialEvents(context: Context, filter: SpecialFilter): EventQuery<EventRecord> {
  const query = searchEvents(context, filter)
    .where('decision', 'is not', null)
    .where('isVoid', '=', false);
  return filter.reason ? query.where('specialReason', '=', filter.reason) : query;
}

/** Applies every filter but the status. */
export function countSpecialEvents(
  context: Context,
  filter: SpecialFilter,
): Promise<Record<DecisionFilter, number>> {
  return searchSpecialEvents(context, filter)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('all'))
    .select(({ fn }) =>
      DECISIONS.map(decision =>
        fn.countAll<number>().filterWhere('decision', '=', decision).as(decision),
      ),
    )
    .executeTakeFirstOrThrow();
}

/** Undecided events are a queue, oldest first. The other lists are newest first. */
export async function listSpecialEvents(
  context: Context,
  filter: SpecialFilter,
): Promise<Paged<SpecialEvent>> {
  let query = searchSpecialEvents(context, filter)
    .orderBy('occurredAt', filter.status === 'pending' ? 'asc' : 'desc')
    .orderBy('events.id');
  if (filter.status !== 'all') query = query.where('decision', '=', filter.status);
  const page = await fetchPage(query, filter.page, CARD_PAGE_SIZE);
  const rows = [];
  for (const event of page.rows) {
    const details = await loadEventDetails(context, event);
    const declineEffect = predictDeclineEffect(event.id, details.shiftEvents, context.settings);
    rows.push({ ...details, declineEffect });
  }
  return { ...page, rows };
}
