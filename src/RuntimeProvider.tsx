import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { FullScreenMessage, ThemedText } from './components';
import { ServicesContext } from './hooks';
import type { PlatformAdapters } from './platform';
import { startRuntime, type Runtime } from './redux';
import type { AppDependencies } from './services';
import { getErrorMessage } from './services/logger';
import { SECOND_MS } from './services/time';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Android mounts the app again when it recreates the activity, and one store allows one outbox. */
const runtimes = new WeakMap<PlatformAdapters, Promise<Runtime>>();

function getRuntime(dependencies: AppDependencies): Promise<Runtime> {
  const { adapters } = dependencies;
  const runtime = runtimes.get(adapters) ?? startRuntime(dependencies);
  runtimes.set(adapters, runtime);
  runtime.catch(() => runtimes.delete(adapters));
  return runtime;
}

/** Renders its children once stored data is loaded. Unreadable storage is retried, never reset. */
export function RuntimeProvider({
  adapters,
  createApi,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const [runtime, setRuntime] = useState<Runtime>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout>;
    const start = (): void =>
      void getRuntime({ adapters, createApi })
        .then(setRuntime, error => {
          setErrorMessage(getErrorMessage(error));
          retryTimer = setTimeout(start, RETRY_DELAY_MS);
        })
        .finally(() => adapters.device.hideSplashScreen());
    adapters.device.keepScreenAwake();
    start();
    return () => clearTimeout(retryTimer);
  }, [adapters, createApi]);

  if (runtime) {
    return (
      <ServicesContext value={runtime.services}>
        <Provider store={runtime.store}>{children}</Provider>
      </ServicesContext>
    );
  }
  if (errorMessage === undefined) return null;
  return (
    <FullScreenMessage
      icon={HardDrive}
      title={t('startup.failedTitle')}
      message={t('startup.failedMessage')}
    >
      <ThemedText variant="caption" color="secondaryText" isCentered>
        {errorMessage}
      </ThemedText>
    </FullScreenMessage>
  );
}
