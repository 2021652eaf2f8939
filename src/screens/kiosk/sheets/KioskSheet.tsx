import type { ReactElement } from 'react';
import { useCaptureState, useSendCaptureEvent } from '../../../hooks';
import { GuestEditSheet } from './GuestEditSheet';
import { ReportSheet } from './ReportSheet';
import { SpecialSheet } from './SpecialSheet';

export function KioskSheet(): ReactElement | null {
  const sendEvent = useSendCaptureEvent();
  const sheet = useCaptureState(state => state.sheet);
  const guestEventId = useCaptureState(state => state.editableGuest?.eventId);
  const close = (): void => sendEvent({ type: 'sheet_closed' });
  if (sheet === 'special') return <SpecialSheet onClose={close} />;
  if (sheet === 'report') return <ReportSheet onClose={close} />;
  if (sheet === 'guest_edit' && guestEventId)
    return <GuestEditSheet eventId={guestEventId} onClose={close} />;
  return null;
}
