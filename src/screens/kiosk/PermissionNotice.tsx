import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, FullScreenMessage, PillButton } from '../../components';
import { useServices } from '../../hooks';
import type { CameraPermission } from '../../platform';

interface PermissionNoticeProps {
  permission: Exclude<CameraPermission, 'granted'>;
}

export function PermissionNotice({ permission }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices().adapters;
  const [canOpenSettings, setCanOpenSettings] = useState(true);
  return (
    <FullScreenMessage
      icon={CameraOff}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
    >
      {permission === 'denied' && (
        <PillButton
          label={t('permission.openSettings')}
          onPress={() => camera.openPermissionSettings().then(setCanOpenSettings)}
        />
      )}
      <Callout tone="info" message={!canOpenSettings && t('permission.browserSteps')} />
    </FullScreenMessage>
  );
}
