import { DoorClosed } from 'lucide-react';
import type { ReactNode } from 'react';
import { slicePage } from '../../database/pagination';
import { LinkButton } from '../../office/components/Button';
import { FactList, PagedList } from '../../office/components/Lists';
import { Card } from '../../office/components/Page';
import { PersonLink } from '../../office/components/Picture';
import { Time } from '../../office/components/Time';
import { getCaptureUrl, getPhotoUrl } from '../../photos/picture-urls';
import type { EventRecord } from '../event-queries';
import { getEventUrl } from '../event-urls';
import { AttendancePage } from './AttendancePage';
import { getPersonName } from './EventLabels';

const PAGE_SIZE = 60;

const EMPTY_STATE = {
  icon: DoorClosed,
  title: 'Nobody is in',
  text: 'People appear here when they check in at a kiosk.',
};

function FirstSteps(): ReactNode {
  return (
    <Card title="Two steps to the first check-in">
      <p className="secondary">
        Import your staff list with a photo of each person. Then add a kiosk, and type its camera
        code into the tablet.
      </p>
      <div className="row">
        <LinkButton href="/office/employees/import">1. Import employees</LinkButton>
        <LinkButton href="/office/kiosks">2. Add a kiosk</LinkButton>
      </div>
    </Card>
  );
}

function PresentPerson({ event }: { event: EventRecord }): ReactNode {
  return (
    <li>
      <PersonLink
        href={getEventUrl(event.id)}
        name={getPersonName(event)}
        pictureUrl={getPhotoUrl(event.photoId) ?? getCaptureUrl(event.pictureId)}
        detail={
          <>
            {event.personType === 'guest' ? 'Guest, since' : 'Since'}{' '}
            <Time value={event.occurredAt} format="time" />
          </>
        }
      />
    </li>
  );
}

interface PresencePageProps {
  checkIns: EventRecord[];
  activeEmployeeCount: number;
  pageNumber: number;
}

export function PresencePage({
  checkIns,
  activeEmployeeCount,
  pageNumber,
}: PresencePageProps): ReactNode {
  const page = slicePage(checkIns, pageNumber, PAGE_SIZE);
  const guestCount = checkIns.filter(event => event.personType === 'guest').length;
  const totals = {
    'Employees in': (
      <>
        {checkIns.length - guestCount} <span className="caption">of {activeEmployeeCount}</span>
      </>
    ),
    'Guests in': String(guestCount),
  };
  return (
    <AttendancePage>
      {activeEmployeeCount === 0 ? (
        <FirstSteps />
      ) : (
        <div className="totals">
          <FactList facts={totals} />
        </div>
      )}
      <PagedList page={page} emptyState={EMPTY_STATE}>
        <ul className="people-grid" aria-label="People who are in">
          {page.rows.map(event => (
            <PresentPerson key={event.id} event={event} />
          ))}
        </ul>
      </PagedList>
    </AttendancePage>
  );
}
