import { Ban, Copy } from 'lucide-react';
import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { formatCount } from '../../labels';
import { Time } from '../../office/components/Time';
import type { EventRecord } from '../event-queries';
import { getEventUrl } from '../event-urls';
import type { ResolvedEvent } from '../resolve-timeline';
import { DirectionLabel } from './EventLabels';

const MAX_NEIGHBOR_COUNT = 4;

function ResolutionLabel({ isExcluded, isDuplicate, resolvedDirection }: ResolvedEvent): ReactNode {
  if (!isExcluded && !isDuplicate) return <DirectionLabel direction={resolvedDirection} />;
  return (
    <span className="icon-label neutral">
      {isDuplicate ? <Copy /> : <Ban />}
      {isDuplicate ? 'Duplicate' : 'Not counted'}
    </span>
  );
}

function describeShift({ shiftId }: EventRecord, shiftEvents: ResolvedEvent[]): string {
  const [checkIn, checkOut] = ['in', 'out'].map(direction =>
    shiftEvents.find(other => other.shiftId === shiftId && other.resolvedDirection === direction),
  );
  if (shiftId && checkIn && checkOut) {
    const minutes = Math.round(
      (checkOut.occurredAt.getTime() - checkIn.occurredAt.getTime()) / 60_000,
    );
    return `Shift of ${Duration.fromObject({ minutes }).toFormat("h 'h' m 'min'")}`;
  }
  return shiftEvents.length > 1 ? 'Their events that day' : 'Their only event that day';
}

interface ShiftPanelProps {
  event: EventRecord;
  shiftEvents: ResolvedEvent[];
  children?: ReactNode;
}

export function ShiftPanel({ event, shiftEvents, children }: ShiftPanelProps): ReactNode {
  if (shiftEvents.length === 0) return null;
  const ownIndex = shiftEvents.findIndex(({ id }) => id === event.id);
  const shownEvents = shiftEvents.filter(
    (_, index) => Math.abs(index - ownIndex) <= MAX_NEIGHBOR_COUNT,
  );
  const hiddenCount = shiftEvents.length - shownEvents.length;
  return (
    <div className={`shift ${event.isSpecial ? 'special' : 'neutral'}`}>
      <h3>{describeShift(event, shiftEvents)}</h3>
      <ol aria-label="Shift">
        {shownEvents.map(shiftEvent => (
          <li key={shiftEvent.id}>
            <a
              href={getEventUrl(shiftEvent.id)}
              aria-current={shiftEvent.id === event.id || undefined}
            >
              <Time value={shiftEvent.occurredAt} format="weekdayTime" />{' '}
              <ResolutionLabel {...shiftEvent} />
            </a>
          </li>
        ))}
      </ol>
      {hiddenCount > 0 && <p className="caption">And {formatCount(hiddenCount, 'more event')}.</p>}
      {children}
    </div>
  );
}
