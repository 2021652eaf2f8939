import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../layout/Card';
import { ThemedText } from '../texts/ThemedText';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('pin.recoveryCode')}>
      <ThemedText testID="recovery-code" variant="clock" color="accent" isCentered selectable>
        {code}
      </ThemedText>
      <ThemedText color="secondaryText">{t('pin.recoveryCodeAdvice')}</ThemedText>
    </Card>
  );
}
