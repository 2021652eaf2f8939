import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices, type ValidatedForm } from '../../hooks';
import type { serverFormSchema } from '../../services/config';
import { testConnection, type ConnectionTestResult } from '../../services/connection';
import { PillButton } from '../buttons/PillButton';
import { Callout } from '../feedback/Callout';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

type ServerSchema = typeof serverFormSchema;

interface ServerFormProps<Input extends z.input<ServerSchema>, Output> {
  title: string;
  form: ValidatedForm<Input, Output>;
  onSave: (values: Output, testResult: ConnectionTestResult) => Promise<void>;
  children: ReactNode;
}

/** A screen whose Save tests the connection first. A failed test says why and can be overruled. */
export function ServerForm<
  Input extends z.input<ServerSchema>,
  Output extends z.output<ServerSchema>,
>({ title, form, onSave, children }: ServerFormProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { adapters, createApi } = useServices();
  const [failure, setFailure] = useState<Exclude<ConnectionTestResult, { status: 'online' }>>();
  const { isDirty, isSubmitting, isValid } = form.formState;

  async function testAndSave(values: Output): Promise<void> {
    const api = createApi({ ...values.server, cameraCode: values.cameraCode });
    const result = await testConnection(api, adapters.device);
    if (result.status === 'online') await onSave(values, result);
    else setFailure(result);
  }

  return (
    <ScreenLayout
      title={title}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <Callout tone="error" message={form.saveError} />
          <PillButton
            label={t('common.save')}
            isDisabled={!isValid}
            isBusy={isSubmitting}
            onPress={() => form.submit(testAndSave)}
          />
        </>
      }
      sheet={
        failure && (
          <ConfirmSheet
            title={t(`connection.result.${failure.status}`)}
            message={t(`connection.advice.${failure.status}`)}
            confirmLabel={t('common.saveAnyway')}
            cancelLabel={t('discard.cancel')}
            onCancel={() => setFailure(undefined)}
            onConfirm={() => {
              setFailure(undefined);
              form.submit(values => onSave(values, failure));
            }}
          />
        )
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </ScreenLayout>
  );
}
