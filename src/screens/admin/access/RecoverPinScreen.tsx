import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { NewPinForm } from './NewPinForm';
import { PinChangedView } from './PinChangedView';

export function RecoverPinScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { adminAccess } = useServices();
  const [newRecoveryCode, setNewRecoveryCode] = useState<string>();
  if (newRecoveryCode) {
    return (
      <PinChangedView
        recoveryCode={newRecoveryCode}
        onDone={() => navigation.replace('Settings')}
      />
    );
  }
  return (
    <NewPinForm
      title={t('pin.recoverTitle')}
      proofField={{
        label: t('pin.recoveryCode'),
        hint: t('pin.recoveryCodeHint'),
        keyboard: 'code',
        isSecret: false,
      }}
      verifyProof={code => adminAccess.verifyRecoveryCode(code)}
      savePin={pin => adminAccess.resetCredentials(pin).then(setNewRecoveryCode)}
    />
  );
}
