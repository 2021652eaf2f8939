import { formatScore } from '@lintel/contract';
import { type Nullable, type Selectable, sql } from 'kysely';
import { type EventQuery, type EventRecord, joinEvents } from '../attendance/event-queries';
import { splitIntoBatches } from '../collections';
import type { Context } from '../context';
import { isInRange } from '../database/expressions';
import { DECISIONS, type PeopleTable } from '../database/schema';
import { toLocalTimestamp, toTimeRange } from '../local-time';
import { countOpenReviewsBy } from '../review/open-counts';
import { type CsvColumns, encodeCsv, formatCode, formatDecimal } from './csv';
import { EXPORT_BATCH_SIZE, type ExportOptions } from './export-options';

const EVENT_COLUMNS = [
  'occurredAt',
  'resolvedDirection',
  'status',
  'matchScore',
  'recognitionThreshold',
  'specialReason',
  'specialNote',
  'decision',
] as const;
const PERSON_COLUMNS = ['code', 'company', 'phone', 'hostEmployee', 'purpose'] as const;

interface EventRow
  extends
    Pick<
      EventRecord,
      (typeof EVENT_COLUMNS)[number] | 'id' | 'personName' | 'personType' | 'kioskName'
    >,
    Nullable<Pick<Selectable<PeopleTable>, (typeof PERSON_COLUMNS)[number]>> {
  lastDecision: { userEmail: string; comment: string | null } | null;
}

const LAST_DECISION = sql<EventRow['lastDecision']>`
  case when decision <> 'pending' then (
    select json_build_object('userEmail', user_email, 'comment', comment) from event_changes
    where event_id = events.id and action = any (${DECISIONS}) order by id desc limit 1
  ) end`;

function selectEventRows(
  { database, settings }: Context,
  options: ExportOptions,
): EventQuery<EventRow> {
  return joinEvents(database)
    .select([...EVENT_COLUMNS, ...PERSON_COLUMNS, LAST_DECISION.as('lastDecision')])
    .select([
      'events.id',
      'people.name as personName',
      'people.subjectType as personType',
      'kiosks.name as kioskName',
    ])
    .where(isInRange('occurredAt', toTimeRange(options, settings.timeZone)))
    .orderBy('occurredAt')
    .orderBy('events.id');
}

function defineColumns(
  { format }: ExportOptions,
  timeZone: string,
  openReviewCounts: Map<string | null, number>,
): CsvColumns<EventRow> {
  const formatScoreCell = (score: number | null): string | null =>
    score === null ? null : formatDecimal(formatScore(score), format);
  return {
    local_time: row => toLocalTimestamp(row.occurredAt, timeZone),
    subject_type: row => row.personType,
    code: row => formatCode(row.code, format),
    name: row => row.personName,
    // Empty unless the event counts, so that pairing the directions gives the right hours.
    direction: row => (row.status === 'counted' ? row.resolvedDirection : null),
    status: row => row.status,
    source: row => (row.kioskName ? 'kiosk' : 'manual'),
    kiosk: row => row.kioskName,
    match_score: row => formatScoreCell(row.matchScore),
    threshold: row => formatScoreCell(row.recognitionThreshold),
    special_reason: row => row.specialReason,
    special_note: row => row.specialNote,
    decision: row => row.decision,
    decided_by: row => row.lastDecision?.userEmail,
    decision_comment: row => row.lastDecision?.comment,
    open_reviews: row => openReviewCounts.get(row.id) ?? 0,
    guest_company: row => row.company,
    guest_phone: row => formatCode(row.phone, format),
    guest_host: row => row.hostEmployee,
    guest_purpose: row => row.purpose,
    utc_time: row => row.occurredAt.toISOString(),
    event_id: row => row.id,
  };
}

/** Every event of the period, employees' and guests', in time order. */
export async function* exportEvents(
  context: Context,
  options: ExportOptions,
): AsyncGenerator<string> {
  const openReviewCounts = await countOpenReviewsBy(context.database, 'events.id');
  const batches = splitIntoBatches(
    selectEventRows(context, options).stream(EXPORT_BATCH_SIZE),
    (_row, batch) => batch.length === EXPORT_BATCH_SIZE,
  );
  const columns = defineColumns(options, context.settings.timeZone, openReviewCounts);
  yield* encodeCsv(batches, columns, options.format);
}
