import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, PillButton, RecoveryCodeCard, ScreenLayout } from '../../../components';

interface PinChangedViewProps {
  recoveryCode?: string;
  onDone: () => void;
}

export function PinChangedView({ recoveryCode, onDone }: PinChangedViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      title={t('pin.title')}
      footer={<PillButton label={t('pin.done')} onPress={onDone} />}
    >
      <Callout tone="success" message={t('pin.changed')} />
      {recoveryCode !== undefined && <RecoveryCodeCard code={recoveryCode} />}
    </ScreenLayout>
  );
}
