import Inbox from 'lucide-react-native/icons/inbox';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  ConfirmSheet,
  EventRow,
  PillButton,
  RecordList,
  ScreenLayout,
  SegmentedControl,
  StateMessage,
  SwitchRow,
} from '../../../components';
import { useOutboxRecords, useServices } from '../../../hooks';
import { isOldSentEvent, type AttendanceEvent } from '../../../services/outbox';
import { EventDetailsSheet } from './EventDetailsSheet';

const STATUS_FILTERS = ['all', 'pending', 'sent', 'rejected', 'failed'] as const;

type StatusFilter = (typeof STATUS_FILTERS)[number];

function matchesStatus({ status }: AttendanceEvent, filter: StatusFilter): boolean {
  return filter === 'all' || filter === (status === 'sending' ? 'pending' : status);
}

export function EventLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [isSpecialOnly, setIsSpecialOnly] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [deleteState, setDeleteState] = useState<'idle' | 'confirming' | 'failed'>('idle');
  const events = useOutboxRecords().filter(record => record.kind === 'event');
  const selectedEvent = events.find(event => event.id === selectedId);
  const oldEventCount = events.filter(isOldSentEvent).length;
  const emptyKind = events.length === 0 ? 'empty' : 'noMatch';

  function deleteOldEvents(): void {
    setDeleteState('idle');
    outbox.deleteOldSentEvents().catch(() => setDeleteState('failed'));
  }

  return (
    <ScreenLayout
      title={t('eventLog.title')}
      isScrollable={false}
      footer={
        oldEventCount > 0 && (
          <PillButton
            label={t('eventLog.deleteOld', { count: oldEventCount })}
            icon={Trash}
            variant="danger"
            isCompact
            onPress={() => setDeleteState('confirming')}
          />
        )
      }
      sheet={
        <>
          {selectedEvent && (
            <EventDetailsSheet event={selectedEvent} onClose={() => setSelectedId(undefined)} />
          )}
          {deleteState === 'confirming' && (
            <ConfirmSheet
              title={t('eventLog.deleteOld', { count: oldEventCount })}
              message={t('eventLog.deleteMessage')}
              confirmLabel={t('eventLog.delete')}
              onConfirm={deleteOldEvents}
              onCancel={() => setDeleteState('idle')}
            />
          )}
        </>
      }
    >
      <SegmentedControl
        label={t('eventLog.statusFilter')}
        options={STATUS_FILTERS}
        getOptionLabel={filter =>
          t(filter === 'all' ? 'eventLog.all' : `delivery.status.${filter}`)
        }
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <SwitchRow
        label={t('eventLog.specialOnly')}
        value={isSpecialOnly}
        onChange={setIsSpecialOnly}
      />
      <Callout tone="error" message={deleteState === 'failed' && t('eventLog.deleteFailed')} />
      <RecordList
        items={events.filter(
          event => matchesStatus(event, statusFilter) && (event.isSpecial || !isSpecialOnly),
        )}
        getKey={event => event.id}
        renderRow={event => <EventRow event={event} onPress={() => setSelectedId(event.id)} />}
        emptyState={
          <StateMessage
            icon={Inbox}
            title={t(`eventLog.${emptyKind}Title`)}
            message={t(`eventLog.${emptyKind}Message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
