import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeliveryTag,
  ListRow,
  PillButton,
  RecordList,
  ScreenLayout,
  StateMessage,
  describeAttendee,
} from '../../../components';
import { useOutboxRecords, useServices } from '../../../hooks';
import { formatDateTime } from '../../../i18n/format';
import { canRetry, type DependentRecord } from '../../../services/outbox';

function DependentRow({ record }: { record: DependentRecord }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const event = outbox.records.getEvent(record.eventId);
  return (
    <ListRow
      title={
        record.kind === 'report'
          ? t(`report.types.${record.type}`)
          : t('reportQueue.guestEdit', { name: record.fullName })
      }
      details={[
        event && `${describeAttendee(t, event)} · ${formatDateTime(event.capturedAt)}`,
        record.note,
        record.errorMessage,
      ]}
      trailing={
        <>
          <DeliveryTag status={record.status} />
          {canRetry(record) && (
            <PillButton
              label={t('common.retry')}
              variant="secondary"
              isCompact
              onPress={() => outbox.retry(record.id)}
            />
          )}
        </>
      }
    />
  );
}

/** Lists reports, and also the guest edits that have not arrived, so that none fails unseen. */
export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useOutboxRecords()
    .filter(record => record.kind !== 'event')
    .filter(record => record.kind === 'report' || record.status !== 'sent');
  return (
    <ScreenLayout title={t('reportQueue.title')} isScrollable={false}>
      <RecordList
        items={records}
        getKey={record => record.id}
        renderRow={record => <DependentRow record={record} />}
        emptyState={
          <StateMessage
            icon={Flag}
            title={t('reportQueue.emptyTitle')}
            message={t('reportQueue.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
