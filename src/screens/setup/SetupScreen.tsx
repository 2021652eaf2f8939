import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ServerFields, ServerForm, TextField, ThemedText } from '../../components';
import { useServices, useValidatedForm } from '../../hooks';
import { getScheme } from '../../services/api';
import { createConfig, setupFormSchema, storeConfig } from '../../services/config';
import type { ConnectionTestResult } from '../../services/connection';
import { SetupSummary, type CompletedSetup } from './SetupSummary';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { adapters, adminAccess } = useServices();
  const [completedSetup, setCompletedSetup] = useState<CompletedSetup>();
  const address = adapters.device.origin ?? '';
  const form = useValidatedForm(setupFormSchema, {
    server: { address, useHttps: getScheme(address) !== 'http' },
    cameraCode: '',
    kioskName: '',
    pin: '',
  });

  async function saveSetup(
    { server, pin, ...settings }: z.output<typeof setupFormSchema>,
    testResult: ConnectionTestResult,
  ): Promise<void> {
    const config = createConfig({ ...server, ...settings });
    // The PIN is stored first, because a stored configuration ends Setup.
    const recoveryCode = await adminAccess.resetCredentials(pin);
    await storeConfig(adapters, config);
    setCompletedSetup({ config, recoveryCode, testResult });
  }

  if (completedSetup) return <SetupSummary {...completedSetup} />;
  return (
    <ServerForm title={t('setup.title')} form={form} onSave={saveSetup}>
      <ThemedText color="secondaryText">{t('setup.intro')}</ThemedText>
      <ServerFields />
      <TextField
        control={form.control}
        name="pin"
        label={t('setup.pin')}
        hint={t('setup.pinHint')}
        keyboard="number"
        isSecret
      />
      <TextField
        control={form.control}
        name="kioskName"
        label={t('settings.kioskName')}
        hint={t('settings.kioskNameHint')}
      />
    </ServerForm>
  );
}
