import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useSendCaptureEvent, useServices } from '../../hooks';
import { getErrorMessage } from '../../services/logger';
import { SECOND_MS } from '../../services/time';
import { FullScreenMessage } from './StateMessage';

const RECOVERY_DELAY_MS = 2 * SECOND_MS;

function RecoveryNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return (
    <FullScreenMessage
      icon={RotateCw}
      title={t('startup.recoveringTitle')}
      message={t('startup.recoveringMessage')}
    />
  );
}

/** After a render error, mounts its children anew, which opens the Kiosk with no touch. */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactElement {
  const { log } = useServices();
  const sendEvent = useSendCaptureEvent();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryNotice}
      onError={error => log('error', `Render error: ${getErrorMessage(error)}`)}
      onReset={() => sendEvent({ type: 'sheet_closed' })}
    >
      {children}
    </ErrorBoundary>
  );
}
