import type { ReactNode } from 'react';
import { Table } from '../../office/components/Lists';
import { PersonLink } from '../../office/components/Picture';
import { StackedTime } from '../../office/components/Time';
import { getCaptureUrl } from '../../photos/picture-urls';
import type { EventRecord } from '../event-queries';
import { getEventUrl } from '../event-urls';
import {
  DirectionLabel,
  EventBadges,
  ScoreLabel,
  getPersonDetail,
  getPersonName,
} from './EventLabels';

function EventRow({ event }: { event: EventRecord }): ReactNode {
  return (
    <tr>
      <td>
        <PersonLink
          href={getEventUrl(event.id)}
          name={getPersonName(event)}
          detail={getPersonDetail(event)}
          pictureUrl={getCaptureUrl(event.pictureId)}
        />
      </td>
      <td>
        <StackedTime value={event.occurredAt} />
      </td>
      <td className="text">
        <DirectionLabel direction={event.resolvedDirection} />
        <div className="caption">{event.kioskName}</div>
      </td>
      <td className="score">
        <ScoreLabel event={event} />
      </td>
      <td>
        <div className="row">
          <EventBadges event={event} />
        </div>
      </td>
    </tr>
  );
}

export function EventTable({ events }: { events: EventRecord[] }): ReactNode {
  return (
    <Table
      label="Events"
      className="event-table"
      headings={['Person', 'Time', 'Event', 'Score', 'Remarks']}
    >
      {events.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
    </Table>
  );
}
