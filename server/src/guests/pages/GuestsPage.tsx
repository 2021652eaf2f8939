import { ContactRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { getPersonEventsUrl } from '../../attendance/event-urls';
import { UNNAMED_GUEST_LABEL } from '../../attendance/pages/EventLabels';
import type { Paged } from '../../database/pagination';
import { ConfirmButton } from '../../office/components/ConfirmButton';
import { DateRangeFields, InputField } from '../../office/components/Fields';
import { FilterForm } from '../../office/components/Form';
import { NO_SEARCH_RESULTS, PagedList, Table } from '../../office/components/Lists';
import { Page } from '../../office/components/Page';
import { PersonLink } from '../../office/components/Picture';
import { StackedTime } from '../../office/components/Time';
import type { ListQuery } from '../../office/urls';
import { getCaptureUrl } from '../../photos/picture-urls';
import type { GuestSummary } from '../guest-queries';

const EMPTY_STATE = {
  icon: ContactRound,
  title: 'No guests yet',
  text: 'A visitor appears here after checking in at a kiosk that is set to Guest.',
};

function GuestRow({ guest }: { guest: GuestSummary }): ReactNode {
  const name = guest.name ?? UNNAMED_GUEST_LABEL;
  return (
    <tr>
      <td>
        <PersonLink
          href={getPersonEventsUrl(guest.id)}
          name={name}
          detail={[guest.company, guest.phone].filter(Boolean).join(' · ')}
          pictureUrl={getCaptureUrl(guest.pictureId)}
        />
      </td>
      <td className="text">
        {guest.hostEmployee}
        <div className="caption">{[guest.purpose, guest.note].filter(Boolean).join(' · ')}</div>
      </td>
      <td>
        <StackedTime value={guest.lastSeenAt} />
      </td>
      <td className="actions">
        {(guest.hasTemplate || guest.pictureId) && (
          <ConfirmButton
            action={`/office/guests/${guest.id}/delete-face-data`}
            label="Delete face data"
            question={`Delete the face data of ${name}?`}
          >
            Their pictures and face template are deleted for good. Next time they check in as a new
            guest.
          </ConfirmButton>
        )}
      </td>
    </tr>
  );
}

export function GuestsPage({
  guests,
  filter,
}: {
  guests: Paged<GuestSummary>;
  filter: ListQuery;
}): ReactNode {
  const isFiltered = filter.search || filter.from || filter.to;
  return (
    <Page title="Guests" description="Reception enters their details at the kiosk.">
      <FilterForm values={filter}>
        <InputField name="search" label="Guest" type="search" placeholder="Name or company" />
        <DateRangeFields />
      </FilterForm>
      <PagedList page={guests} emptyState={isFiltered ? NO_SEARCH_RESULTS : EMPTY_STATE}>
        <Table label="Guests" headings={['Guest', 'Host and purpose', 'Last seen', 'Actions']}>
          {guests.rows.map(guest => (
            <GuestRow key={guest.id} guest={guest} />
          ))}
        </Table>
      </PagedList>
    </Page>
  );
}
