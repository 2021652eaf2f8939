import { DateTime, type DurationLike } from 'luxon';

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function toLocalTime(time: Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(time, { zone: timeZone }).setLocale('en');
}

export function toLocalDate(time: Date, timeZone: string): string {
  return toLocalTime(time, timeZone).toFormat('yyyy-MM-dd');
}

export function addToDate(date: string, duration: DurationLike): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus(duration).toFormat('yyyy-MM-dd');
}

export function toTimeRange({ from, to }: DateRange, timeZone: string): TimeRange {
  return {
    start: DateTime.fromISO(from, { zone: timeZone }).toJSDate(),
    end: DateTime.fromISO(addToDate(to, { days: 1 }), { zone: timeZone }).toJSDate(),
  };
}
