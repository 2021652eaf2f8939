import { Ban, Clock, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { MANUAL_ENTRY_URL, getEventUrl } from '../../attendance/event-urls';
import { EventBadges, PersonHeading, getPersonName } from '../../attendance/pages/EventLabels';
import { EventSummary } from '../../attendance/pages/EventSummary';
import { ShiftPanel } from '../../attendance/pages/ShiftPanel';
import { ChangeHistory } from '../../corrections/pages/ChangeHistory';
import { AssignControls, CorrectionForm } from '../../corrections/pages/CorrectionForm';
import { formatEmployeeReference } from '../../employees/employee-search';
import { toLocalDate } from '../../local-time';
import { Badge } from '../../office/components/Badge';
import { Button, LinkButton } from '../../office/components/Button';
import { Time } from '../../office/components/Time';
import { usePage } from '../../office/page-context';
import { buildUrl } from '../../office/urls';
import type { ReviewCase } from '../review-queries';
import { computeImpliedTime, isAboutTime } from '../review-rules';
import { REVIEW_TEXTS } from './review-texts';

function TimeAction({ item, event, shiftEvents }: ReviewCase): ReactNode {
  const { timeZone } = usePage();
  if (item.kind === 'suspect_clock') {
    return (
      <Button name="intent" value="use-implied-time" variant="success" icon={Clock}>
        <span>
          Change to <Time value={computeImpliedTime(event)} />
        </span>
      </Button>
    );
  }
  const checkIn = shiftEvents.find(({ id }) => id === event.shiftId) ?? event;
  const query = {
    personId: event.personId ?? undefined,
    date: toLocalDate(checkIn.occurredAt, timeZone),
  };
  return (
    <LinkButton href={buildUrl(MANUAL_ENTRY_URL, query)} icon={Plus}>
      Manual entry
    </LinkButton>
  );
}

function ReviewForm(reviewCase: ReviewCase): ReactNode {
  const { item, event, candidates } = reviewCase;
  const employee = candidates.length === 1 ? formatEmployeeReference(candidates[0]) : undefined;
  const closingButtons = (
    <>
      <Button name="intent" value="void" icon={Ban}>
        Void
      </Button>
      <Button name="intent" value="dismiss">
        Dismiss
      </Button>
    </>
  );
  return (
    <CorrectionForm event={event} formName={item.id} values={{ employee }}>
      <input type="hidden" name="reviewItemId" value={item.id} />
      {isAboutTime(item.kind) ? (
        <div className="row end">
          <TimeAction {...reviewCase} />
          {closingButtons}
        </div>
      ) : (
        <AssignControls event={event}>{closingButtons}</AssignControls>
      )}
    </CorrectionForm>
  );
}

export function ReviewCard(reviewCase: ReviewCase): ReactNode {
  const { item, event, candidates, shiftEvents, changes } = reviewCase;
  const { label, icon, advice } = REVIEW_TEXTS[item.kind];
  return (
    <article className="card case" aria-label={`${getPersonName(event)}, ${label}`}>
      <header>
        <PersonHeading event={event} />
        <EventBadges event={event} />
        <Badge label={label} icon={icon} tone={item.resolvedAt ? 'neutral' : 'warning'} />
      </header>
      <div className="case-body">
        <EventSummary event={event} candidates={candidates}>
          {item.note && <blockquote>{item.note}</blockquote>}
          {!item.resolvedAt && <p className="secondary">{advice}</p>}
        </EventSummary>
        {item.kind === 'first_overnight_shift' && (
          <ShiftPanel event={event} shiftEvents={shiftEvents} />
        )}
      </div>
      <ChangeHistory changes={changes} />
      <footer>
        {item.resolvedAt ? (
          <LinkButton href={getEventUrl(event.id)}>Open event</LinkButton>
        ) : (
          <ReviewForm {...reviewCase} />
        )}
      </footer>
    </article>
  );
}
