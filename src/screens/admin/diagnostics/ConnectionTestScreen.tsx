import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, ConnectionReport, PillButton, ScreenLayout } from '../../../components';
import { useKioskSelector, useServices } from '../../../hooks';
import { selectConfig } from '../../../redux';
import { formatServerUrl } from '../../../services/api';
import { testConnection, type ConnectionTestResult } from '../../../services/connection';

export function ConnectionTestScreen(): ReactElement {
  const { t } = useTranslation();
  const { adapters, connection } = useServices();
  const config = useKioskSelector(selectConfig);
  const [result, setResult] = useState<ConnectionTestResult | null>(null);

  useEffect(() => {
    if (result === null) void testConnection(connection.getApi(), adapters.device).then(setResult);
  }, [adapters, connection, result]);

  return (
    <ScreenLayout
      title={t('connection.title')}
      footer={
        <PillButton
          label={t('connection.testAgain')}
          isBusy={!result}
          onPress={() => setResult(null)}
        />
      }
    >
      <Card title={formatServerUrl(config)}>
        {result ? (
          <ConnectionReport result={result} />
        ) : (
          <Callout tone="info" message={t('connection.testing')} />
        )}
      </Card>
    </ScreenLayout>
  );
}
