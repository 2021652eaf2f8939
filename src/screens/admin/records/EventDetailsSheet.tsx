import { formatScore } from '@lintel/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, DetailList, EventRow, PillButton } from '../../../components';
import { useServices } from '../../../hooks';
import { formatDateTime } from '../../../i18n/format';
import { canRetry, type AttendanceEvent } from '../../../services/outbox';

interface EventDetailsSheetProps {
  event: AttendanceEvent;
  onClose: () => void;
}

export function EventDetailsSheet({ event, onClose }: EventDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  return (
    <BottomSheet
      title={t('eventLog.details.title')}
      onClose={onClose}
      footer={
        canRetry(event) && (
          <PillButton
            label={t('common.retry')}
            icon={RotateCw}
            onPress={() => outbox.retry(event.id)}
          />
        )
      }
    >
      <EventRow event={event} />
      <DetailList
        details={[
          [t('eventLog.details.error'), event.errorMessage],
          [t('subjectType.label'), t(`subjectType.${event.subjectType}`)],
          [t('direction.label'), t(`direction.${event.direction}`)],
          [t('eventLog.details.note'), event.specialNote],
          [t('eventLog.details.liveness'), formatScore(event.livenessScore)],
          [t('threshold.recognitionThreshold'), formatScore(event.recognitionThreshold)],
          [t('connection.serverTime'), event.serverTime && formatDateTime(event.serverTime)],
          [t('eventLog.details.attempts'), String(event.attempts)],
          [t('eventLog.details.id'), event.id],
          [t('eventLog.details.serverId'), event.serverEventId],
        ]}
      />
    </BottomSheet>
  );
}
