import { CircleCheck, Plus, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { MANUAL_ENTRY_URL, getEventUrl } from '../../attendance/event-urls';
import { AttendancePage } from '../../attendance/pages/AttendancePage';
import { DirectionLabel } from '../../attendance/pages/EventLabels';
import type { Paged } from '../../database/pagination';
import { toLocalDate } from '../../local-time';
import { Badge } from '../../office/components/Badge';
import { LinkButton } from '../../office/components/Button';
import { DateRangeFields, PersonSearchField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import { PagedList, Table } from '../../office/components/Lists';
import { PersonLink } from '../../office/components/Picture';
import { Time } from '../../office/components/Time';
import { usePage } from '../../office/page-context';
import { type ListQuery, buildUrl } from '../../office/urls';
import type { Shift } from '../daily-hours';

const EMPTY_STATE = {
  icon: CircleCheck,
  title: 'No incomplete shifts',
  text: 'A shift appears here when it lacks a check-in or a check-out.',
};

function ShiftRow({ id, personId, code, name, startedAt, hasCheckIn }: Shift): ReactNode {
  const direction = hasCheckIn ? 'out' : 'in';
  const date = toLocalDate(startedAt, usePage().timeZone);
  return (
    <tr>
      <td>
        <PersonLink href={getEventUrl(id)} name={name} detail={code} hasPicture={false} />
      </td>
      <td>
        <DirectionLabel direction={hasCheckIn ? 'in' : 'out'} />
        <div className="caption">
          <Time value={startedAt} format="full" />
        </div>
      </td>
      <td>
        <Badge label={`No check-${direction}`} icon={TriangleAlert} tone="warning" />
      </td>
      <td className="actions">
        <LinkButton href={buildUrl(MANUAL_ENTRY_URL, { personId, date, direction })} icon={Plus}>
          Add entry
        </LinkButton>
      </td>
    </tr>
  );
}

export function IncompleteShiftsPage({
  shifts,
  filter,
}: {
  shifts: Paged<Shift>;
  filter: ListQuery;
}): ReactNode {
  return (
    <AttendancePage>
      <FilterForm values={filter}>
        <PersonSearchField />
        <DateRangeFields />
      </FilterForm>
      <PagedList page={shifts} emptyState={EMPTY_STATE}>
        <Table label="Incomplete shifts" headings={['Employee', 'Recorded', 'Problem', 'Actions']}>
          {shifts.rows.map(shift => (
            <ShiftRow key={shift.id} {...shift} />
          ))}
        </Table>
      </PagedList>
    </AttendancePage>
  );
}
