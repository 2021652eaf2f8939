import { formatScore } from '@lintel/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailList, ThemedText } from '../../../components';
import { useKioskSelector } from '../../../hooks';
import { formatDateTime } from '../../../i18n/format';
import { selectConfig } from '../../../redux';
import type { ThresholdName } from '../../../services/config';

/** Memoised, because its parent renders at every step of the slider. */
export const ThresholdHistory = memo(function ThresholdHistory({
  name,
}: {
  name: ThresholdName;
}): ReactElement {
  const { t } = useTranslation();
  const changes = useKioskSelector(selectConfig).thresholdChanges.filter(
    change => change.name === name,
  );
  return (
    <Card title={t('threshold.history.title')}>
      {changes.length === 0 ? (
        <ThemedText color="secondaryText">{t('threshold.history.empty')}</ThemedText>
      ) : (
        <DetailList
          details={changes.map(({ changedAt, oldValue, newValue }) => [
            formatDateTime(changedAt),
            t('threshold.history.change', {
              oldValue: formatScore(oldValue),
              newValue: formatScore(newValue),
            }),
          ])}
        />
      )}
    </Card>
  );
});
