import type { ReactNode } from 'react';
import type { EmployeeSummary } from '../../employees/employee-search';
import { Picture } from '../../office/components/Picture';
import { Time } from '../../office/components/Time';
import { getCaptureUrl, getPhotoUrl } from '../../photos/picture-urls';
import type { EventRecord } from '../event-queries';
import { DirectionLabel, ScoreLabel } from './EventLabels';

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
function FaceComparison({ event, candidates = [] }: FaceComparisonProps): ReactNode {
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

/** The pictures, time, kiosk, score and note of an event. `children` follow the score. */
export function EventSummary({
  children,
  ...props
}: FaceComparisonProps & { children?: ReactNode }): ReactNode {
  const { event } = props;
  return (
    <div className="event-summary">
      <FaceComparison {...props} />
      <div className="stack">
        <div>
          <DirectionLabel direction={event.resolvedDirection} />
          <p className="event-time">
            <Time value={event.occurredAt} format="full" />
          </p>
          <p className="caption">{event.kioskName}</p>
          {event.kioskName && (
            <p className="caption">
              Score <ScoreLabel event={event} />
            </p>
          )}
        </div>
        {children}
      </div>
      {event.specialNote && <blockquote className="special">{event.specialNote}</blockquote>}
    </div>
  );
}
