import type { Selectable } from 'kysely';
import { getEvent } from '../attendance/event-queries';
import type { Context } from '../context';
import { type EventDetails, loadEventDetails } from '../corrections/event-details';
import { CARD_PAGE_SIZE, type Paged, fetchPage } from '../database/pagination';
import type { ReviewItemsTable } from '../database/schema';
import { type EmployeeSummary, searchEmployees } from '../employees/employee-search';

export type ReviewStatus = 'open' | 'resolved';

export interface ReviewCase extends EventDetails {
  item: Selectable<ReviewItemsTable>;
  candidates: EmployeeSummary[];
}

async function loadReviewCase(context: Context, item: ReviewCase['item']): Promise<ReviewCase> {
  const { database } = context;
  const details = await loadEventDetails(context, await getEvent(database, item.eventId));
  const candidates =
    item.candidateIds.length > 0
      ? await searchEmployees(database).where('id', 'in', item.candidateIds).execute()
      : [];
  return { ...details, item, candidates };
}

export async function listReviewCases(
  context: Context,
  status: ReviewStatus,
  pageNumber: number,
): Promise<Paged<ReviewCase>> {
  const items = context.database.selectFrom('reviewItems').selectAll();
  const query =
    status === 'open'
      ? items.where('resolvedAt', 'is', null).orderBy('createdAt')
      : items.where('resolvedAt', 'is not', null).orderBy('resolvedAt', 'desc');
  const page = await fetchPage(query.orderBy('id'), pageNumber, CARD_PAGE_SIZE);
  const rows = [];
  for (const item of page.rows) rows.push(await loadReviewCase(context, item));
  return { ...page, rows };
}
