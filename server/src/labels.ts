import type { ResolvedDirection, SpecialReason } from '@lintel/contract';
import type { ChangeAction } from './database/schema';

export const DIRECTION_LABELS: Record<ResolvedDirection, string> = {
  in: 'Check-in',
  out: 'Check-out',
};

export const SPECIAL_REASON_LABELS: Record<SpecialReason, string> = {
  out_of_hours: 'Out of hours',
  business_trip: 'Business trip',
  device_fault: 'Device fault',
  other: 'Other',
};

export const CHANGE_LABELS: Record<ChangeAction, string> = {
  entered: 'Entered',
  assigned: 'Assigned',
  retimed: 'Moved',
  voided: 'Voided',
  restored: 'Restored',
  dismissed: 'Dismissed',
  approved: 'Approved',
  declined: 'Declined',
  pending: 'Reopened',
};

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
