import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ServerFields, ServerForm } from '../../../components';
import { useKioskDispatch, useKioskSelector, useValidatedForm } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { saveConfigChanges, selectConfig } from '../../../redux';
import { formatHostAndPort } from '../../../services/api';
import { serverFormSchema } from '../../../services/config';

export function ServerSettingsScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useKioskDispatch();
  const config = useKioskSelector(selectConfig);
  const form = useValidatedForm(serverFormSchema, {
    server: { address: formatHostAndPort(config), useHttps: config.useHttps },
    cameraCode: config.cameraCode,
  });

  async function saveServer({
    server,
    cameraCode,
  }: z.output<typeof serverFormSchema>): Promise<void> {
    await dispatch(saveConfigChanges({ ...server, cameraCode }));
    navigation.popTo('Settings');
  }

  return (
    <ServerForm title={t('server.title')} form={form} onSave={saveServer}>
      <ServerFields />
    </ServerForm>
  );
}
