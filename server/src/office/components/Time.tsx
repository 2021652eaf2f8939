import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { toLocalTime } from '../../local-time';
import { usePage } from '../page-context';

const FORMATS = {
  time: 'HH:mm',
  weekday: 'ccc d',
  weekdayTime: 'ccc HH:mm',
  date: 'd LLL yyyy',
  dateTime: 'd LLL yyyy, HH:mm',
  full: 'ccc d LLL yyyy, HH:mm',
};

type FormatName = keyof typeof FORMATS;

export function formatDate(date: string, format: FormatName = 'date'): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(FORMATS[format]);
}

/** An instant in the company's time zone. */
export function Time({
  value,
  format = 'dateTime',
}: {
  value: Date;
  format?: FormatName;
}): ReactNode {
  const text = toLocalTime(value, usePage().timeZone).toFormat(FORMATS[format]);
  return <time dateTime={value.toISOString()}>{text}</time>;
}

/** The time above its date, for a table cell. */
export function StackedTime({ value }: { value: Date }): ReactNode {
  return (
    <>
      <Time value={value} format="time" />
      <div className="caption">
        <Time value={value} format="date" />
      </div>
    </>
  );
}
