import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, PillButton, ScreenLayout, StateMessage } from '../../../components';
import { useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { PinInput } from './PinInput';
import { useLockMessage } from './useLockMessage';

export function AdminPinScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { adminAccess } = useServices();
  const lockMessage = useLockMessage();
  const [pinLength, setPinLength] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    adminAccess.getPinLength().then(setPinLength, () => setErrorMessage(t('pin.unreadable')));
  }, [adminAccess, t]);

  async function verifyPin(pin: string): Promise<void> {
    setErrorMessage(undefined);
    try {
      const result = await adminAccess.verifyPin(pin);
      if (result.status === 'accepted') navigation.replace('Settings');
      if (result.status === 'wrong')
        setErrorMessage(t('pin.wrong', { count: result.remainingAttemptCount }));
    } catch {
      setErrorMessage(t('pin.unreadable'));
    }
  }

  return (
    <ScreenLayout title={t('pin.title')}>
      {lockMessage ? (
        <StateMessage
          icon={Lock}
          color="danger"
          title={t('pin.lockedTitle')}
          message={lockMessage}
        />
      ) : (
        <StateMessage icon={Lock} color="accent" title={t('pin.enter')}>
          {pinLength !== undefined && <PinInput length={pinLength} onFilled={verifyPin} />}
          <Callout tone="error" message={errorMessage} />
          <PillButton
            label={t('pin.forgot')}
            variant="secondary"
            isCompact
            onPress={() => navigation.replace('RecoverPin')}
          />
        </StateMessage>
      )}
    </ScreenLayout>
  );
}
