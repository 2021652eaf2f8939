import { ThemeProvider } from '@react-navigation/native';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useTranslation } from 'react-i18next';
import { FullScreenMessage } from '../src/components';
import { webDevice } from '../src/platform/web/device';
import { DARK_THEME } from '../src/themes';

const LOCK_NAME = 'lintel-kiosk';
/** A reloaded page waits about this long for its predecessor's lock. */
const LOCK_NOTICE_DELAY_MS = 500;

function OtherTabNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider value={DARK_THEME}>
      <FullScreenMessage
        icon={AppWindow}
        title={t('startup.otherTabTitle')}
        message={t('startup.otherTabMessage')}
      />
    </ThemeProvider>
  );
}

/** Renders the app once no other tab runs it, since two outboxes must not share one database. */
export function mountInSingleTab(createApp: () => ReactElement | Promise<ReactElement>): void {
  const root = createRoot(document.getElementById('root')!);
  const noticeTimer = setTimeout(() => {
    webDevice.hideSplashScreen();
    root.render(<OtherTabNotice />);
  }, LOCK_NOTICE_DELAY_MS);

  async function runApp(): Promise<never> {
    clearTimeout(noticeTimer);
    root.render(await createApp());
    // The lock is held until this promise settles.
    return new Promise(() => undefined);
  }

  // A weight that is first needed during an outage could not be fetched then.
  document.fonts.forEach(font => void font.load());
  // An insecure context has no locks, and no camera to record with.
  void (isSecureContext ? navigator.locks.request(LOCK_NAME, runApp) : runApp());
}
