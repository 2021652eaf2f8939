import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { parseServerAddress } from '../../services/api';
import type { serverFormSchema } from '../../services/config';
import { Callout } from '../feedback/Callout';
import { SwitchRow } from '../inputs/SwitchRow';
import { TextField } from '../inputs/TextField';

/** The fields of `serverFormSchema`, for a form given by `FormProvider`. */
export function ServerFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } =
    useFormContext<z.input<typeof serverFormSchema>>();
  const isHttps = useWatch({ control, name: 'server.useHttps' });

  function setHttps(value: boolean): void {
    setValue('server.useHttps', value, { shouldDirty: true, shouldValidate: true });
  }

  function adoptTypedScheme(address: string): void {
    const parsed = parseServerAddress(address);
    if (!parsed.problem && parsed.useHttps !== null) setHttps(parsed.useHttps);
  }

  function handleSwitch(value: boolean): void {
    setHttps(value);
    if (getValues('server.address')) void trigger('server.address');
  }

  return (
    <>
      <TextField
        control={control}
        name="server.address"
        label={t('server.address')}
        hint={t('server.addressHint')}
        keyboard="address"
        onChangeText={adoptTypedScheme}
      />
      <SwitchRow
        label={t('server.useHttps')}
        hint={t('server.useHttpsHint')}
        value={isHttps}
        onChange={handleSwitch}
      />
      <Callout tone="warning" message={!isHttps && t('server.httpWarning')} />
      <TextField
        control={control}
        name="cameraCode"
        label={t('server.cameraCode')}
        hint={t('server.cameraCodeHint')}
        keyboard="code"
        isSecret
      />
    </>
  );
}
