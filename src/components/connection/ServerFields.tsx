import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getScheme } from '../../services/api';
import type { serverFormSchema } from '../../services/config';
import { Callout } from '../feedback/Callout';
import { SwitchRow } from '../inputs/SwitchRow';
import { TextField } from '../inputs/TextField';

/** The fields of `serverFormSchema`, for a form given by `FormProvider`. */
export function ServerFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<z.input<typeof serverFormSchema>>();
  const { address, useHttps: isHttps } = useWatch({ control, name: 'server' });

  function setHttps(value: boolean): void {
    setValue('server.useHttps', value, { shouldDirty: true, shouldValidate: true });
  }

  /** A typed scheme sets the switch. Deleting `http://` restores the default, HTTPS. */
  function adoptTypedScheme(newAddress: string): void {
    const [oldScheme, newScheme] = [getScheme(address), getScheme(newAddress)];
    if (newScheme !== oldScheme) setHttps(newScheme !== 'http');
  }

  function handleSwitch(value: boolean): void {
    setHttps(value);
    if (address) void trigger('server.address');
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
