import { CalendarX, X } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Paged } from '../../database/pagination';
import type { EventStatus } from '../../database/schema';
import { LinkButton } from '../../office/components/Button';
import { DateRangeFields, PersonSearchField, SelectField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import { PagedList } from '../../office/components/Lists';
import { usePage } from '../../office/page-context';
import { buildUrl } from '../../office/urls';
import type { EventFilter, EventRecord } from '../event-queries';
import { MANUAL_ENTRY_URL } from '../event-urls';
import { AttendancePage } from './AttendancePage';
import { UNNAMED_GUEST_LABEL } from './EventLabels';
import { EventTable } from './EventTable';

const STATUS_OPTIONS: Record<EventStatus | '', string> = {
  '': 'All events',
  counted: 'Counted',
  unrecognised: 'Not recognised',
  duplicate: 'Duplicate',
  declined: 'Declined',
  void: 'Void',
};

const EMPTY_STATE = {
  icon: CalendarX,
  title: 'No events',
  text: 'Nothing was recorded that matches. Try other dates or another name.',
};

interface EventsPageProps {
  events: Paged<EventRecord>;
  filter: EventFilter;
  personName?: string | null;
}

export function EventsPage({ events, filter, personName }: EventsPageProps): ReactNode {
  const { url } = usePage();
  const { personId } = filter;
  return (
    <AttendancePage manualEntryUrl={buildUrl(MANUAL_ENTRY_URL, { personId, date: filter.from })}>
      {personId && (
        <div className="row">
          <h2>{personName ?? UNNAMED_GUEST_LABEL}</h2>
          <LinkButton
            href={buildUrl(url, { personId: undefined, page: undefined })}
            variant="quiet"
            icon={X}
          >
            Show everyone
          </LinkButton>
        </div>
      )}
      <FilterForm values={filter}>
        {personId ? (
          <input type="hidden" name="personId" value={personId} />
        ) : (
          <PersonSearchField />
        )}
        <SelectField name="status" label="Status" options={STATUS_OPTIONS} />
        <DateRangeFields />
      </FilterForm>
      <PagedList page={events} emptyState={EMPTY_STATE}>
        <EventTable events={events.rows} />
      </PagedList>
    </AttendancePage>
  );
}
