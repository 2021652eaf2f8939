import { formatScore } from '@lintel/contract';
import { getErrorRates } from '@lintel/vision';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Columns, ThemedText } from '../../../components';
import { RECOGNITION_PRESETS, describeFrequency } from '../../../services/threshold';

export function formatFrequency(t: TFunction, errorCount: number, trialCount: number): string {
  const { kind, value } = describeFrequency(errorCount, trialCount);
  return t(`threshold.frequency.${kind}`, { value });
}

interface ErrorRatesCardProps {
  threshold: number;
  /** Whether the server's scores are on the scale that the rates were measured on. */
  isScaleKnown: boolean;
}

export function ErrorRatesCard({ threshold, isScaleKnown }: ErrorRatesCardProps): ReactElement {
  const { t } = useTranslation();
  const rates = getErrorRates(threshold);
  return (
    <Card title={t('threshold.rates.title', { value: formatScore(threshold) })}>
      {isScaleKnown && (
        <Columns>
          <View>
            <ThemedText variant="caption">{t('threshold.rates.strangers')}</ThemedText>
            <ThemedText
              variant="heading"
              color={threshold < RECOGNITION_PRESETS.recommended ? 'danger' : 'text'}
            >
              {formatFrequency(t, rates.acceptedImpostorCount, rates.impostorCount)}
            </ThemedText>
          </View>
          <View>
            <ThemedText variant="caption">{t('threshold.rates.retries')}</ThemedText>
            <ThemedText variant="heading">
              {formatFrequency(t, rates.refusedMatedCount, rates.matedCount)}
            </ThemedText>
          </View>
        </Columns>
      )}
      <ThemedText variant="caption" color="secondaryText">
        {isScaleKnown
          ? t('threshold.rates.method', { ...rates })
          : t('threshold.rates.unavailable')}
      </ThemedText>
    </Card>
  );
}
