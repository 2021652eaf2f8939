import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, LinkRow, Section, SwitchRow } from '../../../components';
import { useKioskDispatch, useKioskSelector, usePolledValue, useServices } from '../../../hooks';
import { saveConfigChanges, selectConfig } from '../../../redux';
import { SECOND_MS } from '../../../services/time';

/** Auto-start and screen pinning. Android sends no event when they change, so they are polled. */
export function UpkeepSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useKioskDispatch();
  const { autoStart, screenPinning } = useServices().adapters.device;
  const isAutoStartOn = useKioskSelector(selectConfig).autoStart && autoStart !== null;
  const status = usePolledValue(() => autoStart?.getStatus(), SECOND_MS);
  const isPinned = usePolledValue(() => screenPinning?.isPinned(), SECOND_MS);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isBlocked = status?.isPermissionRequired && !status.hasHomeRole && !status.canDrawOverlays;

  function reportFailure(
    change: Promise<void>,
    message: string = t('settings.systemRefused'),
  ): void {
    setErrorMessage(undefined);
    change.catch(() => setErrorMessage(message));
  }

  return (
    <Section title={t('settings.sections.upkeep')}>
      <SwitchRow
        label={t('settings.autoStart')}
        hint={t(autoStart ? 'settings.autoStartHint' : 'settings.autoStartUnavailable')}
        value={isAutoStartOn}
        isDisabled={!autoStart}
        onChange={value =>
          reportFailure(dispatch(saveConfigChanges({ autoStart: value })), t('common.saveFailed'))
        }
      />
      {isAutoStartOn && status && (
        <>
          <Callout tone="warning" message={isBlocked && t('settings.autoStartBlocked')} />
          <LinkRow
            icon={House}
            title={t('settings.homeRole')}
            summary={t(status.hasHomeRole ? 'common.on' : 'common.off')}
            onPress={() => reportFailure(autoStart.openHomeSettings())}
          />
          <LinkRow
            icon={Layers}
            title={t('settings.overlayPermission')}
            summary={t(status.canDrawOverlays ? 'common.on' : 'common.off')}
            onPress={() => reportFailure(autoStart.openOverlaySettings())}
          />
        </>
      )}
      {screenPinning && (
        <SwitchRow
          label={t('settings.pinning')}
          hint={t('settings.pinningHint')}
          value={isPinned ?? false}
          onChange={value => reportFailure(screenPinning.setPinned(value))}
        />
      )}
      <Callout tone="error" message={errorMessage} />
    </Section>
  );
}
