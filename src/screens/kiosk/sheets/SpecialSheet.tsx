import { MAX_NOTE_LENGTH, noteSchema, specialReasonSchema } from '@lintel/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, PickerField, TextField, ThemedText } from '../../../components';
import { useCaptureState, useSendCaptureEvent, useValidatedForm } from '../../../hooks';

const specialFormSchema = z.object({ reason: specialReasonSchema, note: noteSchema });

export function SpecialSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sendEvent = useSendCaptureEvent();
  const armed = useCaptureState(state => state.special);
  const form = useValidatedForm(specialFormSchema, {
    reason: armed?.reason,
    note: armed?.note ?? '',
  });
  const note = useWatch({ control: form.control, name: 'note' });
  return (
    <FormSheet
      title={t('special.title')}
      onClose={onClose}
      hasTypedText={form.formState.dirtyFields.note === true}
      submitButton={{
        label: t('special.arm'),
        icon: CalendarClock,
        variant: 'special',
        onPress: () => form.submit(request => sendEvent({ type: 'special_armed', request })),
      }}
    >
      <ThemedText color="secondaryText">{t('special.intro')}</ThemedText>
      <PickerField
        control={form.control}
        name="reason"
        label={t('special.reason')}
        placeholder={t('special.chooseReason')}
        options={specialReasonSchema.options}
        getOptionLabel={reason => t(`special.reasons.${reason}`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common.optionalNote')}
        hint={t('special.noteHint', { length: note.length, maximum: MAX_NOTE_LENGTH })}
        keyboard="note"
      />
    </FormSheet>
  );
}
