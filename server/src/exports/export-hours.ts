import type { EventRecord } from '../attendance/event-queries';
import { groupBy, splitIntoBatches } from '../collections';
import type { Context } from '../context';
import { isInRange } from '../database/expressions';
import { type DailyHours, type Shift, computeDailyHours } from '../hours/daily-hours';
import { selectShifts } from '../hours/shift-queries';
import { addToDate, toLocalDate, toLocalTimestamp, toTimeRange } from '../local-time';
import { countOpenReviewsBy } from '../review/open-counts';
import { type CsvColumns, encodeCsv, formatCode, formatDecimal } from './csv';
import { EXPORT_BATCH_SIZE, type ExportOptions } from './export-options';

const CODE_COLLATOR = new Intl.Collator('en', { numeric: true });

type SpecialEvent = Pick<EventRecord, 'specialReason' | 'specialNote' | 'decision'>;

interface DayRow extends DailyHours {
  specialEvents: SpecialEvent[];
  openReviewCount: number;
}

/** Keyed by person id and the date of the event's shift, or its own date if it was declined. */
async function groupSpecialEvents(
  { database, settings: { timeZone } }: Context,
  { from, to }: ExportOptions,
): Promise<Map<string, SpecialEvent[]>> {
  const range = toTimeRange({ from, to: addToDate(to, { days: 2 }) }, timeZone);
  const events = await database
    .selectFrom('events')
    .leftJoin('events as shift', 'shift.id', 'events.shiftId')
    .select(['events.personId', 'events.specialReason', 'events.specialNote', 'events.decision'])
    .select(({ fn }) => fn.coalesce('shift.occurredAt', 'events.occurredAt').as('startedAt'))
    .where('events.decision', 'is not', null)
    .where('events.isVoid', '=', false)
    .where(isInRange('events.occurredAt', range))
    .orderBy('events.occurredAt')
    .execute();
  return groupBy(events, event => event.personId + toLocalDate(event.startedAt, timeZone));
}

async function* listDayRows(context: Context, options: ExportOptions): AsyncGenerator<DayRow[]> {
  const { timeZone } = context.settings;
  const now = new Date();
  const specialEvents = await groupSpecialEvents(context, options);
  const reviewCounts = await countOpenReviewsBy(context.database, 'events.shiftId');
  const getDate = (shift: Shift): string => toLocalDate(shift.startedAt, timeZone);
  const batches = splitIntoBatches(
    selectShifts(context, options).stream(EXPORT_BATCH_SIZE),
    (shift, batch) => getDate(shift) !== getDate(batch[0]),
  );
  for await (const shifts of batches) {
    yield computeDailyHours(shifts, now, timeZone)
      .sort((first, second) => CODE_COLLATOR.compare(first.code, second.code))
      .map(day => ({
        ...day,
        specialEvents: specialEvents.get(day.personId + day.date) ?? [],
        openReviewCount: day.shifts.reduce((sum, { id }) => sum + (reviewCounts.get(id) ?? 0), 0),
      }));
  }
}

function joinSpecialValues({ specialEvents }: DayRow, name: keyof SpecialEvent): string {
  return specialEvents.map(event => event[name]).join(' | ');
}

function defineColumns({ format }: ExportOptions, timeZone: string): CsvColumns<DayRow> {
  const formatTime = (time?: Date | null): string | null =>
    time ? toLocalTimestamp(time, timeZone) : null;
  return {
    date: row => row.date,
    code: row => formatCode(row.code, format),
    name: row => row.name,
    first_in: row => formatTime(row.shifts.find(shift => shift.hasCheckIn)?.startedAt),
    last_out: row => formatTime(row.shifts.findLast(shift => shift.checkedOutAt)?.checkedOutAt),
    hours: row => formatDecimal((row.workedMinutes / 60).toFixed(2), format),
    minutes: row => row.workedMinutes,
    flags: row => row.states.filter(state => state !== 'complete').join(' '),
    special_reason: row => joinSpecialValues(row, 'specialReason'),
    special_note: row => joinSpecialValues(row, 'specialNote'),
    decision: row => joinSpecialValues(row, 'decision'),
    open_decisions: row => row.specialEvents.filter(event => event.decision === 'pending').length,
    open_reviews: row => row.openReviewCount,
  };
}

/** One row for each employee and day on which a shift of theirs starts. */
export function exportHours(context: Context, options: ExportOptions): AsyncGenerator<string> {
  const columns = defineColumns(options, context.settings.timeZone);
  return encodeCsv(listDayRows(context, options), columns, options.format);
}
