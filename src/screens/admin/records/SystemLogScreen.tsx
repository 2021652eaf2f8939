import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailList,
  ListRow,
  RecordList,
  ScreenLayout,
  TONES,
  Tag,
} from '../../../components';
import { useKioskSelector } from '../../../hooks';
import { formatDateTime } from '../../../i18n/format';

export function SystemLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { logEntries, fakeFaceCount } = useKioskSelector(state => state.diagnostics);
  return (
    <ScreenLayout title={t('systemLog.title')} isScrollable={false}>
      <Card>
        <DetailList details={[[t('systemLog.fakeFaceCount'), String(fakeFaceCount)]]} />
      </Card>
      <RecordList
        items={logEntries}
        getKey={(_entry, index) => String(index)}
        renderRow={({ ts, level, message }) => (
          <ListRow
            title={message}
            details={[formatDateTime(ts)]}
            trailing={<Tag {...TONES[level]} label={t(`systemLog.level.${level}`)} />}
          />
        )}
      />
    </ScreenLayout>
  );
}
