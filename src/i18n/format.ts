import dayjs, { type ConfigType } from 'dayjs';
import { uses24HourClock } from 'react-native-localize';
import { SECOND_MS } from '../services/time';

export function formatTime(time: ConfigType): string {
  return dayjs(time).format(uses24HourClock() ? 'HH:mm' : 'h:mm A');
}

export function formatDay(time: ConfigType): string {
  return dayjs(time).format('ddd D MMM');
}

export function formatDateTime(time: ConfigType): string {
  return dayjs(time).format(`D MMM YYYY, ${uses24HourClock() ? 'HH:mm:ss' : 'h:mm:ss A'}`);
}

/** For example `4:07`. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
