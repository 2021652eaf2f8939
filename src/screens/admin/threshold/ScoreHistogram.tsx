import Diamond from 'lucide-react-native/icons/diamond';
import Triangle from 'lucide-react-native/icons/triangle';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';
import { Tag } from '../../../components';
import { getBinIndex, type Evidence } from '../../../services/threshold';
import { FONTS, SPACING, usePalette } from '../../../themes';

// Lengths are in view box units.
const BIN_WIDTH = 5;
const BAR_WIDTH = 4;
const MIN_BAR_HEIGHT = 3;
const MARGIN = 16;
const BASELINE_Y = 130;
const MARKER_Y = BASELINE_Y + 11;
const LABEL_Y = BASELINE_Y + 36;
const HEIGHT = LABEL_Y + 4;
const AXIS_SCORES = [0.5, 0.6, 0.7, 0.8, 0.9, 0.99];

export const REPORT_MARKERS = {
  wrong_person: { icon: Triangle, color: 'danger', outline: 'm0 -6l6 11h-12z' },
  not_recognised: { icon: Diamond, color: 'warning', outline: 'm0 -6l6 6l-6 6l-6 -6z' },
} as const;
const REPORT_TYPES = ['wrong_person', 'not_recognised'] as const;

function getBinX(binIndex: number): number {
  return MARGIN + binIndex * BIN_WIDTH;
}

/** One path segment per bin. Heights follow the square root, so that rare scores stay visible. */
function buildBars(binCounts: number[]): string[] {
  const maxCount = Math.max(...binCounts);
  return binCounts.map((count, binIndex) => {
    if (count === 0) return '';
    const height = Math.max(MIN_BAR_HEIGHT, (BASELINE_Y - MARGIN) * Math.sqrt(count / maxCount));
    return `M${getBinX(binIndex)} ${BASELINE_Y}h${BAR_WIDTH}v${-height.toFixed(1)}h${-BAR_WIDTH}z`;
  });
}

/** The baseline, report markers and labels, none of which depend on the threshold. */
const ScoreAxis = memo(function ScoreAxis({ evidence }: { evidence: Evidence }): ReactElement {
  const palette = usePalette();

  function buildMarkers(type: (typeof REPORT_TYPES)[number]): string {
    return evidence.reportedCaptures
      .filter(capture => capture.type === type)
      .map(({ matchScore }) => getBinX(getBinIndex(matchScore)) + BAR_WIDTH / 2)
      .map(x => `M${x} ${MARKER_Y}${REPORT_MARKERS[type].outline}`)
      .join('');
  }

  return (
    <>
      <Line
        x1={MARGIN}
        x2={getBinX(evidence.binCounts.length)}
        y1={BASELINE_Y}
        y2={BASELINE_Y}
        stroke={palette.inputBorder}
      />
      {REPORT_TYPES.map(type => (
        <Path key={type} d={buildMarkers(type)} fill={palette[REPORT_MARKERS[type].color]} />
      ))}
      {AXIS_SCORES.map(score => (
        <Text
          key={score}
          x={getBinX(getBinIndex(score))}
          y={LABEL_Y}
          fill={palette.secondaryText}
          fontFamily={FONTS.regular}
          fontSize={14}
          textAnchor="middle"
        >
          {score.toFixed(2)}
        </Text>
      ))}
    </>
  );
});

export function ScoreHistogram({
  evidence,
  threshold,
}: {
  evidence: Evidence;
  threshold: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bars = useMemo(() => buildBars(evidence.binCounts), [evidence]);
  const width = getBinX(bars.length) + MARGIN;
  const thresholdIndex = getBinIndex(threshold);
  const thresholdX = getBinX(thresholdIndex) - (BIN_WIDTH - BAR_WIDTH) / 2;

  return (
    <View>
      <View
        role="img"
        aria-label={t('threshold.evidence.chartLabel')}
        style={{ aspectRatio: width / HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
          <ScoreAxis evidence={evidence} />
          <Path d={bars.slice(0, thresholdIndex).join('')} fill={palette.inputBorder} />
          <Path d={bars.slice(thresholdIndex).join('')} fill={palette.accent} />
          <Line
            x1={thresholdX}
            x2={thresholdX}
            y1={0}
            y2={MARKER_Y + 8}
            stroke={palette.text}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {evidence.reportedCaptures.length > 0 && (
        <View style={styles.legend}>
          {REPORT_TYPES.map(type => (
            <Tag
              key={type}
              {...REPORT_MARKERS[type]}
              label={t('threshold.evidence.reported', { type: t(`report.types.${type}`) })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.large,
    paddingTop: SPACING.small,
  },
});
