import { guestDetailsSchema, type GuestDetails } from '@lintel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, EventRow, FormSheet, TextField } from '../../../components';
import { useSendCaptureEvent, useServices, useValidatedForm } from '../../../hooks';

interface GuestEditSheetProps {
  eventId: string;
  onClose: () => void;
}

export function GuestEditSheet({ eventId, onClose }: GuestEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const sendEvent = useSendCaptureEvent();
  const event = outbox.records.getEvent(eventId);
  const lastEdit = outbox.records
    .listDependents(eventId)
    .filter(record => record.kind === 'guest_edit')
    .pop();
  const { control, formState, saveError, submit } = useValidatedForm(guestDetailsSchema, {
    fullName: lastEdit?.fullName ?? event?.matchedName ?? '',
    // Anyone can open this sheet, so it does not show the other details again.
    company: '',
    phone: '',
    hostEmployee: '',
    purpose: '',
    note: '',
  });

  async function saveDetails(details: GuestDetails): Promise<void> {
    await outbox.enqueueGuestEdit(eventId, details);
    sendEvent({ type: 'sheet_closed', notice: { kind: 'guest_saved' } });
  }

  return (
    <FormSheet
      title={t('guest.title')}
      onClose={onClose}
      hasTypedText={formState.isDirty}
      saveError={saveError}
      submitButton={{
        label: t('common.save'),
        isBusy: formState.isSubmitting,
        onPress: () => submit(saveDetails),
      }}
    >
      {event && <EventRow event={event} />}
      <TextField
        control={control}
        name="fullName"
        label={t('guest.fullName')}
        hint={t('guest.hint')}
        keyboard="name"
      />
      <Columns>
        <TextField control={control} name="company" label={t('guest.company')} keyboard="name" />
        <TextField control={control} name="phone" label={t('guest.phone')} keyboard="phone" />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="hostEmployee"
          label={t('guest.hostEmployee')}
          keyboard="name"
        />
        <TextField control={control} name="purpose" label={t('guest.purpose')} />
      </Columns>
      <TextField control={control} name="note" label={t('guest.note')} keyboard="note" />
    </FormSheet>
  );
}
