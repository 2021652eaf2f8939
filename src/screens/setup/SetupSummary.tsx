import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  Card,
  ConnectionReport,
  PillButton,
  RecoveryCodeCard,
  ScreenLayout,
} from '../../components';
import { useKioskDispatch } from '../../hooks';
import { activateConfig } from '../../redux';
import type { KioskConfig } from '../../services/config';
import type { ConnectionTestResult } from '../../services/connection';

export interface CompletedSetup {
  config: KioskConfig;
  recoveryCode: string;
  testResult: ConnectionTestResult;
}

export function SetupSummary({ config, recoveryCode, testResult }: CompletedSetup): ReactElement {
  const { t } = useTranslation();
  const dispatch = useKioskDispatch();
  return (
    <ScreenLayout
      title={t('setup.doneTitle')}
      footer={
        <PillButton label={t('setup.start')} onPress={() => dispatch(activateConfig(config))} />
      }
    >
      <RecoveryCodeCard code={recoveryCode} />
      <Callout tone="info" message={t('setup.settingsHint')} />
      <Card title={t('connection.title')}>
        <ConnectionReport result={testResult} />
      </Card>
    </ScreenLayout>
  );
}
