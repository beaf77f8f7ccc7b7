import type { DailyCount } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors, sizes, spacing, tones, type Tone } from '../../config/theme';
import { formatDate } from '../../locales/formatters';

const PLOT_HEIGHT = sizes.iconTile;

interface SeriesOverviewProps {
  series: DailyCount[];
  tone: Tone;
  /** The days that the chart above shows as bars. */
  visibleRange: { firstIndex: number; days: DailyCount[] };
  onSelectIndex: (index: number) => void;
}

/** A step area that starts at x = `firstIndex`, in which each day is one unit wide. */
function buildAreaPath(
  days: DailyCount[],
  firstIndex: number,
  peakCount: number,
): string {
  const steps = days.map(
    ({ count }) => `V${PLOT_HEIGHT * (1 - count / Math.max(peakCount, 1))}h1`,
  );
  return `M${firstIndex} ${PLOT_HEIGHT}${steps.join('')}V${PLOT_HEIGHT}Z`;
}

/** The shape of a whole series. A tap selects the day under it. */
export function SeriesOverview({
  series,
  tone,
  visibleRange: { firstIndex, days },
  onSelectIndex,
}: SeriesOverviewProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const peakCount = Math.max(...series.map(day => day.count));
  const [start, end] = [series.at(0), series.at(-1)].map(
    day => day && formatDate(day.date),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('analysis.seriesSummary', {
        dayCount: series.length,
        start,
        end,
        peakCount,
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelectIndex(
          Math.floor((series.length * nativeEvent.locationX) / width),
        )
      }
      style={styles.overview}
    >
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 0 ${series.length} ${PLOT_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Rect
            transform={`translate(${firstIndex} 0)`}
            width={days.length}
            height={PLOT_HEIGHT}
            fill={colors.divider}
          />
          <Path
            d={buildAreaPath(series, 0, peakCount)}
            fill={tones[tone].fill}
            fillOpacity={0.3}
          />
          <Path
            d={buildAreaPath(days, firstIndex, peakCount)}
            fill={tones[tone].fill}
          />
        </Svg>
      </View>
      <AppText variant="axis" color={colors.textSecondary} isCentred>
        {t('events.dateRange', { start, end })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touch target, which therefore must not be a child.
  overview: { flex: 1, gap: spacing.xxs, pointerEvents: 'box-only' },
  plot: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
