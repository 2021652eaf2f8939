import { reportRequestSchema, reportTypeSchema, type ReportRequest } from '@lintel/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  BottomSheet,
  ConfirmSheet,
  EventRow,
  FieldFrame,
  FormSheet,
  SegmentedField,
  StateMessage,
  TextField,
} from '../../../components';
import {
  useOutboxRecords,
  useSendCaptureEvent,
  useServices,
  useValidatedForm,
} from '../../../hooks';
import { getSpecialRequest, type SpecialRequest } from '../../../services/capture';
import { SPACING } from '../../../themes';

const RECENT_EVENT_COUNT = 10;

export function ReportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const sendEvent = useSendCaptureEvent();
  const events = useOutboxRecords()
    .filter(record => record.kind === 'event')
    .slice(0, RECENT_EVENT_COUNT);
  const form = useValidatedForm(reportRequestSchema, { eventId: events[0]?.id, note: '' });
  const eventField = useController({ control: form.control, name: 'eventId' });
  const [reportedSpecial, setReportedSpecial] = useState<SpecialRequest | null>(null);

  function finish(): void {
    sendEvent({ type: 'sheet_closed', notice: { kind: 'report_submitted' } });
  }

  async function submitReport({ eventId, type, note }: ReportRequest): Promise<void> {
    await outbox.enqueueReport(eventId, type, note);
    const event = outbox.records.getEvent(eventId);
    const specialRequest = event && getSpecialRequest(event);
    if (specialRequest) setReportedSpecial(specialRequest);
    else finish();
  }

  if (events.length === 0) {
    return (
      <BottomSheet title={t('report.title')} onClose={onClose}>
        <StateMessage
          icon={Inbox}
          title={t('report.emptyTitle')}
          message={t('report.emptyMessage')}
        />
      </BottomSheet>
    );
  }
  if (reportedSpecial) {
    return (
      <ConfirmSheet
        title={t('notice.report_submitted')}
        message={t('report.specialAgainMessage')}
        confirmLabel={t('special.again', {
          reason: t(`special.reasons.${reportedSpecial.reason}`),
        })}
        confirmVariant="special"
        cancelLabel={t('report.notNow')}
        onConfirm={() => sendEvent({ type: 'special_armed', request: reportedSpecial })}
        onCancel={finish}
      />
    );
  }
  return (
    <FormSheet
      title={t('report.title')}
      onClose={onClose}
      hasTypedText={form.formState.dirtyFields.note === true}
      saveError={form.saveError}
      submitButton={{
        label: t('report.submit'),
        isBusy: form.formState.isSubmitting,
        onPress: () => form.submit(submitReport),
      }}
    >
      <FieldFrame label={t('report.whichResult')} error={eventField.fieldState.error?.message}>
        <ScrollView
          role="radiogroup"
          aria-label={t('report.whichResult')}
          nestedScrollEnabled
          style={styles.list}
          contentContainerStyle={styles.rows}
        >
          {events.map(event => (
            <EventRow
              key={event.id}
              event={event}
              isSelected={event.id === eventField.field.value}
              onPress={() => eventField.field.onChange(event.id)}
            />
          ))}
        </ScrollView>
      </FieldFrame>
      <SegmentedField
        control={form.control}
        name="type"
        label={t('report.whatHappened')}
        options={reportTypeSchema.options}
        getOptionLabel={type => t(`report.types.${type}`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common.optionalNote')}
        keyboard="note"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // Two and a half rows, so that it shows that it scrolls and the type stays in view.
  list: { maxHeight: 236 },
  rows: { gap: SPACING.small },
});
