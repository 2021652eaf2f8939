import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { NewPinForm } from './NewPinForm';
import { PinChangedView } from './PinChangedView';

export function ChangePinScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { adminAccess } = useServices();
  const [isChanged, setIsChanged] = useState(false);
  if (isChanged) return <PinChangedView onDone={navigation.goBack} />;
  return (
    <NewPinForm
      title={t('pin.changeTitle')}
      proofField={{ label: t('pin.current'), keyboard: 'number', isSecret: true }}
      verifyProof={pin => adminAccess.verifyPin(pin)}
      savePin={pin => adminAccess.changePin(pin).then(() => setIsChanged(true))}
    />
  );
}
