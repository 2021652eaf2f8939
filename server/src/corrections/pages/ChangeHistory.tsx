import type { ReactNode } from 'react';
import { CHANGE_LABELS } from '../../labels';
import { Time } from '../../office/components/Time';
import type { EventChange } from '../event-changes';

function ChangedValues({ change }: { change: EventChange }): ReactNode {
  if (change.action === 'assigned') {
    const origin = change.previousPersonName ? ` from ${change.previousPersonName}` : '';
    return `${origin} to ${change.personName}`;
  }
  if (change.action !== 'retimed') return null;
  return (
    <>
      {' '}
      from <Time value={change.previousOccurredAt} /> to <Time value={change.occurredAt} />
    </>
  );
}

export function ChangeHistory({ changes }: { changes: EventChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <ol className="history" aria-label="History">
      {changes.map(change => (
        <li key={change.id}>
          <strong>{CHANGE_LABELS[change.action]}</strong>
          <ChangedValues change={change} />{' '}
          <span className="secondary">
            by {change.userEmail}, <Time value={change.createdAt} />
          </span>
          {change.comment && (
            <p>
              <q>{change.comment}</q>
            </p>
          )}
        </li>
      ))}
    </ol>
  );
}
