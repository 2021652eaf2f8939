import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { EventSummary } from '../../attendance/pages/EventSummary';
import { eventVersionSchema } from '../../corrections/event-version';
import { Button } from '../../office/components/Button';
import { Page } from '../../office/components/Page';
import { EMPLOYEES_LINK } from '../employee-urls';
import {
  CaptureListLink,
  DetailFields,
  PhotoForm,
  ConsentField,
  PhotosField,
} from './EmployeeFields';

function CapturePreview({ event }: { event: EventRecord }): ReactNode {
  return (
    <div className="case-body">
      <input type="hidden" name="capture" value={eventVersionSchema.encode(event)} />
      <EventSummary event={event}>
        <p className="secondary">This capture becomes their photo and their first event.</p>
      </EventSummary>
    </div>
  );
}

export function NewEmployeePage({ event }: { event?: EventRecord }): ReactNode {
  return (
    <Page title="Add employee" parent={EMPLOYEES_LINK}>
      <PhotoForm action="/office/employees/new" className="card stack narrow">
        {event && <CapturePreview event={event} />}
        <DetailFields />
        {!event && (
          <PhotosField hint="Two or three photos from the front work best. Leave this empty for someone who declines face recognition." />
        )}
        <ConsentField />
        <div className="row">
          <Button variant="primary" data-busy-label="Adding…">
            Add employee
          </Button>
          {!event && <CaptureListLink />}
        </div>
      </PhotoForm>
    </Page>
  );
}
