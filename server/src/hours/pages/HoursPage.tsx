import { ChevronLeft, ChevronRight, LogIn, TriangleAlert } from 'lucide-react';
import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { getPersonEventsUrl } from '../../attendance/event-urls';
import { AttendancePage } from '../../attendance/pages/AttendancePage';
import type { EmployeeSummary } from '../../employees/employee-search';
import { EmployeeLink, NO_EMPLOYEES } from '../../employees/pages/EmployeesPage';
import { type DateRange, addToDate, toLocalDate } from '../../local-time';
import { Badge, type BadgeProps } from '../../office/components/Badge';
import { LinkButton } from '../../office/components/Button';
import { InputField, PersonSearchField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import { NO_SEARCH_RESULTS, PagedList, Table } from '../../office/components/Lists';
import { formatDate } from '../../office/components/Time';
import { usePage } from '../../office/page-context';
import { buildUrl } from '../../office/urls';
import type { DailyHours, ShiftState } from '../daily-hours';
import type { Timesheet } from '../shift-queries';

const STATE_BADGES: Record<Exclude<ShiftState, 'complete'>, BadgeProps> = {
  still_in: { label: 'In', icon: LogIn, tone: 'success' },
  missing_check_in: { label: 'No in', icon: TriangleAlert, tone: 'warning' },
  missing_check_out: { label: 'No out', icon: TriangleAlert, tone: 'warning' },
};

function formatMinutes(minutes: number): string {
  return Duration.fromObject({ minutes }).toFormat('h:mm');
}

function DayCell({ day }: { day?: DailyHours }): ReactNode {
  const { timeZone } = usePage();
  if (!day) return <td className="secondary">–</td>;
  const checkedOutAt = day.shifts.at(-1)?.checkedOutAt;
  const range = {
    from: day.date,
    to: checkedOutAt ? toLocalDate(checkedOutAt, timeZone) : day.date,
  };
  return (
    <td>
      <a className="day-hours" href={getPersonEventsUrl(day.personId, range)}>
        {day.states.map(state =>
          state === 'complete' ? (
            formatMinutes(day.workedMinutes)
          ) : (
            <Badge key={state} {...STATE_BADGES[state]} />
          ),
        )}
      </a>
    </td>
  );
}

interface EmployeeRowProps {
  employee: EmployeeSummary;
  dates: string[];
  days: DailyHours[];
}

function EmployeeRow({ employee, dates, days }: EmployeeRowProps): ReactNode {
  const ownDays = days.filter(day => day.personId === employee.id);
  return (
    <tr>
      <td>
        <EmployeeLink employee={employee} />
      </td>
      {dates.map(date => (
        <DayCell key={date} day={ownDays.find(day => day.date === date)} />
      ))}
      <td>{formatMinutes(ownDays.reduce((sum, day) => sum + day.workedMinutes, 0))}</td>
    </tr>
  );
}

function WeekNavigation({ from, to }: DateRange): ReactNode {
  const { url } = usePage();
  const getWeekUrl = (weeks: number): string => buildUrl(url, { from: addToDate(from, { weeks }) });
  return (
    <div className="row">
      <LinkButton
        href={getWeekUrl(-1)}
        variant="quiet"
        icon={ChevronLeft}
        aria-label="Previous week"
      />
      <h2>
        {formatDate(from)} to {formatDate(to)}
      </h2>
      <LinkButton href={getWeekUrl(1)} variant="quiet" icon={ChevronRight} aria-label="Next week" />
    </div>
  );
}

export function HoursPage({
  employees,
  days,
  week,
  search,
}: Timesheet & { week: DateRange; search?: string }): ReactNode {
  const dates = Array.from({ length: 7 }, (_, index) => addToDate(week.from, { days: index }));
  const headings = ['Employee', ...dates.map(date => formatDate(date, 'weekday')), 'Total'];
  return (
    <AttendancePage>
      <FilterForm values={{ search, from: week.from }}>
        <PersonSearchField />
        <InputField name="from" label="Week of" type="date" />
      </FilterForm>
      <WeekNavigation {...week} />
      <PagedList page={employees} emptyState={search ? NO_SEARCH_RESULTS : NO_EMPLOYEES}>
        <Table label="Hours" headings={headings} className="timesheet">
          {employees.rows.map(employee => (
            <EmployeeRow key={employee.id} employee={employee} dates={dates} days={days} />
          ))}
        </Table>
        <p className="caption">
          Hours and minutes. A night shift counts on the day it starts. A shift with no check-in or
          no check-out adds nothing until it is completed.
        </p>
      </PagedList>
    </AttendancePage>
  );
}
