import { Ban, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { EVENTS_URL } from '../../attendance/event-urls';
import { EventBadges, getPersonName } from '../../attendance/pages/EventLabels';
import { EventSummary } from '../../attendance/pages/EventSummary';
import { ShiftPanel } from '../../attendance/pages/ShiftPanel';
import { toLocalDate, toLocalTime } from '../../local-time';
import { Button } from '../../office/components/Button';
import { InputField, LocalTimeFields } from '../../office/components/Fields';
import { FactList } from '../../office/components/Lists';
import { Card, Page } from '../../office/components/Page';
import { Time } from '../../office/components/Time';
import { usePage } from '../../office/page-context';
import type { EventDetails } from '../event-details';
import { ChangeHistory } from './ChangeHistory';
import { AssignControls, CorrectionForm } from './CorrectionForm';

function TimeCard({ event }: { event: EventRecord }): ReactNode {
  const { timeZone } = usePage();
  const date = toLocalDate(event.occurredAt, timeZone);
  const time = toLocalTime(event.occurredAt, timeZone).toFormat('HH:mm');
  return (
    <Card title="Wrong time?">
      <CorrectionForm event={event} formName="time" values={{ date, time }}>
        <LocalTimeFields />
        <div className="field-row">
          <InputField name="comment" label="Reason (optional)" />
          <Button name="intent" value="retime">
            Change time
          </Button>
        </div>
      </CorrectionForm>
    </Card>
  );
}

function VoidCard({ event }: { event: EventRecord }): ReactNode {
  return (
    <Card title={event.isVoid ? 'Voided by mistake?' : 'Should it not count?'}>
      <p className="secondary">
        A void event stays on record, and counts for neither hours nor the direction of later
        events.
      </p>
      <CorrectionForm event={event} formName="void">
        <div className="field-row">
          <InputField name="comment" label="Reason (optional)" />
          {event.isVoid ? (
            <Button name="intent" value="restore" icon={Undo2}>
              Restore
            </Button>
          ) : (
            <Button name="intent" value="void" variant="danger" icon={Ban}>
              Void
            </Button>
          )}
        </div>
      </CorrectionForm>
    </Card>
  );
}

function RecordCard({ event, changes }: Omit<EventDetails, 'shiftEvents'>): ReactNode {
  const facts = {
    [event.kioskId ? 'Captured' : 'Entered for']: <Time value={event.capturedAt} />,
    Received: <Time value={event.receivedAt} />,
    Direction: event.direction === 'auto' ? 'Auto' : 'Chosen by hand',
    Liveness: event.livenessScore?.toFixed(2),
  };
  return (
    <Card title="Original and changes">
      <FactList facts={facts} />
      <ChangeHistory changes={changes} />
    </Card>
  );
}

export function EventPage({ event, shiftEvents, changes }: EventDetails): ReactNode {
  return (
    <Page
      title={getPersonName(event)}
      description={event.personCode}
      parent={{ href: EVENTS_URL, label: 'Events' }}
      actions={<EventBadges event={event} />}
    >
      <section className="card case" aria-label="Event">
        <h2 className="visually-hidden">Event</h2>
        <div className="case-body">
          <EventSummary event={event} />
          <ShiftPanel event={event} shiftEvents={shiftEvents} />
        </div>
        {!event.isVoid && (
          <footer>
            <CorrectionForm event={event} formName="assign">
              <AssignControls event={event} />
            </CorrectionForm>
          </footer>
        )}
      </section>
      <div className="columns">
        {!event.isVoid && <TimeCard event={event} />}
        <VoidCard event={event} />
      </div>
      <RecordCard event={event} changes={changes} />
    </Page>
  );
}
