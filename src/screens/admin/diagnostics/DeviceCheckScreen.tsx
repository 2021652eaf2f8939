import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Columns,
  DetailList,
  ScreenLayout,
  ThemedText,
  TrialCamera,
} from '../../../components';
import { usePolledValue, useServices } from '../../../hooks';
import { FrameStatistics, MEASURED_STAGES } from '../../../services/capture';
import { MINUTE_MS, SECOND_MS } from '../../../services/time';
import { MIN_PANE_WIDTH } from '../../../themes';

const BYTES_PER_GIGABYTE = 1e9;

export function DeviceCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const [statistics] = useState(() => new FrameStatistics(device));
  const summary = usePolledValue(() => statistics.summarize(), SECOND_MS);
  const freeBytes = usePolledValue(() => device.getFreeStorageBytes(), MINUTE_MS);
  const notMeasured = t('deviceCheck.notMeasured');
  return (
    <ScreenLayout title={t('deviceCheck.title')} isWide>
      <ThemedText color="secondaryText">{t('deviceCheck.intro')}</ThemedText>
      <Columns minWidth={MIN_PANE_WIDTH}>
        <TrialCamera
          onAnalysis={({ frameSize }, durationsMs) => statistics.addFrame(frameSize, durationsMs)}
        />
        <>
          <Card>
            <DetailList
              details={[
                // The camera adapter analyses no frame until every model has given its known output.
                [t('deviceCheck.models'), summary ? t('deviceCheck.modelsReady') : notMeasured],
                [
                  t('deviceCheck.resolution'),
                  summary
                    ? `${summary.frameSize.width} × ${summary.frameSize.height}`
                    : notMeasured,
                ],
                [t('deviceCheck.frameRate'), summary?.framesPerSecond.toFixed(1) ?? notMeasured],
                [
                  t('deviceCheck.freeStorage'),
                  freeBytes == null
                    ? notMeasured
                    : t('deviceCheck.gigabytes', {
                        value: (freeBytes / BYTES_PER_GIGABYTE).toFixed(1),
                      }),
                ],
              ]}
            />
          </Card>
          <Card title={t('deviceCheck.stagesTitle')}>
            <DetailList
              details={MEASURED_STAGES.map(stage => {
                const value = summary?.meanDurationsMs[stage]?.toFixed(1);
                return [
                  t(`deviceCheck.stages.${stage}`),
                  value ? t('common.milliseconds', { value }) : notMeasured,
                ];
              })}
            />
          </Card>
        </>
      </Columns>
    </ScreenLayout>
  );
}
