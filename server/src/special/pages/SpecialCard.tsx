import { Check, Undo2, UserRoundSearch, X } from 'lucide-react';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../attendance/event-queries';
import { getEventUrl } from '../../attendance/event-urls';
import { EventBadges, PersonHeading, getPersonName } from '../../attendance/pages/EventLabels';
import { EventSummary } from '../../attendance/pages/EventSummary';
import { ShiftPanel } from '../../attendance/pages/ShiftPanel';
import { eventVersionSchema } from '../../corrections/event-version';
import { ChangeHistory } from '../../corrections/pages/ChangeHistory';
import { Button, LinkButton } from '../../office/components/Button';
import { Form, ImplicitSubmissionBlocker } from '../../office/components/Form';
import { Time } from '../../office/components/Time';
import type { DeclineEffect } from '../decline-effect';
import type { SpecialEvent } from '../special-queries';
import { CommentField, SelectionCheckbox } from './SelectionBar';

function DeclineWarning({ effect }: { effect: DeclineEffect }): ReactNode {
  if (effect.kind === 'removes_check_out') {
    return <p className="caption">If declined, the shift needs another check-out to count.</p>;
  }
  const { occurredAt, resolvedDirection } = effect.changedEvent;
  return (
    <p className="caption">
      If declined, <Time value={occurredAt} format="weekdayTime" /> becomes a check-
      {resolvedDirection}.
    </p>
  );
}

function DecisionForm({ event }: { event: EventRecord }): ReactNode {
  const { decision, personId } = event;
  return (
    <Form action={`/office/special?form=${event.id}`} className="field-row">
      <ImplicitSubmissionBlocker />
      <input type="hidden" name="selection" value={eventVersionSchema.encode(event)} />
      <CommentField />
      {decision !== 'pending' && (
        <Button name="decision" value="pending" icon={Undo2}>
          Reopen
        </Button>
      )}
      {decision !== 'declined' && (
        <Button name="decision" value="declined" icon={X}>
          Decline
        </Button>
      )}
      {decision !== 'approved' && personId && (
        <Button name="decision" value="approved" variant="success" icon={Check}>
          Approve
        </Button>
      )}
      {!personId && (
        <LinkButton href={getEventUrl(event.id)} variant="success" icon={UserRoundSearch}>
          Assign first
        </LinkButton>
      )}
    </Form>
  );
}

export function SpecialCard({
  event,
  shiftEvents,
  changes,
  declineEffect,
}: SpecialEvent): ReactNode {
  return (
    <article className="card case" aria-label={getPersonName(event)}>
      <header>
        <SelectionCheckbox event={event} />
        <PersonHeading event={event} />
        <EventBadges event={event} />
      </header>
      <div className="case-body">
        <EventSummary event={event} />
        <ShiftPanel event={event} shiftEvents={shiftEvents}>
          {declineEffect && <DeclineWarning effect={declineEffect} />}
        </ShiftPanel>
      </div>
      <ChangeHistory changes={changes} />
      <footer>
        <DecisionForm event={event} />
      </footer>
    </article>
  );
}
