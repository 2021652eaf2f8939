import { formatScore } from '@lintel/contract';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Cpu from 'lucide-react-native/icons/cpu';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, LinkRow, ScreenLayout, Section } from '../../../components';
import { useKioskSelector } from '../../../hooks';
import type { RouteName, ScreenProps } from '../../../navigation/routes';
import { selectConfig } from '../../../redux';
import { formatServerUrl } from '../../../services/api';
import { MIN_PANE_WIDTH } from '../../../themes';
import { UpkeepSection } from './UpkeepSection';

export function SettingsScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const config = useKioskSelector(selectConfig);
  const queuedCount = useKioskSelector(state => state.delivery.queuedCount);

  function renderLink(
    route: RouteName,
    icon: LucideIcon,
    title: string,
    summary?: string,
  ): ReactElement {
    return (
      <LinkRow
        icon={icon}
        title={title}
        summary={summary}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <ScreenLayout title={t('settings.title')} isWide>
      <Columns minWidth={MIN_PANE_WIDTH}>
        <>
          <Section title={t('settings.sections.recognition')}>
            {renderLink(
              'RecognitionThreshold',
              SlidersHorizontal,
              t('threshold.recognitionThreshold'),
              formatScore(config.recognitionThreshold),
            )}
            {renderLink(
              'LivenessThreshold',
              ShieldCheck,
              t('threshold.livenessThreshold'),
              formatScore(config.livenessThreshold),
            )}
          </Section>
          <Section title={t('settings.sections.connection')}>
            {renderLink('ServerSettings', Server, t('server.title'), formatServerUrl(config))}
            {renderLink('ConnectionTest', Activity, t('connection.title'))}
          </Section>
          <Section title={t('settings.sections.records')}>
            {renderLink(
              'EventLog',
              List,
              t('eventLog.title'),
              t('kiosk.queued', { count: queuedCount }),
            )}
            {renderLink('ReportQueue', Flag, t('reportQueue.title'))}
            {renderLink('SystemLog', ScrollText, t('systemLog.title'))}
          </Section>
        </>
        <>
          <Section title={t('settings.sections.device')}>
            {renderLink('KioskOptions', Tablet, t('settings.kiosk'), t('settings.kioskSummary'))}
            {renderLink('ChangePin', KeyRound, t('pin.changeTitle'))}
            {renderLink('DeviceCheck', Cpu, t('deviceCheck.title'))}
          </Section>
          <UpkeepSection />
        </>
      </Columns>
    </ScreenLayout>
  );
}
