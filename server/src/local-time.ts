import { DateTime, type DurationLike } from 'luxon';
import { RefusalError } from './errors';

const DATE_FORMAT = 'yyyy-MM-dd';
const MAX_CACHED_OFFSET_COUNT = 10_000;
const offsetCache = new Map<string, number>();

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** `end` is exclusive. A missing bound is open. */
export interface TimeRange {
  start?: Date;
  end?: Date;
}

export function toLocalTime(time: Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(time, { zone: timeZone }).setLocale('en');
}

/** Cached by quarter of an hour, because an export would spend most of its time on zone look-ups. */
function getOffsetMinutes(time: Date, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(time.getTime() / 900_000)}`;
  if (offsetCache.size > MAX_CACHED_OFFSET_COUNT) offsetCache.clear();
  const offsetMinutes = offsetCache.get(key) ?? toLocalTime(time, timeZone).offset;
  offsetCache.set(key, offsetMinutes);
  return offsetMinutes;
}

/** YYYY-MM-DD HH:MM:SS */
export function toLocalTimestamp(time: Date, timeZone: string): string {
  const shiftedTime = new Date(time.getTime() + 60_000 * getOffsetMinutes(time, timeZone));
  return shiftedTime.toISOString().slice(0, -5).replace('T', ' ');
}

export function toLocalDate(time: Date, timeZone: string): string {
  return toLocalTimestamp(time, timeZone).split(' ')[0];
}

export function addToDate(date: string, duration: DurationLike): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus(duration).toFormat(DATE_FORMAT);
}

export function toTimeRange({ from, to }: Partial<DateRange>, timeZone: string): TimeRange {
  const getStartOfDay = (date: string): Date =>
    DateTime.fromISO(date, { zone: timeZone }).toJSDate();
  return {
    start: from ? getStartOfDay(from) : undefined,
    end: to ? getStartOfDay(addToDate(to, { days: 1 })) : undefined,
  };
}

/** The week, from Monday, or the month that contains `date`. */
export function getPeriod(date: string, unit: 'week' | 'month'): DateRange {
  const day = DateTime.fromISO(date, { zone: 'utc' });
  return {
    from: day.startOf(unit).toFormat(DATE_FORMAT),
    to: day.endOf(unit).toFormat(DATE_FORMAT),
  };
}

/** A time that occurs twice, when the clocks go back, is taken as the first. */
export function parsePastLocalTime(
  { date, time }: { date: string; time: string },
  timeZone: string,
): Date {
  const [localTime] = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  if (!time.startsWith(localTime.toFormat('HH:mm'))) {
    throw new RefusalError('The clocks skip this time on that day.', 'time');
  }
  if (localTime.toMillis() > Date.now()) {
    throw new RefusalError('This time is still in the future.', 'time');
  }
  return localTime.toJSDate();
}
