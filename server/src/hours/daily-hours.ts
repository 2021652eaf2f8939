import { isShiftOpen } from '../attendance/resolve-timeline';
import { groupBy } from '../collections';
import { toLocalDate } from '../local-time';

export type ShiftState = 'complete' | 'still_in' | 'missing_check_in' | 'missing_check_out';

export interface Shift {
  id: string;
  personId: string;
  code: string;
  name: string;
  /** The time of the shift's first event. */
  startedAt: Date;
  hasCheckIn: boolean;
  checkedOutAt: Date | null;
}

export interface DailyHours extends Pick<Shift, 'personId' | 'code' | 'name'> {
  date: string;
  shifts: Shift[];
  /** Of complete shifts only, rounded once for the day. */
  workedMinutes: number;
  states: ShiftState[];
}

export function getShiftState(shift: Shift, now: Date, timeZone: string): ShiftState {
  if (!shift.hasCheckIn) return 'missing_check_in';
  if (shift.checkedOutAt) return 'complete';
  return isShiftOpen(shift.startedAt, now, timeZone) ? 'still_in' : 'missing_check_out';
}

function computeWorkedMs({ startedAt, hasCheckIn, checkedOutAt }: Shift): number {
  return hasCheckIn && checkedOutAt ? checkedOutAt.getTime() - startedAt.getTime() : 0;
}

/** A shift belongs whole to the local day on which it starts. */
export function computeDailyHours(shifts: Shift[], now: Date, timeZone: string): DailyHours[] {
  const groups = groupBy(shifts, shift => shift.personId + toLocalDate(shift.startedAt, timeZone));
  return Array.from(groups.values(), dayShifts => {
    const [{ personId, code, name, startedAt }] = dayShifts;
    const workedMs = dayShifts.reduce((sum, shift) => sum + computeWorkedMs(shift), 0);
    return {
      personId,
      code,
      name,
      date: toLocalDate(startedAt, timeZone),
      shifts: dayShifts,
      workedMinutes: Math.round(workedMs / 60_000),
      states: [...new Set(dayShifts.map(shift => getShiftState(shift, now, timeZone)))],
    };
  });
}
