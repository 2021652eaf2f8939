import {
  ClockAlert,
  CloudOff,
  ContactRound,
  Flag,
  type LucideIcon,
  Moon,
  ScanFace,
  UsersRound,
} from 'lucide-react';
import type { ReviewKind } from '../../database/schema';

export const REVIEW_TEXTS: Record<ReviewKind, { label: string; icon: LucideIcon; advice: string }> =
  {
    wrong_person: {
      label: 'Reported: wrong person',
      icon: Flag,
      advice:
        'Reception says that this is someone else. Assign it to the right employee, or void it.',
    },
    not_recognised: {
      label: 'Reported: not recognised',
      icon: Flag,
      advice:
        'Reception says that this person should be known. Adding the picture helps next time.',
    },
    fake_accepted: {
      label: 'Reported: fake accepted',
      icon: Flag,
      advice: 'Reception says that this was a photo or a screen. If so, void it.',
    },
    ambiguous_match: {
      label: 'Two people match',
      icon: UsersRound,
      advice: 'Two employees scored almost the same, so it counts for neither until you assign it.',
    },
    unmatched_offline: {
      label: 'Saved offline, no match',
      icon: CloudOff,
      advice: 'The kiosk said "Saved offline", so this person believes that it counted.',
    },
    unmatched_special: {
      label: 'Special, no match',
      icon: ScanFace,
      advice: 'Special timekeeping was recorded for a face that matches nobody.',
    },
    suspect_clock: {
      label: 'Kiosk clock looks wrong',
      icon: ClockAlert,
      advice: "It counts at the kiosk's time until you change it. Check the tablet's clock too.",
    },
    first_overnight_shift: {
      label: 'First night shift',
      icon: Moon,
      advice:
        'If they worked through the night, dismiss this. If they missed a capture, add it as a manual entry.',
    },
    guest_matches_employee: {
      label: 'Guest matches an employee',
      icon: ContactRound,
      advice:
        'The kiosk was set to Guest. If this is the employee, assign it so that their hours count.',
    },
  };
