import { type ResolvedDirection, formatScore } from '@lintel/contract';
import {
  Ban,
  Check,
  ContactRound,
  Copy,
  Hourglass,
  LogIn,
  LogOut,
  PenLine,
  CalendarClock,
  X,
} from 'lucide-react';
import type { ReactNode } from 'react';
import type { Decision, EventStatus } from '../../database/schema';
import { DIRECTION_LABELS, SPECIAL_REASON_LABELS } from '../../labels';
import { Badge, type BadgeProps } from '../../office/components/Badge';
import type { EventRecord } from '../event-queries';

const STATUS_BADGES: Partial<Record<EventStatus, BadgeProps>> = {
  duplicate: { label: 'Duplicate', icon: Copy },
  void: { label: 'Void', icon: Ban, tone: 'danger' },
};

const DECISION_BADGES: Record<Decision, BadgeProps> = {
  pending: { label: 'Undecided', icon: Hourglass },
  approved: { label: 'Approved', icon: Check, tone: 'success' },
  declined: { label: 'Declined', icon: X, tone: 'danger' },
};

export const UNNAMED_GUEST_LABEL = 'Unnamed guest';

export function getPersonName({ personId, personName }: EventRecord): string {
  return personName ?? (personId ? UNNAMED_GUEST_LABEL : 'Not recognised');
}

export function getPersonDetail({
  personType,
  personName,
  personCode,
}: EventRecord): string | null {
  return personType === 'guest' && personName ? 'Guest' : personCode;
}

export function PersonHeading({ event }: { event: EventRecord }): ReactNode {
  return (
    <h2>
      {getPersonName(event)} <span className="caption">{getPersonDetail(event)}</span>
    </h2>
  );
}

export function DirectionLabel({ direction }: { direction: ResolvedDirection | null }): ReactNode {
  if (!direction) return null;
  return (
    <span className={`icon-label ${direction === 'in' ? 'success' : 'neutral'}`}>
      {direction === 'in' ? <LogIn /> : <LogOut />}
      {DIRECTION_LABELS[direction]}
    </span>
  );
}

export function ScoreLabel({ event }: { event: EventRecord }): ReactNode {
  const { matchScore, recognitionThreshold } = event;
  if (matchScore === null || recognitionThreshold === null) return null;
  return (
    <>
      <span className="nowrap">{formatScore(matchScore)}</span>{' '}
      <span className="caption nowrap">(threshold {formatScore(recognitionThreshold)})</span>
    </>
  );
}

export function EventBadges({ event }: { event: EventRecord }): ReactNode {
  const { specialReason, decision, status, kioskId } = event;
  const statusBadge = STATUS_BADGES[status];
  return (
    <>
      {specialReason && (
        <Badge label={SPECIAL_REASON_LABELS[specialReason]} icon={CalendarClock} tone="special" />
      )}
      {decision && status !== 'void' && <Badge {...DECISION_BADGES[decision]} />}
      {!kioskId && <Badge label="Manual entry" icon={PenLine} />}
      {event.reply?.isNewGuest && event.personType === 'guest' && (
        <Badge label="First visit" icon={ContactRound} />
      )}
      {statusBadge && <Badge {...statusBadge} />}
    </>
  );
}
