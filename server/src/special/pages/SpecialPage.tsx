import { CircleCheck, CalendarClock } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '../../database/pagination';
import { SPECIAL_REASON_LABELS } from '../../labels';
import { DateRangeFields, PersonSearchField, SelectField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import { type EmptyStateProps, NO_SEARCH_RESULTS, PagedList } from '../../office/components/Lists';
import { Page } from '../../office/components/Page';
import { StatusTabs } from '../../office/components/Tabs';
import type { DecisionFilter, SpecialEvent, SpecialFilter } from '../special-queries';
import { SelectionBar } from './SelectionBar';
import { SpecialCard } from './SpecialCard';

const STATUS_LABELS: Record<DecisionFilter, string> = {
  pending: 'To decide',
  approved: 'Approved',
  declined: 'Declined',
  all: 'All',
};

function getEmptyState({ status, search, reason, from, to }: SpecialFilter): EmptyStateProps {
  if (search || reason || from || to) return NO_SEARCH_RESULTS;
  const text = 'An event arrives here when the receptionist taps Special before a capture.';
  return status === 'pending'
    ? { icon: CircleCheck, title: 'Nothing to decide', text }
    : {
        icon: CalendarClock,
        title: `No ${status === 'all' ? 'special' : status} events yet`,
        text,
      };
}

interface SpecialPageProps {
  events: Paged<SpecialEvent>;
  counts: Record<DecisionFilter, number>;
  filter: SpecialFilter;
}

export function SpecialPage({ events, counts, filter }: SpecialPageProps): ReactNode {
  return (
    <Page
      title="Special timekeeping"
      description="An event counts towards hours unless you decline it. Every decision can be reversed."
    >
      <StatusTabs labels={STATUS_LABELS} currentStatus={filter.status} counts={counts} />
      <FilterForm values={filter}>
        <input type="hidden" name="status" value={filter.status} />
        <PersonSearchField />
        <SelectField
          name="reason"
          label="Reason"
          options={{ '': 'All reasons', ...SPECIAL_REASON_LABELS }}
        />
        <DateRangeFields />
      </FilterForm>
      <PagedList page={events} emptyState={getEmptyState(filter)}>
        <SelectionBar />
        {events.rows.map(details => (
          <SpecialCard key={details.event.id} {...details} />
        ))}
      </PagedList>
    </Page>
  );
}
