import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { MAX_CLOCK_SKEW_MS, type ConnectionTestResult } from '../../services/connection';
import { SECOND_MS } from '../../services/time';
import { Callout } from '../feedback/Callout';
import { DetailList } from '../layout/DetailList';

function describeSkew(t: TFunction, skewMs: number): string {
  const seconds = Math.floor(Math.abs(skewMs) / SECOND_MS);
  if (seconds === 0) return t('connection.skewNone');
  return t(skewMs > 0 ? 'connection.skewAhead' : 'connection.skewBehind', { seconds });
}

export function ConnectionReport({ result }: { result: ConnectionTestResult }): ReactElement {
  const { t } = useTranslation();
  const message = t(`connection.result.${result.status}`);
  if (result.status !== 'online') {
    return (
      <Callout tone="error" message={message} detail={t(`connection.advice.${result.status}`)} />
    );
  }
  const isSkewed = Math.abs(result.skewMs) > MAX_CLOCK_SKEW_MS;
  return (
    <>
      <Callout tone="success" message={message} />
      <DetailList
        details={[
          [
            t('connection.latency'),
            t('common.milliseconds', { value: Math.round(result.latencyMs) }),
          ],
          [t('connection.serverTime'), formatDateTime(result.serverTime)],
          [t('connection.skew'), describeSkew(t, result.skewMs)],
        ]}
      />
      <Callout tone="warning" message={isSkewed && t('connection.skewWarning')} />
    </>
  );
}
