import type { ReactNode } from 'react';
import type { EmployeeSummary } from '../../employees/employee-search';
import { DIRECTION_LABELS } from '../../labels';
import { Picture } from '../../office/components/Picture';
import { Time } from '../../office/components/Time';
import { getCaptureUrl, getPhotoUrl } from '../../photos/picture-urls';
import type { EventRecord } from '../event-queries';
import { ScoreLabel } from './EventLabels';

function Figure({ url, alt, caption }: { url?: string; alt: string; caption: string }): ReactNode {
  return (
    <figure>
      <Picture url={url} alt={alt} />
      <figcaption>{caption}</figcaption>
    </figure>
  );
}

interface FaceComparisonProps {
  event: EventRecord;
  candidates?: EmployeeSummary[];
}

/** The capture beside the enrolled photo of its owner, or of each employee whom it resembles. */
export function FaceComparison({ event, candidates = [] }: FaceComparisonProps): ReactNode {
  const { pictureId, photoId } = event;
  return (
    <div className="comparison">
      {event.kioskId && (
        <Figure
          url={getCaptureUrl(pictureId)}
          alt="Face at the kiosk"
          caption={pictureId ? 'Capture' : 'Picture deleted'}
        />
      )}
      {event.personType === 'employee' && candidates.length === 0 && (
        <Figure
          url={getPhotoUrl(photoId)}
          alt="Enrolled photo"
          caption={photoId ? 'Enrolled' : 'No photo'}
        />
      )}
      {candidates.map(({ id, name, code, photoId }) => (
        <Figure
          key={id}
          url={getPhotoUrl(photoId)}
          alt="Enrolled photo"
          caption={`${name} (${code})`}
        />
      ))}
    </div>
  );
}

export function EventSummary({
  event,
  children,
}: {
  event: EventRecord;
  children?: ReactNode;
}): ReactNode {
  return (
    <div className="stack">
      <div>
        <p className="event-time">
          {event.resolvedDirection && `${DIRECTION_LABELS[event.resolvedDirection]}, `}
          <Time value={event.occurredAt} format="full" />
        </p>
        {event.kioskName && (
          <p className="caption">
            {event.kioskName} · Score <ScoreLabel event={event} />
          </p>
        )}
      </div>
      {event.specialNote && <blockquote className="special">{event.specialNote}</blockquote>}
      {children}
    </div>
  );
}
