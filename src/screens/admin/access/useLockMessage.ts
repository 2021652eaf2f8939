import { useTranslation } from 'react-i18next';
import { usePolledValue, useServices } from '../../../hooks';
import { formatCountdown } from '../../../i18n/format';

const POLL_INTERVAL_MS = 100;

/** The lock's countdown in words, or undefined while entry is open. */
export function useLockMessage(): string | undefined {
  const { t } = useTranslation();
  const { limiter } = useServices().adminAccess;
  return usePolledValue(() => {
    const remainingMs = limiter.getRemainingLockMs();
    return remainingMs > 0
      ? t('pin.locked', { countdown: formatCountdown(remainingMs) })
      : undefined;
  }, POLL_INTERVAL_MS);
}
