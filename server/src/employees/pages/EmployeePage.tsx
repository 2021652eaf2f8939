import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { MANUAL_ENTRY_URL, getPersonEventsUrl } from '../../attendance/event-urls';
import { EventTable } from '../../attendance/pages/EventTable';
import { Button, LinkButton } from '../../office/components/Button';
import { ConfirmButton } from '../../office/components/ConfirmButton';
import { Form } from '../../office/components/Form';
import { Card, Page } from '../../office/components/Page';
import { Picture } from '../../office/components/Picture';
import { buildUrl } from '../../office/urls';
import { getPhotoUrl } from '../../photos/picture-urls';
import { EMPLOYEES_LINK, getEmployeeUrl } from '../employee-urls';
import type { Employee } from '../employees';
import {
  CaptureListLink,
  ConsentField,
  DetailFields,
  PhotoForm,
  PhotosField,
} from './EmployeeFields';
import { EmployeeBadge } from './EmployeesPage';

interface EmployeePageProps {
  employee: Employee;
  photoIds: string[];
  events: EventRecord[];
}

function PhotoList({ employee, photoIds }: EmployeePageProps): ReactNode {
  if (photoIds.length === 0) {
    return (
      <p className="secondary">
        Without a photo no kiosk recognises them. Record their hours with manual entries.
      </p>
    );
  }
  return (
    <ul className="photo-list">
      {photoIds.map((photoId, index) => (
        <li key={photoId}>
          <Picture url={getPhotoUrl(photoId)} alt={`Enrolled photo ${index + 1}`} />
          <ConfirmButton
            action={`${getEmployeeUrl(employee.id)}/photos/${photoId}/remove`}
            label="Remove"
            question="Remove this photo?"
          >
            Kiosks stop using it at once.
          </ConfirmButton>
        </li>
      ))}
    </ul>
  );
}

function FaceDataCard(props: EmployeePageProps): ReactNode {
  const { id, consentDate } = props.employee;
  return (
    <Card title="Face data">
      <PhotoList {...props} />
      <PhotoForm action={`${getEmployeeUrl(id)}/photos`} className="stack">
        <PhotosField hint="Two or three photos from the front work best." />
        {!consentDate && <ConsentField />}
        <div className="row">
          <Button data-busy-label="Checking…">Add photos</Button>
          <CaptureListLink />
        </div>
      </PhotoForm>
    </Card>
  );
}

function DetailsCard({ employee }: EmployeePageProps): ReactNode {
  return (
    <Card title="Details">
      <Form action={getEmployeeUrl(employee.id)} values={employee} className="stack">
        <DetailFields />
        {employee.consentDate && <ConsentField />}
        <div>
          <Button variant="primary">Save</Button>
        </div>
      </Form>
    </Card>
  );
}

function LeavingCard({ employee }: EmployeePageProps): ReactNode {
  const url = getEmployeeUrl(employee.id);
  return (
    <Card title="Leaving, or withdrawing consent">
      <p className="secondary">
        Kiosks do not recognise a deactivated employee. Their hours are kept either way.
      </p>
      <div className="row">
        <Form action={`${url}/activation`}>
          <Button name="isActive" value={String(!employee.isActive)}>
            {employee.isActive ? 'Deactivate' : 'Reactivate'}
          </Button>
        </Form>
        <ConfirmButton
          action={`${url}/delete-face-data`}
          label="Delete face data"
          question={`Delete the face data of ${employee.name}?`}
        >
          Their photos, kiosk pictures and face template are deleted for good. Their hours are kept.
        </ConfirmButton>
      </div>
    </Card>
  );
}

function RecentEvents({ employee, events }: EmployeePageProps): ReactNode {
  return (
    <>
      <div className="page-header">
        <h2>Recent events</h2>
        <div className="row">
          <LinkButton href={buildUrl(MANUAL_ENTRY_URL, { personId: employee.id })} icon={Plus}>
            Manual entry
          </LinkButton>
          <LinkButton href={getPersonEventsUrl(employee.id)}>All events</LinkButton>
        </div>
      </div>
      {events.length > 0 ? (
        <EventTable events={events} />
      ) : (
        <p className="secondary">Nothing has been recorded yet.</p>
      )}
    </>
  );
}

export function EmployeePage(props: EmployeePageProps): ReactNode {
  const { name, code, isActive } = props.employee;
  return (
    <Page
      title={name}
      description={code}
      parent={EMPLOYEES_LINK}
      actions={<EmployeeBadge isActive={isActive} hasPhoto={props.photoIds.length > 0} />}
    >
      <div className="columns">
        <div className="stack">
          <DetailsCard {...props} />
          <LeavingCard {...props} />
        </div>
        <FaceDataCard {...props} />
      </div>
      <RecentEvents {...props} />
    </Page>
  );
}
