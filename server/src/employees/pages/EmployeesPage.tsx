import { Ban, ImageOff, Plus, ScanFace, Upload, UsersRound } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '../../database/pagination';
import { Badge } from '../../office/components/Badge';
import { LinkButton } from '../../office/components/Button';
import { PersonSearchField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import {
  type EmptyStateProps,
  NO_SEARCH_RESULTS,
  PagedList,
  Table,
} from '../../office/components/Lists';
import { Page } from '../../office/components/Page';
import { PersonLink } from '../../office/components/Picture';
import { StatusTabs } from '../../office/components/Tabs';
import { formatDate } from '../../office/components/Time';
import { getPhotoUrl } from '../../photos/picture-urls';
import type { EmployeeFilter, EmployeeStatus, EmployeeSummary } from '../employee-search';
import { getEmployeeUrl } from '../employee-urls';

const STATUS_LABELS: Record<EmployeeStatus, string> = {
  active: 'Active',
  unenrolled: 'Without a photo',
  inactive: 'Deactivated',
};

export const NO_EMPLOYEES: EmptyStateProps = {
  icon: UsersRound,
  title: 'No employees yet',
  text: 'Import your staff list with their photos, or add people one by one.',
};

const EMPTY_STATES: Record<EmployeeStatus, EmptyStateProps> = {
  active: NO_EMPLOYEES,
  unenrolled: {
    icon: ScanFace,
    title: 'Nobody lacks a photo',
    text: 'Employees whom a kiosk cannot recognise appear here.',
  },
  inactive: {
    icon: UsersRound,
    title: 'Nobody is deactivated',
    text: 'When someone leaves, deactivate them on their own page.',
  },
};

export function EmployeeLink({ employee }: { employee: EmployeeSummary }): ReactNode {
  const { id, name, code, photoId } = employee;
  return (
    <PersonLink
      href={getEmployeeUrl(id)}
      name={name}
      detail={code}
      pictureUrl={getPhotoUrl(photoId)}
    />
  );
}

export function EmployeeBadge({
  isActive,
  hasPhoto,
}: {
  isActive: boolean;
  hasPhoto: boolean;
}): ReactNode {
  if (!isActive) return <Badge label="Deactivated" icon={Ban} />;
  if (!hasPhoto) return <Badge label="No photo" icon={ImageOff} tone="warning" />;
  return <Badge label="Enrolled" icon={ScanFace} tone="success" />;
}

function EmployeeRow({ employee }: { employee: EmployeeSummary }): ReactNode {
  return (
    <tr>
      <td>
        <EmployeeLink employee={employee} />
      </td>
      <td>
        <EmployeeBadge isActive={employee.isActive} hasPhoto={employee.photoId !== null} />
      </td>
      <td className="secondary nowrap">
        {employee.consentDate ? formatDate(employee.consentDate) : 'None'}
      </td>
    </tr>
  );
}

interface EmployeesPageProps {
  employees: Paged<EmployeeSummary>;
  counts: Record<EmployeeStatus, number>;
  filter: EmployeeFilter;
}

export function EmployeesPage({ employees, counts, filter }: EmployeesPageProps): ReactNode {
  const actions = (
    <>
      <LinkButton href="/office/employees/import" icon={Upload}>
        Import
      </LinkButton>
      <LinkButton href="/office/employees/new" variant="primary" icon={Plus}>
        Add employee
      </LinkButton>
    </>
  );
  return (
    <Page title="Employees" actions={actions}>
      <StatusTabs labels={STATUS_LABELS} currentStatus={filter.status} counts={counts} />
      <FilterForm values={filter}>
        <input type="hidden" name="status" value={filter.status} />
        <PersonSearchField />
      </FilterForm>
      <PagedList
        page={employees}
        emptyState={filter.search ? NO_SEARCH_RESULTS : EMPTY_STATES[filter.status]}
      >
        <Table label="Employees" headings={['Employee', 'Face recognition', 'Consent']}>
          {employees.rows.map(employee => (
            <EmployeeRow key={employee.id} employee={employee} />
          ))}
        </Table>
      </PagedList>
    </Page>
  );
}
