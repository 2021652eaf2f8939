import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Callout, PillButton, ScreenLayout, TextField } from '../../../components';
import { useValidatedForm } from '../../../hooks';
import { newPinFormSchema } from '../../../services/config';
import type { AttemptResult } from '../../../services/security';
import { useLockMessage } from './useLockMessage';

interface NewPinFormProps {
  title: string;
  proofField: { label: string; hint?: string; keyboard: 'number' | 'code'; isSecret: boolean };
  verifyProof: (proof: string) => Promise<AttemptResult>;
  savePin: (pin: string) => Promise<void>;
}

export function NewPinForm({
  title,
  proofField,
  verifyProof,
  savePin,
}: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const lockMessage = useLockMessage();
  const form = useValidatedForm(newPinFormSchema, { proof: '', pin: '', repeatedPin: '' });
  const pinField = { control: form.control, keyboard: 'number', isSecret: true } as const;

  async function verifyAndSave({ proof, pin }: z.output<typeof newPinFormSchema>): Promise<void> {
    const result = await verifyProof(proof);
    if (result.status === 'accepted') await savePin(pin);
    if (result.status === 'wrong') {
      form.setError('proof', { message: t('pin.wrong', { count: result.remainingAttemptCount }) });
    }
  }

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          <Callout tone="error" message={lockMessage ?? form.saveError} />
          <PillButton
            label={t('common.save')}
            isDisabled={lockMessage !== undefined}
            isBusy={form.formState.isSubmitting}
            onPress={() => form.submit(verifyAndSave)}
          />
        </>
      }
    >
      <TextField control={form.control} name="proof" {...proofField} />
      <TextField {...pinField} name="pin" label={t('pin.new')} hint={t('setup.pinHint')} />
      <TextField {...pinField} name="repeatedPin" label={t('pin.repeat')} />
    </ScreenLayout>
  );
}
